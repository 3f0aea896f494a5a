import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { getSendDelayMs, isPending } from '@/domain/queue/queueItems';
import { hasErrorCode, isUnreachable } from '@/services/api/ApiError';
import type { ApiClient } from '@/services/api/createApiClient';

import type { FarmCache } from './createFarmCache';
import type { SyncQueue } from './createSyncQueue';
import { getRetryDelayMs } from './getRetryDelayMs';
import { sendPendingItems } from './sendPendingItems';

/** Covers a WebSocket that has lost its signal without closing. */
const POLL_INTERVAL_MS = 60_000;

type SyncLoopOptions = {
  api: ApiClient;
  queue: SyncQueue;
  cache: FarmCache;
  onMembershipEnded(farmId: string): Promise<void>;
};

export type SyncLoop = ReturnType<typeof createSyncLoop>;

/** Runs sync passes one at a time. A pass sends the queue, then refreshes the open farm. */
export function createSyncLoop({ api, queue, cache, onMembershipEnded }: SyncLoopOptions) {
  /** `error` is the failure of the latest pass. */
  const store = createStore<{ error?: unknown }>(() => ({}));
  const runExclusively = pLimit(1);
  let nextPass: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRefreshRequired = false;
  let announcedRevision = 0;
  let isStopped = false;

  async function refreshIfStale() {
    const { state } = cache.store.getState();
    if (!state) return;
    const farmId = state.farm.id;
    const hasAcknowledgedItems = queue.store
      .getState()
      .items.some((item) => item.farmId === farmId && item.acknowledgedRevision !== undefined);
    const isStale = isRefreshRequired || hasAcknowledgedItems || announcedRevision > state.revision;
    isRefreshRequired = false;
    announcedRevision = 0;
    if (!isStale) return;

    try {
      await cache.refresh();
    } catch (error) {
      if (!hasErrorCode(error, 'not_member')) throw error;
      await onMembershipEnded(farmId);
    }
  }

  async function runPass() {
    nextPass = undefined;
    clearTimeout(timer);
    if (isStopped) return;

    let error: unknown;
    const recordError = (cause: unknown) => (error ??= cause);
    await sendPendingItems(queue, api).catch(recordError);
    // Items that the server cannot take now must not hold back other phones' changes.
    if (!isUnreachable(error)) await refreshIfStale().catch(recordError);

    failureCount = error ? failureCount + 1 : 0;
    // A pass that was enqueued meanwhile replaces the retry, so it must repeat the refresh.
    isRefreshRequired ||= failureCount > 0;
    store.setState({ error });
    if (!isStopped) scheduleNextPass();
  }

  function scheduleNextPass() {
    const firstPendingItem = queue.store.getState().items.find(isPending);
    if (failureCount > 0) {
      timer = setTimeout(syncNow, getRetryDelayMs(failureCount));
    } else if (firstPendingItem) {
      timer = setTimeout(enqueuePass, getSendDelayMs(firstPendingItem));
    } else {
      timer = setTimeout(syncNow, POLL_INTERVAL_MS);
    }
  }

  function enqueuePass(): Promise<void> {
    nextPass ??= runExclusively(runPass);
    return nextPass;
  }

  /** Runs a whole pass, also during backoff. It never rejects: see `store` for a failure. */
  function syncNow(): Promise<void> {
    isRefreshRequired = true;
    return enqueuePass();
  }

  /** Runs a pass unless a retry is already scheduled. */
  function requestSync({ shouldRefresh = false } = {}) {
    isRefreshRequired ||= shouldRefresh;
    if (failureCount === 0) void enqueuePass();
  }

  return {
    store,
    syncNow,
    requestSync,

    announceRevision(revision: number) {
      announcedRevision = Math.max(announcedRevision, revision);
      requestSync();
    },

    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
