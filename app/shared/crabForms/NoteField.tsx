import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';

/** The optional `note` field of the enclosing form. */
export function NoteField() {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="note"
      label={t('box.fields.note')}
      isLabelHidden
      icon="note-text-outline"
      placeholder={t('box.fields.notePlaceholder')}
    />
  );
}
