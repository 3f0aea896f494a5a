import { addMinutes, startOfDay, subDays, subMinutes } from 'date-fns';

export const HISTORY_DAY_COUNT = 100;

/** The day on which East system's biofilter failed; water quality and deaths both show it. */
export const BIOFILTER_FAILURE_DAYS_AGO = 23;

export type Calendar = ReturnType<typeof createCalendar>;

/** Times relative to `now`, in this computer's time zone, which is also the demo farm's. */
export function createCalendar(now: Date) {
  const getDate = (daysAgo: number, hour: number) =>
    addMinutes(startOfDay(subDays(now, daysAgo)), Math.round(hour * 60));
  return {
    now,
    getDate,
    getTime: (daysAgo: number, hour: number) => getDate(daysAgo, hour).toISOString(),
    getRecentTime: (minutesAgo: number) => subMinutes(now, minutesAgo).toISOString(),
  };
}
