import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/app/hooks/useAction';
import { TileGrid } from '@/app/shared/boxGrid/TileGrid';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { EmptyState } from '@/components/EmptyState';
import { LoadingSkeleton } from '@/components/LoadingSkeleton';
import { ScrollBody } from '@/components/ScrollBody';
import { useColors } from '@/components/theme';
import { useFarm } from '@/context/FarmProvider';
import { useSession } from '@/context/SessionProvider';
import type { BatchTarget } from '@/domain/dailyWork/batchEntry';
import { getRowSection } from '@/domain/layout/boxSections';

import { BatchHeader } from './BatchHeader';
import type { BatchOutcome } from './BatchResult';
import { DeathConfirmationSheet } from './DeathConfirmationSheet';
import { describeBatchTile } from './describeBatchTile';
import { ExceptionSheet } from './ExceptionSheet';
import { formatExceptionSummary } from './formatExceptionSummary';
import { useBatch } from './useBatch';

type Props = { title: string; target: BatchTarget; onSaved(outcome: BatchOutcome): void };

/** A row's tiles, on which the exceptions are marked before the whole row is recorded. */
export function BatchEditor({ title, target, onSaved }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { farmStore } = useSession();
  const { layout, statuses } = useFarm();
  const { runAction, isRunning } = useAction();
  const batch = useBatch(target);
  const { entries, activityCount } = batch;
  const [openCrabId, setOpenCrabId] = useState<string>();
  const [isConfirmingDeaths, setIsConfirmingDeaths] = useState(false);

  const { rowId, activityType } = target;
  const sections = useMemo(() => [getRowSection(layout, rowId)], [layout, rowId]);
  const openBox = useCallback(
    (boxId: string) => setOpenCrabId(farmStore.getState().state?.boxesById.get(boxId)?.crab?.id),
    [farmStore],
  );
  const entriesByBoxId = new Map(entries.map((entry) => [entry.box.id, entry]));
  const openEntry = entries.find(({ crab }) => crab.id === openCrabId);
  const deaths = entries.filter(({ exception }) => exception?.kind === 'dead');
  const exceptionSummary = formatExceptionSummary(entries);

  function saveBatch() {
    setIsConfirmingDeaths(false);
    runAction(async () => {
      await batch.save();
      onSaved({ activityCount, exceptionSummary });
    });
  }

  if (batch.isLoading || entries.length === 0) {
    return (
      <StackScreenFrame title={title}>
        <ScrollBody>
          {batch.isLoading ? (
            <LoadingSkeleton rowCount={6} columnCount={4} rowHeight={62} />
          ) : (
            <EmptyState
              icon="view-grid-outline"
              title={t('rounds.noCrabsTitle')}
              text={t('rounds.noCrabsText')}
            />
          )}
        </ScrollBody>
      </StackScreenFrame>
    );
  }

  const idleLabel = t(batch.hasDrafts ? 'rounds.saveExceptions' : 'rounds.nothingToSave');
  return (
    <StackScreenFrame
      title={title}
      subtitle={exceptionSummary || t('rounds.hint')}
      footer={
        <ActionBar>
          <ActionButton
            icon="check-all"
            label={
              activityCount > 0
                ? t(`rounds.${activityType}.submit`, { count: activityCount })
                : idleLabel
            }
            disabled={!batch.hasDrafts}
            isLoading={isRunning}
            onPress={deaths.length > 0 ? () => setIsConfirmingDeaths(true) : saveBatch}
          />
        </ActionBar>
      }
    >
      <TileGrid
        sections={sections}
        header={<BatchHeader activityType={activityType} batch={batch} />}
        onPressBox={openBox}
        getTileOverrides={({ id }) => describeBatchTile(entriesByBoxId.get(id), statuses, colors)}
      />
      {openEntry && (
        <ExceptionSheet
          entry={openEntry}
          activityType={activityType}
          onChoose={(exception) => {
            batch.setException(openEntry.crab, exception);
            setOpenCrabId(undefined);
          }}
          onClose={() => setOpenCrabId(undefined)}
        />
      )}
      <DeathConfirmationSheet
        isOpen={isConfirmingDeaths && deaths.length > 0}
        deaths={deaths}
        onChangeCause={(crab, cause) => batch.setException(crab, { kind: 'dead', cause })}
        onConfirm={saveBatch}
        onClose={() => setIsConfirmingDeaths(false)}
      />
    </StackScreenFrame>
  );
}
