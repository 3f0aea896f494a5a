import { format } from 'date-fns';

import type { FarmClient, ItemInput } from '../backend/FarmClient';
import type { Calendar } from './createCalendar';
import type { Random } from './createRandom';
import { getWeightG, planCrabs, type CrabPlan } from './planCrabs';

export type SeedContext = {
  owner: FarmClient;
  worker: FarmClient;
  calendar: Calendar;
  random: Random;
};

const FEED_SHARE_OF_WEIGHT = 0.05;
const WEIGHING_INTERVAL_DAYS = 7;

/** Earlier days have a double ration on alternate days, which halves the seeding time. */
const DAILY_FEEDING_DAY_COUNT = 8;

export function getRationG(crab: CrabPlan): number {
  return Math.round(crab.stockedWeightG * FEED_SHARE_OF_WEIGHT);
}

/** A round passes the boxes of a row 20 seconds apart. */
const getRoundOffsetHours = (crab: CrabPlan) => crab.box.position / 180;

function createStocking(crab: CrabPlan, { calendar, random }: SeedContext): ItemInput<'/crabs'> {
  return {
    id: crab.id,
    boxId: crab.box.id,
    at: calendar.getTime(crab.stockedDaysAgo, 9 + getRoundOffsetHours(crab)),
    sex: random.pickOne(['male', 'female']),
    weightG: crab.stockedWeightG,
    lot: format(calendar.getDate(crab.stockedDaysAgo, 9), "'L'yyMMdd"),
  };
}

function listActivities(crab: CrabPlan, calendar: Calendar): ItemInput<'/activities'>[] {
  const activities: ItemInput<'/activities'>[] = [];
  for (let daysAgo = crab.stockedDaysAgo; daysAgo > (crab.removal?.daysAgo ?? 0); daysAgo -= 1) {
    const addActivity = (
      type: 'feeding' | 'weighing' | 'moult_check',
      hour: number,
      value?: number,
    ) => {
      const at = calendar.getTime(daysAgo, hour + getRoundOffsetHours(crab));
      activities.push({ crabId: crab.id, type, at, value });
    };
    const daysOnFarm = crab.stockedDaysAgo - daysAgo;
    if (daysOnFarm > 0 && daysOnFarm % WEIGHING_INTERVAL_DAYS === 0) {
      addActivity('weighing', 11, getWeightG(crab, daysAgo));
    }
    if (daysAgo <= 2) {
      addActivity('moult_check', 13);
    }
    if (daysAgo <= DAILY_FEEDING_DAY_COUNT) {
      addActivity('feeding', 17, getRationG(crab));
    } else if (daysAgo % 2 === 0) {
      addActivity('feeding', 17, 2 * getRationG(crab));
    }
  }
  return activities;
}

function listRemovals(crab: CrabPlan, calendar: Calendar): ItemInput<'/crab-removals'>[] {
  if (!crab.removal) {
    return [];
  }
  const { daysAgo, state, cause } = crab.removal;
  const removal = { crabId: crab.id, state, at: calendar.getTime(daysAgo, 7.5) };
  const weightG = getWeightG(crab, daysAgo);
  return state === 'dead'
    ? [{ ...removal, cause }]
    : [{ ...removal, weightG, grade: weightG >= 230 ? 'A' : 'B' }];
}

/** Records everything up to yesterday, and returns the crabs that are still in their boxes. */
export async function seedCrabHistory(context: SeedContext): Promise<CrabPlan[]> {
  const { owner, worker, calendar, random } = context;
  const { boxes } = await owner.getSnapshot();
  const moulting = await owner.getStatus('Moulting');
  const softShell = await owner.getStatus('Soft shell');

  const listMoultEvents = ({ id: crabId, removal }: CrabPlan): ItemInput<'/status-events'>[] =>
    removal?.state === 'harvested'
      ? [
          { crabId, statusId: moulting.id, at: calendar.getTime(removal.daysAgo + 1, 20) },
          { crabId, statusId: softShell.id, at: calendar.getTime(removal.daysAgo, 6.5) },
        ]
      : [];

  const plansByBox = boxes
    .toSorted((left, right) => left.code.localeCompare(right.code))
    .map((box) => planCrabs(box, random));
  const cycleCount = Math.max(...plansByBox.map((plans) => plans.length));

  // A box accepts its next crab only after the previous one is removed.
  for (let cycleIndex = 0; cycleIndex < cycleCount; cycleIndex += 1) {
    const crabs = plansByBox.flatMap((plans) => plans[cycleIndex] ?? []);
    const stockings = crabs.map((crab) => createStocking(crab, context));
    const activities = crabs.flatMap((crab) => listActivities(crab, calendar));
    const removals = crabs.flatMap((crab) => listRemovals(crab, calendar));
    await owner.sendItems('/crabs', stockings);
    await worker.sendItems('/activities', activities);
    await worker.sendItems('/status-events', crabs.flatMap(listMoultEvents));
    await worker.sendItems('/crab-removals', removals);
  }
  return plansByBox.flat().filter((crab) => !crab.removal);
}
