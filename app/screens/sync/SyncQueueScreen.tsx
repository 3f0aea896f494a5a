import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/app/hooks/useAction';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { ButtonRow } from '@/components/ButtonRow';
import { EmptyState } from '@/components/EmptyState';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { SCREEN_PADDING, spacing } from '@/components/theme';
import { useBottomInset } from '@/components/useBottomInset';
import { useQueueItems, useSession } from '@/context/SessionProvider';
import { isPending, isRejected, mapParentItems } from '@/domain/queue/queueItems';
import type { QueueItem } from '@/types/queue';

import { describeRejection } from './describeRejection';
import { PendingItemRow } from './PendingItemRow';
import { RejectedItemCard } from './RejectedItemCard';
import { RejectedItemSheet } from './RejectedItemSheet';
import { SyncFailureNotice } from './SyncFailureNotice';
import { useRejectedItemActions } from './useRejectedItemActions';

type Line = QueueItem | 'rejectedHeader' | 'bulkActions' | 'pendingHeader';

export function SyncQueueScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const bottomInset = useBottomInset();
  const { runAction, isRunning } = useAction();
  const { resendItems, dismissItems } = useRejectedItemActions();
  const [selectedItem, setSelectedItem] = useState<QueueItem>();
  const items = useQueueItems();
  const rejectedItems = items.filter(isRejected);
  const pendingItems = items.filter(isPending);
  const parentByItem = mapParentItems(rejectedItems);

  const lines: Line[] = [];
  if (rejectedItems.length > 0) lines.push('rejectedHeader');
  if (rejectedItems.length > 1) lines.push('bulkActions');
  const allLines = lines.concat(
    rejectedItems,
    pendingItems.length > 0 ? ['pendingHeader'] : [],
    pendingItems,
  );

  const getReason = (item: QueueItem) =>
    parentByItem.has(item) ? t('sync.blockedByParent') : describeRejection(item);

  function renderLine(line: Line) {
    switch (line) {
      case 'rejectedHeader':
        return (
          <SectionHeader
            title={t('sync.rejectedSection')}
            trailingText={String(rejectedItems.length)}
            style={styles.spaced}
          />
        );
      case 'bulkActions':
        return (
          <View style={styles.spaced}>
            <ButtonRow>
              <ActionButton
                isCompact
                variant="secondary"
                label={t('sync.sendAllAgain')}
                onPress={() => resendItems(rejectedItems)}
              />
              <ActionButton
                isCompact
                variant="dangerTinted"
                label={t('sync.dismissAll')}
                onPress={() => dismissItems(rejectedItems)}
              />
            </ButtonRow>
          </View>
        );
      case 'pendingHeader':
        return (
          <>
            <SectionHeader
              title={t('sync.pendingSection')}
              trailingText={String(pendingItems.length)}
              style={styles.spaced}
            />
            <SyncFailureNotice style={styles.spaced} />
          </>
        );
      default:
        if (isPending(line)) return <PendingItemRow item={line} />;
        // A blocked item is saved by correcting the one that blocks it.
        return (
          <RejectedItemCard
            item={line}
            reason={getReason(line)}
            onPress={() => setSelectedItem(parentByItem.get(line) ?? line)}
          />
        );
    }
  }

  const footer = pendingItems.length > 0 && (
    <ActionBar>
      <ActionButton
        icon="cloud-upload-outline"
        label={t('sync.sendNow')}
        isLoading={isRunning}
        onPress={() => runAction(session.syncNow)}
      />
    </ActionBar>
  );

  return (
    <StackScreenFrame title={t('sync.title')} banner={null} footer={footer}>
      {allLines.length === 0 ? (
        <ScrollBody>
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title={t('sync.emptyTitle')}
            text={t('sync.emptyText')}
          />
        </ScrollBody>
      ) : (
        <FlashList
          data={allLines}
          keyExtractor={(line) => (typeof line === 'string' ? line : line.payload.id)}
          getItemType={(line) => (typeof line === 'string' ? line : String(isPending(line)))}
          renderItem={({ item }) => renderLine(item)}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            padding: SCREEN_PADDING,
            paddingBottom: SCREEN_PADDING + bottomInset,
          }}
        />
      )}
      {selectedItem && rejectedItems.includes(selectedItem) && (
        <RejectedItemSheet
          item={selectedItem}
          reason={getReason(selectedItem)}
          onClose={() => setSelectedItem(undefined)}
        />
      )}
    </StackScreenFrame>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: spacing.sm },
});
