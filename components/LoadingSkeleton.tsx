import { makeStyles, Skeleton } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from './theme';

type LoadingSkeletonProps = {
  rowCount?: number;
  columnCount?: number;
  rowHeight?: number;
};

export function LoadingSkeleton({
  rowCount = 5,
  columnCount = 1,
  rowHeight = 60,
}: LoadingSkeletonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} aria-hidden style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Skeleton
              key={columnIndex}
              height={rowHeight}
              style={styles.block}
              skeletonStyle={styles.pulse}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  block: { flex: 1, borderRadius: radius.card, backgroundColor: colors.field },
  pulse: { backgroundColor: colors.emptyBox },
}));
