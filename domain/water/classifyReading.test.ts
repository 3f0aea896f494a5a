import { classifyReading, findAdvice } from './classifyReading';

const LIMITS = { targetLow: 7.9, targetHigh: 8.2, warningLow: 7.87, warningHigh: 8.23 };

describe('classifyReading', () => {
  it.each([
    [7.869, 'outOfRange'],
    [7.87, 'warning'],
    [7.899, 'warning'],
    [7.9, 'inRange'],
    [8.2, 'inRange'],
    [8.201, 'warning'],
    [8.23, 'warning'],
    [8.231, 'outOfRange'],
  ])('classifies %d against 7.9-8.2 as %s', (value, expected) => {
    expect(classifyReading(value, LIMITS)).toBe(expected);
  });

  it('ignores float error in a limit', () => {
    const warningHigh = 8.2 + (8.2 - 7.9) * 0.1;

    expect(classifyReading(8.23, { ...LIMITS, warningHigh })).toBe('warning');
  });

  it('has no lower edge when only targetHigh is set', () => {
    expect(classifyReading(0, { targetHigh: 1, warningHigh: 1.1 })).toBe('inRange');
  });

  it('treats a target of 0 as a target', () => {
    expect(classifyReading(0.01, { targetHigh: 0, warningHigh: 0 })).toBe('outOfRange');
  });

  it('returns noTarget without targets', () => {
    expect(classifyReading(1000, {})).toBe('noTarget');
  });
});

describe('findAdvice', () => {
  const parameter = { ...LIMITS, adviceLow: 'Raise it', adviceHigh: 'Lower it' };

  it.each([
    [7.88, 'Raise it'],
    [8, undefined],
    [9, 'Lower it'],
  ])('returns for %d the advice %s', (value, expected) => {
    expect(findAdvice(value, parameter)).toBe(expected);
  });
});
