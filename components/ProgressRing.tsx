import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from './AppText';
import { useColors, useToneColors } from './theme';
import { toPercent } from './toPercent';

const RING_SIZE = 60;
const STROKE_WIDTH = 6;

type ProgressRingProps = {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name; it is not displayed. */
  label: string;
};

export function ProgressRing({ fraction, label }: ProgressRingProps) {
  const colors = useColors();
  const { vivid } = useToneColors('success');
  const percent = toPercent(fraction);
  const center = RING_SIZE / 2;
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
      style={[styles.ring, { width: RING_SIZE, height: RING_SIZE }]}
    >
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.drawing}>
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
