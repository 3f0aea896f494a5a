import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
import { radius, spacing, type ColorToken } from './theme';

export type ListRowProps = Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'testID'
> & {
  title: string;
  subtitle?: string;
  titleColor?: ColorToken;
  leading?: ReactNode;
  /** Shown after the title, or under it when they do not fit on one line. */
  badge?: ReactNode;
  /** Static content inside the pressable area. */
  trailing?: ReactNode;
  /** Controls beside the pressable area; a control nested in another is unreachable by screen readers. */
  actions?: ReactNode;
  variant?: 'ruled' | 'card' | 'plain';
  onPress?: () => void;
  hasChevron?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  badge,
  trailing,
  actions,
  variant = 'ruled',
  onPress,
  hasChevron = !!onPress && !actions,
  disabled,
  style,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText weight="semibold" color={titleColor} style={styles.title}>
            {title}
          </AppText>
          {badge}
        </View>
        {!!subtitle && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      {trailing}
      {hasChevron && <AppIcon name="chevron-right" style={styles.chevron} />}
    </>
  );

  return (
    <View style={[styles.row, variant !== 'plain' && styles[variant], style]}>
      {onPress ? (
        <PressTarget
          {...accessibilityProps}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </PressTarget>
      ) : (
        <View testID={accessibilityProps.testID} style={styles.content}>
          {content}
        </View>
      )}
      {actions}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.border },
  card: {
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  chevron: { marginHorizontal: -spacing.xs },
}));
