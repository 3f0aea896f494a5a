import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildLatestReading,
  buildSnapshot,
  buildWorkerSnapshot,
  EARLIER_TIME,
  USER_ID,
} from '@/test/helpers/builders';
import { fillField, pressButton } from '@/test/helpers/controls';
import { navigateTo, renderApp } from '@/test/helpers/renderApp';
import type { Reading } from '@/types/api';

describe('Add reading', () => {
  async function openForm(options?: Parameters<typeof renderApp>[0]) {
    const app = await renderApp(options);
    await navigateTo('AddReading');
    const listQueuedItems = () => app.session.queueStore.getState().items;
    const waitForStoredItems = async () => {
      await waitFor(() => expect(app.api.storedItems).not.toHaveLength(0));
      return app.api.storedItems.map((item) => item.payload);
    };
    return { ...app, listQueuedItems, waitForStoredItems };
  }

  it('shows the band of a value as it is typed', async () => {
    await openForm();

    await fillField('pH', '8.6');

    expect(screen.getByText('Warning')).toBeOnTheScreen();
  });

  it('saves a value typed with a decimal comma', async () => {
    const { waitForStoredItems } = await openForm();

    await fillField('pH', '7,9');
    await pressButton('Save readings');

    expect(await waitForStoredItems()).toMatchObject([{ parameterId: 'ph', value: 7.9 }]);
  });

  it.each([
    ['7,9,1', 'Enter a number'],
    ['7.912', 'Use at most 2 decimal places'],
    ['15', 'Enter a value from 0 to 14'],
  ])('refuses %s and keeps it in its field', async (text, expected) => {
    const { listQueuedItems } = await openForm({ isOnline: false });

    await fillField('Salinity', '20');
    await fillField('pH', text);
    await pressButton('Save readings');

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByLabelText('pH')).toHaveDisplayValue(text);
    expect(listQueuedItems()).toEqual([]);
  });

  it('saves 0 as the only reading when the other fields are blank', async () => {
    const { waitForStoredItems } = await openForm();

    await fillField('Salinity', '0');
    await pressButton('Save readings');

    expect(await waitForStoredItems()).toMatchObject([{ parameterId: 'salinity', value: 0 }]);
  });

  it('requires at least one value', async () => {
    await openForm();

    await fillField('pH', ' ');
    await pressButton('Save readings');

    expect(screen.getByText('Enter at least one value to save.')).toBeOnTheScreen();
  });

  it('times a reading at the save, not at the opening of the form', async () => {
    const { api, session, waitForStoredItems } = await openForm();
    const saveTimeMs = Date.now() + 3_600_000;
    await fillField('pH', '8');
    api.setServerTime(new Date(saveTimeMs).toISOString());
    await act(session.syncNow);

    await pressButton('Save readings');

    const [actual] = await waitForStoredItems();
    expect(Date.parse(actual?.at ?? '')).toBeGreaterThanOrEqual(saveTimeMs);
  });

  it('saves the picked time', async () => {
    const { device, waitForStoredItems } = await openForm();

    await pressButton(/^Time:/);
    await act(async () => device.dateTimePicker.confirm(new Date(EARLIER_TIME)));
    await fillField('pH', '8');
    await pressButton('Save readings');

    expect(await waitForStoredItems()).toMatchObject([{ at: EARLIER_TIME }]);
  });

  it('refuses a time in the future', async () => {
    const { device, listQueuedItems } = await openForm({ isOnline: false });

    await pressButton(/^Time:/);
    await act(async () => device.dateTimePicker.confirm(new Date(Date.now() + 3_600_000)));
    await fillField('pH', '8');
    await pressButton('Save readings');

    expect(screen.getByText('The time cannot be in the future')).toBeOnTheScreen();
    expect(listQueuedItems()).toEqual([]);
  });

  it('shows a reading saved offline on the dashboard', async () => {
    await openForm({ isOnline: false });

    await fillField('pH', '9.5');
    await pressButton('Save readings');
    await screen.findByText('Reading saved');
    await navigateTo('Tabs', { screen: 'Water' });

    expect(screen.getByText('9.50')).toBeOnTheScreen();
  });
});

describe('Water dashboard', () => {
  it('names a system in a worse band than the newest reading', async () => {
    const systems = [...buildSnapshot().systems, { id: 'east', name: 'East', archived: false }];
    const latestReadings = [
      buildLatestReading({ value: 8, at: new Date().toISOString() }),
      buildLatestReading({ value: 9.5, systemId: 'east' }),
    ];
    await renderApp({ snapshot: buildSnapshot({ systems, latestReadings }) });

    await navigateTo('Tabs', { screen: 'Water' });

    expect(screen.getByText('8.00')).toBeOnTheScreen();
    expect(screen.getByText('East: 9.50')).toBeOnTheScreen();
  });

  it('marks a reading older than 24 hours', async () => {
    await renderApp({ snapshot: buildSnapshot({ latestReadings: [buildLatestReading()] }) });

    await navigateTo('Tabs', { screen: 'Water' });

    expect(screen.getByText(/^Old reading/)).toBeOnTheScreen();
  });
});

describe('Reading list', () => {
  it('lets a worker void only their own readings', async () => {
    const reading = {
      parameterId: 'ph',
      systemId: 'main',
      at: EARLIER_TIME,
      createdOffline: false,
    };
    const readings: Reading[] = [
      { ...reading, id: 'own', value: 8.1, byUserId: USER_ID, byName: 'Worker 1' },
      { ...reading, id: 'foreign', value: 8.2, byUserId: null },
    ];
    const { api } = await renderApp({ snapshot: buildWorkerSnapshot() });
    api.handle('get', '/farms/{farmId}/readings', () => ({ readings }));

    await navigateTo('Readings', { parameterId: 'ph' });

    expect(await screen.findByLabelText(/^Void 8.10/)).toBeOnTheScreen();
    expect(screen.getByText(/Former member/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Void 8.20/)).toBeNull();
  });
});
