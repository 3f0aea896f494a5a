import { fromZonedTime } from 'date-fns-tz';

import type { Crab } from '@/types/api';

import { HOUR_MS, toFarmDate } from './farmTime';

/** Returns the first instant of the `YYYY-MM-DD` day in `timeZone`. */
export function getDayStartMs(date: string, timeZone: string): number {
  const midnightMs = fromZonedTime(`${date}T00:00`, timeZone).getTime();
  // Where daylight saving time skips midnight, the conversion lands in the previous day.
  return toFarmDate(midnightMs, timeZone) === date ? midnightMs : midnightMs + HOUR_MS;
}

export function isFedSince({ lastFedAt }: Crab, startMs: number): boolean {
  return lastFedAt !== undefined && Date.parse(lastFedAt) >= startMs;
}
