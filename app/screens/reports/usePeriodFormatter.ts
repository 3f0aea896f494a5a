import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/useFormatter';
import { getLabelStartDate, type PeriodSelection } from '@/domain/reportPeriod';
import type { ReportPeriod } from '@/types/api';

export function usePeriodFormatter() {
  const { t } = useTranslation();
  const { formatDatePattern } = useFormatter();
  const titlePatterns = {
    day: t('dates.dayWithYearPattern'),
    month: t('dates.monthWithYearPattern'),
    year: 'yyyy',
  };
  const shortPatterns = {
    day: t('dates.dayPattern'),
    month: t('dates.monthPattern'),
    year: 'yyyy',
  };

  return {
    /** "8 Dec 2026", "December 2026" or "2026". */
    formatTitle: ({ period, date }: PeriodSelection) =>
      formatDatePattern(date, titlePatterns[period]),

    /** "8 Dec", "Dec" or "2026". */
    formatShortTitle: ({ period, date }: PeriodSelection) =>
      formatDatePattern(date, shortPatterns[period]),

    /** Formats the server's label of a bucket of `period`: "06:00", "8 Dec" or "Dec". */
    formatBucket(period: ReportPeriod, label: string) {
      if (period === 'day') return label;
      const pattern = shortPatterns[period === 'month' ? 'day' : 'month'];
      return formatDatePattern(getLabelStartDate(label), pattern);
    },
  };
}
