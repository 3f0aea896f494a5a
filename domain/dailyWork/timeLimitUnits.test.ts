import { splitTimeLimit } from './timeLimitUnits';

it.each([
  [90, { amount: 90, unit: 'minutes' }],
  [240, { amount: 4, unit: 'hours' }],
  [2160, { amount: 36, unit: 'hours' }],
  [2880, { amount: 2, unit: 'days' }],
])('splits %i minutes without rounding', (minutes, expected) => {
  expect(splitTimeLimit(minutes)).toEqual(expected);
});
