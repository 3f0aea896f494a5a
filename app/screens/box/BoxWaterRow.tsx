import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/AppIcon';
import { BandBadge } from '@/components/BandBadge';
import { ListRow } from '@/components/ListRow';
import { ToneBadge } from '@/components/ToneBadge';
import { useFarm } from '@/context/FarmProvider';
import { useFormatter } from '@/context/useFormatter';
import { useNow } from '@/context/useNow';
import { findSystemState } from '@/domain/water/waterState';
import { formatReading } from '@/locales/formatReading';
import type { ScreenProps } from '@/types/navigation';

type Props = { systemId: string };

/** The state of the water system that a box's row names. */
export function BoxWaterRow({ systemId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'BoxDetail'>['navigation']>();
  const { formatDateTime } = useFormatter();
  const state = findSystemState(useFarm(), systemId, useNow());
  if (!state) return null;

  const { system, readingsOutsideTarget, worstBand, lastTestedAt, freshness } = state;
  const lines = [
    readingsOutsideTarget
      .map(
        ({ parameter, reading }) => `${parameter.name} ${formatReading(reading.value, parameter)}`,
      )
      .join(' · '),
    lastTestedAt
      ? t('box.water.tested', { time: formatDateTime(lastTestedAt) })
      : t('box.water.untested'),
  ];
  // An old reading cannot show that the water is in range now, but its warning still stands.
  const badge =
    freshness === 'old' && readingsOutsideTarget.length === 0 ? (
      <ToneBadge label={t('box.water.old')} icon="history" />
    ) : (
      worstBand && <BandBadge band={worstBand} />
    );

  return (
    <ListRow
      variant="card"
      title={system.name}
      subtitle={lines.filter(Boolean).join('\n')}
      leading={<AppIcon name="waves" color="primary" />}
      badge={badge}
      onPress={() => navigation.popTo('Tabs', { screen: 'Water', params: { systemId } })}
    />
  );
}
