import { useTranslation } from 'react-i18next';

import { useAction } from '@/app/hooks/useAction';
import { useConfirm } from '@/components/ConfirmProvider';
import { useServices } from '@/context/ServicesProvider';
import { useSession } from '@/context/SessionProvider';
import { isPending } from '@/domain/queueItems';

/** Returns a function that asks for confirmation, naming any pending items, and signs out. */
export function useSignOut() {
  const { t } = useTranslation();
  const { authentication } = useServices();
  const { queueStore } = useSession();
  const confirm = useConfirm();
  const { runAction } = useAction();

  async function confirmAndSignOut() {
    const count = queueStore.getState().items.filter(isPending).length;
    const isConfirmed = await confirm({
      title: t('account.signOutTitle'),
      message: count > 0 ? t('account.signOutPending', { count }) : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await authentication.signOut();
  }

  return () => runAction(confirmAndSignOut);
}
