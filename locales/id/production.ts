import type { Translations } from '../en';

export const production: Translations['production'] = {
  figures: {
    stockedCount: 'Ditebar',
    harvestedCount: 'Dipanen',
    diedCount: 'Mati',
    survivalPercent: 'Sintasan',
    harvestedKg: 'Berat panen',
    feedKg: 'Pakan terpakai',
    meanDaysOnFarm: 'Rerata hari pelihara',
    meanWeightGainG: 'Rerata kenaikan berat',
  },
  percent: '{{value}}%',
  kilograms: '{{value}} kg',
  explain: 'Cara menghitung angka ini',
  explanationTitle: 'Tentang angka ini',
  transferNote: 'Memindahkan kepiting ke kotak lain tidak dihitung sebagai tebar atau kehilangan.',
  definitions: {
    stockedCount: 'Kepiting yang masuk ke tambak pada periode ini.',
    harvestedCount: 'Kepiting yang dipanen pada periode ini, kapan pun ditebar.',
    diedCount: 'Kepiting yang diangkat karena mati pada periode ini.',
    survivalPercent:
      'Persentase kepiting yang dipanen dari jumlah yang dipanen dan mati. Yang masih di kotak belum dihitung, jadi angka ini baru muncul setelah panen pertama.',
    harvestedKg:
      'Jumlah berat saat panen. Kepiting tanpa berat panen dihitung dengan berat terakhirnya.',
    feedKg: 'Jumlah pakan yang dicatat. Pemberian pakan tanpa jumlah tidak dihitung.',
    meanDaysOnFarm: 'Rata-rata hari dari tebar sampai panen, untuk kepiting yang dipanen.',
    meanWeightGainG:
      'Rata-rata berat akhir dikurangi berat tebar, untuk kepiting panen yang punya keduanya.',
  },
  deathsTitle: 'Kematian dan air',
  deathsLegend: 'Kematian',
  waterLegend: 'Air di luar batas',
  waterDays: 'Hari dengan air di luar batas',
  noDeaths: 'Tidak ada kepiting mati pada periode ini.',
  showTable: 'Lihat tabel',
  showChart: 'Lihat grafik',
  causesTitle: 'Penyebab kematian',
  noCause: 'Penyebab tidak dicatat',
  groupTitles: {
    lots: 'Per lot',
    rows: 'Per baris',
  },
  groupColumns: {
    lots: 'Lot',
    rows: 'Baris',
  },
  noLot: 'Tanpa lot',
  groupHint: 'Ketuk salah satu untuk melihat semua angkanya.',
  emptyTitle: 'Tidak ada produksi pada periode ini',
  emptyText: 'Tebar, panen, kematian, dan pakan muncul di sini setelah dicatat.',
  fileName: '{{farm}} produksi {{period}}',
};
