import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabScreenFrame } from '@/app/shell/TabScreenFrame';
import { FilterChip } from '@/components/FilterChip';
import { ScrollBody } from '@/components/ScrollBody';
import { spacing } from '@/components/theme';
import type { ProductionSelection, WaterSelection } from '@/context/api/useReports';
import { useFarm } from '@/context/FarmProvider';
import { useFarmDay } from '@/context/useFarmDay';
import { usePullToRefresh } from '@/context/usePullToRefresh';
import { listActive } from '@/domain/farmState';

import { ProductionExportButton } from './production/ProductionExportButton';
import { ProductionReportView } from './production/ProductionReportView';
import { WaterExportButton } from './WaterExportButton';
import { WaterFilters } from './WaterFilters';
import { WaterReportView } from './WaterReportView';

const REPORT_KINDS = ['water', 'production'] as const;

export function ReportsScreen() {
  const { t } = useTranslation();
  const { parameters } = useFarm();
  const { today } = useFarmDay();
  const refreshProps = usePullToRefresh();
  const [kind, setKind] = useState<(typeof REPORT_KINDS)[number]>('water');
  // Only the user's choices are stored, so that the default date follows midnight.
  const [choices, setChoices] = useState<Partial<WaterSelection>>({});
  // A new key remounts the scroll view at its top.
  const [scrollKey, resetScroll] = useReducer((key: number) => key + 1, 0);

  const waterSelection: WaterSelection = {
    parameterId: (listActive(parameters)[0] ?? parameters[0])?.id ?? '',
    period: 'month',
    date: today,
    ...choices,
  };
  const productionSelection: ProductionSelection = {
    period: waterSelection.period === 'year' ? 'year' : 'month',
    date: waterSelection.date,
  };

  function changeSelection(changes: Partial<WaterSelection>) {
    setChoices((previous) => ({ ...previous, ...changes }));
  }

  function openPeriod(changes: Partial<WaterSelection>) {
    changeSelection(changes);
    resetScroll();
  }

  return (
    <TabScreenFrame>
      <ScrollBody key={scrollKey} {...refreshProps} contentStyle={styles.content}>
        <View style={styles.toolbar}>
          <View role="radiogroup" style={styles.kinds}>
            {REPORT_KINDS.map((option) => (
              <FilterChip
                key={option}
                label={t(`reports.kinds.${option}`)}
                isSelected={option === kind}
                onPress={() => setKind(option)}
              />
            ))}
          </View>
          {kind === 'water' ? (
            <WaterExportButton selection={waterSelection} />
          ) : (
            <ProductionExportButton selection={productionSelection} />
          )}
        </View>
        {kind === 'water' ? (
          <>
            <WaterFilters selection={waterSelection} onChange={changeSelection} />
            <WaterReportView selection={waterSelection} onOpenPeriod={openPeriod} />
          </>
        ) : (
          <ProductionReportView selection={productionSelection} onChange={changeSelection} />
        )}
      </ScrollBody>
    </TabScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  kinds: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.sm },
});
