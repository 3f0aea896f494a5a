import { screen } from '@testing-library/react-native';

import { renderApp, renderSignedOutApp } from '@/test/helpers/renderApp';

it('starts at the sign-in screen on a new phone', async () => {
  await renderSignedOutApp();

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

it('starts in the cached farm without a connection', async () => {
  await renderApp({ isOnline: false });

  expect(screen.getByText('North Shed')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
