import type { RowInput, RowUpdate } from '@/types/api';

import { useFarmWrite } from './useFarmWrite';

/** The owner's changes to rows and boxes. Each resolves once `useFarm` shows the change. */
export function useRowWrites() {
  const writeFarm = useFarmWrite();

  return {
    createRow: (body: RowInput) =>
      writeFarm((api, farmId) => api.post('/farms/{farmId}/rows', { path: { farmId }, body })),

    updateRow: (rowId: string, body: RowUpdate) =>
      writeFarm((api, farmId) =>
        api.put('/farms/{farmId}/rows/{rowId}', { path: { farmId, rowId }, body }),
      ),

    deleteRow: (rowId: string) =>
      writeFarm((api, farmId) =>
        api.delete('/farms/{farmId}/rows/{rowId}', { path: { farmId, rowId } }),
      ),

    reorderRows: (ids: string[]) =>
      writeFarm((api, farmId) =>
        api.put('/farms/{farmId}/row-order', { path: { farmId }, body: { ids } }),
      ),

    createBoxes: (rowId: string, boxCount: number) =>
      writeFarm((api, farmId) =>
        api.post('/farms/{farmId}/rows/{rowId}/boxes', {
          path: { farmId, rowId },
          body: { boxCount },
        }),
      ),

    moveBoxes: (boxIds: string[], rowId: string) =>
      writeFarm((api, farmId) =>
        api.post('/farms/{farmId}/box-moves', { path: { farmId }, body: { boxIds, rowId } }),
      ),

    deleteBoxes: (boxIds: string[]) =>
      writeFarm((api, farmId) =>
        api.post('/farms/{farmId}/box-deletions', { path: { farmId }, body: { boxIds } }),
      ),
  };
}
