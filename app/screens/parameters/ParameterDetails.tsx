import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OwnerSettingNotice } from '@/app/shell/OwnerSettingNotice';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ListRow } from '@/components/ListRow';
import { ScrollBody } from '@/components/ScrollBody';
import type { WaterParameter } from '@/types/api';

import { BandScale } from './BandScale';
import { toFormValues } from './parameterForm';

const FIELDS = [
  'unit',
  'targetLow',
  'targetHigh',
  'warningMargin',
  'validMin',
  'validMax',
  'decimals',
  'adviceLow',
  'adviceHigh',
] as const;

/** A parameter's settings, read-only. */
export function ParameterDetails({ parameter }: { parameter?: WaterParameter }) {
  const { t } = useTranslation();
  const values = parameter && toFormValues(parameter);

  return (
    <StackScreenFrame
      title={parameter?.name ?? t('parameters.title')}
      subtitle={parameter?.archived ? t('common.archived') : undefined}
    >
      <ScrollBody>
        <OwnerSettingNotice />
        {parameter && <BandScale limits={parameter} />}
        {values && (
          <View>
            {FIELDS.map((field) => (
              <ListRow
                key={field}
                title={t(`parameters.fields.${field}`)}
                subtitle={
                  values[field] ||
                  t(field === 'warningMargin' ? 'parameters.automaticMargin' : 'parameters.notSet')
                }
              />
            ))}
          </View>
        )}
      </ScrollBody>
    </StackScreenFrame>
  );
}
