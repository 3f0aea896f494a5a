import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getTiles(page: Page) {
  return page.getByRole('button', { name: /^\w+-\d{3}, / });
}

async function openRowAction(page: Page, rowName: string, actionName: string) {
  await getButton(page, new RegExp(`^Row ${rowName} `)).click();
  await page.getByRole('dialog').getByRole('button', { name: actionName }).click();
}

async function selectBoxes(page: Page, codes: string[]) {
  for (const code of codes) await page.getByRole('checkbox', { name: code }).click();
}

test('acceptance check 2: adding row A with 12 boxes shows 12 grey tiles', async ({
  farm,
  owner,
  device,
  page,
}) => {
  await device.open(owner, farm.id);

  await getButton(page, 'Add your first row').click();
  await page.getByLabel('Row name', { exact: true }).fill('A');
  await page.getByLabel('Number of boxes', { exact: true }).fill('12');
  await expect(page.getByText('Codes: A-001 to A-012')).toBeVisible();
  await getButton(page, 'Add row').click();

  const codes = Array.from({ length: 12 }, (_, index) => `A-${`${index + 1}`.padStart(3, '0')}`);
  await expect(getTiles(page)).toHaveCount(12);
  for (const code of codes) {
    const tile = getButton(page, `${code}, Empty`);
    await expect(tile).toHaveCSS('background-color', 'rgb(236, 238, 243)');
  }
});

test('renames and reorders rows without changing box codes', async ({
  farm,
  owner,
  device,
  page,
}) => {
  await farm.addRow({ name: 'A', boxCount: 1 });
  await farm.addRow({ name: 'B', boxCount: 1 });
  await device.open(owner);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Rows and boxes/).click();

  await getButton(page, 'Move row B up').click();
  await expect(getButton(page, 'Move row B down')).toBeEnabled();
  await getButton(page, /^Row A /).click();
  await getButton(page, /Edit$/).click();
  await page.getByLabel('Row name', { exact: true }).fill('North');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Row North' })).toBeVisible();
  const { rows, boxes } = await farm.getSnapshot();
  expect(rows.map((row) => row.name)).toEqual(['B', 'North']);
  expect(boxes.map((box) => box.code).sort()).toEqual(['A-001', 'B-001']);
});

test('deletes a row after its boxes are moved or deleted', async ({
  farm,
  owner,
  device,
  page,
}) => {
  await farm.addRow({ name: 'A', boxCount: 4 });
  const targetRow = await farm.addRow({ name: 'B', boxCount: 1 });
  await farm.stockCrab('A-002');
  await device.open(owner);
  await openRowAction(page, 'A', 'Edit row');

  await selectBoxes(page, ['A-001', 'A-002']);
  await getButton(page, 'Move 2').click();
  await getButton(page, /^Move to the end of/).click();
  await page.getByRole('radio', { name: 'Row B' }).click();
  await getButton(page, 'Move').click();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete 2').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete row').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'A-002, Healthy')).toBeVisible();
  const { rows, boxes } = await farm.getSnapshot();
  expect(rows.map((row) => row.id)).toEqual([targetRow.id]);
  const actual = boxes.sort((left, right) => left.position - right.position).map((box) => box.code);
  expect(actual).toEqual(['B-001', 'A-001', 'A-002']);
});

test('changes the status of several boxes selected by a long press', async ({
  farm,
  worker,
  device,
  page,
}) => {
  await farm.addRow({ name: 'A', boxCount: 4 });
  for (const code of ['A-001', 'A-002', 'A-003']) await farm.stockCrab(code);
  await device.open(worker);

  await getButton(page, 'A-001, Healthy').hover();
  await page.mouse.down();
  await expect(page.getByText('1 selected')).toBeVisible();
  await page.mouse.up();
  await selectBoxes(page, ['A-003']);
  await getButton(page, 'Status').click();
  await getButton(page, 'Sick').click();

  await expect(getTiles(page).filter({ hasText: 'Sick' })).toHaveText([/A-001/, /A-003/]);
  const { id: sickId } = await farm.getStatus('Sick');
  await expect.poll(async () => (await farm.getBox('A-003')).crab?.statusId).toBe(sickId);
});

test('opens the tapped part of the overview as tiles', async ({ farm, owner, device, page }) => {
  for (const name of ['A', 'B', 'C']) await farm.addRow({ name, boxCount: 200 });
  await device.open(owner);
  await getButton(page, 'Show overview').click();

  // 20 cells of about 18 points fill a line, so this is the eighth cell of the seventh line.
  await getButton(page, 'Show B-001 to B-200 as tiles').click({ position: { x: 134, y: 116 } });

  await expect(getButton(page, 'B-128, Empty')).toBeInViewport({ ratio: 1 });
});
