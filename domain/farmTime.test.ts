import { getDayStartMs } from './farmTime';

it.each([
  ['2026-03-09', 'Asia/Ho_Chi_Minh', '2026-03-08T17:00:00.000Z'],
  ['2026-09-06', 'America/Santiago', '2026-09-06T04:00:00.000Z'],
])('starts %s in %s at %s', (date, timeZone, expected) => {
  expect(new Date(getDayStartMs(date, timeZone)).toISOString()).toBe(expected);
});
