import { findById, listActive, listRowBoxes } from '@/domain/farmState';
import { HOUR_MS } from '@/domain/farmTime';
import type { Box, Crab, CrabStatus, Row } from '@/types/api';
import type { FarmState } from '@/types/farm';
import type { ItemDraft } from '@/types/queue';

import { isFedSince } from './feeding';

/** Shorter than the three to four hours between two checks of a row. */
const RESUME_WINDOW_MS = 2 * HOUR_MS;

export type BatchActivityType = 'feeding' | 'moult_check';

export type BatchException =
  | { kind: 'skip' }
  | { kind: 'notEating' }
  | { kind: 'dead'; cause?: string }
  | { kind: 'status'; statusId: string; markedAt: string };

export type BatchTarget = { rowId: string; activityType: BatchActivityType };

export type BatchChoices = {
  exceptionsByCrabId: Record<string, BatchException>;
  /** Feeds the crabs that were already fed today, too. */
  repeatsFeeding: boolean;
};

/** An unconfirmed batch, as the phone stores it. */
export type StoredBatch = BatchTarget & BatchChoices & { updatedAt: string };

/** What a batch records for one crab. */
export type BatchEntry = {
  box: Box;
  crab: Crab;
  exception?: BatchException;
  /** The reason why the crab gets no activity. */
  exclusion?: 'exception' | 'notAlive' | 'alreadyFed';
};

export function isBatchStale({ updatedAt }: StoredBatch, now: Date): boolean {
  return now.getTime() - Date.parse(updatedAt) > RESUME_WINDOW_MS;
}

export function countExceptions({ exceptionsByCrabId }: BatchChoices): number {
  return Object.keys(exceptionsByCrabId).length;
}

/** Sets the crab's exception, or clears it when `exception` is undefined. */
export function applyException(
  choices: BatchChoices,
  crab: Crab,
  exception: BatchException | undefined,
): BatchChoices {
  const others = Object.entries(choices.exceptionsByCrabId).filter(
    ([crabId]) => crabId !== crab.id && crabId !== crab.previousCrabId,
  );
  const entries = exception ? [...others, [crab.id, exception] as const] : others;
  return { ...choices, exceptionsByCrabId: Object.fromEntries(entries) };
}

/** Lists an entry for each crab that is in the row now. */
export function listBatchEntries(
  state: FarmState,
  batch: BatchTarget & BatchChoices,
  dayStartMs: number,
): BatchEntry[] {
  const activeStatuses = listActive(state.statuses);

  function findExclusion(crab: Crab, exception?: BatchException): BatchEntry['exclusion'] {
    if (exception?.kind === 'skip' || exception?.kind === 'dead') return 'exception';
    if (batch.activityType !== 'feeding') return undefined;
    if (exception?.kind === 'notEating') return 'exception';
    const statusId = exception?.statusId ?? crab.statusId;
    if (!findById(state.statuses, statusId)?.countsAlive) return 'notAlive';
    return !batch.repeatsFeeding && isFedSince(crab, dayStartMs) ? 'alreadyFed' : undefined;
  }

  return listRowBoxes(state, batch.rowId).flatMap((box) => {
    const { crab } = box;
    if (!crab) return [];
    const exception = findException(batch, crab, activeStatuses);
    return [{ box, crab, exception, exclusion: findExclusion(crab, exception) }];
  });
}

type DraftOptions = {
  activityType: BatchActivityType;
  feedAmountG?: number;
  notEatingSymptom: string;
  today: string;
};

/** Returns the drafts grouped by kind, since one request carries consecutive items of one kind. */
export function buildBatchDrafts(entries: BatchEntry[], options: DraftOptions): ItemDraft[] {
  const type = options.activityType;
  const value = type === 'feeding' ? options.feedAmountG : undefined;
  const activities = entries
    .filter(({ exclusion }) => !exclusion)
    .map(({ box, crab }): ItemDraft => {
      return { kind: 'activity', boxId: box.id, payload: { crabId: crab.id, type, value } };
    });
  const exceptions = entries.flatMap((entry) => buildExceptionDraft(entry, options) ?? []);
  return [...activities, ...exceptions.sort((left, right) => left.kind.localeCompare(right.kind))];
}

/** Returns the first row after `rowId` in which a batch has a crab to record. */
export function findNextRow(
  state: FarmState,
  { rowId, activityType }: BatchTarget,
  dayStartMs: number,
): Row | undefined {
  const laterRows = state.rows.slice(state.rows.findIndex(({ id }) => id === rowId) + 1);
  return laterRows.find(({ id }) => {
    const batch = { rowId: id, activityType, exceptionsByCrabId: {}, repeatsFeeding: false };
    return listBatchEntries(state, batch, dayStartMs).some(({ exclusion }) => !exclusion);
  });
}

/** An exception follows its crab through a transfer. One that names a retired status is void. */
function findException(choices: BatchChoices, crab: Crab, activeStatuses: CrabStatus[]) {
  const { exceptionsByCrabId } = choices;
  const exception = exceptionsByCrabId[crab.id] ?? exceptionsByCrabId[crab.previousCrabId ?? ''];
  const isVoid = exception?.kind === 'status' && !findById(activeStatuses, exception.statusId);
  return isVoid ? undefined : exception;
}

function buildExceptionDraft(
  { box: { id: boxId }, crab, exception }: BatchEntry,
  { notEatingSymptom: symptom, today }: DraftOptions,
): ItemDraft | undefined {
  const crabId = crab.id;
  switch (exception?.kind) {
    case 'status': {
      const { statusId, markedAt } = exception;
      if (statusId === crab.statusId) return undefined;
      // A time limit runs from when the crab was seen, unless its status has changed since then.
      const at = Date.parse(markedAt) > Date.parse(crab.statusAt) ? markedAt : undefined;
      return { kind: 'statusEvent', boxId, at, payload: { crabId, statusId } };
    }
    case 'notEating': {
      if (crab.openIssues?.some((issue) => issue.symptom === symptom)) return undefined;
      const fields = { title: symptom, symptom, severity: 'low', startedAt: today } as const;
      return { kind: 'issue', boxId, payload: { ...fields, crabId } };
    }
    case 'dead':
      return { kind: 'removal', boxId, payload: { crabId, state: 'dead', cause: exception.cause } };
    default:
      return undefined;
  }
}
