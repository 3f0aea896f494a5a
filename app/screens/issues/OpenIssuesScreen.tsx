import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OpenIssueRow } from '@/app/shared/issues/OpenIssueRow';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ChipRow } from '@/components/ChipRow';
import { EmptyState } from '@/components/EmptyState';
import { FilterChip } from '@/components/FilterChip';
import { InlineNotice } from '@/components/InlineNotice';
import { ScrollBody } from '@/components/ScrollBody';
import { SCREEN_PADDING, spacing } from '@/components/theme';
import { ThemedRefreshControl } from '@/components/ThemedRefreshControl';
import { useBottomInset } from '@/components/useBottomInset';
import { useFarm } from '@/context/FarmProvider';
import { usePullToRefresh } from '@/context/usePullToRefresh';
import { listOpenIssues, SEVERITIES } from '@/domain/history/issues';
import type { Severity } from '@/types/api';

const SEVERITY_FILTERS = [undefined, ...[...SEVERITIES].reverse()];

export function OpenIssuesScreen() {
  const { t } = useTranslation();
  const state = useFarm();
  const paddingBottom = useBottomInset() + SCREEN_PADDING;
  const { isRefreshing, onRefresh } = usePullToRefresh();
  const [chosenSeverity, setChosenSeverity] = useState<Severity>();
  const boxIssues = useMemo(() => listOpenIssues(state), [state]);
  const filterIssues = (severity: Severity | undefined) =>
    boxIssues.filter(({ issue }) => !severity || issue.severity === severity);

  if (boxIssues.length === 0) {
    return (
      <StackScreenFrame title={t('issues.openIssues')}>
        <ScrollBody isRefreshing={isRefreshing} onRefresh={onRefresh}>
          <EmptyState
            icon="check"
            tone="success"
            title={t('issues.noneTitle')}
            text={t('issues.noneText')}
          />
        </ScrollBody>
      </StackScreenFrame>
    );
  }

  const filters = (
    <ChipRow style={styles.filters}>
      {SEVERITY_FILTERS.map((severity) => (
        <FilterChip
          key={severity ?? 'all'}
          label={severity ? t(`issues.severities.${severity}`) : t('common.all')}
          count={filterIssues(severity).length}
          isSelected={severity === chosenSeverity}
          onPress={() => setChosenSeverity(severity)}
        />
      ))}
    </ChipRow>
  );

  return (
    <StackScreenFrame title={t('issues.openIssues')} subtitle={state.farm.name}>
      <FlashList
        data={filterIssues(chosenSeverity)}
        keyExtractor={({ issue }) => issue.id}
        renderItem={({ item: { issue, box } }) => (
          <View style={styles.item}>
            <OpenIssueRow issue={issue} boxCode={box.code} />
          </View>
        )}
        ListHeaderComponent={filters}
        ListEmptyComponent={<InlineNotice message={t('issues.noneOfSeverity')} />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
        contentContainerStyle={{ padding: SCREEN_PADDING, paddingBottom }}
      />
    </StackScreenFrame>
  );
}

const styles = StyleSheet.create({
  filters: { marginBottom: spacing.md },
  item: { paddingBottom: spacing.sm },
});
