import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import { SquareButton } from '@/components/SquareButton';
import { SCREEN_PADDING, spacing, useColors } from '@/components/theme';
import { useFarm } from '@/context/FarmProvider';
import {
  ALL_BOXES,
  countBoxesByFilter,
  EMPTY_BOXES,
  type BoxFilter,
} from '@/domain/layout/boxSections';

type Props = {
  filter: BoxFilter;
  onChangeFilter(filter: BoxFilter): void;
  isOverview: boolean;
  /** Undefined disables the toggle. */
  onToggleView?(): void;
};

export function LayoutToolbar({ filter, onChangeFilter, isOverview, onToggleView }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { boxesById, statuses } = useFarm();
  const counts = useMemo(() => countBoxesByFilter(boxesById), [boxesById]);
  const chips = [
    { id: ALL_BOXES, name: t('common.all'), colour: undefined },
    ...statuses.filter(({ id, archived }) => !archived || counts.has(id) || id === filter),
    { id: EMPTY_BOXES, name: t('layout.empty'), colour: colors.controlBorder },
  ];

  return (
    <View style={styles.toolbar}>
      <ChipRow>
        <SquareButton
          variant="tinted"
          icon={isOverview ? 'view-grid' : 'dots-grid'}
          label={t(isOverview ? 'layout.showTiles' : 'layout.showOverview')}
          disabled={!onToggleView}
          onPress={() => onToggleView?.()}
        />
        {chips.map(({ id, name, colour }) => (
          <FilterChip
            key={id}
            label={name}
            count={counts.get(id) ?? 0}
            dotColor={colour}
            isSelected={id === filter}
            onPress={() => onChangeFilter(id === filter ? ALL_BOXES : id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
