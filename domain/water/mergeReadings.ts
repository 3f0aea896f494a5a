import { compareNewestFirst } from '@/domain/farmTime';
import { isPending } from '@/domain/queue/queueItems';
import type { Reading, User } from '@/types/api';
import type { QueueItem } from '@/types/queue';

/** Without `systemId`, the scope is the whole farm. */
export type ReadingScope = { parameterId: string; systemId?: string };

/** `isPending` is set while the reading or its void waits in the queue. */
export type ListedReading = Reading & { isPending?: boolean };

/** Adds the queue's readings and voids to the loaded ones. Returns them newest first. */
export function mergeReadings(
  loadedReadings: Reading[],
  items: QueueItem[],
  scope: ReadingScope,
  user: Pick<User, 'id' | 'displayName'> | undefined,
): ListedReading[] {
  const author = { byUserId: user?.id ?? null, byName: user?.displayName };
  const readingsById = new Map<string, ListedReading>(
    loadedReadings.map((reading) => [reading.id, reading]),
  );

  for (const item of items) {
    if (item.kind === 'reading' && isInScope(item.payload, scope)) {
      const queued = { createdOffline: false, ...item.payload, ...author };
      if (!readingsById.has(queued.id)) {
        readingsById.set(queued.id, { ...queued, isPending: isPending(item) });
      }
    } else if (item.kind === 'readingVoid') {
      const reading = readingsById.get(item.payload.readingId);
      if (reading && !reading.voided) {
        const voided = { at: item.payload.at, ...author };
        readingsById.set(reading.id, { ...reading, voided, isPending: isPending(item) });
      }
    }
  }
  return [...readingsById.values()].sort(compareNewestFirst);
}

export function canVoidReading(reading: Reading, userId: string | undefined, isOwner: boolean) {
  return !reading.voided && (isOwner || reading.byUserId === userId);
}

function isInScope(reading: Required<ReadingScope>, { parameterId, systemId }: ReadingScope) {
  return reading.parameterId === parameterId && (!systemId || reading.systemId === systemId);
}
