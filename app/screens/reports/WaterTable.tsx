import { useTranslation } from 'react-i18next';

import { RuledTable, type TableColumn } from '@/components/RuledTable';
import { getBucketSelection, type PeriodSelection } from '@/domain/reportPeriod';
import type { ReportBucket, ReportPeriod } from '@/types/api';

import { countColumnDecimals, formatFigure, NO_FIGURE } from './formatFigure';
import { usePeriodFormatter } from './usePeriodFormatter';

type Props = {
  period: ReportPeriod;
  buckets: ReportBucket[];
  decimalCount: number;
  onOpenPeriod: (selection: PeriodSelection) => void;
};

export function WaterTable({ period, buckets, decimalCount, onOpenPeriod }: Props) {
  const { t } = useTranslation();
  const { formatBucket } = usePeriodFormatter();

  function buildValueColumn(field: 'min' | 'max' | 'mean'): TableColumn<ReportBucket> {
    const values = buckets.map((bucket) => bucket[field]);
    const columnDecimalCount = countColumnDecimals(values, decimalCount);
    return {
      title: t(`reports.${field}`),
      getText: (bucket) => formatFigure(bucket[field], columnDecimalCount),
      isBold: field === 'mean',
    };
  }

  const formatCount = (bucket: ReportBucket, count: number) =>
    bucket.readingCount === 0 ? NO_FIGURE : formatFigure(count);

  return (
    <RuledTable
      columns={[
        {
          title: t(`reports.bucketTitles.${period}`),
          getText: (bucket) => formatBucket(period, bucket.label),
        },
        buildValueColumn('min'),
        buildValueColumn('max'),
        buildValueColumn('mean'),
        {
          title: t('reports.count'),
          getText: (bucket) => formatCount(bucket, bucket.readingCount),
        },
        {
          title: t('reports.outOfRange'),
          getText: (bucket) => formatCount(bucket, bucket.outOfRangeCount),
          getColor: (bucket) => (bucket.outOfRangeCount > 0 ? 'danger' : undefined),
        },
      ]}
      rows={buckets}
      getRowKey={(bucket) => bucket.startAt}
      onPressRow={
        period === 'day'
          ? undefined
          : (bucket) => onOpenPeriod(getBucketSelection(period, bucket.label))
      }
    />
  );
}
