import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const getField = (page: Page, label: string) => page.getByLabel(label, { exact: true });
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

async function savePh(page: Page, text: string) {
  await getField(page, 'pH').fill(text);
  await getButton(page, 'Save readings').click();
}

async function chooseOption(page: Page, label: string, option: string) {
  await getButton(page, `${label}:`).click();
  await page.getByRole('radio', { name: option }).click();
}

async function readDownload(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path(), 'utf8');
}

test('acceptance check 7: pH 15 is rejected, 8.6 is a warning and 9.5 is out of range', async ({
  farm,
  device,
  page,
}) => {
  await device.open(farm.account);
  await openTab(page, 'Water');
  await getButton(page, 'Add reading').click();

  await savePh(page, '15');
  await expect(page.getByText('Enter a value from 0 to 14')).toBeVisible();

  await savePh(page, '8.6');
  await expect(getButton(page, /^pH.*Warning.*8\.60/)).toBeVisible();

  await getButton(page, 'Add reading').click();
  await savePh(page, '9.5');
  await expect(getButton(page, /^pH.*Out of range.*9\.50/)).toBeVisible();
  await expect
    .poll(async () => (await farm.getSnapshot()).latestReadings)
    .toMatchObject([{ value: 9.5, earlierReadings: [{ value: 8.6 }] }]);
});

test('acceptance check 8: a new parameter appears on the dashboard and in the form', async ({
  farm,
  device,
  page,
}) => {
  await device.open(farm.account);
  await openTab(page, 'Water');
  await getButton(page, 'Choose parameters').click();
  await getButton(page, 'Add parameter').click();

  await getField(page, 'Name').fill('Ammonia');
  await getField(page, 'Unit').fill('mg/L');
  await getButton(page, 'Save parameter').click();
  await expect(getButton(page, 'Archive Ammonia')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Ammonia.*mg\/L/)).toBeVisible();
  await getButton(page, 'Add reading').click();
  await expect(getField(page, 'Ammonia')).toBeEditable();
});

test('acceptance check 9: the day report of 27, 28 and 29 has mean 28', async ({
  farm,
  device,
  page,
}) => {
  const at = new Date().toISOString();
  for (const value of [27, 28, 29]) await farm.addReading('Temperature', value, { at });
  await device.open(farm.account);

  await openTab(page, 'Reports');
  await chooseOption(page, 'Parameter', 'Temperature');
  await page.getByRole('radio', { name: 'Day' }).click();

  await expect(page.getByLabel(/^Hour .*Min 27.0, Max 29.0, Mean 28.0, Count 3/)).toBeVisible();
});

test('a reading voided offline is struck through and leaves the figures', async ({
  farm,
  device,
  page,
}) => {
  await farm.addReading('pH', 8.1);
  await farm.addReading('pH', 3.1);
  await device.open(farm.account);
  await openTab(page, 'Water');
  await getButton(page, /^pH/).click();

  await getButton(page, 'Void 3.10').click();
  await device.goOffline();
  await getButton(page, 'Void reading').click();

  await expect(page.getByText(/^Voided by .* · Today/)).toBeVisible();
  await expect(page.getByText('3.10', { exact: true })).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await device.goOnline();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^pH.*In range.*8\.10/)).toBeVisible();
  await openTab(page, 'Reports');
  await chooseOption(page, 'Parameter', 'pH');
  await expect(page.getByLabel('Min 8.10, Max 8.10, Mean 8.10, Count 1')).toBeVisible();
});

test('an archived parameter leaves the dashboard and stays in reports', async ({
  farm,
  device,
  page,
}) => {
  await farm.addReading('pH', 8.1);
  await device.open(farm.account);
  await openTab(page, 'Water');
  await getButton(page, 'Choose parameters').click();

  await getButton(page, 'Archive pH').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Archive' }).click();
  await expect(getButton(page, 'Restore pH')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Salinity/)).toBeVisible();
  await expect(getButton(page, /^pH/)).toBeHidden();
  await openTab(page, 'Reports');
  await chooseOption(page, 'Parameter', 'pH (archived)');
  await expect(page.getByLabel('Mean 8.10, Count 1')).toBeVisible();
});

test('both CSV exports hold the period on screen', async ({ farm, device, page }) => {
  for (const value of [20, 20.5, 21.5]) {
    await farm.addReading('Salinity', value, { at: '2025-03-09T10:00:00Z' });
  }
  await device.open(farm.account);
  await openTab(page, 'Reports');
  await getButton(page, /^\w+ \d{4}$/).click();
  await device.pickDate('2025-03-09');
  await expect(page.getByLabel('Day 9 Mar, Min 20.0, Max 21.5, Mean 20.6667')).toBeVisible();

  await getButton(page, 'Export CSV').click();
  const table = await readDownload(page, 'This table');
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Export CSV').click();
  const readings = await readDownload(page, 'Every reading');

  expect(table).toContain('2025-03-09,20,21.5,20.6667,3,0');
  expect(readings.trim().split('\n')).toHaveLength(4);
  expect(readings).toContain(',20.5,');
});

test('the production report counts a lot and exports it', async ({ farm, device, page }) => {
  await farm.addRow({ name: 'A', boxCount: 3 });
  const stocking = { weightG: 200, lot: 'Lot 7' };
  const harvestedId = await farm.stockCrab('A-001', stocking);
  const deadId = await farm.stockCrab('A-002', stocking);
  await farm.stockCrab('A-003', stocking);
  await farm.sendItems('/crab-removals', [
    { crabId: harvestedId, state: 'harvested', weightG: 260 },
    { crabId: deadId, state: 'dead', cause: 'Stuck moult' },
  ]);
  await device.open(farm.account);

  await openTab(page, 'Reports');
  await page.getByRole('radio', { name: 'Production' }).click();

  await expect(
    getButton(page, 'Lot 7, Stocked 3, Harvested 1, Died 1, Survival 50%'),
  ).toBeVisible();
  await expect(page.getByText('0.26 kg')).toBeVisible();
  await expect(page.getByText('60 g')).toBeVisible();
  await expect(page.getByText('Stuck moult')).toBeVisible();
  expect(await readDownload(page, 'Export CSV')).toContain('Lot 7');
});
