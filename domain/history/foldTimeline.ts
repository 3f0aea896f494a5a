import type { MergedEntry } from './timeline';

const MIN_RUN_LENGTH = 3;

export type EntryLine = { kind: 'entry'; key: string; entry: MergedEntry; isInRun: boolean };

export type RunLine = {
  kind: 'run';
  key: string;
  entryIds: string[];
  isExpanded: boolean;
  feedingCount: number;
  checkCount: number;
  feedTotalG: number;
  oldestAt: string;
  newestAt: string;
};

export type TimelineLine = EntryLine | RunLine;

export function toEntryLine(entry: MergedEntry, isInRun = false): EntryLine {
  return { kind: 'entry', key: entry.id, entry, isInRun };
}

/**
 * Folds each run of routine feedings and moult checks into one line. A run that holds one of
 * `expandedIds` is followed by its entries, so it stays expanded when it grows at either end.
 * The newest entry is never folded, which keeps a save visible.
 */
export function foldTimeline(entries: MergedEntry[], expandedIds: ReadonlySet<string>) {
  const lines: TimelineLine[] = [];
  let run: MergedEntry[] = [];
  for (const [index, entry] of entries.entries()) {
    if (index > 0 && isRoutine(entry)) {
      run.push(entry);
    } else {
      lines.push(...buildRunLines(run, expandedIds), toEntryLine(entry));
      run = [];
    }
  }
  return [...lines, ...buildRunLines(run, expandedIds)];
}

function isRoutine({ type, text, isPending }: MergedEntry): boolean {
  return (type === 'feeding' || type === 'moult_check') && !text && !isPending;
}

function buildRunLines(run: MergedEntry[], expandedIds: ReadonlySet<string>): TimelineLine[] {
  const newest = run[0];
  const oldest = run.at(-1);
  if (!newest || !oldest || run.length < MIN_RUN_LENGTH) {
    return run.map((entry) => toEntryLine(entry));
  }

  const feedings = run.filter(({ type }) => type === 'feeding');
  const feedTenths = feedings.reduce((sum, { value = 0 }) => sum + Math.round(value * 10), 0);
  const runLine: RunLine = {
    kind: 'run',
    key: `run:${newest.id}`,
    entryIds: run.map(({ id }) => id),
    isExpanded: run.some(({ id }) => expandedIds.has(id)),
    feedingCount: feedings.length,
    checkCount: run.length - feedings.length,
    feedTotalG: feedTenths / 10,
    oldestAt: oldest.at,
    newestAt: newest.at,
  };
  return runLine.isExpanded
    ? [runLine, ...run.map((entry) => toEntryLine(entry, true))]
    : [runLine];
}
