import type { Random } from '@/dev/demo/createRandom';
import { listActive } from '@/domain/farmState';
import type { FarmState } from '@/types/farm';
import type { ItemDraft } from '@/types/queue';

import { pickEntry } from './pickEntry';

const START_DATE = '2020-01-01';
const NOTE = 'Bể 1 "Đông" 🦀 \\ \'';

/** Returns one of the saves that a worker who sees `state` can make. */
export function buildRandomDrafts(random: Random, state: FarmState): ItemDraft[] {
  const saves = [
    ...listSingleDrafts(random, state).map((draft) => [draft]),
    buildFeedingDrafts(random, state),
  ];
  return pickEntry(random, saves) ?? [];
}

function buildFeedingDrafts(random: Random, state: FarmState): ItemDraft[] {
  const value = random.getInteger(1, 9);
  return [...state.boxesById.values()].flatMap(({ id: boxId, crab }) =>
    crab ? { kind: 'activity', boxId, payload: { type: 'feeding', crabId: crab.id, value } } : [],
  );
}

function listSingleDrafts(random: Random, state: FarmState): ItemDraft[] {
  const boxes = [...state.boxesById.values()];
  const emptyBox = pickEntry(
    random,
    boxes.filter((box) => !box.crab),
  );
  const stockedBox = pickEntry(
    random,
    boxes.filter((box) => box.crab),
  );
  const drafts = listWaterDrafts(random, state);
  const value = random.getInteger(80, 400);

  if (emptyBox) {
    const boxId = emptyBox.id;
    const stocking: ItemDraft = { kind: 'stocking', boxId, payload: { boxId, weightG: value } };
    // Twice, so that stockings outnumber removals.
    drafts.push(stocking, stocking);
    drafts.push({ kind: 'activity', boxId, payload: { type: 'note', boxId, text: NOTE } });
  }
  if (!stockedBox?.crab) return drafts;

  const { id: boxId, crab } = stockedBox;
  const crabId = crab.id;
  const status = pickEntry(random, listActive(state.statuses));
  const issue = pickEntry(random, crab.openIssues ?? []);
  drafts.push(
    { kind: 'activity', boxId, payload: { type: 'weighing', crabId, value } },
    { kind: 'activity', boxId, payload: { type: 'moult_check', crabId } },
    { kind: 'removal', boxId, payload: { crabId, state: random.pickOne(['harvested', 'dead']) } },
    {
      kind: 'issue',
      boxId,
      payload: { crabId, title: 'Shell spots', severity: 'low', startedAt: START_DATE },
    },
  );
  if (status) drafts.push({ kind: 'statusEvent', boxId, payload: { crabId, statusId: status.id } });
  if (emptyBox) drafts.push({ kind: 'transfer', boxId, payload: { crabId, toBoxId: emptyBox.id } });
  if (issue) {
    const issueId = issue.id;
    const resolution = { issueId, state: 'resolved', resolvedAt: START_DATE } as const;
    drafts.push(
      { kind: 'treatment', boxId, payload: { issueId, action: 'Salt bath' } },
      { kind: 'issueStateChange', boxId, payload: resolution },
      { kind: 'issueStateChange', boxId, payload: { issueId, state: 'open' } },
    );
  }
  return drafts;
}

function listWaterDrafts(random: Random, state: FarmState): ItemDraft[] {
  const drafts: ItemDraft[] = [];
  const system = pickEntry(random, state.systems);
  const parameter = pickEntry(random, state.parameters);
  if (system && parameter) {
    // The largest values are outside the valid range of pH.
    const value = random.getInteger(5, 18);
    const payload = { systemId: system.id, parameterId: parameter.id, value };
    drafts.push({ kind: 'reading', payload });
  }
  const reading = pickEntry(random, state.latestReadings);
  if (reading?.id) drafts.push({ kind: 'readingVoid', payload: { readingId: reading.id } });
  return drafts;
}
