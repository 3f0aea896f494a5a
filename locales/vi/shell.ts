import type { Translations } from '../en';

export const shell: Translations['shell'] = {
  tabs: {
    Boxes: 'Hộp',
    Today: 'Hôm nay',
    Water: 'Nước',
    Reports: 'Báo cáo',
    Settings: 'Cài đặt',
  },
  noBoxes: 'Chưa có hộp',
  stockedCount: '{{stockedCount}}/{{boxCount}} có cua',
  formerMember: 'Thành viên cũ',
  grams: '{{value}} g',
  needsConnection: 'Bạn đang mất mạng. Cần có mạng để thay đổi.',
  readOnly: 'Chỉ chủ trại mới thay đổi được.',
  offlineTitle: 'Cần có mạng',
  staleCopy: 'Không làm mới được. Đang hiện bản đã tải: {{time}}.',
  discardTitle: 'Bỏ nội dung vừa nhập?',
  discardMessage: 'Nội dung chưa được lưu.',
  discard: 'Bỏ',
  keepEditing: 'Nhập tiếp',
  recoveryTitle: 'Đã có lỗi',
  recoveryMessage: 'Các mục bạn ghi vẫn an toàn trên máy này và sẽ được gửi.',
  startFailureTitle: 'Không mở được Brackish',
  startFailureMessage: 'Không mở được dữ liệu trên máy này. Hãy giải phóng bộ nhớ rồi thử lại.',
};
