import { countStockedBoxes, listActive } from '@/domain/farmState';
import type { FarmState } from '@/types/farm';

export type SetupStep = 'labels' | 'stocking' | 'reading';

/** Returns the next thing that the owner of a new farm has to do, once the farm has boxes. */
export function findSetupStep(state: FarmState, closedSteps: SetupStep[]): SetupStep | undefined {
  if (state.farm.role !== 'owner' || state.boxesById.size === 0) return undefined;

  const steps: SetupStep[] = [];
  if (countStockedBoxes(state) === 0) steps.push('labels', 'stocking');
  if (state.latestReadings.length === 0 && listActive(state.parameters).length > 0) {
    steps.push('reading');
  }
  return steps.find((step) => !closedSteps.includes(step));
}
