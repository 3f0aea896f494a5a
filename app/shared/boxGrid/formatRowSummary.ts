import { summarizeRow } from '@/domain/layout/boxSections';
import { i18n } from '@/locales/i18n';
import type { FarmState } from '@/types/farm';

/** "14 of 16 stocked · 1 issue". */
export function formatRowSummary(state: FarmState, rowId: string): string {
  const { boxCount, stockedCount, issueCount } = summarizeRow(state, rowId);
  if (boxCount === 0) return i18n.t('shell.noBoxes');

  const stocked = i18n.t('shell.stockedCount', { stockedCount, boxCount });
  if (issueCount === 0) return stocked;
  return `${stocked} · ${i18n.t('layout.issueCount', { count: issueCount })}`;
}
