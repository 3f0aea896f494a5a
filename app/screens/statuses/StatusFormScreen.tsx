import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitBar } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useFeedback } from '@/app/hooks/useFeedback';
import { OwnerSettingNotice } from '@/app/shell/OwnerSettingNotice';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ColorDot } from '@/components/ColorDot';
import { FormTextField } from '@/components/FormTextField';
import { ScrollBody } from '@/components/ScrollBody';
import { SwitchField } from '@/components/SwitchField';
import { useStatusWrites } from '@/context/api/useStatusWrites';
import { useFarm } from '@/context/FarmProvider';
import { findById } from '@/domain/farmState';
import type { ScreenProps } from '@/types/navigation';

import { ColorField } from './ColorField';
import { buildStatusFormValues, statusSchema, toStatusInput } from './statusFormValues';
import { TimeLimitFields } from './TimeLimitFields';

export function StatusFormScreen({ navigation, route }: ScreenProps<'StatusForm'>) {
  const { t } = useTranslation();
  const { statuses } = useFarm();
  const { createStatus, updateStatus } = useStatusWrites();
  const { showSuccess } = useFeedback();
  const statusId = route.params?.statusId;
  const status = findById(statuses, statusId);
  const [initialValues] = useState(() => buildStatusFormValues(statuses, status));

  const form = useForm({
    initialValues,
    schema: statusSchema,
    confirmsDiscard: true,
    async onSubmit(values) {
      const input = { ...toStatusInput(values), archived: status?.archived };
      const { name } = await (statusId ? updateStatus(statusId, input) : createStatus(input));
      showSuccess(t('statuses.saved', { name }));
      navigation.goBack();
    },
  });
  const { values, setFieldValue } = form.formik;

  return (
    <StackScreenFrame
      title={t(statusId ? 'statuses.editTitle' : 'statuses.newTitle')}
      subtitle={status?.name}
      footer={<SubmitBar form={form} label={t('common.save')} />}
    >
      <ScrollBody>
        <OwnerSettingNotice />
        <FormikProvider value={form.formik}>
          <FormTextField
            name="name"
            label={t('statuses.name')}
            accessory={<ColorDot color={values.colour} size={14} />}
          />
          <ColorField value={values.colour} onChange={(hex) => void setFieldValue('colour', hex)} />
          <SwitchField
            label={t('statuses.countsAlive')}
            description={t('statuses.countsAliveHelp')}
            value={values.countsAlive}
            onChange={(value) => void setFieldValue('countsAlive', value)}
          />
          <TimeLimitFields />
        </FormikProvider>
      </ScrollBody>
    </StackScreenFrame>
  );
}
