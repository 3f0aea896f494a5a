import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useForm } from '@/app/forms/useForm';
import { useFeedback } from '@/app/hooks/useFeedback';
import { ActionButton } from '@/components/ActionButton';
import { ActionSheet } from '@/components/ActionSheet';
import { InlineNotice } from '@/components/InlineNotice';
import { useRowWrites } from '@/context/useRowWrites';
import { toOptionalNumber } from '@/domain/parseDecimal';
import type { Row } from '@/types/api';

import { BoxCountField, boxCountSchema } from './BoxCountField';

const schema = object({ boxCount: boxCountSchema });

type Props = { row: Row; isOpen: boolean; onClose(): void };

export function BoxCreationSheet({ row, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const { createBoxes } = useRowWrites();
  const { showSuccess } = useFeedback();

  const { formik, formError, submit } = useForm({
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
      <FormikProvider value={formik}>
        <BoxCountField rowName={row.name} onSubmitEditing={submit} />
      </FormikProvider>
      {!!formError && <InlineNotice tone="danger" message={formError} />}
      <ActionButton label={t('rows.addBoxes')} isLoading={formik.isSubmitting} onPress={submit} />
    </ActionSheet>
  );
}
