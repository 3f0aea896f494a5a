import type { BatchEntry } from '@/domain/dailyWork/batchEntry';
import { i18n } from '@/locales/i18n';

const KINDS = ['status', 'notEating', 'dead', 'skip'] as const;

/** "2 status changes · 1 dead", or an empty string without exceptions. */
export function formatExceptionSummary(entries: BatchEntry[]): string {
  return KINDS.flatMap((kind) => {
    const count = entries.filter(({ exception }) => exception?.kind === kind).length;
    // No-break spaces keep a count on the same line as its words.
    const text = i18n.t(`rounds.counts.${kind}`, { count }).replaceAll(' ', '\u00A0');
    return count > 0 ? [text] : [];
  }).join(' · ');
}
