import { fillField, pressButton } from '../e2e/support/controls';
import { test } from './support/fixtures';

test('a worker records a shift offline', async ({ farm, worker, seed, device, page, recorder }) => {
  await device.open(worker);
  await recorder.openTab('Today');
  await device.goOffline();
  await pressButton(page, 'Continue');
  await pressButton(page, /^Feed \d+ crabs/);
  recorder.setRoute('BatchEntry');
  await recorder.capture('shift');
  await pressButton(page, 'Done');

  await pressButton(page, 'Scan a box');
  await page.getByRole('radio', { name: 'Moult check' }).click();
  await pressButton(page, 'Type a box code');
  await pressButton(page, /-002, Moulting/);
  recorder.setRoute('Scanner');
  await recorder.capture('shift');
  await page.getByRole('radio', { name: 'Open box' }).click();
  await device.showQrCode(await farm.getLabelPayload(seed.box.code));
  await page.getByRole('dialog').getByRole('button', { name: 'Sick' }).click();
  await device.clearCamera();
  recorder.setRoute('BoxDetail');
  await recorder.capture('shift');

  await recorder.openTab('Water');
  await pressButton(page, 'Add reading');
  await fillField(page, 'pH', '9,1');
  await pressButton(page, 'Save readings');
  await recorder.capture('shift');
  await pressButton(page, /View/);
  recorder.setRoute('SyncQueue');
  await recorder.capture('shift');

  await device.goOnline();
  await page.getByText('Everything is saved').waitFor();
});
