import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { FormIntro } from '@/app/forms/FormIntro';
import { SubmitBar } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ScrollBody } from '@/components/ScrollBody';
import { useFarmAddition } from '@/context/api/useFarmList';
import { useServices } from '@/context/ServicesProvider';
import { findTimeZone } from '@/domain/timeZones';

import { FarmFields, farmSchema } from './FarmFields';
import { useFarmSwitch } from './useFarmSwitch';

export function CreateFarmScreen() {
  const { t } = useTranslation();
  const phoneTimeZone = useServices().device.localization.getTimeZone();
  const { createFarm } = useFarmAddition();
  const { switchToAddedFarm } = useFarmSwitch();

  const form = useForm({
    // A legacy alias stays unchanged: a phone that reports one may not know the current name.
    initialValues: { name: '', timezone: findTimeZone(phoneTimeZone) ? phoneTimeZone : '' },
    schema: farmSchema,
    confirmsDiscard: true,
    async onSubmit({ name, timezone }) {
      const farm = await createFarm({ name: name.trim(), timezone });
      await switchToAddedFarm(farm.id, t('farms.created', { farmName: farm.name }));
    },
  });

  return (
    <StackScreenFrame
      title={t('farms.createTitle')}
      footer={<SubmitBar form={form} label={t('farms.create')} />}
    >
      <ScrollBody>
        <FormIntro icon="view-grid-plus-outline" text={t('farms.createIntro')} />
        <FormikProvider value={form.formik}>
          <FarmFields />
        </FormikProvider>
      </ScrollBody>
    </StackScreenFrame>
  );
}
