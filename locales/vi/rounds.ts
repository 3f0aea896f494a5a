import type { Translations } from '../en';

export const rounds: Translations['rounds'] = {
  hint: 'Chỉ chạm hộp ngoại lệ',
  change: 'Đổi',
  nextRow: 'Tiếp: Dãy {{name}}',
  saveExceptions: 'Lưu ngoại lệ',
  nothingToSave: 'Không có gì để lưu',
  clearException: 'Bỏ ngoại lệ này',
  noCrabsTitle: 'Dãy này không có cua',
  noCrabsText: 'Hãy thả cua từ thẻ Hộp trước.',
  voidExceptions_one:
    '{{count}} ngoại lệ không còn áp dụng vì cua đã rời dãy hoặc trạng thái không còn dùng.',
  voidExceptions_other:
    '{{count}} ngoại lệ không còn áp dụng vì cua đã rời dãy hoặc trạng thái không còn dùng.',
  feeding: {
    title: 'Cho ăn: Dãy {{name}}',
    submit_one: 'Cho {{count}} con ăn',
    submit_other: 'Cho {{count}} con ăn',
    saved_one: 'Đã cho {{count}} con ăn',
    saved_other: 'Đã cho {{count}} con ăn',
    hints: {
      skip: 'Không cho ăn lượt này',
      notEating: 'Không cho ăn, và ghi một vấn đề',
      dead: 'Lấy ra khi bạn xác nhận lượt này',
    },
  },
  moult_check: {
    title: 'Kiểm tra lột: Dãy {{name}}',
    submit_one: 'Ghi đã kiểm tra {{count}} con',
    submit_other: 'Ghi đã kiểm tra {{count}} con',
    saved_one: 'Đã kiểm tra {{count}} con',
    saved_other: 'Đã kiểm tra {{count}} con',
    hints: {
      skip: 'Không kiểm tra lượt này',
      notEating: 'Đã kiểm tra, và ghi một vấn đề',
      dead: 'Lấy ra khi bạn xác nhận lượt này',
    },
  },
  exceptions: {
    skip: 'Bỏ qua',
    notEating: 'Bỏ ăn',
    dead: 'Chết',
  },
  tiles: {
    skip: 'Bỏ qua',
    notEating: 'Bỏ ăn',
    dead: 'Chết',
    fed: 'Đã cho ăn',
  },
  counts: {
    status_one: '{{count}} đổi trạng thái',
    status_other: '{{count}} đổi trạng thái',
    notEating: '{{count}} bỏ ăn',
    dead: '{{count}} chết',
    skip: '{{count}} bỏ qua',
  },
  feedAmount: {
    label: 'Thức ăn mỗi con',
    none: 'Chưa đặt lượng',
  },
  alreadyFed: {
    title_one: 'Hôm nay đã cho {{count}} con ăn, lần cuối lúc {{time}}',
    title_other: 'Hôm nay đã cho {{count}} con ăn, lần cuối lúc {{time}}',
    excluded: {
      message: 'Bỏ qua cua đã cho ăn hôm nay.',
      action: 'Cho ăn thêm',
    },
    included: {
      message: 'Cua đã cho ăn hôm nay sẽ được cho ăn thêm.',
      action: 'Bỏ qua số này',
    },
  },
  stale: {
    title: 'Lượt chưa xong · {{time}}',
    message_one:
      '{{count}} ngoại lệ chưa được lưu. Hãy khôi phục, nếu không sẽ mất khi bạn bắt đầu lượt này.',
    message_other:
      '{{count}} ngoại lệ chưa được lưu. Hãy khôi phục, nếu không sẽ mất khi bạn bắt đầu lượt này.',
    restore: 'Khôi phục',
    discard: 'Bỏ',
  },
  deaths: {
    title_one: 'Ghi {{count}} con đã chết?',
    title_other: 'Ghi {{count}} con đã chết?',
    message_one: 'Không thể hoàn tác. Hộp sẽ trống.',
    message_other: 'Không thể hoàn tác. Hộp sẽ trống.',
    cause: 'Nguyên nhân (tùy chọn)',
    submit_one: 'Ghi cua chết và lưu',
    submit_other: 'Ghi {{count}} con chết và lưu',
  },
  stocking: {
    title: 'Thả cua: Dãy {{name}}',
    emptyCount_one: '{{count}} hộp trống',
    emptyCount_other: '{{count}} hộp trống',
    mode: 'Cân nặng và giới tính',
    shared: {
      option: 'Như nhau',
      help: 'Mọi con đều nhận các giá trị bên dưới.',
      box: 'Hộp đầu tiên',
    },
    perCrab: {
      option: 'Từng con',
      help: 'Lưu từng con, rồi chuyển sang hộp trống tiếp theo.',
      box: 'Hộp',
    },
    crabCount: 'Số cua',
    crabCountHint: 'Tối đa {{max}}',
    range: 'Thả vào các hộp trống từ {{firstCode}} đến {{lastCode}}',
    submitBlank: 'Thả cua',
    submit_one: 'Thả {{count}} con',
    submit_other: 'Thả {{count}} con',
    saved_one: 'Đã thả {{count}} con',
    saved_other: 'Đã thả {{count}} con',
    fullTitle: 'Dãy này không còn hộp trống',
  },
};
