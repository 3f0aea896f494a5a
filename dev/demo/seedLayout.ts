import type { ParameterType } from '@/types/api';

import { getData } from '../backend/apiClient';
import type { FarmClient } from '../backend/FarmClient';

export const EAST_SYSTEM_NAME = 'East system';
export const EAST_ROW_NAMES = ['E', 'F', 'G', 'H'];

const MAIN_ROW_NAMES = ['A', 'B', 'C', 'D'];
const EXTRA_PARAMETER_TYPES: (ParameterType | undefined)[] = [
  'dissolved_oxygen',
  'total_ammonia',
  'nitrite',
  'alkalinity',
];

/** Adds a second water system, four preset parameters, and eight racks of 6 by 10 boxes. */
export async function seedLayout(farm: FarmClient) {
  const { api, params } = farm;
  const mainSystem = await farm.getSystem();
  const eastSystem = await getData(
    api.POST('/farms/{farmId}/systems', { params, body: { name: EAST_SYSTEM_NAME } }),
  );

  for (const name of [...MAIN_ROW_NAMES, ...EAST_ROW_NAMES]) {
    const system = EAST_ROW_NAMES.includes(name) ? eastSystem : mainSystem;
    await farm.addRow({ name, waterSystemId: system.id, columnCount: 10, boxCount: 60 });
  }

  for (const preset of await getData(api.GET('/parameter-presets'))) {
    if (EXTRA_PARAMETER_TYPES.includes(preset.parameterType)) {
      await api.POST('/farms/{farmId}/parameters', { params, body: preset });
    }
  }
}
