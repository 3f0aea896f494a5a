import { dropDatabase, renameDatabase } from '../backend/database';
import { startTemporaryBackend } from '../backend/temporaryBackend';
import { seedDemoFarm } from '../demo/seedDemoFarm';

/**
 * Creates `databaseName` with the demo farm. Seeding runs on a temporary database that is renamed
 * at the end, so an interruption leaves no partial farm and an existing database intact.
 */
export async function createDemoDatabase(databaseName: string, interruption: Promise<unknown>) {
  const backend = await startTemporaryBackend();
  try {
    const isSeeded = await Promise.race([
      seedDemoFarm(backend).then(() => true),
      interruption.then(() => false),
    ]);
    if (isSeeded) {
      await backend.getServer().stop();
      await dropDatabase(databaseName);
      await renameDatabase(backend.databaseName, databaseName);
    }
  } finally {
    await backend.stop();
  }
}
