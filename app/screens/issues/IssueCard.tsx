import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IssueStateBadge } from '@/app/shared/issues/IssueStateBadge';
import { SEVERITY_TONES } from '@/app/shared/issues/SeverityBadge';
import { AppText } from '@/components/AppText';
import { OutlinedCard } from '@/components/OutlinedCard';
import { StatGrid } from '@/components/StatGrid';
import { spacing, toneTokens, useToneColors } from '@/components/theme';
import { useFormatter } from '@/context/useFormatter';
import type { MergedIssue } from '@/domain/history/issues';

export function IssueCard({ issue }: { issue: MergedIssue }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { title, symptom, severity, startedAt, resolvedAt } = issue;
  const { vivid } = useToneColors(
    issue.state === 'resolved' ? 'success' : SEVERITY_TONES[severity],
  );

  return (
    <OutlinedCard borderColor={vivid}>
      <View style={styles.heading}>
        <AppText variant="title" color="text" style={styles.title}>
          {title}
        </AppText>
        <IssueStateBadge issue={issue} />
      </View>
      {!!symptom && symptom !== title && (
        <AppText color="textSecondary">{t('issues.detail.symptom', { symptom })}</AppText>
      )}
      <StatGrid
        variant="plain"
        stats={[
          {
            label: t('issues.fields.severity'),
            value: t(`issues.severities.${severity}`),
            color: toneTokens[SEVERITY_TONES[severity]].text,
          },
          { label: t('issues.fields.startedAt'), value: formatDate(startedAt) },
          {
            label: t('issues.fields.resolvedAt'),
            value: resolvedAt ? formatDate(resolvedAt) : t('box.noValue'),
          },
        ]}
      />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
