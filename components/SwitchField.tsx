import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
import { CONTROL_HEIGHT, spacing } from './theme';

type SwitchFieldProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row toggles, because the platform's switch is below the minimum touch size. */
export function SwitchField({ label, description, value, onChange }: SwitchFieldProps) {
  const styles = useStyles();
  return (
    <PressTarget
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}

      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText weight="semibold">{label}</AppText>
        {!!description && <AppText variant="caption">{description}</AppText>}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </PressTarget>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1, gap: 2 },
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.controlBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.onPrimary },
}));
