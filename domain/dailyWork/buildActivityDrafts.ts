import { findById } from '@/domain/farmState';
import type { ActivityItem, Box, CrabStatus } from '@/types/api';
import type { ItemDraft } from '@/types/queue';

type ActivityFields = Pick<ActivityItem, 'type' | 'value' | 'text'>;

/**
 * Builds one activity for each box that can take it. An empty box takes only a note, and a crab
 * whose status has `countsAlive` off takes no feeding.
 */
export function buildActivityDrafts(
  boxes: Box[],
  statuses: CrabStatus[],
  fields: ActivityFields,
): ItemDraft[] {
  return boxes.flatMap(({ id: boxId, crab }): ItemDraft[] => {
    if (!crab && fields.type !== 'note') return [];
    if (fields.type === 'feeding' && !findById(statuses, crab?.statusId)?.countsAlive) return [];
    const subject = crab ? { crabId: crab.id } : { boxId };
    return [{ kind: 'activity', boxId, payload: { ...fields, ...subject } }];
  });
}
