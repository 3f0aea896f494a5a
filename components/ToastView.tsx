import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import {
  CONTROL_HEIGHT,
  darkColors,
  radius,
  SCREEN_PADDING,
  spacing,
  toneTokens,
  type Tone,
} from './theme';
import { useToastClearance } from './ToastClearanceProvider';
import { toneIcons } from './toneIcons';

/** Clears the tab bar on a screen that has no footer. */
const MIN_CLEARANCE = 60;

export type Toast = { message: string; tone?: Tone };

export type ToastPosition = 'top' | 'bottom';

type ToastViewProps = { toast: Toast; position: ToastPosition };

/** Touches pass through to the screen underneath. */
export function ToastView({ toast, position }: ToastViewProps) {
  const { message, tone = 'success' } = toast;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearance = Math.max(useToastClearance(), insets.bottom + MIN_CLEARANCE);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const offset =
    position === 'top' || isKeyboardVisible
      ? { top: insets.top + spacing.sm }
      : { bottom: clearance + spacing.sm };
  // The toast is navy in both schemes, so its icon takes the dark scheme's colour.
  const iconStyle = { color: darkColors[toneTokens[tone].text] };

  return (
    <View style={[styles.layer, offset]}>
      <View role="status" style={styles.toast}>
        <AppIcon name={toneIcons[tone]} style={iconStyle} />
        <AppText weight="semibold" color="onBrand" style={styles.message}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    borderRadius: radius.button,
    backgroundColor: colors.selected,
    boxShadow: `0 6px 20px ${colors.shadow}`,
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  message: { flex: 1, minWidth: 0 },
}));
