import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { BrandMark } from './BrandMark';
import { radius, spacing, withAlpha } from './theme';

export function BoxesIllustration() {
  const styles = useStyles();
  const emptyBox = <View style={[styles.box, styles.empty]} />;
  return (
    <View aria-hidden style={styles.grid}>
      <View style={styles.row}>
        {emptyBox}
        <View style={[styles.box, styles.stocked]}>
          <BrandMark size={36} color="accent" />
        </View>
        {emptyBox}
      </View>
      <View style={styles.row}>
        {emptyBox}
        {emptyBox}
        {emptyBox}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  box: {
    width: 62,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.card,
  },
  empty: { borderStyle: 'dashed', borderColor: withAlpha(colors.controlBorder, 0.4) },
  stocked: { borderColor: colors.accent, backgroundColor: colors.primaryTint },
}));
