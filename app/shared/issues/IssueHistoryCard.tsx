import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { OutlinedCard } from '@/components/OutlinedCard';
import { spacing } from '@/components/theme';
import { useFormatter } from '@/context/useFormatter';
import type { MergedIssue } from '@/domain/history/issues';
import { joinParts } from '@/locales/joinParts';

import { formatTreatmentCount } from './formatTreatmentCount';
import { IssueStateBadge } from './IssueStateBadge';

/** An issue of a crab's record, with the remedies that were tried. */
export function IssueHistoryCard({ issue }: { issue: MergedIssue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const startDate = formatDate(issue.startedAt);
  const captionParts = [
    t(`issues.severities.${issue.severity}`),
    issue.resolvedAt
      ? t('timeline.period', { startDate, endDate: formatDate(issue.resolvedAt) })
      : t('issues.since', { date: startDate }),
    formatTreatmentCount(issue.treatmentCount),
  ];
  const remedies = new Set(
    issue.treatments.map(({ action, dose }) => (dose ? `${action} · ${dose}` : action)),
  );

  return (
    <OutlinedCard onPress={() => navigation.navigate('IssueDetail', { issueId: issue.id })}>
      <View style={[styles.line, styles.titleLine]}>
        <AppText weight="semibold" style={styles.title}>
          {issue.title}
        </AppText>
        <IssueStateBadge issue={issue} />
      </View>
      <AppText variant="caption">{joinParts(captionParts)}</AppText>
      {[...remedies].map((remedy) => (
        <View key={remedy} style={styles.line}>
          <AppIcon name="medical-bag" size={18} color="warning" />
          <AppText style={styles.text}>{remedy}</AppText>
        </View>
      ))}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleLine: { flexWrap: 'wrap', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
  text: { flex: 1 },
});
