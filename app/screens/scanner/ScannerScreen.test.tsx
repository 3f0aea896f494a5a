import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { buildBoxPayload } from '@/domain/layout/boxPayload';
import type { PermissionState } from '@/services/device/DeviceServices';
import { createFakeApi } from '@/test/fakeApi/createFakeApi';
import { buildBox, buildCrab, buildSnapshot, FARM_ID } from '@/test/helpers/builders';
import { navigateTo, renderApp } from '@/test/helpers/renderApp';
import { createStubDevice } from '@/test/stubs/createStubDevice';

const OTHER_FARM_ID = '22222222-2222-4222-8222-222222222222';

const box = buildBox('A-003', buildCrab());
const snapshot = buildSnapshot({ boxes: [box] });
const LABEL = buildBoxPayload(FARM_ID, box.qrToken);

async function openScanner(options = {}) {
  const app = await renderApp({ snapshot, ...options });
  await navigateTo('Scanner');
  const scan = (payload: string) => act(async () => app.device.camera.emitScan(payload));
  return { ...app, scan };
}

function createDeviceWithPermission(state: PermissionState) {
  const device = createStubDevice();
  Object.assign(device.camera.permission, { state, stateAfterRequest: state });
  return device;
}

const listRouteNames = () => navigationRef.getRootState()?.routes.map(({ name }) => name);

afterEach(() => jest.restoreAllMocks());

it("opens a box's status sheet without a connection", async () => {
  const { scan } = await openScanner({ isOnline: false });

  await scan(LABEL);

  expect(await screen.findByText('Tap a status to save it')).toBeOnTheScreen();
});

it('opens one sheet when the camera reports a label ten times', async () => {
  const { device } = await openScanner();
  const { onScan } = device.camera.getProps();

  for (let count = 0; count < 10; count += 1) await act(async () => onScan(LABEL));

  expect(listRouteNames()).toEqual(['Tabs', 'Scanner', 'BoxDetail']);
  expect(device.haptics.signals).toEqual(['success']);
});

it('opens the same box again on a later scan', async () => {
  const { scan } = await openScanner();
  await scan(LABEL);
  await act(async () => navigationRef.goBack());
  const laterUptimeMs = performance.now() + 5000;
  jest.spyOn(performance, 'now').mockReturnValue(laterUptimeMs);

  await scan(LABEL);

  expect(listRouteNames()).toEqual(['Tabs', 'Scanner', 'BoxDetail']);
});

it('stops the camera while another screen covers it', async () => {
  const { device, scan } = await openScanner();

  await scan(LABEL);

  expect(device.camera.isMounted()).toBe(false);
});

it.each([
  ['Not a box code', 'https://example.com'],
  ['No access', buildBoxPayload(OTHER_FARM_ID, box.qrToken)],
  ['This box no longer exists', buildBoxPayload(FARM_ID, 'Z'.repeat(16))],
])('says "%s" and stays on the scanner', async (message, payload) => {
  const { scan } = await openScanner();

  await scan(payload);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(listRouteNames()).toEqual(['Tabs', 'Scanner']);
});

it('does not call an unknown box deleted while offline', async () => {
  const { scan } = await openScanner({ isOnline: false });

  await scan(buildBoxPayload(FARM_ID, 'Z'.repeat(16)));

  expect(await screen.findByText(/not on your phone yet/)).toBeOnTheScreen();
});

it("switches to another of the user's farms for its label", async () => {
  const otherBox = buildBox('B-001', buildCrab());
  const farm = { ...snapshot.farm, id: OTHER_FARM_ID, name: 'South Shed' };
  const api = createFakeApi([snapshot, buildSnapshot({ farm, boxes: [otherBox] })]);
  const { scan, session } = await openScanner({ api });

  await scan(buildBoxPayload(OTHER_FARM_ID, otherBox.qrToken));

  expect(await screen.findByText('Tap a status to save it')).toBeOnTheScreen();
  expect(session.farmStore.getState().state?.farm.name).toBe('South Shed');
});

it('turns the torch on', async () => {
  const { device } = await openScanner();

  fireEvent.press(screen.getByLabelText('Turn the torch on'));

  expect(device.camera.getProps().isTorchOn).toBe(true);
});

it('offers the box search when the camera is denied', async () => {
  await openScanner({ device: createDeviceWithPermission('denied') });

  fireEvent.press(await screen.findByRole('button', { name: 'Type a box code' }));

  expect(listRouteNames()).toEqual(['Tabs', 'Scanner', 'BoxSearch']);
});

