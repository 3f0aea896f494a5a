import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { radius, spacing, toneTokens, useToneColors, type Tone } from './theme';

type ToneBadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function ToneBadge({ label, tone = 'neutral', icon }: ToneBadgeProps) {
  const { tint } = useToneColors(tone);
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <AppIcon name={icon} size={15} color={toneTokens[tone].text} />}
      <AppText variant="small" weight="semibold" color={toneTokens[tone].text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
});
