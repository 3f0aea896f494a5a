import { isPending } from '@/domain/queue/queueItems';
import type { Session } from '@/services/session/createSession';
import { FakeApiError } from '@/test/fakeApi/createFakeTransport';
import { buildBox, buildCrab, FARM_ID } from '@/test/helpers/builders';
import { draftReading, startStockedPhone } from '@/test/helpers/drafts';
import { getSession } from '@/test/helpers/startPhone';
import { waitUntil } from '@/test/helpers/waitUntil';
import type { StubDevice } from '@/test/stubs/createStubDevice';
import type { Box } from '@/types/api';

const getState = (session: Session) => session.farmStore.getState().state;

async function countChangedRows(device: StubDevice): Promise<number> {
  const connection = await device.openDatabase();
  const [row] = await connection.getAllAsync<{ count: number }>(
    'SELECT total_changes() AS count',
    [],
  );
  return row!.count;
}

it('opens the last farm after a restart without a connection', async () => {
  const phone = await startStockedPhone();
  phone.setOnline(false);

  const session = getSession(await phone.restart());

  expect([...getState(session)!.boxesById.keys()].sort()).toEqual(['A-001', 'A-002']);
});

it("shows another phone's change when the WebSocket announces it", async () => {
  const { api, session } = await startStockedPhone();

  api.updateSnapshot({ boxes: [buildBox('A-002', buildCrab({ id: 'crab-2' }))] });
  await waitUntil(session.farmStore, ({ state }) => state?.revision === 2);

  expect(getState(session)!.boxesById.get('A-002')?.crab?.id).toBe('crab-2');
});

it('removes a deleted box from the stored cache', async () => {
  const phone = await startStockedPhone();
  phone.api.updateSnapshot({ boxes: [], deletedBoxIds: ['A-002'] });
  await phone.session.syncNow();
  phone.setOnline(false);

  const session = getSession(await phone.restart());

  expect([...getState(session)!.boxesById.keys()]).toEqual(['A-001']);
});

it('writes only the changed box of a delta', async () => {
  const { api, device, session } = await startStockedPhone();
  const countDeltaRows = async (boxes: Box[]) => {
    const initialCount = await countChangedRows(device);
    const revision = api.updateSnapshot({ boxes });
    await waitUntil(session.farmStore, ({ state }) => state?.revision === revision);
    return (await countChangedRows(device)) - initialCount;
  };

  const emptyDeltaRowCount = await countDeltaRows([]);
  const oneBoxRowCount = await countDeltaRows([buildBox('A-002', buildCrab())]);

  expect(oneBoxRowCount - emptyDeltaRowCount).toBe(1);
});

it('keeps the cache when a Wi-Fi login page answers', async () => {
  const { api, session } = await startStockedPhone();
  api.fail('/farms/{farmId}/snapshot', 'login_page');

  await session.syncNow();

  expect(getState(session)!.boxesById.size).toBe(2);
  expect(session.connectionStore.getState().isOffline).toBe(true);
});

it("deletes a farm's data from the phone when the membership ends", async () => {
  const { api, device, session } = await startStockedPhone();
  await session.getFarmValues(FARM_ID).save('note', 'cached');

  api.removeMembership();
  await session.syncNow();

  const rows = await (
    await device.openDatabase()
  ).getAllAsync(
    `SELECT farm_id FROM cached_boxes UNION SELECT farm_id FROM cached_farms
     UNION SELECT farm_id FROM stored_values WHERE farm_id <> ''`,
    [],
  );
  expect(getState(session)).toBeUndefined();
  expect(rows).toEqual([]);
});

describe("after the server's database is restored from a backup", () => {
  const restoredFields = { epoch: 'epoch-2', revision: 0, boxes: [buildBox('A-002')] };

  it('replaces the cached boxes', async () => {
    const { api, session } = await startStockedPhone();

    api.updateSnapshot(restoredFields);
    await session.syncNow();

    expect([...getState(session)!.boxesById.keys()]).toEqual(['A-002']);
  });

  it('keeps pending items', async () => {
    const { api, session } = await startStockedPhone();
    api.fail('/readings', 'unavailable', Infinity);
    await session.saveItems([draftReading(8)]);

    api.updateSnapshot(restoredFields);
    await session.syncNow();

    expect(session.queueStore.getState().items.filter(isPending)).toHaveLength(1);
  });

  it('sends an acknowledged item again that no snapshot had confirmed', async () => {
    const { api, session } = await startStockedPhone();
    api.fail('/farms/{farmId}/snapshot', 'unavailable', Infinity);
    await session.saveItems([draftReading(8)]);
    await session.syncNow();

    api.updateSnapshot(restoredFields);
    api.fail('/farms/{farmId}/snapshot', 'unavailable', 0);
    await session.syncNow();
    await waitUntil(session.queueStore, ({ items }) => items.length === 0);

    expect(api.listRequests('/readings')).toHaveLength(2);
  });
});

it('shows every box of a rejoined farm whose delta arrived after it was left', async () => {
  const { api, session } = await startStockedPhone();
  const snapshot = api.getSnapshot();
  api.handle('get', '/farms/{farmId}/snapshot', async ({ query }) => {
    if (query?.sinceRevision === undefined) return snapshot;
    await session.forgetFarm(FARM_ID);
    return { ...snapshot, isFull: false, boxes: [] };
  });
  await session.syncNow();

  await session.openFarm(FARM_ID);

  expect([...getState(session)!.boxesById.keys()].sort()).toEqual(['A-001', 'A-002']);
});

it('repeats a failed refresh in a pass that has nothing to send', async () => {
  const { api, session } = await startStockedPhone();
  api.handle('get', '/farms/{farmId}/snapshot', async () => {
    api.handle('get', '/farms/{farmId}/snapshot', () => ({ ...api.getSnapshot(), revision: 9 }));
    await session.saveItems([draftReading(8)], { undoWindowMs: 60_000 });
    throw new FakeApiError('unavailable');
  });

  await session.syncNow();
  await waitUntil(session.syncStore, ({ error }) => error === undefined);

  expect(getState(session)!.revision).toBe(9);
});

it('updates the visible state only at the save and the delta of an item', async () => {
  const { session } = await startStockedPhone();
  const listener = jest.fn();
  session.farmStore.subscribe(listener);

  await session.saveItems([draftReading(8)]);
  await session.syncNow();

  expect(listener).toHaveBeenCalledTimes(2);
});
