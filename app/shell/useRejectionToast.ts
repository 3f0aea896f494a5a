import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ToastProvider';
import { useServices } from '@/context/ServicesProvider';
import { useSession } from '@/context/SessionProvider';
import { isRejected } from '@/domain/queueItems';

/** Tells the user once when the server rejects items. The banner keeps their count after that. */
export function useRejectionToast() {
  const { t } = useTranslation();
  const { haptics } = useServices().device;
  const { queueStore } = useSession();
  const showToast = useToast();

  useEffect(
    () =>
      queueStore.subscribe((state, previous) => {
        const count =
          state.items.filter(isRejected).length - previous.items.filter(isRejected).length;
        if (count <= 0) return;
        haptics.signalError();
        showToast({ message: t('sync.rejectedToast', { count }), tone: 'danger' });
      }),
    [queueStore, haptics, showToast, t],
  );
}
