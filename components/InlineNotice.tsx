import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
import { radius, spacing, toneTokens, useToneColors, type Tone } from './theme';
import { toneIcons } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

type InlineNoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

export function InlineNotice({
  message,
  title,
  tone = 'neutral',
  icon = toneIcons[tone],
  action,
  style,
}: InlineNoticeProps) {
  const { tint } = useToneColors(tone);
  const color = toneTokens[tone].text;
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: tint }, style]}>
      <AppIcon name={icon} size={20} color={color} />
      <View style={styles.texts}>
        {!!title && (
          <AppText variant="label" weight="bold" color={color}>
            {title}
          </AppText>
        )}
        <AppText role={isAlert ? 'alert' : undefined} variant="label" weight="medium" color={color}>
          {message}
        </AppText>
        {action && (
          <PressTarget onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" weight="bold" color={color} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </PressTarget>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.button,
  },
  texts: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingVertical: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
