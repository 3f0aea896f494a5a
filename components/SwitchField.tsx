import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from './AppText';
import { CONTROL_HEIGHT, spacing, useColors } from './theme';

type SwitchFieldProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchField({ label, description, value, onChange, disabled }: SwitchFieldProps) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText weight="semibold">{label}</AppText>
        {!!description && <AppText variant="caption">{description}</AppText>}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={spacing.md}
        trackColor={{ false: colors.controlBorder, true: colors.accent }}
        thumbColor={colors.onBrand}
        ios_backgroundColor={colors.controlBorder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1, gap: 2 },
});
