import { toPercent } from './toPercent';

describe('toPercent', () => {
  it.each([
    { fraction: 280 / 412, expected: 68 },
    { fraction: 0.999, expected: 99 },
    { fraction: 1.2, expected: 100 },
    { fraction: -1, expected: 0 },
    { fraction: NaN, expected: 0 },
  ])('converts $fraction to $expected', ({ fraction, expected }) => {
    expect(toPercent(fraction)).toBe(expected);
  });
});
