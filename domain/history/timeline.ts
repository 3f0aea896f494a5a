import { compareNewestFirst } from '@/domain/farmTime';
import { isPending } from '@/domain/queue/queueItems';
import type { TimelineEntry, TimelineEntryType } from '@/types/api';
import type { QueueItem } from '@/types/queue';

import { listCrabLineage } from './crabLineage';
import { toTimelineEntries } from './toTimelineEntries';

/** One crab, with its history before transfers, or every crab that a box has held. */
export type TimelineScope = { crabId: string } | { boxId: string };

export type MergedEntry = TimelineEntry & { isPending?: boolean };

export const TIMELINE_FILTERS = {
  all: undefined,
  status: ['status'],
  health: ['issue_opened', 'issue_resolved', 'issue_reopened', 'treatment'],
  feeding: ['feeding'],
  moultCheck: ['moult_check'],
  weighing: ['weighing'],
  note: ['note'],
  movement: ['stock', 'remove'],
} satisfies Record<string, TimelineEntryType[] | undefined>;

export type TimelineFilter = keyof typeof TIMELINE_FILTERS;

type MergeOptions = {
  scope: TimelineScope;
  types?: TimelineEntryType[];
  /** The author of the queue's items. */
  author: Pick<TimelineEntry, 'byUserId' | 'byName'>;
};

/** Adds the entries of the `items` in scope that `storedEntries` lacks. Returns newest first. */
export function mergeTimeline(
  storedEntries: TimelineEntry[],
  items: QueueItem[],
  { scope, types, author }: MergeOptions,
): MergedEntry[] {
  const storedIds = new Set(storedEntries.map(({ id }) => id));
  const crabIds = new Set('crabId' in scope ? listCrabLineage(scope.crabId, items) : []);
  const isInScope = ({ boxId, crabId = '' }: TimelineEntry) =>
    'boxId' in scope ? boxId === scope.boxId : crabIds.has(crabId);

  const queuedEntries = items
    .flatMap((item) =>
      toTimelineEntries(item).map((entry) => ({ ...entry, ...author, isPending: isPending(item) })),
    )
    .filter((entry) => isInScope(entry) && !storedIds.has(entry.id))
    .filter((entry) => !types || types.includes(entry.type));
  if (queuedEntries.length === 0) return storedEntries;

  // The sort is stable, so on equal times the later save comes first.
  return [...queuedEntries.reverse(), ...storedEntries].sort(compareNewestFirst);
}
