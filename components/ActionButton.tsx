import { Button } from '@rneui/themed';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import {
  CONTROL_HEIGHT,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useColors,
  type ColorToken,
} from './theme';

const variantTokens = {
  primary: { fill: 'primary', label: 'onPrimary' },
  secondary: { fill: 'field', label: 'heading' },
  tinted: { fill: 'primaryTint', label: 'primary' },
  danger: { fill: 'danger', label: 'onPrimary' },
  dangerTinted: { fill: 'dangerTint', label: 'danger' },
  link: { fill: null, label: 'primary' },
} satisfies Record<string, { fill: ColorToken | null; label: ColorToken }>;

type ActionButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantTokens;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  isCompact?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  isCompact = false,
  'aria-label': ariaLabel = label,
  style,
}: ActionButtonProps) {
  const colors = useColors();
  const tokens = variantTokens[variant];
  const isLink = variant === 'link';
  const isSmall = isCompact || isLink;
  const fillStyle = { backgroundColor: tokens.fill ? colors[tokens.fill] : 'transparent' };

  return (
    <Button
      aria-label={ariaLabel}
      aria-busy={isLoading}

      onPress={() => onPress()}
      loading={isLoading}
      loadingProps={{ color: colors[tokens.label], 'aria-hidden': true }}
      disabled={disabled}
      radius={radius.button}
      containerStyle={[styles.container, style]}
      buttonStyle={[styles.button, fillStyle, isSmall && styles.small, isLink && styles.link]}
      disabledStyle={[fillStyle, styles.disabled]}
    >
      {icon && <AppIcon name={icon} size={isSmall ? 20 : 22} color={tokens.label} />}
      <AppText
        variant={isSmall ? 'body' : 'bodyLarge'}
        weight={isSmall ? 'semibold' : 'bold'}
        color={tokens.label}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Button>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  button: {
    minHeight: CONTROL_HEIGHT,
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  small: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    gap: 6,
    paddingHorizontal: spacing.md,
  },
  link: { paddingHorizontal: spacing.xs },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
