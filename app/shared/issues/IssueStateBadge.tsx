import { useTranslation } from 'react-i18next';

import { ToneBadge } from '@/components/ToneBadge';
import type { MergedIssue } from '@/domain/history/issues';

export function IssueStateBadge({ issue }: { issue: MergedIssue }) {
  const { t } = useTranslation();
  if (issue.state === 'resolved') {
    return <ToneBadge label={t('issues.states.resolved')} tone="success" icon="check" />;
  }
  if (!issue.currentBox) return <ToneBadge label={t('issues.states.unresolved')} />;
  return <ToneBadge label={t('issues.states.open')} tone="danger" icon="alert-circle-outline" />;
}
