import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { OutlinedCard } from '@/components/OutlinedCard';
import { ProgressRing } from '@/components/ProgressRing';
import { spacing } from '@/components/theme';
import { listUnfedRows, type FarmCrabSummary } from '@/domain/dailyWork/summarizeCrabs';

export function FeedingCard({ crabs: { rows, fedCount, liveCount } }: { crabs: FarmCrabSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unfedRows = listUnfedRows(rows).map(({ row }) => row);
  const [nextRow, secondRow] = unfedRows;

  function formatUnfedRows(): string {
    if (!nextRow) return t('today.feeding.allFed');
    if (!secondRow) return t('today.feeding.oneRowLeft', { name: nextRow.name });
    if (unfedRows.length > 2) return t('today.feeding.rowsLeft', { count: unfedRows.length });
    return t('today.feeding.twoRowsLeft', { first: nextRow.name, second: secondRow.name });
  }

  return (
    <OutlinedCard style={styles.card}>
      <ProgressRing fraction={fedCount / liveCount} label={t('today.feeding.title')} />
      <View style={styles.texts}>
        <AppText variant="heading">{t('today.feeding.title')}</AppText>
        <AppText variant="caption">
          {t('today.feeding.progress', { fedCount, count: liveCount })}
        </AppText>
        <AppText variant="caption">{formatUnfedRows()}</AppText>
      </View>
      {nextRow && (
        <ActionButton
          isCompact
          label={t(fedCount > 0 ? 'common.continue' : 'today.feeding.start')}
          onPress={() =>
            navigation.navigate('BatchEntry', { rowId: nextRow.id, activityType: 'feeding' })
          }
          style={styles.button}
        />
      )}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flexGrow: 100, flexBasis: 120 },
  button: { flexGrow: 1 },
});
