import { createStore } from 'zustand/vanilla';

import { ApiError } from '@/services/api/ApiError';
import type { ApiClient } from '@/services/api/createApiClient';
import type { ValueStore } from '@/storage/createValueStore';
import type { Farm, User } from '@/types/api';

const STORAGE_KEY = 'account';

/** `user` and `farms` are absent until they have been downloaded once. */
export type AccountState = {
  user?: User;
  farms?: Farm[];
  openFarmId?: string;
  /** The open farm that the user last lost access to, until another farm is opened. */
  revokedFarmName?: string;
};

export type Account = ReturnType<typeof createAccount>;

/** The signed-in user's profile and farm list, cached for use without a connection. */
export function createAccount(api: ApiClient, values: ValueStore) {
  const store = createStore<AccountState>(() => ({}));

  async function update(changes: AccountState) {
    store.setState(changes);
    await values.save(STORAGE_KEY, store.getState());
  }

  return {
    store,
    update,

    async load() {
      store.setState((await values.load<AccountState>(STORAGE_KEY)) ?? {});
    },

    async download(): Promise<{ user: User; farms: Farm[] }> {
      const [user, farms] = await Promise.all([api.get('/me', {}), api.get('/farms', {})]);
      if (!user.id || !Array.isArray(farms)) {
        throw new ApiError('unexpected_reply', 'replies are not a user and a farm list');
      }
      return { user, farms };
    },
  };
}
