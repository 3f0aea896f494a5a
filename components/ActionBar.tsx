import { makeStyles } from '@rneui/themed';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { ButtonRow } from './ButtonRow';
import { centeredContentStyle, SCREEN_PADDING, spacing } from './theme';
import { useFooterMeasurement } from './ToastClearanceProvider';
import { useBottomInset, useIsTabScreen } from './useBottomInset';

/** The footer that holds a screen's main action. On a pushed screen it rises with the keyboard. */
export function ActionBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const isTabScreen = useIsTabScreen();
  const bottomInset = useBottomInset();
  const measureFooter = useFooterMeasurement(bottomInset);

  return (
    <KeyboardStickyView
      enabled={!isTabScreen}
      offset={{ opened: bottomInset }}
      style={[styles.bar, !isTabScreen && styles.ruled, { paddingBottom: bottomInset }]}
    >
      <View onLayout={measureFooter} style={styles.content}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.background },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  content: {
    ...centeredContentStyle,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.md,
  },
}));
