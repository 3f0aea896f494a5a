import { buildItem, buildItemLabels } from '@/domain/buildItem';
import { getResultingBoxId, listDependentItems } from '@/domain/queueItems';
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

  /** Queues all of `drafts` for the open farm, or none. Resolves once SQLite has them. */
  async function saveItems(drafts: ItemDraft[], { undoWindowMs }: SaveOptions = {}) {
    const state = options.getFarmState();
    if (!state) throw new Error('saveItems requires an open farm');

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

  /**
   * Queues a rejected item again as `corrected`, which keeps its ids, followed by the items that
   * depend on it. Those follow the crab when the correction names another box.
   */
  async function resubmitItem(rejected: QueueItem, corrected: Item = rejected) {
    const state = options.getFarmState();
    const previousBoxId = getResultingBoxId(rejected);
    const dependents = listDependentItems(queue.store.getState().items, rejected).map((item) =>
      item.boxId === previousBoxId ? { ...item, boxId: getResultingBoxId(corrected) } : item,
    );
    const items = [{ ...rejected, ...corrected }, ...dependents].map((item) => ({
      ...item,
      labels: state?.farm.id === item.farmId ? buildItemLabels(item, state) : item.labels,
      rejection: undefined,
    }));
    await queue.append(items);
    onQueued();
  }

  return { saveItems, resubmitItem, undoItems: queue.undo, dismissItems: queue.dismiss };
}
