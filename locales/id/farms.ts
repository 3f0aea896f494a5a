import type { Translations } from '../en';

export const farms: Translations['farms'] = {
  pickerTitle: 'Tambak Anda',
  roles: {
    owner: 'Pemilik',
    worker: 'Pekerja',
  },
  current: 'Sedang dibuka',
  emptyTitle: 'Belum ada tambak',
  emptyText: 'Buat tambak sendiri, atau gabung dengan kode undangan dari pemiliknya.',
  closedTitle: 'Anda tidak lagi punya akses ke {{farmName}}',
  closedMessage:
    'Pemilik mengeluarkan Anda atau menghapus tambak, jadi datanya dihapus dari HP ini. Minta kode undangan baru jika Anda masih bekerja di sana.',
  create: 'Buat tambak',
  createTitle: 'Tambak baru',
  createIntro:
    'Tambak baru punya empat status kepiting dan tiga parameter air. Anda bisa mengubahnya di Setelan.',
  created: '{{farmName}} sudah siap',
  name: 'Nama tambak',
  timeZone: 'Zona waktu',
  timeZoneHelp: 'Semua waktu dan laporan tambak mengikuti zona ini',
  timeZoneRequired: 'Pilih zona waktu tambak',
  searchTimeZones: 'Cari kota atau negara',
  join: 'Gabung tambak',
  joinIntro: 'Minta kode undangan kepada pemilik tambak. Tiap kode berlaku sekali, selama 7 hari.',
  inviteCode: 'Kode undangan',
  inviteCodeInvalid: 'Masukkan {{length}} huruf dan angka kode',
  acceptInvite: 'Gabung',
  joined: 'Anda bergabung di {{farmName}}',
  settingsTitle: 'Setelan tambak',
  alertEmails: 'Email air di luar batas',
  alertEmailsHelp:
    'Pemilik menerima satu email saat hasil ukur terbaru suatu sistem air di luar batas.',
  on: 'Aktif',
  off: 'Nonaktif',
  records: 'Data',
  export: 'Ekspor semua data',
  exportHelp: 'File ZIP berisi tabel (CSV)',
  delete: 'Hapus tambak',
  deleteHelp: 'Untuk semua anggota, beserta seluruh datanya',
  deleteTitle: 'Hapus {{farmName}}?',
  deleteWarning:
    'Semua kotak, kepiting, hasil ukur, dan laporan dihapus untuk semua anggota. Ini tidak bisa dibatalkan, jadi ekspor dulu datanya jika perlu.',
  deleteName: 'Ketik nama tambak untuk konfirmasi',
  deleteForGood: 'Hapus permanen',
  deleted: '{{farmName}} telah dihapus',
};
