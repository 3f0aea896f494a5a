import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { applyPendingItems, listAbsentItems } from '@/domain/queue/applyPendingItems';
import type { FarmState } from '@/types/farm';

import type { FarmCache } from './createFarmCache';
import type { SyncQueue } from './createSyncQueue';

/** Holds what the screens show: the cached farm with the queue's items applied. */
export function createVisibleFarmStore(cache: FarmCache, queue: SyncQueue) {
  const store = createStore<{ state?: FarmState }>(() => ({}));
  let appliedInputs: unknown[] = [];

  function updateState() {
    const { state } = cache.store.getState();
    const items = state ? listAbsentItems(state, queue.store.getState().items) : [];
    // An acknowledgement changes no payload, and a new state costs several passes over all boxes.
    const inputs = [state, ...items.map((item) => item.payload)];
    if (shallow(inputs, appliedInputs)) return;
    appliedInputs = inputs;
    store.setState({ state: state && applyPendingItems(state, items) });
  }

  cache.store.subscribe(updateState);
  queue.store.subscribe(updateState);
  return store;
}
