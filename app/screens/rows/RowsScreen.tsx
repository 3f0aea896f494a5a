import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/app/hooks/useAction';
import { formatRowSummary } from '@/app/shared/boxGrid/formatRowSummary';
import { EmptyFarmState } from '@/app/shared/setup/EmptyFarmState';
import { OwnerSettingNotice } from '@/app/shell/OwnerSettingNotice';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { ListRow } from '@/components/ListRow';
import { SquareButton } from '@/components/SquareButton';
import { SCREEN_PADDING, spacing } from '@/components/theme';
import { useBottomInset } from '@/components/useBottomInset';
import { useRowWrites } from '@/context/api/useRowWrites';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { reorderIds } from '@/domain/reorderIds';
import { joinParts } from '@/locales/joinParts';
import type { Row } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

export function RowsScreen({ navigation }: ScreenProps<'Rows'>) {
  const { t } = useTranslation();
  const state = useFarm();
  const { rows } = state;
  const isOwner = useIsOwner();
  const paddingBottom = useBottomInset() + SCREEN_PADDING;
  const { reorderRows } = useRowWrites();
  const { runAction, isRunning } = useAction();

  if (rows.length === 0) {
    return (
      <StackScreenFrame title={t('rows.title')}>
        <EmptyFarmState />
      </StackScreenFrame>
    );
  }

  function renderMoveButton(row: Row, direction: 'up' | 'down') {
    const targetIndex = rows.indexOf(row) + (direction === 'up' ? -1 : 1);

    return (
      <SquareButton
        key={direction}
        variant="plain"
        icon={`arrow-${direction}`}
        label={t(direction === 'up' ? 'rows.moveUp' : 'rows.moveDown', { name: row.name })}
        disabled={isRunning || !rows[targetIndex]}
        onPress={() => runAction(() => reorderRows(reorderIds(rows, row.id, targetIndex)))}
      />
    );
  }

  function renderRow(row: Row) {
    const canReorder = isOwner && rows.length > 1;
    return (
      <ListRow
        variant="card"
        title={t('layout.rowTitle', { name: row.name })}
        subtitle={formatRowSummary(state, row.id)}
        onPress={() => navigation.navigate('RowBoxes', { rowId: row.id })}
        actions={canReorder && [renderMoveButton(row, 'up'), renderMoveButton(row, 'down')]}
        style={styles.row}
      />
    );
  }

  const counts = [
    t('rows.rowCount', { count: rows.length }),
    t('rows.boxCount', { count: state.boxesById.size }),
  ];

  return (
    <StackScreenFrame
      title={t('rows.title')}
      subtitle={joinParts(counts)}
      footer={
        isOwner && (
          <ActionBar>
            <ActionButton
              icon="plus"
              label={t('rows.addRow')}
              onPress={() => navigation.navigate('RowForm')}
            />
          </ActionBar>
        )
      }
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <View style={styles.header}>
            <OwnerSettingNotice />
          </View>
        }
        // The list would otherwise scroll to follow a row that moves.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
      />
    </StackScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
  row: { marginTop: spacing.sm },
});
