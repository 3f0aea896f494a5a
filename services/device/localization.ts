import { getCalendars, getLocales } from 'expo-localization';

import type { Localization } from './DeviceServices';

export const localization: Localization = {
  // Before Android 15, `languageCode` is the legacy "in" for Indonesian; the tag has "id".
  getLanguageCodes: () => getLocales().map(({ languageTag }) => languageTag.replace(/-.*/, '')),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
