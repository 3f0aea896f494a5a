import { createServices, type Services } from '@/services/createServices';
import type { Session } from '@/services/session/createSession';
import { CREDENTIALS } from '@/test/fakeApi/createFakeAccounts';
import { createFakeApi, type FakeApi } from '@/test/fakeApi/createFakeApi';
import { createStubDevice, type StubDevice } from '@/test/stubs/createStubDevice';
import type { Snapshot } from '@/types/api';

import { buildSnapshot } from './builders';

export type PhoneOptions = { snapshot?: Snapshot; api?: FakeApi; device?: StubDevice };

const createdServices: Services[] = [];

afterEach(() => createdServices.splice(0).forEach(stopServices));

export function createTestServices(api: FakeApi, device: StubDevice): Services {
  const { adapter, openSocket } = api;
  const services = createServices({ device, apiUrl: 'http://api.test', adapter, openSocket });
  createdServices.push(services);
  return services;
}

export function stopServices(services: Services) {
  services.authentication.store.getState().session?.stop();
}

export function getSession(services: Services): Session {
  const { session } = services.authentication.store.getState();
  if (!session) throw new Error('no user is signed in');
  return session;
}

/** Starts the app's real services on a stub device, signed in and with the farm open and synced. */
export async function startPhone({
  snapshot = buildSnapshot(),
  api = createFakeApi([snapshot]),
  device = createStubDevice(),
}: PhoneOptions = {}) {
  const services = createTestServices(api, device);
  await services.start();
  await services.authentication.signIn(CREDENTIALS);
  const session = getSession(services);
  await session.refreshAccount();
  await session.openFarm(snapshot.farm.id);
  await session.syncNow();

  return {
    api,
    device,
    services,
    session,

    setOnline(isOnline: boolean) {
      api.setReachable(isOnline);
      device.setConnected(isOnline);
    },

    /** Returns the services of a new process on the same storage. */
    async restart() {
      stopServices(services);
      const restartedServices = createTestServices(api, device);
      await restartedServices.start();
      return restartedServices;
    },
  };
}
