import type { SqliteConnection } from './SqliteConnection';

const FARM_TABLES = ['cached_boxes', 'cached_farms', 'stored_values'];

/** Deletes what is cached for the user's farms other than `keptFarmIds`. The queue stays. */
export async function deleteOtherFarms(
  connection: SqliteConnection,
  userId: string,
  keptFarmIds: string[],
) {
  for (const table of FARM_TABLES) {
    await connection.runAsync(
      `DELETE FROM ${table}
       WHERE user_id = ? AND farm_id <> '' AND farm_id NOT IN (SELECT value FROM json_each(?))`,
      [userId, JSON.stringify(keptFarmIds)],
    );
  }
}

export async function deleteUserData(connection: SqliteConnection, userId: string) {
  for (const table of [...FARM_TABLES, 'queue_items']) {
    await connection.runAsync(`DELETE FROM ${table} WHERE user_id = ?`, [userId]);
  }
}
