import { expect, test } from './support/fixtures';

test('a stocking that lost its box is corrected to another box with its later entries', async ({
  farm,
  owner,
  device,
  page,
}) => {
  await farm.addRow({ name: 'A', boxCount: 3 });
  await device.open(owner);
  await page.getByRole('button', { name: 'A-001, Empty' }).click();
  await device.goOffline();
  await page.getByRole('button', { name: 'Stock a crab' }).click();
  await page.getByLabel('Weight', { exact: true }).fill('180');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Stock crab/ })
    .click();
  await page.getByRole('button', { name: 'Change status' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Moulting' }).click();
  await farm.stockCrab('A-001', { weightG: 95 });
  await device.goOnline();
  await expect(page.getByText('2 not saved').last()).toBeVisible();

  await page.getByRole('button', { name: /View/ }).click();
  await page.getByRole('button', { name: /Stocked at 180 g/ }).click();
  await page.getByRole('button', { name: 'Correct' }).click();
  await page.getByRole('button', { name: /Choose an empty box/ }).click();
  await page.getByRole('button', { name: /^A-002/ }).click();
  await page.getByRole('button', { name: 'Save and send' }).click();

  await expect(page.getByText('Everything is saved')).toBeVisible();
  const { id: statusId } = await farm.getStatus('Moulting');
  expect((await farm.getBox('A-002')).crab).toMatchObject({ weightG: 180, statusId });
});
