import { Client } from 'pg';

import { createApiClient } from '@/dev/backend/apiClient';
import { startApiServer } from '@/dev/backend/apiServer';
import { FarmClient } from '@/dev/backend/FarmClient';
import { startMailInbox } from '@/dev/backend/mailInbox';
import type { TemporaryBackend } from '@/dev/backend/temporaryBackend';
import { waitUntil } from '@/dev/backend/waitUntil';

import { expect, test } from './support/fixtures';
import { queryDatabase } from './support/queryDatabase';
import type { Cluster } from './support/startCluster';

const WRITER_COUNT = 4;
const BATCH_SIZE = 20;
const BATCH_COUNT_PER_PHASE = 10;

type Outage = (processes: { backend: TemporaryBackend; cluster: Cluster }) => Promise<void>;

const OUTAGES: Record<string, Outage> = {
  'the server is killed': ({ backend }) => backend.restartServer('SIGKILL'),
  'PostgreSQL crashes': ({ cluster }) => cluster.crashAndRestart(),
};

/** Writes batches concurrently before, during and after `causeOutage`, without retries. */
async function writeThroughOutage(farm: FarmClient, causeOutage: () => Promise<void>) {
  const note = { type: 'note', boxId: (await farm.getBox('A-001')).id, text: 'Lid' } as const;
  const acknowledgedIds: string[] = [];
  let targetIdCount = Infinity;
  const writers = Array.from({ length: WRITER_COUNT }, () =>
    waitUntil('the writes after the outage', async () => {
      const batch = Array.from({ length: BATCH_SIZE }, () => note);
      acknowledgedIds.push(...(await farm.sendItems('/activities', batch).catch(() => [])));
      return acknowledgedIds.length >= targetIdCount;
    }),
  );

  const phaseIdCount = BATCH_COUNT_PER_PHASE * BATCH_SIZE;
  await waitUntil('the writes before the outage', () => acknowledgedIds.length >= phaseIdCount);
  await causeOutage();
  targetIdCount = acknowledgedIds.length + phaseIdCount;
  await Promise.all(writers);
  return acknowledgedIds;
}

async function selectIds({ databaseUrl }: TemporaryBackend, sql: string) {
  return (await queryDatabase<{ id: string }>(databaseUrl, sql)).map((row) => row.id);
}

for (const [outageName, causeOutage] of Object.entries(OUTAGES)) {
  test(`acknowledged batches are stored whole when ${outageName}`, async ({
    backend,
    cluster,
    farm,
  }) => {
    const acknowledgedIds = await writeThroughOutage(farm, () => causeOutage({ backend, cluster }));

    const storedIds = await selectIds(backend, 'SELECT id FROM timeline_entries');
    expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
    expect(storedIds.length % BATCH_SIZE).toBe(0);
  });

  test(`live updates resume after ${outageName}`, async ({ backend, cluster, farm, phone }) => {
    await causeOutage({ backend, cluster });
    await waitUntil('a write after the outage', () =>
      farm.stockCrab('A-001').catch(() => undefined),
    );

    const { revision } = await farm.getSnapshot();
    await expect.poll(() => phone.announcedRevision).toBe(revision);
    await expect.poll(() => phone.farmState.revision).toBe(revision);
  });
}

test('an alert is mailed once after the mail server returns', async ({ backend, farm }) => {
  const countMails = async (condition: string) =>
    (await selectIds(backend, `SELECT id FROM outbox_mails WHERE ${condition}`)).length;
  await backend.inbox.stop();
  await farm.addReading('pH', 5);
  await waitUntil('a failed delivery', () => countMails('attempt_count > 0'));

  const inbox = await startMailInbox(undefined, backend.inbox.port);
  await waitUntil('an empty outbox', async () => (await countMails('true')) === 0).finally(
    inbox.stop,
  );

  expect(inbox.messages.map((message) => message.recipient)).toEqual([farm.account.email]);
});

test('an instance that freezes during a write does not block the farm', async ({
  backend,
  farm,
}) => {
  const frozenServer = await startApiServer(backend.serverOptions);
  const api = createApiClient(frozenServer.url, farm.account.tokens.accessToken);
  const lockHolder = new Client(backend.databaseUrl);
  try {
    // The table lock pauses the write at a point where it holds the farm's row lock.
    await lockHolder.connect();
    await lockHolder.query('BEGIN; LOCK TABLE water_readings IN SHARE MODE');
    new FarmClient({ ...farm.account, api }, farm.id).addReading('pH', 8).catch(() => undefined);
    const sql = 'SELECT pid AS id FROM pg_locks WHERE NOT granted';
    await waitUntil('a blocked write', async () => (await selectIds(backend, sql)).length);
    frozenServer.child.kill('SIGSTOP');
    await lockHolder.query('COMMIT');

    await farm.addReading('pH', 8.1);

    const { latestReadings } = await farm.getSnapshot();
    expect(latestReadings).toMatchObject([{ value: 8.1, earlierReadings: [] }]);
  } finally {
    await Promise.all([frozenServer.stop('SIGKILL'), lockHolder.end()]);
  }
});
