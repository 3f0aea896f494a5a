import { act, screen } from '@testing-library/react-native';

import { CREDENTIALS, FIXED_CODE } from '@/test/fakeApi/createFakeAccounts';
import { fillField, pressButton } from '@/test/helpers/controls';
import { renderApp, renderSignedOutApp } from '@/test/helpers/renderApp';

const NEW_CREDENTIALS = { email: 'worker@example.com', password: 'another horse' };

async function submitSignIn({ email, password }: typeof CREDENTIALS) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function submitSignUp({ email, password }: typeof CREDENTIALS) {
  await pressButton('Create an account');
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Create account');
}

async function submitCode(code: string) {
  await fillField('Code', code);
  await pressButton('Verify');
}

describe('sign-in', () => {
  it('leads to the farm picker, also with a single farm', async () => {
    await renderSignedOutApp();

    await submitSignIn({ ...CREDENTIALS, email: ' Owner@Example.com ' });

    expect(await screen.findByText('North Shed')).toBeOnTheScreen();
    expect(screen.getByText('Your farms')).toBeOnTheScreen();
  });

  it.each([
    ['invalid_credentials', 'Wrong e-mail or password'],
    ['unverified', 'This account is not verified yet'],
    ['network', 'No connection. Check your signal and try again.'],
    ['rate_limited', 'Try again shortly'],
    ['timeout', 'Try again shortly'],
  ] as const)('shows the failure %s inline and keeps the form', async (fault, expected) => {
    const { api } = await renderSignedOutApp();
    api.fail('/auth/login', fault);

    await submitSignIn(CREDENTIALS);

    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(CREDENTIALS.email);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIALS.password);
  });

  it('leads an unverified account through verification', async () => {
    const { api } = await renderSignedOutApp();
    api.addAccount(NEW_CREDENTIALS, false);
    await submitSignIn(NEW_CREDENTIALS);

    await pressButton('Send a code to verify it');
    await submitCode(FIXED_CODE);

    expect(await screen.findByText('Your farms')).toBeOnTheScreen();
    expect(api.listRequests('/auth/resend-code')).toHaveLength(1);
  });

  it('asks to sign in again, with the e-mail filled in, when the sign-in is revoked', async () => {
    const { api, session } = await renderApp();

    api.revokeSessions();
    await act(session.syncNow);

    expect(await screen.findByText(/Your entries are kept/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(CREDENTIALS.email);
  });
});

describe('sign-up', () => {
  it('refuses a short password without a request', async () => {
    const { api } = await renderSignedOutApp();

    await submitSignUp({ ...NEW_CREDENTIALS, password: 'short' });

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters');
    expect(api.listRequests('/auth/signup')).toEqual([]);
  });

  it('shows a wrong code beside its field', async () => {
    await renderSignedOutApp();
    await submitSignUp(NEW_CREDENTIALS);

    await submitCode('000 000');

    expect(await screen.findByRole('alert')).toHaveTextContent('This code is wrong or has expired');
  });

  it('sends the typed password with the code, to replace that of any later sign-up', async () => {
    const { api } = await renderSignedOutApp();
    await submitSignUp(NEW_CREDENTIALS);

    await submitCode(FIXED_CODE);

    await screen.findByText('Your farms');
    expect(api.listRequests('/auth/verify')[0]?.body).toEqual({
      ...NEW_CREDENTIALS,
      code: FIXED_CODE,
    });
  });

  it('does not redeem the code again when only the sign-in failed', async () => {
    const { api } = await renderSignedOutApp();
    await submitSignUp(NEW_CREDENTIALS);
    api.fail('/auth/login', 'network');
    await submitCode(FIXED_CODE);
    await screen.findByRole('alert');

    await pressButton('Verify');

    expect(await screen.findByText('Your farms')).toBeOnTheScreen();
    expect(api.listRequests('/auth/verify')).toHaveLength(1);
  });
});
