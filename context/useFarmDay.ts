import { useMemo } from 'react';

import { getDayStartMs, toFarmDate } from '@/domain/farmTime';

import { useFarm } from './FarmProvider';
import { useNow } from './useNow';

/** Returns the current day in the farm's time zone, and its first instant. */
export function useFarmDay() {
  const { timezone } = useFarm().farm;
  const now = useNow();
  return useMemo(() => {
    const today = toFarmDate(now, timezone);
    return { now, today, dayStartMs: getDayStartMs(today, timezone) };
  }, [now, timezone]);
}
