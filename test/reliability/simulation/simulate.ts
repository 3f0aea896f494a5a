import { parseArgs } from 'node:util';

import { buildApiServer } from '@/dev/backend/apiServer';
import { startTemporaryBackend } from '@/dev/backend/temporaryBackend';
import { splitIntoChunks } from '@/domain/splitIntoChunks';

import { runSimulations } from './runSimulations';

/** New accounts keep the run within the invite rate limit and the access token's lifetime. */
const SEED_COUNT_PER_BACKEND = 10;

function parseSeeds(): number[] {
  const { values } = parseArgs({
    options: {
      'first-seed': { type: 'string', default: '1' },
      'seed-count': { type: 'string', default: '100' },
    },
  });
  for (const [name, value] of Object.entries(values)) {
    if (!/^[1-9]\d{0,4}$/.test(value))
      throw new Error(`--${name} "${value}" must be from 1 to 99999`);
  }
  const firstSeed = Number(values['first-seed']);
  return Array.from({ length: Number(values['seed-count']) }, (_, index) => firstSeed + index);
}

async function runAllSeeds() {
  const seedChunks = splitIntoChunks(parseSeeds(), SEED_COUNT_PER_BACKEND);
  const eventCounts = new Map<string, number>();
  await buildApiServer();
  for (const seeds of seedChunks) {
    const backend = await startTemporaryBackend();
    await runSimulations(backend, seeds, eventCounts).finally(backend.stop);
    console.log(`Seeds ${seeds[0]} to ${seeds.at(-1)} passed`);
  }
  for (const name of [...eventCounts.keys()].sort()) {
    console.log(`${name.padEnd(32)}${String(eventCounts.get(name)).padStart(7)}`);
  }
}

runAllSeeds().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
