import { fillField, pressButton } from '../e2e/support/controls';
import { test } from './support/fixtures';

test('layout', async ({ owner, seed, device, page, recorder }) => {
  await device.open(owner);
  await recorder.openTab('Boxes');
  await recorder.capture('filled');
  await recorder.captureSheet('row', /^Row /);
  await page.getByRole('button', { name: seed.box.code }).click({ delay: 800 });
  await recorder.capture('selection');
  await recorder.openScreen('BoxSearch');
  await recorder.capture('filled');
  await fillField(page, 'Box code', 'Z-999');
  await recorder.capture('no-match');
  await recorder.openTab('Boxes');
  await pressButton(page, 'Show overview');
  await recorder.capture('overview');
});

test('rows and labels', async ({ owner, seed: { rowId, box }, device, page, recorder }) => {
  await device.open(owner);
  await recorder.openScreen('Rows');
  await recorder.capture('filled');
  await recorder.openScreen('RowForm');
  await recorder.capture('empty');
  await recorder.openScreen('RowBoxes', { rowId });
  await recorder.capture('filled');
  await recorder.captureSheet('creation', 'Add boxes');
  await page.getByRole('checkbox', { name: box.code }).click();
  await recorder.capture('selection');
  await recorder.captureSheet('move', 'Move 1');
  await recorder.openScreen('Labels', { rowId });
  await recorder.capture('filled');
  await pressButton(page, /^Boxes: /);
  await recorder.capture('menu');
  await page.getByRole('radio', { name: 'Choose boxes…' }).click();
  await recorder.capture('picker');
});
