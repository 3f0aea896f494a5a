import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { buildDateSchema } from '@/app/forms/buildDateSchema';
import { FormDateField } from '@/app/forms/FormDateField';
import { useForm } from '@/app/forms/useForm';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import { ActionButton } from '@/components/ActionButton';
import { ActionSheet } from '@/components/ActionSheet';
import { InlineNotice } from '@/components/InlineNotice';
import { useFormatter } from '@/context/useFormatter';
import type { Box } from '@/types/api';

import { StockingFields } from './StockingFields';
import { buildStockingDraft, INITIAL_STOCKING_VALUES, stockingSchema } from './stockingForm';

type Props = { box: Box; isOpen: boolean; subtitle?: string; onClose(): void };

export function StockingSheet({ box, isOpen, subtitle, onClose }: Props) {
  const { t } = useTranslation();
  const { getToday } = useFormatter();
  const saveItems = useSaveItems();
  const { code } = box;

  const { formik, formError, submit } = useForm({
    initialValues: { ...INITIAL_STOCKING_VALUES, stockedAt: '' },
    schema: stockingSchema.shape({ stockedAt: buildDateSchema(getToday) }),
    async onSubmit(values, { resetForm }) {
      if (box.crab) return;
      const draft = buildStockingDraft(box.id, values);
      if (!(await saveItems([draft], t('box.stocking.saved', { code })))) return;
      resetForm();
      onClose();
    },
  });

  // The form's own save fills the box just before the sheet closes.
  const isOccupied = box.crab !== null && !formik.isSubmitting;

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('box.stocking.title', { code })}
      subtitle={isOccupied ? undefined : subtitle}
    >
      {isOccupied && <InlineNotice tone="danger" message={t('box.stocking.occupied', { code })} />}
      {(!isOccupied || formik.dirty) && (
        <FormikProvider value={formik}>
          <StockingFields />
          <FormDateField name="stockedAt" label={t('box.stocking.date')} />
          {!!formError && <InlineNotice tone="danger" message={formError} />}
          <ActionButton label={t('box.stocking.submit')} disabled={isOccupied} onPress={submit} />
        </FormikProvider>
      )}
    </ActionSheet>
  );
}
