import type { FarmState } from '@/types/farm';
import type { QueueItem } from '@/types/queue';

import { applyCrabItem } from './applyCrabItem';
import { applyReadingItem } from './applyReadingItem';
import { isAbsentFromRevision } from './queueItems';

/**
 * Returns the farm as it will be once the server has stored the queue. Applying an item that the
 * snapshot already holds is harmless, which happens when the reply to its request was lost.
 */
export function applyPendingItems(state: FarmState, queue: QueueItem[]): FarmState {
  const items = listAbsentItems(state, queue);
  if (items.length === 0) return state;

  const boxesById = new Map(state.boxesById);
  let { latestReadings } = state;
  for (const item of items) {
    if (item.kind === 'reading' || item.kind === 'readingVoid') {
      latestReadings = applyReadingItem(latestReadings, item);
    } else {
      applyCrabItem(boxesById, item, state);
    }
  }
  return { ...state, boxesById, latestReadings };
}

/** Lists the queue's items that belong to the farm and that `state` may lack. */
export function listAbsentItems(state: FarmState, queue: QueueItem[]): QueueItem[] {
  return queue.filter(
    (item) => item.farmId === state.farm.id && isAbsentFromRevision(item, state.revision),
  );
}
