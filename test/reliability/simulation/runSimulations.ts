import { createAccount } from '@/dev/backend/accounts';
import { FarmClient } from '@/dev/backend/FarmClient';
import type { TemporaryBackend } from '@/dev/backend/temporaryBackend';

import { Simulation } from './Simulation';

export const OPERATION_COUNT_PER_SEED = 100;

/** Few enough that the phones often choose the same box. */
const BOX_COUNT = 8;

/** Runs each seed on a new farm of three members, and adds what happened to `eventCounts`. */
export async function runSimulations(
  backend: TemporaryBackend,
  seeds: number[],
  eventCounts = new Map<string, number>(),
) {
  const countEvent = (name: string, count = 1) =>
    eventCounts.set(name, (eventCounts.get(name) ?? 0) + count);
  const owner = await createAccount(backend);
  const workers = await Promise.all([createAccount(backend), createAccount(backend)]);

  for (const seed of seeds) {
    const farm = await FarmClient.create(owner);
    await farm.addRow({ name: 'A', boxCount: BOX_COUNT });
    const workerFarms = await Promise.all(workers.map((worker) => farm.addWorker(worker)));
    const simulation = new Simulation({
      seed,
      backend,
      members: [farm, ...workerFarms],
      countEvent,
    });
    await simulation.run(OPERATION_COUNT_PER_SEED).catch((cause) => {
      throw new Error(`seed ${seed} failed`, { cause });
    });
  }
  return eventCounts;
}
