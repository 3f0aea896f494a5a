import pLimit from 'p-limit';

import { StorageError } from '@/domain/StorageError';

import { MIGRATIONS } from './migrations';
import type { SqliteConnection } from './SqliteConnection';

type Work<Result> = (connection: SqliteConnection) => Promise<Result>;

export type Database = ReturnType<typeof createDatabase>;

/**
 * Runs all work on one connection, one caller at a time. Without that, a write made during
 * another caller's transaction would be lost in its rollback.
 */
export function createDatabase(openConnection: () => Promise<SqliteConnection>) {
  const runExclusively = pLimit(1);
  let connection: SqliteConnection | undefined;

  function read<Result>(work: Work<Result>): Promise<Result> {
    return runExclusively(async () => {
      try {
        connection ??= await migrateSchema(await openConnection());
        return await work(connection);
      } catch (error) {
        throw new StorageError(error);
      }
    });
  }

  /** Resolves once `work` is committed. */
  function write<Result>(work: Work<Result>): Promise<Result> {
    return read((openedConnection) => runTransaction(openedConnection, work));
  }

  return { read, write };
}

async function migrateSchema(connection: SqliteConnection): Promise<SqliteConnection> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (let version = row?.user_version ?? 0; version < MIGRATIONS.length; version += 1) {
    await runTransaction(connection, () =>
      connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
  return connection;
}

async function runTransaction<Result>(connection: SqliteConnection, work: Work<Result>) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and this statement then fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
