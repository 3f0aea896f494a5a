import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyFarmState } from '@/app/shared/setup/EmptyFarmState';
import { TabScreenFrame } from '@/app/shell/TabScreenFrame';
import { InlineNotice } from '@/components/InlineNotice';
import { SectionHeader } from '@/components/SectionHeader';
import { StatGrid } from '@/components/StatGrid';
import { SCREEN_PADDING, spacing } from '@/components/theme';
import { ThemedRefreshControl } from '@/components/ThemedRefreshControl';
import { useDailySummary } from '@/context/DailySummaryProvider';
import { useFarm } from '@/context/FarmProvider';
import { usePullToRefresh } from '@/context/usePullToRefresh';

import { AlertList } from './AlertList';
import { FeedingCard } from './FeedingCard';
import { ReminderCard } from './ReminderCard';
import { RowProgress } from './RowProgress';
import { UnfinishedBatches } from './UnfinishedBatches';

const FIGURES = ['liveCount', 'checkedCount', 'stockedTodayCount', 'emptyBoxCount'] as const;

export function DailySummaryScreen() {
  const { t } = useTranslation();
  const { crabs, alerts } = useDailySummary();
  const { isRefreshing, onRefresh } = usePullToRefresh();
  const hasBoxes = useFarm().boxesById.size > 0;

  if (!hasBoxes && alerts.length === 0) {
    return (
      <TabScreenFrame>
        <EmptyFarmState />
      </TabScreenFrame>
    );
  }

  const hasCrabs = crabs.liveCount > 0;
  const header = (
    <View style={styles.header}>
      {hasCrabs ? <FeedingCard crabs={crabs} /> : <InlineNotice message={t('today.noCrabs')} />}
      <UnfinishedBatches />
      <AlertList />
      <StatGrid
        stats={FIGURES.map((name) => ({
          label: t(`today.figures.${name}`),
          value: String(crabs[name]),
        }))}
      />
      <ReminderCard />
      {hasCrabs && <SectionHeader title={t('today.feeding.byRow')} style={styles.heading} />}
    </View>
  );

  return (
    <TabScreenFrame>
      <FlashList
        data={crabs.rows.filter(({ liveCount }) => liveCount > 0)}
        keyExtractor={({ row }) => row.id}
        renderItem={({ item }) => <RowProgress {...item} />}
        ListHeaderComponent={header}
        // Otherwise a new alert would scroll the top of the header out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      />
    </TabScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_PADDING },
  header: { gap: spacing.md },
  heading: { marginTop: spacing.xs },
});
