import { subHours } from 'date-fns';

import { getData } from '@/dev/backend/apiClient';
import type { FarmClient } from '@/dev/backend/FarmClient';

import type { Names } from './names';

const STOCKED_BOX_COUNT = 10;

const getPastTime = (hourCount: number) => subHours(new Date(), hourCount).toISOString();

async function seedWater(farm: FarmClient, names: Names) {
  const { api, params } = farm;
  const system = await getData(
    api.POST('/farms/{farmId}/systems', { params, body: { name: names.system } }),
  );
  const presets = await getData(api.GET('/parameter-presets'));
  const preset = presets.find(({ parameterType }) => parameterType === 'alkalinity')!;
  const parameter = await getData(
    api.POST('/farms/{farmId}/parameters', {
      params,
      body: { ...preset, name: names.parameter, unit: names.unit },
    }),
  );
  const valuesByName = {
    Salinity: [20, 21, 21.5],
    pH: [8.1, 8.3, 8.6],
    Temperature: [28, 27.5, 28.4],
    [names.parameter]: [120, 90, 40],
  };
  for (const [name, values] of Object.entries(valuesByName)) {
    for (const [index, value] of values.entries()) {
      const at = getPastTime((values.length - 1 - index) * 24);
      await farm.addReading(name, value, { at, systemName: names.system });
    }
  }
  return { systemId: system.id, parameterId: parameter.id };
}

async function seedCrabs(farm: FarmClient, names: Names, boxIds: string[]) {
  const { api, params } = farm;
  const crabIds = await farm.sendItems(
    '/crabs',
    boxIds.map((boxId) => ({ boxId, weightG: 180, lot: names.lot, at: getPastTime(120) })),
  );
  const [crabId = '', moultingId = '', softShellId = '', deadId = '', harvestedId = ''] = crabIds;
  const status = await getData(
    api.POST('/farms/{farmId}/statuses', {
      params,
      body: { name: names.status, colour: '#6F7BA0', countsAlive: true },
    }),
  );
  await farm.sendItems('/status-events', [
    { crabId, statusId: status.id, at: getPastTime(20) },
    { crabId: moultingId, statusId: (await farm.getStatus('Moulting')).id, at: getPastTime(5) },
    { crabId: softShellId, statusId: (await farm.getStatus('Soft shell')).id, at: getPastTime(3) },
  ]);
  await farm.sendItems('/activities', [
    { crabId, type: 'weighing', value: 212, at: getPastTime(48) },
    { crabId, type: 'feeding', value: 10 },
  ]);
  await farm.sendItems('/crab-removals', [
    { crabId: deadId, state: 'dead', cause: names.cause },
    { crabId: harvestedId, state: 'harvested', weightG: 240 },
  ]);
  const [issueId = ''] = await farm.sendItems('/issues', [
    {
      crabId,
      title: names.issue,
      symptom: names.symptom,
      severity: 'medium',
      startedAt: getPastTime(24).slice(0, 10),
    },
  ]);
  await farm.sendItems('/treatments', [{ issueId, action: names.treatment, dose: names.dose }]);
  return { crabId, deadCrabId: deadId, issueId, statusId: status.id };
}

/** Fills `farm` with one of everything that a screen can show, and returns the ids. */
export async function seedFarm(farm: FarmClient, names: Names) {
  const water = await seedWater(farm, names);
  await farm.addRow({ name: names.row, boxCount: 16, waterSystemId: water.systemId });
  const boxes = (await farm.getSnapshot()).boxes.toSorted((a, b) => a.position - b.position);
  const [box, emptyBox] = [boxes[0]!, boxes.at(-1)!];
  await farm.addRow({ name: 'B', boxCount: 8 });
  const stockedBoxIds = boxes.slice(0, STOCKED_BOX_COUNT).map(({ id }) => id);
  const crabs = await seedCrabs(farm, names, stockedBoxIds);
  return { ...water, ...crabs, rowId: box.rowId, box, emptyBox };
}

export type Seed = Awaited<ReturnType<typeof seedFarm>>;
