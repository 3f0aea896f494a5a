import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { DAY_MS } from '@/domain/farmTime';
import type { Session } from '@/services/session/createSession';
import { buildBox, buildCrab, buildRowBoxes, buildSnapshot } from '@/test/helpers/builders';
import { pressButton } from '@/test/helpers/controls';
import { navigateTo, renderApp } from '@/test/helpers/renderApp';
import { stopServices } from '@/test/helpers/startPhone';

const boxes = [...buildRowBoxes('A', 3, () => buildCrab()), buildBox('B-001', buildCrab())];
const snapshot = buildSnapshot({ boxes });

const findButton = (name: string) => screen.findByRole('button', { name });
const listQueuedItems = (session: Session) =>
  session.queueStore.getState().items.map(({ kind, boxId }) => `${kind} ${boxId}`);

async function openFeeding(options = {}) {
  const app = await renderApp({ snapshot, isOnline: false, ...options });
  await navigateTo('BatchEntry', { rowId: 'A', activityType: 'feeding' });
  await screen.findByText('Feed for each crab');
  return app;
}

async function markException(code: string, name: string) {
  await pressButton(`${code}, Healthy`);
  await pressButton(name);
  await screen.findByText(/^1 (skipped|dead)$/);
}

afterEach(() => jest.restoreAllMocks());

describe('a row batch', () => {
  it('queues one activity for each crab when the button is tapped three times', async () => {
    const { session } = await openFeeding();
    const button = await findButton('Feed 3 crabs');

    for (let count = 0; count < 3; count += 1) fireEvent.press(button);

    await screen.findByText('3 crabs fed');
    expect(listQueuedItems(session)).toEqual([
      'activity A-001',
      'activity A-002',
      'activity A-003',
    ]);
  });

  it('offers the next row', async () => {
    await openFeeding();
    await pressButton('Feed 3 crabs');

    await pressButton('Next: Row B');

    expect(await findButton('Feed 1 crab')).toBeOnTheScreen();
  });

  it('does not feed a row twice unless asked to', async () => {
    await openFeeding();
    await pressButton('Feed 3 crabs');
    await pressButton('Done');

    await navigateTo('BatchEntry', { rowId: 'A', activityType: 'feeding' });

    expect(await findButton('Nothing to save')).toBeDisabled();
    await pressButton('Feed them again');
    expect(await findButton('Feed 3 crabs')).toBeEnabled();
  });

  it('queues nothing until a death is confirmed', async () => {
    const { session } = await openFeeding();
    await markException('A-002', 'Dead');

    await pressButton('Feed 2 crabs');

    await screen.findByText('Record 1 crab as dead?');
    expect(listQueuedItems(session)).toEqual([]);
  });

  it('resumes after a restart', async () => {
    const { api, device, services } = await openFeeding({ isOnline: true });
    await markException('A-002', 'Skip');
    screen.unmount();
    stopServices(services);

    await openFeeding({ api, device });

    expect(await findButton('A-002, Skipped')).toBeOnTheScreen();
  });

  it("applies yesterday's exceptions only once they are restored", async () => {
    await openFeeding();
    await markException('A-002', 'Skip');
    await act(async () => navigationRef.goBack());
    const getRealNow = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + DAY_MS);

    await navigateTo('BatchEntry', { rowId: 'A', activityType: 'feeding' });

    expect(await findButton('Feed 3 crabs')).toBeOnTheScreen();
    await pressButton('Restore');
    expect(await findButton('Feed 2 crabs')).toBeOnTheScreen();
  });
});

describe('bulk stocking', () => {
  async function openStocking() {
    const rowBoxes = buildRowBoxes('A', 4, (index) => (index === 0 ? buildCrab() : null));
    const app = await renderApp({ snapshot: buildSnapshot({ boxes: rowBoxes }), isOnline: false });
    await navigateTo('BulkStocking', { rowId: 'A' });
    return app;
  }

  it('refuses more crabs than there are empty boxes', async () => {
    await openStocking();
    fireEvent.changeText(screen.getByLabelText('Number of crabs'), '4');

    await pressButton('Stock crabs');

    expect(await screen.findByText(/from 1 to 3/)).toBeOnTheScreen();
  });

  it('stocks one box on a double tap', async () => {
    const { session, services } = await openStocking();
    jest.spyOn(services.clock, 'getNow').mockReturnValue(new Date());
    fireEvent.press(screen.getByRole('radio', { name: 'Crab by crab' }));
    await pressButton('Stock A-002');
    await screen.findByText(/^1 crab stocked/);

    await pressButton('Stock A-003');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Stock A-003' })).not.toBeBusy());
    expect(listQueuedItems(session)).toEqual(['stocking A-002']);
  });

  it("saves each crab's own weight in the next empty box", async () => {
    const { session } = await openStocking();
    fireEvent.press(screen.getByRole('radio', { name: 'Crab by crab' }));

    for (const [code, weight] of Object.entries({ 'A-002': '180', 'A-003': '95,5' })) {
      fireEvent.changeText(screen.getByLabelText('Weight'), weight);
      await pressButton(`Stock ${code}`);
      await waitFor(() => expect(screen.getByLabelText('Weight')).toHaveDisplayValue(''));
    }

    expect(session.queueStore.getState().items.map(({ payload }) => payload)).toMatchObject([
      { boxId: 'A-002', weightG: 180 },
      { boxId: 'A-003', weightG: 95.5 },
    ]);
  });
});
