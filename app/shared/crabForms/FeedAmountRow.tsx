import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { buildNumberSchema, FEED_RULES } from '@/app/forms/fieldSchemas';
import { SubmitButton } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { ACTIVITY_ICONS } from '@/app/shared/history/activityIcons';
import { ActionSheet } from '@/components/ActionSheet';
import { useFormatter } from '@/context/useFormatter';
import { useLastFeedAmount } from '@/context/useLastFeedAmount';
import { toOptionalNumber } from '@/domain/parseDecimal';

import { GramsField } from './GramsField';
import { OptionRow, type OptionSheetProps } from './OptionRow';

const schema = object({ grams: buildNumberSchema(FEED_RULES) });

/** Shows and changes the amount that `useLastFeedAmount` returns. */
export function FeedAmountRow({ isOpen, onOpenChange }: OptionSheetProps) {
  const { t } = useTranslation();
  const { formatGrams, formatNumber } = useFormatter();
  const { lastFeedAmountG, rememberFeedAmount } = useLastFeedAmount();
  const label = t('rounds.feedAmount.label');

  const form = useForm({
    initialValues: { grams: '' },
    schema,
    async onSubmit(values, { resetForm }) {
      rememberFeedAmount(toOptionalNumber(values.grams));
      resetForm({ values });
      onOpenChange(false);
    },
  });

  function openSheet() {
    const grams = lastFeedAmountG === undefined ? '' : formatNumber(lastFeedAmountG);
    if (!form.formik.dirty) form.formik.resetForm({ values: { grams } });
    onOpenChange(true);
  }

  return (
    <>
      <OptionRow
        icon={ACTIVITY_ICONS.feeding}
        label={label}
        value={
          lastFeedAmountG === undefined ? t('rounds.feedAmount.none') : formatGrams(lastFeedAmountG)
        }
        onPress={openSheet}
      />
      <ActionSheet isOpen={isOpen} onClose={() => onOpenChange(false)} title={label}>
        <FormikProvider value={form.formik}>
          <GramsField
            name="grams"
            label={t('box.fields.feedAmount')}
            hint={t('common.optional')}
            onSubmitEditing={form.submit}
          />
          <SubmitButton form={form} label={t('common.done')} />
        </FormikProvider>
      </ActionSheet>
    </>
  );
}
