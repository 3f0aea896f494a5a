import type { Translations } from '../en';

export const rounds: Translations['rounds'] = {
  hint: 'Ketuk pengecualian saja',
  change: 'Ubah',
  nextRow: 'Lanjut: Baris {{name}}',
  saveExceptions: 'Simpan pengecualian',
  nothingToSave: 'Tidak ada yang disimpan',
  clearException: 'Hapus pengecualian ini',
  noCrabsTitle: 'Tidak ada kepiting di baris ini',
  noCrabsText: 'Tebar kepiting dulu dari tab Kotak.',
  voidExceptions_one:
    '{{count}} pengecualian tidak berlaku lagi karena kepitingnya sudah keluar dari baris ini atau statusnya tidak dipakai lagi.',
  voidExceptions_other:
    '{{count}} pengecualian tidak berlaku lagi karena kepitingnya sudah keluar dari baris ini atau statusnya tidak dipakai lagi.',
  feeding: {
    title: 'Pakan: Baris {{name}}',
    submit_one: 'Beri pakan {{count}} ekor',
    submit_other: 'Beri pakan {{count}} ekor',
    saved_one: '{{count}} ekor diberi pakan',
    saved_other: '{{count}} ekor diberi pakan',
    hints: {
      skip: 'Tidak diberi pakan pada putaran ini',
      notEating: 'Tidak diberi pakan, dan dicatat sebagai masalah',
      dead: 'Diangkat saat putaran dikonfirmasi',
    },
  },
  moult_check: {
    title: 'Cek molting: Baris {{name}}',
    submit_one: 'Tandai {{count}} ekor dicek',
    submit_other: 'Tandai {{count}} ekor dicek',
    saved_one: '{{count}} ekor dicek',
    saved_other: '{{count}} ekor dicek',
    hints: {
      skip: 'Tidak dicek pada putaran ini',
      notEating: 'Dicek, dan dicatat sebagai masalah',
      dead: 'Diangkat saat putaran dikonfirmasi',
    },
  },
  exceptions: {
    skip: 'Lewati',
    notEating: 'Tidak makan',
    dead: 'Mati',
  },
  tiles: {
    skip: 'Dilewati',
    notEating: 'Tak makan',
    dead: 'Mati',
    fed: 'Sudah',
  },
  counts: {
    status_one: '{{count}} ubah status',
    status_other: '{{count}} ubah status',
    notEating: '{{count}} tidak makan',
    dead: '{{count}} mati',
    skip: '{{count}} dilewati',
  },
  feedAmount: {
    label: 'Pakan per ekor',
    none: 'Jumlah belum diisi',
  },
  alreadyFed: {
    title_one: '{{count}} ekor sudah diberi pakan hari ini, terakhir pukul {{time}}',
    title_other: '{{count}} ekor sudah diberi pakan hari ini, terakhir pukul {{time}}',
    excluded: {
      message: 'Yang sudah diberi pakan hari ini dilewati.',
      action: 'Beri pakan lagi',
    },
    included: {
      message: 'Yang sudah diberi pakan hari ini diberi lagi.',
      action: 'Lewati saja',
    },
  },
  stale: {
    title: 'Putaran belum selesai · {{time}}',
    message_one:
      '{{count}} pengecualian belum disimpan. Pulihkan, atau akan dibuang saat Anda memulai putaran ini.',
    message_other:
      '{{count}} pengecualian belum disimpan. Pulihkan, atau akan dibuang saat Anda memulai putaran ini.',
    restore: 'Pulihkan',
    discard: 'Buang',
  },
  deaths: {
    title_one: 'Catat {{count}} ekor mati?',
    title_other: 'Catat {{count}} ekor mati?',
    message_one: 'Ini tidak bisa dibatalkan. Kotaknya menjadi kosong.',
    message_other: 'Ini tidak bisa dibatalkan. Kotaknya menjadi kosong.',
    cause: 'Penyebab (opsional)',
    submit_one: 'Catat mati dan simpan',
    submit_other: 'Catat {{count}} mati dan simpan',
  },
  stocking: {
    title: 'Tebar: Baris {{name}}',
    emptyCount_one: '{{count}} kotak kosong',
    emptyCount_other: '{{count}} kotak kosong',
    mode: 'Berat dan kelamin',
    shared: {
      option: 'Sama semua',
      help: 'Semua kepiting mendapat nilai di bawah.',
      box: 'Kotak pertama',
    },
    perCrab: {
      option: 'Satu per satu',
      help: 'Tiap kepiting disimpan, lalu lanjut ke kotak kosong berikutnya.',
      box: 'Kotak',
    },
    crabCount: 'Jumlah kepiting',
    crabCountHint: 'Maks. {{max}}',
    range: 'Mengisi kotak kosong dari {{firstCode}} sampai {{lastCode}}',
    submitBlank: 'Tebar kepiting',
    submit_one: 'Tebar {{count}} ekor',
    submit_other: 'Tebar {{count}} ekor',
    saved_one: '{{count}} ekor ditebar',
    saved_other: '{{count}} ekor ditebar',
    fullTitle: 'Tidak ada kotak kosong di baris ini',
  },
};
