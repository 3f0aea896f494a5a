import { act, render, screen } from '@testing-library/react-native';
import { notifyManager } from '@tanstack/react-query';
import { CommonActions } from '@react-navigation/native';

import { App } from '@/app/App';
import { navigationRef } from '@/app/navigation/navigationRef';
import { createFakeApi } from '@/test/fakeApi/createFakeApi';
import { createStubDevice } from '@/test/stubs/createStubDevice';
import type { StackParams } from '@/types/navigation';

import {
  createTestServices,
  getSession,
  startPhone,
  stopServices,
  type PhoneOptions,
} from './startPhone';

// The default, a timer, would deliver a query's result after the `act` that started it has ended.
notifyManager.setScheduler(queueMicrotask);

/** Renders the whole app on a phone that has signed in and synced its farm before. */
export async function renderApp({
  isOnline = true,
  ...options
}: PhoneOptions & { isOnline?: boolean } = {}) {
  const { api, device, setOnline, services: previousServices } = await startPhone(options);
  stopServices(previousServices);
  setOnline(isOnline);

  const services = createTestServices(api, device);
  render(<App services={services} />);
  await screen.findByLabelText(/switch farm/);
  const session = getSession(services);
  await act(session.syncNow);

  return {
    api,
    device,
    services,
    session,
    setOnline: (value: boolean) =>
      act(async () => {
        setOnline(value);
        await session.syncNow();
      }),
  };
}

/** Renders the whole app on a new phone, at the sign-in screen. */
export async function renderSignedOutApp({
  api = createFakeApi(),
  device = createStubDevice(),
} = {}) {
  const services = createTestServices(api, device);
  render(<App services={services} />);
  await screen.findByRole('button', { name: 'Sign in' });
  return { api, device, services };
}

/** Opens a screen directly, for a test that is not about the way to it. */
export async function navigateTo<Name extends keyof StackParams>(
  name: Name,
  params?: StackParams[Name],
) {
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
}
