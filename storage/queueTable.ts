import type { QueueItem } from '@/types/queue';

import { selectJson } from './selectJson';
import type { SqliteConnection } from './SqliteConnection';

/** Returns the user's items in the order in which they were inserted. */
export function selectItems(connection: SqliteConnection, userId: string) {
  const sql = 'SELECT json FROM queue_items WHERE user_id = ? ORDER BY sequence';
  return selectJson<QueueItem>(connection, sql, [userId]);
}

/** Appends `items`. One whose id is already queued moves to the end. */
export async function appendItems(
  connection: SqliteConnection,
  userId: string,
  items: QueueItem[],
) {
  await connection.runAsync(
    `INSERT OR REPLACE INTO queue_items (id, user_id, json)
     SELECT json_extract(value, '$.payload.id'), ?, value FROM json_each(?) ORDER BY key`,
    [userId, serializeItems(items)],
  );
}

export async function updateItems(connection: SqliteConnection, items: QueueItem[]) {
  await connection.runAsync(
    `UPDATE queue_items SET json = item.value FROM json_each(?) AS item
     WHERE queue_items.id = json_extract(item.value, '$.payload.id')`,
    [serializeItems(items)],
  );
}

export async function deleteItems(connection: SqliteConnection, items: QueueItem[]) {
  await connection.runAsync(
    'DELETE FROM queue_items WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(items.map((item) => item.payload.id))],
  );
}

function serializeItems(items: QueueItem[]): string {
  return JSON.stringify(items.map(({ sendAfter, ...storedFields }) => storedFields));
}
