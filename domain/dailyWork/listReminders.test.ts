import { MINUTE_MS } from '@/domain/farmTime';
import { buildRowBoxes, buildSnapshot } from '@/test/helpers/builders';

import { listReminders } from './listReminders';

const status = buildSnapshot().statuses.find(({ id }) => id === 'soft');

/** Deadlines and the returned trigger times are in minutes from now. */
function listTriggers(deadlines: number[]) {
  const boxes = buildRowBoxes('A', deadlines.length).map((box, index) => ({
    box,
    timeMs: deadlines[index]! * MINUTE_MS,
  }));
  return listReminders([{ status: status!, boxes }], new Date(0)).map(({ triggerMs, boxCodes }) => [
    triggerMs / MINUTE_MS,
    ...boxCodes,
  ]);
}

it('groups deadlines that are at most 15 minutes apart', () => {
  expect(listTriggers([60, 75, 76])).toEqual([
    [45, 'A-001', 'A-002'],
    [61, 'A-003'],
  ]);
});

it('omits a reminder whose time has passed', () => {
  expect(listTriggers([-30, 10])).toEqual([]);
});

it('keeps the earliest 64 reminders', () => {
  const actual = listTriggers(Array.from({ length: 100 }, (_, index) => (index + 1) * 60));

  expect(actual).toHaveLength(64);
  expect(actual.at(-1)).toContain('A-064');
});
