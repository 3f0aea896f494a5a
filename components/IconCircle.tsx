import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { toneTokens, useToneColors, type Tone } from './theme';

type IconCircleProps = { icon: IconName; tone?: Tone; size?: number };

export function IconCircle({ icon, tone = 'primary', size = 36 }: IconCircleProps) {
  const { tint } = useToneColors(tone);
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tint },
      ]}
    >
      <AppIcon name={icon} size={Math.round(size * 0.54)} color={toneTokens[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
