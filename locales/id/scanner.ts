import type { Translations } from '../en';

export const scanner: Translations['scanner'] = {
  title: 'Pindai kotak',
  torchOn: 'Nyalakan senter',
  torchOff: 'Matikan senter',
  zoom: 'Zoom',
  typeCode: 'Ketik kode kotak',
  deniedTitle: 'Akses kamera nonaktif',
  deniedText:
    'Brackish perlu kamera untuk memindai label. Anda juga bisa mencari kotak lewat kodenya.',
  allowCamera: 'Izinkan kamera',
  openSettings: 'Buka setelan',
  cameraFailedTitle: 'Kamera gagal dibuka',
  cameraFailedText:
    'Mungkin sedang dipakai aplikasi lain. Anda juga bisa mencari kotak lewat kodenya.',
  mode: 'Setelah tiap pindaian',
  modes: {
    open: 'Buka',
    feeding: 'Pakan',
    moult_check: 'Cek molting',
    stocking: 'Tebar',
  },
  recorded: {
    feeding: '{{code}} diberi pakan',
    moult_check: '{{code}} dicek',
    stocking: '{{code}} diisi',
  },
  counts: {
    feeding: '{{count}} diberi pakan',
    moult_check: '{{count}} dicek',
    stocking: '{{count}} ditebar',
  },
  fedAgain: '{{code}} diberi pakan lagi (terakhir pukul {{time}})',
  duplicate: '{{code}} sudah dipindai',
  empty: '{{code}} kosong',
  occupied: '{{code}} sudah terisi',
  notAlive: '{{code}} tidak diberi pakan selama berstatus {{status}}',
  undone: 'Pindaian {{code}} diurungkan',
  undoFailed: 'Terlambat untuk mengurungkan {{code}}',
  stockingOptions: 'Berat, kelamin, dan lot',
  noStockingOptions: 'Belum diatur',
  failures: {
    notBoxCode: 'Bukan kode kotak',
    noAccess: 'Tidak ada akses',
    otherFarm: 'Kotak ini ada di tambak Anda yang lain',
    deletedBox: 'Kotak ini sudah tidak ada',
    notSynced: 'Kotak ini belum ada di HP Anda. Sambungkan internet lalu pindai lagi.',
  },
};
