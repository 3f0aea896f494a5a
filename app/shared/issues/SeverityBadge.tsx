import { useTranslation } from 'react-i18next';

import type { Tone } from '@/components/theme';
import { ToneBadge } from '@/components/ToneBadge';
import type { Severity } from '@/types/api';

export const SEVERITY_TONES: Record<Severity, Tone> = {
  low: 'primary',
  medium: 'warning',
  high: 'danger',
};

export function SeverityBadge({ severity }: { severity: Severity }) {
  const { t } = useTranslation();
  return <ToneBadge label={t(`issues.severities.${severity}`)} tone={SEVERITY_TONES[severity]} />;
}
