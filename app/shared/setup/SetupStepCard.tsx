import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import type { IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { radius, spacing } from '@/components/theme';
import { useFarm } from '@/context/FarmProvider';
import type { SetupStep } from '@/domain/layout/findSetupStep';

const STEP_ICONS: Record<SetupStep, IconName> = {
  labels: 'qrcode',
  stocking: 'plus',
  reading: 'waves',
};

type Props = { step: SetupStep; onSkip(): void };

export function SetupStepCard({ step, onSkip }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { rows, layout } = useFarm();

  function startStep() {
    const rowId = rows.find((row) => layout.boxIdsByRowId.has(row.id))?.id;
    if (step === 'reading') navigation.navigate('AddReading');
    else if (step === 'labels') navigation.navigate('Labels', { rowId });
    else if (rowId) navigation.navigate('BulkStocking', { rowId });
  }

  return (
    <View style={styles.card}>
      <AppText variant="heading">{t(`layout.setup.${step}.title`)}</AppText>
      <AppText variant="label" weight="regular" color="textSecondary">
        {t(`layout.setup.${step}.text`)}
      </AppText>
      <View style={styles.actions}>
        <ActionButton
          isCompact
          icon={STEP_ICONS[step]}
          label={t(`layout.setup.${step}.action`)}
          onPress={startStep}
        />
        <ActionButton variant="link" label={t('layout.setup.skip')} onPress={onSkip} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    marginTop: spacing.sm,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.primaryTint,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: spacing.sm },
}));
