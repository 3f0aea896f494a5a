import {
  buildBox,
  buildCrab,
  buildOpenIssue,
  buildRowBoxes,
  buildSnapshot,
  buildState,
} from '@/test/helpers/builders';
import type { Box } from '@/types/api';
import type { ItemDraft } from '@/types/queue';

import { applyException, buildBatchDrafts, findNextRow, listBatchEntries } from './batchEntry';

const TODAY = '2026-01-06';
const DAY_START_MS = Date.parse(TODAY);
const MARKED_AT = '2026-01-06T07:00:00.000Z';
const FED_AT = '2026-01-06T06:00:00.000Z';
const TARGET = { rowId: 'A', activityType: 'feeding' } as const;

const statuses = buildSnapshot().statuses.map((status) => ({
  ...status,
  countsAlive: status.id !== 'sick',
  archived: status.id === 'moulting',
}));

function buildDrafts(boxes: Box[], fields = {}) {
  const batch = { ...TARGET, exceptionsByCrabId: {}, repeatsFeeding: false, ...fields };
  const entries = listBatchEntries(buildState({ boxes, statuses }), batch, DAY_START_MS);
  const options = { feedAmountG: 10, notEatingSymptom: 'Not eating', today: TODAY };
  return buildBatchDrafts(entries, { ...options, activityType: batch.activityType });
}

const buildCrabBox = (fields = {}) => buildBox('A-001', buildCrab({ id: 'crab', ...fields }));
const markStatus = (statusId: string) => ({ kind: 'status', statusId, markedAt: MARKED_AT });
const listKinds = (drafts: ItemDraft[]) => drafts.map(({ kind }) => kind);

it('gives each crab its own activity and an empty box none', () => {
  const actual = buildDrafts([buildCrabBox(), buildBox('A-002')]);

  const payload = { crabId: 'crab', type: 'feeding', value: 10 };
  expect(actual).toEqual([{ kind: 'activity', boxId: 'A-001', payload }]);
});

it.each([
  ['feeding', { kind: 'skip' }, []],
  ['feeding', { kind: 'dead' }, ['removal']],
  ['feeding', { kind: 'notEating' }, ['issue']],
  ['feeding', markStatus('soft'), ['activity', 'statusEvent']],
  ['feeding', markStatus('sick'), ['statusEvent']],
  ['feeding', markStatus('moulting'), ['activity']],
  ['moult_check', { kind: 'notEating' }, ['activity', 'issue']],
  ['moult_check', { kind: 'dead' }, ['removal']],
])('in a %s batch, turns the exception %j into %j', (activityType, exception, expected) => {
  const drafts = buildDrafts([buildCrabBox()], {
    activityType,
    exceptionsByCrabId: { crab: exception },
  });

  expect(listKinds(drafts)).toEqual(expected);
});

it('does not feed a crab that does not count as alive', () => {
  expect(buildDrafts([buildCrabBox({ statusId: 'sick' })])).toEqual([]);
});

it.each([
  [false, 0],
  [true, 1],
])('with repeatsFeeding %s, gives a crab fed today %i feedings', (repeatsFeeding, expected) => {
  const drafts = buildDrafts([buildCrabBox({ lastFedAt: FED_AT })], { repeatsFeeding });

  expect(drafts).toHaveLength(expected);
});

it('opens no second issue for a crab that is already not eating', () => {
  const box = buildCrabBox({ openIssues: [buildOpenIssue({ symptom: 'Not eating' })] });

  expect(buildDrafts([box], { exceptionsByCrabId: { crab: { kind: 'notEating' } } })).toEqual([]);
});

it.each([
  ['2026-01-06T06:00:00.000Z', MARKED_AT],
  ['2026-01-06T07:30:00.000Z', undefined],
])('times a status that replaces one from %s at %s', (statusAt, expected) => {
  const exceptionsByCrabId = { crab: markStatus('soft') };

  const drafts = buildDrafts([buildCrabBox({ statusAt })], { exceptionsByCrabId });

  expect(drafts.at(-1)).toMatchObject({ kind: 'statusEvent', at: expected });
});

it("does not apply an exception to the box's next crab", () => {
  const exceptionsByCrabId = { harvested: { kind: 'dead' } };

  expect(listKinds(buildDrafts([buildCrabBox()], { exceptionsByCrabId }))).toEqual(['activity']);
});

it('applies an exception to its crab after a transfer', () => {
  const box = buildCrabBox({ previousCrabId: 'before' });

  expect(buildDrafts([box], { exceptionsByCrabId: { before: { kind: 'skip' } } })).toEqual([]);
});

it('clears an exception that was marked before a transfer', () => {
  const choices = {
    exceptionsByCrabId: { before: { kind: 'skip' } },
    repeatsFeeding: false,
  } as const;

  const actual = applyException(choices, buildCrab({ previousCrabId: 'before' }), undefined);

  expect(actual.exceptionsByCrabId).toEqual({});
});

it('groups the drafts by kind', () => {
  const boxes = buildRowBoxes('A', 4, (index) => buildCrab({ id: `crab-${index}` }));
  const exceptionsByCrabId = {
    'crab-0': markStatus('soft'),
    'crab-1': { kind: 'dead' },
    'crab-2': markStatus('soft'),
  };

  const actual = listKinds(buildDrafts(boxes, { exceptionsByCrabId })).join(' ');

  expect(actual).toBe('activity activity activity removal statusEvent statusEvent');
});

it('offers the next row that has an unfed crab', () => {
  const boxes = [
    buildCrabBox(),
    buildBox('B-001'),
    buildBox('C-001', buildCrab({ lastFedAt: FED_AT })),
    buildBox('D-001', buildCrab()),
  ];

  expect(findNextRow(buildState({ boxes }), TARGET, DAY_START_MS)?.name).toBe('D');
});
