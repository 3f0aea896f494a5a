import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { FieldFrame } from '@/components/FieldFrame';
import { PressTarget } from '@/components/PressTarget';
import { MIN_TOUCH_SIZE, spacing, statusPalette } from '@/components/theme';

const COLUMN_COUNT = 6;
const SWATCH_SIZE = 34;

type Props = { value: string; onChange(hex: string): void };

export function ColorField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('statuses.colour');
  const selectedColor = statusPalette.find(({ hex }) => hex === value.toUpperCase());

  return (
    <FieldFrame label={label} hint={selectedColor && t(`common.colors.${selectedColor.name}`)}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {statusPalette.map(({ name, hex }) => {
          const isSelected = name === selectedColor?.name;
          return (
            <PressTarget
              key={name}
              role="radio"
              aria-label={t(`common.colors.${name}`)}
              aria-checked={isSelected}
              onPress={() => onChange(hex)}
              style={styles.cell}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <View style={[styles.swatch, { backgroundColor: hex }]}>
                  {isSelected && <AppIcon name="check-bold" size={18} color="brand" />}
                </View>
              </View>
            </PressTarget>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  cell: { width: `${Math.floor(100 / COLUMN_COUNT)}%`, flexGrow: 1, alignItems: 'center' },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  selectedRing: { borderWidth: 2, borderColor: colors.heading },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SWATCH_SIZE / 2,
  },
}));
