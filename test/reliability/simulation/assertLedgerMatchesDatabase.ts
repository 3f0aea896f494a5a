import assert from 'node:assert/strict';

import type { QueueItem } from '@/types/queue';

import { queryDatabase } from '../support/queryDatabase';

/** The items whose save succeeded and that were neither undone nor dismissed, by id. */
export type Ledger = Map<string, { item: QueueItem; userId: string }>;

type StoredRecord = { id: string; userId: string; at: Date; value: number | null };

/** A transfer's second entry, the arrival, is not an item. */
const SELECT_RECORDS_SQL = `
  SELECT id, by_user_id AS "userId", at, value_decigrams / 10.0::float AS value
  FROM timeline_entries WHERE farm_id = $1 AND NOT (type = 'stock' AND transfer_box_id IS NOT NULL)
  UNION ALL
  SELECT id, by_user_id, at, value_thousandths / 1000.0::float FROM water_readings WHERE farm_id = $1
  UNION ALL
  SELECT void_id, voided_by_user_id, voided_at, NULL
  FROM water_readings WHERE farm_id = $1 AND void_id IS NOT NULL`;

const SELECT_VOIDS_SQL = `
  SELECT id, void_id AS "voidId" FROM water_readings WHERE farm_id = $1 AND void_id IS NOT NULL`;

const SELECT_MISCOUNTED_ISSUES_SQL = `
  SELECT id FROM issues WHERE farm_id = $1 AND treatment_count <>
    (SELECT count(*) FROM timeline_entries WHERE issue_id = issues.id AND type = 'treatment')`;

/**
 * Asserts that the farm's records are exactly the ledger's items other than `rejectedIds`, each
 * once and with its author, time and value. Returns their count.
 */
export async function assertLedgerMatchesDatabase(
  ledger: Ledger,
  rejectedIds: Set<string>,
  { databaseUrl, farmId }: { databaseUrl: string; farmId: string },
): Promise<number> {
  const selectRows = <Row extends object>(sql: string) =>
    queryDatabase<Row>(databaseUrl, sql, [farmId]);
  const voids = await selectRows<{ id: string; voidId: string }>(SELECT_VOIDS_SQL);
  // A reading that two phones voided keeps the first void.
  const isRedundantVoid = ({ payload }: QueueItem) =>
    'readingId' in payload &&
    voids.some(({ id, voidId }) => id === payload.readingId && voidId !== payload.id);

  const expected = [...ledger.values()]
    .filter(({ item }) => !rejectedIds.has(item.payload.id) && !isRedundantVoid(item))
    .map(({ item: { payload }, userId }): StoredRecord => {
      const weightG = 'weightG' in payload ? payload.weightG : undefined;
      const value = 'value' in payload ? payload.value : weightG;
      return { id: payload.id, userId, at: new Date(payload.at), value: value ?? null };
    });
  const actual = await selectRows<StoredRecord>(SELECT_RECORDS_SQL);

  assert.deepEqual(sortById(actual), sortById(expected));
  assert.deepEqual(await selectRows(SELECT_MISCOUNTED_ISSUES_SQL), []);
  return actual.length;
}

function sortById(records: StoredRecord[]): StoredRecord[] {
  return records.toSorted((left, right) => left.id.localeCompare(right.id));
}
