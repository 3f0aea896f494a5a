import type { Translations } from '../en';

export const labels: Translations['labels'] = {
  title: 'Label QR',
  labelCount_one: '{{count}} label',
  labelCount_other: '{{count}} label',
  pageCount_one: '{{count}} halaman',
  pageCount_other: '{{count}} halaman',
  scope: 'Kotak',
  chooseBoxes: 'Pilih kotak…',
  pickerTitle: 'Pilih kotak',
  preview: 'Pratinjau label',
  format: 'Ukuran kertas dan label',
  papers: {
    a4: 'A4',
    letter: 'Letter',
  },
  sizes: {
    large: 'besar',
    small: 'kecil',
  },
  pagePreview: 'Pratinjau halaman {{pageNumber}}',
  pageNumber: 'Halaman {{pageNumber}}/{{pageCount}}',
  previousPage: 'Halaman sebelumnya',
  nextPage: 'Halaman berikutnya',
  print: 'Cetak',
  shareImage: 'Kirim foto',
  sharePdf: 'Kirim PDF',
  progress: 'Menyiapkan label {{doneCount}}/{{labelCount}}',
  ownerOnlyTitle: 'Label dicetak oleh pemilik tambak',
  ownerOnlyText: 'Untuk melihat kode QR satu kotak, buka kotak itu.',
};
