import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRowScreen } from '@/app/shell/MissingRowScreen';
import { useFarm } from '@/context/FarmProvider';
import { findById } from '@/domain/farmState';
import type { ScreenProps } from '@/types/navigation';

import { BatchEditor } from './BatchEditor';
import { BatchResult, type BatchOutcome } from './BatchResult';

export function BatchEntryScreen({ navigation, route }: ScreenProps<'BatchEntry'>) {
  const { t } = useTranslation();
  const target = route.params;
  const row = findById(useFarm().rows, target.rowId);
  const [outcome, setOutcome] = useState<BatchOutcome>();
  if (!row) return <MissingRowScreen />;

  const title = t(`rounds.${target.activityType}.title`, { name: row.name });
  if (!outcome) {
    return <BatchEditor key={row.id} title={title} target={target} onSaved={setOutcome} />;
  }

  function openRow(rowId: string) {
    navigation.setParams({ rowId });
    setOutcome(undefined);
  }

  return <BatchResult title={title} target={target} outcome={outcome} onOpenRow={openRow} />;
}
