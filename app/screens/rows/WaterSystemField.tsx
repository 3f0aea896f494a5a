import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/SelectField';
import { useFarm } from '@/context/FarmProvider';

export const NO_WATER_SYSTEM = 'none';

/** The form's `waterSystemId` field. An archived system is listed only if the row names it. */
export function WaterSystemField() {
  const { t } = useTranslation();
  const { systems } = useFarm();
  const [{ value }, { error, initialValue }, { setValue }] = useField<string>('waterSystemId');
  const systemOptions = systems
    .filter(({ id, archived }) => !archived || id === initialValue)
    .map(({ id, name, archived }) => ({
      value: id,
      label: archived ? t('rows.form.archivedSystem', { name }) : name,
    }));

  return (
    <SelectField
      label={t('rows.form.waterSystem')}
      hint={t('common.optional')}
      helperText={t('rows.form.waterSystemHelp')}
      options={[{ value: NO_WATER_SYSTEM, label: t('rows.noWaterSystem') }, ...systemOptions]}
      value={value}
      error={error}
      onChange={(systemId) => void setValue(systemId)}
    />
  );
}
