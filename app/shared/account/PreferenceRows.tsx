import { useTranslation } from 'react-i18next';

import { useAction } from '@/app/hooks/useAction';
import { LANGUAGES, usePreferences } from '@/context/usePreferences';
import type { Language } from '@/types/api';

import { ChoiceRow } from './ChoiceRow';

/** Not translated, so that a reader finds their own language in an app set to any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  vi: 'Tiếng Việt',
  id: 'Bahasa Indonesia',
};

export function PreferenceRows() {
  const { t } = useTranslation();
  const { theme, language, updatePreferences } = usePreferences();
  const { runAction } = useAction();
  const systemOption = { value: 'system', label: t('settings.followPhone') } as const;

  return (
    <>
      <ChoiceRow
        icon="theme-light-dark"
        title={t('settings.theme')}
        options={[
          systemOption,
          { value: 'light', label: t('settings.lightTheme') },
          { value: 'dark', label: t('settings.darkTheme') },
        ]}
        value={theme}
        onChange={(value) => runAction(() => updatePreferences({ theme: value }))}
      />
      <ChoiceRow
        icon="translate"
        title={t('settings.language')}
        options={[
          systemOption,
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={language}
        onChange={(value) => runAction(() => updatePreferences({ language: value }))}
      />
    </>
  );
}
