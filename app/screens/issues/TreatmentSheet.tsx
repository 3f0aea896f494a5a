import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  toOptionalText,
} from '@/app/forms/fieldSchemas';
import { FormDateField } from '@/app/forms/FormDateField';
import { SubmitButton } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import { ActionSheet } from '@/components/ActionSheet';
import { useFarm } from '@/context/FarmProvider';
import { useFormatter } from '@/context/useFormatter';
import { buildIssueReference, type MergedIssue } from '@/domain/history/issues';
import { LIMITS } from '@/domain/limits';
import type { ItemDraft } from '@/types/queue';

import { buildIssueDateSchema, getTreatmentTime } from './issueForms';
import { TreatmentFields } from './TreatmentFields';

type Props = { issue: MergedIssue; isOpen: boolean; onClose(): void };

export function TreatmentSheet({ issue, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const { timezone } = useFarm().farm;
  const formatter = useFormatter();
  const saveItems = useSaveItems();

  const form = useForm({
    initialValues: { action: '', dose: '', date: '' },
    schema: object({
      action: buildRequiredTextSchema(LIMITS.treatmentActionLength),
      dose: buildOptionalTextSchema(LIMITS.doseLength),
      date: buildIssueDateSchema(issue.startedAt, formatter),
    }),
    async onSubmit({ action, dose, date }, { resetForm }) {
      const draft: ItemDraft = {
        kind: 'treatment',
        ...buildIssueReference(issue),
        at: getTreatmentTime(date, formatter.getToday(), timezone),
        payload: { issueId: issue.id, action: action.trim(), dose: toOptionalText(dose) },
      };
      if (!(await saveItems([draft], t('issues.detail.treatmentSaved')))) return;
      resetForm();
      onClose();
    },
  });

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('issues.detail.addTreatment')}
      subtitle={issue.title}
    >
      <FormikProvider value={form.formik}>
        <TreatmentFields />
        <FormDateField name="date" label={t('issues.fields.date')} />
        <SubmitButton form={form} label={t('issues.detail.saveTreatment')} />
      </FormikProvider>
    </ActionSheet>
  );
}
