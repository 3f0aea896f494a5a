import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { OptionRow, type OptionSheetProps } from '@/app/shared/crabForms/OptionRow';
import { StockingFields } from '@/app/shared/crabForms/StockingFields';
import { stockingSchema, type StockingValues } from '@/app/shared/crabForms/stockingForm';
import { ActionSheet } from '@/components/ActionSheet';
import { useFormatter } from '@/context/useFormatter';
import { toOptionalNumber } from '@/domain/parseDecimal';
import { joinParts } from '@/locales/joinParts';

type Props = OptionSheetProps & { values: StockingValues; onChange(values: StockingValues): void };

/** Shows and changes the weight, sex and lot that each scanned box is stocked with. */
export function StockingOptionsRow({ values, onChange, isOpen, onOpenChange }: Props) {
  const { t } = useTranslation();
  const { formatGrams } = useFormatter();
  const form = useForm({
    initialValues: values,
    schema: stockingSchema,
    async onSubmit(nextValues) {
      onChange(nextValues);
      onOpenChange(false);
    },
  });

  const label = t('scanner.stockingOptions');
  const weightG = toOptionalNumber(values.weightG);
  const parts = [
    weightG !== undefined && formatGrams(weightG),
    values.sex !== 'unknown' && t(`box.sex.${values.sex}`),
    values.lot.trim(),
  ];

  return (
    <>
      <OptionRow
        icon="plus"
        label={label}
        value={joinParts(parts) || t('scanner.noStockingOptions')}
        onPress={() => onOpenChange(true)}
      />
      <ActionSheet isOpen={isOpen} onClose={() => onOpenChange(false)} title={label}>
        <FormikProvider value={form.formik}>
          <StockingFields />
          <SubmitButton form={form} label={t('common.done')} />
        </FormikProvider>
      </ActionSheet>
    </>
  );
}
