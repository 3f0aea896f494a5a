import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormDateField } from '@/app/forms/FormDateField';
import { SubmitButton } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import { ActionSheet } from '@/components/ActionSheet';
import { useFormatter } from '@/context/useFormatter';
import { buildIssueReference, type MergedIssue } from '@/domain/history/issues';
import type { ItemDraft } from '@/types/queue';

import { buildIssueDateSchema } from './issueForms';

type Props = { issue: MergedIssue; isOpen: boolean; onClose(): void };

export function ResolutionSheet({ issue, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const saveItems = useSaveItems();

  const form = useForm({
    initialValues: { resolvedAt: '' },
    schema: object({ resolvedAt: buildIssueDateSchema(issue.startedAt, formatter) }),
    async onSubmit(values, { resetForm }) {
      const resolvedAt = values.resolvedAt || formatter.getToday();
      const draft: ItemDraft = {
        kind: 'issueStateChange',
        ...buildIssueReference(issue),
        payload: { issueId: issue.id, state: 'resolved', resolvedAt },
      };
      if (!(await saveItems([draft], t('issues.detail.resolved')))) return;
      resetForm();
      onClose();
    },
  });

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('issues.detail.resolveTitle')}
      subtitle={issue.title}
    >
      <FormikProvider value={form.formik}>
        <FormDateField name="resolvedAt" label={t('issues.detail.resolvedOn')} />
        <SubmitButton form={form} icon="check" label={t('issues.detail.markResolved')} />
      </FormikProvider>
    </ActionSheet>
  );
}
