import { StorageError } from '@/domain/StorageError';
import type { Session } from '@/services/session/createSession';
import { buildItemError } from '@/test/fakeApi/createFakeTransport';
import { buildBox, buildCrab, buildSnapshot } from '@/test/helpers/builders';
import {
  draftFeeding,
  draftReading,
  draftStatusChange,
  startStockedPhone,
} from '@/test/helpers/drafts';
import { getSession } from '@/test/helpers/startPhone';
import { waitUntil } from '@/test/helpers/waitUntil';

const getCrab = (session: Session, boxId = 'A-001') =>
  session.farmStore.getState().state?.boxesById.get(boxId)?.crab;

it('shows a status change before the server has answered', async () => {
  const { api, session } = await startStockedPhone();
  api.delay('/status-events');

  await session.saveItems([draftStatusChange('sick')]);

  expect(getCrab(session)?.statusId).toBe('sick');
});

it('never shows the previous status while a change is synced', async () => {
  const { session } = await startStockedPhone();
  const shownStatusIds = new Set();
  session.farmStore.subscribe(() => shownStatusIds.add(getCrab(session)?.statusId));

  await session.saveItems([draftStatusChange('sick')]);
  await waitUntil(session.queueStore, ({ items }) => items.length === 0);

  expect([...shownStatusIds]).toEqual(['sick']);
});

it('times a status change after the status that it replaces', async () => {
  const statusAt = new Date(Date.now() + 120_000).toISOString();
  const boxes = [buildBox('A-001', buildCrab({ id: 'crab-1', statusAt }))];
  const { session } = await startStockedPhone({ snapshot: buildSnapshot({ boxes }) });

  const [item] = await session.saveItems([draftStatusChange('sick')]);

  expect(Date.parse(item!.payload.at)).toBeGreaterThan(Date.parse(statusAt));
});

it.each([true, false])(
  'sets createdOffline to %s from the connection at the save',
  async (isOffline) => {
    const { session, setOnline } = await startStockedPhone();
    setOnline(!isOffline);

    const [item] = await session.saveItems([draftReading(8)]);

    expect(item?.payload).toMatchObject({ createdOffline: isOffline });
  },
);

it('queues nothing and rejects when the disk is full', async () => {
  const { device, session } = await startStockedPhone();
  await (await device.openDatabase()).execAsync('PRAGMA max_page_count = 1');
  const drafts = Array.from({ length: 50 }, () => draftFeeding({ text: 'x'.repeat(2000) }));

  await expect(session.saveItems(drafts)).rejects.toThrow(StorageError);

  expect(session.queueStore.getState().items).toEqual([]);
});

it('saves again once the disk has space', async () => {
  const { api, device, session } = await startStockedPhone();
  const connection = await device.openDatabase();
  const drafts = Array.from({ length: 50 }, () => draftFeeding({ text: 'x'.repeat(2000) }));
  await connection.execAsync('PRAGMA max_page_count = 1');
  await session.saveItems(drafts).catch(() => undefined);

  await connection.execAsync('PRAGMA max_page_count = 100000');
  await session.saveItems(drafts);
  await session.syncNow();

  expect(api.storedItems).toHaveLength(50);
});

it('keeps typed text unchanged across a restart', async () => {
  const phone = await startStockedPhone();
  const text = 'Bể 1, "Đông" \\ \n <b>🦀</b>';
  phone.setOnline(false);

  await phone.session.saveItems([draftFeeding({ text })]);
  const restartedSession = getSession(await phone.restart());

  expect(restartedSession.queueStore.getState().items).toMatchObject([{ payload: { text } }]);
});

describe('undo', () => {
  it('deletes an item within its undo window without sending it', async () => {
    const { api, session } = await startStockedPhone();
    const [item] = await session.saveItems([draftFeeding()], { undoWindowMs: 60_000 });
    await session.syncNow();

    const isUndone = await session.undoItems([item!.payload.id]);
    await session.syncNow();

    expect(isUndone).toBe(true);
    expect(api.storedItems).toEqual([]);
  });

  it('is refused for an item that may have been sent', async () => {
    const { api, session } = await startStockedPhone();
    api.delay('/activities');
    const [item] = await session.saveItems([draftFeeding()], { undoWindowMs: 0 });

    expect(await session.undoItems([item!.payload.id])).toBe(false);
  });

  it('sends an item once its undo window has ended', async () => {
    const { api, session } = await startStockedPhone();

    await session.saveItems([draftFeeding()], { undoWindowMs: 50 });
    await waitUntil(session.queueStore, ({ items }) => items.length === 0);

    expect(api.storedItems).toHaveLength(1);
  });
});

it('moves dependent entries with a stocking that is corrected to another box', async () => {
  const boxes = [buildBox('A-001'), buildBox('A-002')];
  const { api, session, setOnline } = await startStockedPhone({
    snapshot: buildSnapshot({ boxes }),
  });
  setOnline(false);
  const [stocking] = await session.saveItems([
    { kind: 'stocking', boxId: 'A-001', payload: { boxId: 'A-001' } },
  ]);
  const [change] = await session.saveItems([
    {
      kind: 'statusEvent',
      boxId: 'A-001',
      payload: { crabId: stocking!.payload.id, statusId: 'sick' },
    },
  ]);

  api.fail('/crabs', buildItemError(stocking!, 'boxId', 'box_occupied'));
  api.fail('/status-events', buildItemError(change!, 'crabId', 'not_found'));
  setOnline(true);
  await session.syncNow();

  await session.correctItem(stocking!, {
    kind: 'stocking',
    boxId: 'A-002',
    payload: { ...stocking!.payload, boxId: 'A-002' },
  });
  await session.syncNow();

  expect(getCrab(session, 'A-002')).toMatchObject({ id: stocking!.payload.id, statusId: 'sick' });
  expect(session.queueStore.getState().items).toEqual([]);
});
