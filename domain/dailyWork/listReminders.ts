import { MINUTE_MS } from '@/domain/farmTime';
import type { CrabStatus } from '@/types/api';

import { getTimeLimitMs, type StatusGroup } from './summarizeCrabs';

/** iOS keeps at most 64 scheduled notifications for an app. */
const MAX_REMINDER_COUNT = 64;
const MAX_LEAD_TIME_MS = 15 * MINUTE_MS;

/** Times are in the server's clock. `deadlineMs` is the earliest of the boxes' deadlines. */
export type Reminder = {
  status: CrabStatus;
  triggerMs: number;
  deadlineMs: number;
  boxCodes: string[];
};

/** Lists the earliest reminders that are still to come. */
export function listReminders(deadlineGroups: StatusGroup[], now: Date): Reminder[] {
  return deadlineGroups
    .flatMap(groupDeadlines)
    .filter(({ triggerMs }) => triggerMs > now.getTime())
    .sort((left, right) => left.triggerMs - right.triggerMs)
    .slice(0, MAX_REMINDER_COUNT);
}

/** A reminder precedes a deadline by the lead time, and covers those within that time after it. */
function groupDeadlines({ status, boxes }: StatusGroup): Reminder[] {
  const leadTimeMs = Math.min(getTimeLimitMs(status) / 4, MAX_LEAD_TIME_MS);
  const reminders: Reminder[] = [];
  for (const { box, timeMs: deadlineMs } of boxes) {
    const previous = reminders.at(-1);
    if (previous && deadlineMs - previous.deadlineMs <= leadTimeMs) {
      previous.boxCodes.push(box.code);
    } else {
      const triggerMs = deadlineMs - leadTimeMs;
      reminders.push({ status, triggerMs, deadlineMs, boxCodes: [box.code] });
    }
  }
  return reminders;
}
