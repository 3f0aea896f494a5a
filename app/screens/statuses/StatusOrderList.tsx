import { useTranslation } from 'react-i18next';

import { useAction } from '@/app/hooks/useAction';
import { AppText } from '@/components/AppText';
import { SquareButton } from '@/components/SquareButton';
import { useStatusWrites } from '@/context/useStatusWrites';
import type { CrabStatus } from '@/types/api';

import { StatusCard } from './StatusCard';

export function StatusOrderList({ statuses }: { statuses: CrabStatus[] }) {
  const { t } = useTranslation();
  const { reorderStatuses } = useStatusWrites();
  const { runAction, isRunning } = useAction();

  function moveStatus(statusId: string, targetIndex: number) {
    const ids = statuses.map(({ id }) => id).filter((id) => id !== statusId);
    ids.splice(targetIndex, 0, statusId);
    runAction(() => reorderStatuses(ids));
  }

  return (
    <>
      {statuses.map((status, index) => (
        <StatusCard
          key={status.id}
          status={status}
          actions={
            <>
              <SquareButton
                variant="plain"
                color="primary"
                icon="arrow-up"
                label={t('statuses.moveUp', { name: status.name })}
                disabled={isRunning || index === 0}
                onPress={() => moveStatus(status.id, index - 1)}
              />
              <SquareButton
                variant="plain"
                color="primary"
                icon="arrow-down"
                label={t('statuses.moveDown', { name: status.name })}
                disabled={isRunning || index === statuses.length - 1}
                onPress={() => moveStatus(status.id, index + 1)}
              />
            </>
          }
        />
      ))}
      <AppText variant="caption">{t('statuses.reorderHelp')}</AppText>
    </>
  );
}
