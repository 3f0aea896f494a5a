import type { ActivityItem } from '@/types/api';
import type { ItemDraft } from '@/types/queue';

import { buildBox, buildCrab, buildSnapshot } from './builders';
import { startPhone, type PhoneOptions } from './startPhone';

const BOX_ID = 'A-001';
const CRAB_ID = 'crab-1';

/** Starts a phone on a farm whose A-001 holds the crab of these drafts. A-002 is empty. */
export function startStockedPhone(options: PhoneOptions = {}) {
  const boxes = [buildBox(BOX_ID, buildCrab({ id: CRAB_ID })), buildBox('A-002')];
  return startPhone({ snapshot: buildSnapshot({ boxes }), ...options });
}

export function draftReading(value: number): ItemDraft {
  return { kind: 'reading', payload: { systemId: 'main', parameterId: 'ph', value } };
}

export function draftFeeding(fields: Partial<ActivityItem> = {}): ItemDraft {
  return {
    kind: 'activity',
    boxId: BOX_ID,
    payload: { type: 'feeding', crabId: CRAB_ID, ...fields },
  };
}

export function draftStatusChange(statusId: string): ItemDraft {
  return { kind: 'statusEvent', boxId: BOX_ID, payload: { crabId: CRAB_ID, statusId } };
}
