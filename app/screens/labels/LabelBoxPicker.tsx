import { usePreventRemove } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectionHeader } from '@/app/shared/boxGrid/SelectionHeader';
import { TileGrid } from '@/app/shared/boxGrid/TileGrid';
import { useBoxSelection } from '@/app/shared/boxGrid/useBoxSelection';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { useFarm } from '@/context/FarmProvider';
import { findById } from '@/domain/farmState';
import { listRowSections } from '@/domain/layout/boxSections';

type Props = { initialBoxIds: string[]; onConfirm(boxIds: string[]): void; onCancel(): void };

export function LabelBoxPicker({ initialBoxIds, onConfirm, onCancel }: Props) {
  const { t } = useTranslation();
  const { rows, layout } = useFarm();
  const selection = useBoxSelection(initialBoxIds);
  const sections = useMemo(
    () => listRowSections({ rows, layout }).filter(({ boxIds }) => boxIds.length > 0),
    [rows, layout],
  );
  const count = selection.boxes.length;
  // Going back returns to the preview, which this view replaces within the same route.
  usePreventRemove(true, onCancel);

  function renderSectionHeader(rowId: string) {
    const section = findById(sections, rowId);
    return section ? <SelectionHeader section={section} selection={selection} /> : null;
  }

  return (
    <StackScreenFrame
      title={t('labels.pickerTitle')}
      subtitle={count > 0 ? t('layout.selection.count', { count }) : t('layout.selection.prompt')}
      footer={
        <ActionBar>
          <ActionButton
            label={t('labels.preview')}
            disabled={count === 0}
            onPress={() => onConfirm([...selection.boxIds])}
          />
        </ActionBar>
      }
    >
      <TileGrid
        sections={sections}
        renderSectionHeader={renderSectionHeader}
        onPressBox={selection.toggleBox}
        getTileOverrides={({ id }) => ({ isSelected: selection.boxIds.has(id) })}
      />
    </StackScreenFrame>
  );
}
