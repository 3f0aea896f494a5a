import { makeStyles } from '@rneui/themed';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { CONTROL_HEIGHT, radius, spacing } from './theme';
import { useAnnouncement } from './useAnnouncement';

export type FieldFrameProps = {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  /** Short text at the right of the label. */
  hint?: string;
  /** Text under the field; `error` replaces it. */
  helperText?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

/** The label, hint and error around any form control. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  helperText,
  error,
  style,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  useAnnouncement(error);
  return (
    <View style={[styles.frame, style]}>
      {!isLabelHidden && (
        <View style={styles.labelLine}>
          <AppText variant="label" style={styles.labelText}>
            {label}
          </AppText>
          {!!hint && (
            <AppText variant="small" style={styles.labelText}>
              {hint}
            </AppText>
          )}
        </View>
      )}
      {children}
      {!!error && (
        <AppText role="alert" variant="caption" weight="medium" color="danger">
          {error}
        </AppText>
      )}
      {!error && !!helperText && <AppText variant="caption">{helperText}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  labelText: { flexShrink: 1 },
});

/** The filled box that text, select and date fields share. */
export const useFieldBoxStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.field,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
