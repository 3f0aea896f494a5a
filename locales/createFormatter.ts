import { format, parseISO, type Locale } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';
import { enGB } from 'date-fns/locale/en-GB';
import { id } from 'date-fns/locale/id';
import { vi } from 'date-fns/locale/vi';

import { countDaysBetween, DAY_MS, HOUR_MS, MINUTE_MS, toFarmDate } from '@/domain/farmTime';
import type { Language } from '@/types/api';

import { formatNumber } from './formatNumber';
import { i18n } from './i18n';

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, vi, id };

type Instant = Date | string | number;

export type Formatter = ReturnType<typeof createFormatter>;

/** A `date` is a `YYYY-MM-DD` day, which never shifts. An `instant` is shown in `timeZone`. */
export function createFormatter(language: Language, timeZone: string, getNow: () => Date) {
  const t = i18n.getFixedT(language);
  const getToday = () => toFarmDate(getNow(), timeZone);

  function formatDatePattern(date: string, pattern: string): string {
    return format(parseISO(date), pattern, { locale: DATE_LOCALES[language] });
  }

  /** "22 Dec", with the year when it is not the current one. */
  function formatDate(date: string): string {
    const isThisYear = date.slice(0, 4) === getToday().slice(0, 4);
    return formatDatePattern(date, t(isThisYear ? 'dates.dayPattern' : 'dates.dayWithYearPattern'));
  }

  /** "Today", "Yesterday" or "22 Dec". */
  function formatRelativeDate(date: string): string {
    const dayCount = countDaysBetween(date, getToday());
    if (dayCount === 0) return t('dates.today');
    return dayCount === 1 ? t('dates.yesterday') : formatDate(date);
  }

  function formatTime(instant: Instant): string {
    return formatInTimeZone(instant, timeZone, t('dates.timePattern'));
  }

  /** "Today 06:15" or "22 Dec 09:10". */
  function formatDateTime(instant: Instant): string {
    const day = formatRelativeDate(toFarmDate(instant, timeZone));
    return t('dates.dayAndTime', { day, time: formatTime(instant) });
  }

  /** "20 min", "1 h 20 min" or, from two days, "3 days". */
  function formatDuration(durationMs: number): string {
    if (durationMs >= 2 * DAY_MS)
      return t('dates.days', { count: Math.floor(durationMs / DAY_MS) });
    const hours = Math.floor(durationMs / HOUR_MS);
    const minutes = Math.max(0, Math.floor((durationMs % HOUR_MS) / MINUTE_MS));
    if (hours <= 0) return t('dates.minutes', { minutes });
    return minutes === 0
      ? t('dates.hours', { hours })
      : t('dates.hoursAndMinutes', { hours, minutes });
  }

  return {
    getToday,
    formatDate,
    formatDatePattern,
    formatRelativeDate,
    formatTime,
    formatDateTime,
    formatDuration,
    formatNumber,
    formatGrams: (grams: number) => t('shell.grams', { value: formatNumber(grams) }),
  };
}
