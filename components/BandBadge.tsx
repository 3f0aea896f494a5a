import { useTranslation } from 'react-i18next';

import type { Band } from '@/domain/water/classifyReading';

import type { IconName } from './AppIcon';
import type { Tone } from './theme';
import { ToneBadge } from './ToneBadge';

export const bandTones: Record<Band, Tone> = {
  noTarget: 'neutral',
  inRange: 'success',
  warning: 'warning',
  outOfRange: 'danger',
};

const bandIcons: Record<Band, IconName> = {
  noTarget: 'minus',
  inRange: 'check',
  warning: 'alert',
  outOfRange: 'alert-circle',
};

type BandBadgeProps = { band: Band };

export function BandBadge({ band }: BandBadgeProps) {
  const { t } = useTranslation();
  return (
    <ToneBadge label={t(`water.bands.${band}`)} tone={bandTones[band]} icon={bandIcons[band]} />
  );
}
