import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeApi } from '@/test/fakeApi/createFakeApi';
import { draftReading } from '@/test/helpers/drafts';
import { navigateTo, renderApp, renderSignedOutApp } from '@/test/helpers/renderApp';
import { createTestServices } from '@/test/helpers/startPhone';
import { createStubDevice } from '@/test/stubs/createStubDevice';

import { App } from './App';

afterEach(() => jest.restoreAllMocks());

it('starts at the sign-in screen on a new phone', async () => {
  await renderSignedOutApp();

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

it('starts in the cached farm without a connection', async () => {
  await renderApp({ isOnline: false });

  expect(screen.getByText('North Shed')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('offers another start when the database cannot be opened', async () => {
  const device = createStubDevice();
  const openDatabase = jest.fn(device.openDatabase).mockRejectedValue(new Error('disk I/O error'));
  render(<App services={createTestServices(createFakeApi(), { ...device, openDatabase })} />);
  await screen.findByText('Brackish could not start');

  openDatabase.mockImplementation(device.openDatabase);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

it('recovers from a render error with the queue intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { device, session } = await renderApp({ isOnline: false });
  await act(() => session.saveItems([draftReading(8)]));
  device.camera.Preview = () => {
    throw new Error('render failure');
  };

  await navigateTo('Scanner');
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Offline · 1 pending item')).toBeOnTheScreen();
});

it("follows the phone's first supported language on returning to the foreground", async () => {
  const languageCodes = ['en'];
  const { device } = await renderSignedOutApp({ device: createStubDevice({ languageCodes }) });

  languageCodes.unshift('th', 'vi');
  act(() => device.emitForeground());

  expect(await screen.findByRole('button', { name: 'Đăng nhập' })).toBeOnTheScreen();
});
