import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { buildNumberSchema, buildRequiredTextSchema } from '@/app/forms/fieldSchemas';
import { SubmitBar } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useFeedback } from '@/app/hooks/useFeedback';
import { MissingRowScreen } from '@/app/shell/MissingRowScreen';
import { OwnerSettingNotice } from '@/app/shell/OwnerSettingNotice';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { FormTextField } from '@/components/FormTextField';
import { ScrollBody } from '@/components/ScrollBody';
import { useRowWrites } from '@/context/api/useRowWrites';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { findById, listActive } from '@/domain/farmState';
import { LIMITS } from '@/domain/limits';
import { toOptionalNumber } from '@/domain/parseDecimal';
import type { Row, WaterSystem } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { BoxCountField, boxCountSchema } from './BoxCountField';
import { NO_WATER_SYSTEM, WaterSystemField } from './WaterSystemField';

const updateSchema = object({
  name: buildRequiredTextSchema(LIMITS.rowNameLength),
  columnCount: buildNumberSchema({ min: 1, max: LIMITS.columnCount, decimalCount: 0 }),
});
const creationSchema = updateSchema.shape({ boxCount: boxCountSchema });

export function RowFormScreen({ navigation, route }: ScreenProps<'RowForm'>) {
  const { t } = useTranslation();
  const { rows, systems } = useFarm();
  const isOwner = useIsOwner();
  const { createRow, updateRow } = useRowWrites();
  const { showSuccess } = useFeedback();
  const rowId = route.params?.rowId;
  const row = findById(rows, rowId);

  const form = useForm({
    initialValues: buildInitialValues(row, systems),
    schema: rowId ? updateSchema : creationSchema,
    confirmsDiscard: true,
    async onSubmit({ name, boxCount, waterSystemId, columnCount }) {
      const fields = {
        name: name.trim(),
        waterSystemId: waterSystemId === NO_WATER_SYSTEM ? undefined : waterSystemId,
        columnCount: toOptionalNumber(columnCount),
      };
      if (rowId) await updateRow(rowId, fields);
      else await createRow({ ...fields, boxCount: toOptionalNumber(boxCount) });
      showSuccess(t(rowId ? 'rows.form.saved' : 'rows.form.added', { name: fields.name }));
      navigation.goBack();
    },
  });

  if (rowId && !row) return <MissingRowScreen />;

  return (
    <StackScreenFrame
      title={t(row ? 'rows.form.editTitle' : 'rows.form.addTitle')}
      subtitle={row?.name}
      footer={isOwner && <SubmitBar form={form} label={t(row ? 'common.save' : 'rows.addRow')} />}
    >
      <ScrollBody>
        <OwnerSettingNotice />

        {isOwner && (
          <FormikProvider value={form.formik}>
            <FormTextField
              name="name"
              label={t('rows.form.name')}
              placeholder={t('rows.form.namePlaceholder')}
              helperText={t(row ? 'rows.form.renameHelp' : 'rows.form.nameHelp')}
              autoCorrect={false}
              autoFocus={!row}
            />
            {!row && (
              <BoxCountField rowName={form.formik.values.name} onSubmitEditing={form.submit} />
            )}
            <WaterSystemField />
            <FormTextField
              name="columnCount"
              label={t('rows.form.columnCount')}
              hint={t('common.optional')}
              helperText={t('rows.form.columnCountHelp')}
              keyboardType="number-pad"
              onSubmitEditing={form.submit}
            />
          </FormikProvider>
        )}
      </ScrollBody>
    </StackScreenFrame>
  );
}

/** A new row on a farm with one active water system starts with that system. */
function buildInitialValues(row: Row | undefined, systems: WaterSystem[]) {
  const activeSystems = listActive(systems);
  const onlySystem = activeSystems.length === 1 ? activeSystems[0] : undefined;
  return {
    name: row?.name ?? '',
    boxCount: '',
    waterSystemId: (row ? row.waterSystemId : onlySystem?.id) ?? NO_WATER_SYSTEM,
    columnCount: String(row?.columnCount ?? ''),
  };
}
