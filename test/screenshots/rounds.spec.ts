import { pressButton } from '../e2e/support/controls';
import { test } from './support/fixtures';

test('daily summary and rounds', async ({ owner, seed, device, page, recorder }) => {
  await device.open(owner);
  await recorder.openTab('Today');
  await recorder.capture('filled');
  await pressButton(page, /^Moulting: /);
  recorder.setRoute('AlertBoxes');
  await recorder.capture('filled');
  await recorder.openScreen('BulkStocking', { rowId: seed.rowId });
  await recorder.capture('filled');
  await recorder.openScreen('BatchEntry', { rowId: seed.rowId, activityType: 'feeding' });
  await recorder.capture('filled');
  await recorder.captureSheet('amount', /^Feed for each crab/);
  await pressButton(page, /-006, /);
  await recorder.capture('exception-sheet');
  await page.getByRole('dialog').getByText('Dead', { exact: true }).click();
  await pressButton(page, /^Feed \d+ crabs/);
  await recorder.capture('deaths-sheet');
  await pressButton(page, 'Record the death and save');
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await recorder.capture('saved');
});

test('scanner', async ({ farm, seed, device, page, recorder }) => {
  await device.open(farm.account);
  await recorder.openScreen('Scanner');
  await recorder.capture('filled');
  await page.getByRole('radio', { name: 'Stock' }).click();
  await recorder.captureSheet('stocking', /^Weight, sex and lot/);
  await device.showQrCode(await farm.getLabelPayload(seed.emptyBox.code));
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await recorder.capture('recorded');
  await pressButton(page, 'Type a box code');
  await recorder.capture('search');
});

test.describe(() => {
  test.use({ permissions: [] });

  test('scanner without camera access', async ({ farm, device, page, recorder }) => {
    await device.open(farm.account);
    await recorder.openScreen('Scanner');
    await page.getByText('Camera access is off').waitFor();
    await recorder.capture('denied');
  });
});
