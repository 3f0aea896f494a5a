import type { Crab } from '@/types/api';

export function isFedSince({ lastFedAt }: Crab, startMs: number): boolean {
  return lastFedAt !== undefined && Date.parse(lastFedAt) >= startMs;
}
