import { randomUUID } from 'node:crypto';

import { differenceInMinutes, format } from 'date-fns';

import { getData } from '../backend/apiClient';
import { getRowName, type CrabPlan } from './planCrabs';
import { getRationG, type SeedContext } from './seedCrabHistory';

const OUTBREAK_BOX_CODES = ['013', '014', '015', '023', '024', '025', '026', '034', '035'].map(
  (boxNumber) => `C-${boxNumber}`,
);
const FED_ROW_NAMES = ['A', 'B', 'C', 'D'];

// The default limits are 120 minutes as Soft shell, and 240 minutes unchecked while Moulting.
const SOFT_SHELL_MINUTES_AGO = [10, 25, 40, 55, 70, 100, 110, 150];
const MOULT_CHECK_MINUTES_AGO = [30, 35, 40, 45, 50, 55, 60, 65, 70, 75, 80, 85, 90, 95, 215, 290];

async function seedOutbreak(crabs: CrabPlan[], { owner, worker, calendar }: SeedContext) {
  const sick = await owner.getStatus('Sick');
  const issues = crabs.map((crab, index) => {
    const daysAgo = 1 + (index % 3);
    return {
      id: randomUUID(),
      crabId: crab.id,
      at: calendar.getTime(daysAgo, 13.5),
      startedAt: format(calendar.getDate(daysAgo, 13.5), 'yyyy-MM-dd'),
      ...(index % 3 === 2
        ? { title: 'Dark spots on the carapace', symptom: 'Shell spots', severity: 'high' as const }
        : { title: 'Leaves its feed', symptom: 'Not eating', severity: 'medium' as const }),
    };
  });
  const statusEvents = issues.map(({ crabId, at }) => ({ crabId, at, statusId: sick.id }));
  const treatments = issues.map(({ id, severity }) => ({
    issueId: id,
    at: calendar.getTime(1, 15),
    ...(severity === 'high'
      ? { action: 'Freshwater bath', dose: '5 minutes' }
      : { action: 'Flushed the box and removed old feed' }),
  }));
  await worker.sendItems('/status-events', statusEvents);
  await worker.sendItems('/issues', issues);
  await owner.sendItems('/treatments', treatments);
}

async function seedResolvedIssues(crabs: CrabPlan[], { worker, calendar }: SeedContext) {
  const getDay = (daysAgo: number) => format(calendar.getDate(daysAgo, 12), 'yyyy-MM-dd');
  const issueIds = await worker.sendItems(
    '/issues',
    crabs.map((crab) => ({
      crabId: crab.id,
      at: calendar.getTime(9, 13),
      startedAt: getDay(9),
      title: 'Algae on the shell',
      symptom: 'Fouled shell',
      severity: 'low',
    })),
  );
  await worker.sendItems(
    '/treatments',
    issueIds.map((issueId) => ({ issueId, at: calendar.getTime(9, 14), action: 'Brushed clean' })),
  );
  await worker.sendItems(
    '/issue-state-changes',
    issueIds.map((issueId) => ({
      issueId,
      at: calendar.getTime(6, 13),
      state: 'resolved',
      resolvedAt: getDay(6),
    })),
  );
}

async function seedMoults(crabs: CrabPlan[], { worker, calendar }: SeedContext) {
  const moulting = await worker.getStatus('Moulting');
  const softShell = await worker.getStatus('Soft shell');
  const pairWithTimes = (startIndex: number, minutesAgoList: number[]) =>
    minutesAgoList.flatMap((minutesAgo, index) => {
      const crab = crabs[startIndex + index];
      return crab ? { crabId: crab.id, at: calendar.getRecentTime(minutesAgo) } : [];
    });
  const softShells = pairWithTimes(0, SOFT_SHELL_MINUTES_AGO);
  const moultChecks = pairWithTimes(softShells.length, MOULT_CHECK_MINUTES_AGO);

  await worker.sendItems('/status-events', [
    ...[...softShells, ...moultChecks].map(({ crabId }) => ({
      crabId,
      statusId: moulting.id,
      at: calendar.getTime(1, 13.5),
      note: 'Shell lifting at the back',
    })),
    ...softShells.map((event) => ({ ...event, statusId: softShell.id })),
  ]);
  await worker.sendItems(
    '/activities',
    moultChecks.map((check) => ({ ...check, type: 'moult_check' })),
  );
}

/** Leaves today's feeding round unfinished, part of the way along row E. */
async function seedFeedingRound(crabs: CrabPlan[], { worker, calendar }: SeedContext) {
  const minutesSinceMidnight = differenceInMinutes(calendar.now, calendar.getDate(0, 0));
  const at = calendar.getRecentTime(Math.min(45, minutesSinceMidnight));
  const fedCrabs = crabs.filter(
    ({ box }) =>
      FED_ROW_NAMES.includes(getRowName(box)) || (getRowName(box) === 'E' && box.position <= 25),
  );
  await worker.sendItems(
    '/activities',
    fedCrabs.map((crab) => ({ crabId: crab.id, type: 'feeding', value: getRationG(crab), at })),
  );
}

async function seedTransfers(crabs: CrabPlan[], { worker, calendar }: SeedContext) {
  const emptyBoxes = (await worker.getSnapshot()).boxes.filter((box) => box.crab === null);
  const at = calendar.getRecentTime(20);
  const transfers = crabs.flatMap((crab, index) => {
    const toBoxId = emptyBoxes[index]?.id;
    const note = 'The drain of its box is blocked';
    return toBoxId ? { crabId: crab.id, toBoxId, newCrabId: randomUUID(), at, note } : [];
  });
  await worker.sendItems('/crab-transfers', transfers);
}

async function seedMotionlessCrabs(crabs: CrabPlan[], { owner, worker, calendar }: SeedContext) {
  const body = { name: 'Not moving', colour: '#6F7BA0', countsAlive: false };
  const status = await getData(
    owner.api.POST('/farms/{farmId}/statuses', { params: owner.params, body }),
  );
  await worker.sendItems(
    '/status-events',
    crabs.map(({ id }) => ({ crabId: id, statusId: status.id, at: calendar.getRecentTime(35) })),
  );
}

/** Gives the active crabs the statuses, issues and rounds of a working day. */
export async function seedCurrentState(crabs: CrabPlan[], context: SeedContext) {
  const sickCrabs = crabs.filter(({ box }) => OUTBREAK_BOX_CODES.includes(box.code));
  const matureCrabs = crabs.filter(
    (crab) => crab.stockedDaysAgo >= 16 && !sickCrabs.includes(crab),
  );
  // Taking every nth crab spreads each group over the rows.
  const selectGroup = (groupIndex: number) =>
    matureCrabs.filter((_, index) => index % 7 === groupIndex);
  const moultingCrabs = selectGroup(0).toSorted(
    (left, right) => left.stockedWeightG - right.stockedWeightG,
  );

  await seedResolvedIssues(selectGroup(1).slice(0, 4), context);
  await seedOutbreak(sickCrabs, context);
  await seedMoults(moultingCrabs, context);
  await seedFeedingRound(crabs, context);
  await seedMotionlessCrabs(selectGroup(3).slice(-2), context);
  await seedTransfers(selectGroup(2).slice(0, 3), context);
}
