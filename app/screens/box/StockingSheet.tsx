import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { buildDateSchema } from '@/app/forms/buildDateSchema';
import { FormDateField } from '@/app/forms/FormDateField';
import { SubmitButton } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import { StockingFields } from '@/app/shared/crabForms/StockingFields';
import {
  buildStockingDraft,
  INITIAL_STOCKING_VALUES,
  stockingSchema,
} from '@/app/shared/crabForms/stockingForm';
import { ActionSheet } from '@/components/ActionSheet';
import { InlineNotice } from '@/components/InlineNotice';
import { useFormatter } from '@/context/useFormatter';
import type { Box } from '@/types/api';

type Props = { box: Box; isOpen: boolean; subtitle?: string; onClose(): void };

export function StockingSheet({ box, isOpen, subtitle, onClose }: Props) {
  const { t } = useTranslation();
  const { getToday } = useFormatter();
  const saveItems = useSaveItems();
  const { code } = box;

  const form = useForm({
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
  const isOccupied = box.crab !== null && !form.formik.isSubmitting;

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('box.stocking.title', { code })}
      subtitle={isOccupied ? undefined : subtitle}
    >
      {isOccupied && <InlineNotice tone="danger" message={t('box.stocking.occupied', { code })} />}
      {(!isOccupied || form.formik.dirty) && (
        <FormikProvider value={form.formik}>
          <StockingFields />
          <FormDateField name="stockedAt" label={t('box.stocking.date')} />
          <SubmitButton form={form} label={t('box.stocking.submit')} disabled={isOccupied} />
        </FormikProvider>
      )}
    </ActionSheet>
  );
}
