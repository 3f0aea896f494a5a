import { useTranslation } from 'react-i18next';

import { useAction } from '@/app/hooks/useAction';
import { AppText } from '@/components/AppText';
import { SquareButton } from '@/components/SquareButton';
import { useStatusWrites } from '@/context/api/useStatusWrites';
import { reorderIds } from '@/domain/reorderIds';
import type { CrabStatus } from '@/types/api';

import { StatusCard } from './StatusCard';

export function StatusOrderList({ statuses }: { statuses: CrabStatus[] }) {
  const { t } = useTranslation();
  const { reorderStatuses } = useStatusWrites();
  const { runAction, isRunning } = useAction();

  function moveStatus(statusId: string, targetIndex: number) {
    runAction(() => reorderStatuses(reorderIds(statuses, statusId, targetIndex)));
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
