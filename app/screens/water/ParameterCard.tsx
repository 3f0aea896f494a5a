import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { BandBadge } from '@/components/BandBadge';
import { spacing } from '@/components/theme';
import { useFormatter } from '@/context/useFormatter';
import { findAdvice } from '@/domain/water/classifyReading';
import type { ParameterState } from '@/domain/water/waterState';
import { formatReading, formatTarget } from '@/locales/formatReading';
import { joinParts } from '@/locales/joinParts';

import { TrendLine } from './TrendLine';
import { ValueCard, ValueCardSection } from './ValueCard';

type Props = { state: ParameterState; showsSystem: boolean; now: Date; onPress: () => void };

export function ParameterCard({ state, showsSystem, now, onPress }: Props) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatter();
  const { parameter, newest, worseReadings } = state;
  const worst = worseReadings[0] ?? newest;
  const advice = worst && findAdvice(worst.reading.value, parameter);
  const captionParts = [
    formatTarget(parameter),
    newest ? formatDateTime(newest.reading.at) : t('water.dashboard.noReading'),
    showsSystem && newest?.system.name,
  ];

  return (
    <ValueCard
      title={parameter.name}
      value={newest?.reading.value}
      format={parameter}
      // The caption already says that there is no target.
      band={newest?.band === 'noTarget' ? undefined : newest?.band}
      worstBand={worst?.band}
      isDimmed={newest?.isOld}
      caption={joinParts(captionParts)}
      chart={newest && <TrendLine state={newest} />}
      onPress={onPress}
    >
      {newest?.isOld && (
        <View style={styles.line}>
          <AppIcon name="clock-alert-outline" size={18} color="warning" />
          <AppText variant="caption" weight="medium" color="warning" style={styles.text}>
            {t('water.dashboard.old', {
              duration: formatDuration(now.getTime() - Date.parse(newest.reading.at)),
            })}
          </AppText>
        </View>
      )}
      {(worseReadings.length > 0 || !!advice) && (
        <ValueCardSection>
          {worseReadings.map(({ system, reading, band }) => (
            <View key={system.id} style={styles.line}>
              <View style={styles.text}>
                <AppText variant="label">
                  {t('water.dashboard.otherSystem', {
                    system: system.name,
                    value: formatReading(reading.value, parameter),
                  })}
                </AppText>
                <AppText variant="small">{formatDateTime(reading.at)}</AppText>
              </View>
              <BandBadge band={band} />
            </View>
          ))}
          {!!advice && (
            <AppText variant="caption" color="text">
              {advice}
            </AppText>
          )}
        </ValueCardSection>
      )}
    </ValueCard>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
