import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useServices } from '@/context/ServicesProvider';
import { useIsOffline, useQueueItems } from '@/context/SessionProvider';
import { useNow } from '@/context/useNow';
import { getSendDelayMs, isPending, isRejected } from '@/domain/queue/queueItems';
import { joinParts } from '@/locales/joinParts';
import type { QueueItem } from '@/types/queue';

/** An item that is sent within this time shows no banner, which would shift the screen's content. */
const SEND_GRACE_MS = 2000;

export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const items = useQueueItems();
  const pendingItems = items.filter(isPending);
  const rejectedCount = items.filter(isRejected).length;
  const isWaiting = useIsWaiting(pendingItems[0]);

  const parts = [
    isOffline && t('sync.offline'),
    (isOffline || isWaiting) &&
      pendingItems.length > 0 &&
      t('sync.pendingCount', { count: pendingItems.length }),
    rejectedCount > 0 && t('sync.rejectedCount', { count: rejectedCount }),
  ].filter(Boolean);
  const syncIcon = isOffline ? 'cloud-off-outline' : 'cloud-upload-outline';

  return (
    <>
      {parts.length > 0 && (
        <NoticeBanner
          message={joinParts(parts)}
          tone={rejectedCount > 0 ? 'danger' : 'warning'}
          icon={rejectedCount > 0 ? 'alert-circle-outline' : syncIcon}
          action={{ label: t('sync.view'), onPress: () => navigation.navigate('SyncQueue') }}
        />
      )}
      <ClockBanner />
    </>
  );
}

function ClockBanner() {
  const { t } = useTranslation();
  const { clock } = useServices();
  useNow();

  if (!clock.isDeviceClockWrong()) return null;
  return <NoticeBanner message={t('sync.wrongClock')} icon="clock-alert-outline" />;
}

/** Becomes true when the queue's first item is overdue, and false when the queue is empty. */
function useIsWaiting(firstItem: QueueItem | undefined): boolean {
  const [isWaiting, setIsWaiting] = useState(false);
  if (isWaiting && !firstItem) setIsWaiting(false);

  useEffect(() => {
    if (!firstItem) return;
    const timer = setTimeout(() => setIsWaiting(true), getSendDelayMs(firstItem) + SEND_GRACE_MS);
    return () => clearTimeout(timer);
  }, [firstItem]);

  return isWaiting;
}
