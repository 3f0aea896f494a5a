import type { SqliteConnection, SqlValue } from './SqliteConnection';

/** Runs a query with a `json` column and parses that column of each row. */
export async function selectJson<Value>(
  connection: SqliteConnection,
  sql: string,
  params: SqlValue[],
): Promise<Value[]> {
  const rows = await connection.getAllAsync<{ json: string }>(sql, params);
  return rows.map((row): Value => JSON.parse(row.json));
}
