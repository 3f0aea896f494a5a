import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ToastProvider';
import { useServices } from '@/context/ServicesProvider';
import { useSession } from '@/context/SessionProvider';
import { isRejected } from '@/domain/queue/queueItems';

/** Tells the user once when the server rejects items. The banner keeps their count after that. */
export function useRejectionToast() {
  const { t } = useTranslation();
  const { haptics } = useServices().device;
  const { queueStore, syncStore } = useSession();
  const showToast = useToast();

  useEffect(() => {
    const listRejectedItems = () => queueStore.getState().items.filter(isRejected);
    let announcedItems = new Set(listRejectedItems());

    // The sync store changes at the end of each pass, which can take several requests.
    return syncStore.subscribe(() => {
      const rejectedItems = listRejectedItems();
      const count = rejectedItems.filter((item) => !announcedItems.has(item)).length;
      announcedItems = new Set(rejectedItems);
      if (count === 0) return;
      haptics.signalError();
      showToast({ message: t('sync.rejectedToast', { count }), tone: 'danger' });
    });
  }, [queueStore, syncStore, haptics, showToast, t]);
}
