import { createEmailAddress } from '@/dev/backend/accounts';

import { fillField, pressButton } from '../e2e/support/controls';
import { test } from './support/fixtures';

test('signed out', async ({ device, page, recorder }) => {
  await device.open();
  await page.getByText('New here?').waitFor();
  recorder.setRoute('SignIn');
  await recorder.capture('empty');
  await fillField(page, 'E-mail', 'new-owner@example.com');
  await fillField(page, 'Password', 'a mistyped password');
  await pressButton(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await recorder.capture('error');

  await pressButton(page, 'Forgot password?');
  recorder.setRoute('PasswordReset');
  await recorder.capture('filled');
  await pressButton(page, 'Send code');
  await page.getByRole('heading', { name: 'Choose a new password' }).waitFor();
  recorder.setRoute('NewPassword');
  await recorder.capture('empty');

  await device.restart();
  await pressButton(page, 'Create an account');
  await pressButton(page, 'Create account');
  recorder.setRoute('SignUp');
  await recorder.capture('invalid');
  await fillField(page, 'E-mail', createEmailAddress());
  await fillField(page, 'Password', 'mud crabs moult at night');
  await pressButton(page, 'Create account');
  await page.getByRole('heading', { name: 'Verify your e-mail' }).waitFor();
  recorder.setRoute('Verify');
  await recorder.capture('empty');
});

test('no farm', async ({ owner, device, page, recorder }) => {
  await device.open(owner);
  await page.getByText('No farm yet').waitFor();
  recorder.setRoute('FarmPicker');
  await recorder.capture('empty');
  await pressButton(page, 'Join a farm');
  recorder.setRoute('JoinFarm');
  await recorder.capture('empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Create farm');
  recorder.setRoute('CreateFarm');
  await recorder.capture('empty');
  await recorder.captureSheet('time-zone', /^Time zone/);
});

test('account', async ({ farm, device, page, recorder }) => {
  await device.open(farm.account);
  for (const name of ['FarmPicker', 'ChangePassword', 'DeleteAccount', 'Account'] as const) {
    await recorder.openScreen(name);
    await recorder.capture('filled');
  }
  await pressButton(page, /^Sign out/);
  await recorder.capture('confirmation');
});
