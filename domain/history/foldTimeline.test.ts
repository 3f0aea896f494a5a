import { EARLIER_TIME } from '@/test/helpers/builders';

import { foldTimeline } from './foldTimeline';
import type { MergedEntry } from './timeline';

function buildEntry(id: string, fields: Partial<MergedEntry> = {}): MergedEntry {
  return { id, type: 'feeding', at: EARLIER_TIME, boxId: 'A-001', byUserId: null, ...fields };
}

function listLineKeys(entries: MergedEntry[], expandedIds: string[] = []): string[] {
  return foldTimeline(entries, new Set(expandedIds)).map(({ key }) => key);
}

const weighing = buildEntry('weighing', { type: 'weighing' });
const feedings = ['a', 'b', 'c'].map((id) => buildEntry(id, { value: 0.1 }));

describe('foldTimeline', () => {
  it('sums a run of feedings and moult checks exactly', () => {
    const entries = [weighing, ...feedings, buildEntry('check', { type: 'moult_check' })];

    const [, actual] = foldTimeline(entries, new Set());

    expect(actual).toMatchObject({ kind: 'run', feedingCount: 3, checkCount: 1, feedTotalG: 0.3 });
  });

  it('leaves a run of two unfolded', () => {
    expect(listLineKeys([weighing, ...feedings.slice(1)])).toEqual(['weighing', 'b', 'c']);
  });

  it('leaves the newest entry unfolded', () => {
    expect(listLineKeys([buildEntry('newest'), ...feedings])).toEqual(['newest', 'run:a']);
  });

  it.each([
    ['has a note', { text: 'Ate half' }],
    ['is pending', { isPending: true }],
  ])('leaves a feeding that %s unfolded', (_description, fields) => {
    const actual = listLineKeys([weighing, ...feedings, buildEntry('last', fields)]);

    expect(actual).toEqual(['weighing', 'run:a', 'last']);
  });

  it('keeps a run expanded when it grows', () => {
    const actual = listLineKeys([weighing, buildEntry('new'), ...feedings], ['a', 'b', 'c']);

    expect(actual).toEqual(['weighing', 'run:new', 'new', 'a', 'b', 'c']);
  });
});
