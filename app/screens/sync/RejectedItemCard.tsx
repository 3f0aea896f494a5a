import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { IconCircle } from '@/components/IconCircle';
import { OutlinedCard } from '@/components/OutlinedCard';
import { spacing, useColors } from '@/components/theme';
import type { QueueItem } from '@/types/queue';

import { useItemText } from './useItemText';

type Props = { item: QueueItem; reason: string; onPress?(): void };

export function RejectedItemCard({ item, reason, onPress }: Props) {
  const colors = useColors();
  const { title, subtitle, note, icon, tone } = useItemText(item);

  return (
    <OutlinedCard borderColor={colors.dangerVivid} onPress={onPress} style={styles.card}>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="caption">{subtitle}</AppText>
        {!!note && <AppText selectable={!onPress}>{note}</AppText>}
        <AppText variant="label" color="danger">
          {reason}
        </AppText>
      </View>
      {onPress && <AppIcon name="chevron-right" />}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  texts: { flex: 1, gap: 2 },
});
