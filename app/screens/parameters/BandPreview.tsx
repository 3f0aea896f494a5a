import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/InlineNotice';
import { LoadingSkeleton } from '@/components/LoadingSkeleton';
import { useBandLimits } from '@/context/api/useWaterSettings';
import type { Targets } from '@/types/api';

import { BandScale } from './BandScale';

/** Shows the bands that `targets` would give, and nothing while they are invalid. */
export function BandPreview({ targets }: { targets: Targets | undefined }) {
  const { t } = useTranslation();
  const hasTarget = targets?.targetLow !== undefined || targets?.targetHigh !== undefined;
  const query = useBandLimits(hasTarget ? targets : undefined);

  if (!targets) return null;
  if (!hasTarget) return <BandScale limits={{}} />;
  if (query.isError) {
    return (
      <InlineNotice
        message={t('parameters.preview.unavailable')}
        action={{ label: t('common.tryAgain'), onPress: () => void query.refetch() }}
      />
    );
  }
  return query.data ? <BandScale limits={query.data} /> : <LoadingSkeleton rowCount={1} />;
}
