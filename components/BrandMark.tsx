import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors, type ColorToken } from './theme';

type BrandMarkProps = { size?: number; color?: ColorToken };

/** The geometry of assets/logo.svg. */
export function BrandMark({ size = 44, color = 'logo' }: BrandMarkProps) {
  const markColor = useColors()[color];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64" fill="none">
        <Path
          d="M18 38l-9 1-4 5M19 43l-8 4-2 6M23 47l-5 4v6M46 38l9 1 4 5M45 43l8 4 2 6M41 47l5 4v6M20 33l-7-8M44 33l7-8M27 29v-4M37 29v-4"
          stroke={markColor}
          strokeWidth={3.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <G fill={markColor}>
          <Path d="M32 28c10 0 17 4 17 9 0 7-8 13-17 13s-17-6-17-13c0-5 7-9 17-9z" />
          <Path d="M13 27C4 24 4 11 14 6c-1 5 0 8 1 11 2-2 4-4 7-5 2 8-2 15-9 15zM51 27c9-3 9-16-1-21 1 5 0 8-1 11-2-2-4-4-7-5-2 8 2 15 9 15z" />
          <Circle cx={27} cy={23} r={2.7} />
          <Circle cx={37} cy={23} r={2.7} />
        </G>
      </Svg>
    </View>
  );
}
