import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount, useIsOffline, useSession } from '@/context/SessionProvider';
import { useLanguage } from '@/context/usePreferences';
import type { Farm, FarmInput } from '@/types/api';

/** Lists the user's farms from the cache, and reloads them on mount and on reconnecting. */
export function useFarmList() {
  const session = useSession();
  const { farms } = useAccount();
  const isOffline = useIsOffline();
  const openFarm = useStore(session.farmStore, ({ state }) => state?.farm);

  const refresh = useQuery({
    queryKey: ['account', { isOffline }],
    queryFn: () => session.refreshAccount().then(() => null),
  });

  return {
    // The open farm's snapshot is more recent than the list.
    farms: farms?.map((farm) => (farm.id === openFarm?.id ? openFarm : farm)),
    openFarmId: openFarm?.id,
    error: refresh.error,
    isReloading: refresh.isFetching,
    reload: refresh.refetch,
  };
}

/** The requests that add a farm to the user's list. */
export function useFarmAddition() {
  const { api, accountStore, updateAccount } = useSession();
  const language = useLanguage();

  async function addToList(farm: Farm): Promise<Farm> {
    const otherFarms = accountStore.getState().farms?.filter(({ id }) => id !== farm.id) ?? [];
    await updateAccount({ farms: [...otherFarms, farm] });
    return farm;
  }

  return {
    createFarm: (input: FarmInput) =>
      api.post('/farms', { body: { ...input, language } }).then(addToList),
    joinFarm: (code: string) => api.post('/invite-acceptances', { body: { code } }).then(addToList),
  };
}
