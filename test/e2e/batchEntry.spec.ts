import type { Page } from '@playwright/test';

import type { FarmClient } from '@/dev/backend/FarmClient';

import { expect, test } from './support/fixtures';

/** Returns a function that taps a button, and the list of the taps made with it. */
function createTapRecorder(page: Page) {
  const taps: (string | RegExp)[] = [];
  async function tapButton(name: string | RegExp) {
    taps.push(name);
    await page.getByRole('button', { name, exact: true }).click();
  }
  return { taps, tapButton };
}

async function addStockedRows(farm: FarmClient, rowNames: string[], boxCount: number) {
  for (const name of rowNames) await farm.addRow({ name, boxCount });
  const { boxes } = await farm.getSnapshot();
  await farm.sendItems(
    '/crabs',
    boxes.map(({ id }) => ({ boxId: id })),
  );
}

async function listCrabs(farm: FarmClient) {
  return (await farm.getSnapshot()).boxes.flatMap(({ crab }) => crab ?? []);
}

async function countCrabs(farm: FarmClient, field: 'lastFedAt' | 'lastCheckedAt' | 'lot') {
  return (await listCrabs(farm)).filter((crab) => crab[field]).length;
}

test('feeds a row of 200 boxes in 3 taps', async ({ farm, owner, device, page }) => {
  await addStockedRows(farm, ['A'], 200);
  await device.open(owner);
  const { taps, tapButton } = createTapRecorder(page);

  await tapButton(/^Row A/);
  await tapButton('Feed');
  await tapButton('Feed 200 crabs');

  await expect.poll(() => countCrabs(farm, 'lastFedAt')).toBe(200);
  expect(taps.length).toBeLessThanOrEqual(3);
});

test('records a moult check with three exceptions in 10 taps', async ({
  farm,
  owner,
  device,
  page,
}) => {
  await addStockedRows(farm, ['A'], 200);
  await device.open(owner);
  const { taps, tapButton } = createTapRecorder(page);
  const exceptions = { 'A-002': 'Soft shell', 'A-005': 'Not eating', 'A-007': 'Dead' };

  await tapButton(/^Row A/);
  await tapButton('Moult check');
  for (const [code, name] of Object.entries(exceptions)) {
    await tapButton(`${code}, Healthy`);
    await tapButton(name);
  }
  await tapButton('Mark 199 crabs as checked');
  await tapButton('Record the death and save');

  const softShell = await farm.getStatus('Soft shell');
  await expect.poll(async () => (await farm.getBox('A-002')).crab?.statusId).toBe(softShell.id);
  expect((await farm.getBox('A-005')).crab?.openIssues).toMatchObject([{ symptom: 'Not eating' }]);
  expect((await farm.getBox('A-007')).crab).toBeNull();
  expect(await countCrabs(farm, 'lastCheckedAt')).toBe(199);
  expect(taps.length).toBeLessThanOrEqual(10);
});

test('stocks 100 crabs in 6 taps', async ({ farm, owner, device, page }) => {
  await farm.addRow({ name: 'A', boxCount: 120 });
  await device.open(owner);
  const { taps, tapButton } = createTapRecorder(page);
  const fields = { 'Number of crabs': '100', Weight: '150', Lot: 'Lot 7' };

  await tapButton(/^Row A/);
  await tapButton('Stock empty boxes');
  for (const [label, text] of Object.entries(fields)) {
    taps.push(label);
    await page.getByLabel(label, { exact: true }).fill(text);
  }
  await tapButton('Stock 100 crabs');

  await expect.poll(() => countCrabs(farm, 'lot')).toBe(100);
  expect(taps.length).toBeLessThanOrEqual(6);
});

test('records each scan without a tap', async ({ farm, owner, device, page }) => {
  await addStockedRows(farm, ['A'], 3);
  await device.open(owner);
  await page.getByRole('button', { name: 'Scan a box' }).first().click();
  await page.getByRole('radio', { name: 'Feed' }).click();

  for (const [index, code] of ['A-001', 'A-002', 'A-003'].entries()) {
    await device.showQrCode(await farm.getLabelPayload(code));
    await expect(page.getByText(`${index + 1} fed`, { exact: true })).toBeVisible();
  }

  await expect.poll(() => countCrabs(farm, 'lastFedAt')).toBe(3);
});

test('keeps the other entries when another phone harvests a crab of the row', async ({
  farm,
  owner,
  device,
  page,
}) => {
  await addStockedRows(farm, ['A'], 4);
  await device.open(owner);
  const { tapButton } = createTapRecorder(page);
  await tapButton(/^Row A/);
  await device.goOffline();
  for (const name of ['Feed', 'A-001, Healthy', 'Dead', 'A-002, Healthy', 'Dead']) {
    await tapButton(name);
  }
  await tapButton('Feed 2 crabs');
  await tapButton('Record 2 deaths and save');
  const crabId = (await farm.getBox('A-001')).crab?.id ?? '';
  await farm.sendItems('/crab-removals', [{ crabId, state: 'harvested' }]);

  await device.goOnline();

  await expect.poll(async () => (await listCrabs(farm)).length).toBe(2);
  expect(await countCrabs(farm, 'lastFedAt')).toBe(2);
});

test('syncs 3,000 offline feedings in 8 requests after a restart', async ({
  farm,
  owner,
  device,
  page,
}) => {
  test.slow();
  const rowNames = [...'ABCDEFGHIJKLMNO'];
  await addStockedRows(farm, rowNames, 200);
  await device.open(owner);
  const { tapButton } = createTapRecorder(page);
  await tapButton(/^Row A/);
  await device.goOffline();
  await tapButton('Feed');
  for (const name of rowNames) {
    if (name !== 'A') await tapButton(`Next: Row ${name}`);
    await tapButton('Feed 200 crabs');
    await expect(page.getByRole('heading', { name: '200 crabs fed' })).toBeVisible();
  }
  await device.restart();
  await expect(page.getByText(/3,?000 pending/)).toBeVisible();
  const requestUrls: string[] = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'xhr') requestUrls.push(response.url());
  });

  await device.goOnline();

  await expect(page.getByText(/pending/)).toBeHidden({ timeout: 60_000 });
  await page.getByRole('tab', { name: /Today/ }).click();
  await expect(page.getByText('3000 of 3000 crabs')).toBeVisible();
  expect(await countCrabs(farm, 'lastFedAt')).toBe(3000);
  expect(requestUrls.filter((url) => url.endsWith('/activities'))).toHaveLength(6);
  expect(requestUrls.length, requestUrls.join('\n')).toBeLessThanOrEqual(8);
});
