import type { Translations } from '../en';

export const reports: Translations['reports'] = {
  kinds: {
    water: 'Nước',
    production: 'Sản lượng',
  },
  parameter: 'Chỉ số',
  archivedName: '{{name}} (đã lưu trữ)',
  period: 'Kỳ',
  periods: {
    day: 'Ngày',
    month: 'Tháng',
    year: 'Năm',
  },
  bucketTitles: {
    day: 'Giờ',
    month: 'Ngày',
    year: 'Tháng',
  },
  min: 'Thấp',
  max: 'Cao',
  mean: 'TB',
  count: 'Số lần',
  out: 'Vượt',
  outOfRange: 'Vượt ngưỡng',
  chartLabel: 'Biểu đồ {{name}}. Bảng bên dưới có cùng số liệu.',
  legend: {
    mean: 'Trung bình',
    meanInUnit: 'Trung bình, {{unit}}',
    range: 'Thấp đến cao nhất',
  },
  emptyTitle: 'Không có số đo trong kỳ này',
  emptyText: 'Hãy chọn ngày hoặc hệ thống nước khác, hoặc nhập số đo.',
  pending_one: 'Còn {{count}} mục trên máy này chưa gửi nên chưa được tính.',
  pending_other: 'Còn {{count}} mục trên máy này chưa gửi nên chưa được tính.',
  export: {
    button: 'Xuất CSV',
    shortButton: 'CSV',
    table: 'Bảng này',
    tableDescription: 'Thấp nhất, cao nhất, trung bình và số lần đo',
    tableFileName: '{{parameter}} {{system}} báo cáo {{period}}',
    readings: 'Mọi số đo',
    readingsDescription: 'Từng số đo trong kỳ, kèm giờ và người đo',
    readingsFileName: '{{parameter}} {{system}} số đo {{period}}',
  },
};
