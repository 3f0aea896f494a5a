import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from './ActionButton';
import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import { spacing, type Tone } from './theme';

type EmptyStateProps = PropsWithChildren<{
  title: string;
  text?: string;
  illustration?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: IconName; isLoading?: boolean };
}>;

export function EmptyState({
  title,
  text,
  illustration,
  icon,
  tone,
  action,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration}
      {icon && <IconCircle icon={icon} tone={tone} size={72} />}
      <View style={styles.texts}>
        <AppText role="heading" aria-level={2} variant="title" align="center">
          {title}
        </AppText>
        {!!text && (
          <AppText color="textSecondary" align="center">
            {text}
          </AppText>
        )}
      </View>
      {action && <ActionButton {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.xl,
  },
  texts: { maxWidth: 340, gap: spacing.sm },
  action: { minWidth: 220 },
});
