import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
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

export type Toast = {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
};

export type ToastPosition = 'top' | 'bottom';

type ToastViewProps = { toast: Toast; position: ToastPosition; onDismiss: () => void };

/** Only the action receives touches; all others reach the screen underneath. */
export function ToastView({ toast, position, onDismiss }: ToastViewProps) {
  const { message, tone = 'success', action } = toast;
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
      <View style={styles.toast}>
        <View role="status" style={styles.content}>
          <AppIcon name={toneIcons[tone]} style={iconStyle} />
          <AppText weight="semibold" color="onBrand" style={styles.message}>
            {message}
          </AppText>
        </View>
        {action && (
          <PressTarget
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText weight="bold" color="onBrand" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </PressTarget>
        )}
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
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    borderRadius: radius.button,
    backgroundColor: colors.selected,
    boxShadow: `0 6px 20px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  message: { flex: 1, minWidth: 0 },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
