import { differenceInCalendarDays, parseISO } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the `YYYY-MM-DD` day on which `instant` falls in `timeZone`. */
export function toFarmDate(instant: Date | string | number, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

/** Returns the first instant of the `YYYY-MM-DD` day in `timeZone`. */
export function getDayStartMs(date: string, timeZone: string): number {
  const midnightMs = fromZonedTime(`${date}T00:00`, timeZone).getTime();
  // Where daylight saving time skips midnight, the conversion returns an instant of the previous day.
  return toFarmDate(midnightMs, timeZone) === date ? midnightMs : midnightMs + HOUR_MS;
}

/** Returns 12:00 of the `YYYY-MM-DD` day in `timeZone`, for an API that needs a day as an instant. */
export function getNoon(date: string, timeZone: string): Date {
  return fromZonedTime(`${date}T12:00`, timeZone);
}

/** Counts the days from one `YYYY-MM-DD` day to another. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Compares RFC 3339 times as instants. Any time is at or after an absent one. */
export function isAtOrAfter(time: string, otherTime: string | undefined): boolean {
  return otherTime === undefined || Date.parse(time) >= Date.parse(otherTime);
}

/**
 * Returns a test of whether a UTC time is at or after `startMs`, a whole second. It compares text,
 * which over all of a farm's crabs is many times faster than parsing each time.
 */
export function createSincePredicate(startMs: number) {
  const startText = new Date(startMs).toISOString().slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
  return (utcTime: string | undefined) => utcTime !== undefined && utcTime >= startText;
}

/** A comparator that sorts by `at`, newest first. */
export function compareNewestFirst(left: { at: string }, right: { at: string }): number {
  return Date.parse(right.at) - Date.parse(left.at);
}
