import { buildFarmState, extractFarmDetails } from '@/domain/farmState';
import type { Box, Snapshot } from '@/types/api';
import type { FarmDetails, FarmState } from '@/types/farm';

import { selectJson } from './selectJson';
import type { SqliteConnection } from './SqliteConnection';

export async function selectFarmState(
  connection: SqliteConnection,
  userId: string,
  farmId: string,
): Promise<FarmState | undefined> {
  const [details] = await selectJson<FarmDetails>(
    connection,
    'SELECT json FROM cached_farms WHERE user_id = ? AND farm_id = ?',
    [userId, farmId],
  );
  if (!details) return undefined;

  // One string crosses the native bridge much faster than one row for each box.
  const [boxes = []] = await selectJson<Box[]>(
    connection,
    `SELECT '[' || coalesce(group_concat(json), '') || ']' AS json
     FROM cached_boxes WHERE user_id = ? AND farm_id = ?`,
    [userId, farmId],
  );
  return buildFarmState(details, boxes);
}

/** Stores a full snapshot or a delta. A delta writes only the boxes that it lists. */
export async function storeSnapshot(
  connection: SqliteConnection,
  userId: string,
  snapshot: Snapshot,
) {
  const farmKey = [userId, snapshot.farm.id];
  if (snapshot.isFull) {
    await connection.runAsync(
      'DELETE FROM cached_boxes WHERE user_id = ? AND farm_id = ?',
      farmKey,
    );
  } else if (!(await isFarmStored(connection, farmKey))) {
    // The farm was deleted during the request. A delta alone would later load as the whole farm.
    return;
  }
  await connection.runAsync(
    'INSERT OR REPLACE INTO cached_farms (user_id, farm_id, json) VALUES (?, ?, ?)',
    [...farmKey, JSON.stringify(extractFarmDetails(snapshot))],
  );
  await connection.runAsync(
    `INSERT OR REPLACE INTO cached_boxes (user_id, farm_id, id, json)
     SELECT ?, ?, json_extract(value, '$.id'), value FROM json_each(?)`,
    [...farmKey, JSON.stringify(snapshot.boxes)],
  );
  await connection.runAsync(
    `DELETE FROM cached_boxes
     WHERE user_id = ? AND farm_id = ? AND id IN (SELECT value FROM json_each(?))`,
    [...farmKey, JSON.stringify(snapshot.deletedBoxIds)],
  );
}

async function isFarmStored(connection: SqliteConnection, farmKey: string[]): Promise<boolean> {
  const sql = 'SELECT 1 FROM cached_farms WHERE user_id = ? AND farm_id = ?';
  return (await connection.getAllAsync(sql, farmKey)).length > 0;
}
