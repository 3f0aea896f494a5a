import { makeStyles } from '@rneui/themed';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { PressTarget } from './PressTarget';
import { radius, spacing } from './theme';

type FilterChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  count?: number;
  dotColor?: string;
};

export function FilterChip({ label, isSelected, onPress, count, dotColor }: FilterChipProps) {
  const styles = useStyles();
  const contentColor = isSelected ? 'onBrand' : 'textSecondary';
  return (
    <PressTarget
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {!!dotColor && <ColorDot color={dotColor} />}

      <AppText variant="label" color={contentColor} style={styles.label}>
        {count === undefined ? label : `${label} ${count}`}
      </AppText>
    </PressTarget>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.selected },
  label: { flexShrink: 1 },
}));
