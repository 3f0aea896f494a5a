import { useSyncExternalStore } from 'react';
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
  // Android keeps the app running when the phone's language changes.
  const phoneLanguage = useSyncExternalStore(device.lifecycle.subscribeToForeground, () =>
    selectLanguage(device.localization.getLanguageCodes()),
  );
  return language === 'system' ? phoneLanguage : language;
}

function selectLanguage(languageCodes: string[]): Language {
  const [language = 'en'] = languageCodes.flatMap((code) =>
    LANGUAGES.filter((supported) => supported === code),
  );
  return language;
}
