import type { Translations } from '../en';

export const layout: Translations['layout'] = {
  empty: 'Trống',
  stocked: 'Có cua',
  tileName: '{{code}}, {{label}}',
  tileNameWithIssue: '{{code}}, {{label}}, có vấn đề chưa xong',
  rowTitle: 'Dãy {{name}}',
  rowHint: 'Mở các thao tác cho dãy này',
  issueCount_one: '{{count}} vấn đề',
  issueCount_other: '{{count}} vấn đề',
  scan: 'Quét',
  showOverview: 'Xem tổng quan',
  showTiles: 'Xem dạng ô',
  showBlockAsTiles: 'Xem {{firstCode}} đến {{lastCode}} dạng ô',
  oldReading: 'Đã hơn một ngày',
  emptyFarm: {
    title: 'Tạo hộp nuôi',
    text: 'Đặt tên dãy và nhập số hộp. Mỗi hộp có mã và nhãn QR riêng.',
    action: 'Thêm dãy đầu tiên',
    workerTitle: 'Trại chưa tạo hộp',
    workerText: 'Hộp sẽ hiện ở đây ngay khi chủ trại thêm vào.',
  },
  noMatch: {
    status: 'Không có cua nào ở trạng thái {{name}}',
    emptyBoxes: 'Không có hộp trống',
    action: 'Xem tất cả hộp',
  },
  search: {
    title: 'Tìm hộp',
    label: 'Mã hộp',
    placeholder: 'Mã hộp, ví dụ {{code}}',
    issue: 'Vấn đề',
    noMatchTitle: 'Không tìm thấy hộp',
    noMatchText: 'Hãy xem lại mã trên nhãn, hoặc chỉ nhập phần số.',
  },
  rowActions: {
    feeding: {
      title: 'Cho ăn',
      hint: 'Cả dãy một lượt, trừ ngoại lệ',
    },
    moult_check: {
      title: 'Kiểm tra lột',
      hint: 'Chỉ đánh dấu cua có thay đổi',
    },
    stocking: {
      title: 'Thả vào hộp trống',
      hint: 'Thả nhiều cua một lượt',
    },
    selection: {
      title: 'Chọn hộp',
      hint: 'Ghi một lần cho nhiều hộp',
    },
    labels: {
      title: 'Nhãn QR',
      hint: 'In hoặc gửi nhãn của dãy này',
    },
    editing: {
      title: 'Sửa dãy',
      hint: 'Đổi tên, hoặc thêm, chuyển, xóa hộp',
    },
  },
  selection: {
    prompt: 'Chạm để chọn hộp',
    count_one: 'Đã chọn {{count}}',
    count_other: 'Đã chọn {{count}}',
    selectAll: 'Chọn hết',
    selectNone: 'Bỏ chọn',
    status: 'Trạng thái',
    labels: 'Nhãn',
  },
  setup: {
    skip: 'Bỏ qua',
    labels: {
      title: 'Tiếp theo: dán nhãn hộp',
      text: 'Dán nhãn QR lên từng hộp. Quét nhãn là mở ngay hộp đó.',
      action: 'In nhãn',
    },
    stocking: {
      title: 'Tiếp theo: thả cua',
      text: 'Ghi cua cho cả dãy trong một lượt.',
      action: 'Thả cua',
    },
    reading: {
      title: 'Tiếp theo: đo nước',
      text: 'Nhập số đo hôm nay để xem nước có đạt mục tiêu không.',
      action: 'Nhập số đo đầu tiên',
    },
  },
};
