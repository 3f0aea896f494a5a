import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SCREEN_PADDING, spacing } from './theme';
import { ThemedRefreshControl } from './ThemedRefreshControl';
import { useBottomInset } from './useBottomInset';

/** Room between the caret and the keyboard for the ActionBar and the field's error. */
const KEYBOARD_CLEARANCE = 124;

type ScrollBodyProps = PropsWithChildren<{
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}>;

export function ScrollBody({
  onRefresh,
  isRefreshing = false,
  contentStyle,
  children,
}: ScrollBodyProps) {
  const { fontScale } = useWindowDimensions();
  const paddingBottom = useBottomInset() + SCREEN_PADDING;

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE * fontScale}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      refreshControl={
        onRefresh && <ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
      }
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: SCREEN_PADDING },
});
