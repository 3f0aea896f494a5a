import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from './UnavailableScreen';

/** Replaces a screen whose row was deleted while it was open. */
export function MissingRowScreen() {
  const { t } = useTranslation();
  return <UnavailableScreen screenTitle={t('rows.title')} title={t('rows.deletedTitle')} />;
}
