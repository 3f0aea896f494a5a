import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InlineNotice } from '@/components/InlineNotice';
import { spacing } from '@/components/theme';
import { useFarm } from '@/context/FarmProvider';
import { useFormatter } from '@/context/useFormatter';
import { classifyReading, isOutsideTarget } from '@/domain/water/classifyReading';
import { estimateAmmonia, UNIONISED_AMMONIA } from '@/domain/water/estimateAmmonia';
import type { SystemState } from '@/domain/water/waterState';
import { formatReading, formatTarget } from '@/locales/formatReading';
import { joinParts } from '@/locales/joinParts';

import { ValueCard, ValueCardSection } from './ValueCard';

type Props = { systemState: SystemState; explainsAbsence: boolean };

export function AmmoniaCard({ systemState, explainsAbsence }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const estimate = estimateAmmonia(useFarm().parameters, systemState);
  const title = t('water.ammonia.title');
  const system = systemState.system.name;
  if (!estimate) return null;

  if (estimate.kind !== 'estimate') {
    if (!explainsAbsence) return null;
    const message =
      estimate.kind === 'unknownUnit'
        ? t('water.ammonia.unknownUnit', {
            name: estimate.parameter.name,
            unit: estimate.parameter.unit,
          })
        : t('water.ammonia.missing', {
            system,
            names: estimate.parameters.map(({ name }) => name).join(', '),
          });
    return <InlineNotice icon="flask-outline" title={title} message={message} />;
  }

  const band = classifyReading(estimate.value, UNIONISED_AMMONIA);
  return (
    <ValueCard
      title={title}
      value={estimate.value}
      format={UNIONISED_AMMONIA}
      band={band}
      caption={joinParts([t('water.ammonia.estimate'), formatTarget(UNIONISED_AMMONIA), system])}
    >
      <ValueCardSection>
        <AppText variant="small">{t('water.ammonia.inputs')}</AppText>
        {estimate.inputs.map(({ parameter, reading }) => (
          <View key={parameter.id} accessible style={styles.input}>
            <AppText variant="caption" color="text" style={styles.name}>
              {parameter.name}
              <AppText variant="small">{` · ${formatDateTime(reading.at)}`}</AppText>
            </AppText>
            <AppText variant="caption" color="text" weight="semibold">
              {formatReading(reading.value, parameter)}
            </AppText>
          </View>
        ))}
      </ValueCardSection>
      {isOutsideTarget(band) && (
        <ValueCardSection>
          <AppText variant="caption" color="text">
            {t('water.ammonia.advice')}
          </AppText>
        </ValueCardSection>
      )}
    </ValueCard>
  );
}

const styles = StyleSheet.create({
  input: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
});
