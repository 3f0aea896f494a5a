import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  fontFamilies,
  textVariants,
  useColors,
  type ColorToken,
  type FontWeight,
  type TextVariant,
} from './theme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Gives all digits one width, so that figures align in columns. */
  tabular?: boolean;
};

export function AppText({
  variant = 'body',
  color,
  weight,
  align,
  tabular,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const defaults = textVariants[variant];
  const variantStyle: TextStyle = {
    fontSize: defaults.fontSize,
    lineHeight: defaults.lineHeight,
    fontFamily: fontFamilies[weight ?? defaults.weight],
    color: colors[color ?? defaults.color],
    textAlign: align,
    fontVariant: tabular ? ['tabular-nums'] : undefined,
  };
  return <Text {...textProps} style={[variantStyle, style]} />;
}
