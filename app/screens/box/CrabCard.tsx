import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ColorDot } from '@/components/ColorDot';
import { OutlinedCard } from '@/components/OutlinedCard';
import { StatGrid, type Stat } from '@/components/StatGrid';
import { spacing } from '@/components/theme';
import { useFormatter } from '@/context/useFormatter';
import { countDaysBetween } from '@/domain/farmTime';
import { joinParts } from '@/locales/joinParts';
import type { CrabSummary } from '@/types/api';

/** The window width, at the default text size, at which the four figures fit on one line. */
const ONE_LINE_WIDTH = 375;
/** Within this many days, the day count beside the stocking date makes its year plain. */
const RECENT_DAY_COUNT = 300;

type Props = {
  crab: Pick<
    CrabSummary,
    'sex' | 'stockedAt' | 'endedAt' | 'weightG' | 'stockedWeightG' | 'lot' | 'grade' | 'cause'
  >;
  title: string;
  caption?: string;
  color?: string;
  onPress?(): void;
};

/** A crab's status or outcome, with its figures. */
export function CrabCard({ crab, title, caption, color, onPress }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatDatePattern, formatGrams, formatNumber, getToday } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const { weightG, stockedWeightG, lot, grade, cause } = crab;
  const gainG = weightG && stockedWeightG ? weightG - stockedWeightG : 0;
  const dayCount = Math.max(0, countDaysBetween(crab.stockedAt, crab.endedAt ?? getToday()));
  const isRecent = countDaysBetween(crab.stockedAt, getToday()) <= RECENT_DAY_COUNT;
  const stockedText = isRecent
    ? formatDatePattern(crab.stockedAt, t('dates.dayPattern'))
    : formatDate(crab.stockedAt);
  const fitsOneLine = isRecent && width / fontScale >= ONE_LINE_WIDTH;

  const stats: Stat[] = [
    {
      label: t('box.stats.weight'),
      value: weightG ? formatGrams(weightG) : t('box.noValue'),
      suffix: gainG === 0 ? undefined : `${gainG > 0 ? '+' : '−'}${formatNumber(Math.abs(gainG))}`,
      suffixColor: gainG > 0 ? 'success' : 'danger',
    },
    {
      label: t('box.stats.sex'),
      value: crab.sex === 'unknown' ? t('box.noValue') : t(`box.sex.${crab.sex}`),
    },
    { label: t('box.stats.stocked'), value: stockedText },
    { label: t('box.stats.onFarm'), value: t('dates.days', { count: dayCount }) },
  ];
  const details = [
    lot && t('box.lotName', { lot }),
    grade && t('box.record.grade', { grade }),
    cause && t('box.record.cause', { cause }),
  ].filter(Boolean);

  return (
    <OutlinedCard borderColor={color} onPress={onPress} testID="crab-card">
      <View style={styles.heading}>
        <View style={styles.title}>
          {!!color && <ColorDot color={color} />}
          <AppText variant="title" color="text" style={styles.titleText}>
            {title}
          </AppText>
        </View>
        {!!caption && <AppText variant="caption">{caption}</AppText>}
      </View>
      <StatGrid variant="plain" stats={stats} columnCount={fitsOneLine ? undefined : 2} />
      {details.length > 0 && <AppText variant="caption">{joinParts(details)}</AppText>}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleText: { flexShrink: 1 },
});
