import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '@/app/hooks/useConfirmedAction';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { useRowWrites } from '@/context/api/useRowWrites';
import { LIMITS } from '@/domain/limits';
import type { Box } from '@/types/api';

import { BoxMoveSheet } from './BoxMoveSheet';

type Props = { boxes: Box[]; onRefuse(message: string): void; onFinish(): void };

export function SelectedBoxesFooter({ boxes, onRefuse, onFinish }: Props) {
  const { t } = useTranslation();
  const { deleteBoxes } = useRowWrites();
  const { runConfirmedAction, isRunning } = useConfirmedAction();
  const [isMoving, setIsMoving] = useState(false);
  const boxIds = boxes.map((box) => box.id);
  const count = boxes.length;
  const limitRefusal =
    count > LIMITS.boxSelectionCount &&
    t('rows.tooManySelected', { max: LIMITS.boxSelectionCount });

  function confirmDeletion() {
    if (limitRefusal) return onRefuse(limitRefusal);
    const occupiedBoxes = boxes.filter((box) => box.crab);
    if (occupiedBoxes[0]) {
      const values = { count: occupiedBoxes.length, code: occupiedBoxes[0].code };
      return onRefuse(t('rows.boxDeletion.occupied', values));
    }

    runConfirmedAction({
      title: t('rows.boxDeletion.title', { count, code: boxes[0]?.code ?? '' }),
      message: t('rows.boxDeletion.message', { count }),
      confirmLabel: t('common.delete'),
      action: () => deleteBoxes(boxIds).then(onFinish),
      successMessage: t('rows.boxDeletion.done', { count }),
    });
  }

  return (
    <>
      <ActionBar>
        <ActionButton
          variant="dangerTinted"
          icon="delete-outline"
          label={t('rows.boxDeletion.action', { count })}
          disabled={isRunning}
          onPress={confirmDeletion}
        />
        <ActionButton
          icon="arrow-right"
          label={t('rows.boxMove.action', { count })}
          disabled={isRunning}
          onPress={() => (limitRefusal ? onRefuse(limitRefusal) : setIsMoving(true))}
        />
      </ActionBar>
      {isMoving && (
        <BoxMoveSheet boxIds={boxIds} onClose={() => setIsMoving(false)} onMoved={onFinish} />
      )}
    </>
  );
}
