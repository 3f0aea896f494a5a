import { createFakeApi } from '@/test/fakeApi/createFakeApi';
import { draftReading } from '@/test/helpers/drafts';
import { getSession, startPhone } from '@/test/helpers/startPhone';

const SERVER_TIME = '2027-03-01T10:00:00.000Z';

const setDeviceTime = (time: string) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));
const getHour = (time: Date | string) => new Date(time).toISOString().slice(0, 13);

function startPhoneAt(deviceTime: string) {
  setDeviceTime(deviceTime);
  const api = createFakeApi();
  api.setServerTime(SERVER_TIME);
  return startPhone({ api });
}

afterEach(() => jest.restoreAllMocks());

it("times an item by the server's clock when the phone's is ahead", async () => {
  const { session } = await startPhoneAt('2027-03-01T13:00:00Z');

  const [item] = await session.saveItems([draftReading(8)]);

  expect(getHour(item!.payload.at)).toBe('2027-03-01T10');
});

it('applies the stored offset after a restart without a connection', async () => {
  const phone = await startPhoneAt('2027-03-01T13:00:00Z');
  phone.setOnline(false);

  setDeviceTime('2027-03-01T15:00:00Z');
  const services = await phone.restart();

  expect(getHour(services.clock.getNow())).toBe('2027-03-01T12');
});

it('is never earlier than the last server time', async () => {
  const { services } = await startPhoneAt(SERVER_TIME);

  setDeviceTime('2001-01-01T00:00:00Z');

  expect(services.clock.getNow().getTime()).toBeGreaterThanOrEqual(Date.parse(SERVER_TIME));
});

it("keeps the queue's order when the phone's clock jumps back", async () => {
  const phone = await startPhoneAt(SERVER_TIME);
  phone.setOnline(false);
  setDeviceTime('2027-03-01T12:00:00Z');
  await phone.session.saveItems([draftReading(7)]);

  setDeviceTime('2001-01-01T00:00:00Z');
  await phone.session.saveItems([draftReading(8)]);
  const { items } = getSession(await phone.restart()).queueStore.getState();

  expect(items).toMatchObject([{ payload: { value: 7 } }, { payload: { value: 8 } }]);
});

it('is not set back by a reply that arrives late', async () => {
  const { api, services, session } = await startPhoneAt(SERVER_TIME);
  api.handle('get', '/farms/{farmId}/snapshot', () => {
    setDeviceTime('2027-03-01T14:30:00Z');
    return { ...api.getSnapshot(), serverTime: SERVER_TIME };
  });

  await session.syncNow();

  expect(getHour(services.clock.getNow())).toBe('2027-03-01T14');
});
