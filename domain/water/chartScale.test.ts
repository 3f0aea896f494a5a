import { computeValueRange, findTargetRange } from './chartScale';

it('includes both targets in the value range', () => {
  const actual = computeValueRange([20], { targetLow: 15, targetHigh: 25 });

  expect(actual.min).toBeLessThan(15);
  expect(actual.max).toBeGreaterThan(25);
});

it('gives constant values a range of non-zero length', () => {
  expect(computeValueRange([0, 0], {})).toEqual({ min: 0, max: 1 });
});

it('extends a single target to the end of the range', () => {
  expect(findTargetRange({ min: 0, max: 2 }, { targetHigh: 1 })).toEqual({ min: 0, max: 1 });
});
