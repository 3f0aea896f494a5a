import type { Translations } from '../en';

export const labels: Translations['labels'] = {
  title: 'Nhãn QR',
  labelCount_one: '{{count}} nhãn',
  labelCount_other: '{{count}} nhãn',
  pageCount_one: '{{count}} trang',
  pageCount_other: '{{count}} trang',
  scope: 'Hộp',
  chooseBoxes: 'Chọn hộp…',
  pickerTitle: 'Chọn hộp',
  preview: 'Xem trước nhãn',
  format: 'Khổ giấy và cỡ nhãn',
  papers: {
    a4: 'A4',
    letter: 'Letter',
  },
  sizes: {
    large: 'lớn',
    small: 'nhỏ',
  },
  pagePreview: 'Xem trước trang {{pageNumber}}',
  pageNumber: 'Trang {{pageNumber}}/{{pageCount}}',
  previousPage: 'Trang trước',
  nextPage: 'Trang sau',
  print: 'In',
  shareImage: 'Gửi ảnh',
  sharePdf: 'Gửi PDF',
  progress: 'Đang tạo nhãn {{doneCount}}/{{labelCount}}',
  ownerOnlyTitle: 'Chỉ chủ trại mới in nhãn',
  ownerOnlyText: 'Để xem mã QR của một hộp, hãy mở hộp đó.',
};
