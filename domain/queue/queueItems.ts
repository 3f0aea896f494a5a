import type { Item, QueueItem } from '@/types/queue';

export function isPending(item: QueueItem): boolean {
  return item.acknowledgedRevision === undefined && item.rejection === undefined;
}

export function isRejected(item: QueueItem): boolean {
  return item.rejection !== undefined;
}

/** Returns the time left in the item's undo window, or 0. */
export function getSendDelayMs(item: QueueItem, uptimeMs = performance.now()): number {
  return Math.max(0, (item.sendAfter ?? 0) - uptimeMs);
}

/** Whether data read at `revision` may lack an item that the server has stored or will store. */
export function isAbsentFromRevision(item: QueueItem, revision: number): boolean {
  return !isRejected(item) && (item.acknowledgedRevision ?? Infinity) > revision;
}

/** Lists the items that name a crab, issue or reading that `root` creates, at any depth. */
export function listDependentItems(queue: QueueItem[], root: Item): QueueItem[] {
  const createdIds = new Set([getCreatedId(root)]);
  const dependents: QueueItem[] = [];
  for (const item of queue) {
    const referencedId = getReferencedId(item);
    if (referencedId !== undefined && createdIds.has(referencedId)) {
      dependents.push(item);
      createdIds.add(getCreatedId(item));
    }
  }
  return dependents;
}

/** Maps each item that depends on another of `items` to the first item of that chain. */
export function mapParentItems(items: QueueItem[]): Map<QueueItem, QueueItem> {
  const rootByCreatedId = new Map<string | undefined, QueueItem>();
  const parentByItem = new Map<QueueItem, QueueItem>();
  for (const item of items) {
    const root = rootByCreatedId.get(getReferencedId(item));
    if (root) parentByItem.set(item, root);
    rootByCreatedId.set(getCreatedId(item), root ?? item);
  }
  return parentByItem;
}

/** Returns the box that holds the item's crab once the item is applied. */
export function getResultingBoxId(item: Item): string | undefined {
  return item.kind === 'transfer' ? item.payload.toBoxId : item.boxId;
}

function getCreatedId(item: Item): string {
  return item.kind === 'transfer' ? item.payload.newCrabId : item.payload.id;
}

function getReferencedId({ payload }: Item): string | undefined {
  if ('crabId' in payload) return payload.crabId;
  if ('issueId' in payload) return payload.issueId;
  if ('readingId' in payload) return payload.readingId;
  return undefined;
}
