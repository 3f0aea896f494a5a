import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from './AppText';
import { useColors, useToneColors, type Tone } from './theme';
import { toPercent } from './toPercent';

const STROKE_WIDTH = 6;

type ProgressRingProps = {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name; it is not displayed. */
  label: string;
  size?: number;
  tone?: Tone;
};

export function ProgressRing({ fraction, label, size = 60, tone = 'success' }: ProgressRingProps) {
  const colors = useColors();
  const { vivid } = useToneColors(tone);
  const percent = toPercent(fraction);
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - STROKE_WIDTH / 2,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circle} stroke={colors.emptyBox} />
        {percent > 0 && (
          <Circle
            {...circle}
            stroke={vivid}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percent) / 100, circumference]}
          />
        )}
      </Svg>
      <AppText variant="label" weight="bold" allowFontScaling={false}>{`${percent}%`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
