import type { TimelineEntry } from '@/types/api';
import type { QueueItem } from '@/types/queue';

export type EntryContent = Omit<TimelineEntry, 'byUserId' | 'byName'>;

/** Returns the entries that the server creates for `item`: two for a transfer, none for water. */
export function toTimelineEntries(item: QueueItem): EntryContent[] {
  const { id, at } = item.payload;
  const crabId = 'crabId' in item.payload ? item.payload.crabId : item.parentIssue?.crabId;
  const base = { id, at, crabId, boxId: item.boxId ?? '' };

  switch (item.kind) {
    case 'stocking': {
      const { weightG, lot } = item.payload;
      return [{ ...base, type: 'stock', crabId: id, value: weightG, detail: lot }];
    }
    case 'statusEvent': {
      const { statusId, note } = item.payload;
      return [{ ...base, type: 'status', statusId, text: note }];
    }
    case 'activity': {
      const { type, value, text } = item.payload;
      return [{ ...base, type, value, text }];
    }
    case 'issue':
      return [{ ...base, type: 'issue_opened', issueId: id, text: item.payload.title }];
    case 'treatment': {
      const { issueId, action, dose } = item.payload;
      return [{ ...base, type: 'treatment', issueId, text: action, detail: dose }];
    }
    case 'issueStateChange': {
      const { issueId, state } = item.payload;
      const type = state === 'resolved' ? 'issue_resolved' : 'issue_reopened';
      return [{ ...base, type, issueId, text: item.parentIssue?.issue.title }];
    }
    case 'removal': {
      const { state, weightG, grade, cause, note } = item.payload;
      const detail = state === 'harvested' ? grade : cause;
      return [{ ...base, type: 'remove', crabState: state, value: weightG, detail, text: note }];
    }
    case 'transfer': {
      const { newCrabId, toBoxId, note } = item.payload;
      const { boxCode, toBoxCode } = item.labels;
      return [
        {
          ...base,
          type: 'remove',
          crabState: 'transferred',
          transferBoxCode: toBoxCode,
          text: note,
        },
        {
          id: newCrabId,
          at,
          type: 'stock',
          crabId: newCrabId,
          boxId: toBoxId,
          transferBoxCode: boxCode,
        },
      ];
    }
    case 'reading':
    case 'readingVoid':
      return [];
  }
}
