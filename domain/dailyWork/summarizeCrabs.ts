import { createSincePredicate, getDayStartMs, MINUTE_MS } from '@/domain/farmTime';
import type { Box, Crab, CrabStatus, Row } from '@/types/api';
import type { FarmState } from '@/types/farm';

export type RowSummary = { row: Row; liveCount: number; fedCount: number; issueCount: number };

/** A crab's box, and the instant by which it is sorted. */
export type TimedBox = { box: Box; timeMs: number };

/** `boxes` is in rising order of `timeMs`, and is never empty. */
export type StatusGroup = { status: CrabStatus; boxes: TimedBox[] };

export type FarmCrabSummary = {
  /** The rows that hold a crab, in the farm's order. */
  rows: RowSummary[];
  liveCount: number;
  fedCount: number;
  checkedCount: number;
  stockedTodayCount: number;
  emptyBoxCount: number;
  /** Live crabs whose status has a time limit. `timeMs` is the deadline. */
  deadlineGroups: StatusGroup[];
  /** Crabs whose status does not count as alive. `timeMs` is the time of the status. */
  notAliveGroups: StatusGroup[];
};

/** Reads every box once. The result depends on the day, but not on the time of day. */
export function summarizeCrabs(state: FarmState, today: string): FarmCrabSummary {
  const isToday = createSincePredicate(getDayStartMs(today, state.farm.timezone));
  const rowsById = new Map<string, RowSummary>(
    state.rows.map((row) => [row.id, { row, liveCount: 0, fedCount: 0, issueCount: 0 }]),
  );
  const groupsById = new Map<string, StatusGroup>(
    state.statuses.map((status) => [status.id, { status, boxes: [] }]),
  );
  const counts = { checkedCount: 0, stockedTodayCount: 0, emptyBoxCount: 0 };

  for (const box of state.boxesById.values()) {
    const { crab } = box;
    if (!crab) counts.emptyBoxCount += 1;
    const row = rowsById.get(box.rowId);
    const group = crab && groupsById.get(crab.statusId);
    if (!row || !group) continue;

    row.issueCount += crab.openIssues?.length ?? 0;
    if (crab.stockedAt === today) counts.stockedTodayCount += 1;
    if (!group.status.countsAlive) {
      group.boxes.push({ box, timeMs: Date.parse(crab.statusAt) });
      continue;
    }
    row.liveCount += 1;
    if (isToday(crab.lastFedAt)) row.fedCount += 1;
    if (isToday(crab.lastCheckedAt)) counts.checkedCount += 1;
    if (group.status.timeLimitMinutes) {
      group.boxes.push({ box, timeMs: getDeadlineMs(crab, group.status) });
    }
  }

  const rows = [...rowsById.values()].filter((row) => row.liveCount + row.issueCount > 0);
  const groups = [...groupsById.values()].filter(({ boxes }) => boxes.length > 0);
  for (const { boxes } of groups) boxes.sort(compareTimedBoxes);
  return {
    ...counts,
    rows,
    liveCount: rows.reduce((sum, row) => sum + row.liveCount, 0),
    fedCount: rows.reduce((sum, row) => sum + row.fedCount, 0),
    deadlineGroups: groups.filter(({ status }) => status.countsAlive),
    notAliveGroups: groups.filter(({ status }) => !status.countsAlive),
  };
}

export function getTimeLimitMs({ timeLimitMinutes = 0 }: CrabStatus): number {
  return timeLimitMinutes * MINUTE_MS;
}

/** Lists the rows with an unfed crab, the least fed first, so a skipped crab delays no other row. */
export function listUnfedRows(rows: RowSummary[]): RowSummary[] {
  return rows
    .filter((row) => row.fedCount < row.liveCount)
    .sort((left, right) => left.fedCount / left.liveCount - right.fedCount / right.liveCount);
}

function getLastCheckMs({ lastCheckedAt }: Crab): number {
  return lastCheckedAt === undefined ? 0 : Date.parse(lastCheckedAt);
}

function getDeadlineMs(crab: Crab, status: CrabStatus): number {
  const checkMs = status.timeLimitBasis === 'last_check' ? getLastCheckMs(crab) : 0;
  return Math.max(Date.parse(crab.statusAt), checkMs) + getTimeLimitMs(status);
}

function compareTimedBoxes(left: TimedBox, right: TimedBox): number {
  return left.timeMs - right.timeMs || (left.box.code < right.box.code ? -1 : 1);
}
