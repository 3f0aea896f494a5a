import { createStore } from 'zustand/vanilla';

import { applyPendingItems } from '@/domain/applyPendingItems';
import type { FarmState } from '@/types/farm';

import type { FarmCache } from './createFarmCache';
import type { SyncQueue } from './createSyncQueue';

/** Holds what the screens show: the cached farm with the queue's items applied. */
export function createVisibleFarmStore(cache: FarmCache, queue: SyncQueue) {
  const store = createStore<{ state?: FarmState }>(() => ({}));

  function updateState() {
    const { state } = cache.store.getState();
    store.setState({ state: state && applyPendingItems(state, queue.store.getState().items) });
  }

  cache.store.subscribe(updateState);
  queue.store.subscribe(updateState);
  return store;
}
