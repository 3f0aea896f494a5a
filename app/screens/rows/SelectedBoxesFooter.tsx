import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/app/hooks/useAction';
import { useFeedback } from '@/app/hooks/useFeedback';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { useConfirm } from '@/components/ConfirmProvider';
import { useRowWrites } from '@/context/useRowWrites';
import { LIMITS } from '@/domain/limits';
import type { Box } from '@/types/api';

import { BoxMoveSheet } from './BoxMoveSheet';

type Props = { boxes: Box[]; onRefuse(message: string): void; onFinish(): void };

export function SelectedBoxesFooter({ boxes, onRefuse, onFinish }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { deleteBoxes } = useRowWrites();
  const { showSuccess } = useFeedback();
  const { runAction, isRunning } = useAction();
  const [isMoving, setIsMoving] = useState(false);
  const boxIds = boxes.map((box) => box.id);
  const count = boxes.length;
  const limitRefusal =
    count > LIMITS.boxSelectionCount &&
    t('rows.tooManySelected', { max: LIMITS.boxSelectionCount });

  async function confirmDeletion() {
    if (limitRefusal) return onRefuse(limitRefusal);
    const occupiedBoxes = boxes.filter((box) => box.crab);
    if (occupiedBoxes[0]) {
      const values = { count: occupiedBoxes.length, code: occupiedBoxes[0].code };
      return onRefuse(t('rows.boxDeletion.occupied', values));
    }

    const isConfirmed = await confirm({
      title: t('rows.boxDeletion.title', { count, code: boxes[0]?.code ?? '' }),
      message: t('rows.boxDeletion.message', { count }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteBoxes(boxIds);
    showSuccess(t('rows.boxDeletion.done', { count }));
    onFinish();
  }

  return (
    <>
      <ActionBar>
        <ActionButton
          variant="dangerTinted"
          icon="delete-outline"
          label={t('rows.boxDeletion.action', { count })}
          disabled={isRunning}
          onPress={() => runAction(confirmDeletion)}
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
