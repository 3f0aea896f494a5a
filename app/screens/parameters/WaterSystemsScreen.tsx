import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { buildRequiredTextSchema } from '@/app/forms/fieldSchemas';
import { SubmitButton } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useFeedback } from '@/app/hooks/useFeedback';
import { OwnerSettingNotice } from '@/app/shell/OwnerSettingNotice';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { ActionSheet } from '@/components/ActionSheet';
import { AppText } from '@/components/AppText';
import { FormTextField } from '@/components/FormTextField';
import { ScrollBody } from '@/components/ScrollBody';
import { useWaterSettings } from '@/context/api/useWaterSettings';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { usePullToRefresh } from '@/context/usePullToRefresh';
import { findById, listActive } from '@/domain/farmState';
import { LIMITS } from '@/domain/limits';
import type { WaterSystem } from '@/types/api';

import { ArchivableList } from './ArchivableList';

const schema = object({ name: buildRequiredTextSchema(LIMITS.systemNameLength) });

export function WaterSystemsScreen() {
  const { t } = useTranslation();
  const { systems, rows } = useFarm();
  const isOwner = useIsOwner();
  const { saveSystem } = useWaterSettings();
  const { showSuccess } = useFeedback();
  const refreshProps = usePullToRefresh();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [editedId, setEditedId] = useState<string>();

  const form = useForm({
    initialValues: { name: '' },
    schema,
    async onSubmit({ name }, helpers) {
      const archived = findById(systems, editedId)?.archived;
      const saved = await saveSystem({ name: name.trim(), archived }, editedId);
      showSuccess(t('parameters.saved', { name: saved.name }));
      setIsSheetOpen(false);
      helpers.resetForm();
    },
  });

  function openSheet(system?: WaterSystem) {
    // Reopening the same sheet keeps what was typed into it.
    if (system?.id !== editedId || !form.formik.dirty) {
      form.formik.resetForm({ values: { name: system?.name ?? '' } });
    }
    setEditedId(system?.id);
    setIsSheetOpen(true);
  }

  function describeRows(system: WaterSystem) {
    const names = rows.filter((row) => row.waterSystemId === system.id).map((row) => row.name);
    return names.length === 0
      ? t('parameters.systems.noRows')
      : t('parameters.systems.rows', { count: names.length, names: names.join(', ') });
  }

  return (
    <StackScreenFrame
      title={t('parameters.systems.title')}
      subtitle={t('parameters.systems.subtitle')}
      footer={
        isOwner && (
          <ActionBar>
            <ActionButton
              icon="plus"
              label={t('parameters.systems.add')}
              onPress={() => openSheet()}
            />
          </ActionBar>
        )
      }
    >
      <ScrollBody {...refreshProps}>
        <OwnerSettingNotice />
        <ArchivableList
          entities={systems}
          getSubtitle={describeRows}
          canArchive={listActive(systems).length > 1}
          onPress={isOwner ? openSheet : undefined}
          onSave={({ id, ...input }) => saveSystem(input, id)}
        />
        {isOwner && <AppText variant="caption">{t('parameters.systems.help')}</AppText>}
      </ScrollBody>
      <FormikProvider value={form.formik}>
        <ActionSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          title={t(editedId ? 'parameters.systems.rename' : 'parameters.systems.add')}
        >
          <FormTextField
            name="name"
            label={t('parameters.systems.name')}
            returnKeyType="done"
            onSubmitEditing={form.submit}
          />
          <SubmitButton label={t('common.save')} form={form} />
        </ActionSheet>
      </FormikProvider>
    </StackScreenFrame>
  );
}
