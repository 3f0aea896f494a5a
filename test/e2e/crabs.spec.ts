import type { Page } from '@playwright/test';

import type { FarmClient } from '@/dev/backend/FarmClient';

import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

function getTile(page: Page, code: string) {
  return page.getByRole('button', { name: new RegExp(`^${code}`) });
}

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function stockOpenBox(page: Page, weightText: string) {
  await pressButton(page, 'Stock a crab');
  await page.getByLabel('Weight', { exact: true }).fill(weightText);
  await pressButton(page, 'Stock crab');
}

async function harvestOpenBox(page: Page, weightText: string) {
  await pressButton(page, 'Remove crab');
  await page.getByLabel('Weight', { exact: true }).fill(weightText);
  await pressButton(page, 'Record harvest');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Record harvest' }).click();
}

async function openTransfer(page: Page) {
  await pressButton(page, 'More actions');
  await pressButton(page, 'Transfer to another box');
}

async function transferOpenBox(page: Page, targetCode: string) {
  await openTransfer(page);
  await getTile(page, targetCode).click();
  await pressButton(page, 'Transfer crab');
}

function listTileNames(page: Page) {
  return getTile(page, 'A-').evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));
}

test.beforeEach(async ({ farm }) => {
  await farm.addRow({ name: 'A', boxCount: 4 });
});

test('acceptance check 3: a stocked crab shows as Healthy, with a stock activity', async ({
  owner,
  device,
  page,
}) => {
  await device.open(owner);
  await getTile(page, 'A-003').click();

  await stockOpenBox(page, '180');

  await expect(page.getByText('Stocked at 180 g')).toBeVisible();
  await expect(page.getByText('Pending', { exact: true })).toBeHidden();
  await pressButton(page, 'Back');
  await expect(getTile(page, 'A-003')).toContainText('Healthy');
});

test('acceptance check 4: stocking an occupied box is refused', async ({
  farm,
  owner,
  device,
  page,
}) => {
  const crabId = await farm.stockCrab('A-003');
  await device.open(owner);
  await getTile(page, 'A-003').click();

  await pressButton(page, 'More actions');
  await pressButton(page, 'Stock a crab');

  await expect(page.getByRole('alert')).toContainText('A-003 is already occupied');
  await expect(page.getByRole('button', { name: 'Stock crab' })).toBeHidden();
  expect((await farm.getBox('A-003')).crab?.id).toBe(crabId);
});

test('acceptance check 10: a status saved offline reaches a second device', async ({
  farm,
  owner,
  worker,
  device,
  secondDevice,
  page,
}) => {
  await farm.stockCrab('A-003');
  await Promise.all([device.open(worker), secondDevice.open(owner)]);
  await getTile(page, 'A-003').click();
  await device.goOffline();

  await pressButton(page, 'Change status');
  await pressButton(page, 'Sick');

  await expect(page.getByText('1 pending item').filter({ visible: true })).toBeVisible();
  await expect(getTile(secondDevice.page, 'A-003')).toContainText('Healthy');
  await device.goOnline();
  await expect(getTile(secondDevice.page, 'A-003')).toContainText('Sick');
  await expect(page.getByText('1 pending item')).toHaveCount(0);
});

test('acceptance check 12: an issue resolves only on or after its start date', async ({
  farm,
  owner,
  device,
  page,
}) => {
  const crabId = await farm.stockCrab('A-003', { stockedAt: '2025-03-01' });
  await farm.sendItems('/issues', [
    { crabId, title: 'Shell spots', severity: 'medium', startedAt: '2025-03-10' },
  ]);
  await device.open(owner);
  await expect(getTile(page, 'A-003')).toHaveAccessibleName(/open issue/i);
  await getTile(page, 'A-003').click();
  await pressButton(page, /^Shell spots/);

  await pressButton(page, 'Add treatment');
  await page.getByLabel('Treatment', { exact: true }).fill('Freshwater dip');
  await pressButton(page, 'Save treatment');
  await expect(page.getByText('Freshwater dip', { exact: true })).toBeVisible();

  await pressButton(page, 'Resolve');
  await pressButton(page, /^Resolved on/);
  await device.pickDate('2025-03-09');
  await pressButton(page, 'Mark as resolved');
  await expect(page.getByRole('alert')).toContainText('cannot be before the start date');

  await pressButton(page, /^Resolved on/);
  await device.pickDate('2025-03-10');
  await pressButton(page, 'Mark as resolved');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(getTile(page, 'A-003')).not.toHaveAccessibleName(/open issue/i);
  await expect.poll(async () => (await farm.getBox('A-003')).crab?.openIssues ?? []).toEqual([]);
});

