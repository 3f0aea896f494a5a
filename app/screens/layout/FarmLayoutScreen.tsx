import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BoxSectionListOptions } from '@/app/shared/boxGrid/BoxSectionList';
import { SelectionHeader } from '@/app/shared/boxGrid/SelectionHeader';
import { TileGrid } from '@/app/shared/boxGrid/TileGrid';
import { useBoxSelection } from '@/app/shared/boxGrid/useBoxSelection';
import { EmptyFarmState } from '@/app/shared/setup/EmptyFarmState';
import { SetupStepCard } from '@/app/shared/setup/SetupStepCard';
import { useSetupStep } from '@/app/shared/setup/useSetupStep';
import { TabScreenFrame } from '@/app/shell/TabScreenFrame';
import { ActionButton } from '@/components/ActionButton';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/FloatingButton';
import { spacing } from '@/components/theme';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { findById } from '@/domain/farmState';
import { ALL_BOXES, type BoxFilter } from '@/domain/layout/boxSections';

import { LayoutToolbar } from './LayoutToolbar';
import { NoMatchState } from './NoMatchState';
import { OverviewGrid } from './OverviewGrid';
import { RowActionSheet } from './RowActionSheet';
import { RowHeader } from './RowHeader';
import { RowWaterBadge } from './RowWaterBadge';
import { SelectionBar } from './SelectionBar';
import { useLayoutSections } from './useLayoutSections';
import { useLayoutView } from './useLayoutView';

export function FarmLayoutScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rows } = useFarm();
  const isOwner = useIsOwner();
  const view = useLayoutView();
  const { step, closeStep, isLoading: isSetupLoading } = useSetupStep();
  const { filter, setFilter, sections } = useLayoutSections();
  const selection = useBoxSelection();
  const { toggleBox, clearSelection } = selection;
  const [isSelecting, setIsSelecting] = useState(false);
  const [actionRowId, setActionRowId] = useState<string>();
  const actionRow = findById(rows, actionRowId);

  const openBox = useCallback(
    (boxId: string) => navigation.navigate('BoxDetail', { boxId }),
    [navigation],
  );
  const selectBox = useCallback(
    (boxId: string) => {
      setIsSelecting(true);
      toggleBox(boxId);
    },
    [toggleBox],
  );
  const finishSelection = useCallback(() => {
    setIsSelecting(false);
    clearSelection();
  }, [clearSelection]);

  if (view.isLoading || isSetupLoading) return <TabScreenFrame />;
  if (rows.length === 0) {
    return (
      <TabScreenFrame>
        <EmptyFarmState />
      </TabScreenFrame>
    );
  }

  function changeFilter(nextFilter: BoxFilter) {
    view.clearAnchor();
    setFilter(nextFilter);
  }

  function startSelection() {
    view.openTiles(findById(sections, actionRowId)?.boxIds[0]);
    setIsSelecting(true);
  }

  function renderSectionHeader(rowId: string) {
    if (!isSelecting) return <RowHeader rowId={rowId} onPress={() => setActionRowId(rowId)} />;
    const section = findById(sections, rowId);
    const systemId = findById(rows, rowId)?.waterSystemId;
    // The badge stays, so that the tiles do not move when a long press starts the selection.
    return (
      <>
        {section && <SelectionHeader section={section} selection={selection} />}
        {!!systemId && <RowWaterBadge systemId={systemId} />}
      </>
    );
  }

  const listOptions: BoxSectionListOptions = {
    sections,
    renderSectionHeader,
    initialBoxId: view.anchorBoxId,
    bottomPadding: FLOATING_BUTTON_CLEARANCE,
    header:
      step && filter === ALL_BOXES ? (
        <SetupStepCard step={step} onSkip={() => closeStep(step)} />
      ) : undefined,
    footer:
      isOwner && filter === ALL_BOXES && !isSelecting ? (
        <ActionButton
          variant="tinted"
          icon="plus"
          label={t('rows.addRow')}
          onPress={() => navigation.navigate('RowForm')}
          style={styles.addRowButton}
        />
      ) : undefined,
    emptyState: <NoMatchState filter={filter} onClearFilter={() => changeFilter(ALL_BOXES)} />,
  };

  return (
    <TabScreenFrame
      footer={isSelecting && <SelectionBar boxes={selection.boxes} onFinish={finishSelection} />}
    >
      <LayoutToolbar
        filter={filter}
        onChangeFilter={changeFilter}
        isOverview={view.isOverview}
        onToggleView={isSelecting ? undefined : view.toggleView}
      />
      {/* The key makes a new filter start at the top. */}
      {view.isOverview ? (
        <OverviewGrid key={filter} {...listOptions} filter={filter} onPressBox={view.openTiles} />
      ) : (
        <TileGrid
          key={filter}
          {...listOptions}
          onPressBox={isSelecting ? toggleBox : openBox}
          onLongPressBox={selectBox}
          getTileOverrides={({ id }) => ({
            isSelected: isSelecting ? selection.boxIds.has(id) : undefined,
          })}
        />
      )}
      {!isSelecting && (
        <FloatingButton
          icon="qrcode-scan"
          label={t('layout.scan')}
          onPress={() => navigation.navigate('Scanner')}
        />
      )}
      {actionRow && (
        <RowActionSheet
          row={actionRow}
          onClose={() => setActionRowId(undefined)}
          onSelectBoxes={startSelection}
        />
      )}
    </TabScreenFrame>
  );
}

const styles = StyleSheet.create({ addRowButton: { marginTop: spacing.lg } });
