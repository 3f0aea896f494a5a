import { jwtDecode } from 'jwt-decode';

import { ApiError, hasErrorCode } from '@/services/api/ApiError';
import type { ApiClient } from '@/services/api/createApiClient';
import type { TokenStore } from '@/services/device/DeviceServices';
import type { ServerClock } from '@/services/sync/createServerClock';
import type { TokenPair } from '@/types/api';

const REFRESH_MARGIN_MS = 60_000;

type TokenManagerOptions = {
  initialTokens: TokenPair;
  publicApi: ApiClient;
  tokenStore: TokenStore;
  clock: ServerClock;
  /** Called when the server refuses the refresh token. */
  onRevoked(): void;
};

export type TokenManager = ReturnType<typeof createTokenManager>;

/** Holds the tokens of one sign-in, so that no request can be sent with another user's. */
export function createTokenManager(options: TokenManagerOptions) {
  const { publicApi, tokenStore, clock, onRevoked } = options;
  let tokens = options.initialTokens;
  let isClosed = false;
  let activeRefresh: Promise<string> | undefined;

  function assertOpen() {
    if (isClosed) throw new ApiError('unauthorized', 'session is closed');
  }

  async function rotateTokens(): Promise<string> {
    try {
      const body = { refreshToken: tokens.refreshToken };
      const nextTokens = assertTokenPair(await publicApi.post('/auth/refresh', { body }));
      assertOpen();
      // Using the new pair invalidates the old one, so it is stored first.
      await tokenStore.save(nextTokens);
      tokens = nextTokens;
      return tokens.accessToken;
    } catch (error) {
      if (!isClosed && hasErrorCode(error, 'unauthorized')) onRevoked();
      throw error;
    } finally {
      activeRefresh = undefined;
    }
  }

  async function replaceAccessToken(refusedToken: string): Promise<string> {
    assertOpen();
    if (refusedToken !== tokens.accessToken) return tokens.accessToken;
    activeRefresh ??= rotateTokens();
    return activeRefresh;
  }

  async function getAccessToken(): Promise<string> {
    assertOpen();
    const { accessToken } = tokens;
    const expiresAtMs = (jwtDecode(accessToken).exp ?? 0) * 1000;
    const isExpiring = expiresAtMs - clock.getNow().getTime() < REFRESH_MARGIN_MS;
    return isExpiring ? replaceAccessToken(accessToken) : accessToken;
  }

  return {
    getAccessToken,
    replaceAccessToken,
    getRefreshToken: () => tokens.refreshToken,
    close() {
      isClosed = true;
    },
  };
}

export function assertTokenPair(reply: Partial<TokenPair>): TokenPair {
  const { accessToken, refreshToken } = reply;
  if (!accessToken || !refreshToken) {
    throw new ApiError('unexpected_reply', 'reply has no accessToken and refreshToken');
  }
  return { accessToken, refreshToken };
}

export function decodeUserId(tokens: TokenPair): string {
  const { sub } = jwtDecode(tokens.accessToken);
  if (!sub) throw new ApiError('unexpected_reply', 'accessToken has no sub claim');
  return sub;
}
