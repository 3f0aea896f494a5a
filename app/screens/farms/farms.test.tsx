import { act, screen } from '@testing-library/react-native';

import { createFakeApi } from '@/test/fakeApi/createFakeApi';
import { FakeApiError } from '@/test/fakeApi/createFakeTransport';
import { buildSnapshot, buildWorkerSnapshot } from '@/test/helpers/builders';
import { chooseOption, fillField, pressButton } from '@/test/helpers/controls';
import { navigateTo, renderApp } from '@/test/helpers/renderApp';
import { createStubDevice } from '@/test/stubs/createStubDevice';

const REVOCATION_NOTICE = 'You no longer have access to North Shed';

function createApiWithTwoFarms() {
  const farm = { ...buildSnapshot().farm, id: 'south', name: 'South Shed' };
  return createFakeApi([buildSnapshot(), buildSnapshot({ farm })]);
}

describe('farm picker', () => {
  it('opens the tabs of the chosen farm', async () => {
    await renderApp({ api: createApiWithTwoFarms() });
    await navigateTo('FarmPicker');

    await pressButton(/South Shed/);

    expect(await screen.findByLabelText('South Shed, switch farm')).toBeOnTheScreen();
    expect(screen.queryByText('Your farms')).not.toBeOnTheScreen();
  });

  it('says that a farm that is not cached needs a connection', async () => {
    await renderApp({ api: createApiWithTwoFarms(), isOnline: false });
    await navigateTo('FarmPicker');

    await pressButton(/South Shed/);

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  });

  it('tells a removed member why the farm closed', async () => {
    const { api } = await renderApp({ snapshot: buildWorkerSnapshot() });

    await act(async () => api.removeMembership());

    expect(await screen.findByText(REVOCATION_NOTICE)).toBeOnTheScreen();
  });

  it('shows no removal notice to a worker who left', async () => {
    const { api, session } = await renderApp({ snapshot: buildWorkerSnapshot() });
    api.handle('get', '/farms/{farmId}/members', () => []);
    api.handle('delete', '/farms/{farmId}/membership', async () => {
      api.removeMembership();
      await session.syncNow();
    });
    await navigateTo('Members');

    await pressButton('Leave farm');
    await pressButton('Leave farm');

    expect(await screen.findByText('No farm yet')).toBeOnTheScreen();
    expect(screen.queryByText(REVOCATION_NOTICE)).not.toBeOnTheScreen();
  });
});

describe('new farm', () => {
  it("preselects the phone's time zone when it is a legacy alias", async () => {
    await renderApp({ device: createStubDevice({ timeZone: 'Asia/Saigon' }) });

    await navigateTo('CreateFarm');

    expect(screen.getByLabelText('Time zone: Ho Chi Minh City, Vietnam')).toBeOnTheScreen();
  });

  it('sends the name, the searched time zone and the language', async () => {
    const { api } = await renderApp();
    await navigateTo('CreateFarm');
    await fillField('Farm name', ' South Shed ');
    await pressButton(/^Time zone/);
    await fillField('Search by city or country', 'surabaya');
    await chooseOption(/Jakarta/);

    await pressButton('Create farm');

    await screen.findByLabelText('South Shed, switch farm');
    const actual = api.listRequests('/farms').find(({ method }) => method === 'post')?.body;
    expect(actual).toEqual({ name: 'South Shed', timezone: 'Asia/Jakarta', language: 'en' });
  });

  it('returns to the picker when the created farm cannot be downloaded', async () => {
    const { api } = await renderApp();
    await navigateTo('FarmPicker');
    await pressButton('Create farm');
    await fillField('Farm name', 'South Shed');
    api.fail('/farms/{farmId}/snapshot', 'timeout');

    await pressButton('Create farm');

    expect(await screen.findByRole('button', { name: /South Shed/ })).toBeOnTheScreen();
    expect(screen.getByText('Your farms')).toBeOnTheScreen();
  });
});

it('shows a refused invite code beside its field', async () => {
  const { api } = await renderApp();
  api.handle('post', '/invite-acceptances', () => {
    throw new FakeApiError('validation_failed', [{ field: 'code', code: 'invalid_invite' }]);
  });
  await navigateTo('JoinFarm');

  await fillField('Invite code', 'abcd 2345');
  await pressButton('Join farm');

  expect(await screen.findByRole('alert')).toHaveTextContent(/wrong, used or expired/);
});

it('shares an invite code with the name of the farm', async () => {
  const { api, device } = await renderApp();
  const invite = { code: 'ABCD2345', expiresAt: '2026-01-12T08:00:00Z' };
  api.handle('get', '/farms/{farmId}/members', () => []);
  api.handle('get', '/farms/{farmId}/invites', () => [invite]);
  await navigateTo('Members');

  await pressButton(/ABCD2345/);
  await pressButton('Share code');

  expect(device.sharing.sharedTexts).toEqual([expect.stringMatching(/North Shed.*ABCD2345/)]);
});

it("downloads the farm's export with the access token", async () => {
  const { device } = await renderApp();
  await navigateTo('FarmSettings');

  await pressButton(/Export all records/);

  expect(JSON.stringify(device.sharing.sharedDownloads)).toMatch(/\/export.*Bearer.*\.zip/);
});

it('says that the export needs a connection', async () => {
  await renderApp({ isOnline: false });
  await navigateTo('FarmSettings');

  await pressButton(/Export all records/);

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});
