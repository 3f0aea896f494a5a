import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer, PrintJob } from './DeviceServices';
import { prepareExportFile, shareFile } from './shareFile';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Android otherwise applies the phone's font size to the page. */
const TEXT_ZOOM_PERCENT = 100;

async function renderPdf(job: PrintJob, destination: File) {
  const options = { ...job, margins: NO_MARGINS, textZoom: TEXT_ZOOM_PERCENT };
  const { uri } = await printToFileAsync(options);
  await new File(uri).move(destination);
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === CANCELLED_ERROR_CODE;
}

export const printer: Printer = {
  async print(job) {
    // Printing the PDF fixes the page size; HTML would be laid out again for the printer's paper.
    const pdf = prepareExportFile('Brackish.pdf');
    await renderPdf(job, pdf);
    try {
      await printAsync({ uri: pdf.uri });
    } catch (error) {
      if (!isCancellation(error)) {
        throw error;
      }
    }
  },
  sharePdf: (job, fileName) =>
    shareFile(fileName, 'application/pdf', (file) => renderPdf(job, file)),
};
