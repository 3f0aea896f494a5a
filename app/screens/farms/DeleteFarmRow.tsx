import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { buildRequiredTextSchema } from '@/app/forms/fieldSchemas';
import { SubmitButton } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useFeedback } from '@/app/hooks/useFeedback';
import { ActionSheet } from '@/components/ActionSheet';
import { FormTextField } from '@/components/FormTextField';
import { InlineNotice } from '@/components/InlineNotice';
import { SettingsRow } from '@/components/SettingsRow';
import { useFarmSettings } from '@/context/api/useFarmSettings';
import { useFarm } from '@/context/FarmProvider';
import { LIMITS } from '@/domain/limits';

const schema = object({ name: buildRequiredTextSchema(LIMITS.farmNameLength) });

export function DeleteFarmRow() {
  const { t } = useTranslation();
  const farmName = useFarm().farm.name;
  const { deleteFarm } = useFarmSettings();
  const { showSuccess } = useFeedback();
  const [isOpen, setIsOpen] = useState(false);

  const form = useForm({
    initialValues: { name: '' },
    schema,
    async onSubmit({ name }) {
      await deleteFarm(name.trim());
      showSuccess(t('farms.deleted', { farmName }));
    },
  });

  function closeSheet() {
    setIsOpen(false);
    // The name is a confirmation, so it is typed again each time.
    form.formik.resetForm();
  }

  return (
    <FormikProvider value={form.formik}>
      <SettingsRow
        icon="trash-can-outline"
        isDestructive
        title={t('farms.delete')}
        subtitle={t('farms.deleteHelp')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={t('farms.deleteTitle', { farmName })}
        onClose={closeSheet}
      >
        <InlineNotice tone="warning" message={t('farms.deleteWarning')} />
        <FormTextField name="name" label={t('farms.deleteName')} autoCorrect={false} />
        <SubmitButton form={form} variant="danger" label={t('farms.deleteForGood')} />
      </ActionSheet>
    </FormikProvider>
  );
}
