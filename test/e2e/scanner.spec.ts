import { expect, test } from './support/fixtures';

test.beforeEach(async ({ farm, owner, device, page }) => {
  await farm.addRow({ name: 'A', boxCount: 12 });
  await farm.stockCrab('A-003', { weightG: 180 });
  await device.open(owner);
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
});

test('acceptance check 5: a scanned label opens the status sheet, and Sick recolours the tile', async ({
  farm,
  device,
  page,
}) => {
  await device.showQrCode(await farm.getLabelPayload('A-003'));

  await page.getByRole('dialog', { name: 'A-003' }).getByRole('button', { name: 'Sick' }).click();
  await device.clearCamera();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'A-003, Sick' })).toHaveCSS(
    'border-top-color',
    'rgb(253, 31, 155)',
  );
});

test('acceptance check 6: an unrelated QR code is "Not a box code"', async ({ device, page }) => {
  await device.showQrCode('https://example.com/menu');

  await expect(page.getByText('Not a box code')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Scan a box' })).toBeVisible();
});

test('scans a label after a restart without a connection', async ({ farm, device, page }) => {
  const payload = await farm.getLabelPayload('A-003');
  await device.goOffline();
  await device.restart();

  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await device.showQrCode(payload);

  await expect(page.getByRole('dialog', { name: 'A-003' })).toBeVisible();
});
