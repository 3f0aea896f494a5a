import {
  buildBox,
  buildCrab,
  buildLatestReading,
  buildState,
  buildWorkerSnapshot,
} from '@/test/helpers/builders';

import { findSetupStep } from './findSetupStep';

const EMPTY_BOXES = [buildBox('A-001')];
const STOCKED_BOXES = [buildBox('A-001', buildCrab())];

describe('findSetupStep', () => {
  it('starts with labels once there are boxes', () => {
    expect(findSetupStep(buildState({ boxes: EMPTY_BOXES }), [])).toBe('labels');
  });

  it('skips a closed step', () => {
    expect(findSetupStep(buildState({ boxes: EMPTY_BOXES }), ['labels'])).toBe('stocking');
  });

  it('asks for a reading once a crab is stocked', () => {
    expect(findSetupStep(buildState({ boxes: STOCKED_BOXES }), [])).toBe('reading');
  });

  it('returns nothing for a farm with a crab and a reading', () => {
    const state = buildState({ boxes: STOCKED_BOXES, latestReadings: [buildLatestReading()] });

    expect(findSetupStep(state, [])).toBeUndefined();
  });

  it('returns nothing for a worker', () => {
    const state = buildState(buildWorkerSnapshot({ boxes: EMPTY_BOXES }));

    expect(findSetupStep(state, [])).toBeUndefined();
  });
});
