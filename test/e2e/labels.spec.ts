import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { FarmClient } from '@/dev/backend/FarmClient';

import { expect, test } from './support/fixtures';
import {
  decodeQrCodes,
  getLuminance,
  listMarginLuminances,
  readLabelPages,
  type LabelPage,
} from './support/readLabelPages';

const BLACK = 0;
const WHITE = 255;

async function openLabels(page: Page, format: string) {
  await page.getByRole('button', { name: 'Print labels' }).click();
  await page.getByRole('button', { name: /^Paper and label size/ }).click();
  await page.getByRole('radio', { name: format }).click();
}

async function downloadFile(page: Page, buttonName: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path());
}

async function printLabels(page: Page): Promise<LabelPage[]> {
  const html = (await downloadFile(page, 'Share PDF')).toString();
  return readLabelPages(await page.context().newPage(), html, test.info().outputPath('labels'));
}

async function listPayloads(farm: FarmClient): Promise<string[]> {
  const { boxes } = await farm.getSnapshot();
  return boxes
    .sort((left, right) => left.position - right.position)
    .map((box) => `crabbox:${farm.id}:${box.qrToken}`);
}

/** Returns the largest distance, in pixels, of a label from its counterpart on the first page. */
function measureDrift(pages: LabelPage[]): number {
  const [origins = [], ...laterOrigins] = pages.map(({ barcodes }) =>
    barcodes.map(({ position: { topLeft, bottomRight } }) => ({
      x: (topLeft.x + bottomRight.x) / 2,
      y: (topLeft.y + bottomRight.y) / 2,
    })),
  );
  const distances = laterOrigins
    .flat()
    .map(({ x, y }) => Math.min(...origins.map((first) => Math.hypot(first.x - x, first.y - y))));
  return Math.max(...distances);
}

for (const { format, labelsPerPage, pageCount } of [
  { format: 'A4 · small', labelsPerPage: 24, pageCount: 9 },
  { format: 'A4 · large', labelsPerPage: 12, pageCount: 17 },
  { format: 'Letter · small', labelsPerPage: 24, pageCount: 9 },
]) {
  test(`prints 200 labels as ${format} on ${pageCount} aligned pages that all decode`, async ({
    farm,
    owner,
    device,
    page,
  }) => {
    await farm.addRow({ name: 'A', boxCount: 200 });
    const payloads = await listPayloads(farm);
    await device.open(owner);
    await openLabels(page, format);

    const pages = await printLabels(page);

    const actual = pages.map(({ barcodes }) => barcodes.map(({ text }) => text).sort());
    const expected = Array.from({ length: pageCount }, (_, pageIndex) =>
      payloads.slice(pageIndex * labelsPerPage, (pageIndex + 1) * labelsPerPage).sort(),
    );
    expect(actual).toEqual(expected);
    expect(measureDrift(pages)).toBeLessThan(3);
  });
}

test('prints black on white with a four-module quiet zone in the dark theme', async ({
  farm,
  owner,
  device,
  page,
}) => {
  await farm.addRow({ name: '<b>A&B WWWWWWWWWWWW Bể 1, Đông', boxCount: 24 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await device.open(owner);
  await openLabels(page, 'Letter · small');

  const pages = await printLabels(page);

  const actual = pages.flatMap((labelPage) =>
    labelPage.barcodes.map((barcode) => {
      const { x, y } = barcode.position.topLeft;
      return {
        finderPattern: getLuminance(labelPage, x + 2, y + 2),
        quietZone: listMarginLuminances(labelPage, barcode, 4),
      };
    }),
  );
  expect(actual).toEqual(Array(24).fill({ finderPattern: BLACK, quietZone: [WHITE] }));
});

test.describe('on a screen with three pixels to a point', () => {
  test.use({ deviceScaleFactor: 3, colorScheme: 'dark' });

  test('shares the previewed page as an image that decodes', async ({
    farm,
    owner,
    device,
    page,
  }) => {
    await farm.addRow({ name: 'A', boxCount: 50 });
    const payloads = await listPayloads(farm);
    await device.open(owner);
    await openLabels(page, 'A4 · small');
    await page.getByRole('button', { name: 'Next page' }).click();

    const barcodes = await decodeQrCodes(await downloadFile(page, 'Share image'));

    expect(barcodes.map(({ text }) => text).sort()).toEqual(payloads.slice(24, 48).sort());
  });
});
