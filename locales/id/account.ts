import type { Translations } from '../en';

export const account: Translations['account'] = {
  title: 'Akun',
  saveName: 'Simpan nama',
  nameSaved: 'Nama disimpan',
  changePassword: 'Ubah kata sandi',
  changePasswordIntro: 'Anda tetap masuk di HP ini. Akun Anda di HP lain akan dikeluarkan.',
  currentPassword: 'Kata sandi saat ini',
  signOut: 'Keluar',
  signOutTitle: 'Keluar dari akun?',
  signOutMessage: 'Perlu koneksi untuk masuk lagi.',
  signOutPending_one:
    '{{count}} entri belum terkirim. Entri tetap ada di HP ini dan dikirim saat Anda masuk lagi di sini.',
  signOutPending_other:
    '{{count}} entri belum terkirim. Entri tetap ada di HP ini dan dikirim saat Anda masuk lagi di sini.',
  delete: 'Hapus akun',
  deleteIntro:
    'Akun Anda dihapus dan Anda keluar dari semua tambak. Entri Anda tetap ada di data tiap tambak, atas nama “Mantan anggota”.',
  deletePending_one: '{{count}} entri belum terkirim dan akan hilang.',
  deletePending_other: '{{count}} entri belum terkirim dan akan hilang.',
  ownedFarmsTitle: 'Anda pemilik {{farmNames}}',
  ownedFarmsMessage:
    'Sebelum menghapus akun, jadikan anggota lain pemilik di Anggota, atau hapus tambak di Setelan tambak.',
  deleteTitle: 'Hapus akun Anda?',
  deleteMessage: 'Ini tidak bisa dibatalkan.',
  deleteForGood: 'Hapus permanen',
  deleted: 'Akun Anda telah dihapus',
};
