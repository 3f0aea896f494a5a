import type { FarmClient } from '@/dev/backend/FarmClient';
import type { Random } from '@/dev/demo/createRandom';

import { pickEntry } from './pickEntry';

/** Adds a box, deletes an empty box, or archives or restores a status. */
export async function changeFarmSettings(farm: FarmClient, random: Random) {
  const { boxes, rows, statuses } = await farm.getSnapshot();
  const change = random.pickOne(['addBox', 'deleteBox', 'toggleStatus']);
  const row = pickEntry(random, rows);
  const emptyBox = pickEntry(
    random,
    boxes.filter((box) => !box.crab),
  );
  const status = pickEntry(random, statuses.slice(1));

  if (change === 'addBox' && row) {
    await farm.api.POST('/farms/{farmId}/rows/{rowId}/boxes', {
      params: { path: { farmId: farm.id, rowId: row.id } },
      body: { boxCount: 1 },
    });
  } else if (change === 'deleteBox' && emptyBox) {
    const body = { boxIds: [emptyBox.id] };
    await farm.api
      .POST('/farms/{farmId}/box-deletions', { params: farm.params, body })
      .catch((error: Error) => {
        // A phone can stock the box between the two requests.
        if (!error.message.includes('box_occupied')) throw error;
      });
  } else if (change === 'toggleStatus' && status) {
    await farm.api.PUT('/farms/{farmId}/statuses/{statusId}', {
      params: { path: { farmId: farm.id, statusId: status.id } },
      body: { ...status, archived: !status.archived },
    });
  }
}
