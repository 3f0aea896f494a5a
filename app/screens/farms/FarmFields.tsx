import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { buildRequiredTextSchema } from '@/app/forms/fieldSchemas';
import { FormTextField } from '@/components/FormTextField';
import { LIMITS } from '@/domain/limits';
import { i18n } from '@/locales/i18n';

import { TimeZoneField } from './TimeZoneField';

export const farmSchema = object({
  name: buildRequiredTextSchema(LIMITS.farmNameLength),
  timezone: string().required(() => i18n.t('farms.timeZoneRequired')),
});

export function FarmFields() {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField name="name" label={t('farms.name')} icon="warehouse" autoCapitalize="words" />
      <TimeZoneField />
    </>
  );
}
