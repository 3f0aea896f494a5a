import type { Translations } from '../en';

export const shell: Translations['shell'] = {
  tabs: {
    Boxes: 'Kotak',
    Today: 'Hari ini',
    Water: 'Air',
    Reports: 'Laporan',
    Settings: 'Setelan',
  },
  noBoxes: 'Belum ada kotak',
  stockedCount: '{{stockedCount}}/{{boxCount}} terisi',
  formerMember: 'Mantan anggota',
  grams: '{{value}} g',
  needsConnection: 'Anda sedang offline. Perubahan ini perlu koneksi.',
  readOnly: 'Hanya pemilik tambak yang bisa mengubah ini.',
  offlineTitle: 'Perlu koneksi',
  staleCopy: 'Gagal memperbarui. Menampilkan data dari {{time}}.',
  discardTitle: 'Buang yang sudah diketik?',
  discardMessage: 'Isian belum disimpan.',
  discard: 'Buang',
  keepEditing: 'Lanjut mengisi',
  recoveryTitle: 'Terjadi kesalahan',
  recoveryMessage: 'Entri Anda aman di HP ini dan tetap akan dikirim.',
  startFailureTitle: 'Brackish gagal dibuka',
  startFailureMessage:
    'Penyimpanan di HP ini tidak bisa dibuka. Kosongkan sebagian memori lalu coba lagi.',
};
