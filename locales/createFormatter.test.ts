import { createFormatter } from './createFormatter';

const formatter = createFormatter('en', 'Asia/Ho_Chi_Minh', () => new Date('2026-03-01T18:00:00Z'));

it.each([
  ['2026-03-01T17:30:00Z', 'Today 00:30'],
  ['2026-03-01T16:30:00Z', 'Yesterday 23:30'],
  ['2026-01-05T01:02:00Z', '5 Jan 08:02'],
  ['2025-12-22T02:10:00Z', '22 Dec 2025 09:10'],
])("shows %s in the farm's time zone as %s", (instant, expected) => {
  expect(formatter.formatDateTime(instant)).toBe(expected);
});

it.each([
  [-5000, '0 min'],
  [20 * 60_000, '20 min'],
  [80 * 60_000, '1 h 20 min'],
  [4 * 3_600_000, '4 h'],
  [50 * 3_600_000, '2 days'],
])('shows a duration of %d ms as %s', (durationMs, expected) => {
  expect(formatter.formatDuration(durationMs)).toBe(expected);
});

it('pads a number without grouping or rounding it', () => {
  expect([formatter.formatNumber(1250.5, 2), formatter.formatNumber(8.125, 2)]).toEqual([
    '1250.50',
    '8.125',
  ]);
});
