import { useFarm } from '@/context/FarmProvider';
import { useSession } from '@/context/SessionProvider';
import type { ApiClient } from '@/services/api/createApiClient';

/**
 * Returns a function that runs a write that needs a connection, such as an owner's setting, and
 * then syncs, so that `useFarm` shows the change when it resolves.
 */
export function useFarmWrite() {
  const session = useSession();
  const farmId = useFarm().farm.id;

  return async function writeFarm<Reply>(
    write: (api: ApiClient, farmId: string) => Promise<Reply>,
  ): Promise<Reply> {
    const reply = await write(session.api, farmId);
    await session.syncNow();
    return reply;
  };
}
