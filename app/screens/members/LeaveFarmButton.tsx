import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '@/app/hooks/useConfirmedAction';
import { ActionButton } from '@/components/ActionButton';
import { useMemberWrites } from '@/context/api/useMembers';
import { useFarm } from '@/context/FarmProvider';
import { useQueueItems } from '@/context/SessionProvider';
import { isPending } from '@/domain/queue/queueItems';

export function LeaveFarmButton() {
  const { t } = useTranslation();
  const { id: farmId, name: farmName } = useFarm().farm;
  const { leaveFarm } = useMemberWrites();
  const { runConfirmedAction, isRunning } = useConfirmedAction();
  const count = useQueueItems().filter((item) => item.farmId === farmId && isPending(item)).length;

  function confirmLeaving() {
    runConfirmedAction({
      title: t('members.leaveTitle', { farmName }),
      message: count > 0 ? t('members.leavePending', { count }) : t('members.leaveMessage'),
      confirmLabel: t('members.leave'),
      action: leaveFarm,
      successMessage: t('members.left', { farmName }),
    });
  }

  return (
    <ActionButton
      variant="dangerTinted"
      icon="exit-to-app"
      label={t('members.leave')}
      isLoading={isRunning}
      onPress={confirmLeaving}
    />
  );
}
