import { useQuery, useQueryClient } from '@tanstack/react-query';

import { buildFarmQueryKey, useFarm } from './FarmProvider';
import { useSession } from './SessionProvider';

const STORAGE_KEY = 'lastFeedAmountG';

/** Remembers the grams of the last feeding that this phone saved on the open farm. */
export function useLastFeedAmount() {
  const farmId = useFarm().farm.id;
  const values = useSession().getFarmValues(farmId);
  const queryClient = useQueryClient();
  const queryKey = buildFarmQueryKey(farmId, [STORAGE_KEY]);
  const { data } = useQuery({
    queryKey,
    queryFn: async () => (await values.load<number | null>(STORAGE_KEY)) ?? null,
    staleTime: Infinity,
  });

  function rememberFeedAmount(amountG: number | undefined) {
    queryClient.setQueryData(queryKey, amountG ?? null);
    // The feeding is already stored, so losing its default is not a failed save.
    values.save(STORAGE_KEY, amountG ?? null).catch(() => undefined);
  }

  return { lastFeedAmountG: data ?? undefined, rememberFeedAmount };
}
