import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { InlineNotice } from '@/components/InlineNotice';
import { useColors } from '@/components/theme';
import { useChartTheme } from '@/components/useChartTheme';
import { useFarm } from '@/context/FarmProvider';
import { useFormatter } from '@/context/useFormatter';
import { toFarmDate } from '@/domain/farmTime';
import type { WeightPoint } from '@/types/api';

const CHART_HEIGHT = 190;
const AXIS_MARGIN = 0.04;

type Props = {
  /** Oldest first. */
  weights: WeightPoint[];
};

export function WeightChart({ weights }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const theme = useChartTheme();
  const { timezone } = useFarm().farm;
  const { formatDate, formatGrams } = useFormatter();
  const [width, setWidth] = useState(0);
  const first = weights[0];
  const last = weights.at(-1);
  if (!first || !last || first === last) return <InlineNotice message={t('box.record.noChart')} />;

  const values = weights.map(({ weightG }) => weightG);
  const min = Math.min(...values) * (1 - AXIS_MARGIN);
  const max = Math.max(...values) * (1 + AXIS_MARGIN);

  return (
    <View
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <LineChart
          data={weights.map(({ at, weightG }) => ({ time: new Date(at), weightG }))}
          xKey="time"
          series={[{ yKey: 'weightG', label: t('box.stats.weight'), color: colors.accent }]}
          width={width}
          height={CHART_HEIGHT}
          theme={theme}
          yDomain={{ min, max, includeZero: false, nice: true }}
          formatXLabel={(time) => formatDate(toFarmDate(time, timezone))}
          formatYLabel={formatGrams}
          showDots
          showHorizontalGridLines
          interaction="tap"
          tooltip
          accessibilityLabel={t('box.record.chartLabel', {
            firstWeight: formatGrams(first.weightG),
            lastWeight: formatGrams(last.weightG),
          })}
        />
      )}
    </View>
  );
}
