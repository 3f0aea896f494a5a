import { fillField, pressButton } from '../e2e/support/controls';
import { test } from './support/fixtures';

test('readings', async ({ owner, seed, names, device, page, recorder }) => {
  const { systemId, parameterId } = seed;
  await device.open(owner);
  await recorder.openTab('Water');
  await page.getByRole('radio', { name: names.system }).click();
  await recorder.capture('filled');
  await recorder.openScreen('Readings', { systemId, parameterId });
  await recorder.capture('filled');
  await recorder.openScreen('AddReading', { systemId });
  await fillField(page, 'pH', '8.6');
  await fillField(page, 'Temperature', '284');
  await pressButton(page, 'Save readings');
  await recorder.capture('invalid');
});

test('parameters', async ({ owner, seed, device, recorder }) => {
  await device.open(owner);
  await recorder.openScreen('Parameters');
  await recorder.capture('filled');
  await recorder.openScreen('ParameterForm');
  await recorder.capture('empty');
  await recorder.openScreen('ParameterForm', { parameterId: seed.parameterId });
  await recorder.capture('filled');
  await recorder.openScreen('WaterSystems');
  await recorder.capture('filled');
  await recorder.captureSheet('system', 'Add water system');
});

test('reports', async ({ owner, seed: _seed, device, page, recorder }) => {
  await device.open(owner);
  await recorder.openTab('Reports');
  await recorder.capture('water');
  await recorder.captureSheet('export', 'Export CSV');
  await page.getByRole('radio', { name: 'Production' }).click();
  await recorder.capture('production');
  await recorder.captureSheet('explanation', 'How these figures are worked out');
  await recorder.captureSheet('lot', /^Lot /);
});
