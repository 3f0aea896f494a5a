import type { Box, Snapshot } from './api';

/** The parts of a snapshot that every reply holds in full. */
export type FarmDetails = Omit<Snapshot, 'boxes' | 'deletedBoxIds' | 'isFull' | 'serverTime'>;

/** Indexes that keep their identity until a box is added, moved or deleted. */
export type LayoutIndex = {
  /** Box ids in order of position. A row without boxes has no entry. */
  boxIdsByRowId: ReadonlyMap<string, string[]>;
  boxIdByQrToken: ReadonlyMap<string, string>;
};

export type FarmState = FarmDetails & {
  boxesById: ReadonlyMap<string, Box>;
  layout: LayoutIndex;
};
