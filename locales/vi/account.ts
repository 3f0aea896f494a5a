import type { Translations } from '../en';

export const account: Translations['account'] = {
  title: 'Tài khoản',
  saveName: 'Lưu tên',
  nameSaved: 'Đã lưu tên',
  changePassword: 'Đổi mật khẩu',
  changePasswordIntro: 'Bạn vẫn đăng nhập trên máy này. Các máy khác của bạn sẽ bị đăng xuất.',
  currentPassword: 'Mật khẩu hiện tại',
  signOut: 'Đăng xuất',
  signOutTitle: 'Đăng xuất?',
  signOutMessage: 'Cần có mạng để đăng nhập lại.',
  signOutPending_one:
    'Còn {{count}} mục chưa gửi. Dữ liệu vẫn ở trên máy này và sẽ được gửi khi bạn đăng nhập lại tại đây.',
  signOutPending_other:
    'Còn {{count}} mục chưa gửi. Dữ liệu vẫn ở trên máy này và sẽ được gửi khi bạn đăng nhập lại tại đây.',
  delete: 'Xóa tài khoản',
  deleteIntro:
    'Tài khoản của bạn sẽ bị xóa và bạn rời khỏi mọi trại. Các mục bạn đã ghi vẫn còn trong dữ liệu của trại, dưới tên “Thành viên cũ”.',
  deletePending_one: 'Còn {{count}} mục chưa gửi và sẽ bị mất.',
  deletePending_other: 'Còn {{count}} mục chưa gửi và sẽ bị mất.',
  ownedFarmsTitle: 'Bạn là chủ của {{farmNames}}',
  ownedFarmsMessage:
    'Trước khi xóa tài khoản, hãy chuyển quyền chủ trại trong Thành viên, hoặc xóa trại trong Cài đặt trại.',
  deleteTitle: 'Xóa tài khoản của bạn?',
  deleteMessage: 'Không thể hoàn tác.',
  deleteForGood: 'Xóa vĩnh viễn',
  deleted: 'Đã xóa tài khoản của bạn',
};
