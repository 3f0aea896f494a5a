import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { bandTones } from '@/components/BandBadge';
import { ToneBadge } from '@/components/ToneBadge';
import { useFarm } from '@/context/FarmProvider';
import { useNow } from '@/context/useNow';
import { findSystemState } from '@/domain/water/waterState';
import { formatReading } from '@/locales/formatReading';
import { joinParts } from '@/locales/joinParts';

/** Names the worst reading of a water system. Renders nothing while all are within target. */
export function RowWaterBadge({ systemId }: { systemId: string }) {
  const { t } = useTranslation();
  const systemState = findSystemState(useFarm(), systemId, useNow());
  const [worst, ...others] = systemState?.readingsOutsideTarget ?? [];
  if (!worst) return null;

  const { parameter, reading, band, isOld } = worst;
  const parts = [
    `${parameter.name} ${formatReading(reading.value, parameter)}`,
    t(`water.bands.${band}`),
    isOld && t('layout.oldReading'),
    others.length > 0 && `+${others.length}`,
  ];

  return (
    <View style={styles.line}>
      <ToneBadge label={joinParts(parts)} tone={bandTones[band]} icon="water-alert" />
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row' } });
