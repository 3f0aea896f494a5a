import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer, PrintJob } from './DeviceServices';
import { shareFile } from './shareFile';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

async function renderPdf(job: PrintJob): Promise<File> {
  const { uri } = await printToFileAsync({ ...job, margins: NO_MARGINS });
  return new File(uri);
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === CANCELLED_ERROR_CODE;
}

export const printer: Printer = {
  async print(job) {
    // Printing the PDF fixes the page size; HTML would be laid out again for the printer's paper.
    const pdf = await renderPdf(job);
    try {
      await printAsync({ uri: pdf.uri });
    } catch (error) {
      if (!isCancellation(error)) {
        throw error;
      }
    }
  },
  sharePdf: (job, fileName) =>
    shareFile(fileName, 'application/pdf', async (file) => (await renderPdf(job)).move(file)),
};
