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

/** Applies a delta. Boxes that it does not list keep their object identity. */
export function mergeDelta(state: FarmState, delta: Snapshot): FarmState {
  const details = extractFarmDetails(delta);
  if (delta.boxes.length === 0 && delta.deletedBoxIds.length === 0) {
    return { ...details, boxesById: state.boxesById, layout: state.layout };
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
  return { ...details, boxesById, layout };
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

export function countStockedBoxes(state: FarmState): number {
  let stockedCount = 0;
  for (const box of state.boxesById.values()) {
    if (box.crab) stockedCount += 1;
  }
  return stockedCount;
}

function buildLayoutIndex(boxes: Box[]): LayoutIndex {
  const boxIdsByRowId = new Map<string, string[]>();
  const boxIdByQrToken = new Map<string, string>();
  for (const box of [...boxes].sort((left, right) => left.position - right.position)) {
    const rowBoxIds = boxIdsByRowId.get(box.rowId) ?? [];
    rowBoxIds.push(box.id);
    boxIdsByRowId.set(box.rowId, rowBoxIds);
    boxIdByQrToken.set(box.qrToken, box.id);
  }
  return { boxIdsByRowId, boxIdByQrToken };
}
