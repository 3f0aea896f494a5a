import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RuledTable } from '@/components/RuledTable';
import { SectionHeader } from '@/components/SectionHeader';
import type { ProductionBucket, ProductionPeriod } from '@/types/api';

import { usePeriodFormatter } from '../usePeriodFormatter';
import { DeathsChart } from './DeathsChart';

type Props = { period: ProductionPeriod; buckets: ProductionBucket[] };

/** Shows deaths beside out-of-range water, as a chart or as a table. */
export function DeathsSection({ period, buckets }: Props) {
  const { t } = useTranslation();
  const { formatBucket } = usePeriodFormatter();
  const [showsTable, setShowsTable] = useState(false);

  return (
    <>
      <SectionHeader
        title={t('production.deathsTitle')}
        action={{
          label: t(showsTable ? 'production.showChart' : 'production.showTable'),
          onPress: () => setShowsTable(!showsTable),
        }}
      />
      {showsTable ? (
        <RuledTable<ProductionBucket>
          columns={[
            {
              title: t(`reports.bucketTitles.${period}`),
              getText: (bucket) => formatBucket(period, bucket.label),
            },
            {
              title: t('production.figures.diedCount'),
              getText: (bucket) => String(bucket.diedCount),
              isBold: true,
            },
            {
              title: t('production.waterDays'),
              getText: (bucket) => String(bucket.outOfRangeDayCount),
              getColor: (bucket) => (bucket.outOfRangeDayCount > 0 ? 'danger' : undefined),
              flex: 4,
            },
          ]}
          rows={buckets}
          getRowKey={(bucket) => bucket.label}
        />
      ) : (
        <DeathsChart period={period} buckets={buckets} />
      )}
      {buckets.every((bucket) => bucket.diedCount === 0) && (
        <AppText variant="caption">{t('production.noDeaths')}</AppText>
      )}
    </>
  );
}
