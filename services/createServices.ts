import { createDatabase } from '@/storage/createDatabase';
import { createValueStore } from '@/storage/createValueStore';

import { createApiClient, type ApiClientOptions } from './api/createApiClient';
import { createPreferences } from './createPreferences';
import type { DeviceServices } from './device/DeviceServices';
import { createAuthentication } from './session/createAuthentication';
import { openWebSocket, type OpenSocket } from './sync/createLiveUpdates';
import { createServerClock } from './sync/createServerClock';

type ServiceOptions = ApiClientOptions & {
  device: DeviceServices;
  openSocket?: OpenSocket;
  getDeviceTimeMs?: () => number;
};

export type Services = ReturnType<typeof createServices>;

export function createServices({ openSocket = openWebSocket, ...options }: ServiceOptions) {
  const { device } = options;
  const database = createDatabase(device.openDatabase);
  const values = createValueStore(database);
  const clock = createServerClock(values, options.getDeviceTimeMs);
  const preferences = createPreferences(values);
  const publicApi = createApiClient(options);
  const authentication = createAuthentication(
    { ...options, openSocket, database, clock },
    publicApi,
  );

  /** Opens the database and restores the last session. It needs no connection. */
  async function start() {
    await Promise.all([clock.load(), preferences.load()]);
    await authentication.restoreSession();
  }

  return { device, clock, preferences, publicApi, authentication, start };
}
