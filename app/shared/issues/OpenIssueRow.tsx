import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useFormatter } from '@/context/useFormatter';
import type { OpenIssue } from '@/types/api';

import { formatTreatmentCount } from './formatTreatmentCount';
import { SeverityBadge } from './SeverityBadge';

type Props = { issue: OpenIssue; boxCode?: string };

export function OpenIssueRow({ issue, boxCode }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { title, treatmentCount } = issue;
  const since = t('issues.since', { date: formatDate(issue.startedAt) });

  return (
    <ListRow
      variant="card"
      title={boxCode ? t('issues.boxAndTitle', { code: boxCode, title }) : title}
      subtitle={`${since} · ${formatTreatmentCount(treatmentCount)}`}
      badge={<SeverityBadge severity={issue.severity} />}
      onPress={() => navigation.navigate('IssueDetail', { issueId: issue.id })}
    />
  );
}
