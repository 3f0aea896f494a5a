import type { Random } from '@/dev/demo/createRandom';

/** Returns `undefined` for an empty list. */
export function pickEntry<Entry>(random: Random, entries: readonly Entry[]): Entry | undefined {
  return entries[random.getInteger(0, entries.length - 1)];
}
