import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildBox,
  buildCrab,
  buildLatestReading,
  buildRow,
  buildSnapshot,
  EARLIER_TIME,
} from '@/test/helpers/builders';
import { fillField, pressButton } from '@/test/helpers/controls';
import { navigateTo, renderApp } from '@/test/helpers/renderApp';
import type { Snapshot, TimelineEntry } from '@/types/api';

const crab = buildCrab({ weightG: 212, stockedWeightG: 180, sex: 'female', lot: 'Delta 4' });
const boxes = [buildBox('A-001', crab), buildBox('A-002')];

type BoxOptions = { fields?: Partial<Snapshot>; entries?: TimelineEntry[]; isOnline?: boolean };

async function openBox(boxId: string, { fields, entries = [], isOnline }: BoxOptions = {}) {
  const app = await renderApp({ snapshot: buildSnapshot({ boxes, ...fields }), isOnline });
  app.api.handle('get', '/farms/{farmId}/timeline', () => ({ entries }));
  await navigateTo('BoxDetail', { boxId });
  return app;
}

function buildEntry(id: string, fields: Partial<TimelineEntry> = {}): TimelineEntry {
  const author = { byUserId: 'user-2', byName: 'Worker 1' };
  return {
    id,
    type: 'feeding',
    at: EARLIER_TIME,
    boxId: 'A-001',
    crabId: crab.id,
    ...author,
    ...fields,
  };
}

describe('box detail', () => {
  it("shows another phone's entry that arrived while the timeline was loading", async () => {
    const { api, session } = await renderApp({ snapshot: buildSnapshot({ boxes }) });
    const finishLoading = api.delay('/farms/{farmId}/timeline');
    await navigateTo('BoxDetail', { boxId: 'A-001' });
    const entries = [buildEntry('later', { type: 'note', text: 'Lid is cracked' })];
    api.handle('get', '/farms/{farmId}/timeline', () => ({ entries }));

    await act(async () => {
      api.updateSnapshot({});
      await session.syncNow();
    });
    await act(async () => finishLoading());

    expect(await screen.findByText('Lid is cracked')).toBeOnTheScreen();
  });

  it('shows the weight with its gain, the sex and the lot', async () => {
    await openBox('A-001');

    expect(screen.getByTestId('crab-card')).toHaveTextContent(/212 g \+32.*Female.*Lot: Delta 4/);
  });

  it('says that a box deleted by another phone no longer exists', async () => {
    const { api } = await openBox('A-002');

    await act(async () =>
      api.updateSnapshot({ boxes: boxes.slice(0, 1), deletedBoxIds: ['A-002'] }),
    );

    expect(await screen.findByText('This box no longer exists')).toBeOnTheScreen();
  });

  it('shows the readings outside their target in the water system of the row', async () => {
    const rows = [buildRow('A', { waterSystemId: 'main' })];

    await openBox('A-001', {
      fields: { rows, latestReadings: [buildLatestReading({ value: 9.5 })] },
    });

    expect(screen.getByRole('button', { name: /Main system/ })).toHaveTextContent(
      /Out of range.*pH 9.50/,
    );
  });
});

describe('status sheet', () => {
  it('opens again for each navigation with opensStatusSheet', async () => {
    await openBox('A-001');
    await navigateTo('BoxDetail', { boxId: 'A-001', opensStatusSheet: true });
    await pressButton('Sick');

    await navigateTo('BoxDetail', { boxId: 'A-001', opensStatusSheet: true });

    expect(await screen.findByRole('button', { name: 'Sick, current' })).toBeOnTheScreen();
  });

  it('offers stocking for an empty box', async () => {
    await openBox('A-001');

    await navigateTo('BoxDetail', { boxId: 'A-002', opensStatusSheet: true });

    expect(await screen.findByText('Stock A-002')).toBeOnTheScreen();
  });

  it('saves for the crab that it was opened for when the box gets another crab', async () => {
    const { api, session } = await openBox('A-001');
    await pressButton('Change status');
    await act(async () => {
      api.updateSnapshot({ boxes: [buildBox('A-001', buildCrab())] });
      await session.syncNow();
    });

    await pressButton('Sick');
    await act(session.syncNow);

    expect(api.storedItems).toMatchObject([{ payload: { crabId: crab.id, statusId: 'sick' } }]);
  });
});

