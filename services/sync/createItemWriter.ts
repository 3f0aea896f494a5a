import { buildItem, buildItemLabels } from '@/domain/queue/buildItem';
import { getResultingBoxId, listDependentItems } from '@/domain/queue/queueItems';
import type { FarmState } from '@/types/farm';
import type { Item, ItemDraft, QueueItem } from '@/types/queue';

import type { ServerClock } from './createServerClock';
import type { SyncQueue } from './createSyncQueue';

type ItemWriterOptions = {
  queue: SyncQueue;
  clock: ServerClock;
  getFarmState(): FarmState | undefined;
  isOffline(): boolean;
  createUuid(): string;
  onQueued(): void;
};

export type SaveOptions = { undoWindowMs?: number };

/** The one write path for a worker's entries, online or not. */
export function createItemWriter(options: ItemWriterOptions) {
  const { queue, clock, createUuid, onQueued } = options;

  function getOpenFarm(): FarmState {
    const state = options.getFarmState();
    if (!state) throw new Error('no farm is open');
    return state;
  }

  /** Queues all of `drafts` for the open farm, or none. Resolves once SQLite has them. */
  async function saveItems(drafts: ItemDraft[], { undoWindowMs }: SaveOptions = {}) {
    const state = getOpenFarm();
    const context = { state, now: clock.getNow(), isOffline: options.isOffline(), createUuid };
    const sendAfter = undoWindowMs === undefined ? undefined : performance.now() + undoWindowMs;
    const items = drafts.map((draft): QueueItem => {
      const item = buildItem(draft, context);
      return { ...item, farmId: state.farm.id, labels: buildItemLabels(item, state), sendAfter };
    });
    await queue.append(items);
    onQueued();
    return items;
  }

  /** Queues rejected items again, after everything that is pending. */
  async function resendItems(items: QueueItem[]) {
    await queue.append(items.map((item) => ({ ...item, rejection: undefined })));
    onQueued();
  }

  /**
   * Queues a rejected item of the open farm again as `corrected`, followed by the items that
   * depend on it. Those follow the crab when the correction names another box.
   */
  async function correctItem(rejected: QueueItem, corrected: Item) {
    const state = getOpenFarm();
    const previousBoxId = getResultingBoxId(rejected);
    const dependents = listDependentItems(queue.store.getState().items, rejected).map((item) =>
      item.boxId === previousBoxId ? { ...item, boxId: getResultingBoxId(corrected) } : item,
    );
    await resendItems(
      [{ ...rejected, ...corrected }, ...dependents].map((item) => ({
        ...item,
        labels: buildItemLabels(item, state),
      })),
    );
  }

  return {
    saveItems,
    resendItems,
    correctItem,
    undoItems: queue.undo,
    dismissItems: queue.dismiss,
  };
}
