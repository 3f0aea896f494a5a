import { useState } from 'react';
import { useQueryClient } from '@tanstack/react-query';

import { buildFarmQueryKey } from './FarmProvider';
import { useSession } from './SessionProvider';

/** Returns the props that make a scrolling view sync, and reload its queries, when it is pulled. */
export function usePullToRefresh() {
  const { syncNow, farmStore } = useSession();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function onRefresh() {
    const farmId = farmStore.getState().state?.farm.id;
    if (farmId) void queryClient.invalidateQueries({ queryKey: buildFarmQueryKey(farmId) });
    setIsRefreshing(true);
    void syncNow().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, onRefresh };
}
