import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EntryRow } from '@/app/shared/history/EntryRow';
import { InlineNotice } from '@/components/InlineNotice';
import type { MergedIssue } from '@/domain/history/issues';

export function TreatmentList({ issue }: { issue: MergedIssue }) {
  const { t } = useTranslation();
  if (issue.treatmentCount === 0) return <InlineNotice message={t('issues.detail.noTreatments')} />;

  return (
    <View>
      {issue.treatments.map((treatment) => (
        <EntryRow
          key={treatment.id}
          entry={treatment}
          description={{
            title: treatment.action,
            detail: treatment.dose && t('timeline.entries.dose', { dose: treatment.dose }),
            icon: 'medical-bag',
            tone: 'warning',
          }}
        />
      ))}
    </View>
  );
}
