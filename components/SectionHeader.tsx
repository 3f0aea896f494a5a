import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
import { spacing } from './theme';

type SectionHeaderProps = {
  title: string;
  trailingText?: string;
  action?: { label: string; onPress: () => void; icon?: IconName };
  style?: StyleProp<ViewStyle>;
};

export function SectionHeader({ title, trailingText, action, style }: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.text}>
        {title}
      </AppText>
      {!!trailingText && (
        <AppText variant="caption" style={styles.text}>
          {trailingText}
        </AppText>
      )}
      {action && (
        <PressTarget onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color="primary">
            {action.label}
          </AppText>
          {action.icon && <AppIcon name={action.icon} size={18} color="primary" />}
        </PressTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
  action: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
});
