import { useMemo } from 'react';

import { useAccount } from '@/context/SessionProvider';
import { mergeReadings, type ReadingScope } from '@/domain/water/mergeReadings';

import { usePagedFarmQuery } from './useFarmQuery';

/** Lists a parameter's readings, newest first, including those that are still queued. */
export function useReadings({ parameterId, systemId }: ReadingScope) {
  const { user } = useAccount();
  const query = usePagedFarmQuery(
    ['readings', parameterId, systemId],
    (api, farmId, cursor) =>
      api.get('/farms/{farmId}/readings', {
        path: { farmId },
        query: { parameter: parameterId, system: systemId, cursor },
      }),
    (page) => page.nextCursor,
  );

  const { pages, unreflectedItems } = query;
  const readings = useMemo(() => {
    const loadedReadings = pages?.flatMap((page) => page.readings) ?? [];
    return mergeReadings(loadedReadings, unreflectedItems, { parameterId, systemId }, user);
  }, [pages, unreflectedItems, parameterId, systemId, user]);

  return { query, readings };
}
