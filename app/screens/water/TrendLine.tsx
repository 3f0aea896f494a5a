import { View } from 'react-native';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';

import { bandTones } from '@/components/BandBadge';
import { useColors, useToneColors } from '@/components/theme';
import { computeValueRange, findTargetRange } from '@/domain/water/chartScale';
import type { ReadingState } from '@/domain/water/waterState';

const WIDTH = 132;
const HEIGHT = 40;
const DOT_RADIUS = 4;
const INSET = DOT_RADIUS + 1;

/** Draws the latest readings, evenly spaced, over the target band. */
export function TrendLine({ state: { parameter, reading, band } }: { state: ReadingState }) {
  const colors = useColors();
  const { vivid } = useToneColors(bandTones[band]);
  if (reading.earlierReadings.length === 0) return null;

  const values = [reading, ...reading.earlierReadings].map(({ value }) => value).reverse();
  const range = computeValueRange(values, parameter);
  const target = findTargetRange(range, parameter);
  const getX = (index: number) => INSET + (index / (values.length - 1)) * (WIDTH - 2 * INSET);
  const getY = (value: number) =>
    INSET + ((range.max - value) / (range.max - range.min)) * (HEIGHT - 2 * INSET);

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        {target && (
          <Rect
            y={getY(target.max)}
            width={WIDTH}
            height={getY(target.min) - getY(target.max)}
            rx={3}
            fill={colors.successTint}
          />
        )}
        <Polyline
          points={values.map((value, index) => `${getX(index)},${getY(value)}`).join(' ')}
          fill="none"
          stroke={colors.heading}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={getX(values.length - 1)}
          cy={getY(reading.value)}
          r={DOT_RADIUS}
          fill={vivid}
          stroke={colors.surface}
        />
      </Svg>
    </View>
  );
}
