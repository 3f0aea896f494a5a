import { findInitialStatus } from '@/domain/farmState';
import { isAtOrAfter, toFarmDate } from '@/domain/farmTime';
import type { ActivityItem, Box, Crab, OpenIssue, StockingItem } from '@/types/api';
import type { FarmDetails } from '@/types/farm';
import type { Item } from '@/types/queue';

type CrabItem = Exclude<Item, { kind: 'reading' | 'readingVoid' }>;

/** Updates `boxesById` in place. An item whose crab has left its box changes nothing. */
export function applyCrabItem(boxesById: Map<string, Box>, item: CrabItem, details: FarmDetails) {
  const box = boxesById.get(item.boxId ?? '');
  if (!box) return;

  if (item.kind === 'stocking') {
    if (!box.crab) boxesById.set(box.id, { ...box, crab: createCrab(item.payload, details) });
    return;
  }

  const { crab } = box;
  if (!crab || ('crabId' in item.payload && item.payload.crabId !== crab.id)) return;

  if (item.kind === 'transfer') {
    const target = boxesById.get(item.payload.toBoxId);
    if (!target || target.crab) return;
    const successor = { ...crab, id: item.payload.newCrabId, previousCrabId: crab.id };
    boxesById.set(box.id, { ...box, crab: null });
    boxesById.set(target.id, { ...target, crab: successor });
  } else if (item.kind === 'removal') {
    boxesById.set(box.id, { ...box, crab: null });
  } else {
    boxesById.set(box.id, { ...box, crab: updateCrab(crab, item) });
  }
}

function createCrab(stocking: StockingItem, details: FarmDetails): Crab {
  return {
    id: stocking.id,
    statusId: findInitialStatus(details.statuses)?.id ?? '',
    statusAt: stocking.at,
    stockedAt: stocking.stockedAt ?? toFarmDate(stocking.at, details.farm.timezone),
    sex: stocking.sex ?? 'unknown',
    weightG: stocking.weightG,
    stockedWeightG: stocking.weightG,
    weighedAt: stocking.weightG === undefined ? undefined : stocking.at,
    lot: stocking.lot,
  };
}

function updateCrab(
  crab: Crab,
  item: Exclude<CrabItem, { kind: 'stocking' | 'transfer' | 'removal' }>,
): Crab {
  const openIssues = crab.openIssues ?? [];
  switch (item.kind) {
    case 'statusEvent': {
      const { statusId, at } = item.payload;
      return isAtOrAfter(at, crab.statusAt) ? { ...crab, statusId, statusAt: at } : crab;
    }
    case 'activity':
      return applyActivity(crab, item.payload);
    case 'issue': {
      const { id, title, symptom, severity, startedAt } = item.payload;
      return addOpenIssue(crab, { id, title, symptom, severity, startedAt, treatmentCount: 0 });
    }
    case 'treatment':
      return {
        ...crab,
        openIssues: openIssues.map((issue) =>
          issue.id === item.payload.issueId
            ? { ...issue, treatmentCount: issue.treatmentCount + 1 }
            : issue,
        ),
      };
    case 'issueStateChange':
      if (item.payload.state === 'resolved') {
        return { ...crab, openIssues: openIssues.filter(({ id }) => id !== item.payload.issueId) };
      }
      return item.parentIssue?.crabId === crab.id
        ? addOpenIssue(crab, item.parentIssue.issue)
        : crab;
  }
}

function applyActivity(crab: Crab, { type, at, value }: ActivityItem): Crab {
  if (type === 'feeding' && isAtOrAfter(at, crab.lastFedAt)) {
    return { ...crab, lastFedAt: at };
  }
  if (type === 'moult_check' && isAtOrAfter(at, crab.lastCheckedAt)) {
    return { ...crab, lastCheckedAt: at };
  }
  if (type === 'weighing' && isAtOrAfter(at, crab.weighedAt)) {
    return { ...crab, weightG: value, weighedAt: at };
  }
  return crab;
}

function addOpenIssue(crab: Crab, issue: OpenIssue): Crab {
  const openIssues = crab.openIssues ?? [];
  if (openIssues.some(({ id }) => id === issue.id)) return crab;
  return { ...crab, openIssues: [...openIssues, issue] };
}
