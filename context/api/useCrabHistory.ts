import { useMemo } from 'react';

import { classifyFailure } from '@/context/classifyFailure';
import { useFarm } from '@/context/FarmProvider';
import { useAccount, useQueueItems, useSession } from '@/context/SessionProvider';
import { listCrabLineage } from '@/domain/history/crabLineage';
import { mergeIssue } from '@/domain/history/issues';
import { mergeCrabRecord } from '@/domain/history/mergeCrabRecord';
import {
  mergeTimeline,
  TIMELINE_FILTERS,
  type TimelineFilter,
  type TimelineScope,
} from '@/domain/history/timeline';
import { isPending } from '@/domain/queue/queueItems';
import type { QueueItem } from '@/types/queue';

import { useFarmQuery, usePagedFarmQuery } from './useFarmQuery';

const TIMELINE_PAGE_SIZE = 100;

export type Timeline = ReturnType<typeof useTimeline>;

/** Returns the server's timeline with the queue's entries merged in. Memoize `scope`. */
export function useTimeline(scope: TimelineScope, filter: TimelineFilter) {
  const author = useAuthor();
  const crabId = useStoredCrabId('crabId' in scope ? scope.crabId : '');
  const storedScope = 'crabId' in scope ? { crabId } : scope;
  const types = TIMELINE_FILTERS[filter];
  const query = usePagedFarmQuery(
    ['timeline', storedScope, filter],
    (api, farmId, cursor) =>
      api.get('/farms/{farmId}/timeline', {
        path: { farmId },
        query: { ...storedScope, type: types, cursor, limit: TIMELINE_PAGE_SIZE },
      }),
    (page) => page.nextCursor,
  );

  const { pages, unreflectedItems } = query;
  const entries = useMemo(() => {
    const storedEntries = pages?.flatMap((page) => page.entries) ?? [];
    return mergeTimeline(storedEntries, unreflectedItems, { scope, types, author });
  }, [pages, unreflectedItems, scope, types, author]);
  return { entries, ...deriveLoadState(query, pages !== undefined, crabId) };
}

export function useIssue(issueId: string) {
  const query = useFarmQuery(['issue', issueId], (api, farmId) =>
    api.get('/farms/{farmId}/issues/{issueId}', { path: { farmId, issueId } }),
  );
  const { data } = query;
  const sources = useSources(query.unreflectedItems);
  const issue = useMemo(() => mergeIssue(issueId, data, sources), [issueId, data, sources]);
  return { issue, ...deriveLoadState(query, data !== undefined, issueId) };
}

export function useCrabRecord(crabId: string) {
  const storedCrabId = useStoredCrabId(crabId);
  const query = useFarmQuery(['crab', storedCrabId], (api, farmId) =>
    api.get('/farms/{farmId}/crabs/{crabId}', { path: { farmId, crabId: storedCrabId } }),
  );
  const { data } = query;
  const sources = useSources(query.unreflectedItems);
  const record = useMemo(() => mergeCrabRecord(crabId, data, sources), [crabId, data, sources]);
  return { record, ...deriveLoadState(query, data !== undefined, storedCrabId) };
}

export function useBoxCrabs(boxId: string) {
  return useFarmQuery(['boxCrabs', boxId], (api, farmId) =>
    api.get('/farms/{farmId}/boxes/{boxId}/crabs', { path: { farmId, boxId } }),
  );
}

/** The server knows a crab by the id that it had before its pending transfers. */
function useStoredCrabId(crabId: string): string {
  return listCrabLineage(crabId, useQueueItems().filter(isPending)).at(-1) ?? crabId;
}

function useAuthor() {
  const byUserId = useSession().userId;
  const byName = useAccount().user?.displayName;
  return useMemo(() => ({ byUserId, byName }), [byUserId, byName]);
}

function useSources(items: QueueItem[]) {
  const state = useFarm();
  const author = useAuthor();
  return useMemo(() => ({ state, items, author }), [state, items, author]);
}

/** A failed request is no error while `subjectId` is only in the queue, which holds all of it. */
function deriveLoadState<Query extends { error: Error | null; unreflectedItems: QueueItem[] }>(
  query: Query,
  hasReply: boolean,
  subjectId: string,
) {
  const creation = query.unreflectedItems.find(({ payload }) => payload.id === subjectId);
  const isOnlyQueued =
    creation !== undefined &&
    (isPending(creation) || classifyFailure(query.error).code === 'not_found');
  if (!isOnlyQueued) return { query, isLoaded: hasReply };
  return { query: { ...query, error: null, staleCopyLoadedAt: undefined }, isLoaded: true };
}
