import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from './SectionHeader';
import { spacing } from './theme';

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
