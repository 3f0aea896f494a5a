import { compareNewestFirst } from '@/domain/farmTime';
import { isPending } from '@/domain/queue/queueItems';
import type { Box, Issue, OpenIssue, Severity, Treatment } from '@/types/api';
import type { FarmState } from '@/types/farm';
import type { Item, QueueItem } from '@/types/queue';

/** In rising order. */
export const SEVERITIES: Severity[] = ['low', 'medium', 'high'];

type BoxIssue = { box: Box; issue: OpenIssue };

export type MergedTreatment = Treatment & { isPending?: boolean };

export type MergedIssue = Omit<Issue, 'treatments'> & {
  /** Newest first. */
  treatments: MergedTreatment[];
  /** Exceeds the length of `treatments` when the server's are not loaded. */
  treatmentCount: number;
  /** The box that holds the issue's crab. Absent once the crab has left the farm. */
  currentBox?: Box;
};

export type IssueSources = {
  state: FarmState;
  /** Queue items that the stored issue may lack, in the order of their saves. */
  items: QueueItem[];
  author: Pick<Treatment, 'byUserId' | 'byName'>;
};

/** Lists the farm's open issues: the most severe first, then the oldest. */
export function listOpenIssues(state: FarmState): BoxIssue[] {
  const boxIssues = [...state.boxesById.values()].flatMap(
    (box) => box.crab?.openIssues?.map((issue) => ({ box, issue })) ?? [],
  );
  return boxIssues.sort(
    (left, right) =>
      SEVERITIES.indexOf(right.issue.severity) - SEVERITIES.indexOf(left.issue.severity) ||
      left.issue.startedAt.localeCompare(right.issue.startedAt) ||
      left.box.code.localeCompare(right.box.code),
  );
}

/** Combines the server's issue, the snapshot and the queue; any one of them is enough. */
export function mergeIssue(
  issueId: string,
  storedIssue: Issue | undefined,
  { state, items, author }: IssueSources,
): MergedIssue | undefined {
  const issueItems = items.filter((item) => getIssueId(item) === issueId);
  const boxes = [...state.boxesById.values()];
  const openBox = boxes.find((box) => findOpenIssue(box, issueId));
  const base = storedIssue ?? buildLocalIssue(issueId, openBox, issueItems);
  if (!base) return undefined;

  const treatments = mergeTreatments(base.treatments, issueItems, author);
  const counted = findOpenIssue(openBox, issueId) ?? issueItems.at(-1)?.parentIssue?.issue;
  const lastChange = issueItems.findLast((item) => item.kind === 'issueStateChange')?.payload;
  const { state: issueState, resolvedAt } = lastChange ?? base;
  return {
    ...base,
    state: openBox ? 'open' : issueState,
    resolvedAt: openBox ? undefined : resolvedAt,
    treatments,
    treatmentCount: Math.max(treatments.length, counted?.treatmentCount ?? 0),
    currentBox:
      openBox ??
      boxes.find(({ crab }) => crab?.id === base.crabId || crab?.previousCrabId === base.crabId),
  };
}

/** Returns the local fields of a treatment or state change for `issue`. */
export function buildIssueReference(issue: MergedIssue) {
  const { id, title, symptom, severity, startedAt, treatmentCount, currentBox } = issue;
  return {
    boxId: currentBox?.id ?? issue.boxId,
    parentIssue: {
      crabId: currentBox?.crab?.id ?? issue.crabId,
      issue: { id, title, symptom, severity, startedAt, treatmentCount },
    },
  };
}

function getIssueId(item: Item): string | undefined {
  if (item.kind === 'issue') return item.payload.id;
  return 'issueId' in item.payload ? item.payload.issueId : undefined;
}

function findOpenIssue(box: Box | undefined, issueId: string): OpenIssue | undefined {
  return box?.crab?.openIssues?.find(({ id }) => id === issueId);
}

function buildLocalIssue(
  issueId: string,
  openBox: Box | undefined,
  items: Item[],
): Issue | undefined {
  const defaults = { state: 'open' as const, treatments: [] };
  const openIssue = findOpenIssue(openBox, issueId);
  if (openBox?.crab && openIssue) {
    return { ...defaults, ...openIssue, crabId: openBox.crab.id, boxId: openBox.id };
  }

  const item = items.at(-1);
  const boxId = item?.boxId ?? '';
  if (item?.kind === 'issue') return { ...defaults, ...item.payload, boxId };
  const parent = item?.parentIssue;
  return parent && { ...defaults, ...parent.issue, crabId: parent.crabId, boxId };
}

function mergeTreatments(stored: Treatment[], items: QueueItem[], author: IssueSources['author']) {
  const queued = items.flatMap((item): MergedTreatment[] =>
    item.kind === 'treatment' && !stored.some(({ id }) => id === item.payload.id)
      ? [{ ...item.payload, ...author, isPending: isPending(item) }]
      : [],
  );
  return [...queued.reverse(), ...stored].sort(compareNewestFirst);
}
