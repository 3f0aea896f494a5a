import type { Database } from './createDatabase';
import { selectJson } from './selectJson';

export type ValueStore = ReturnType<typeof createValueStore>;

/** A JSON key-value store for the phone, for one user, or for one user's farm. */
export function createValueStore(database: Database, userId = '', farmId = '') {
  async function load<Value>(key: string): Promise<Value | undefined> {
    const sql = 'SELECT json FROM stored_values WHERE user_id = ? AND farm_id = ? AND key = ?';
    const [value] = await database.read((connection) =>
      selectJson<Value>(connection, sql, [userId, farmId, key]),
    );
    return value;
  }

  async function save(key: string, value: unknown): Promise<void> {
    await database.write((connection) =>
      connection.runAsync(
        'INSERT OR REPLACE INTO stored_values (user_id, farm_id, key, json) VALUES (?, ?, ?, ?)',
        [userId, farmId, key, JSON.stringify(value)],
      ),
    );
  }

  async function remove(key: string): Promise<void> {
    await database.write((connection) =>
      connection.runAsync(
        'DELETE FROM stored_values WHERE user_id = ? AND farm_id = ? AND key = ?',
        [userId, farmId, key],
      ),
    );
  }

  /** Keeps only the `keptCount` most recently saved values whose key starts with `keyPrefix`. */
  async function prune(keyPrefix: string, keptCount: number): Promise<void> {
    await database.write((connection) =>
      connection.runAsync(
        `DELETE FROM stored_values WHERE rowid IN (
           SELECT rowid FROM stored_values WHERE user_id = ? AND farm_id = ? AND instr(key, ?) = 1
           ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
        [userId, farmId, keyPrefix, keptCount],
      ),
    );
  }

  return { load, save, remove, prune };
}
