import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFieldError } from '@/app/forms/describeError';
import { useAction } from '@/app/hooks/useAction';
import { useFeedback } from '@/app/hooks/useFeedback';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { useConfirm } from '@/components/ConfirmProvider';
import { useFarm } from '@/context/FarmProvider';
import { useRowWrites } from '@/context/useRowWrites';
import type { Row } from '@/types/api';

import { BoxCreationSheet } from './BoxCreationSheet';

type Props = { row: Row; onRefuse(message: string): void };

/** The owner's footer while no box is selected. */
export function RowBoxesFooter({ row, onRefuse }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const hasBoxes = useFarm().layout.boxIdsByRowId.has(row.id);
  const { deleteRow } = useRowWrites();
  const { showSuccess } = useFeedback();
  const { runAction, isRunning } = useAction();
  const [isAddingBoxes, setIsAddingBoxes] = useState(false);

  async function confirmDeletion() {
    if (hasBoxes) return onRefuse(describeFieldError('row_not_empty'));

    const isConfirmed = await confirm({
      title: t('rows.rowDeletion.title', { name: row.name }),
      message: t('rows.rowDeletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRow(row.id);
    showSuccess(t('rows.rowDeletion.done', { name: row.name }));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <ActionBar>
        <ActionButton
          variant="secondary"
          label={t('rows.rowDeletion.action')}
          disabled={isRunning}
          onPress={() => runAction(confirmDeletion)}
        />
        <ActionButton
          icon="plus"
          label={t('rows.addBoxes')}
          onPress={() => setIsAddingBoxes(true)}
        />
      </ActionBar>
      <BoxCreationSheet row={row} isOpen={isAddingBoxes} onClose={() => setIsAddingBoxes(false)} />
    </>
  );
}
