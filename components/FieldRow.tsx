import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from './theme';

type FieldRowProps = PropsWithChildren<{
  /** The width that each field needs at the normal text size. */
  minFieldWidth?: number;
}>;

/** Lays fields side by side, and stacks them on a narrow screen or at a large text size. */
export function FieldRow({ minFieldWidth = 135, children }: FieldRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.cell, { flexBasis: minFieldWidth * fontScale }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
