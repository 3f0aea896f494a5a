import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFieldError } from '@/app/forms/describeError';
import { useConfirmedAction } from '@/app/hooks/useConfirmedAction';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { useRowWrites } from '@/context/api/useRowWrites';
import { useFarm } from '@/context/FarmProvider';
import type { Row } from '@/types/api';

import { BoxCreationSheet } from './BoxCreationSheet';

type Props = { row: Row; onRefuse(message: string): void };

/** The owner's footer while no box is selected. */
export function RowBoxesFooter({ row, onRefuse }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBoxes = useFarm().layout.boxIdsByRowId.has(row.id);
  const { deleteRow } = useRowWrites();
  const { runConfirmedAction, isRunning } = useConfirmedAction();
  const [isAddingBoxes, setIsAddingBoxes] = useState(false);

  function confirmDeletion() {
    if (hasBoxes) return onRefuse(describeFieldError('row_not_empty'));

    runConfirmedAction({
      title: t('rows.rowDeletion.title', { name: row.name }),
      message: t('rows.rowDeletion.message'),
      confirmLabel: t('common.delete'),
      async action() {
        await deleteRow(row.id);
        if (navigation.isFocused()) navigation.goBack();
      },
      successMessage: t('rows.rowDeletion.done', { name: row.name }),
    });
  }

  return (
    <>
      <ActionBar>
        <ActionButton
          variant="secondary"
          label={t('rows.rowDeletion.action')}
          disabled={isRunning}
          onPress={confirmDeletion}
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
