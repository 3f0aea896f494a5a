import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { useToneColors, type Tone } from './theme';
import { toPercent } from './toPercent';

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name; it is not displayed. */
  label: string;
  tone?: Tone;
};

export function ProgressBar({ fraction, label, tone = 'primary' }: ProgressBarProps) {
  const styles = useStyles();
  const { vivid } = useToneColors(tone);
  const percent = toPercent(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: vivid }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: 4, backgroundColor: colors.emptyBox },
  fill: { height: '100%', borderRadius: 4 },
}));
