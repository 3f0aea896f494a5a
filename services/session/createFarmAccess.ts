import type { FarmCache } from '@/services/sync/createFarmCache';
import type { SyncQueue } from '@/services/sync/createSyncQueue';
import type { Database } from '@/storage/createDatabase';
import { deleteOtherFarms } from '@/storage/deleteUserData';
import type { Farm } from '@/types/api';

import type { Account } from './createAccount';

type FarmAccessOptions = {
  database: Database;
  userId: string;
  account: Account;
  cache: FarmCache;
  queue: SyncQueue;
};

/** Keeps the phone's farms in step with the user's memberships. */
export function createFarmAccess({ database, userId, account, cache, queue }: FarmAccessOptions) {
  const listFarms = () => account.store.getState().farms ?? [];
  let departingFarmId: string | undefined;

  /** Removes the data of every farm that is not in `farms`; their pending items are rejected. */
  async function replaceFarms(farms: Farm[]) {
    const farmIds = farms.map((farm) => farm.id);
    const { openFarmId, revokedFarmName } = account.store.getState();
    const openFarm = cache.store.getState().state?.farm;
    const isOpenFarmKept = openFarmId !== undefined && farmIds.includes(openFarmId);
    const isRevoked = openFarm && !isOpenFarmKept && openFarm.id !== departingFarmId;

    const accountUpdate = account.update({
      farms,
      openFarmId: isOpenFarmKept ? openFarmId : undefined,
      revokedFarmName: isRevoked ? openFarm.name : revokedFarmName,
    });
    if (!isOpenFarmKept) cache.close();
    // The deletion is enqueued at once, so that no later read can reopen a closed farm.
    await Promise.all([
      accountUpdate,
      queue.reject((item) => (farmIds.includes(item.farmId) ? undefined : { code: 'not_member' })),
      database.write((connection) => deleteOtherFarms(connection, userId, farmIds)),
    ]);
  }

  const forgetFarm = (farmId: string) =>
    replaceFarms(listFarms().filter(({ id }) => id !== farmId));

  return {
    /** Rejects when the farm is not cached and cannot be downloaded. */
    async openFarm(farmId: string) {
      await cache.open(farmId);
      const farm = cache.store.getState().state?.farm;
      const isListed = listFarms().some(({ id }) => id === farmId);
      const farms = farm && !isListed ? [...listFarms(), farm] : listFarms();
      await account.update({ farms, openFarmId: farmId, revokedFarmName: undefined });
    },

    forgetFarm,

    /**
     * Runs a request by which the user leaves or deletes a farm, then forgets the farm. Its
     * WebSocket can close before the reply arrives, which must not count as a revocation.
     */
    async departFarm(farmId: string, sendRequest: () => Promise<void>) {
      departingFarmId = farmId;
      try {
        await sendRequest();
        await forgetFarm(farmId);
      } finally {
        departingFarmId = undefined;
      }
    },

    async refreshAccount() {
      const farmsAtRequest = account.store.getState().farms;
      const { user, farms } = await account.download();
      await account.update({ user });
      // The reply may predate a farm that was created or joined during the request.
      if (account.store.getState().farms === farmsAtRequest) await replaceFarms(farms);
    },
  };
}
