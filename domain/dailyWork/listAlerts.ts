import { listActive } from '@/domain/farmState';
import { HOUR_MS } from '@/domain/farmTime';
import {
  listSystemStates,
  type ReadingState,
  type SystemState,
  type WaterDetails,
} from '@/domain/water/waterState';

import {
  getTimeLimitMs,
  type FarmCrabSummary,
  type RowSummary,
  type StatusGroup,
} from './summarizeCrabs';

const MAX_WARNING_PERIOD_MS = HOUR_MS;

export type BoxAlert = { id: string; isUrgent: boolean } & StatusGroup &
  ({ kind: 'timeLimit' } | { kind: 'notAlive' });

export type Alert =
  | BoxAlert
  | ({ id: string; isUrgent: boolean } & (
      | ({ kind: 'reading' } & ReadingState)
      | ({ kind: 'untested' } & SystemState)
      | { kind: 'issues'; issueCount: number; worstRow: RowSummary }
    ));

export function buildTimeLimitAlertId(statusId: string): string {
  return `timeLimit:${statusId}`;
}

/** Lists what needs attention, the urgent alerts first. */
export function listAlerts(summary: FarmCrabSummary, water: WaterDetails, now: Date): Alert[] {
  const systems = listActive(water.parameters).length > 0 ? listSystemStates(water, now) : [];
  const alerts: Alert[] = [
    ...summary.deadlineGroups.flatMap((group) => buildTimeLimitAlert(group, now.getTime()) ?? []),
    ...systems.flatMap((system) => system.readingsOutsideTarget.map(buildReadingAlert)),
    ...summary.notAliveGroups.map((group): Alert => {
      return { ...group, kind: 'notAlive', id: `notAlive:${group.status.id}`, isUrgent: false };
    }),
    ...listIssueAlerts(summary.rows),
    ...systems
      // A farm that is still being set up has no reason to test its water yet.
      .filter(({ freshness }) =>
        freshness === 'untested' ? summary.liveCount > 0 : freshness === 'old',
      )
      .map((state): Alert => {
        return { ...state, kind: 'untested', id: `untested:${state.system.id}`, isUrgent: false };
      }),
  ];
  return alerts.sort((left, right) => Number(right.isUrgent) - Number(left.isUrgent));
}

export function isBoxAlert(alert: Alert): alert is BoxAlert {
  return alert.kind === 'timeLimit' || alert.kind === 'notAlive';
}

/** A crab is near its limit during the last hour, or the second half of a limit under two hours. */
function buildTimeLimitAlert({ status, boxes }: StatusGroup, nowMs: number): Alert | undefined {
  const warningPeriodMs = Math.min(getTimeLimitMs(status) / 2, MAX_WARNING_PERIOD_MS);
  const dueBoxes = boxes.filter(({ timeMs }) => timeMs - nowMs <= warningPeriodMs);
  const [first] = dueBoxes;
  if (!first) return undefined;
  const id = buildTimeLimitAlertId(status.id);
  return { kind: 'timeLimit', id, isUrgent: first.timeMs <= nowMs, status, boxes: dueBoxes };
}

function buildReadingAlert(state: ReadingState): Alert {
  const id = `reading:${state.system.id}:${state.parameter.id}`;
  return { ...state, kind: 'reading', id, isUrgent: state.band === 'outOfRange' };
}

function listIssueAlerts(rows: RowSummary[]): Alert[] {
  const issueCount = rows.reduce((sum, row) => sum + row.issueCount, 0);
  if (issueCount === 0) return [];
  const worstRow = rows.reduce((worst, row) => (row.issueCount > worst.issueCount ? row : worst));
  return [{ kind: 'issues', id: 'issues', isUrgent: false, issueCount, worstRow }];
}
