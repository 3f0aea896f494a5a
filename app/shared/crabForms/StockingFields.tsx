import { useTranslation } from 'react-i18next';

import { FormSegmentField } from '@/app/forms/FormSegmentField';
import { FormTextField } from '@/components/FormTextField';
import type { Sex } from '@/types/api';

import { GramsField } from './GramsField';

const SEXES: Sex[] = ['male', 'female', 'unknown'];

/** The `weightG`, `sex` and `lot` fields of a Formik form that holds `StockingValues`. */
export function StockingFields() {
  const { t } = useTranslation();
  return (
    <>
      <GramsField name="weightG" label={t('box.fields.weight')} hint={t('common.optional')} />
      <FormSegmentField
        name="sex"
        label={t('box.fields.sex')}
        options={SEXES.map((value) => ({ value, label: t(`box.sex.${value}`) }))}
      />
      <FormTextField
        name="lot"
        label={t('box.fields.lot')}
        hint={t('common.optional')}
        placeholder={t('box.fields.lotPlaceholder')}
      />
    </>
  );
}
