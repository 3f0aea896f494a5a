import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NOTICE_DURATION_MS, type ScanOutcome } from '@/app/shared/boxPicker/BoxScanner';
import type { Notice } from '@/app/shared/boxPicker/ScanNotice';
import { buildStockingDraft, type StockingValues } from '@/app/shared/crabForms/stockingForm';
import { formatStatusName } from '@/app/shared/history/formatStatusName';
import { useFarm } from '@/context/FarmProvider';
import { useServices } from '@/context/ServicesProvider';
import { useSession } from '@/context/SessionProvider';
import { useFarmDay } from '@/context/useFarmDay';
import { useFormatter } from '@/context/useFormatter';
import { useLastFeedAmount } from '@/context/useLastFeedAmount';
import { buildActivityDrafts } from '@/domain/dailyWork/buildActivityDrafts';
import { isFedSince } from '@/domain/dailyWork/feeding';
import { findById } from '@/domain/farmState';
import { MINUTE_MS } from '@/domain/farmTime';
import type { Box } from '@/types/api';
import type { ItemDraft } from '@/types/queue';

/** Longer than the notice, so that Undo works for as long as it is shown. */
const UNDO_WINDOW_MS = NOTICE_DURATION_MS + 500;

/** After this time a scan of the same crab belongs to the next pass along the boxes. */
const DUPLICATE_WINDOW_MS = 30 * MINUTE_MS;

export type RecordingMode = 'feeding' | 'moult_check' | 'stocking';

type ScanRecord = { mode: RecordingMode; crabId?: string; timeMs: number };

/** Queues one entry for each scanned box, and counts them by mode. */
export function useScanRecorder(stockingValues: StockingValues) {
  const { t } = useTranslation();
  const session = useSession();
  const { clock } = useServices();
  const { statuses } = useFarm();
  const { formatTime } = useFormatter();
  const { dayStartMs } = useFarmDay();
  const { lastFeedAmountG } = useLastFeedAmount();
  const [records, setRecords] = useState<ScanRecord[]>([]);

  function buildDrafts(mode: RecordingMode, box: Box): ItemDraft[] {
    if (mode === 'stocking') return box.crab ? [] : [buildStockingDraft(box.id, stockingValues)];
    const value = mode === 'feeding' ? lastFeedAmountG : undefined;
    return buildActivityDrafts([box], statuses, { type: mode, value });
  }

  function formatRefusal(mode: RecordingMode, { code, crab }: Box): string {
    if (!crab) return t('scanner.empty', { code });
    if (mode === 'stocking') return t('scanner.occupied', { code });
    const status = formatStatusName(findById(statuses, crab.statusId));
    return t('scanner.notAlive', { code, status });
  }

  function formatResult(mode: RecordingMode, { code, crab }: Box): string {
    if (mode === 'feeding' && crab?.lastFedAt && isFedSince(crab, dayStartMs)) {
      return t('scanner.fedAgain', { code, time: formatTime(crab.lastFedAt) });
    }
    return t(`scanner.recorded.${mode}`, { code });
  }

  async function recordBox(mode: RecordingMode, box: Box): Promise<ScanOutcome> {
    const { code, crab } = box;
    const timeMs = clock.getNow().getTime();
    const previous = records.findLast((entry) => entry.mode === mode && entry.crabId === crab?.id);
    const elapsedMs = previous ? timeMs - previous.timeMs : Infinity;
    // A notice about the repeat would replace the one that offers Undo.
    if (elapsedMs < UNDO_WINDOW_MS) return 'ignored';
    if (elapsedMs < DUPLICATE_WINDOW_MS) {
      return { tone: 'warning', message: t('scanner.duplicate', { code }) };
    }

    const drafts = buildDrafts(mode, box);
    if (drafts.length === 0) return { tone: 'danger', message: formatRefusal(mode, box) };

    const items = await session.saveItems(drafts, { undoWindowMs: UNDO_WINDOW_MS });
    const itemIds = items.map(({ payload }) => payload.id);
    // A stocking's id becomes the id of its crab.
    const record = { mode, crabId: crab?.id ?? itemIds[0], timeMs };
    setRecords((current) => [...current, record]);

    async function undo(): Promise<Notice> {
      if (!(await session.undoItems(itemIds))) {
        return { tone: 'danger', message: t('scanner.undoFailed', { code }) };
      }
      setRecords((current) => current.filter((entry) => entry !== record));
      return { tone: 'success', message: t('scanner.undone', { code }) };
    }

    return { tone: 'success', message: formatResult(mode, box), undo };
  }

  return {
    recordBox,
    countRecords: (mode: RecordingMode) => records.filter((entry) => entry.mode === mode).length,
  };
}
