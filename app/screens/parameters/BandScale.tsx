import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BandBadge, bandTones } from '@/components/BandBadge';
import { InlineNotice } from '@/components/InlineNotice';
import { OutlinedCard } from '@/components/OutlinedCard';
import { spacing, toneTokens, useColors } from '@/components/theme';
import type { Band, BandLimits } from '@/domain/water/classifyReading';
import { formatNumber } from '@/locales/formatNumber';
import { formatLimits } from '@/locales/formatReading';
import { i18n } from '@/locales/i18n';

type Segment = { band: Band; text: string };

/** Lists the bands from the highest values to the lowest, like a gauge. */
export function BandScale({ limits }: { limits: BandLimits }) {
  const { t } = useTranslation();
  const colors = useColors();
  const segments = listSegments(limits);
  if (segments.length === 0) return <InlineNotice message={t('parameters.preview.noTarget')} />;

  return (
    <OutlinedCard style={styles.card}>
      {segments.map(({ band, text }) => (
        <View key={text} accessible style={styles.segment}>
          <View
            style={[styles.bar, { backgroundColor: colors[toneTokens[bandTones[band]].vivid] }]}
          />
          <AppText tabular weight={band === 'inRange' ? 'bold' : 'regular'} style={styles.text}>
            {text}
          </AppText>
          <BandBadge band={band} />
        </View>
      ))}
    </OutlinedCard>
  );
}

function listSegments({ targetLow, targetHigh, warningLow, warningHigh }: BandLimits): Segment[] {
  const targetText = formatLimits(targetLow, targetHigh);
  if (!targetText) return [];

  const segments: Segment[] = [];
  function addSegment(band: Band, key: 'above' | 'upTo' | 'downTo' | 'below', value: number) {
    segments.push({
      band,
      text: i18n.t(`parameters.preview.${key}`, { value: formatNumber(value) }),
    });
  }
  if (warningHigh !== undefined) {
    addSegment('outOfRange', 'above', warningHigh);
    if (warningHigh !== targetHigh) addSegment('warning', 'upTo', warningHigh);
  }
  segments.push({ band: 'inRange', text: targetText });
  if (warningLow !== undefined) {
    if (warningLow !== targetLow) addSegment('warning', 'downTo', warningLow);
    addSegment('outOfRange', 'below', warningLow);
  }
  return segments;
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  segment: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 30 },
  bar: { alignSelf: 'stretch', width: 6, borderRadius: 3 },
  text: { flex: 1 },
});
