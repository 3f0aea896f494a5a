import { isPending, isRejected } from '@/domain/queue/queueItems';
import type { Session } from '@/services/session/createSession';
import type { FakeApi } from '@/test/fakeApi/createFakeApi';
import { FakeApiError, type FakeRequest, type Fault } from '@/test/fakeApi/createFakeTransport';
import {
  draftFeeding,
  draftReading,
  draftStatusChange,
  startStockedPhone,
} from '@/test/helpers/drafts';
import { getSession } from '@/test/helpers/startPhone';
import { waitUntil } from '@/test/helpers/waitUntil';

const listItems = (session: Session) => session.queueStore.getState().items;
const countItems = ({ body }: FakeRequest) => (body as { items: unknown[] }).items.length;

function refuseValue(api: FakeApi, refusedValue: number) {
  const storedValues: number[] = [];
  api.handle('post', '/readings', ({ body }) => {
    const refused = body.items.filter(({ value }) => value === refusedValue);
    if (refused.length > 0) {
      const fields = refused.map(({ id }) => ({
        itemId: id,
        field: 'value',
        code: 'outside_valid_range' as const,
      }));
      throw new FakeApiError('validation_failed', fields);
    }
    storedValues.push(...body.items.map(({ value }) => value));
    return { revision: api.updateSnapshot({}) };
  });
  return storedValues;
}

it('stores an item once when its reply is lost and it is sent again', async () => {
  const { api, session } = await startStockedPhone();
  api.fail('/readings', 'lost_reply');

  await session.saveItems([draftReading(8)]);
  await session.syncNow();
  await session.syncNow();

  expect(api.listRequests('/readings')).toHaveLength(2);
  expect(api.storedItems).toHaveLength(1);
  expect(listItems(session)).toEqual([]);
});

it.each<Fault>(['unavailable', 'internal', 'rate_limited', 'timeout', 'network', 'login_page'])(
  'keeps an item pending across a restart after %s',
  async (fault) => {
    const phone = await startStockedPhone();
    phone.api.fail('/readings', fault, Infinity);

    await phone.session.saveItems([draftReading(8)]);
    await phone.session.syncNow();
    const restartedSession = getSession(await phone.restart());

    expect(listItems(restartedSession).filter(isPending)).toHaveLength(1);
  },
);

it('keeps an item pending when a 200 reply has no revision', async () => {
  const { api, session } = await startStockedPhone();
  api.handle('post', '/readings', () => JSON.parse('{"portal": "login required"}'));

  await session.saveItems([draftReading(8)]);
  await session.syncNow();

  expect(listItems(session).filter(isPending)).toHaveLength(1);
});

it('rejects only the items that a 422 names, and sends the rest', async () => {
  const { api, session } = await startStockedPhone();
  const storedValues = refuseValue(api, 15);

  await session.saveItems([8, 15, 8.2].map(draftReading));
  await session.syncNow();
  await session.syncNow();

  expect(storedValues).toEqual([8, 8.2]);
  expect(listItems(session)).toMatchObject([
    { payload: { value: 15 }, rejection: { field: 'value', code: 'outside_valid_range' } },
  ]);
});

it('sends items singly after a refusal that names none of them', async () => {
  const { api, session } = await startStockedPhone();
  api.fail('/readings', 'invalid_request', 2);

  await session.saveItems([7, 8, 9].map(draftReading));
  await session.syncNow();

  expect(api.storedItems).toMatchObject([{ payload: { value: 8 } }, { payload: { value: 9 } }]);
  expect(listItems(session)).toMatchObject([{ rejection: { code: 'invalid_request' } }]);
});

it("rejects all of a farm's items when the user is no longer a member", async () => {
  const { api, session, setOnline } = await startStockedPhone();
  setOnline(false);
  await session.saveItems([draftReading(8), draftFeeding()]);

  api.removeMembership();
  setOnline(true);
  await session.syncNow();

  expect(listItems(session).map(({ rejection }) => rejection?.code)).toEqual([
    'not_member',
    'not_member',
  ]);
});

it('sends a queued item without a tap when the network returns', async () => {
  const { api, session, setOnline } = await startStockedPhone();
  setOnline(false);
  await session.saveItems([draftFeeding()]);
  await session.syncNow();

  setOnline(true);
  await waitUntil(session.queueStore, ({ items }) => items.length === 0);

  expect(api.storedItems).toHaveLength(1);
});

it('retries by itself after a server error', async () => {
  const { api, session } = await startStockedPhone();
  api.fail('/activities', 'unavailable');

  await session.saveItems([draftFeeding()]);
  await waitUntil(session.queueStore, ({ items }) => items.length === 0);

  expect(api.listRequests('/activities')).toHaveLength(2);
});

it('groups only consecutive items of one kind, and keeps their order', async () => {
  const { api, session } = await startStockedPhone();

  await session.saveItems([
    draftFeeding(),
    draftFeeding(),
    draftStatusChange('sick'),
    draftFeeding(),
  ]);
  await session.syncNow();

  const actual = api.requests
    .filter(({ route }) => ['/activities', '/status-events'].includes(route))
    .map((request) => [request.route, countItems(request)]);
  expect(actual).toEqual([
    ['/activities', 2],
    ['/status-events', 1],
    ['/activities', 1],
  ]);
});

it('puts at most 500 items in a request', async () => {
  const { api, session } = await startStockedPhone();

  await session.saveItems(Array.from({ length: 501 }, () => draftFeeding()));
  await session.syncNow();

  expect(api.listRequests('/activities').map(countItems)).toEqual([500, 1]);
});

it('keeps a request of long notes below the body limit', async () => {
  const { api, session } = await startStockedPhone();
  const text = '\u0001'.repeat(2000);

  await session.saveItems(Array.from({ length: 400 }, () => draftFeeding({ text })));
  await session.syncNow();

  const sizes = api
    .listRequests('/activities')
    .map(({ body }) => Buffer.byteLength(JSON.stringify(body)));
  expect(Math.max(...sizes)).toBeLessThan(4 * 1024 * 1024);
  expect(listItems(session).filter(isRejected)).toEqual([]);
});

it("still receives other phones' changes while its items get server errors", async () => {
  const { api, session } = await startStockedPhone();
  api.fail('/readings', 'internal', Infinity);
  await session.saveItems([draftReading(8)]);

  api.updateSnapshot({ symptoms: ['Black gills'] });
  await session.syncNow();

  expect(session.farmStore.getState().state?.symptoms).toEqual(['Black gills']);
});

it('does not list an item as rejected when the server stored it as the membership ended', async () => {
  const { api, session } = await startStockedPhone();
  api.handle('post', '/readings', async ({ body }) => {
    await session.forgetFarm(body.farmId);
    return { revision: 2 };
  });

  await session.saveItems([draftReading(8)]);
  await session.syncNow();

  expect(session.queueStore.getState().items.filter(isRejected)).toEqual([]);
});
