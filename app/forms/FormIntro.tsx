import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { IconCircle } from '@/components/IconCircle';
import { spacing, type Tone } from '@/components/theme';

type Props = { icon: IconName; text: string; tone?: Tone };

/** Says what a short form is for, above its fields. */
export function FormIntro({ icon, text, tone = 'primary' }: Props) {
  return (
    <View style={styles.intro}>
      <IconCircle icon={icon} tone={tone} size={64} />
      <AppText color="textSecondary" align="center" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { width: '100%', maxWidth: 340 },
});
