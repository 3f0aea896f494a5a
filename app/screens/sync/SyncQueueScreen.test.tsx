import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildItemError } from '@/test/fakeApi/createFakeTransport';
import { buildBox, buildCrab, buildSnapshot } from '@/test/helpers/builders';
import { pressButton } from '@/test/helpers/controls';
import { draftFeeding, draftReading } from '@/test/helpers/drafts';
import { navigateTo, renderApp } from '@/test/helpers/renderApp';
import type { FieldErrorCode } from '@/types/api';

const snapshot = buildSnapshot({ boxes: [buildBox('A-001'), buildBox('A-002')] });

async function renderWithRejectedReading({
  draft = draftReading(15),
  field = 'value',
  code = 'outside_valid_range' as FieldErrorCode,
} = {}) {
  const app = await renderApp({ snapshot, isOnline: false });
  const [, item] = await act(() => app.session.saveItems([draftReading(8), draft]));
  app.api.fail('/readings', buildItemError(item!, field, code));
  await app.setOnline(true);
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('counts pending items in the banner and lists them', async () => {
  const { session } = await renderApp({ snapshot, isOnline: false });
  await act(() => session.saveItems([7.9, 8.2].map(draftReading)));
  expect(screen.getByText('Offline · 2 pending items')).toBeOnTheScreen();

  await pressButton(/View/);

  expect(await screen.findByText('pH 7.9')).toBeOnTheScreen();
  expect(screen.getByText('pH 8.2')).toBeOnTheScreen();
});

it('tells the user once about a rejected item', async () => {
  const { device, session } = await renderWithRejectedReading();

  await act(session.syncNow);

  expect(screen.getByText('1 entry was not saved')).toBeOnTheScreen();
  expect(device.haptics.signals).toEqual(['error']);
});

it('counts the rejections of several requests in one notice', async () => {
  const { api, session, setOnline } = await renderApp({ snapshot, isOnline: false });
  await act(() => session.saveItems([draftReading(15), draftFeeding()]));
  api.fail('/readings', 'validation_failed');
  api.fail('/activities', 'validation_failed');

  await setOnline(true);

  expect(screen.getByText('2 entries were not saved')).toBeOnTheScreen();
});

it('lists a rejected item with its reason', async () => {
  await renderWithRejectedReading();

  await navigateTo('SyncQueue');

  expect(await screen.findByText('pH 15')).toBeOnTheScreen();
  expect(screen.getByText('This has to be within the valid range')).toBeOnTheScreen();
});

it('sends a corrected value', async () => {
  const { api } = await renderWithRejectedReading();
  await navigateTo('SyncQueue');
  await pressButton(/pH 15/);
  await pressButton('Correct');

  fireEvent.changeText(await screen.findByDisplayValue('15'), '7,5');
  await pressButton('Save and send');

  await waitFor(() =>
    expect(api.storedItems).toMatchObject([{ payload: { value: 8 } }, { payload: { value: 7.5 } }]),
  );
});

it('keeps the value of a reading whose time was refused', async () => {
  const draft = { ...draftReading(8.3), at: '2099-01-01T00:00:00.000Z' };
  const { api, device } = await renderWithRejectedReading({
    draft,
    field: 'at',
    code: 'future_time',
  });
  await navigateTo('SyncQueue');
  await pressButton(/pH 8.3/);
  await pressButton('Correct');

  await pressButton(/^Time:/);
  await act(async () => device.dateTimePicker.confirm(new Date('2026-01-05T08:00:00Z')));
  await pressButton('Save and send');

  await waitFor(() =>
    expect(api.storedItems[1]?.payload).toMatchObject({
      value: 8.3,
      at: '2026-01-05T08:00:00.000Z',
    }),
  );
});

it('deletes a rejected item only after a confirmation', async () => {
  const { session } = await renderWithRejectedReading();
  await navigateTo('SyncQueue');
  await pressButton(/pH 15/);

  await pressButton('Dismiss');
  expect(session.queueStore.getState().items).toHaveLength(1);
  await pressButton('Dismiss');

  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});

it.each([
  ['an occupied box', buildBox('A-001', buildCrab()), 'This box is already occupied'],
  ['a deleted box', buildBox('A-002'), 'This box no longer exists'],
])('refuses a correction that leaves a stocking in %s', async (_case, remainingBox, expected) => {
  const { api, session, setOnline } = await renderApp({ snapshot, isOnline: false });
  const [item] = await act(() =>
    session.saveItems([{ kind: 'stocking', boxId: 'A-001', payload: { boxId: 'A-001' } }]),
  );
  const deletedBoxIds = remainingBox.id === 'A-001' ? [] : ['A-001'];
  api.updateSnapshot({ boxes: [remainingBox], deletedBoxIds });
  api.fail('/crabs', buildItemError(item!, 'boxId', 'box_occupied'));
  await setOnline(true);
  await navigateTo('ItemCorrection', { item: session.queueStore.getState().items[0]! });

  await pressButton('Save and send');

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
  expect(api.listRequests('/crabs')).toHaveLength(1);
});

it('returns from the box picker to the correction', async () => {
  const { session } = await renderApp({ snapshot, isOnline: false });
  const [item] = await act(() =>
    session.saveItems([{ kind: 'stocking', boxId: 'A-001', payload: { boxId: 'A-001' } }]),
  );
  await navigateTo('ItemCorrection', { item: item! });
  await pressButton(/Choose an empty box/);

  await pressButton('Back');

  expect(screen.getByText('Correct the entry')).toBeOnTheScreen();
});

it("warns when the phone's clock jumps back", async () => {
  const { device } = await renderApp({ snapshot, isOnline: false });

  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2001-01-01T00:00:00Z'));
  await act(async () => device.emitForeground());

  expect(screen.getByText(/clock is wrong/)).toBeOnTheScreen();
});
