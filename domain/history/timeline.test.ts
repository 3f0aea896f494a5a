import { buildQueueItem, EARLIER_TIME } from '@/test/helpers/builders';
import type { TimelineEntry } from '@/types/api';

import { mergeTimeline } from './timeline';

const author = { byUserId: 'user-1', byName: 'Owner' };
const LATER_TIME = '2026-01-06T08:00:00.000Z';

function buildFeeding(id: string, crabId: string) {
  const payload = { id, at: EARLIER_TIME, type: 'feeding', crabId } as const;
  return buildQueueItem({ kind: 'activity', boxId: 'A-001', payload });
}

const transfer = buildQueueItem({
  kind: 'transfer',
  boxId: 'A-001',
  payload: {
    id: 'transfer',
    at: LATER_TIME,
    crabId: 'crab',
    toBoxId: 'A-002',
    newCrabId: 'successor',
  },
});

describe('mergeTimeline', () => {
  it('does not repeat an item that the server has stored', () => {
    const stored: TimelineEntry = {
      id: 'feeding',
      type: 'feeding',
      at: EARLIER_TIME,
      boxId: 'A-001',
      ...author,
    };

    const actual = mergeTimeline([stored], [buildFeeding('feeding', 'crab')], {
      scope: { crabId: 'crab' },
      author,
    });

    expect(actual).toEqual([stored]);
  });

  it('leaves out the items of another crab of the same box', () => {
    const actual = mergeTimeline([], [buildFeeding('feeding', 'other')], {
      scope: { crabId: 'crab' },
      author,
    });

    expect(actual).toEqual([]);
  });

  it('follows a crab through a pending transfer', () => {
    const items = [buildFeeding('feeding', 'crab'), transfer];

    const actual = mergeTimeline([], items, { scope: { crabId: 'successor' }, author });

    expect(actual.map(({ id }) => id)).toEqual(['successor', 'transfer', 'feeding']);
  });

  it('gives the target box only the arrival of a transfer', () => {
    const actual = mergeTimeline([], [transfer], { scope: { boxId: 'A-002' }, author });

    expect(actual).toMatchObject([{ type: 'stock', isPending: true }]);
  });

  it('applies the type filter to queue items', () => {
    const items = [buildFeeding('feeding', 'crab'), transfer];

    const actual = mergeTimeline([], items, {
      scope: { boxId: 'A-001' },
      types: ['feeding'],
      author,
    });

    expect(actual.map(({ id }) => id)).toEqual(['feeding']);
  });
});
