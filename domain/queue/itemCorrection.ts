import type { Item } from '@/types/queue';

/** The values of an item that the server can refuse. Each kind has only some of them. */
type Correction = {
  at: string;
  targetBoxId?: string;
  statusId?: string;
  value?: number;
  date?: string;
};

/** Returns the item's current values, with a key for each field that its kind can correct. */
export function readCorrection(item: Item): Correction {
  const { at } = item.payload;
  switch (item.kind) {
    case 'stocking': {
      const { boxId, weightG, stockedAt } = item.payload;
      return { at, targetBoxId: boxId, value: weightG, date: stockedAt };
    }
    case 'transfer':
      return { at, targetBoxId: item.payload.toBoxId };
    case 'statusEvent':
      return { at, statusId: item.payload.statusId };
    case 'activity': {
      const { type, value } = item.payload;
      return type === 'feeding' || type === 'weighing' ? { at, value } : { at };
    }
    case 'reading':
      return { at, value: item.payload.value };
    case 'issue':
      return { at, date: item.payload.startedAt };
    case 'issueStateChange':
      return item.payload.state === 'resolved' ? { at, date: item.payload.resolvedAt } : { at };
    case 'removal':
      return { at, date: item.payload.endedAt };
    case 'treatment':
    case 'readingVoid':
      return { at };
  }
}

/** Returns the item with the corrected values. It keeps its ids, which later items may name. */
export function applyCorrection(item: Item, correction: Correction): Item {
  const { at, targetBoxId, statusId, value, date } = correction;
  switch (item.kind) {
    case 'stocking': {
      const boxId = targetBoxId ?? item.payload.boxId;
      return { ...changePayload(item, { at, boxId, weightG: value, stockedAt: date }), boxId };
    }
    case 'transfer':
      return changePayload(item, { at, toBoxId: targetBoxId ?? item.payload.toBoxId });
    case 'statusEvent':
      return changePayload(item, { at, statusId: statusId ?? item.payload.statusId });
    case 'activity':
      return changePayload(item, { at, value });
    case 'reading':
      return changePayload(item, { at, value: value ?? item.payload.value });
    case 'issue':
      return changePayload(item, { at, startedAt: date ?? item.payload.startedAt });
    case 'issueStateChange':
      return changePayload(item, { at, resolvedAt: date });
    case 'removal':
      return changePayload(item, { at, endedAt: date });
    case 'treatment':
    case 'readingVoid':
      return changePayload(item, { at });
  }
}

function changePayload<Kind extends Item>(item: Kind, changes: Partial<Kind['payload']>): Kind {
  return { ...item, payload: { ...item.payload, ...changes } };
}
