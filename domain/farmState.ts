import { replaceEqualDeep } from '@tanstack/react-query';

import type { Box, CrabStatus, Snapshot } from '@/types/api';
import type { FarmDetails, FarmState, LayoutIndex } from '@/types/farm';

import { resolveTimeZone } from './timeZones';

export function extractFarmDetails(snapshot: Snapshot): FarmDetails {
  const { boxes, deletedBoxIds, isFull, serverTime, ...details } = snapshot;
  const timezone = resolveTimeZone(details.farm.timezone);
  return { ...details, farm: { ...details.farm, timezone } };
}

export function buildFarmState(details: FarmDetails, boxes: Box[]): FarmState {
  const boxesById = new Map(boxes.map((box) => [box.id, box]));
  return { ...details, boxesById, layout: buildLayoutIndex(boxes) };
}

/** Applies a delta. Whatever it does not change keeps its object identity, `state` included. */
export function mergeDelta(state: FarmState, delta: Snapshot): FarmState {
  return replaceEqualDeep(state, { ...extractFarmDetails(delta), ...mergeBoxes(state, delta) });
}

function mergeBoxes(state: FarmState, delta: Snapshot): Pick<FarmState, 'boxesById' | 'layout'> {
  if (delta.boxes.length === 0 && delta.deletedBoxIds.length === 0) {
    return { boxesById: state.boxesById, layout: state.layout };
  }

  const boxesById = new Map(state.boxesById);
  for (const box of delta.boxes) boxesById.set(box.id, box);
  for (const boxId of delta.deletedBoxIds) boxesById.delete(boxId);

  const hasLayoutChanged =
    delta.deletedBoxIds.length > 0 ||
    delta.boxes.some((box) => {
      const previous = state.boxesById.get(box.id);
      return previous?.rowId !== box.rowId || previous.position !== box.position;
    });
  const layout = hasLayoutChanged ? buildLayoutIndex([...boxesById.values()]) : state.layout;
  return { boxesById, layout };
}

/** Lists the boxes of a row in order of position. */
export function listRowBoxes(state: FarmState, rowId: string): Box[] {
  const boxIds = state.layout.boxIdsByRowId.get(rowId) ?? [];
  return boxIds.flatMap((boxId) => state.boxesById.get(boxId) ?? []);
}

export function findById<Entity extends { id: string }>(entities: Entity[], id?: string) {
  return entities.find((entity) => entity.id === id);
}

export function listActive<Entity extends { archived: boolean }>(entities: Entity[]): Entity[] {
  return entities.filter((entity) => !entity.archived);
}

/** Returns the status that a newly stocked crab gets. */
export function findInitialStatus(statuses: CrabStatus[]): CrabStatus | undefined {
  return listActive(statuses)[0];
}

const stockedCountsByBoxes = new WeakMap<FarmState['boxesById'], number>();

/** Counts once for each change of the boxes, since every mounted tab shows the count. */
export function countStockedBoxes({ boxesById }: FarmState): number {
  let stockedCount = stockedCountsByBoxes.get(boxesById);
  if (stockedCount === undefined) {
    stockedCount = 0;
    for (const box of boxesById.values()) {
      if (box.crab) stockedCount += 1;
    }
    stockedCountsByBoxes.set(boxesById, stockedCount);
  }
  return stockedCount;
}

function buildLayoutIndex(boxes: Box[]): LayoutIndex {
  const boxesByRowId = new Map<string, Box[]>();
  const boxIdByQrToken = new Map<string, string>();
  for (const box of boxes) {
    const rowBoxes = boxesByRowId.get(box.rowId) ?? [];
    rowBoxes.push(box);
    boxesByRowId.set(box.rowId, rowBoxes);
    boxIdByQrToken.set(box.qrToken, box.id);
  }
  const boxIdsByRowId = new Map<string, string[]>();
  for (const [rowId, rowBoxes] of boxesByRowId) {
    rowBoxes.sort((left, right) => left.position - right.position);
    boxIdsByRowId.set(
      rowId,
      rowBoxes.map((box) => box.id),
    );
  }
  return { boxIdsByRowId, boxIdByQrToken };
}
