import { makeStyles } from '@rneui/themed';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
import { SCREEN_PADDING, spacing } from './theme';
import { useFooterMeasurement } from './ToastClearanceProvider';
import { useBottomInset } from './useBottomInset';

const BUTTON_HEIGHT = 56;

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * SCREEN_PADDING;

type FloatingButtonProps = { label: string; icon: IconName; onPress: () => void };

export function FloatingButton({ label, icon, onPress }: FloatingButtonProps) {
  const styles = useStyles();
  const bottom = useBottomInset() + SCREEN_PADDING;
  const measureFooter = useFooterMeasurement(bottom);
  return (
    <PressTarget
      aria-label={label}
      onPress={() => onPress()}
      onLayout={measureFooter}
      style={[styles.button, { bottom }]}
    >
      <AppIcon name={icon} size={24} color="onPrimary" />
      <AppText variant="heading" color="onPrimary">
        {label}
      </AppText>
    </PressTarget>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SCREEN_PADDING,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 22,
    borderRadius: BUTTON_HEIGHT / 2,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
