import { createStore } from 'zustand/vanilla';

import { isUnreachable } from '@/services/api/ApiError';
import { createApiClient, type ApiClientOptions } from '@/services/api/createApiClient';
import type { DeviceServices, Unsubscribe } from '@/services/device/DeviceServices';
import { createFarmCache } from '@/services/sync/createFarmCache';
import { createItemWriter } from '@/services/sync/createItemWriter';
import { createLiveUpdates, type OpenSocket } from '@/services/sync/createLiveUpdates';
import type { ServerClock } from '@/services/sync/createServerClock';
import { createSyncLoop } from '@/services/sync/createSyncLoop';
import { createSyncQueue } from '@/services/sync/createSyncQueue';
import { createVisibleFarmStore } from '@/services/sync/createVisibleFarmStore';
import type { Database } from '@/storage/createDatabase';
import { createValueStore } from '@/storage/createValueStore';

import { createAccount } from './createAccount';
import { createFarmAccess } from './createFarmAccess';
import type { TokenManager } from './createTokenManager';

export type SessionDependencies = ApiClientOptions & {
  device: DeviceServices;
  database: Database;
  clock: ServerClock;
  openSocket: OpenSocket;
};

export type Session = ReturnType<typeof createSession>;

/** Wires together everything that belongs to one signed-in user. */
export function createSession(
  dependencies: SessionDependencies,
  userId: string,
  tokens: TokenManager,
) {
  const { device, database, clock, apiUrl, openSocket } = dependencies;
  const api = createApiClient(dependencies, tokens);
  const account = createAccount(api, createValueStore(database, userId));
  const queue = createSyncQueue(database, userId);
  const cache = createFarmCache({ database, userId, api, queue, clock });
  const farmStore = createVisibleFarmStore(cache, queue);
  const farmAccess = createFarmAccess({ database, userId, account, cache, queue });
  const syncLoop = createSyncLoop({ api, queue, cache, onMembershipEnded: farmAccess.forgetFarm });
  const connectionStore = createStore(() => ({ isOffline: false }));

  const liveUpdates = createLiveUpdates({
    apiUrl,
    openSocket,
    getAccessToken: tokens.getAccessToken,
    onRevision: (revision, isReconnect) =>
      isReconnect ? void syncLoop.syncNow() : syncLoop.announceRevision(revision),
    // The server closes the socket when the membership or the sign-in ends; a request tells which.
    onDisconnect: () => syncLoop.requestSync({ shouldRefresh: true }),
  });

  const itemWriter = createItemWriter({
    queue,
    clock,
    createUuid: device.createUuid,
    getFarmState: () => farmStore.getState().state,
    isOffline: () => connectionStore.getState().isOffline,
    onQueued: syncLoop.requestSync,
  });

  let subscriptions: Unsubscribe[] = [];

  function reconnect() {
    const farmId = cache.store.getState().state?.farm.id;
    if (farmId) liveUpdates.connect(farmId);
    else liveUpdates.disconnect();
    void syncLoop.syncNow();
  }

  function resume() {
    reconnect();
    // The cached account stays in use when this fails.
    farmAccess.refreshAccount().catch(() => undefined);
  }

  /** Loads the cached data without a request, then starts syncing in the background. */
  async function start() {
    await Promise.all([account.load(), queue.load()]);
    const { openFarmId } = account.store.getState();
    if (openFarmId) await cache.restore(openFarmId);

    subscriptions = [
      cache.store.subscribe(({ state }, previous) => {
        if (state?.farm.id !== previous.state?.farm.id) reconnect();
      }),
      syncLoop.store.subscribe(({ error }) => {
        connectionStore.setState({ isOffline: isUnreachable(error) });
      }),
      device.lifecycle.subscribeToForeground(resume),
      device.connectivity.subscribe((isConnected) => {
        if (isConnected) return reconnect();
        connectionStore.setState({ isOffline: true });
        syncLoop.requestSync({ shouldRefresh: true });
      }),
    ];
    resume();
  }

  function stop() {
    for (const unsubscribe of subscriptions) unsubscribe();
    liveUpdates.disconnect();
    syncLoop.stop();
    tokens.close();
    api.abortRequests();
  }

  return {
    userId,
    api,
    accountStore: account.store,
    queueStore: queue.store,
    syncStore: syncLoop.store,
    connectionStore,
    farmStore,
    ...farmAccess,
    ...itemWriter,
    updateAccount: account.update,
    syncNow: syncLoop.syncNow,
    /** Values that leave the phone together with the farm's cache. */
    getFarmValues: (farmId: string) => createValueStore(database, userId, farmId),
    getRefreshToken: tokens.getRefreshToken,
    start,
    stop,
  };
}
