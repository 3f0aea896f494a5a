import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useFarm } from './FarmProvider';
import { useSession } from './SessionProvider';

/** State that this phone remembers for the user and the open farm, such as a choice of view. */
export function useFarmValue<Value>(key: string, defaultValue: Value) {
  const session = useSession();
  const farmId = useFarm().farm.id;
  const values = session.getFarmValues(farmId);
  const queryClient = useQueryClient();
  // Outside the farm's query key, so that a sync does not read the value again.
  const queryKey = ['farmValue', farmId, key];
  const { data, isPending } = useQuery({
    queryKey,
    queryFn: async () => (await values.load<Value>(key)) ?? null,
    staleTime: Infinity,
    gcTime: 0,
  });

  function setValue(value: Value) {
    queryClient.setQueryData(queryKey, value);
    // The choice still applies until the screen closes, so a storage failure is not reported.
    values.save(key, value).catch(() => undefined);
  }

  return { value: data ?? defaultValue, setValue, isLoading: isPending };
}
