import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { useColors, withAlpha } from '@/components/theme';
import { CHART_FONT_SIZE, useChartTheme } from '@/components/useChartTheme';
import { computeValueRange, findTargetRange } from '@/domain/water/chartScale';
import { formatNumber } from '@/locales/formatNumber';
import { formatTarget } from '@/locales/formatReading';
import type { ReportBucket, ReportPeriod, WaterParameter } from '@/types/api';

import { ChartLegend, type LegendEntry } from './ChartLegend';
import { createMarkRenderer } from './createMarkRenderer';
import { usePeriodFormatter } from './usePeriodFormatter';

const CHART_HEIGHT = 200;
const RANGE_ALPHA = 0.28;
const TARGET_ALPHA = 0.16;

type Props = { parameter: WaterParameter; period: ReportPeriod; buckets: ReportBucket[] };

/** Draws each bucket's mean and min-max range over the target band. Expects at least one value. */
export function WaterChart({ parameter, period, buckets }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const chartTheme = useChartTheme();
  const { formatBucket } = usePeriodFormatter();
  const [width, setWidth] = useState(0);

  const values = buckets.flatMap(({ min, max }) => [min, max]).filter((value) => value !== null);
  const range = computeValueRange(values, parameter);
  const target = findTargetRange(range, parameter);
  const rangeColor = withAlpha(colors.accent, RANGE_ALPHA);
  const targetColor = withAlpha(colors.successVivid, TARGET_ALPHA);
  const { unit } = parameter;

  const legend: LegendEntry[] = [
    {
      label: unit ? t('reports.legend.meanInUnit', { unit }) : t('reports.legend.mean'),
      color: colors.accent,
    },
    { label: t('reports.legend.range'), color: rangeColor },
  ];
  if (target) legend.push({ label: formatTarget(parameter), color: targetColor });
  if (buckets.some((bucket) => bucket.outOfRangeCount > 0)) {
    legend.push({ label: t('reports.outOfRange'), color: colors.dangerVivid });
  }

  const renderDot = createMarkRenderer(buckets, {
    rangeColor,
    meanColor: colors.accent,
    outOfRangeColor: colors.dangerVivid,
    outlineColor: colors.background,
    meanRadius: period === 'month' ? 2.5 : 3.5,
  });

  return (
    <View>
      <View
        testID="water-chart"
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <LineChart
            accessibilityLabel={t('reports.chartLabel', { name: parameter.name })}
            data={buckets}
            xKey="label"
            series={[
              { yKey: 'max', label: t('reports.max'), color: rangeColor, strokeOpacity: 0 },
              { yKey: 'min', label: t('reports.min'), color: rangeColor, strokeOpacity: 0 },
              { yKey: 'mean', label: t('reports.mean'), color: colors.accent, strokeWidth: 2 },
            ]}
            width={width}
            height={CHART_HEIGHT}
            yDomain={[range.min, range.max]}
            referenceBands={
              target && [{ y1: target.min, y2: target.max, color: targetColor, opacity: 1 }]
            }
            formatXLabel={(label) => formatBucket(period, String(label))}
            formatYLabel={(value) => formatNumber(value, parameter.decimals)}
            labelStrategy="skip"
            labelMinGap={2 * CHART_FONT_SIZE}
            showHorizontalGridLines
            legend={false}
            renderDot={renderDot}
            interaction={{ mode: 'tap', deselectOnOutsidePress: true }}
            crosshair
            tooltip={{ shared: true }}
            theme={chartTheme}
          />
        )}
      </View>
      <ChartLegend entries={legend} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The chart pads its plot, which would indent it from the table.
  chart: { height: CHART_HEIGHT, marginHorizontal: -10 },
});
