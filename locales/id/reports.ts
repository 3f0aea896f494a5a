import type { Translations } from '../en';

export const reports: Translations['reports'] = {
  kinds: {
    water: 'Air',
    production: 'Produksi',
  },
  parameter: 'Parameter',
  archivedName: '{{name}} (diarsipkan)',
  period: 'Periode',
  periods: {
    day: 'Hari',
    month: 'Bulan',
    year: 'Tahun',
  },
  bucketTitles: {
    day: 'Jam',
    month: 'Hari',
    year: 'Bulan',
  },
  min: 'Min',
  max: 'Maks',
  mean: 'Rerata',
  count: 'Jml',
  out: 'Luar',
  outOfRange: 'Di luar batas',
  chartLabel: 'Grafik {{name}}. Tabel di bawah memuat angka yang sama.',
  legend: {
    mean: 'Rerata',
    meanInUnit: 'Rerata, {{unit}}',
    range: 'Min sampai maks',
  },
  emptyTitle: 'Tidak ada hasil ukur pada periode ini',
  emptyText: 'Pilih tanggal atau sistem air lain, atau catat hasil ukur.',
  pending_one: '{{count}} entri di HP ini belum terkirim, jadi belum dihitung.',
  pending_other: '{{count}} entri di HP ini belum terkirim, jadi belum dihitung.',
  export: {
    button: 'Ekspor CSV',
    shortButton: 'CSV',
    table: 'Tabel ini',
    tableDescription: 'Min, maks, rerata, dan jumlah',
    tableFileName: '{{parameter}} {{system}} laporan {{period}}',
    readings: 'Semua hasil ukur',
    readingsDescription: 'Tiap nilai pada periode ini, dengan waktu dan pengukurnya',
    readingsFileName: '{{parameter}} {{system}} hasil ukur {{period}}',
  },
};
