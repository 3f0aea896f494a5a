import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatRowSummary } from '@/app/shared/boxGrid/formatRowSummary';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { PressTarget } from '@/components/PressTarget';
import { MIN_TOUCH_SIZE, spacing } from '@/components/theme';
import { useFarm } from '@/context/FarmProvider';
import { findById } from '@/domain/farmState';

import { RowWaterBadge } from './RowWaterBadge';

type Props = {
  rowId: string;
  /** Opens the row's actions. */
  onPress?(): void;
};

export function RowHeader({ rowId, onPress }: Props) {
  const { t } = useTranslation();
  const state = useFarm();
  const row = findById(state.rows, rowId);
  if (!row) return null;

  const content = (
    <>
      <View style={styles.line}>
        <View style={styles.title}>
          <AppText variant="heading" style={styles.name}>
            {t('layout.rowTitle', { name: row.name })}
          </AppText>
          {onPress && <AppIcon name="chevron-down-circle" size={20} color="primary" />}
        </View>
        <AppText variant="caption">{formatRowSummary(state, rowId)}</AppText>
      </View>
      {!!row.waterSystemId && <RowWaterBadge systemId={row.waterSystemId} />}
    </>
  );

  return onPress ? (
    <PressTarget accessibilityHint={t('layout.rowHint')} onPress={onPress} style={styles.header}>
      {content}
    </PressTarget>
  ) : (
    <View accessible role="heading" aria-level={2} style={styles.header}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: 6,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
