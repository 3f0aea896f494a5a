import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryState } from '@/app/shell/QueryState';
import { ActionButton } from '@/components/ActionButton';
import { InlineNotice } from '@/components/InlineNotice';
import { spacing } from '@/components/theme';
import type { Timeline } from '@/context/useCrabHistory';

type Props = { timeline: Timeline; isFiltered: boolean; onClearFilter(): void };

export function TimelineFooter({ timeline, isFiltered, onClearFilter }: Props) {
  const { t } = useTranslation();
  const { entries, query, isLoaded } = timeline;
  const clearAction = { label: t('timeline.showAll'), onPress: onClearFilter };

  return (
    <View style={styles.footer}>
      {!isLoaded && <QueryState query={query} hasData={false} />}
      {isLoaded && entries.length === 0 && (
        <InlineNotice
          message={t(isFiltered ? 'timeline.noMatches' : 'timeline.empty')}
          action={isFiltered ? clearAction : undefined}
        />
      )}
      {query.hasNextPage && (
        <ActionButton
          variant="secondary"
          label={t('timeline.showEarlier')}
          isLoading={query.isLoadingNextPage}
          onPress={query.loadNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingTop: spacing.sm },
});
