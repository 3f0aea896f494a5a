import { useFarm } from '@/context/FarmProvider';
import { useServices } from '@/context/ServicesProvider';
import { useSession } from '@/context/SessionProvider';
import { useFarmDay } from '@/context/useFarmDay';
import { useLastFeedAmount } from '@/context/useLastFeedAmount';
import { useStoredBatch } from '@/context/useStoredBatch';
import {
  applyException,
  buildBatchDrafts,
  countExceptions,
  listBatchEntries,
  type BatchException,
  type BatchTarget,
} from '@/domain/dailyWork/batchEntry';
import { isFedSince } from '@/domain/dailyWork/feeding';
import { i18n } from '@/locales/i18n';
import type { Crab } from '@/types/api';

export type Batch = ReturnType<typeof useBatch>;

/** Combines a row's stored choices with the crabs that it holds now. */
export function useBatch(target: BatchTarget) {
  const state = useFarm();
  const session = useSession();
  const { haptics } = useServices().device;
  const { today, dayStartMs } = useFarmDay();
  const { lastFeedAmountG } = useLastFeedAmount();
  const stored = useStoredBatch(target);
  const { choices } = stored;

  const entries = listBatchEntries(state, { ...choices, ...target }, dayStartMs);
  const drafts = buildBatchDrafts(entries, {
    activityType: target.activityType,
    feedAmountG: lastFeedAmountG,
    notEatingSymptom: findNotEatingSymptom(state.symptoms),
    today,
  });

  return {
    ...stored,
    entries,
    hasDrafts: drafts.length > 0,
    activityCount: entries.filter(({ exclusion }) => !exclusion).length,
    fedCrabs: entries.map(({ crab }) => crab).filter((crab) => isFedSince(crab, dayStartMs)),
    voidExceptionCount:
      countExceptions(choices) - entries.filter(({ exception }) => exception).length,

    setException(crab: Crab, exception: BatchException | undefined) {
      stored.saveChoices(applyException(choices, crab, exception));
    },

    async save() {
      await session.saveItems(drafts);
      stored.clearChoices();
      haptics.signalSuccess();
    },
  };
}

/** Prefers the farm's own entry, which may be in another language than this phone's. */
function findNotEatingSymptom(symptoms: string[]): string {
  const key = 'rounds.exceptions.notEating';
  const translations: string[] = Object.keys(i18n.store.data).map((lng) => i18n.t(key, { lng }));
  return symptoms.find((symptom) => translations.includes(symptom)) ?? i18n.t(key);
}
