import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyFarmState } from '@/app/shared/setup/EmptyFarmState';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { EmptyState } from '@/components/EmptyState';
import { ScrollBody } from '@/components/ScrollBody';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { findById, listRowBoxes } from '@/domain/farmState';
import { buildBoxPayload } from '@/domain/layout/boxPayload';
import { listFarmBoxes } from '@/domain/layout/boxSections';
import type { FarmState } from '@/types/farm';
import type { ScreenProps, StackParams } from '@/types/navigation';

import { LabelBoxPicker } from './LabelBoxPicker';
import { LabelPreview } from './LabelPreview';

export function LabelsScreen({ route }: ScreenProps<'Labels'>) {
  const { t } = useTranslation();
  const state = useFarm();
  const isOwner = useIsOwner();
  const [scope, setScope] = useState(route.params);
  const [isPicking, setIsPicking] = useState(false);
  const { rows, rowId, boxes } = useMemo(() => resolveScope(state, scope), [state, scope]);

  if (!isOwner) {
    return (
      <StackScreenFrame title={t('labels.title')}>
        <ScrollBody>
          <EmptyState
            icon="lock-outline"
            title={t('labels.ownerOnlyTitle')}
            text={t('labels.ownerOnlyText')}
          />
        </ScrollBody>
      </StackScreenFrame>
    );
  }
  if (boxes.length === 0) {
    return (
      <StackScreenFrame title={t('labels.title')}>
        <EmptyFarmState />
      </StackScreenFrame>
    );
  }
  if (isPicking) {
    return (
      <LabelBoxPicker
        initialBoxIds={scope?.boxIds ?? []}
        onCancel={() => setIsPicking(false)}
        onConfirm={(boxIds) => {
          setScope({ boxIds });
          setIsPicking(false);
        }}
      />
    );
  }

  return (
    <LabelPreview
      // Another row starts at its first page.
      key={rowId}
      labels={boxes.map(({ code, qrToken }) => ({
        code,
        payload: buildBoxPayload(state.farm.id, qrToken),
      }))}
      rows={rows}
      rowId={rowId}
      onChangeRow={(nextRowId) => setScope({ rowId: nextRowId })}
      onPickBoxes={() => setIsPicking(true)}
    />
  );
}

/** Falls back to the first row with boxes when `scope` names nothing that still exists. */
function resolveScope(state: FarmState, scope: StackParams['Labels']) {
  const rows = state.rows.filter((row) => state.layout.boxIdsByRowId.has(row.id));
  const chosenIds = new Set(scope?.boxIds);
  const chosenBoxes =
    chosenIds.size > 0 ? listFarmBoxes(state).filter((box) => chosenIds.has(box.id)) : [];
  if (chosenBoxes.length > 0) return { rows, rowId: undefined, boxes: chosenBoxes };

  const rowId = (findById(rows, scope?.rowId) ?? rows[0])?.id;
  return { rows, rowId, boxes: rowId ? listRowBoxes(state, rowId) : [] };
}
