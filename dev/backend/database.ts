import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

import { SetupError } from './SetupError';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Like psql, prefers the Unix socket, where a local role needs no password. */
function getLocalUrl(): string {
  const url = 'postgres://localhost:5432/postgres';
  const socketDirectory = SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/.s.PGSQL.5432`));
  return socketDirectory ? `${url}?host=${socketDirectory}` : url;
}

function getAdminUrl(): URL {
  const urlText: string = process.env.DATABASE_URL || getLocalUrl();
  if (!/^postgres(ql)?:/.test(urlText) || !URL.canParse(urlText)) {
    throw new SetupError('DATABASE_URL must have the form postgres://user:password@host/database');
  }
  const url = new URL(urlText);
  url.username ||= process.env.PGUSER ?? userInfo().username;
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

/** FILE_COPY skips the write-ahead log, which is faster for a large template. */
export async function copyDatabase(templateName: string, databaseName: string) {
  await runAdminQuery(
    `CREATE DATABASE ${escapeIdentifier(databaseName)}
     TEMPLATE ${escapeIdentifier(templateName)} STRATEGY FILE_COPY`,
  );
}

export async function dropDatabase(databaseName: string) {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
}

export async function renameDatabase(oldName: string, newName: string) {
  await runAdminQuery(
    `ALTER DATABASE ${escapeIdentifier(oldName)} RENAME TO ${escapeIdentifier(newName)}`,
  );
}
