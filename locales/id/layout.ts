import type { Translations } from '../en';

export const layout: Translations['layout'] = {
  empty: 'Kosong',
  stocked: 'Terisi',
  tileName: '{{code}}, {{label}}',
  tileNameWithIssue: '{{code}}, {{label}}, ada masalah aktif',
  rowTitle: 'Baris {{name}}',
  rowHint: 'Membuka tindakan untuk baris ini',
  issueCount_one: '{{count}} masalah',
  issueCount_other: '{{count}} masalah',
  scan: 'Pindai',
  showOverview: 'Lihat ringkasan',
  showTiles: 'Lihat petak',
  showBlockAsTiles: 'Lihat {{firstCode}} sampai {{lastCode}} sebagai petak',
  oldReading: 'Lebih dari sehari',
  emptyFarm: {
    title: 'Siapkan kotak Anda',
    text: 'Beri nama baris dan isi jumlah kotaknya. Tiap kotak mendapat kode dan label QR sendiri.',
    action: 'Tambah baris pertama',
    workerTitle: 'Kotak belum disiapkan',
    workerText: 'Kotak muncul di sini setelah pemilik menambahkannya.',
  },
  noMatch: {
    status: 'Tidak ada kepiting berstatus {{name}}',
    emptyBoxes: 'Tidak ada kotak kosong',
    action: 'Lihat semua kotak',
  },
  search: {
    title: 'Cari kotak',
    label: 'Kode kotak',
    placeholder: 'Kode kotak, misalnya {{code}}',
    issue: 'Masalah',
    noMatchTitle: 'Kotak tidak ditemukan',
    noMatchText: 'Periksa kode pada label, atau ketik nomornya saja.',
  },
  rowActions: {
    feeding: {
      title: 'Beri pakan',
      hint: 'Sebaris sekaligus, dengan pengecualian',
    },
    moult_check: {
      title: 'Cek molting',
      hint: 'Tandai yang berubah saja',
    },
    stocking: {
      title: 'Isi kotak kosong',
      hint: 'Tebar banyak kepiting sekaligus',
    },
    selection: {
      title: 'Pilih kotak',
      hint: 'Satu status atau kegiatan untuk beberapa kotak',
    },
    labels: {
      title: 'Label QR',
      hint: 'Cetak atau kirim label baris ini',
    },
    editing: {
      title: 'Ubah baris',
      hint: 'Ganti nama, atau tambah, pindah, dan hapus kotak',
    },
  },
  selection: {
    prompt: 'Ketuk untuk memilih',
    count_one: '{{count}} dipilih',
    count_other: '{{count}} dipilih',
    selectAll: 'Pilih semua',
    selectNone: 'Batal pilih',
    status: 'Status',
    labels: 'Label',
  },
  setup: {
    skip: 'Lewati',
    labels: {
      title: 'Berikutnya: pasang label',
      text: 'Tempel label QR di tiap kotak. Sekali pindai, kotak langsung terbuka.',
      action: 'Cetak label',
    },
    stocking: {
      title: 'Berikutnya: tebar kepiting',
      text: 'Catat kepiting satu baris sekaligus.',
      action: 'Tebar kepiting',
    },
    reading: {
      title: 'Berikutnya: ukur air',
      text: 'Masukkan hasil ukur hari ini untuk melihat apakah air sesuai target.',
      action: 'Catat hasil ukur',
    },
  },
};
