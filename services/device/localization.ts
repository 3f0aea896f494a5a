import { getCalendars, getLocales } from 'expo-localization';

import type { Localization } from './DeviceServices';

export const localization: Localization = {
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
