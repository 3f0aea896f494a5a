import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '@/storage/SqliteConnection';

export function openDatabase(): Promise<SqliteConnection> {
  return openDatabaseAsync('brackish.db');
}
