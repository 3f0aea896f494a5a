import { buildBox, buildCrab, buildSnapshot } from '@/test/helpers/builders';

import { buildActivityDrafts } from './buildActivityDrafts';

const statuses = buildSnapshot().statuses.map((status) => ({
  ...status,
  countsAlive: status.id !== 'sick',
}));
const boxes = [
  buildBox('A-001', buildCrab()),
  buildBox('A-002', buildCrab({ statusId: 'sick' })),
  buildBox('A-003'),
];

describe('buildActivityDrafts', () => {
  it.each([
    ['feeding', ['A-001']],
    ['moult_check', ['A-001', 'A-002']],
    ['note', ['A-001', 'A-002', 'A-003']],
  ] as const)('gives a %s to %j', (type, expected) => {
    const actual = buildActivityDrafts(boxes, statuses, { type }).map(({ boxId }) => boxId);

    expect(actual).toEqual(expected);
  });
});
