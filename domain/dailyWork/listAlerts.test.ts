import { MINUTE_MS } from '@/domain/farmTime';
import {
  buildBox,
  buildCrab,
  buildLatestReading,
  buildOpenIssue,
  buildSnapshot,
  buildState,
} from '@/test/helpers/builders';
import type { Snapshot } from '@/types/api';

import { listAlerts } from './listAlerts';
import { summarizeCrabs } from './summarizeCrabs';

const NOW = new Date('2026-01-06T12:00:00Z');

const getPastTime = (minutes: number) =>
  new Date(NOW.getTime() - minutes * MINUTE_MS).toISOString();

const buildSoftBox = (code: string, ageMinutes: number) =>
  buildBox(code, buildCrab({ statusId: 'soft', statusAt: getPastTime(ageMinutes) }));

function listFarmAlerts(fields: Partial<Snapshot>) {
  const latestReadings = [buildLatestReading({ at: getPastTime(5) })];
  const state = buildState({ latestReadings, ...fields });
  return listAlerts(summarizeCrabs(state, '2026-01-06'), state, NOW);
}

it.each([
  [59, []],
  [60, [false]],
  [120, [true]],
])('after %i of 120 minutes, lists alerts with the urgencies %j', (ageMinutes, expected) => {
  const alerts = listFarmAlerts({ boxes: [buildSoftBox('A-001', ageMinutes)] });

  expect(alerts.map(({ isUrgent }) => isUrgent)).toEqual(expected);
});

it('lists the most overdue box first', () => {
  const [alert] = listFarmAlerts({
    boxes: [buildSoftBox('A-001', 90), buildSoftBox('A-002', 200)],
  });

  expect(alert).toMatchObject({ boxes: [{ box: { code: 'A-002' } }, { box: { code: 'A-001' } }] });
});

it('applies a time limit whatever the name of its status', () => {
  const statuses = buildSnapshot().statuses.map((status) => ({ ...status, name: 'Healthy' }));

  expect(listFarmAlerts({ statuses, boxes: [buildSoftBox('A-001', 200)] })).toHaveLength(1);
});

it('puts an out-of-range reading before a crab that is only near its limit', () => {
  const latestReadings = [buildLatestReading({ value: 9.5, at: getPastTime(5) })];

  const alerts = listFarmAlerts({ latestReadings, boxes: [buildSoftBox('A-001', 90)] });

  expect(alerts.map(({ kind }) => kind)).toEqual(['reading', 'timeLimit']);
});

it('names the row with the most open issues', () => {
  const boxes = ['A-001', 'B-001', 'B-002'].map((code) =>
    buildBox(code, buildCrab({ openIssues: [buildOpenIssue()] })),
  );

  expect(listFarmAlerts({ boxes })).toMatchObject([
    { issueCount: 3, worstRow: { row: { name: 'B' } } },
  ]);
});

it('reports water that was not tested for a day', () => {
  const latestReadings = [buildLatestReading({ at: getPastTime(24 * 60 + 1) })];

  expect(listFarmAlerts({ latestReadings })).toMatchObject([{ kind: 'untested' }]);
});

it('has no alert for a new farm', () => {
  expect(listFarmAlerts({ latestReadings: [] })).toEqual([]);
});
