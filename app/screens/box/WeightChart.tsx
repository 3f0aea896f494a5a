import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { InlineNotice } from '@/components/InlineNotice';
import { fontFamilies, useColors } from '@/components/theme';
import { useFarm } from '@/context/FarmProvider';
import { useFormatter } from '@/context/useFormatter';
import { toFarmDate } from '@/domain/farmTime';
import type { WeightPoint } from '@/types/api';

const CHART_HEIGHT = 190;

type Props = { /** Oldest first. */ weights: WeightPoint[] };

export function WeightChart({ weights }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { timezone } = useFarm().farm;
  const { formatDate, formatGrams } = useFormatter();
  const [width, setWidth] = useState(0);
  const first = weights[0];
  const last = weights.at(-1);
  if (!first || !last || first === last) return <InlineNotice message={t('box.record.noChart')} />;

  const theme = {
    background: colors.background,
    plotBackground: colors.background,
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.textSecondary,
    typography: { fontFamily: fontFamilies.regular, axisLabelSize: 12 },
    tooltip: {
      background: colors.surface,
      border: colors.border,
      text: colors.text,
      mutedText: colors.textSecondary,
    },
  };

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
          yDomain={{ min: 'dataMin', max: 'dataMax', includeZero: false, nice: true }}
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
