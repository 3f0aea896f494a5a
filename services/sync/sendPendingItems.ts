import { LIMITS } from '@/domain/limits';
import { isRefusal } from '@/services/api/ApiError';
import type { ApiClient } from '@/services/api/createApiClient';
import type { QueueItem, Rejection } from '@/types/queue';

import type { SyncQueue } from './createSyncQueue';

/** Far below the server's body limit, so that a request also completes on a weak signal. */
const MAX_BATCH_CHARACTER_COUNT = 256_000;

type ItemApi = Pick<ApiClient, 'postItems'>;

/**
 * Sends pending items in order until none is due. Throws when the server cannot take them now,
 * and they stay queued.
 */
export async function sendPendingItems(queue: SyncQueue, api: ItemApi): Promise<void> {
  for (;;) {
    const batch = takeBatch(await queue.listDueItems());
    if (batch.length === 0) return;
    await sendBatch(batch, queue, api);
  }
}

/** Takes the leading items that share a route and a farm. */
function takeBatch(dueItems: QueueItem[]): QueueItem[] {
  const batch: QueueItem[] = [];
  let characterCount = 0;
  for (const item of dueItems.slice(0, LIMITS.batchItemCount)) {
    const [first = item] = batch;
    characterCount += JSON.stringify(item.payload).length;
    const isOverSize = batch.length > 0 && characterCount > MAX_BATCH_CHARACTER_COUNT;
    if (item.kind !== first.kind || item.farmId !== first.farmId) break;
    if (isOverSize) break;
    batch.push(item);
  }
  return batch;
}

async function sendBatch(batch: QueueItem[], queue: SyncQueue, api: ItemApi): Promise<void> {
  const [first] = batch;
  if (!first) return;
  try {
    await queue.acknowledge(batch, await api.postItems(first.kind, first.farmId, batch));
  } catch (error) {
    if (!isRefusal(error)) throw error;

    const rejectionById = new Map<string | undefined, Rejection>();
    for (const { itemId, field, code } of error.fields) {
      if (!rejectionById.has(itemId)) rejectionById.set(itemId, { field, code });
    }
    const rejection = { code: error.code };

    if (error.code === 'not_member') {
      await queue.reject((item) => (item.farmId === first.farmId ? rejection : undefined));
    } else if (batch.some((item) => rejectionById.has(item.payload.id))) {
      await queue.reject((item) => rejectionById.get(item.payload.id));
    } else if (batch.length === 1) {
      await queue.reject((item) => (item.payload.id === first.payload.id ? rejection : undefined));
    } else {
      for (const item of batch) await sendBatch([item], queue, api);
    }
  }
}
