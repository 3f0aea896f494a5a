import type { Printer, PrintJob } from '@/services/device/DeviceServices';

import { downloadFile } from './downloadFile';

function createDocument({ html, width, height }: PrintJob): string {
  return `${html}<style>@page { size: ${width}pt ${height}pt; }</style>`;
}

export const printer: Printer = {
  async print(job) {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.srcdoc = createDocument(job);
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  },
  // A page cannot write a PDF, so this downloads the document that a phone would convert.
  async sharePdf(job, fileName) {
    const content = new Blob([createDocument(job)], { type: 'text/html' });
    downloadFile(content, `${fileName}.html`);
  },
};
