import { act, screen } from '@testing-library/react-native';

import { buildBox, buildCrab, buildSnapshot, buildWorkerSnapshot } from '@/test/helpers/builders';
import { chooseOption, fillField, pressButton, toggleSwitch } from '@/test/helpers/controls';
import { navigateTo, renderApp } from '@/test/helpers/renderApp';

const STATUS_ROUTE = '/farms/{farmId}/statuses/{statusId}';
const ORDER_ROUTE = '/farms/{farmId}/status-order';
const SYMPTOMS_ROUTE = '/farms/{farmId}/symptoms';

async function renderAppWithStatusRoutes() {
  const { api } = await renderApp();
  api.handle('put', STATUS_ROUTE, ({ body }) => ({ ...api.getSnapshot().statuses[0]!, ...body }));
  api.handle('put', ORDER_ROUTE, () => undefined);
  api.handle('put', SYMPTOMS_ROUTE, ({ body }) => void api.updateSnapshot(body));
  return api;
}

describe('settings tab', () => {
  it('warns with the count of pending items before signing out', async () => {
    const crab = buildCrab();
    const snapshot = buildSnapshot({ boxes: [buildBox('A-001', crab)] });
    const { session } = await renderApp({ snapshot, isOnline: false });
    const draft = {
      kind: 'activity',
      boxId: 'A-001',
      payload: { crabId: crab.id, type: 'feeding' },
    } as const;
    await act(() => session.saveItems([draft, draft, draft]));
    await navigateTo('Tabs', { screen: 'Settings' });

    await pressButton('Sign out');

    expect(screen.getByText(/^3 pending items have not been sent/)).toBeOnTheScreen();
  });

  it('stores the chosen theme', async () => {
    const { services } = await renderApp();
    await navigateTo('Tabs', { screen: 'Settings' });

    await pressButton(/^Theme/);
    await chooseOption('Dark');

    expect(services.preferences.store.getState().theme).toBe('dark');
  });
});

describe('account', () => {
  it('saves a trimmed display name', async () => {
    const { session } = await renderApp();
    await navigateTo('Account');

    await fillField('Your name', ' Worker 1 ');
    await pressButton('Save name');

    await screen.findByText('Name saved');
    expect(session.accountStore.getState().user?.displayName).toBe('Worker 1');
  });

  it('offers no deletion to the owner of a farm', async () => {
    await renderApp();

    await navigateTo('DeleteAccount');

    expect(screen.getByText('You own North Shed')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();
  });
});

describe('statuses', () => {
  it('sends a time limit in minutes', async () => {
    const api = await renderAppWithStatusRoutes();
    await navigateTo('StatusForm', { statusId: 'sick' });

    await toggleSwitch('Time limit');
    await fillField('Length of the limit', '2');
    await chooseOption('Days');
    await pressButton('Save');

    expect(api.listRequests(STATUS_ROUTE)[0]?.body).toMatchObject({ timeLimitMinutes: 2880 });
  });

  it('names the range of a time limit in the chosen unit', async () => {
    await renderApp();
    await navigateTo('StatusForm', { statusId: 'soft' });

    await fillField('Length of the limit', '721');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a value from 1 to 720');
  });

  it('keeps the time limit of a status that is archived', async () => {
    const api = await renderAppWithStatusRoutes();
    await navigateTo('Statuses');

    await pressButton('More actions for Moulting');
    await pressButton(/^Archive/);

    const expected = { archived: true, timeLimitMinutes: 240, timeLimitBasis: 'last_check' };
    expect(api.listRequests(STATUS_ROUTE)[0]?.body).toMatchObject(expected);
  });

  it('moves a status down by one index', async () => {
    const api = await renderAppWithStatusRoutes();
    await navigateTo('Statuses');

    await pressButton('Reorder');
    await pressButton('Move Healthy down');

    const expected = { ids: ['moulting', 'healthy', 'sick', 'soft'] };
    expect(api.listRequests(ORDER_ROUTE)[0]?.body).toEqual(expected);
  });
});

describe('symptoms', () => {
  it('renames a symptom without moving it', async () => {
    const api = await renderAppWithStatusRoutes();
    await navigateTo('Symptoms');

    await pressButton('Lethargy');
    await fillField('Symptom', 'Slow ');
    await pressButton('Save');

    expect(api.getSnapshot().symptoms).toEqual(['Not eating', 'Slow', 'Shell spots']);
  });

  it('refuses a name that differs from another only in letter case', async () => {
    await renderApp();
    await navigateTo('Symptoms');

    await pressButton('Add symptom');
    await fillField('Symptom', ' lethargy');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('This name is already in use');
  });
});

it.each(['Statuses', 'Symptoms', 'FarmSettings'] as const)(
  'shows a worker no edit control on %s',
  async (route) => {
    await renderApp({ snapshot: buildWorkerSnapshot() });

    await navigateTo(route);

    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Back' })]);
  },
);