test('transfers a crab to a scanned box, and refuses an occupied one', async ({
  farm,
  owner,
  device,
  page,
}) => {
  const crabId = await farm.stockCrab('A-001', { weightG: 180 });
  await farm.stockCrab('A-002');
  await device.open(owner);
  await getTile(page, 'A-001').click();
  await openTransfer(page);
  await page.getByRole('radio', { name: 'Scan' }).click();

  await device.showQrCode(await farm.getLabelPayload('A-002'));
  await expect(page.getByRole('alert')).toContainText('A-002 is already occupied');
  await device.showQrCode(await farm.getLabelPayload('A-004'));
  await pressButton(page, 'Transfer crab');

  await expect(page.getByText('Transferred from A-001')).toBeVisible();
  await expect(page.getByText('Stocked at 180 g')).toBeVisible();
  await expect.poll(async () => (await farm.getBox('A-004')).crab?.previousCrabId).toBe(crabId);
});

test('keeps the record of a harvested crab', async ({ farm, owner, device, page }) => {
  await farm.stockCrab('A-001', { weightG: 180 });
  await device.open(owner);
  await getTile(page, 'A-001').click();

  await harvestOpenBox(page, '240,5');

  await pressButton(page, /^Harvested at 240.5 g/);
  await expect(page.getByTestId('crab-card')).toContainText('240.5 g +60.5');
  await expect(page.getByLabel('Weight chart, from 180 g to 240.5 g')).toBeVisible();
  await expect.poll(async () => (await farm.getBox('A-001')).crab).toBeNull();
});

type Conflict = {
  name: string;
  boxCode: string;
  saveFirst(page: Page): Promise<void>;
  saveSecond(page: Page): Promise<void>;
  rejectedTitle: string;
  expectedWeights: (number | undefined)[];
};

const CONFLICTS: Conflict[] = [
  {
    name: 'stock one box',
    boxCode: 'A-002',
    saveFirst: (page) => stockOpenBox(page, '150'),
    saveSecond: (page) => stockOpenBox(page, '160'),
    rejectedTitle: 'Stocked at 160 g',
    expectedWeights: [180, 150, undefined, undefined],
  },
  {
    name: 'transfer one crab',
    boxCode: 'A-001',
    saveFirst: (page) => transferOpenBox(page, 'A-003'),
    saveSecond: (page) => transferOpenBox(page, 'A-004'),
    rejectedTitle: 'Transferred to A-004',
    expectedWeights: [undefined, undefined, 180, undefined],
  },
  {
    name: 'remove one crab',
    boxCode: 'A-001',
    saveFirst: (page) => harvestOpenBox(page, '200'),
    saveSecond: (page) => harvestOpenBox(page, '210'),
    rejectedTitle: 'Harvested at 210 g',
    expectedWeights: [undefined, undefined, undefined, undefined],
  },
];

async function saveOffline(device: Device, boxCode: string, saveEntry: Conflict['saveFirst']) {
  await getTile(device.page, boxCode).click();
  await device.goOffline();
  await saveEntry(device.page);
  await pressButton(device.page, 'Back');
}

async function listStoredWeights(farm: FarmClient) {
  const { boxes } = await farm.getSnapshot();
  return boxes
    .sort((left, right) => left.position - right.position)
    .map(({ crab }) => crab?.weightG);
}

for (const { name, boxCode, saveFirst, saveSecond, rejectedTitle, expectedWeights } of CONFLICTS) {
  test(`two phones that ${name} offline end in the same state`, async ({
    farm,
    owner,
    worker,
    device,
    secondDevice,
    page,
  }) => {
    const secondPage = secondDevice.page;
    await farm.stockCrab('A-001', { weightG: 180 });
    await Promise.all([device.open(owner), secondDevice.open(worker)]);
    await Promise.all([
      saveOffline(device, boxCode, saveFirst),
      saveOffline(secondDevice, boxCode, saveSecond),
    ]);

    await device.goOnline();
    await expect.poll(() => listStoredWeights(farm)).toEqual(expectedWeights);
    await secondDevice.goOnline();

    const banner = secondPage.getByRole('button', { name: /1 .*not saved.*View/i });
    await expect(banner).toBeVisible();
    await expect.poll(() => listTileNames(secondPage)).toEqual(await listTileNames(page));
    expect(await listStoredWeights(farm)).toEqual(expectedWeights);
    await banner.click();
    await expect(secondPage.getByRole('heading', { name: /Not saved/ })).toBeVisible();
    await expect(secondPage.getByText(rejectedTitle)).toBeVisible();
  });
}

for (const timezoneId of ['Etc/GMT+8', 'Etc/GMT-13']) {
  test.describe(`a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('saves the start date of an issue unchanged', async ({ farm, owner, device, page }) => {
      await farm.stockCrab('A-001', { stockedAt: '2026-02-01' });
      await device.open(owner);
      await getTile(page, 'A-001').click();
      await pressButton(page, 'Issue');
      await page.getByRole('radio', { name: 'Black gills' }).click();

      await pressButton(page, /^Started/);
      await device.pickDate('2026-03-01');
      await pressButton(page, 'Save issue');

      await expect(page.getByText(/^Since 1 Mar/)).toBeVisible();
      await expect
        .poll(async () => (await farm.getBox('A-001')).crab?.openIssues?.[0]?.startedAt)
        .toBe('2026-03-01');
    });
  });
}
