import { execFile } from 'node:child_process';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes, type ReadResult } from 'zxing-wasm/reader';

const RESOLUTION_DPI = 150;
const PGM_HEADER = /^P5\s(\d+)\s(\d+)\s255\s/;

export type Raster = { width: number; height: number; luminances: Uint8Array };
export type LabelPage = Raster & { barcodes: ReadResult[] };

/** Prints `html` to a PDF in `outputDirectory`, rasterises it and decodes each page. */
export async function readLabelPages(page: Page, html: string, outputDirectory: string) {
  await mkdir(outputDirectory, { recursive: true });
  const pdfPath = join(outputDirectory, 'labels.pdf');
  await page.setContent(html);
  await page.pdf({ path: pdfPath, preferCSSPageSize: true, printBackground: true });
  const options = ['-gray', '-r', String(RESOLUTION_DPI)];
  await promisify(execFile)('pdftoppm', [...options, pdfPath, join(outputDirectory, 'page')]);

  const fileNames = (await readdir(outputDirectory)).filter((name) => name.endsWith('.pgm')).sort();
  const pages: LabelPage[] = [];
  for (const fileName of fileNames) {
    const file = await readFile(join(outputDirectory, fileName));
    pages.push({ ...parsePgm(file), barcodes: await decodeQrCodes(file) });
  }
  return pages;
}

export async function decodeQrCodes(imageFile: Uint8Array): Promise<ReadResult[]> {
  // Without `wasmBinary` the library downloads its decoder.
  const wasmFile = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } });
  return readBarcodes(imageFile, { formats: ['QRCode'], tryInvert: false });
}

/** Returns the distinct luminances within `moduleCount` modules around a barcode. */
export function listMarginLuminances(raster: Raster, barcode: ReadResult, moduleCount: number) {
  const { topLeft, bottomRight } = barcode.position;
  const symbolModuleCount = barcode.symbol.width;
  const margin = Math.floor(((bottomRight.x - topLeft.x) / symbolModuleCount) * moduleCount);
  const luminances = new Set<number | undefined>();
  for (let y = topLeft.y - margin; y <= bottomRight.y + margin; y += 1) {
    for (let x = topLeft.x - margin; x <= bottomRight.x + margin; x += 1) {
      const distance = Math.max(topLeft.x - x, x - bottomRight.x, topLeft.y - y, y - bottomRight.y);
      // The symbol's own edge is anti-aliased over the first pixel.
      if (distance > 1) luminances.add(getLuminance(raster, x, y));
    }
  }
  return [...luminances];
}

export function getLuminance({ width, luminances }: Raster, x: number, y: number) {
  return luminances[y * width + x];
}

function parsePgm(file: Buffer): Raster {
  const [header, width, height] = PGM_HEADER.exec(file.toString('latin1', 0, 32)) ?? [];
  if (!header) throw new Error('file does not start with an 8-bit binary PGM header');
  return { width: Number(width), height: Number(height), luminances: file.subarray(header.length) };
}
