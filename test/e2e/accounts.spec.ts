import { createAccount, createEmailAddress, signIn } from '@/dev/backend/accounts';

import { fillField, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'mud crabs moult at night';

test('acceptance check 1: a new farm is empty, with three parameters and four statuses', async ({
  backend,
  device,
  page,
}) => {
  const email = createEmailAddress();
  await device.open();
  await pressButton(page, 'Create an account');
  await fillField(page, 'E-mail', ` ${email.toUpperCase()} `);
  await fillField(page, 'Password', NEW_PASSWORD);
  await pressButton(page, 'Create account');
  await fillField(page, 'Code', await backend.inbox.takeCode(email));
  await pressButton(page, 'Verify');
  await expect(page.getByText('No farm yet')).toBeVisible();

  await pressButton(page, 'Create farm');
  await fillField(page, 'Farm name', 'North Shed');
  await pressButton(page, 'Create farm');

  await expect(page.getByRole('button', { name: 'Add your first row' })).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Salinity, pH, Temperature', { exact: true })).toBeVisible();
  await expect(
    page.getByText('Healthy, Moulting, Sick, Soft shell', { exact: true }),
  ).toBeVisible();
});

test('resets a forgotten password with the mailed code', async ({
  backend,
  owner,
  device,
  page,
}) => {
  await device.open();
  await fillField(page, 'E-mail', owner.email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');

  await fillField(page, 'Code', await backend.inbox.takeCode(owner.email));
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('heading', { name: 'Your farms' })).toBeVisible();
  await expect(signIn(backend.apiUrl, owner)).rejects.toThrow('invalid_credentials');
});

test('deletes an account after its password is confirmed', async ({ backend, device, page }) => {
  const account = await createAccount(backend);
  await device.open(account);
  await pressButton(page, 'Your account');
  await page.getByRole('button', { name: 'Delete account' }).click();

  await fillField(page, 'Password', account.password);
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(signIn(backend.apiUrl, account)).rejects.toThrow('invalid_credentials');
});
