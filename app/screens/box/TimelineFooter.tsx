import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeError } from '@/app/forms/describeError';
import { ActionButton } from '@/components/ActionButton';
import { InlineNotice } from '@/components/InlineNotice';
import { LoadingSkeleton } from '@/components/LoadingSkeleton';
import { spacing } from '@/components/theme';
import type { Timeline } from '@/context/api/useCrabHistory';
import { useIsOffline } from '@/context/SessionProvider';

type Props = { timeline: Timeline; isFiltered: boolean; onClearFilter(): void };

export function TimelineFooter({ timeline, isFiltered, onClearFilter }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { entries, query, isLoaded } = timeline;
  const clearAction = { label: t('timeline.showAll'), onPress: onClearFilter };

  return (
    <View style={styles.footer}>
      {!isLoaded && !query.error && <LoadingSkeleton rowCount={3} />}
      {!!query.error && (
        <InlineNotice
          tone={isOffline ? 'neutral' : 'danger'}
          icon={isOffline ? 'cloud-off-outline' : undefined}
          message={isOffline ? t('timeline.needsConnection') : describeError(query.error)}
          action={{ label: t('common.tryAgain'), onPress: query.reload }}
        />
      )}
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
