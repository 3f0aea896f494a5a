import { useTranslation } from 'react-i18next';

import { QueryState } from '@/app/shell/QueryState';
import { EmptyState } from '@/components/EmptyState';
import { useProductionReport, type ProductionSelection } from '@/context/api/useReports';
import type { PeriodSelection } from '@/domain/reportPeriod';
import type { ProductionReport } from '@/types/api';

import { PeriodControls } from '../PeriodControls';
import { usePeriodFormatter } from '../usePeriodFormatter';
import { DeathCauses } from './DeathCauses';
import { DeathsSection } from './DeathsSection';
import { FigureExplanation } from './FigureExplanation';
import { FigureGrids } from './FigureGrids';
import { GroupTable } from './GroupTable';

type Props = {
  selection: ProductionSelection;
  onChange: (changes: Partial<PeriodSelection>) => void;
};

export function ProductionReportView({ selection, onChange }: Props) {
  const query = useProductionReport(selection);
  return (
    <>
      <PeriodControls periods={['month', 'year']} selection={selection} onChange={onChange} />
      <QueryState query={query} hasData={!!query.data} />
      {query.data && <ReportSections report={query.data} selection={selection} />}
    </>
  );
}

type SectionsProps = { report: ProductionReport; selection: ProductionSelection };

function ReportSections({ report, selection }: SectionsProps) {
  const { t } = useTranslation();
  const periodTitle = usePeriodFormatter().formatTitle(selection);
  const { summary } = report;

  if (summary.stockedCount + summary.harvestedCount + summary.diedCount + summary.feedKg === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('production.emptyTitle')}
        text={t('production.emptyText')}
      />
    );
  }

  const lots = report.lots.map(({ lot = '', figures }) => ({
    id: lot,
    name: lot || t('production.noLot'),
    figures,
  }));
  const rows = report.rows.map(({ rowId, rowName, figures }) => ({
    id: rowId,
    name: rowName,
    figures,
  }));
  return (
    <>
      <FigureGrids figures={summary} />
      <FigureExplanation />
      <DeathsSection period={selection.period} buckets={report.buckets} />
      <DeathCauses causes={report.deathCauses} totalCount={summary.diedCount} />
      <GroupTable kind="lots" groups={lots} periodTitle={periodTitle} />
      <GroupTable kind="rows" groups={rows} periodTitle={periodTitle} />
    </>
  );
}
