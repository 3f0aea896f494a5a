import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';

import type { FarmClient } from '@/dev/backend/FarmClient';
import type { TemporaryBackend } from '@/dev/backend/temporaryBackend';

import { expect, test } from './support/fixtures';

const MEBIBYTE = 2 ** 20;
const MAX_RESIDENT_MEBIBYTES = 100;
const FILLER_BYTE_COUNT = 4 * MEBIBYTE - 1000;
const SOCKET_COUNT = 500;

const fillBody = (text: string) => text.repeat(FILLER_BYTE_COUNT / Buffer.byteLength(text));

/** Values of `items` that keep the body just within its limit. */
const OVERSIZED_ITEMS: Record<string, { buildJson(): string; expectedStatus: number }> = {
  'a million items': { buildJson: () => `[${fillBody('{},')}{}]`, expectedStatus: 422 },
  'deep nesting': { buildJson: () => fillBody('['), expectedStatus: 400 },
  'many properties': { buildJson: () => `[{${fillBody('"a":1,')}"a":1}]`, expectedStatus: 422 },
  'a long id': { buildJson: () => `[{"id":"${fillBody('<')}"}]`, expectedStatus: 422 },
  'a long time': { buildJson: () => `[{"at":"${fillBody('\u0080')}"}]`, expectedStatus: 422 },
  'a long title': { buildJson: () => `[{"title":"${fillBody('\u0301')}"}]`, expectedStatus: 422 },
};

/** Go returns freed memory over minutes, so just after a request this is close to the peak. */
function getResidentMebibytes(backend: TemporaryBackend): number {
  const args = ['-o', 'rss=', '-p', String(backend.getServer().child.pid)];
  const mebibytes = Math.round(Number(execFileSync('ps', args, { encoding: 'utf8' })) / 1024);
  test.info().annotations.push({ type: 'residentMebibytes', description: String(mebibytes) });
  return mebibytes;
}

async function postIssues(
  { apiUrl }: TemporaryBackend,
  farm: FarmClient,
  body: string,
  declaredByteCount = Buffer.byteLength(body),
) {
  const headers = {
    Authorization: `Bearer ${farm.account.tokens.accessToken}`,
    'Content-Length': declaredByteCount,
  };
  const outgoing = request(`${apiUrl}/issues`, { method: 'POST', headers, agent: false });
  // The server closes the connection on the rest of a body that it has refused.
  outgoing.on('error', () => undefined).write(body);
  const [reply]: IncomingMessage[] = await once(outgoing, 'response');
  outgoing.destroy();
  return reply?.statusCode;
}

/** Sends the handshake of an Android phone as nginx forwards it, with `upgrade` in lower case. */
async function openProxiedSocket({ apiUrl }: TemporaryBackend, farm: FarmClient): Promise<Socket> {
  const headers = {
    Connection: 'upgrade',
    Upgrade: 'websocket',
    'Accept-Encoding': 'gzip',
    'Sec-WebSocket-Version': '13',
    'Sec-WebSocket-Key': Buffer.alloc(16).toString('base64'),
    'Sec-WebSocket-Protocol': `bearer, ${farm.account.tokens.accessToken}`,
  };
  const outgoing = request(`${apiUrl}/farms/${farm.id}/live`, { headers, agent: false }).end();
  const [, socket] = await once(outgoing, 'upgrade');
  return socket;
}

test('a 1 GiB body is refused before the rest of it is sent', async ({ backend, farm }) => {
  const actualStatus = await postIssues(
    backend,
    farm,
    ' '.repeat(4 * MEBIBYTE + 1),
    1024 * MEBIBYTE,
  );

  expect(actualStatus).toBe(413);
});

test('oversized input is refused within the memory cap', async ({ backend, farm }) => {
  for (const [name, { buildJson, expectedStatus }] of Object.entries(OVERSIZED_ITEMS)) {
    const actualStatus = await postIssues(
      backend,
      farm,
      `{"farmId":"${farm.id}","items":${buildJson()}}`,
    );

    expect(actualStatus, name).toBe(expectedStatus);
    expect(getResidentMebibytes(backend), name).toBeLessThan(MAX_RESIDENT_MEBIBYTES);
  }
});

test('WebSockets behind a proxy stay within the memory cap', async ({ backend, farm }) => {
  const sockets: Socket[] = [];
  for (let index = 0; index < SOCKET_COUNT; index += 1) {
    // A compressed reply between handshakes, as phones that start produce.
    await farm.api.GET('/me');
    sockets.push(await openProxiedSocket(backend, farm));
  }

  const actual = getResidentMebibytes(backend);
  for (const socket of sockets) socket.destroy();

  expect(actual).toBeLessThan(MAX_RESIDENT_MEBIBYTES);
});
