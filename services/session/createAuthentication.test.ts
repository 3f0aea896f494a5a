import { isPending } from '@/domain/queue/queueItems';
import { CREDENTIALS } from '@/test/fakeApi/createFakeAccounts';
import { draftReading } from '@/test/helpers/drafts';
import { createTestServices, getSession, startPhone } from '@/test/helpers/startPhone';
import { createStubDevice } from '@/test/stubs/createStubDevice';

const OTHER_CREDENTIALS = { email: 'worker@example.com', password: 'another password' };

async function signOutWithThreePendingItems() {
  const phone = await startPhone();
  phone.setOnline(false);
  await phone.session.saveItems([7, 8, 9].map(draftReading));
  await phone.services.authentication.signOut();
  phone.setOnline(true);
  return phone;
}

it("neither shows nor sends a user's items after another user signs in", async () => {
  const { api, services } = await signOutWithThreePendingItems();
  api.addAccount(OTHER_CREDENTIALS);

  await services.authentication.signIn(OTHER_CREDENTIALS);
  await getSession(services).syncNow();

  expect(getSession(services).queueStore.getState().items).toEqual([]);
  expect(api.storedItems).toEqual([]);
});

it("sends the items at their author's next sign-in", async () => {
  const { api, services } = await signOutWithThreePendingItems();

  await services.authentication.signIn(CREDENTIALS);
  await getSession(services).syncNow();

  expect(api.storedItems).toHaveLength(3);
});

it('refreshes once when five requests get 401 together', async () => {
  const { api, session } = await startPhone();
  api.expireAccessTokens();

  const users = await Promise.all(Array.from({ length: 5 }, () => session.api.get('/me', {})));

  expect(users.map(({ email }) => email)).toEqual(Array(5).fill(CREDENTIALS.email));
  expect(api.listRequests('/auth/refresh')).toHaveLength(1);
});

it('refreshes before sending a token that is about to expire', async () => {
  const { api, services, session } = await startPhone();
  await services.clock.calibrate('2096-10-02T07:06:00Z');

  await session.api.get('/me', {});

  expect(api.requests.slice(-2).map(({ route }) => route)).toEqual(['/auth/refresh', '/me']);
});

it('stays signed in when a refresh gets no reply', async () => {
  const { api, services, session } = await startPhone();
  api.expireAccessTokens();
  api.fail('/auth/refresh', 'lost_reply');

  await session.syncNow();

  expect(services.authentication.store.getState().session).toBe(session);
});

describe('when the sign-in is revoked with two pending items', () => {
  async function revokeSignIn() {
    const phone = await startPhone();
    phone.api.revokeSessions();
    await phone.session.saveItems([7, 8].map(draftReading));
    await phone.session.syncNow();
    return phone;
  }

  it('asks the same user to sign in again', async () => {
    const { services } = await revokeSignIn();

    expect(services.authentication.store.getState()).toEqual({
      revokedSignIn: { email: CREDENTIALS.email },
    });
  });

  it('keeps the queue', async () => {
    const { api, services } = await revokeSignIn();
    api.fail('/readings', 'unavailable', Infinity);

    await services.authentication.signIn(CREDENTIALS);

    expect(getSession(services).queueStore.getState().items.filter(isPending)).toHaveLength(2);
  });
});

it('discards tokens that outlived a reinstall', async () => {
  const { api, device } = await startPhone();
  const services = createTestServices(api, {
    ...createStubDevice(),
    tokenStore: device.tokenStore,
  });

  await services.start();

  expect(services.authentication.store.getState().session).toBeUndefined();
  expect(await device.tokenStore.load()).toBeNull();
});
