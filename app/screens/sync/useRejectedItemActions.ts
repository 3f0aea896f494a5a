import { useTranslation } from 'react-i18next';

import { useAction } from '@/app/hooks/useAction';
import { useFeedback } from '@/app/hooks/useFeedback';
import { useConfirm } from '@/components/ConfirmProvider';
import { useSession } from '@/context/SessionProvider';
import type { QueueItem } from '@/types/queue';

export function useRejectedItemActions() {
  const { t } = useTranslation();
  const session = useSession();
  const confirm = useConfirm();
  const { runAction } = useAction();
  const { showSuccess } = useFeedback();

  return {
    resend: (items: QueueItem[]) =>
      runAction(async () => {
        await session.resendItems(items);
        showSuccess(t('sync.queuedAgain'));
      }),

    dismiss: (items: QueueItem[]) =>
      runAction(async () => {
        const isConfirmed = await confirm({
          title: t('sync.dismissTitle', { count: items.length }),
          message: t('sync.dismissMessage'),
          confirmLabel: t('sync.dismiss'),
          isDestructive: true,
        });
        if (isConfirmed) await session.dismissItems(items.map((item) => item.payload.id));
      }),
  };
}
