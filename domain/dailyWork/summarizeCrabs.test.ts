import { buildBox, buildCrab, buildSnapshot, buildState } from '@/test/helpers/builders';

import { listUnfedRows, summarizeCrabs } from './summarizeCrabs';

const TODAY = '2026-01-06';

it("counts a feeding on the farm's day, not on the UTC day", () => {
  const farm = { ...buildSnapshot().farm, timezone: 'Asia/Ho_Chi_Minh' };
  const boxes = [
    buildBox('A-001', buildCrab({ lastFedAt: '2026-01-05T16:59:59Z' })),
    buildBox('A-002', buildCrab({ lastFedAt: '2026-01-05T17:00:00Z' })),
    buildBox('A-003'),
  ];

  const actual = summarizeCrabs(buildState({ farm, boxes }), TODAY);

  expect(actual).toMatchObject({ liveCount: 2, fedCount: 1, emptyBoxCount: 1 });
});

it('leaves a crab that does not count as alive out of the live count and the time limits', () => {
  const statuses = buildSnapshot().statuses.map((status) => ({ ...status, countsAlive: false }));
  const boxes = [buildBox('A-001', buildCrab({ statusId: 'soft' }))];

  const actual = summarizeCrabs(buildState({ statuses, boxes }), TODAY);

  expect(actual).toMatchObject({ liveCount: 0, deadlineGroups: [] });
  expect(actual.notAliveGroups).toHaveLength(1);
});

it.each([
  ['soft', '2026-01-06T08:00:00.000Z'],
  ['moulting', '2026-01-06T11:00:00.000Z'],
])('gives a checked crab in status %s the deadline %s', (statusId, expected) => {
  const times = { statusAt: '2026-01-06T06:00:00Z', lastCheckedAt: '2026-01-06T07:00:00Z' };
  const boxes = [buildBox('A-001', buildCrab({ statusId, ...times }))];

  const [group] = summarizeCrabs(buildState({ boxes }), TODAY).deadlineGroups;

  expect(group?.boxes[0]?.timeMs).toBe(Date.parse(expected));
});

it('continues with an unfed row before one with a skipped crab', () => {
  const lastFedAt = '2026-01-06T06:00:00Z';
  const boxes = [
    buildBox('A-001', buildCrab({ lastFedAt })),
    buildBox('A-002', buildCrab()),
    buildBox('B-001', buildCrab({ lastFedAt })),
    buildBox('C-001', buildCrab()),
  ];

  const actual = listUnfedRows(summarizeCrabs(buildState({ boxes }), TODAY).rows);

  expect(actual.map(({ row }) => row.name)).toEqual(['C', 'A']);
});
