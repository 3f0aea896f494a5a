import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { buildFarmQueryKey, useFarm } from '@/context/FarmProvider';
import { useServices } from '@/context/ServicesProvider';
import { useIsOffline, useSession } from '@/context/SessionProvider';
import { isAbsentFromRevision } from '@/domain/queue/queueItems';
import type { ApiClient } from '@/services/api/createApiClient';

const COPY_KEY_PREFIX = 'query:';
const MAX_COPY_COUNT = 200;

/** `revision` is the farm's revision before the request, so `reply` is at least that recent. */
type LoadedPage<Reply> = { reply: Reply; revision: number; loadedAt: string };

/** `signal` aborts when the reply is no longer needed. */
type FetchReply<Reply> = (api: ApiClient, farmId: string, signal: AbortSignal) => Promise<Reply>;

type FetchPage<Reply> = (
  api: ApiClient,
  farmId: string,
  cursor: string | undefined,
  signal: AbortSignal,
) => Promise<Reply>;

export type FarmQueryStatus = Omit<ReturnType<typeof useFarmQuery>, 'data' | 'unreflectedItems'>;

/**
 * Loads server data of the open farm, and reloads it when the farm changes or its screen regains
 * focus. A screen without focus makes no request. Without a connection it returns the copy last
 * stored on the phone.
 */
export function useFarmQuery<Reply>(key: readonly unknown[], fetchReply: FetchReply<Reply>) {
  const { pages, hasNextPage, isLoadingNextPage, loadNextPage, ...status } = usePagedFarmQuery(
    key,
    (api, farmId, _cursor, signal) => fetchReply(api, farmId, signal),
    () => undefined,
  );
  return { ...status, data: pages?.[0] };
}

/** As `useFarmQuery`, for a list with cursors. Only its first page is stored on the phone. */
export function usePagedFarmQuery<Reply>(
  key: readonly unknown[],
  fetchPage: FetchPage<Reply>,
  getNextCursor: (reply: Reply) => string | undefined,
) {
  const { clock } = useServices();
  const session = useSession();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const state = useFarm();
  const farmId = state.farm.id;
  const values = session.getFarmValues(farmId);
  const copyKey = COPY_KEY_PREFIX + JSON.stringify(key);

  async function loadPage(cursor: string, signal: AbortSignal): Promise<LoadedPage<Reply>> {
    const revision = session.farmStore.getState().state?.revision ?? 0;
    const reply = await fetchPage(session.api, farmId, cursor || undefined, signal);
    const page = { reply, revision, loadedAt: clock.getNow().toISOString() };
    if (!cursor) {
      // A copy that cannot be stored must not hide the reply.
      values
        .save(copyKey, page)
        .then(() => values.prune(COPY_KEY_PREFIX, MAX_COPY_COUNT))
        .catch(() => undefined);
    }
    return page;
  }

  const remote = useInfiniteQuery({
    queryKey: buildFarmQueryKey(farmId, ['remote', ...key]),
    queryFn: ({ pageParam, signal }) => loadPage(pageParam, signal),
    initialPageParam: '',
    getNextPageParam: (page) => getNextCursor(page.reply),
    enabled: isFocused,
  });
  const isUnavailable = remote.isError || isOffline;
  const copy = useQuery({
    queryKey: buildFarmQueryKey(farmId, ['copy', ...key]),
    queryFn: async () => (await values.load<LoadedPage<Reply>>(copyKey)) ?? null,
    enabled: isUnavailable && !remote.data,
  });

  const loadedPages = useMemo(
    () => remote.data?.pages ?? (copy.data ? [copy.data] : undefined),
    [remote.data, copy.data],
  );
  const pages = useMemo(() => loadedPages?.map((page) => page.reply), [loadedPages]);
  const firstPage = loadedPages?.[0];

  // A change that arrived during the request is not in its reply.
  const { refetch } = remote;
  const isOutdated = (firstPage?.revision ?? Infinity) < state.revision;
  const shouldReload = isOutdated && isFocused && !isUnavailable && !remote.isFetching;
  useEffect(() => {
    if (shouldReload) void refetch();
  }, [shouldReload, refetch, firstPage]);

  return {
    pages,
    /** Set only when there is nothing to show. */
    error: pages || copy.isPending ? null : remote.error,
    /** Set when the data could not be reloaded: the time at which it was loaded. */
    staleCopyLoadedAt: isUnavailable ? firstPage?.loadedAt : undefined,
    /** Queue items that the data may lack. Merge them in, skipping ids that it already holds. */
    unreflectedItems: useUnreflectedItems(farmId, firstPage?.revision ?? 0),
    isReloading: remote.isFetching && !remote.isFetchingNextPage,
    reload: () => void remote.refetch(),
    hasNextPage: remote.hasNextPage,
    isLoadingNextPage: remote.isFetchingNextPage,
    loadNextPage() {
      if (remote.hasNextPage && !remote.isFetching) void remote.fetchNextPage();
    },
  };
}

function useUnreflectedItems(farmId: string, revision: number) {
  const { items, settledItems } = useStore(useSession().queueStore);
  return useMemo(
    () =>
      [...settledItems, ...items].filter(
        (item) => item.farmId === farmId && isAbsentFromRevision(item, revision),
      ),
    [items, settledItems, farmId, revision],
  );
}
