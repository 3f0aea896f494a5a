import { makeStyles } from '@rneui/themed';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { PressTarget } from './PressTarget';
import { radius, type ColorToken } from './theme';

type SquareButtonProps = {
  icon: IconName;
  /** The accessible name; it is not displayed. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'tinted' | 'plain';
  color?: ColorToken;
  iconSize?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SquareButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color,
  iconSize = 24,
  disabled,
  style,
}: SquareButtonProps) {
  const styles = useStyles();
  const defaultColor = variant === 'tinted' ? 'primary' : 'textSecondary';
  return (
    <PressTarget
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, styles[variant], style]}
    >
      <AppIcon name={icon} size={iconSize} color={color ?? defaultColor} />
    </PressTarget>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
  filled: { backgroundColor: colors.field },
  tinted: { backgroundColor: colors.primaryTint },
  plain: { backgroundColor: 'transparent' },
}));
