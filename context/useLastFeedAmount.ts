import { useFarmValue } from './useFarmValue';

/** Remembers the grams of the last feeding that this phone saved on the open farm. */
export function useLastFeedAmount() {
  const { value, setValue } = useFarmValue<number | null>('lastFeedAmountG', null);
  return {
    lastFeedAmountG: value ?? undefined,
    rememberFeedAmount: (amountG: number | undefined) => setValue(amountG ?? null),
  };
}
