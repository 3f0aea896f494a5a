import { useFarm } from '@/context/FarmProvider';
import { useSession } from '@/context/SessionProvider';

import { useFarmQuery } from './useFarmQuery';
import { useFarmWrite } from './useFarmWrite';

export function useMembers() {
  return useFarmQuery(['members'], (api, farmId) =>
    api.get('/farms/{farmId}/members', { path: { farmId } }),
  );
}

/** For the owner only. */
export function useInvites() {
  return useFarmQuery(['invites'], (api, farmId) =>
    api.get('/farms/{farmId}/invites', { path: { farmId } }),
  );
}

export function useMemberWrites() {
  const session = useSession();
  const writeFarm = useFarmWrite();
  const farmId = useFarm().farm.id;

  return {
    createInvite: () =>
      writeFarm((api) => api.post('/farms/{farmId}/invites', { path: { farmId } })),

    revokeInvite: (code: string) =>
      writeFarm((api) => api.delete('/farms/{farmId}/invites/{code}', { path: { farmId, code } })),

    removeMember: (userId: string) =>
      writeFarm((api) =>
        api.delete('/farms/{farmId}/members/{userId}', { path: { farmId, userId } }),
      ),

    transferOwnership: (userId: string) =>
      writeFarm((api) =>
        api.post('/farms/{farmId}/ownership', { path: { farmId }, body: { userId } }),
      ),

    leaveFarm: () =>
      session.departFarm(farmId, () =>
        session.api.delete('/farms/{farmId}/membership', { path: { farmId } }),
      ),
  };
}
