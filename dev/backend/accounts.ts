import { randomUUID } from 'node:crypto';

import type { SignInRequest, SignUpRequest } from '@/types/api';

import { createApiClient, getData } from './apiClient';
import type { MailInbox } from './mailInbox';

export type Backend = { apiUrl: string; inbox: MailInbox };

export type Account = Awaited<ReturnType<typeof createAccount>>;

export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export function signIn(apiUrl: string, { email, password }: SignInRequest) {
  return getData(createApiClient(apiUrl).POST('/auth/login', { body: { email, password } }));
}

/** Signs up, verifies with the mailed code and signs in. */
export async function createAccount(
  { apiUrl, inbox }: Backend,
  overrides: Partial<SignUpRequest> = {},
) {
  const body = {
    email: createEmailAddress(),
    password: randomUUID(),
    displayName: 'Owner',
    ...overrides,
  };
  const anonymousApi = createApiClient(apiUrl);
  await anonymousApi.POST('/auth/signup', { body });
  const code = await inbox.takeCode(body.email);
  await anonymousApi.POST('/auth/verify', { body: { email: body.email, code } });
  return signInAccount(apiUrl, body);
}

/** Returns an existing account with its tokens and a client that sends them. */
export async function signInAccount(apiUrl: string, credentials: SignInRequest) {
  const tokens = await signIn(apiUrl, credentials);
  const api = createApiClient(apiUrl, tokens.accessToken);
  const user = await getData(api.GET('/me'));
  return { ...user, password: credentials.password, tokens, api };
}
