import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ActionSheet } from '@/components/ActionSheet';
import { InlineNotice } from '@/components/InlineNotice';
import { useAccount, useQueueItems } from '@/context/SessionProvider';
import { listDependentItems } from '@/domain/queue/queueItems';
import type { QueueItem } from '@/types/queue';

import { RejectedItemCard } from './RejectedItemCard';
import { useRejectedItemActions } from './useRejectedItemActions';

type Props = { item: QueueItem; reason: string; onClose(): void };

export function RejectedItemSheet({ item, reason, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openFarmId } = useAccount();
  const { resendItems, dismissItems } = useRejectedItemActions();
  const dependents = listDependentItems(useQueueItems(), item);

  function openCorrection() {
    onClose();
    navigation.navigate('ItemCorrection', { item });
  }

  return (
    <ActionSheet isOpen onClose={onClose} title={t('sync.rejectedSection')}>
      <RejectedItemCard item={item} reason={reason} />
      {dependents.length > 0 && (
        <InlineNotice
          icon="link-variant"
          message={t('sync.dependentCount', { count: dependents.length })}
        />
      )}
      {item.farmId === openFarmId && (
        <ActionButton icon="pencil-outline" label={t('sync.correct')} onPress={openCorrection} />
      )}
      <ActionButton
        variant="secondary"
        label={t('sync.sendAgain')}
        onPress={() => resendItems([item, ...dependents])}
      />
      <ActionButton
        variant="dangerTinted"
        label={t('sync.dismiss')}
        onPress={() => dismissItems([item, ...dependents])}
      />
    </ActionSheet>
  );
}
