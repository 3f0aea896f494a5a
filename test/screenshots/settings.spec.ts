import { pressButton } from '../e2e/support/controls';
import { test } from './support/fixtures';

test('farm and members', async ({ owner, worker: _worker, device, page, recorder }) => {
  await device.open(owner);
  await recorder.openTab('Settings');
  await recorder.capture('filled');
  await recorder.captureSheet('theme', /^Theme/);
  await recorder.openScreen('FarmSettings');
  await recorder.capture('filled');
  await recorder.captureSheet('deletion', /^Delete farm/);
  await recorder.openScreen('Members');
  await recorder.capture('filled');
  await recorder.captureSheet('member', /Worker 1/);
  await recorder.captureSheet('invite', 'Invite a worker');
  await recorder.openScreen('SyncQueue');
  await page.getByText('Everything is saved').waitFor();
  await recorder.capture('empty');
});

test('statuses', async ({ owner, seed, device, recorder }) => {
  await device.open(owner);
  await recorder.openScreen('Statuses');
  await recorder.capture('filled');
  await recorder.captureSheet('menu', /^More actions for/);
  await recorder.openScreen('StatusForm', { statusId: seed.statusId });
  await recorder.capture('filled');
  await recorder.openScreen('Symptoms');
  await recorder.capture('filled');
  await recorder.captureSheet('symptom', 'Add symptom');
});

test('sync queue', async ({ farm, seed, device, page, recorder }) => {
  await device.open(farm.account);
  await recorder.openScreen('BoxDetail', { boxId: seed.emptyBox.id });
  await device.goOffline();
  await pressButton(page, 'Stock a crab');
  await pressButton(page, 'Stock crab');
  await page.getByRole('status').waitFor();
  await recorder.capture('pending');
  await recorder.openScreen('SyncQueue');
  await recorder.capture('offline');

  await farm.stockCrab(seed.emptyBox.code);
  await device.goOnline();
  await page.getByText('Not saved', { exact: true }).waitFor();
  await recorder.capture('rejected');
  await pressButton(page, /Stocked/);
  await recorder.capture('rejected-sheet');
  await pressButton(page, 'Correct');
  recorder.setRoute('ItemCorrection');
  await recorder.capture('filled');
});
