import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { SubmitBar } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useAction } from '@/app/hooks/useAction';
import { useFeedback } from '@/app/hooks/useFeedback';
import { OwnerSettingNotice } from '@/app/shell/OwnerSettingNotice';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ScrollBody } from '@/components/ScrollBody';
import { SettingsRow } from '@/components/SettingsRow';
import { SettingsSection } from '@/components/SettingsSection';
import { SwitchField } from '@/components/SwitchField';
import { useColors } from '@/components/theme';
import { useFarmSettings } from '@/context/api/useFarmSettings';
import { useFarm } from '@/context/FarmProvider';

import { DeleteFarmRow } from './DeleteFarmRow';
import { FarmFields, farmSchema } from './FarmFields';

export function FarmSettingsForm() {
  const { t } = useTranslation();
  const { name, timezone, alertEmailsEnabled } = useFarm().farm;
  const { updateFarm } = useFarmSettings();
  const { showSuccess } = useFeedback();

  const form = useForm({
    initialValues: { name, timezone, alertEmailsEnabled },
    schema: farmSchema,
    confirmsDiscard: true,
    async onSubmit(typedValues, { resetForm }) {
      const values = { ...typedValues, name: typedValues.name.trim() };
      await updateFarm(values);
      resetForm({ values });
      showSuccess(t('common.saved'));
    },
  });
  const { formik } = form;

  return (
    <StackScreenFrame
      title={t('farms.settingsTitle')}
      subtitle={name}
      footer={<SubmitBar form={form} label={t('common.save')} disabled={!formik.dirty} />}
    >
      <ScrollBody>
        <OwnerSettingNotice />
        <FormikProvider value={formik}>
          <FarmFields />
        </FormikProvider>
        <SwitchField
          label={t('farms.alertEmails')}
          description={t('farms.alertEmailsHelp')}
          value={formik.values.alertEmailsEnabled}
          onChange={(value) => void formik.setFieldValue('alertEmailsEnabled', value)}
        />
        <SettingsSection title={t('farms.records')}>
          <ExportRow />
          <DeleteFarmRow />
        </SettingsSection>
      </ScrollBody>
    </StackScreenFrame>
  );
}

function ExportRow() {
  const { t } = useTranslation();
  const colors = useColors();
  const { exportFarm } = useFarmSettings();
  const { runAction, isRunning } = useAction();

  return (
    <SettingsRow
      icon="tray-arrow-down"
      title={t('farms.export')}
      subtitle={t('farms.exportHelp')}
      trailing={
        isRunning && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      }
      hasChevron={!isRunning}
      onPress={() => runAction(exportFarm)}
    />
  );
}
