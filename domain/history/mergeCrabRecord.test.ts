import { buildBox, buildQueueItem, buildState, EARLIER_TIME } from '@/test/helpers/builders';

import { mergeCrabRecord } from './mergeCrabRecord';

const boxId = 'A-001';
const items = [
  buildQueueItem({
    kind: 'stocking',
    boxId,
    payload: { id: 'crab', at: EARLIER_TIME, boxId, weightG: 180 },
  }),
  buildQueueItem({
    kind: 'issue',
    boxId,
    payload: {
      id: 'issue',
      at: EARLIER_TIME,
      crabId: 'crab',
      title: 'Lethargy',
      severity: 'low',
      startedAt: '2026-01-05',
    },
  }),
  buildQueueItem({
    kind: 'removal',
    boxId,
    payload: {
      id: 'removal',
      at: '2026-01-20T08:00:00Z',
      crabId: 'crab',
      state: 'harvested',
      weightG: 240,
    },
  }),
];
const sources = {
  state: buildState({ boxes: [buildBox(boxId)] }),
  items,
  author: { byUserId: 'user-1' },
};

describe('mergeCrabRecord', () => {
  it('builds the record of a crab that was stocked and harvested in the queue', () => {
    const actual = mergeCrabRecord('crab', undefined, sources);

    expect(actual).toMatchObject({
      crab: { state: 'harvested', stockedAt: '2026-01-05', endedAt: '2026-01-20', weightG: 240 },
      weights: [{ weightG: 180 }, { weightG: 240 }],
      issues: [{ title: 'Lethargy', currentBox: undefined }],
    });
  });

  it('returns undefined for a crab that no source holds', () => {
    expect(mergeCrabRecord('other', undefined, sources)).toBeUndefined();
  });
});
