import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BandBadge, bandTones } from '@/components/BandBadge';
import { OutlinedCard } from '@/components/OutlinedCard';
import { spacing, useToneColors } from '@/components/theme';
import { isOutsideTarget, type Band } from '@/domain/water/classifyReading';
import { formatNumber } from '@/locales/formatNumber';
import type { WaterParameter } from '@/types/api';

type Props = {
  title: string;
  value?: number;
  format: Pick<WaterParameter, 'decimals' | 'unit'>;
  band?: Band;
  /** The band that colours the border. Defaults to `band`. */
  worstBand?: Band;
  isDimmed?: boolean;
  caption: string;
  chart?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
};

/** The dashboard's card for one value. `children` follow the caption. */
export function ValueCard(props: Props) {
  const { title, value, format, band, worstBand = band ?? 'noTarget', isDimmed, caption } = props;
  const styles = useStyles();
  const { vivid } = useToneColors(bandTones[worstBand]);

  return (
    <OutlinedCard
      borderColor={isOutsideTarget(worstBand) ? vivid : undefined}
      onPress={props.onPress}
      style={styles.card}
    >
      <View>
        <View style={styles.line}>
          <AppText variant="bodyLarge" weight="semibold" color="heading" style={styles.title}>
            {title}
          </AppText>
          {band && <BandBadge band={band} />}
        </View>
        <View style={styles.line}>
          <AppText
            variant="value"
            color={isDimmed || value === undefined ? 'textSecondary' : 'text'}
            style={styles.flexible}
          >
            {value === undefined ? '—' : formatNumber(value, format.decimals)}
            {!!format.unit && <AppText variant="caption">{` ${format.unit}`}</AppText>}
          </AppText>
          {props.chart}
        </View>
        <AppText variant="small">{caption}</AppText>
      </View>
      {props.children}
    </OutlinedCard>
  );
}

/** A part of a ValueCard below a rule. */
export function ValueCardSection({ children }: { children: ReactNode }) {
  return <View style={useStyles().section}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingVertical: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexBasis: 100 },
  flexible: { flexGrow: 1, flexShrink: 1 },
  section: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
