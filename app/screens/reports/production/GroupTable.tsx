import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet } from '@/components/ActionSheet';
import { AppText } from '@/components/AppText';
import { RuledTable } from '@/components/RuledTable';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/components/theme';
import { findById } from '@/domain/farmState';
import type { ProductionFigures } from '@/types/api';

import { FigureGrids } from './FigureGrids';
import { COUNT_FIGURES, formatProductionFigure } from './productionFigures';

type Group = { id: string; name: string; figures: ProductionFigures };

type Props = { kind: 'lots' | 'rows'; groups: Group[]; periodTitle: string };

/** Lists the counts of each lot or row. A line opens all of its figures. */
export function GroupTable({ kind, groups, periodTitle }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const selected = findById(groups, selectedId);
  if (groups.length === 0) return null;

  return (
    <>
      <SectionHeader style={styles.header} title={t(`production.groupTitles.${kind}`)} />
      <RuledTable<Group>
        columns={[
          { title: t(`production.groupColumns.${kind}`), getText: (group) => group.name },
          ...COUNT_FIGURES.map((name) => ({
            title: t(`production.figures.${name}`),
            getText: (group: Group) => formatProductionFigure(group.figures, name),
            isBold: name === 'survivalPercent',
          })),
        ]}
        rows={groups}
        getRowKey={(group) => group.id}
        onPressRow={(group) => {
          setSelectedId(group.id);
          setIsSheetOpen(true);
        }}
      />
      <AppText variant="small">{t('production.groupHint')}</AppText>
      {selected && (
        <ActionSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          title={selected.name}
          subtitle={`${t(`production.groupColumns.${kind}`)} · ${periodTitle}`}
        >
          <FigureGrids figures={selected.figures} />
        </ActionSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.lg },
});
