import { useFarm } from '@/context/FarmProvider';
import { useServices } from '@/context/ServicesProvider';
import { useSession } from '@/context/SessionProvider';
import { toFarmDate } from '@/domain/farmTime';
import { isUnreachable } from '@/services/api/ApiError';
import type { FarmUpdate } from '@/types/api';

import { useFarmWrite } from './useFarmWrite';

export function useFarmSettings() {
  const { device, clock } = useServices();
  const session = useSession();
  const writeFarm = useFarmWrite();
  const { farm } = useFarm();
  const path = { farmId: farm.id };

  return {
    updateFarm({ timezone, ...fields }: FarmUpdate) {
      // `farm.timezone` can be this phone's alias, which must not replace the server's name.
      const body = timezone === farm.timezone ? fields : { ...fields, timezone };
      return writeFarm((api) => api.patch('/farms/{farmId}', { path, body }));
    },

    async exportFarm() {
      // Pending items belong in the export.
      await session.syncNow();
      const { error } = session.syncStore.getState();
      if (isUnreachable(error)) throw error;
      const request = await session.api.buildDownloadRequest('/farms/{farmId}/export', { path });
      const fileName = `${farm.name} ${toFarmDate(clock.getNow(), farm.timezone)}.zip`;
      await device.sharing.shareDownload(request, fileName, 'application/zip');
    },

    deleteFarm: (name: string) =>
      session.departFarm(farm.id, () =>
        session.api.post('/farms/{farmId}/deletion', { path, body: { name } }),
      ),
  };
}
