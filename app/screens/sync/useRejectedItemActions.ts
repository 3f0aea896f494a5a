import { useTranslation } from 'react-i18next';

import { useAction } from '@/app/hooks/useAction';
import { useConfirmedAction } from '@/app/hooks/useConfirmedAction';
import { useFeedback } from '@/app/hooks/useFeedback';
import { useSession } from '@/context/SessionProvider';
import type { QueueItem } from '@/types/queue';

export function useRejectedItemActions() {
  const { t } = useTranslation();
  const session = useSession();
  const { runConfirmedAction } = useConfirmedAction();
  const { runAction } = useAction();
  const { showSuccess } = useFeedback();

  return {
    resendItems: (items: QueueItem[]) =>
      runAction(async () => {
        await session.resendItems(items);
        showSuccess(t('sync.queuedAgain'));
      }),

    dismissItems: (items: QueueItem[]) =>
      runConfirmedAction({
        title: t('sync.dismissTitle', { count: items.length }),
        message: t('sync.dismissMessage'),
        confirmLabel: t('sync.dismiss'),
        action: () => session.dismissItems(items.map((item) => item.payload.id)),
      }),
  };
}
