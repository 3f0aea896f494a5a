import initSqlJs from 'sql.js';

import type { SqliteConnection, SqlValue } from '@/storage/SqliteConnection';

/** Opens an empty in-memory SQLite database behind expo-sqlite's asynchronous interface. */
export async function createSqlJsConnection(): Promise<SqliteConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();

  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, params) {
      database.run(sql, params);
    },
    async getAllAsync<Row>(sql: string, params: SqlValue[]) {
      const statement = database.prepare(sql, params);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
