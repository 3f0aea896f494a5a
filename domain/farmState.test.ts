import {
  buildBox,
  buildCrab,
  buildRowBoxes,
  buildSnapshot,
  buildState,
} from '@/test/helpers/builders';
import type { Snapshot } from '@/types/api';
import type { FarmState } from '@/types/farm';

import { listRowBoxes, mergeDelta } from './farmState';

const state = buildState({ boxes: buildRowBoxes('A', 3).reverse() });
const buildDelta = (fields: Partial<Snapshot>) =>
  buildSnapshot({ isFull: false, revision: 2, ...fields });
const listCodes = (farmState: FarmState, rowId: string) =>
  listRowBoxes(farmState, rowId).map(({ code }) => code);

it("lists a row's boxes by position", () => {
  expect(listCodes(state, 'A')).toEqual(['A-001', 'A-002', 'A-003']);
});

it('keeps the layout index when only a crab changes', () => {
  const actual = mergeDelta(state, buildDelta({ boxes: [buildBox('A-002', buildCrab())] }));

  expect(actual.layout).toBe(state.layout);
});

it('lists a moved box in its new row only', () => {
  const actual = mergeDelta(state, buildDelta({ boxes: [{ ...buildBox('A-002'), rowId: 'B' }] }));

  expect([listCodes(actual, 'A'), listCodes(actual, 'B')]).toEqual([['A-001', 'A-003'], ['A-002']]);
});

it("forgets a deleted box's label", () => {
  const actual = mergeDelta(state, buildDelta({ deletedBoxIds: ['A-002'] }));

  expect(actual.layout.boxIdByQrToken.has(buildBox('A-002').qrToken)).toBe(false);
});

it('keeps the rows when only a crab changes', () => {
  const delta = buildDelta({
    boxes: [buildBox('A-002', buildCrab())],
    rows: state.rows.map((row) => ({ ...row })),
  });

  const actual = mergeDelta(state, delta);

  expect(actual.rows).toBe(state.rows);
});

it('keeps the state when a delta changes nothing', () => {
  const actual = mergeDelta(
    state,
    buildDelta({ revision: state.revision, boxes: [], rows: state.rows }),
  );

  expect(actual).toBe(state);
});
