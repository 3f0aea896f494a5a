import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormDateField } from '@/app/forms/FormDateField';
import { useForm } from '@/app/forms/useForm';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import { ActionButton } from '@/components/ActionButton';
import { ActionSheet } from '@/components/ActionSheet';
import { InlineNotice } from '@/components/InlineNotice';
import { useFormatter } from '@/context/useFormatter';
import { buildIssueReference, type MergedIssue } from '@/domain/issues';
import type { ItemDraft } from '@/types/queue';

import { buildIssueDateSchema } from './issueForms';

type Props = { issue: MergedIssue; isOpen: boolean; onClose(): void };

export function ResolutionSheet({ issue, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const saveItems = useSaveItems();

  const { formik, formError, submit } = useForm({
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
      <FormikProvider value={formik}>
        <FormDateField name="resolvedAt" label={t('issues.detail.resolvedOn')} />
        {!!formError && <InlineNotice tone="danger" message={formError} />}
        <ActionButton icon="check" label={t('issues.detail.markResolved')} onPress={submit} />
      </FormikProvider>
    </ActionSheet>
  );
}
