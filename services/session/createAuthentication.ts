import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@/services/api/createApiClient';
import { createValueStore } from '@/storage/createValueStore';
import { deleteUserData } from '@/storage/deleteUserData';
import type { SignInRequest, TokenPair } from '@/types/api';

import { createSession, type Session, type SessionDependencies } from './createSession';
import { assertTokenPair, createTokenManager, decodeUserId } from './createTokenManager';

/** Set while signed in. The keychain can outlive a reinstall on iOS, but this value cannot. */
const SIGNED_IN_KEY = 'isSignedIn';

type AuthenticationState = {
  session?: Session;
  /** Set when the server ended the last sign-in, until the next one. */
  revokedSignIn?: { email?: string };
};

/** Starts and ends sessions. A user's queue and cache stay on the phone between them. */
export function createAuthentication(dependencies: SessionDependencies, publicApi: ApiClient) {
  const { device, database, clock } = dependencies;
  const { tokenStore } = device;
  const values = createValueStore(database);
  const store = createStore<AuthenticationState>(() => ({}));

  async function startSession(initialTokens: TokenPair) {
    const tokens = createTokenManager({ initialTokens, publicApi, tokenStore, clock, onRevoked });
    const session = createSession(dependencies, decodeUserId(initialTokens), tokens);
    await session.start();
    store.getState().session?.stop();
    store.setState({ session, revokedSignIn: undefined });
  }

  async function endSession(revokedSignIn?: AuthenticationState['revokedSignIn']) {
    store.getState().session?.stop();
    store.setState({ session: undefined, revokedSignIn });
    // Either deletion alone prevents a restore of the session.
    await Promise.allSettled([tokenStore.clear(), values.remove(SIGNED_IN_KEY)]);
  }

  function onRevoked() {
    void endSession({ email: store.getState().session?.accountStore.getState().user?.email });
  }

  return {
    store,

    async restoreSession() {
      if (!(await values.load<boolean>(SIGNED_IN_KEY))) return tokenStore.clear();
      const tokens = await tokenStore.load();
      if (tokens) await startSession(tokens);
    },

    async signIn(credentials: SignInRequest) {
      const tokens = assertTokenPair(await publicApi.post('/auth/login', { body: credentials }));
      await tokenStore.save(tokens);
      await values.save(SIGNED_IN_KEY, true);
      await startSession(tokens);
    },

    /** Works without a connection; the server's session then expires by itself. */
    async signOut() {
      const refreshToken = store.getState().session?.getRefreshToken();
      await endSession();
      if (refreshToken) {
        publicApi.post('/auth/logout', { body: { refreshToken } }).catch(() => undefined);
      }
    },

    async deleteAccount(session: Session, password: string) {
      await session.api.post('/me/deletion', { body: { password } });
      await endSession();
      await database.write((connection) => deleteUserData(connection, session.userId));
    },
  };
}
