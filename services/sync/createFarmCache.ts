import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { buildFarmState, extractFarmDetails, mergeDelta } from '@/domain/farmState';
import { ApiError } from '@/services/api/ApiError';
import type { ApiClient } from '@/services/api/createApiClient';
import type { Database } from '@/storage/createDatabase';
import { selectFarmState, storeSnapshot } from '@/storage/snapshotTables';
import type { FarmState } from '@/types/farm';

import type { ServerClock } from './createServerClock';
import type { SyncQueue } from './createSyncQueue';

/** A delta after days offline, or after a restore, can be as large as a full snapshot. */
const SNAPSHOT_TIMEOUT_MS = 120_000;

type FarmCacheOptions = {
  database: Database;
  userId: string;
  api: ApiClient;
  queue: SyncQueue;
  clock: ServerClock;
};

export type FarmCache = ReturnType<typeof createFarmCache>;

/** Holds the open farm as the server last described it, without the queue's items. */
export function createFarmCache({ database, userId, api, queue, clock }: FarmCacheOptions) {
  const store = createStore<{ state?: FarmState }>(() => ({}));
  const runExclusively = pLimit(1);

  /** Downloads and stores the changes since `base`, or the whole farm without it. */
  async function download(farmId: string, base?: FarmState): Promise<FarmState> {
    const requestedAt = clock.getNow();
    const snapshot = await api.get('/farms/{farmId}/snapshot', {
      path: { farmId },
      query: { sinceRevision: base?.revision, epoch: base?.epoch },
      timeoutMs: SNAPSHOT_TIMEOUT_MS,
    });
    if (snapshot.farm?.id !== farmId) {
      throw new ApiError('unexpected_reply', `reply is not the snapshot of farm ${farmId}`);
    }
    await clock.calibrate(snapshot.serverTime, requestedAt);

    // A full reply to a delta request means that the server's database was restored from a
    // backup, which may lack items that the server had acknowledged.
    if (base && snapshot.isFull) await queue.revokeAcknowledgements(farmId);

    const state =
      base && !snapshot.isFull
        ? mergeDelta(base, snapshot)
        : buildFarmState(extractFarmDetails(snapshot), snapshot.boxes);
    await queue.settle(
      snapshot,
      (connection) => storeSnapshot(connection, userId, snapshot),
      () => {
        if (store.getState().state?.farm.id === farmId) store.setState({ state });
      },
    );
    return state;
  }

  const loadStored = (farmId: string) =>
    database.read((connection) => selectFarmState(connection, userId, farmId));

  return {
    store,

    /** Opens a farm from SQLite only. No farm is open afterwards if it is not cached. */
    async restore(farmId: string) {
      store.setState({ state: await loadStored(farmId) });
    },

    /** Opens a farm, downloading it if it is not cached. The open farm stays if that fails. */
    async open(farmId: string) {
      const state = (await loadStored(farmId)) ?? (await runExclusively(() => download(farmId)));
      store.setState({ state });
    },

    refresh: () =>
      runExclusively(async () => {
        const { state } = store.getState();
        if (state) await download(state.farm.id, state);
      }),

    close: () => store.setState({ state: undefined }),
  };
}
