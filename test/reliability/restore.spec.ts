import { runCommand } from '@/dev/backend/processes';
import type { TemporaryBackend } from '@/dev/backend/temporaryBackend';
import { createDatabase, dropDatabase } from '@/dev/backend/database';

import { assertPhoneEqualsServer } from './support/assertPhoneEqualsServer';
import { expect, test } from './support/fixtures';
import { queryDatabase } from './support/queryDatabase';
import { getPostgresExecutable } from './support/startCluster';

// These are the commands of docs/operations.md.

async function createBackup({ databaseUrl }: TemporaryBackend): Promise<string> {
  const backupPath = test.info().outputPath('brackish.dump');
  const args = ['--format=custom', `--file=${backupPath}`, databaseUrl];
  await runCommand(getPostgresExecutable('pg_dump'), args);
  return backupPath;
}

async function restoreBackup(backend: TemporaryBackend, backupPath: string) {
  await backend.getServer().stop();
  await dropDatabase(backend.databaseName);
  await createDatabase(backend.databaseName);
  const args = [
    '--no-owner',
    '--single-transaction',
    `--dbname=${backend.databaseUrl}`,
    backupPath,
  ];
  await runCommand(getPostgresExecutable('pg_restore'), args);
  await backend.restartServer();
}

async function countRowsByTable({ databaseUrl }: TemporaryBackend) {
  const tables = await queryDatabase<{ name: string }>(
    databaseUrl,
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY name",
  );
  const queries = tables.map(({ name }) => `SELECT '${name}' AS name, count(*) FROM ${name}`);
  return queryDatabase(databaseUrl, `${queries.join(' UNION ALL ')} ORDER BY name`);
}

test('a restore gives every table its row count at the backup', async ({ backend, farm }) => {
  await farm.stockCrab('A-001');
  await farm.addReading('pH', 8);
  const expected = await countRowsByTable(backend);
  const backupPath = await createBackup(backend);
  await farm.stockCrab('A-002');

  await restoreBackup(backend, backupPath);

  expect(await countRowsByTable(backend)).toEqual(expected);
});

for (const { relation, writeCount } of [
  { relation: 'is below', writeCount: 0 },
  { relation: 'has passed', writeCount: 5 },
]) {
  test(`a phone reloads and keeps its pending item when the restored revision ${relation} its own`, async ({
    backend,
    farm,
    phone,
  }) => {
    const backupPath = await createBackup(backend);
    await farm.stockCrab('A-001');
    await farm.stockCrab('A-002');
    await phone.drainQueue();
    phone.setOnline(false);
    const boxId = (await farm.getBox('A-003')).id;
    const [pendingItem] = await phone.session.saveItems([
      { kind: 'stocking', boxId, payload: { boxId } },
    ]);

    await restoreBackup(backend, backupPath);
    for (let index = 0; index < writeCount; index += 1) await farm.addReading('pH', 8);
    phone.setOnline(true);
    await phone.drainQueue();

    const { boxes } = await farm.getSnapshot();
    expect(boxes.map((box) => box.crab?.id)).toEqual([
      undefined,
      undefined,
      pendingItem?.payload.id,
    ]);
    await assertPhoneEqualsServer(phone, farm);
  });
}
