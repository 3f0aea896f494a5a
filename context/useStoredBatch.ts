import { useState } from 'react';

import {
  countExceptions,
  isBatchStale,
  type BatchChoices,
  type BatchTarget,
  type StoredBatch,
} from '@/domain/dailyWork/batchEntry';

import { useServices } from './ServicesProvider';
import { useFarmValue } from './useFarmValue';

const NO_BATCHES: StoredBatch[] = [];
const NO_CHOICES: BatchChoices = { exceptionsByCrabId: {}, repeatsFeeding: false };

/** The unconfirmed batches that this phone holds for the open farm. */
export function useStoredBatches() {
  return useFarmValue('storedBatches', NO_BATCHES);
}

/** One row's unconfirmed batch, stored on every change. A stale one applies only once restored. */
export function useStoredBatch({ rowId, activityType }: BatchTarget) {
  const { clock } = useServices();
  const { value: batches, setValue, isLoading } = useStoredBatches();
  // A batch does not become stale while its screen is open.
  const [openedAt] = useState(clock.getNow);
  const stored = batches.find(
    (batch) => batch.rowId === rowId && batch.activityType === activityType,
  );
  const isStale = stored !== undefined && isBatchStale(stored, openedAt);

  function saveChoices({ exceptionsByCrabId, repeatsFeeding }: BatchChoices) {
    const others = batches.filter((batch) => batch !== stored);
    const updatedAt = clock.getNow().toISOString();
    const batch = { rowId, activityType, exceptionsByCrabId, repeatsFeeding, updatedAt };
    setValue(repeatsFeeding || countExceptions(batch) > 0 ? [...others, batch] : others);
  }

  return {
    isLoading,
    choices: stored && !isStale ? stored : NO_CHOICES,
    staleBatch: isStale && countExceptions(stored) > 0 ? stored : undefined,
    saveChoices,
    clearChoices: () => saveChoices(NO_CHOICES),
  };
}
