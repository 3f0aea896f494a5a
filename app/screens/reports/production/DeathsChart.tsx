import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MAX_HEADER_FONT_SCALE, spacing, useColors } from '@/components/theme';
import type { ProductionBucket, ProductionPeriod } from '@/types/api';

import { ChartLegend } from '../ChartLegend';
import { usePeriodFormatter } from '../usePeriodFormatter';

const PLOT_HEIGHT = 110;
const LABEL_STEPS = { month: 7, year: 3 };

type Props = { period: ProductionPeriod; buckets: ProductionBucket[] };

/** Draws a bar of deaths for each bucket, over a strip that marks out-of-range water. */
export function DeathsChart({ period, buckets }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { formatBucket } = usePeriodFormatter();
  const maxCount = Math.max(1, ...buckets.map((bucket) => bucket.diedCount));
  const labelStep = LABEL_STEPS[period];
  // The last label needs room for its text.
  const labelledIndexes = [...buckets.keys()].filter(
    (index) => index % labelStep === 0 && index + labelStep <= buckets.length,
  );

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.line}>
        <View style={styles.valueAxis}>
          <AppText variant="small">{maxCount}</AppText>
          <AppText variant="small">0</AppText>
        </View>
        <View style={styles.flexible}>
          <View style={styles.columns}>
            {buckets.map(({ label, diedCount, outOfRangeDayCount }) => (
              <View key={label} style={styles.column}>
                <View style={[styles.track, outOfRangeDayCount > 0 && styles.outOfRangeTrack]}>
                  <View style={[styles.bar, { height: (diedCount / maxCount) * PLOT_HEIGHT }]} />
                </View>
                <View style={[styles.mark, outOfRangeDayCount > 0 && styles.outOfRangeMark]} />
              </View>
            ))}
          </View>
          <View style={styles.timeAxis}>
            {labelledIndexes.map((index) => (
              <AppText
                key={index}
                variant="small"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                style={{ width: `${(labelStep / buckets.length) * 100}%` }}
              >
                {formatBucket(period, buckets[index]?.label ?? '')}
              </AppText>
            ))}
          </View>
        </View>
      </View>
      <ChartLegend
        entries={[
          { label: t('production.deathsLegend'), color: colors.heading },
          { label: t('production.waterLegend'), color: colors.dangerVivid },
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  flexible: { flex: 1 },
  valueAxis: { height: PLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  columns: { flexDirection: 'row', gap: 2 },
  column: { flex: 1, gap: 3 },
  track: { height: PLOT_HEIGHT, justifyContent: 'flex-end', borderRadius: 2 },
  outOfRangeTrack: { backgroundColor: colors.dangerTint },
  bar: { marginHorizontal: '12%', borderRadius: 2, backgroundColor: colors.heading },
  mark: { height: 5, borderRadius: 2, backgroundColor: colors.border },
  outOfRangeMark: { backgroundColor: colors.dangerVivid },
  timeAxis: { flexDirection: 'row', paddingTop: spacing.xs },
}));
