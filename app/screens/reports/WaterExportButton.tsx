import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAction } from '@/app/hooks/useAction';
import { ActionSheet } from '@/components/ActionSheet';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { useReportExports, type WaterSelection } from '@/context/api/useReports';
import { useFarm } from '@/context/FarmProvider';
import { findById } from '@/domain/farmState';
import { getPeriodLabel } from '@/domain/reportPeriod';
import { joinParts } from '@/locales/joinParts';

import { ExportButton } from './ExportButton';
import { usePeriodFormatter } from './usePeriodFormatter';

export function WaterExportButton({ selection }: { selection: WaterSelection }) {
  const { t } = useTranslation();
  const { parameters, systems } = useFarm();
  const { formatTitle } = usePeriodFormatter();
  const { shareWaterTable, shareReadings } = useReportExports();
  const { runAction, isRunning } = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const names = {
    parameter: findById(parameters, selection.parameterId)?.name ?? '',
    system: findById(systems, selection.systemId)?.name ?? t('water.wholeFarm'),
    period: getPeriodLabel(selection),
  };
  const choices = [
    { kind: 'table', icon: 'table', shareFile: shareWaterTable },
    { kind: 'readings', icon: 'format-list-bulleted', shareFile: shareReadings },
  ] as const;

  return (
    <>
      <ExportButton isLoading={isRunning} onPress={() => setIsSheetOpen(true)} />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('reports.export.button')}
        subtitle={joinParts([names.parameter, names.system, formatTitle(selection)])}
      >
        <View>
          {choices.map(({ kind, icon, shareFile }) => (
            <ListRow
              key={kind}
              leading={<IconCircle icon={icon} tone="primary" />}
              title={t(`reports.export.${kind}`)}
              subtitle={t(`reports.export.${kind}Description`)}
              onPress={() => {
                setIsSheetOpen(false);
                runAction(() => shareFile(selection, t(`reports.export.${kind}FileName`, names)));
              }}
            />
          ))}
        </View>
      </ActionSheet>
    </>
  );
}