it('opens the system settings when the camera cannot be asked for again', async () => {
  const { device } = await openScanner({ device: createDeviceWithPermission('blocked') });

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(device.camera.permission.openSettingsCount).toBe(1);
});

describe('a recording mode', () => {
  const emptyBox = buildBox('A-004');
  const EMPTY_LABEL = buildBoxPayload(FARM_ID, emptyBox.qrToken);

  async function openMode(name: string) {
    const app = await openScanner({ snapshot: buildSnapshot({ boxes: [box, emptyBox] }) });
    fireEvent.press(screen.getByRole('radio', { name }));
    return { ...app, listItems: () => app.session.queueStore.getState().items };
  }

  function advanceUptime(durationMs: number) {
    const uptimeMs = performance.now() + durationMs;
    jest.spyOn(performance, 'now').mockReturnValue(uptimeMs);
  }

  it('queues a feeding and keeps the camera open', async () => {
    const { scan, device, listItems } = await openMode('Feed');

    await scan(LABEL);

    await screen.findByText('1 fed');
    expect(listItems()).toMatchObject([{ payload: { type: 'feeding', crabId: box.crab?.id } }]);
    expect(device.camera.isMounted()).toBe(true);
    expect(device.haptics.signals).toEqual(['success']);
  });

  it('records nothing while its options are being edited', async () => {
    const { scan, listItems } = await openMode('Stock');
    fireEvent.press(screen.getByText('Change'));

    await scan(EMPTY_LABEL);

    expect(listItems()).toEqual([]);
  });

  it('records a box whose code is typed', async () => {
    const { listItems } = await openMode('Stock');
    fireEvent.press(screen.getByLabelText('Type a box code'));

    fireEvent.press(await screen.findByRole('button', { name: 'A-004, Empty' }));

    await screen.findByText('A-004 stocked');
    expect(listItems()).toMatchObject([{ kind: 'stocking', payload: { boxId: 'A-004' } }]);
  });

  it('stocks with the lot that was set', async () => {
    const { scan, listItems } = await openMode('Stock');
    fireEvent.press(screen.getByText('Change'));
    fireEvent.changeText(await screen.findByLabelText('Lot'), 'Lot 7');
    fireEvent.press(screen.getByText('Done'));
    await screen.findByText('Lot 7');

    await scan(EMPTY_LABEL);

    await screen.findByText('A-004 stocked');
    expect(listItems()).toMatchObject([{ payload: { boxId: 'A-004', lot: 'Lot 7' } }]);
  });

  it('applies when the camera keeps the handler that it started with', async () => {
    const { device } = await openScanner();
    const { onScan } = device.camera.getProps();
    fireEvent.press(screen.getByRole('radio', { name: 'Feed' }));

    await act(async () => onScan(LABEL));

    expect(await screen.findByText('A-003 fed')).toBeOnTheScreen();
  });

  it('keeps Undo on screen when the label comes back into view', async () => {
    const { scan, listItems } = await openMode('Moult check');
    await scan(LABEL);
    await screen.findByText('A-003 checked');
    advanceUptime(2500);

    await scan(LABEL);

    expect(screen.getByText('Undo')).toBeOnTheScreen();
    expect(listItems()).toHaveLength(1);
  });

  it('ignores a later scan of the same box', async () => {
    const { scan } = await openMode('Moult check');
    await scan(LABEL);
    await screen.findByText('A-003 checked');
    advanceUptime(60_000);

    await scan(LABEL);

    await screen.findByText('A-003 was already scanned');
    expect(screen.getByText('1 checked')).toBeOnTheScreen();
  });

  it('deletes the unsent item on Undo', async () => {
    const { scan, api, listItems } = await openMode('Stock');
    await scan(EMPTY_LABEL);

    fireEvent.press(await screen.findByText('Undo'));

    await screen.findByText('Scan of A-004 undone');
    expect([...listItems(), ...api.storedItems]).toEqual([]);
  });

  it('records the box again after an undo', async () => {
    const { scan, listItems } = await openMode('Feed');
    await scan(LABEL);
    fireEvent.press(await screen.findByText('Undo'));
    await screen.findByText('Scan of A-003 undone');
    advanceUptime(2500);

    await scan(LABEL);

    await screen.findByText('A-003 fed');
    expect(listItems()).toHaveLength(1);
  });

  it.each([
    ['Feed', 'A-004 is empty', EMPTY_LABEL],
    ['Stock', 'A-003 is already occupied', LABEL],
  ])('in %s mode, says "%s"', async (mode, message, label) => {
    const { scan, listItems } = await openMode(mode);

    await scan(label);

    await screen.findByText(message);
    expect(listItems()).toEqual([]);
  });
});
