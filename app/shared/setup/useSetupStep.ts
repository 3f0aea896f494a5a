import { useFarm } from '@/context/FarmProvider';
import { useFarmValue } from '@/context/useFarmValue';
import { findSetupStep, type SetupStep } from '@/domain/layout/findSetupStep';

/** Returns a new owner's next step, and a function that marks a step as done or skipped. */
export function useSetupStep() {
  const state = useFarm();
  const stored = useFarmValue<SetupStep[]>('closedSetupSteps', []);

  function closeStep(step: SetupStep) {
    if (!stored.value.includes(step)) stored.setValue([...stored.value, step]);
  }

  return {
    step: stored.isLoading ? undefined : findSetupStep(state, stored.value),
    isLoading: stored.isLoading,
    closeStep,
  };
}
