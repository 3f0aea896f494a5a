import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '@/app/hooks/useConfirmedAction';
import { useServices } from '@/context/ServicesProvider';
import { useSession } from '@/context/SessionProvider';
import { isPending } from '@/domain/queue/queueItems';

/** Returns a function that asks for confirmation, naming any pending items, and signs out. */
export function useSignOut() {
  const { t } = useTranslation();
  const { authentication } = useServices();
  const { queueStore } = useSession();
  const { runConfirmedAction } = useConfirmedAction();

  return function confirmSignOut() {
    const count = queueStore.getState().items.filter(isPending).length;
    runConfirmedAction({
      title: t('account.signOutTitle'),
      message: count > 0 ? t('account.signOutPending', { count }) : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: count > 0,
      action: () => authentication.signOut(),
    });
  };
}
