import type { Translations } from '../en';

export const production: Translations['production'] = {
  figures: {
    stockedCount: 'Đã thả',
    harvestedCount: 'Thu hoạch',
    diedCount: 'Chết',
    survivalPercent: 'Tỷ lệ sống',
    harvestedKg: 'Khối lượng thu',
    feedKg: 'Thức ăn',
    meanDaysOnFarm: 'Số ngày nuôi TB',
    meanWeightGainG: 'Tăng trọng TB',
  },
  percent: '{{value}}%',
  kilograms: '{{value}} kg',
  explain: 'Cách tính các số liệu này',
  explanationTitle: 'Về các số liệu này',
  transferNote: 'Chuyển cua sang hộp khác không tính là thả mới hay hao hụt.',
  definitions: {
    stockedCount: 'Số cua nhập vào trại trong kỳ.',
    harvestedCount: 'Số cua thu hoạch trong kỳ, bất kể thả khi nào.',
    diedCount: 'Số cua chết được lấy ra trong kỳ.',
    survivalPercent:
      'Số cua thu hoạch chia cho tổng số cua thu hoạch và cua chết. Cua còn trong hộp chưa được tính, nên chỉ hiện sau lần thu hoạch đầu tiên.',
    harvestedKg: 'Tổng cân nặng lúc thu hoạch. Con không cân lúc thu được tính theo lần cân cuối.',
    feedKg: 'Tổng lượng thức ăn đã ghi. Lần cho ăn không ghi lượng thì không được cộng.',
    meanDaysOnFarm: 'Số ngày từ lúc thả đến lúc thu, tính trung bình trên số cua đã thu hoạch.',
    meanWeightGainG:
      'Cân nặng cuối trừ cân nặng lúc thả, tính trung bình trên số cua đã thu hoạch có đủ hai số cân.',
  },
  deathsTitle: 'Cua chết và nước',
  deathsLegend: 'Cua chết',
  waterLegend: 'Nước vượt ngưỡng',
  waterDays: 'Số ngày nước vượt ngưỡng',
  noDeaths: 'Không có cua chết trong kỳ này.',
  showTable: 'Xem bảng',
  showChart: 'Xem biểu đồ',
  causesTitle: 'Nguyên nhân chết',
  noCause: 'Không ghi nguyên nhân',
  groupTitles: {
    lots: 'Theo lô',
    rows: 'Theo dãy',
  },
  groupColumns: {
    lots: 'Lô',
    rows: 'Dãy',
  },
  noLot: 'Không có lô',
  groupHint: 'Chạm một dòng để xem đủ số liệu.',
  emptyTitle: 'Chưa có sản lượng trong kỳ này',
  emptyText: 'Số cua thả, thu hoạch, chết và thức ăn sẽ hiện ở đây sau khi được ghi.',
  fileName: '{{farm}} sản lượng {{period}}',
};