describe('activity sheet', () => {
  it('saves one feeding for three taps on Save', async () => {
    const { api, session } = await openBox('A-001');
    await pressButton('Feed');
    await fillField('Amount of feed', '10');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await screen.findByText('Feeding saved for A-001');
    await act(session.syncNow);

    expect(api.storedItems).toMatchObject([{ payload: { type: 'feeding', value: 10 } }]);
  });

  it('prefills the last feed amount', async () => {
    await openBox('A-001');
    await pressButton('Feed');
    await fillField('Amount of feed', '7,5');
    await pressButton('Save');
    await screen.findByText('Feeding saved for A-001');

    await pressButton('Feed');

    expect(screen.getByLabelText('Amount of feed')).toHaveDisplayValue('7.5');
  });

  it('shows an error and keeps the input when the SQLite write fails', async () => {
    const { device } = await openBox('A-001');
    const connection = await device.openDatabase();
    await connection.execAsync(
      `CREATE TRIGGER fail_insert BEFORE INSERT ON queue_items
       BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`,
    );
    await pressButton('Weigh');
    await fillField('Weight', '220');

    await pressButton('Save');

    expect(await screen.findByText(/this phone could not store it/)).toBeOnTheScreen();
    expect(screen.queryByText(/Weight saved/)).toBeNull();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('220');
  });
});

describe('stocking sheet', () => {
  it('refuses and keeps the input when another phone stocks the box', async () => {
    const { api } = await openBox('A-002');
    await pressButton('Stock a crab');
    await fillField('Weight', '180');

    await act(async () => api.updateSnapshot({ boxes: [buildBox('A-002', buildCrab())] }));

    expect(await screen.findByText(/A-002 is already occupied/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stock crab' })).toBeDisabled();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('180');
  });
});

describe('removal sheet', () => {
  it('ignores an invalid harvest weight once Death is chosen', async () => {
    await openBox('A-001');
    await pressButton('Remove crab');
    await fillField('Weight', 'heavy');
    await pressButton('Record harvest');
    await screen.findByText('Enter a number');

    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Death' })));
    await pressButton('Record death');

    expect(await screen.findByText('Record the crab in A-001 as dead?')).toBeOnTheScreen();
  });
});

describe('timeline', () => {
  it('shows a crab that is only in the queue as pending, with no error', async () => {
    await openBox('A-002', { isOnline: false });
    await pressButton('Stock a crab');
    await fillField('Weight', '180');

    await pressButton('Stock crab');

    expect(await screen.findByText('Stocked at 180 g')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(screen.queryByText(/need a connection/)).toBeNull();
  });

  it('expands a folded run of feedings', async () => {
    const feedings = ['a', 'b', 'c'].map((id) => buildEntry(id, { value: 10 }));
    await openBox('A-001', {
      entries: [buildEntry('note', { type: 'note', text: 'Active' }), ...feedings],
    });

    await pressButton(/3 feedings/);

    expect(await screen.findAllByText('Fed 10 g')).toHaveLength(3);
  });

  it('names a deleted author "Former member"', async () => {
    await openBox('A-001', { entries: [buildEntry('a', { byUserId: null, byName: undefined })] });

    expect(await screen.findByText(/Former member/)).toBeOnTheScreen();
  });

  it('shows an archived status by name', async () => {
    const statuses = buildSnapshot().statuses.map((status) => ({
      ...status,
      archived: status.id === 'sick',
    }));
    const entry = buildEntry('a', {
      type: 'status',
      previousStatusId: 'sick',
      statusId: 'healthy',
    });

    await openBox('A-001', { fields: { statuses }, entries: [entry] });

    expect(await screen.findByText('Sick (archived) → Healthy')).toBeOnTheScreen();
  });
});
