import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
import {
  MIN_TOUCH_SIZE,
  SCREEN_PADDING,
  spacing,
  toneTokens,
  useToneColors,
  type Tone,
} from './theme';
import { toneIcons } from './toneIcons';

type NoticeBannerProps = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole strip pressable. */
  action?: { label: string; onPress: () => void };
};

export function NoticeBanner({
  message,
  tone = 'warning',
  icon = toneIcons[tone],
  action,
}: NoticeBannerProps) {
  const { tint } = useToneColors(tone);
  const color = toneTokens[tone].text;
  const stripStyle = [styles.strip, { backgroundColor: tint }];
  const content = (
    <>
      <AppIcon name={icon} size={20} color={color} />
      <AppText variant="label" color={color} style={styles.message}>
        {message}
      </AppText>
    </>
  );

  if (!action) return <View style={stripStyle}>{content}</View>;
  return (
    <PressTarget onPress={() => action.onPress()} style={stripStyle}>
      {content}
      <AppText variant="label" color={color}>
        {action.label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 6,
  },
  message: { flex: 1 },
});
