import { randomInt } from 'node:crypto';

import createClient from 'openapi-fetch';

import type { paths } from '@/types/api';

export type ApiClient = ReturnType<typeof createApiClient>;

/** Returns a private address for X-Forwarded-For, so that clients share no rate limit. */
export function createClientAddress(): string {
  return `10.${randomInt(256)}.${randomInt(256)}.${randomInt(1, 255)}`;
}

/** Creates a client typed by the OpenAPI file. Its calls reject on any status but 2xx. */
export function createApiClient(apiUrl: string, accessToken?: string) {
  const client = createClient<paths>({
    baseUrl: apiUrl,
    headers: {
      'X-Forwarded-For': createClientAddress(),
      Authorization: accessToken && `Bearer ${accessToken}`,
    },
  });
  client.use({
    async onResponse({ request, response }) {
      if (!response.ok) {
        const body = (await response.text()).slice(0, 2000);
        throw new Error(`${request.method} ${request.url} returned ${response.status}: ${body}`);
      }
    },
  });
  return client;
}

export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) {
    throw new Error('response has no body');
  }
  return data;
}
