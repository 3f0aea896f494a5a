import type { Translations } from '../en';

export const water: Translations['water'] = {
  bands: {
    noTarget: 'Tanpa target',
    inRange: 'Normal',
    warning: 'Waspada',
    outOfRange: 'Di luar batas',
  },
  range: '{{low}}–{{high}}',
  signedRange: '{{low}} sampai {{high}}',
  target: 'Target {{limits}}',
  wholeFarm: 'Semua',
  system: 'Sistem air',
  addReading: 'Catat hasil ukur',
  checkFields: 'Belum disimpan. Periksa kolom yang ditandai.',
  dashboard: {
    noReading: 'Belum diukur',
    old: 'Hasil lama: {{duration}} belum diukur',
    otherSystem: '{{system}}: {{value}}',
    editParameters: 'Pilih parameter',
    noParametersTitle: 'Belum ada parameter air',
    noParametersOwner: 'Pilih yang Anda ukur pada air, misalnya salinitas atau pH.',
    noParametersWorker: 'Minta pemilik tambak memilih parameter yang diukur.',
  },
  ammonia: {
    title: 'Amonia bebas (NH3)',
    estimate: 'Perkiraan',
    inputs: 'Dihitung dari hasil ukur ini',
    advice:
      'Bentuk amonia ini berbahaya bagi kepiting. Kurangi pakan, buang sisa pakan, dan ganti sebagian air. Jangan naikkan pH karena akan makin beracun.',
    missing:
      'Untuk memperkirakannya di {{system}}, catat hasil ukur 24 jam terakhir untuk: {{names}}.',
    unknownUnit: 'Tidak bisa diperkirakan selama {{name}} diukur dalam “{{unit}}”.',
  },
  form: {
    subtitle: 'Isi minimal satu nilai',
    time: 'Waktu',
    useCurrentTime: 'Pakai waktu sekarang',
    lastAndTarget: 'Terakhir {{value}} · target {{limits}}',
    last: 'Terakhir {{value}}',
    noValue: 'Isi minimal satu nilai untuk menyimpan.',
    chooseSystem: 'Pilih sistem air',
    save: 'Simpan hasil ukur',
    saved_one: 'Hasil ukur disimpan',
    saved_other: '{{count}} hasil ukur disimpan',
  },
  list: {
    title: 'Hasil ukur',
    emptyTitle: 'Belum ada hasil ukur',
    emptyText: 'Ukur air lalu catat hasilnya. Semua hasil ukur tampil di sini.',
    pending: 'Menunggu dikirim',
    void: 'Anulir',
    voidLabel: 'Anulir {{value}}, {{time}}',
    voidTitle: 'Anulir hasil ukur ini?',
    voidMessage:
      '{{value}} ({{time}}) tetap ada di daftar ini, dicoret, dan tidak dihitung lagi. Ini tidak bisa dibatalkan.',
    voidConfirm: 'Anulir',
    voided: 'Hasil ukur dianulir',
    voidedBy: 'Dianulir oleh {{name}} · {{time}}',
    loadMore: 'Lihat yang lebih lama',
  },
};
