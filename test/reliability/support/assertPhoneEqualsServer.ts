import assert from 'node:assert/strict';

import type { FarmClient } from '@/dev/backend/FarmClient';
import { buildFarmState, extractFarmDetails } from '@/domain/farmState';

import type { Phone } from './Phone';

/** Compares the phone's screen state, and then what it loads from SQLite, with a full snapshot. */
export async function assertPhoneEqualsServer(phone: Phone, farm: FarmClient) {
  const snapshot = await farm.getSnapshot();
  const expected = buildFarmState(extractFarmDetails(snapshot), snapshot.boxes);
  assert.deepEqual(phone.farmState, expected);

  phone.setOnline(false);
  await phone.restart();
  assert.deepEqual(phone.farmState, expected);
  phone.setOnline(true);
}
