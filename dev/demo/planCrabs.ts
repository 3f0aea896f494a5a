import { randomUUID } from 'node:crypto';

import type { Box, RemovalState } from '@/types/api';

import { BIOFILTER_FAILURE_DAYS_AGO, HISTORY_DAY_COUNT } from './createCalendar';
import type { Random } from './createRandom';
import { EAST_ROW_NAMES } from './seedLayout';

const DELIVERY_INTERVAL_DAYS = 4;
const DEATH_CAUSES = ['Stuck moult', 'Stuck moult', 'Shell disease', 'Transport stress'] as const;

export type CrabPlan = {
  id: string;
  box: Box;
  stockedDaysAgo: number;
  stockedWeightG: number;
  dailyGainG: number;
  /** Absent while the crab is still in its box. */
  removal?: { daysAgo: number; state: RemovalState; cause?: string };
};

export const getRowName = (box: Box) => box.code.charAt(0);

export function getWeightG(crab: CrabPlan, daysAgo: number): number {
  return Math.round(crab.stockedWeightG + crab.dailyGainG * (crab.stockedDaysAgo - daysAgo));
}

function planRemoval(box: Box, stockedDaysAgo: number, random: Random): CrabPlan['removal'] {
  const harvestDaysAgo = stockedDaysAgo - random.getInteger(21, 34);
  const failureDeathDaysAgo = BIOFILTER_FAILURE_DAYS_AGO - random.getInteger(0, 3);
  const isExposedToFailure =
    EAST_ROW_NAMES.includes(getRowName(box)) &&
    stockedDaysAgo > failureDeathDaysAgo &&
    harvestDaysAgo < failureDeathDaysAgo;

  if (isExposedToFailure && random.hasChance(0.2)) {
    return { daysAgo: failureDeathDaysAgo, state: 'dead', cause: 'Poor water' };
  }
  if (random.hasChance(0.09)) {
    const daysAgo = stockedDaysAgo - random.getInteger(1, 20);
    return { daysAgo, state: 'dead', cause: random.pickOne(DEATH_CAUSES) };
  }
  return { daysAgo: harvestDaysAgo, state: 'harvested' };
}

/** Returns the successive crabs of `box`, oldest first. An empty box waits for a delivery day. */
export function planCrabs(box: Box, random: Random): CrabPlan[] {
  const crabs: CrabPlan[] = [];
  let emptySinceDaysAgo = HISTORY_DAY_COUNT - random.getInteger(0, 24);
  while (emptySinceDaysAgo > DELIVERY_INTERVAL_DAYS) {
    const stockedDaysAgo =
      emptySinceDaysAgo - 1 - ((emptySinceDaysAgo - 1) % DELIVERY_INTERVAL_DAYS);
    const removal = planRemoval(box, stockedDaysAgo, random);
    const isRemoved = removal !== undefined && removal.daysAgo > 0;
    crabs.push({
      id: randomUUID(),
      box,
      stockedDaysAgo,
      stockedWeightG: random.getInteger(120, 220),
      dailyGainG: random.getNumber(1.2, 2.8),
      removal: isRemoved ? removal : undefined,
    });
    emptySinceDaysAgo = isRemoved ? removal.daysAgo : 0;
  }
  return crabs;
}
