import { createSincePredicate, getDayStartMs } from './farmTime';

it.each([
  ['2026-03-09', 'Asia/Ho_Chi_Minh', '2026-03-08T17:00:00.000Z'],
  ['2026-09-06', 'America/Santiago', '2026-09-06T04:00:00.000Z'],
])('starts %s in %s at %s', (date, timeZone, expected) => {
  expect(new Date(getDayStartMs(date, timeZone)).toISOString()).toBe(expected);
});

it.each([
  ['2026-06-14T16:59:59.999999Z', false],
  ['2026-06-14T17:00:00Z', true],
  ['2026-06-14T17:00:00.000Z', true],
  [undefined, false],
])('compares %s with a start of 17:00 UTC', (time, expected) => {
  const isSince = createSincePredicate(Date.parse('2026-06-14T17:00:00Z'));

  expect(isSince(time)).toBe(expected);
});
