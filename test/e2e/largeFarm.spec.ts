import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('mounts few tiles of 1,000 boxes after another screen has covered the layout', async ({
  farm,
  owner,
  device,
  page,
}) => {
  for (const name of ['A', 'B', 'C', 'D', 'E']) await farm.addRow({ name, boxCount: 200 });
  await device.open(owner);

  await pressButton(page, 'A-001, Empty');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'A-001, Empty' })).toBeVisible();
  expect(await page.getByRole('button', { name: /^\w-\d{3}, / }).count()).toBeLessThanOrEqual(150);
});
