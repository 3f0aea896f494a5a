import { expect, test } from './support/fixtures';

test('starts from its cache without a connection', async ({ farm, owner, device, page }) => {
  await farm.addRow({ name: 'A', boxCount: 3 });
  await device.open(owner);
  await device.goOffline();

  await device.restart();

  await expect(page.getByText('North Shed').first()).toBeVisible();
});
