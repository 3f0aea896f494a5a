import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/components/theme';

type Props = { title: string; children: ReactNode };

export function SettingsSection({ title, children }: Props) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} style={styles.header} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  header: { marginBottom: spacing.xs },
});
