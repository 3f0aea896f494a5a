import type { Translations } from '../en';

export const today: Translations['today'] = {
  needsAttention: 'Perlu perhatian',
  allClear: 'Semua aman',
  allClearText:
    'Saat ini tidak ada batas waktu, masalah kesehatan, atau hasil ukur yang perlu ditangani.',
  noBoxesText: 'Tidak ada lagi kotak di daftar ini.',
  noCrabs: 'Belum ada kepiting untuk diberi pakan. Ketuk nama baris di tab Kotak untuk menebar.',
  overdue: 'lewat {{duration}}',
  remaining: '{{duration}} lagi',
  elapsed: 'selama {{duration}}',
  notAliveHint: 'Angkat tiap kepiting, atau ubah statusnya',
  feeding: {
    title: 'Pakan hari ini',
    start: 'Mulai',
    progress_one: '{{fedCount}}/{{count}} ekor',
    progress_other: '{{fedCount}}/{{count}} ekor',
    allFed: 'Semua baris selesai',
    oneRowLeft: 'Tersisa baris {{name}}',
    twoRowsLeft: 'Tersisa baris {{first}} dan {{second}}',
    rowsLeft: 'Tersisa {{count}} baris',
    byRow: 'Pakan per baris',
    rowProgress: '{{fedCount}}/{{count}} diberi pakan',
  },
  unfinished: {
    feeding: 'Selesaikan pakan Baris {{name}}',
    moult_check: 'Selesaikan cek Baris {{name}}',
    detail_one: '{{count}} pengecualian belum disimpan · {{time}}',
    detail_other: '{{count}} pengecualian belum disimpan · {{time}}',
  },
  boxAlerts: {
    status_change_one: '{{status}}: {{count}} ekor tiba waktunya',
    status_change_other: '{{status}}: {{count}} ekor tiba waktunya',
    last_check_one: '{{status}}: {{count}} ekor perlu dicek',
    last_check_other: '{{status}}: {{count}} ekor perlu dicek',
    notAlive_one: '{{status}}: {{count}} ekor perlu diangkat',
    notAlive_other: '{{status}}: {{count}} ekor perlu diangkat',
  },
  reading: {
    outOfRange: '{{name}} di luar batas',
    high: '{{name}} di atas target',
    low: '{{name}} di bawah target',
  },
  issues: {
    title_one: '{{count}} masalah aktif',
    title_other: '{{count}} masalah aktif',
    worstRow: '{{count}} di Baris {{name}}',
  },
  untested: {
    title: '{{name}} belum diukur',
    lastReading: 'Terakhir diukur {{duration}} lalu',
    noReading: 'Belum ada hasil ukur',
  },
  figures: {
    liveCount: 'Hidup',
    checkedCount: 'Dicek hari ini',
    stockedTodayCount: 'Baru hari ini',
    emptyBoxCount: 'Kosong',
  },
  reminders: {
    offer: 'HP ini bisa mengingatkan Anda sesaat sebelum kepiting mencapai batas waktunya.',
    allow: 'Aktifkan pengingat',
    openSettings: 'Izinkan notifikasi di Setelan',
    body: 'Batas pukul {{time}}: {{codes}}',
    bodyWithOthers: 'Batas pukul {{time}}: {{codes}}, dan {{otherCount}} lainnya',
  },
};
