import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { buildTimeLimitAlertId } from '@/domain/dailyWork/listAlerts';
import { HOUR_MS, MINUTE_MS } from '@/domain/farmTime';
import {
  buildBox,
  buildCrab,
  buildLatestReading,
  buildRowBoxes,
  buildSnapshot,
  FARM_ID,
} from '@/test/helpers/builders';
import { fillField, pressButton } from '@/test/helpers/controls';
import { navigateTo, renderApp } from '@/test/helpers/renderApp';
import { createStubDevice } from '@/test/stubs/createStubDevice';
import type { Box } from '@/types/api';

const getPastTime = (minutes: number) => new Date(Date.now() - minutes * MINUTE_MS).toISOString();

const buildSoftBox = (code: string, ageMinutes: number) =>
  buildBox(code, buildCrab({ statusId: 'soft', statusAt: getPastTime(ageMinutes) }));

const buildFarm = (boxes: Box[]) =>
  buildSnapshot({ boxes, latestReadings: [buildLatestReading({ at: getPastTime(5) })] });

const openToday = () => navigateTo('Tabs', { screen: 'Today' });

async function renderWithReminders(boxes: Box[]) {
  const device = createStubDevice();
  device.notifications.permission.state = 'granted';
  const app = await renderApp({ snapshot: buildFarm(boxes), device });
  await waitFor(() => expect(device.notifications.scheduled).toHaveLength(1));
  return { ...app, notifications: device.notifications };
}

afterEach(() => jest.restoreAllMocks());

it('opens without a request at 5,000 boxes', async () => {
  const boxes = Array.from({ length: 25 }, (_, index) =>
    buildRowBoxes(`R${index}`, 200, () => buildCrab()),
  ).flat();
  const { api } = await renderApp({ snapshot: buildFarm(boxes) });
  const expected = api.requests.length;

  await openToday();

  expect(await screen.findByText('0 of 5000 crabs')).toBeOnTheScreen();
  expect(api.requests).toHaveLength(expected);
});

it('says that all is clear when there is no alert', async () => {
  await renderApp({ snapshot: buildFarm([buildBox('A-001', buildCrab())]) });

  await openToday();

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

it('opens the boxes behind a time limit', async () => {
  await renderApp({ snapshot: buildFarm([buildSoftBox('A-001', 150)]), isOnline: false });
  await openToday();

  fireEvent.press(await screen.findByText('Soft shell: 1 crab due'));

  expect(await screen.findByText('Row A · position 1')).toBeOnTheScreen();
});

it('keeps the note of a moult check when another phone clears the alert', async () => {
  const crab = buildCrab({ statusId: 'moulting', statusAt: getPastTime(300) });
  const { api, session } = await renderApp({ snapshot: buildFarm([buildBox('A-001', crab)]) });
  await navigateTo('AlertBoxes', { alertId: buildTimeLimitAlertId('moulting') });
  await pressButton(/1 crab/);
  await fillField('Note', 'Shell has split');

  await act(async () => {
    api.updateSnapshot({ boxes: [buildBox('A-001', { ...crab, lastCheckedAt: getPastTime(0) })] });
    await session.syncNow();
  });

  await screen.findByText('All clear', { includeHiddenElements: true });
  expect(screen.getByDisplayValue('Shell has split')).toBeOnTheScreen();
});

describe('reminders', () => {
  it('asks for the permission only from the card', async () => {
    const { device } = await renderApp({ snapshot: buildFarm([buildSoftBox('A-001', 10)]) });
    await openToday();
    expect(device.notifications.permission.requestCount).toBe(0);

    fireEvent.press(await screen.findByText('Turn on reminders'));

    await waitFor(() => expect(device.notifications.scheduled).toHaveLength(1));
  });

  it("triggers in the phone's clock when it differs from the server's", async () => {
    const box = buildSoftBox('A-001', 10);
    const { notifications, services, device } = await renderWithReminders([box]);

    await services.clock.calibrate(new Date(Date.now() + HOUR_MS).toISOString());
    await act(async () => {
      jest.spyOn(services.clock, 'calibrate').mockResolvedValue();
      device.emitForeground();
    });

    const expected = Date.parse(box.crab!.statusAt) + 105 * MINUTE_MS - HOUR_MS;
    await waitFor(() => expect(notifications.scheduled[0]?.triggerAt.getTime()).toBe(expected));
  });

  it('does not reschedule for a change that moves no deadline', async () => {
    const box = buildSoftBox('A-001', 10);
    const { notifications, session } = await renderWithReminders([box]);
    const replaceScheduled = jest.spyOn(notifications, 'replaceScheduled');
    const payload = { crabId: box.crab!.id, type: 'feeding' } as const;

    await act(async () => {
      await session.saveItems([{ kind: 'activity', boxId: box.id, payload }]);
      await session.syncNow();
    });

    expect(replaceScheduled).not.toHaveBeenCalled();
  });

  it('opens the boxes on a tap', async () => {
    const { notifications } = await renderWithReminders([buildSoftBox('A-001', 90)]);

    await act(async () => notifications.emitTap(notifications.scheduled[0]!.id));

    expect(navigationRef.getCurrentRoute()?.name).toBe('AlertBoxes');
    expect(await screen.findByText('Soft shell: 1 crab due')).toBeOnTheScreen();
  });

  it('clears them at sign-out', async () => {
    const { notifications, services } = await renderWithReminders([buildSoftBox('A-001', 10)]);

    await act(() => services.authentication.signOut());

    expect(notifications.scheduled).toEqual([]);
  });

  it('clears them when the farm closes', async () => {
    const { notifications, session } = await renderWithReminders([buildSoftBox('A-001', 10)]);

    await act(() => session.forgetFarm(FARM_ID));

    expect(notifications.scheduled).toEqual([]);
  });

  it('keeps them when the app closes', async () => {
    const { notifications } = await renderWithReminders([buildSoftBox('A-001', 10)]);

    screen.unmount();

    expect(notifications.scheduled).toHaveLength(1);
  });
});
