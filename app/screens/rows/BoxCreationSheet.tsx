import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { SubmitButton } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useFeedback } from '@/app/hooks/useFeedback';
import { ActionSheet } from '@/components/ActionSheet';
import { useRowWrites } from '@/context/api/useRowWrites';
import { toOptionalNumber } from '@/domain/parseDecimal';
import type { Row } from '@/types/api';

import { BoxCountField, boxCountSchema } from './BoxCountField';

const schema = object({ boxCount: boxCountSchema });

type Props = { row: Row; isOpen: boolean; onClose(): void };

export function BoxCreationSheet({ row, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const { createBoxes } = useRowWrites();
  const { showSuccess } = useFeedback();

  const form = useForm({
    initialValues: { boxCount: '' },
    schema,
    async onSubmit(values, { resetForm }) {
      const count = toOptionalNumber(values.boxCount) ?? 0;
      await createBoxes(row.id, count);
      showSuccess(t('rows.boxCreation.done', { count }));
      resetForm();
      onClose();
    },
  });

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('rows.boxCreation.title', { name: row.name })}
    >
      <FormikProvider value={form.formik}>
        <BoxCountField rowName={row.name} onSubmitEditing={form.submit} />
      </FormikProvider>
      <SubmitButton form={form} label={t('rows.addBoxes')} />
    </ActionSheet>
  );
}
