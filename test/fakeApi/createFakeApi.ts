import { randomUUID } from 'node:crypto';

import { applyPendingItems } from '@/domain/queue/applyPendingItems';
import { ITEM_ROUTES } from '@/services/api/routes';
import type { OpenSocket, SocketListeners } from '@/services/sync/createLiveUpdates';
import { buildQueueItem, buildSnapshot, buildState, FARM_ID } from '@/test/helpers/builders';
import type { Snapshot } from '@/types/api';
import type { Item, ItemKind } from '@/types/queue';

import { createFakeAccounts } from './createFakeAccounts';
import { createFakeTransport, FakeApiError } from './createFakeTransport';

export type FakeApi = ReturnType<typeof createFakeApi>;

/**
 * An in-memory API for tests of the app. It has accounts, farms, snapshots and items, and enforces
 * no business rule: those are tested on the real server. A test adds other routes with `handle`.
 */
export function createFakeApi(initialSnapshots: Snapshot[] = [buildSnapshot()]) {
  const accounts = createFakeAccounts();
  const transport = createFakeTransport(accounts.authorize);
  const snapshotByFarmId = new Map(initialSnapshots.map((entry) => [entry.farm.id, entry]));
  const sockets = new Map<SocketListeners, string>();
  const storedItems: Item[] = [];
  const storedIds = new Set<string>();
  let getServerTimeMs = () => Date.now();

  function getSnapshot(farmId = FARM_ID): Snapshot {
    const snapshot = snapshotByFarmId.get(farmId);
    if (!snapshot) throw new FakeApiError('not_member');
    return snapshot;
  }

  /** Changes a farm as another phone would, and announces the new revision. */
  function updateSnapshot(changes: Partial<Snapshot>, farmId = FARM_ID): number {
    const snapshot = {
      ...getSnapshot(farmId),
      revision: getSnapshot(farmId).revision + 1,
      ...changes,
    };
    snapshotByFarmId.set(farmId, snapshot);
    for (const [socket, url] of sockets) {
      if (url.includes(farmId)) socket.onMessage(JSON.stringify({ revision: snapshot.revision }));
    }
    return snapshot.revision;
  }

  function storeItems(kind: ItemKind, farmId: string, payloads: Item['payload'][]) {
    let state = buildState(getSnapshot(farmId));
    for (const payload of payloads.filter(({ id }) => !storedIds.has(id))) {
      const item = { kind, payload } as Item;
      const boxId = findBoxId([...state.boxesById.values()], item);
      state = applyPendingItems(state, [buildQueueItem({ ...item, boxId }, farmId)]);
      storedItems.push(item);
      storedIds.add(payload.id);
    }
    const changes = { boxes: [...state.boxesById.values()], latestReadings: state.latestReadings };
    return { revision: updateSnapshot(changes, farmId) };
  }

  function closeSockets() {
    const openSockets = [...sockets.keys()];
    sockets.clear();
    for (const socket of openSockets) socket.onClose();
  }

  const openSocket: OpenSocket = (url, _protocols, listeners) => {
    if (transport.isReachable()) sockets.set(listeners, url);
    return () => void sockets.delete(listeners);
  };

  const { handle } = transport;
  accounts.addRoutes(transport);
  handle('get', '/farms', () => [...snapshotByFarmId.values()].map(({ farm }) => farm));
  handle('post', '/farms', ({ body: { name, timezone } }) => {
    const farm = { ...buildSnapshot().farm, id: randomUUID(), name, timezone };
    snapshotByFarmId.set(farm.id, buildSnapshot({ farm }));
    return farm;
  });
  handle('get', '/farms/{farmId}/snapshot', ({ path, query }) => {
    const snapshot = getSnapshot(path.farmId);
    const serverTime = new Date(getServerTimeMs()).toISOString();
    return { ...snapshot, serverTime, isFull: query?.epoch !== snapshot.epoch };
  });
  handle('get', '/farms/{farmId}/timeline', () => ({ entries: [] }));
  for (const kind of Object.keys(ITEM_ROUTES) as ItemKind[]) {
    handle('post', ITEM_ROUTES[kind], ({ body }) => storeItems(kind, body.farmId, body.items));
  }

  return {
    ...transport,
    ...accounts,
    openSocket,
    storedItems,
    getSnapshot,
    updateSnapshot,

    removeMembership(farmId = FARM_ID) {
      snapshotByFarmId.delete(farmId);
      closeSockets();
    },

    setReachable(isReachable: boolean) {
      transport.setReachable(isReachable);
      if (!isReachable) closeSockets();
    },

    /** Fixes the snapshot's `serverTime`, from which the app's clock then runs. */
    setServerTime(time: string) {
      getServerTimeMs = () => Date.parse(time);
    },
  };
}

function findBoxId(boxes: Snapshot['boxes'], { payload }: Item): string | undefined {
  if ('boxId' in payload) return payload.boxId;
  return boxes.find(
    ({ crab }) =>
      ('crabId' in payload && crab?.id === payload.crabId) ||
      ('issueId' in payload && crab?.openIssues?.some(({ id }) => id === payload.issueId)),
  )?.id;
}
