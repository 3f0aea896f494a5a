import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { STATUS_FILL_ALPHA, toneTokens, useToneColors, withAlpha, type Tone } from './theme';

type IconCircleProps = {
  icon: IconName;
  tone?: Tone;
  /** A `#RRGGBB` colour that replaces the tone's. */
  color?: string;
  size?: number;
};

export function IconCircle({ icon, tone = 'primary', color, size = 36 }: IconCircleProps) {
  const { tint } = useToneColors(tone);
  const backgroundColor = color ? withAlpha(color, STATUS_FILL_ALPHA) : tint;
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <AppIcon
        name={icon}
        size={Math.round(size * 0.54)}
        color={toneTokens[tone].text}
        style={!!color && { color }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
