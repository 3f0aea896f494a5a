import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

import { SetupError } from './SetupError';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Like psql, defaults to the login name and to the Unix socket, where no password is needed. */
function getAdminUrl(): URL {
  const configuredUrl = process.env.DATABASE_URL;
  if (configuredUrl) {
    if (!/^postgres(ql)?:/.test(configuredUrl) || !URL.canParse(configuredUrl)) {
      throw new SetupError(
        'DATABASE_URL must have the form postgres://user:password@host/database',
      );
    }
    return new URL(configuredUrl);
  }
  const url = new URL('postgres://localhost:5432/postgres');
  url.username = process.env.PGUSER ?? userInfo().username;
  const socketDirectory = SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/.s.PGSQL.5432`));
  if (socketDirectory) {
    url.searchParams.set('host', socketDirectory);
  }
  return url;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = getAdminUrl();
  url.pathname = databaseName;
  return url.href;
}

async function runAdminQuery(sql: string, values?: string[]) {
  const url = getAdminUrl();
  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await client.query(sql, values);
  } catch (error) {
    const cause = error instanceof AggregateError ? error.errors[0] : error;
    throw new SetupError(
      `Cannot use PostgreSQL at ${url.host} as "${url.username}": ${cause.message}\n` +
        'Start PostgreSQL 15 or later, or set DATABASE_URL to a role that can create databases, ' +
        'for example postgres://user:password@localhost:5432/postgres',
    );
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const result = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  return result.rowCount === 1;
}

export async function createDatabase(databaseName: string) {
  await runAdminQuery(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
}

export async function dropDatabase(databaseName: string) {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
}

export async function renameDatabase(oldName: string, newName: string) {
  await runAdminQuery(
    `ALTER DATABASE ${escapeIdentifier(oldName)} RENAME TO ${escapeIdentifier(newName)}`,
  );
}
