import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/components/theme';
import type { DeathCause } from '@/types/api';

type Props = { causes: DeathCause[]; totalCount: number };

export function DeathCauses({ causes, totalCount }: Props) {
  const { t } = useTranslation();
  if (totalCount === 0) return null;

  return (
    <>
      <SectionHeader style={styles.header} title={t('production.causesTitle')} />
      {causes.map(({ cause, diedCount }) => {
        const name = cause || t('production.noCause');
        return (
          <View key={cause ?? ''} accessible style={styles.cause}>
            <View style={styles.line}>
              <AppText variant="label" weight="regular" style={styles.name}>
                {name}
              </AppText>
              <AppText variant="label" tabular>
                {diedCount}
              </AppText>
            </View>
            <ProgressBar fraction={diedCount / totalCount} label={name} tone="primary" />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.lg },
  cause: { gap: spacing.xs, paddingBottom: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
});
