import type { Item } from '@/types/queue';

/** Lists `crabId`, then the ids that the crab had before each transfer in `items`, latest first. */
export function listCrabLineage(crabId: string, items: Item[]): string[] {
  for (const item of items) {
    if (item.kind === 'transfer' && item.payload.newCrabId === crabId) {
      return [crabId, ...listCrabLineage(item.payload.crabId, items)];
    }
  }
  return [crabId];
}
