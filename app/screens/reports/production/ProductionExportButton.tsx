import { useTranslation } from 'react-i18next';

import { useAction } from '@/app/hooks/useAction';
import { useReportExports, type ProductionSelection } from '@/context/api/useReports';
import { useFarm } from '@/context/FarmProvider';
import { getPeriodLabel } from '@/domain/reportPeriod';

import { ExportButton } from '../ExportButton';

export function ProductionExportButton({ selection }: { selection: ProductionSelection }) {
  const { t } = useTranslation();
  const { farm } = useFarm();
  const { shareProduction } = useReportExports();
  const { runAction, isRunning } = useAction();
  const baseName = t('production.fileName', { farm: farm.name, period: getPeriodLabel(selection) });

  return (
    <ExportButton
      isLoading={isRunning}
      onPress={() => runAction(() => shareProduction(selection, baseName))}
    />
  );
}
