import { differenceInCalendarDays, parseISO } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the `YYYY-MM-DD` day on which `instant` falls in `timeZone`. */
export function toFarmDate(instant: Date | string | number, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

/** Counts the days from one `YYYY-MM-DD` day to another. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Compares RFC 3339 times as instants. Any time is at or after an absent one. */
export function isAtOrAfter(time: string, otherTime: string | undefined): boolean {
  return otherTime === undefined || Date.parse(time) >= Date.parse(otherTime);
}
