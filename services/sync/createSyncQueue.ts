import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import {
  getSendDelayMs,
  isAbsentFromRevision,
  isPending,
  isRejected,
} from '@/domain/queue/queueItems';
import type { Database } from '@/storage/createDatabase';
import { appendItems, deleteItems, selectItems, updateItems } from '@/storage/queueTable';
import type { SqliteConnection } from '@/storage/SqliteConnection';
import type { Snapshot } from '@/types/api';
import type { QueueItem, Rejection } from '@/types/queue';

const MAX_SETTLED_ITEM_COUNT = 500;

type QueueState = {
  /** Pending, acknowledged and rejected items, in the order in which they are sent. */
  items: QueueItem[];
  /** The latest items that a snapshot has replaced. A query older than it still needs them. */
  settledItems: QueueItem[];
};

export type SyncQueue = ReturnType<typeof createSyncQueue>;

/** One user's queue. The state in memory changes only after SQLite has committed the change. */
export function createSyncQueue(database: Database, userId: string) {
  const store = createStore<QueueState>(() => ({ items: [], settledItems: [] }));
  const runExclusively = pLimit(1);
  const getItems = () => store.getState().items;

  /** Replaces each item for which `change` returns a new one. */
  function update(change: (item: QueueItem) => QueueItem | undefined) {
    return runExclusively(async () => {
      const changes = getItems().map(change);
      const changedItems = changes.filter((item) => item !== undefined);
      if (changedItems.length === 0) return;
      await database.write((connection) => updateItems(connection, changedItems));
      store.setState({ items: getItems().map((item, index) => changes[index] ?? item) });
    });
  }

  /** Deletes the items among `itemIds` that `canDelete` accepts, and returns their count. */
  function remove(itemIds: string[], canDelete: (item: QueueItem) => boolean) {
    return runExclusively(async () => {
      const idSet = new Set(itemIds);
      const items = getItems().filter((item) => idSet.has(item.payload.id) && canDelete(item));
      await database.write((connection) => deleteItems(connection, items));
      store.setState({ items: excludeItems(getItems(), items) });
      return items.length;
    });
  }

  return {
    store,

    async load() {
      const items = await database.read((connection) => selectItems(connection, userId));
      store.setState({ items });
    },

    /**
     * Lists the pending items before the first open undo window. It reads the clock in turn with
     * `undo`, so that no item is both listed and undone.
     */
    listDueItems: () =>
      runExclusively(() => {
        const items = getItems().filter(isPending);
        const heldIndex = items.findIndex((item) => getSendDelayMs(item) > 0);
        return heldIndex < 0 ? items : items.slice(0, heldIndex);
      }),

    /** Appends `items` in one transaction. One that is already queued moves to the end. */
    append: (items: QueueItem[]) =>
      runExclusively(async () => {
        await database.write((connection) => appendItems(connection, userId, items));
        store.setState({ items: [...excludeItems(getItems(), items), ...items] });
      }),

    /** Also clears a rejection that an item received while its request was in progress. */
    acknowledge(items: QueueItem[], acknowledgedRevision: number) {
      const idSet = toIdSet(items);
      return update((item) =>
        idSet.has(item.payload.id)
          ? { ...item, acknowledgedRevision, rejection: undefined }
          : undefined,
      );
    },

    /** Rejects each pending item for which `getRejection` returns a reason. */
    reject: (getRejection: (item: QueueItem) => Rejection | undefined) =>
      update((item) => {
        const rejection = isPending(item) ? getRejection(item) : undefined;
        return rejection && { ...item, rejection };
      }),

    /** Makes the farm's acknowledged items pending again. Sending an item twice is harmless. */
    revokeAcknowledgements: (farmId: string) =>
      update((item) =>
        item.farmId === farmId && item.acknowledgedRevision !== undefined
          ? { ...item, acknowledgedRevision: undefined }
          : undefined,
      ),

    /** Deletes items whose undo window is still open. Returns false when it is too late. */
    async undo(itemIds: string[]): Promise<boolean> {
      // One reading of the clock, so that a save is undone whole or not at all.
      let uptimeMs: number | undefined;
      const deletedCount = await remove(itemIds, (item) => {
        uptimeMs ??= performance.now();
        return getSendDelayMs(item, uptimeMs) > 0;
      });
      return deletedCount > 0;
    },

    async dismiss(itemIds: string[]): Promise<void> {
      await remove(itemIds, isRejected);
    },

    /**
     * Deletes the items that `snapshot` holds in the transaction that stores it. `onStored` runs
     * before they leave the state in memory, so that no tile flickers back.
     */
    settle: (
      snapshot: Snapshot,
      writeSnapshot: (connection: SqliteConnection) => Promise<void>,
      onStored: () => void,
    ) =>
      runExclusively(async () => {
        const items = getItems().filter(
          (item) =>
            item.farmId === snapshot.farm.id &&
            !isRejected(item) &&
            !isAbsentFromRevision(item, snapshot.revision),
        );
        await database.write(async (connection) => {
          await writeSnapshot(connection);
          await deleteItems(connection, items);
        });
        onStored();
        if (items.length === 0) return;
        store.setState((state) => ({
          items: excludeItems(state.items, items),
          settledItems: [...state.settledItems, ...items].slice(-MAX_SETTLED_ITEM_COUNT),
        }));
      }),
  };
}

function toIdSet(items: QueueItem[]): Set<string> {
  return new Set(items.map((item) => item.payload.id));
}

function excludeItems(items: QueueItem[], excludedItems: QueueItem[]): QueueItem[] {
  const idSet = toIdSet(excludedItems);
  return items.filter((item) => !idSet.has(item.payload.id));
}
