import { add, format, parseISO } from 'date-fns';

import type { ReportPeriod } from '@/types/api';

/** `date` is any `YYYY-MM-DD` day of the period, in the farm's time zone. */
export type PeriodSelection<Period extends ReportPeriod = ReportPeriod> = {
  period: Period;
  date: string;
};

const DURATION_UNITS = { day: 'days', month: 'months', year: 'years' } as const;
const LABEL_LENGTHS = { day: 10, month: 7, year: 4 };

/** Returns `YYYY-MM-DD`, `YYYY-MM` or `YYYY`. */
export function getPeriodLabel({ period, date }: PeriodSelection): string {
  return date.slice(0, LABEL_LENGTHS[period]);
}

/** Returns the first day of the period that a `YYYY-MM-DD`, `YYYY-MM` or `YYYY` label names. */
export function getLabelStartDate(label: string): string {
  return `${label}-01-01`.slice(0, LABEL_LENGTHS.day);
}

export function getPeriodStartDate(selection: PeriodSelection): string {
  return getLabelStartDate(getPeriodLabel(selection));
}

/** Returns the corresponding day `offset` periods later. */
export function shiftPeriodDate({ period, date }: PeriodSelection, offset: number): string {
  return format(add(parseISO(date), { [DURATION_UNITS[period]]: offset }), 'yyyy-MM-dd');
}

export function hasNextPeriod(selection: PeriodSelection, today: string): boolean {
  return getPeriodLabel(selection) < getPeriodLabel({ ...selection, date: today });
}

/** Returns the period that a bucket of a month or year report covers. */
export function getBucketSelection(period: 'month' | 'year', label: string): PeriodSelection {
  return { period: period === 'year' ? 'month' : 'day', date: getLabelStartDate(label) };
}
