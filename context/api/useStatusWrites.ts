import type { CrabStatus, CrabStatusInput } from '@/types/api';

import { useFarmWrite } from './useFarmWrite';

/** The owner's changes to the farm's statuses and symptoms. */
export function useStatusWrites() {
  const writeFarm = useFarmWrite();

  const updateStatus = (statusId: string, body: CrabStatusInput) =>
    writeFarm((api, farmId) =>
      api.put('/farms/{farmId}/statuses/{statusId}', { path: { farmId, statusId }, body }),
    );

  return {
    createStatus: (body: CrabStatusInput) =>
      writeFarm((api, farmId) => api.post('/farms/{farmId}/statuses', { path: { farmId }, body })),

    updateStatus,

    setStatusArchived: ({ id, sortIndex, ...fields }: CrabStatus, archived: boolean) =>
      updateStatus(id, { ...fields, archived }),

    deleteStatus: (statusId: string) =>
      writeFarm((api, farmId) =>
        api.delete('/farms/{farmId}/statuses/{statusId}', { path: { farmId, statusId } }),
      ),

    reorderStatuses: (ids: string[]) =>
      writeFarm((api, farmId) =>
        api.put('/farms/{farmId}/status-order', { path: { farmId }, body: { ids } }),
      ),

    replaceSymptoms: (symptoms: string[]) =>
      writeFarm((api, farmId) =>
        api.put('/farms/{farmId}/symptoms', { path: { farmId }, body: { symptoms } }),
      ),
  };
}
