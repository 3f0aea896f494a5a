import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionHeader } from '@/components/SectionHeader';
import { SCREEN_PADDING, spacing } from '@/components/theme';
import { ThemedRefreshControl } from '@/components/ThemedRefreshControl';
import { useBottomInset } from '@/components/useBottomInset';
import { useTimeline } from '@/context/api/useCrabHistory';
import { useFormatter } from '@/context/useFormatter';
import { usePullToRefresh } from '@/context/usePullToRefresh';
import {
  foldTimeline,
  toEntryLine,
  type RunLine,
  type TimelineLine,
} from '@/domain/history/foldTimeline';
import { joinParts } from '@/locales/joinParts';

import { TimelineEntryRow } from './TimelineEntryRow';
import { TimelineFilterSheet, type TimelineView } from './TimelineFilterSheet';
import { TimelineFooter } from './TimelineFooter';
import { TimelineRunRow } from './TimelineRunRow';

type Props = {
  /** With both ids, the user chooses between this crab and all of the box's crabs. */
  crabId?: string;
  boxId?: string;
  /** The screen's content above the timeline, which scrolls with it. */
  children: ReactNode;
};

export function TimelineList({ crabId, boxId, children }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const paddingBottom = useBottomInset() + SCREEN_PADDING;
  const { isRefreshing, onRefresh } = usePullToRefresh();
  const [view, setView] = useState<TimelineView>({ scopeName: 'crab', filter: 'all' });
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [expandedIds, setExpandedIds] = useState<ReadonlySet<string>>(new Set());

  const scopeName = crabId ? view.scopeName : 'box';
  const scope = useMemo(
    () => (crabId && scopeName === 'crab' ? { crabId } : { boxId: boxId ?? '' }),
    [scopeName, crabId, boxId],
  );
  const timeline = useTimeline(scope, view.filter);
  const { entries, query } = timeline;
  const isFiltered = view.filter !== 'all';
  const lines = useMemo<TimelineLine[]>(
    () =>
      isFiltered ? entries.map((entry) => toEntryLine(entry)) : foldTimeline(entries, expandedIds),
    [entries, isFiltered, expandedIds],
  );

  function toggleRun({ entryIds, isExpanded }: RunLine) {
    const nextIds = new Set(expandedIds);
    for (const id of entryIds) {
      if (isExpanded) nextIds.delete(id);
      else nextIds.add(id);
    }
    setExpandedIds(nextIds);
  }

  const filterLabel = [
    t(`timeline.scopes.${scopeName}`),
    isFiltered && t(`timeline.filters.${view.filter}`),
  ];
  const header = (
    <View>
      <View style={styles.content}>{children}</View>
      <SectionHeader
        title={t('timeline.title')}
        action={{
          label: joinParts(filterLabel),
          icon: 'chevron-down',
          onPress: () => setIsFilterOpen(true),
        }}
      />
      {!!query.staleCopyLoadedAt && (
        <AppText variant="caption">
          {t('shell.staleCopy', { time: formatDateTime(query.staleCopyLoadedAt) })}
        </AppText>
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={lines}
        keyExtractor={(line) => line.key}
        getItemType={(line) => line.kind}
        renderItem={({ item: line }) =>
          line.kind === 'run' ? (
            <TimelineRunRow run={line} onToggle={() => toggleRun(line)} />
          ) : (
            <TimelineEntryRow line={line} linksToCrab={scopeName === 'box'} />
          )
        }
        ListHeaderComponent={header}
        ListFooterComponent={
          <TimelineFooter
            timeline={timeline}
            isFiltered={isFiltered}
            onClearFilter={() => setView({ ...view, filter: 'all' })}
          />
        }
        // The default keeps the first visible entry in place, which scrolls the header off screen.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={query.loadNextPage}
        refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
        contentContainerStyle={{ padding: SCREEN_PADDING, paddingBottom }}
      />
      <TimelineFilterSheet
        isOpen={isFilterOpen}
        view={view}
        canChooseScope={crabId !== undefined && boxId !== undefined}
        onChange={setView}
        onClose={() => setIsFilterOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.xs },
});
