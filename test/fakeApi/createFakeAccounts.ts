import { EARLIER_TIME, USER_ID } from '@/test/helpers/builders';
import type { TokenPair, User } from '@/types/api';

import { FakeApiError, type FakeRequest, type FakeTransport } from './createFakeTransport';

export const FIXED_CODE = '123456';
export const CREDENTIALS = { email: 'owner@example.com', password: 'correct horse' };

type FakeAccount = { user: User; password: string; isVerified: boolean };

/** Accounts and tokens. One verified account exists, with `CREDENTIALS`. */
export function createFakeAccounts() {
  const accounts: FakeAccount[] = [];
  const accountByAccessToken = new Map<string | undefined, FakeAccount>();
  const accountByRefreshToken = new Map<string, FakeAccount>();
  let tokenCount = 0;

  function addAccount({ email, password }: typeof CREDENTIALS, isVerified = true) {
    const id = accounts.length === 0 ? USER_ID : `user-${accounts.length + 1}`;
    const user: User = { id, email, displayName: 'Owner', language: 'en', createdAt: EARLIER_TIME };
    accounts.unshift({ user, password, isVerified });
  }

  const findAccount = (email: string) => accounts.find(({ user }) => user.email === email);

  function issueTokens(account: FakeAccount): TokenPair {
    tokenCount += 1;
    const claims = { sub: account.user.id, exp: 4_000_000_000, jti: tokenCount };
    const accessToken = `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
    const refreshToken = `refresh-${tokenCount}`;
    accountByAccessToken.set(accessToken, account);
    accountByRefreshToken.set(refreshToken, account);
    return { accessToken, refreshToken };
  }

  function getCaller({ accessToken }: { accessToken?: string }): FakeAccount {
    const account = accountByAccessToken.get(accessToken);
    if (!account) throw new FakeApiError('unauthorized');
    return account;
  }

  function redeemCode({ email, code }: { email: string; code: string }): FakeAccount {
    const account = findAccount(email);
    if (account && code === FIXED_CODE) return Object.assign(account, { isVerified: true });
    throw new FakeApiError('validation_failed', [{ field: 'code', code: 'invalid_code' }]);
  }

  function addRoutes({ handle }: FakeTransport) {
    handle('post', '/auth/signup', ({ body }) => addAccount(body, false));
    handle('post', '/auth/verify', ({ body }) => void redeemCode(body));
    handle('post', '/auth/resend-code', () => undefined);
    handle('post', '/auth/password-reset-code', () => undefined);
    handle('post', '/auth/password-reset', ({ body }) => {
      redeemCode(body).password = body.password;
    });
    handle('post', '/auth/login', ({ body }) => {
      const account = findAccount(body.email);
      if (account?.password !== body.password) throw new FakeApiError('invalid_credentials');
      if (!account.isVerified) throw new FakeApiError('unverified');
      return issueTokens(account);
    });
    handle('post', '/auth/refresh', ({ body }) => {
      const account = accountByRefreshToken.get(body.refreshToken);
      if (!account) throw new FakeApiError('unauthorized');
      return issueTokens(account);
    });
    handle(
      'post',
      '/auth/logout',
      ({ body }) => void accountByRefreshToken.delete(body.refreshToken),
    );
    handle('get', '/me', (request) => getCaller(request).user);
    handle('patch', '/me', (request) => Object.assign(getCaller(request).user, request.body));
  }

  addAccount(CREDENTIALS);

  return {
    addRoutes,
    addAccount,
    authorize(request: FakeRequest) {
      if (!request.route.startsWith('/auth/')) getCaller(request);
    },
    expireAccessTokens: () => accountByAccessToken.clear(),
    revokeSessions() {
      accountByAccessToken.clear();
      accountByRefreshToken.clear();
    },
  };
}
