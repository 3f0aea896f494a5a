import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { CONTROL_HEIGHT, spacing } from '@/components/theme';

type Props = { doneCount: number; labelCount: number; onCancel(): void };

export function LabelProgress({ doneCount, labelCount, onCancel }: Props) {
  const { t } = useTranslation();
  const text = t('labels.progress', { doneCount, labelCount });

  return (
    <View style={styles.line}>
      <View style={styles.progress}>
        <AppText variant="label" tabular>
          {text}
        </AppText>
        <ProgressBar fraction={doneCount / labelCount} label={text} />
      </View>
      <ActionButton variant="link" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1, gap: spacing.sm },
});
