import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';

/** The `action` and `dose` fields of the enclosing form. */
export function TreatmentFields() {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        name="action"
        label={t('issues.fields.action')}
        placeholder={t('issues.fields.actionPlaceholder')}
      />
      <FormTextField
        name="dose"
        label={t('issues.fields.dose')}
        hint={t('common.optional')}
        placeholder={t('issues.fields.dosePlaceholder')}
      />
    </>
  );
}
