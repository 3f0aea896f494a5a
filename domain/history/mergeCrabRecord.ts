import { findInitialStatus } from '@/domain/farmState';
import { toFarmDate } from '@/domain/farmTime';
import type { CrabRecord, CrabSummary, WeightPoint } from '@/types/api';
import type { FarmState } from '@/types/farm';
import type { QueueItem } from '@/types/queue';

import { mergeIssue, type IssueSources, type MergedIssue } from './issues';
import { mergeTimeline, type MergedEntry } from './timeline';

type MergedCrabRecord = { crab: CrabSummary; weights: WeightPoint[]; issues: MergedIssue[] };

/** Combines the server's record, the snapshot and the queue; any one of them is enough. */
export function mergeCrabRecord(
  crabId: string,
  storedRecord: CrabRecord | undefined,
  sources: IssueSources,
): MergedCrabRecord | undefined {
  const { state, items, author } = sources;
  const box = [...state.boxesById.values()].find(({ crab }) => crab?.id === crabId);
  const crab: CrabSummary | undefined = box?.crab
    ? { ...box.crab, boxId: box.id, boxCode: box.code, state: 'active' }
    : buildPastCrab(crabId, storedRecord?.crab, items, state);
  if (!crab) return undefined;

  const queuedEntries = mergeTimeline([], items, { scope: { crabId }, author });
  const storedIssues = new Map(storedRecord?.issues.map((issue) => [issue.id, issue]));
  const issueIds = new Set([
    ...(box?.crab?.openIssues ?? []).map(({ id }) => id),
    ...queuedEntries.flatMap(({ issueId }) => issueId ?? []),
    ...storedIssues.keys(),
  ]);
  const issues = [...issueIds]
    .flatMap((issueId) => mergeIssue(issueId, storedIssues.get(issueId), sources) ?? [])
    .sort((left, right) => right.startedAt.localeCompare(left.startedAt));

  const weights = mergeWeights(storedRecord?.weights ?? [], queuedEntries);
  const weightG = box ? crab.weightG : (weights.at(-1)?.weightG ?? crab.weightG);
  return { crab: { ...crab, weightG }, weights, issues };
}

function buildPastCrab(
  crabId: string,
  storedCrab: CrabSummary | undefined,
  items: QueueItem[],
  { farm, statuses }: FarmState,
): CrabSummary | undefined {
  let crab = storedCrab;
  for (const item of items) {
    const date = () => toFarmDate(item.payload.at, farm.timezone);
    const location = { boxId: item.boxId ?? '', boxCode: item.labels.boxCode ?? '' };
    if (!crab && item.kind === 'stocking' && item.payload.id === crabId) {
      const { sex = 'unknown', stockedAt = date(), weightG: stockedWeightG, lot } = item.payload;
      const statusId = findInitialStatus(statuses)?.id ?? '';
      crab = {
        id: crabId,
        ...location,
        state: 'active',
        statusId,
        sex,
        stockedAt,
        stockedWeightG,
        lot,
      };
    } else if (crab && item.kind === 'removal' && item.payload.crabId === crabId) {
      const { state, endedAt = date(), grade, cause } = item.payload;
      crab = { ...crab, ...location, state, endedAt, grade, cause };
    } else if (crab && item.kind === 'transfer' && item.payload.crabId === crabId) {
      const nextCrabId = item.payload.newCrabId;
      crab = { ...crab, ...location, state: 'transferred', endedAt: date(), nextCrabId };
    }
  }
  return crab;
}

function mergeWeights(storedWeights: WeightPoint[], queuedEntries: MergedEntry[]): WeightPoint[] {
  const storedIds = new Set(storedWeights.map(({ id }) => id));
  const queuedWeights = queuedEntries.flatMap(({ id, at, type, value }) =>
    value === undefined || type === 'feeding' || storedIds.has(id)
      ? []
      : [{ id, at, weightG: value }],
  );
  return [...storedWeights, ...queuedWeights.reverse()].sort(
    (left, right) => Date.parse(left.at) - Date.parse(right.at),
  );
}
