import { createDatabase } from '@/storage/createDatabase';
import { buildQueueItem } from '@/test/helpers/builders';
import { createSqlJsConnection } from '@/test/stubs/createSqlJsConnection';

import { createSyncQueue } from './createSyncQueue';
import { sendPendingItems } from './sendPendingItems';

const UNDO_DEADLINE_MS = 1000;

/** Queues readings whose undo window ends just after the next read of the clock. */
async function queueAtUndoDeadline(itemIds: string[]) {
  const queue = createSyncQueue(createDatabase(createSqlJsConnection), 'user-1');
  const at = '2027-03-01T10:00:00Z';
  const payloads = itemIds.map((id) => ({ id, at, systemId: 'main', parameterId: 'ph', value: 8 }));
  await queue.append(
    payloads.map((payload) => ({
      ...buildQueueItem({ kind: 'reading', payload }),
      sendAfter: UNDO_DEADLINE_MS,
    })),
  );
  jest
    .spyOn(performance, 'now')
    .mockReturnValueOnce(UNDO_DEADLINE_MS - 1)
    .mockReturnValue(UNDO_DEADLINE_MS);
  return queue;
}

afterEach(() => jest.restoreAllMocks());

it('never both sends and undoes an item as its undo window ends', async () => {
  const queue = await queueAtUndoDeadline(['reading-1']);
  const postItems = jest.fn().mockResolvedValue(2);

  const [, isUndone] = await Promise.all([
    sendPendingItems(queue, { postItems }),
    queue.undo(['reading-1']),
  ]);

  expect(isUndone && postItems.mock.calls.length > 0).toBe(false);
});

it('undoes every item of a save as its undo window ends', async () => {
  const queue = await queueAtUndoDeadline(['reading-1', 'reading-2']);

  await queue.undo(['reading-1', 'reading-2']);

  expect(queue.store.getState().items).toEqual([]);
});
