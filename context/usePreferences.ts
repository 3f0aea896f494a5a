import { useStore } from 'zustand';

import type { Language } from '@/types/api';

import { useServices } from './ServicesProvider';

export const LANGUAGES: Language[] = ['en', 'vi', 'id'];

export function usePreferences() {
  const { preferences } = useServices();
  return { ...useStore(preferences.store), updatePreferences: preferences.update };
}

/** Returns the chosen language, or else the first of the phone's languages that the app has. */
export function useLanguage(): Language {
  const { device } = useServices();
  const { language } = usePreferences();
  if (language !== 'system') return language;

  const [phoneLanguage = 'en'] = device.localization
    .getLanguageCodes()
    .flatMap((code) => LANGUAGES.filter((supported) => supported === code));
  return phoneLanguage;
}
