import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useColors } from './theme';

type InitialsAvatarProps = { name: string; size?: number };

/** The first letters of the first and last word, or the first two letters of a single word. */
function getInitials(name: string): string {
  const words = name
    .normalize('NFC')
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word));
  const [firstWord = [], ...otherWords] = words;
  const secondLetter = otherWords.at(-1)?.[0] ?? firstWord[1];
  return [firstWord[0], secondLetter].join('').toUpperCase();
}

export function InitialsAvatar({ name, size = 40 }: InitialsAvatarProps) {
  const colors = useColors();
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors.primaryTint,
  };
  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      <AppText
        weight="bold"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
