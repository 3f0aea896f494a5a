import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatRowSummary } from '@/app/shared/boxGrid/formatRowSummary';
import { SelectionHeader } from '@/app/shared/boxGrid/SelectionHeader';
import { TileGrid } from '@/app/shared/boxGrid/TileGrid';
import { useBoxSelection } from '@/app/shared/boxGrid/useBoxSelection';
import { MissingRowScreen } from '@/app/shell/MissingRowScreen';
import { OwnerSettingNotice } from '@/app/shell/OwnerSettingNotice';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { EmptyState } from '@/components/EmptyState';
import { InlineNotice } from '@/components/InlineNotice';
import { SquareButton } from '@/components/SquareButton';
import { SCREEN_PADDING, spacing } from '@/components/theme';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { useServices } from '@/context/ServicesProvider';
import { findById, listRowBoxes } from '@/domain/farmState';
import { getRowSection } from '@/domain/layout/boxSections';
import type { ScreenProps } from '@/types/navigation';

import { RowBoxesFooter } from './RowBoxesFooter';
import { RowDetailsCard } from './RowDetailsCard';
import { SelectedBoxesFooter } from './SelectedBoxesFooter';

export function RowBoxesScreen({ navigation, route }: ScreenProps<'RowBoxes'>) {
  const { t } = useTranslation();
  const { rowId } = route.params;
  const state = useFarm();
  const isOwner = useIsOwner();
  const { haptics } = useServices().device;
  const selection = useBoxSelection();
  const [refusal, setRefusal] = useState<{ message: string; boxIds: ReadonlySet<string> }>();
  const row = findById(state.rows, rowId);
  const section = useMemo(() => getRowSection(state.layout, rowId), [rowId, state.layout]);
  const sections = useMemo(() => [section], [section]);
  const openBox = useCallback(
    (boxId: string) => navigation.navigate('BoxDetail', { boxId }),
    [navigation],
  );

  if (!row) return <MissingRowScreen />;

  const hasBoxes = section.boxIds.length > 0;
  const selectedBoxes = listRowBoxes(state, rowId).filter(({ id }) => selection.boxIds.has(id));

  /** The message stays until the selection changes. */
  function showRefusal(message: string) {
    haptics.signalError();
    setRefusal({ message, boxIds: selection.boxIds });
  }

  function openLabels() {
    const boxIds = selectedBoxes.map((box) => box.id);
    navigation.navigate('Labels', boxIds.length > 0 ? { boxIds } : { rowId });
  }

  const footer =
    selectedBoxes.length > 0 ? (
      <SelectedBoxesFooter
        boxes={selectedBoxes}
        onRefuse={showRefusal}
        // A live update can remove these boxes first, and the owner may have selected others since.
        onFinish={() => selection.deselectBoxes(selection.boxIds)}
      />
    ) : (
      <RowBoxesFooter row={row} onRefuse={showRefusal} />
    );

  return (
    <StackScreenFrame
      title={t('layout.rowTitle', { name: row.name })}
      subtitle={formatRowSummary(state, rowId)}
      actions={
        isOwner &&
        hasBoxes && <SquareButton icon="qrcode" label={t('labels.title')} onPress={openLabels} />
      }
      footer={isOwner && footer}
    >
      <TileGrid
        sections={sections}
        onPressBox={isOwner ? selection.toggleBox : openBox}
        getTileOverrides={({ id }) => (isOwner ? { isSelected: selection.boxIds.has(id) } : {})}
        header={
          <View style={styles.header}>
            <OwnerSettingNotice />
            <RowDetailsCard row={row} />
            {isOwner && hasBoxes && (
              <SelectionHeader
                section={section}
                selection={selection}
                title={t('rows.selectionTitle')}
              />
            )}
          </View>
        }
        emptyState={
          <EmptyState
            icon="view-grid-plus-outline"
            title={t('rows.noBoxesTitle')}
            text={t(isOwner ? 'rows.noBoxesText' : 'rows.noBoxesWorkerText')}
          />
        }
      />
      {refusal?.boxIds === selection.boxIds && (
        <InlineNotice tone="danger" message={refusal.message} style={styles.refusal} />
      )}
    </StackScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: SCREEN_PADDING, paddingBottom: spacing.xs },
  refusal: { marginHorizontal: SCREEN_PADDING, marginVertical: spacing.sm },
});
