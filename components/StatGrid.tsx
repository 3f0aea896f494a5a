import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { AppText } from './AppText';
import { radius, spacing, type ColorToken } from './theme';

export type Stat = {
  label: string;
  value: string;
  color?: ColorToken;
  /** Smaller text after the value, such as a change since the previous value. */
  suffix?: string;
  suffixColor?: ColorToken;
};

type StatGridProps = {
  stats: readonly Stat[];
  variant?: 'filled' | 'plain';
  /** Aligns the figures in equal columns; without it they share one line while they fit. */
  columnCount?: number;
};

export function StatGrid({ stats, variant = 'filled', columnCount }: StatGridProps) {
  const styles = useStyles();
  return (
    <View style={[styles.grid, variant === 'filled' && styles.filled]}>
      {stats.map((stat) => (
        <View
          key={stat.label}
          accessible
          style={[
            styles.cell,
            columnCount ? { width: `${100 / columnCount}%` } : styles.flexibleCell,
          ]}
        >
          <AppText variant="small">{stat.label}</AppText>
          <AppText variant="heading" color={stat.color ?? 'text'}>
            {stat.value}
            {!!stat.suffix && (
              <AppText variant="caption" weight="semibold" color={stat.suffixColor}>
                {` ${stat.suffix}`}
              </AppText>
            )}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  filled: {
    paddingLeft: 14,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  cell: { gap: 2, paddingRight: 10 },
  flexibleCell: { flexGrow: 1, maxWidth: '100%' },
}));
