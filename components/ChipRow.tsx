import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SCREEN_PADDING, spacing } from './theme';

type ChipRowProps = PropsWithChildren<{
  /** Breaks the chips into lines instead of scrolling them. */
  isWrapped?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

/** Expects a parent with the screen padding, which the scrolling chips extend across. */
export function ChipRow({ isWrapped = false, style, children }: ChipRowProps) {
  if (isWrapped) return <View style={[styles.wrapped, style]}>{children}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING },
});
