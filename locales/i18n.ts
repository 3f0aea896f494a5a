import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en, type Translations } from './en';
import { id } from './id';
import { vi } from './vi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export const i18n = createInstance();

// Hermes lacks the Intl plural API. i18next then selects `_one` for a count of 1 and `_other`
// for any other count, so every language defines both suffixes.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, vi: { translation: vi }, id: { translation: id } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text; HTML escaping would display entities.
  interpolation: { escapeValue: false },
});
