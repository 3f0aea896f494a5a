import {
  getBucketSelection,
  getPeriodStartDate,
  hasNextPeriod,
  shiftPeriodDate,
} from './reportPeriod';

it.each([
  ['day', '2026-03-31'],
  ['month', '2026-03-01'],
  ['year', '2026-01-01'],
] as const)('starts the %s of 2026-03-31 on %s', (period, expected) => {
  expect(getPeriodStartDate({ period, date: '2026-03-31' })).toBe(expected);
});

it('shifts into a shorter month without skipping it', () => {
  expect(shiftPeriodDate({ period: 'month', date: '2026-03-31' }, -1)).toBe('2026-02-28');
});

it.each([
  ['day', true],
  ['month', false],
] as const)('reports a %s after an earlier day of this month as %s', (period, expected) => {
  expect(hasNextPeriod({ period, date: '2026-03-01' }, '2026-03-20')).toBe(expected);
});

it('maps a bucket of a year to its month', () => {
  expect(getBucketSelection('year', '2026-03')).toEqual({ period: 'month', date: '2026-03-01' });
});
