import { buildQueueItem, EARLIER_TIME, USER_ID } from '@/test/helpers/builders';
import type { Reading, ReadingItem } from '@/types/api';

import { mergeReadings } from './mergeReadings';

const USER = { id: USER_ID, displayName: 'Owner' };
const SCOPE = { parameterId: 'ph', systemId: 'main' };
const LATER_TIME = '2026-01-05T09:00:00.000Z';
const STORED: Reading = {
  ...SCOPE,
  id: 'stored',
  value: 8,
  at: EARLIER_TIME,
  createdOffline: false,
  byUserId: null,
};

function buildReadingItem(fields: Partial<ReadingItem> = {}) {
  const payload = { ...SCOPE, id: 'queued', value: 8.1, at: LATER_TIME, ...fields };
  return buildQueueItem({ kind: 'reading', payload });
}

function buildVoidItem(readingId: string) {
  return buildQueueItem({
    kind: 'readingVoid',
    payload: { id: 'void', at: LATER_TIME, readingId },
  });
}

it('inserts a queued reading by its time', () => {
  const actual = mergeReadings([STORED], [buildReadingItem()], SCOPE, USER);

  expect(actual).toMatchObject([{ id: 'queued', byName: 'Owner', isPending: true }, STORED]);
});

it('lists a queued reading that is already loaded once', () => {
  const actual = mergeReadings([STORED], [buildReadingItem({ id: 'stored' })], SCOPE, USER);

  expect(actual).toEqual([STORED]);
});

it('omits queued readings outside the scope', () => {
  const items = [buildReadingItem({ systemId: 'east' }), buildReadingItem({ parameterId: 'tan' })];

  expect(mergeReadings([], items, SCOPE, USER)).toEqual([]);
});

it('applies a queued void to a queued reading', () => {
  const actual = mergeReadings([], [buildReadingItem(), buildVoidItem('queued')], SCOPE, USER);

  expect(actual).toMatchObject([{ voided: { at: LATER_TIME, byName: 'Owner' } }]);
});

it('keeps the stored void of a reading that is voided twice', () => {
  const stored = { ...STORED, voided: { at: EARLIER_TIME, byUserId: null } };

  expect(mergeReadings([stored], [buildVoidItem('stored')], SCOPE, USER)).toEqual([stored]);
});
