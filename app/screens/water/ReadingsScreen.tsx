import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/app/hooks/useAction';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import { QueryState } from '@/app/shell/QueryState';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { useConfirm } from '@/components/ConfirmProvider';
import { EmptyState } from '@/components/EmptyState';
import { SCREEN_PADDING, spacing } from '@/components/theme';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { useAccount } from '@/context/SessionProvider';
import { useFormatter } from '@/context/useFormatter';
import { usePullToRefresh } from '@/context/usePullToRefresh';
import { useReadings } from '@/context/useReadings';
import { findById } from '@/domain/farmState';
import { canVoidReading } from '@/domain/mergeReadings';
import { formatReading, formatTarget } from '@/locales/formatReading';
import type { Reading, WaterParameter } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { ReadingRow } from './ReadingRow';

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
      <StackScreenFrame title={t('water.list.title')}>
        <EmptyState icon="waves" title={t('errors.request.not_found')} />
      </StackScreenFrame>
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
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        // Otherwise a new reading is inserted above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </StackScreenFrame>
  );
}

function useVoidReading() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { runAction } = useAction();
  const confirm = useConfirm();
  const saveItems = useSaveItems();

  return (reading: Reading, parameter: WaterParameter) =>
    runAction(async () => {
      const isConfirmed = await confirm({
        title: t('water.list.voidTitle'),
        message: t('water.list.voidMessage', {
          value: formatReading(reading.value, parameter),
          time: formatDateTime(reading.at),
        }),
        confirmLabel: t('water.list.voidConfirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const payload = { readingId: reading.id };
      await saveItems([{ kind: 'readingVoid', payload }], t('water.list.voided'));
    });
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
  header: { paddingTop: spacing.sm },
});
