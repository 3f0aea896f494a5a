import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useRef, type ReactNode } from 'react';

import type { FarmState } from '@/types/farm';

import { useIsOffline } from './SessionProvider';
import { useRequiredContext } from './useRequiredContext';

const FarmContext = createContext<FarmState | undefined>(undefined);

type Props = { state: FarmState; children: ReactNode };

export function FarmProvider({ state, children }: Props) {
  useQueryRefresh(state);
  return <FarmContext value={state}>{children}</FarmContext>;
}

/** Returns the open farm: its cached snapshot with the queue's items applied. */
export function useFarm(): FarmState {
  return useRequiredContext(FarmContext, 'FarmProvider');
}

export function useIsOwner(): boolean {
  return useFarm().farm.role === 'owner';
}

export function buildFarmQueryKey(farmId: string, key: readonly unknown[] = []) {
  return ['farm', farmId, ...key];
}

/** Refetches the farm's mounted queries when it changes, and when the connection returns. */
function useQueryRefresh({ farm, revision }: FarmState) {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const isMounted = useRef(false);

  useEffect(() => {
    if (isMounted.current && !isOffline) {
      // On a busy farm, restarting a slow request at each change would never let it finish.
      const options = { cancelRefetch: false };
      void queryClient.invalidateQueries({ queryKey: buildFarmQueryKey(farm.id) }, options);
    }
    isMounted.current = true;
  }, [queryClient, farm.id, revision, isOffline]);

  useEffect(
    () => () => queryClient.removeQueries({ queryKey: buildFarmQueryKey(farm.id) }),
    [queryClient, farm.id],
  );
}
