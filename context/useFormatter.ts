import { useMemo } from 'react';

import { createFormatter } from '@/locales/createFormatter';

import { useFarm } from './FarmProvider';
import { useServices } from './ServicesProvider';
import { useLanguage } from './usePreferences';

/** Formats dates in the open farm's time zone, and numbers in the app's language. */
export function useFormatter() {
  return useZonedFormatter(useFarm().farm.timezone);
}

export function useZonedFormatter(timeZone: string) {
  const { clock } = useServices();
  const language = useLanguage();
  return useMemo(
    () => createFormatter(language, timeZone, clock.getNow),
    [language, timeZone, clock],
  );
}
