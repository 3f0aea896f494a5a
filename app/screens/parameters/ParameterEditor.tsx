import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { LongFormSubmitBar } from '@/app/forms/LongFormSubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useFeedback } from '@/app/hooks/useFeedback';
import { OwnerSettingNotice } from '@/app/shell/OwnerSettingNotice';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ScrollBody } from '@/components/ScrollBody';
import { useWaterSettings } from '@/context/api/useWaterSettings';
import type { WaterParameter } from '@/types/api';

import { ParameterFields } from './ParameterFields';
import { NEW_PARAMETER, parameterSchema, toFormValues, toParameterInput } from './parameterForm';
import { PresetChips } from './PresetChips';

type Props = { parameter?: WaterParameter; onSaved: () => void };

/** Edits `parameter`, or adds one when it is absent. */
export function ParameterEditor({ parameter, onSaved }: Props) {
  const { t } = useTranslation();
  const { saveParameter } = useWaterSettings();
  const { showSuccess } = useFeedback();

  const { formik, formError, submit } = useForm({
    initialValues: toFormValues(parameter ?? NEW_PARAMETER),
    schema: parameterSchema,
    confirmsDiscard: true,
    async onSubmit(values) {
      const input = { ...toParameterInput(values), archived: parameter?.archived };
      const saved = await saveParameter(input, parameter?.id);
      showSuccess(t('parameters.saved', { name: saved.name }));
      onSaved();
    },
  });

  // A reading can arrive after the unit was edited, and the edit must then stay revertible.
  const isUnitFixed = !!parameter?.hasReadings && formik.values.unit === parameter.unit;

  return (
    <FormikProvider value={formik}>
      <StackScreenFrame
        title={t(parameter ? 'parameters.edit' : 'parameters.add')}
        subtitle={parameter?.name}
        footer={
          <LongFormSubmitBar label={t('parameters.save')} form={{ formik, formError, submit }} />
        }
      >
        <ScrollBody>
          <OwnerSettingNotice />
          {!parameter && (
            <PresetChips
              selectedType={formik.values.parameterType}
              onSelect={(preset) => void formik.setValues(toFormValues(preset))}
            />
          )}
          <ParameterFields isUnitFixed={isUnitFixed} />
        </ScrollBody>
      </StackScreenFrame>
    </FormikProvider>
  );
}
