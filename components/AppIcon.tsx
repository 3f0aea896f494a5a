import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { StyleProp, TextStyle } from 'react-native';

import { useColors, type ColorToken } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type AppIconProps = {
  name: IconName;
  size?: number;
  color?: ColorToken;
  style?: StyleProp<TextStyle>;
};

/** Decorative: the enclosing control provides the accessible name. */
export function AppIcon({ name, size = 22, color = 'textSecondary', style }: AppIconProps) {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
