import { createAccount } from '@/dev/backend/accounts';

import { fillField, openSetting, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('acceptance check 11: status settings are read-only for a worker', async ({
  worker,
  device,
  page,
}) => {
  await device.open(worker);

  await openSetting(page, 'Crab statuses');

  await expect(page.getByText('Only the farm’s owner can change this.')).toBeVisible();
  await expect(page.getByText('Given to new crabs')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(1);
  await expect(page.getByRole('button')).toHaveAccessibleName('Back');
});

test('refuses to delete a status that a crab has had', async ({ farm, owner, device, page }) => {
  await farm.addRow({ name: 'A', boxCount: 1 });
  await farm.stockCrab('A-001');
  await device.open(owner);
  await openSetting(page, 'Crab statuses');

  await pressButton(page, 'More actions for Healthy');
  await pressButton(page, /^Delete Only if/);
  await pressButton(page, 'Delete');

  await expect(page.getByText('This status has been used')).toBeVisible();
});

test('lets a worker join with a code from the owner', async ({
  backend,
  farm: _farm,
  owner,
  device,
  page,
  secondDevice,
}) => {
  const worker = await createAccount(backend, { displayName: 'Worker 1' });
  await device.open(owner);
  await openSetting(page, 'Members');
  await pressButton(page, 'Invite a worker');
  const code = await page
    .getByRole('dialog')
    .getByText(/^[A-Z0-9]{8}$/)
    .innerText();
  await secondDevice.open(worker);

  await pressButton(secondDevice.page, 'Join a farm');
  await fillField(secondDevice.page, 'Invite code', ` ${code.toLowerCase()} `);
  await pressButton(secondDevice.page, 'Join farm');

  await expect(secondDevice.page.getByLabel('North Shed, switch farm')).toBeVisible();
  await expect(page.getByText('Worker 1')).toBeVisible();
});

test('closes the farm on the phone of a removed member and deletes its cache', async ({
  farm,
  owner,
  worker,
  device,
  page,
  secondDevice,
}) => {
  await farm.addRow({ name: 'A', boxCount: 3 });
  await secondDevice.open(worker);
  await expect(secondDevice.page.getByText('A-001')).toBeVisible();
  await device.open(owner);
  await openSetting(page, 'Members');

  await pressButton(page, /Worker 1/);
  await pressButton(page, /^Remove from farm/);
  await pressButton(page, 'Remove');

  await expect(
    secondDevice.page.getByText('You no longer have access to North Shed'),
  ).toBeVisible();
  await secondDevice.goOffline();
  const openFromCache = () =>
    secondDevice.page.evaluate(
      (farmId) =>
        window.brackishServices?.authentication.store.getState().session?.openFarm(farmId),
      farm.id,
    );
  await expect(openFromCache()).rejects.toThrow('Network Error');
});

test('deletes a farm only when its name is typed', async ({ farm: _farm, owner, device, page }) => {
  await device.open(owner);
  await openSetting(page, 'Farm settings');
  await pressButton(page, /^Delete farm/);
  await fillField(page, 'Type the farm’s name to confirm', 'South Shed');
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('This is not the farm’s name')).toBeVisible();

  await fillField(page, 'Type the farm’s name to confirm', 'North Shed');
  await pressButton(page, 'Delete for good');

  await expect(page.getByText('No farm yet')).toBeVisible();
  await expect(page.getByText('You no longer have access')).toBeHidden();
});
