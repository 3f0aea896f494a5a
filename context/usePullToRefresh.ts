import { useState } from 'react';

import { useSession } from './SessionProvider';

/** Returns the props that make a scrolling view sync when it is pulled down. */
export function usePullToRefresh() {
  const { syncNow } = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function onRefresh() {
    setIsRefreshing(true);
    void syncNow().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, onRefresh };
}
