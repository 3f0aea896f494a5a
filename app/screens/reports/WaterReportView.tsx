import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/app/shell/QueryState';
import { EmptyState } from '@/components/EmptyState';
import { InlineNotice } from '@/components/InlineNotice';
import { StatGrid } from '@/components/StatGrid';
import { useWaterReport, type WaterSelection } from '@/context/api/useReports';
import { useFarm } from '@/context/FarmProvider';
import { findById } from '@/domain/farmState';
import { isPending } from '@/domain/queue/queueItems';
import type { PeriodSelection } from '@/domain/reportPeriod';
import type { ReportSummary } from '@/types/api';

import { formatFigure } from './formatFigure';
import { WaterChart } from './WaterChart';
import { WaterTable } from './WaterTable';

type Props = { selection: WaterSelection; onOpenPeriod: (selection: PeriodSelection) => void };

export function WaterReportView({ selection, onOpenPeriod }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const parameter = findById(useFarm().parameters, selection.parameterId);
  const query = useWaterReport(selection);
  const report = query.data;
  const pendingCount = query.unreflectedItems.filter(
    (item) => isPending(item) && (item.kind === 'reading' || item.kind === 'readingVoid'),
  ).length;

  return (
    <>
      <QueryState query={query} hasData={!!report} />
      {report && pendingCount > 0 && (
        <InlineNotice
          icon="cloud-upload-outline"
          message={t('reports.pending', { count: pendingCount })}
        />
      )}
      {report && parameter && (
        <>
          <Summary summary={report.summary} decimalCount={parameter.decimals} />
          {report.summary.readingCount === 0 ? (
            <EmptyState
              icon="chart-line"
              title={t('reports.emptyTitle')}
              text={t('reports.emptyText')}
              action={{
                label: t('water.addReading'),
                icon: 'plus',
                onPress: () => navigation.navigate('AddReading', { systemId: selection.systemId }),
              }}
            />
          ) : (
            <>
              <WaterChart
                // A point selected in one report means nothing in the next.
                key={JSON.stringify(selection)}
                parameter={parameter}
                period={selection.period}
                buckets={report.buckets}
              />
              <WaterTable
                period={selection.period}
                buckets={report.buckets}
                decimalCount={parameter.decimals}
                onOpenPeriod={onOpenPeriod}
              />
            </>
          )}
        </>
      )}
    </>
  );
}

function Summary({ summary, decimalCount }: { summary: ReportSummary; decimalCount: number }) {
  const { t } = useTranslation();
  return (
    <StatGrid
      stats={[
        { label: t('reports.min'), value: formatFigure(summary.min, decimalCount) },
        { label: t('reports.max'), value: formatFigure(summary.max, decimalCount) },
        { label: t('reports.mean'), value: formatFigure(summary.mean, decimalCount) },
        { label: t('reports.count'), value: formatFigure(summary.readingCount) },
        {
          label: t('reports.out'),
          value: formatFigure(summary.outOfRangeCount),
          color: summary.outOfRangeCount > 0 ? 'danger' : undefined,
        },
      ]}
    />
  );
}
