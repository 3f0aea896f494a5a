import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ColorDot } from '@/components/ColorDot';
import { OutlinedCard } from '@/components/OutlinedCard';
import { spacing } from '@/components/theme';
import type { CrabStatus } from '@/types/api';

type Props = { status: CrabStatus; isCurrent: boolean; onPress(): void };

export function StatusChoice({ status, isCurrent, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <OutlinedCard
      borderColor={status.colour}
      isTinted
      aria-label={isCurrent ? t('box.status.currentLabel', { status: status.name }) : status.name}
      onPress={onPress}
      style={styles.choice}
    >
      <ColorDot color={status.colour} />
      <AppText variant="heading" color="text" style={styles.name}>
        {status.name}
      </AppText>
      {isCurrent && (
        <AppText variant="caption" weight="semibold">
          {t('box.status.current')}
        </AppText>
      )}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  choice: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
