import {
  buildBox,
  buildCrab,
  buildLatestReading,
  buildOpenIssue,
  buildQueueItem,
  buildState,
} from '@/test/helpers/builders';
import type { Item, ItemKind, QueueItem } from '@/types/queue';

import { applyPendingItems } from './applyPendingItems';

const AT = '2026-02-01T10:05:00Z';
const EARLIER_AT = '2026-02-01T10:00:00Z';

const issue = buildOpenIssue({ id: 'issue' });
const state = buildState({
  revision: 5,
  boxes: [buildBox('A-001', buildCrab({ id: 'crab', openIssues: [issue] })), buildBox('A-002')],
  latestReadings: [
    buildLatestReading({
      id: 'latest',
      value: 8,
      at: EARLIER_AT,
      earlierReadings: [{ value: 7.9, at: '2026-01-31T10:00:00Z' }],
    }),
  ],
});

function buildItem(kind: ItemKind, payloadFields: object, fields = {}): QueueItem {
  const payload = { id: 'item', at: AT, ...payloadFields };
  return { ...buildQueueItem({ kind, boxId: 'A-001', payload } as Item), ...fields };
}

const buildSickItem = (fields = {}) =>
  buildItem('statusEvent', { crabId: 'crab', statusId: 'sick' }, fields);
const getCrab = (items: QueueItem[], boxId = 'A-001') =>
  applyPendingItems(state, items).boxesById.get(boxId)?.crab;

it('keeps the status with the latest time, whatever the order', () => {
  const moulting = buildItem('statusEvent', {
    crabId: 'crab',
    statusId: 'moulting',
    at: EARLIER_AT,
  });

  expect(getCrab([buildSickItem(), moulting])?.statusId).toBe('sick');
});

it("does not apply an item to the box's next crab", () => {
  const item = buildItem('statusEvent', { crabId: 'previous-crab', statusId: 'sick' });

  expect(getCrab([item])?.statusId).toBe('healthy');
});

it.each([
  ['a rejected item', { rejection: { code: 'archived' } }],
  ['an item that the snapshot holds', { acknowledgedRevision: 5 }],
  ["another farm's item", { farmId: 'other-farm' }],
])('skips %s', (_name, fields) => {
  expect(applyPendingItems(state, [buildSickItem(fields)])).toBe(state);
});

it('applies an acknowledged item until a snapshot holds it', () => {
  expect(getCrab([buildSickItem({ acknowledgedRevision: 6 })])?.statusId).toBe('sick');
});

it('keeps the identity of unchanged boxes', () => {
  const actual = applyPendingItems(state, [buildSickItem()]);

  expect(actual.boxesById.get('A-002')).toBe(state.boxesById.get('A-002'));
});

it('gives a stocked crab the first active status', () => {
  const item = buildItem('stocking', { boxId: 'A-002', weightG: 180 }, { boxId: 'A-002' });

  expect(getCrab([item], 'A-002')).toMatchObject({
    statusId: 'healthy',
    weightG: 180,
    stockedAt: '2026-02-01',
  });
});

it('does not stock an occupied box', () => {
  expect(getCrab([buildItem('stocking', { boxId: 'A-001' })])?.id).toBe('crab');
});

it('moves a transferred crab with its open issues', () => {
  const items = [
    buildItem('transfer', { crabId: 'crab', toBoxId: 'A-002', newCrabId: 'successor' }),
  ];

  expect(getCrab(items)).toBeNull();
  expect(getCrab(items, 'A-002')).toMatchObject({
    id: 'successor',
    previousCrabId: 'crab',
    openIssues: [issue],
  });
});

it('keeps the weight with the latest time', () => {
  const weighing = { crabId: 'crab', type: 'weighing' } as const;
  const items = [
    buildItem('activity', { ...weighing, value: 210 }),
    buildItem('activity', { ...weighing, value: 190, at: EARLIER_AT }),
  ];

  expect(getCrab(items)?.weightG).toBe(210);
});

it('removes a resolved issue from the crab', () => {
  const item = buildItem('issueStateChange', { issueId: 'issue', state: 'resolved' });

  expect(getCrab([item])?.openIssues).toEqual([]);
});

it('makes a newer reading the latest', () => {
  const item = buildItem('reading', { systemId: 'main', parameterId: 'ph', value: 8.6 });

  expect(applyPendingItems(state, [item]).latestReadings).toMatchObject([
    { value: 8.6, earlierReadings: [{ value: 8 }, { value: 7.9 }] },
  ]);
});

it('keeps the latest reading when a back-dated one is pending', () => {
  const item = buildItem('reading', {
    systemId: 'main',
    parameterId: 'ph',
    value: 8.6,
    at: '2026-01-01T00:00:00Z',
  });

  expect(applyPendingItems(state, [item]).latestReadings).toMatchObject([{ value: 8 }]);
});

it('shows the preceding value when the latest reading is voided', () => {
  const item = buildItem('readingVoid', { readingId: 'latest' });

  expect(applyPendingItems(state, [item]).latestReadings).toMatchObject([{ value: 7.9 }]);
});

describe('a void of an earlier reading', () => {
  const voidedReading = {
    systemId: 'main',
    parameterId: 'ph',
    value: 7.9,
    at: '2026-01-31T10:00:00.000Z',
  };
  const earlierVoid = buildItem('readingVoid', { readingId: 'earlier' }, { voidedReading });

  it('removes it from the trend', () => {
    const actual = applyPendingItems(state, [earlierVoid]).latestReadings;

    expect(actual).toMatchObject([{ value: 8, earlierReadings: [] }]);
  });

  it('removes it after it has replaced a voided latest reading', () => {
    const items = [buildItem('readingVoid', { readingId: 'latest' }), earlierVoid];

    expect(applyPendingItems(state, items).latestReadings).toEqual([]);
  });
});
