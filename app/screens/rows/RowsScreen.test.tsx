import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildBox,
  buildCrab,
  buildRow,
  buildRowBoxes,
  buildSnapshot,
  buildWorkerSnapshot,
} from '@/test/helpers/builders';
import { pressButton } from '@/test/helpers/controls';
import { navigateTo, renderApp } from '@/test/helpers/renderApp';

const BOXES = [buildBox('A-001', buildCrab()), buildBox('A-002'), ...buildRowBoxes('B', 2)];

async function renderRowForm(name: string, boxCount: string, isOnline = true) {
  const app = await renderApp({ isOnline });
  app.api.handle('post', '/farms/{farmId}/rows', ({ body }) => buildRow(body.name));
  await navigateTo('RowForm');
  fireEvent.changeText(screen.getByLabelText('Row name'), name);
  fireEvent.changeText(screen.getByLabelText('Number of boxes'), boxCount);
  return app;
}

async function renderRowBoxes(snapshot = buildSnapshot({ boxes: BOXES })) {
  const app = await renderApp({ snapshot });
  await navigateTo('RowBoxes', { rowId: 'A' });
  return app;
}

describe('row form', () => {
  it.each([
    ['0', 'Enter a value from 1 to 200'],
    ['201', 'Enter a value from 1 to 200'],
    ['1,5', 'Enter a whole number'],
  ])('refuses the box count %s', async (boxCount, expected) => {
    const { api } = await renderRowForm('A', boxCount);

    fireEvent.press(screen.getByText('Add row'));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(api.listRequests('/farms/{farmId}/rows')).toEqual([]);
  });

  it('keeps the typed values when the save fails', async () => {
    await renderRowForm('North', '12', false);

    fireEvent.press(screen.getByText('Add row'));

    await screen.findByText(/^No connection/);
    expect(screen.getByLabelText('Row name')).toHaveDisplayValue('North');
  });
});

describe('row boxes', () => {
  it('keeps a selection made while an earlier deletion finishes', async () => {
    const { api, session } = await renderRowBoxes();
    api.handle('post', '/farms/{farmId}/box-deletions', () => undefined);
    const finishDeletion = api.delay('/farms/{farmId}/box-deletions');
    fireEvent.press(screen.getByRole('checkbox', { name: /A-002/ }));
    await pressButton('Delete 1');
    await pressButton('Delete');
    await act(async () => {
      api.updateSnapshot({ boxes: [], deletedBoxIds: ['A-002'] });
      await session.syncNow();
    });

    fireEvent.press(screen.getByRole('checkbox', { name: /A-001/ }));
    await act(async () => finishDeletion());
    await screen.findByText(/deleted/);

    expect(screen.getByRole('checkbox', { name: /A-001/ })).toBeChecked();
  });

  it('previews the codes that follow the existing boxes', async () => {
    await renderRowBoxes();
    fireEvent.press(screen.getByText('Add boxes'));

    fireEvent.changeText(screen.getByLabelText('Number of boxes'), '10');

    expect(await screen.findByText('Codes: A-003 to A-012')).toBeOnTheScreen();
  });

  it('refuses to delete a row that has boxes', async () => {
    await renderRowBoxes();

    fireEvent.press(screen.getByText('Delete row'));

    expect(await screen.findByText('Move or delete this row’s boxes first')).toBeOnTheScreen();
  });

  it('names the occupied box that prevents a deletion', async () => {
    await renderRowBoxes();
    fireEvent.press(screen.getByText('Select all'));

    fireEvent.press(screen.getByText('Delete 2'));

    expect(await screen.findByText(/^A-001 holds a crab/)).toBeOnTheScreen();
  });

  it('has no edit control for a worker', async () => {
    await renderRowBoxes(buildWorkerSnapshot({ boxes: BOXES }));

    expect(screen.getByText('Only the farm’s owner can change this.')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Edit|Add boxes|Delete row|Select all)$/)).toBeNull();
  });
});

describe('row list', () => {
  it('has no edit control for a worker', async () => {
    await renderApp({ snapshot: buildWorkerSnapshot({ boxes: BOXES }) });

    await navigateTo('Rows');

    expect(screen.getByText('Row B')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Add row|Move row)/)).toBeNull();
  });
});
