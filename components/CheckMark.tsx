import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { AppIcon } from './AppIcon';
import { radius } from './theme';

const MARK_SIZE = 24;

type CheckMarkProps = { isChecked: boolean; shape?: 'square' | 'circle' };

/** Decorative: the enclosing control reports the checked state. */
export function CheckMark({ isChecked, shape = 'square' }: CheckMarkProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.mark, styles[shape], isChecked && styles.checked]}>
      {isChecked && <AppIcon name="check-bold" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  square: { borderRadius: radius.field },
  circle: { borderRadius: MARK_SIZE / 2 },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
