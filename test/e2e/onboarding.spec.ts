import { createEmailAddress } from '@/dev/backend/accounts';

import { fillField, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('leads a new owner from sign-up to a first reading, each step offering the next', async ({
  backend,
  device,
  page,
}) => {
  const email = createEmailAddress();
  await device.open();

  await pressButton(page, 'Create an account');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', 'mud crabs moult at night');
  await pressButton(page, 'Create account');
  await fillField(page, 'Code', await backend.inbox.takeCode(email));
  await pressButton(page, 'Verify');

  await pressButton(page, 'Create farm');
  await fillField(page, 'Farm name', 'North Shed');
  await pressButton(page, 'Create farm');

  await pressButton(page, 'Add your first row');
  await fillField(page, 'Row name', 'A');
  await fillField(page, 'Number of boxes', '12');
  await pressButton(page, 'Add row');

  await pressButton(page, 'Print labels');
  await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share PDF')]);

  await pressButton(page, 'Stock boxes');
  await fillField(page, 'Number of crabs', '12');
  await pressButton(page, 'Stock 12 crabs');

  await pressButton(page, 'Add first reading');
  await fillField(page, 'pH', '8.1');
  await pressButton(page, 'Save readings');

  await expect(page.getByText('Reading saved')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'A-012, Healthy' })).toBeVisible();
  await expect(page.getByText(/^Next: /)).toBeHidden();
});
