import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSegmentField } from '@/app/forms/FormSegmentField';
import { FieldFrame } from '@/components/FieldFrame';
import { FormTextField } from '@/components/FormTextField';
import { SelectableRow } from '@/components/SelectableRow';
import { SwitchField } from '@/components/SwitchField';
import type { TimeLimitUnit } from '@/domain/dailyWork/timeLimitUnits';
import type { TimeLimitBasis } from '@/types/api';

import type { StatusFormValues } from './statusFormValues';

const UNITS: TimeLimitUnit[] = ['minutes', 'hours', 'days'];
const BASES: TimeLimitBasis[] = ['status_change', 'last_check'];

export function TimeLimitFields() {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<StatusFormValues>();

  return (
    <>
      <SwitchField
        label={t('statuses.hasTimeLimit')}
        description={t('statuses.hasTimeLimitHelp')}
        value={values.hasTimeLimit}
        onChange={(value) => void setFieldValue('hasTimeLimit', value)}
      />
      {values.hasTimeLimit && (
        <>
          <FormTextField
            name="timeLimitAmount"
            label={t('statuses.timeLimitAmount')}
            icon="timer-outline"
            inputMode="numeric"
          />
          <FormSegmentField
            name="timeLimitUnit"
            label={t('statuses.timeLimitUnit')}
            isLabelHidden
            options={UNITS.map((value) => ({ value, label: t(`statuses.units.${value}`) }))}
          />
          <FieldFrame label={t('statuses.basis')}>
            <View role="radiogroup" aria-label={t('statuses.basis')}>
              {BASES.map((basis) => (
                <SelectableRow
                  key={basis}
                  role="radio"
                  title={t(`statuses.bases.${basis}`)}
                  subtitle={t(`statuses.basisHelp.${basis}`)}
                  isSelected={values.timeLimitBasis === basis}
                  onPress={() => void setFieldValue('timeLimitBasis', basis)}
                />
              ))}
            </View>
          </FieldFrame>
        </>
      )}
    </>
  );
}
