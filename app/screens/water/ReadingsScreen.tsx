import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryState } from '@/app/shell/QueryState';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { UnavailableScreen } from '@/app/shell/UnavailableScreen';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { EmptyState } from '@/components/EmptyState';
import { SCREEN_PADDING, spacing } from '@/components/theme';
import { ThemedRefreshControl } from '@/components/ThemedRefreshControl';
import { useReadings } from '@/context/api/useReadings';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { useAccount } from '@/context/SessionProvider';
import { usePullToRefresh } from '@/context/usePullToRefresh';
import { findById } from '@/domain/farmState';
import { canVoidReading } from '@/domain/water/mergeReadings';
import { formatTarget } from '@/locales/formatReading';
import type { ScreenProps } from '@/types/navigation';

import { ReadingRow } from './ReadingRow';
import { useVoidReading } from './useVoidReading';

export function ReadingsScreen({ route, navigation }: ScreenProps<'Readings'>) {
  const { t } = useTranslation();
  const { parameterId, systemId } = route.params;
  const { parameters, systems } = useFarm();
  const { user } = useAccount();
  const isOwner = useIsOwner();
  const { query, readings } = useReadings(route.params);
  const { isRefreshing, onRefresh } = usePullToRefresh();
  const voidReading = useVoidReading();

  const parameter = findById(parameters, parameterId);
  if (!parameter) {
    return (
      <UnavailableScreen
        screenTitle={t('water.list.title')}
        title={t('errors.request.not_found')}
      />
    );
  }

  const scopeName = findById(systems, systemId)?.name ?? t('water.wholeFarm');
  return (
    <StackScreenFrame
      title={parameter.name}
      subtitle={`${scopeName} · ${formatTarget(parameter)}`}
      footer={
        <ActionBar>
          <ActionButton
            icon="plus"
            label={t('water.addReading')}
            onPress={() => navigation.navigate('AddReading', { systemId })}
          />
        </ActionBar>
      }
    >
      <FlashList
        data={readings}
        keyExtractor={(reading) => reading.id}
        renderItem={({ item }) => (
          <ReadingRow
            reading={item}
            parameter={parameter}
            systemName={systemId ? undefined : findById(systems, item.systemId)?.name}
            onVoid={
              canVoidReading(item, user?.id, isOwner)
                ? () => voidReading(item, parameter)
                : undefined
            }
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <QueryState query={query} hasData={!!query.pages} />
          </View>
        }
        ListEmptyComponent={
          query.pages && (
            <EmptyState
              icon="waves"
              title={t('water.list.emptyTitle')}
              text={t('water.list.emptyText')}
            />
          )
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <ActionButton
              variant="link"
              label={t('water.list.loadMore')}
              isLoading={query.isLoadingNextPage}
              onPress={query.loadNextPage}
            />
          ) : undefined
        }
        onEndReached={query.loadNextPage}
        refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
        // Otherwise a new reading is inserted above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </StackScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
  header: { paddingTop: spacing.sm },
});
