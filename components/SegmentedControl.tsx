import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
import type { SelectOption } from './SelectField';
import { radius, spacing } from './theme';

type SegmentedControlProps<Value extends string> = {
  /** The group's accessible name; it is not displayed. */
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressTarget
            key={option.value}
            role="radio"
            aria-checked={isSelected}

            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selected]}>
              <AppText
                variant="label"
                align="center"
                color={isSelected ? 'onBrand' : 'textSecondary'}
              >
                {option.label}
              </AppText>
            </View>
          </PressTarget>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.button,
    backgroundColor: colors.field,
  },
  segment: { flexGrow: 1, maxWidth: '100%', padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.selected },
}));
