import { listRowBoxes } from '@/domain/farmState';
import type { Box } from '@/types/api';
import type { FarmState, LayoutIndex } from '@/types/farm';

/** A group of boxes under one header. In a list of rows, `id` is the row's id. */
export type BoxSection = { id: string; boxIds: string[] };

export const ALL_BOXES = 'all';
export const EMPTY_BOXES = 'empty';

/** `ALL_BOXES`, `EMPTY_BOXES` or a status id. */
export type BoxFilter = string;

export function matchesFilter(box: Box, filter: BoxFilter): boolean {
  return filter === ALL_BOXES || filter === getBoxFilter(box);
}

/** Counts the boxes that each filter matches. A filter without a match has no entry. */
export function countBoxesByFilter(boxesById: FarmState['boxesById']): Map<BoxFilter, number> {
  const counts = new Map([[ALL_BOXES, boxesById.size]]);
  for (const box of boxesById.values()) {
    const filter = getBoxFilter(box);
    counts.set(filter, (counts.get(filter) ?? 0) + 1);
  }
  return counts;
}

export function getRowSection(layout: LayoutIndex, rowId: string): BoxSection {
  return { id: rowId, boxIds: layout.boxIdsByRowId.get(rowId) ?? [] };
}

/** Lists one section for each row, including rows without boxes. */
export function listRowSections({ rows, layout }: Pick<FarmState, 'rows' | 'layout'>) {
  return rows.map(({ id }) => getRowSection(layout, id));
}

/** Lists one section for each row that has a box for which `isIncluded` is true. */
export function filterRowSections(state: FarmState, isIncluded: (box: Box) => boolean) {
  return state.rows.flatMap(({ id }): BoxSection[] => {
    const boxes = listRowBoxes(state, id).filter(isIncluded);
    return boxes.length > 0 ? [{ id, boxIds: boxes.map((box) => box.id) }] : [];
  });
}

/** Lists every box, by row and then by position. */
export function listFarmBoxes(state: FarmState): Box[] {
  return state.rows.flatMap((row) => listRowBoxes(state, row.id));
}

export function summarizeRow(state: FarmState, rowId: string) {
  const boxes = listRowBoxes(state, rowId);
  const crabs = boxes.flatMap((box) => box.crab ?? []);
  return {
    boxCount: boxes.length,
    stockedCount: crabs.length,
    issueCount: crabs.reduce((sum, crab) => sum + (crab.openIssues?.length ?? 0), 0),
  };
}

function getBoxFilter(box: Box): BoxFilter {
  return box.crab?.statusId ?? EMPTY_BOXES;
}
