import { act, fireEvent, screen } from '@testing-library/react-native';

import { BoxTile } from '@/app/shared/boxGrid/BoxTile';
import {
  buildBox,
  buildCrab,
  buildLatestReading,
  buildOpenIssue,
  buildRow,
  buildRowBoxes,
  buildSnapshot,
  buildWorkerSnapshot,
} from '@/test/helpers/builders';
import { navigateTo, renderApp } from '@/test/helpers/renderApp';
import type { Box, Snapshot } from '@/types/api';

import { OverviewBlock } from './OverviewBlock';

async function renderLayout(snapshot: Snapshot) {
  const app = await renderApp({ snapshot });
  await screen.findByLabelText('Show overview');
  return app;
}

function renderBoxes(boxes: Box[]) {
  return renderLayout(buildSnapshot({ boxes }));
}

function buildRows(rowCount: number): Box[] {
  return Array.from({ length: rowCount }, (_, index) =>
    buildRowBoxes(`R${index + 1}`, 200, () => buildCrab()),
  ).flat();
}

/** A tile gets a new props object exactly when its line renders. */
function listTileProps() {
  return screen.UNSAFE_queryAllByType(BoxTile).map((tile) => tile.props);
}

describe('tiles', () => {
  it('mounts only the nearby tiles of 50 rows of 200 boxes', async () => {
    await renderBoxes(buildRows(50));

    expect(listTileProps().length).toBeLessThanOrEqual(150);
    expect(screen.getByLabelText('R1-001, Healthy')).toBeOnTheScreen();
  });

  it('filters boxes that are not mounted', async () => {
    const sickBox = buildBox('R50-201', buildCrab({ statusId: 'sick' }));
    await renderBoxes([...buildRows(50), sickBox]);

    fireEvent.press(screen.getByText('Sick 1'));

    await screen.findByLabelText('R50-201, Sick');
    expect(listTileProps()).toHaveLength(1);
  });

  it('renders only the changed line while another line has a pending item', async () => {
    const boxes = buildRowBoxes('A', 16, (index) => buildCrab({ id: `crab-${index + 1}` }));
    const { session, setOnline } = await renderBoxes(boxes);
    await setOnline(false);
    const markSick = (boxId: string, crabId: string) =>
      act(() =>
        session.saveItems([{ kind: 'statusEvent', boxId, payload: { crabId, statusId: 'sick' } }]),
      );
    await markSick('A-001', 'crab-1');
    const previousProps = listTileProps();

    await markSick('A-006', 'crab-6');

    const renderedProps = listTileProps().filter((props) => !previousProps.includes(props));
    const actual = renderedProps.map((props) => props.tile.code);
    expect(actual).toEqual(['A-005', 'A-006', 'A-007', 'A-008']);
  });

  it('reports an open issue on the tile and in the row header', async () => {
    const crab = buildCrab({ openIssues: [buildOpenIssue()] });

    await renderBoxes([buildBox('A-001', crab), buildBox('A-002')]);

    expect(screen.getByLabelText('A-001, Healthy, open issue')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 stocked · 1 issue')).toBeOnTheScreen();
  });

  it('offers to clear a filter that matches nothing', async () => {
    await renderBoxes(buildRowBoxes('A', 2));
    fireEvent.press(screen.getByText('Sick 0'));

    fireEvent.press(await screen.findByText('Show all boxes'));

    expect(await screen.findByLabelText('A-001, Empty')).toBeOnTheScreen();
  });

  it('gives a worker no control on an empty farm', async () => {
    await renderApp({ snapshot: buildWorkerSnapshot() });

    await screen.findByText('The boxes are not set up yet');
    expect(screen.queryByText('Add your first row')).toBeNull();
  });
});

describe('row header', () => {
  it('shows a reading outside its target only on the row of that water system', async () => {
    const rows = [buildRow('A', { waterSystemId: 'main' }), buildRow('B')];
    const latestReadings = [buildLatestReading({ value: 9.5 })];

    await renderLayout(buildSnapshot({ rows, latestReadings }));

    expect(screen.getAllByText(/^pH 9\.50 · Out of range/)).toHaveLength(1);
  });

  it('omits the owner’s actions for a worker', async () => {
    await renderLayout(buildWorkerSnapshot({ boxes: [buildBox('A-001', buildCrab())] }));

    fireEvent.press(screen.getByText('Row A'));

    expect(screen.getByLabelText('Feed')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Edit row|QR labels)$/)).toBeNull();
  });
});

describe('selection', () => {
  it('saves one activity for each crab of a selected row', async () => {
    const boxes = buildRowBoxes('A', 3, (index) => (index < 2 ? buildCrab() : null));
    const { api, session } = await renderBoxes(boxes);
    fireEvent.press(screen.getByText('Row A'));
    fireEvent.press(screen.getByLabelText('Select boxes'));
    fireEvent.press(screen.getByText('Select all'));
    fireEvent.press(screen.getByText('Moult'));

    fireEvent.press(await screen.findByText('Save'));

    await screen.findByText('Moult check saved for 2 crabs');
    await act(session.syncNow);
    expect(api.listRequests('/activities')).toMatchObject([
      { body: { items: boxes.slice(0, 2).map((box) => ({ crabId: box.crab?.id })) } },
    ]);
  });
});

describe('overview', () => {
  it('draws one path for each colour of a row', async () => {
    await renderBoxes(buildRowBoxes('A', 200, (index) => (index % 2 ? buildCrab() : null)));

    fireEvent.press(screen.getByLabelText('Show overview'));

    await screen.findByLabelText('Show A-001 to A-200 as tiles');
    const block = screen.UNSAFE_getByType(OverviewBlock);
    expect(block.findAll((node) => String(node.type) === 'RNSVGPath')).toHaveLength(2);
  });

  it('is shown again after a restart', async () => {
    const { api, device } = await renderBoxes(buildRowBoxes('A', 4));
    fireEvent.press(screen.getByLabelText('Show overview'));
    await screen.findByLabelText('Show tiles');
    screen.unmount();

    await renderApp({ api, device });

    expect(await screen.findByLabelText('Show A-001 to A-004 as tiles')).toBeOnTheScreen();
  });
});

describe('set-up steps', () => {
  it('offers stocking once the labels are shared', async () => {
    await renderBoxes(buildRowBoxes('A', 2));
    fireEvent.press(screen.getByText('Print labels'));

    fireEvent.press(await screen.findByText('Share PDF'));

    expect(await screen.findByText('Next: stock your crabs')).toBeOnTheScreen();
  });
});

describe('box search', () => {
  it('opens the best match with its status sheet when asked to', async () => {
    await renderBoxes(buildRowBoxes('A', 40, () => buildCrab()));
    await navigateTo('BoxSearch', { opensStatusSheet: true });

    fireEvent.changeText(screen.getByLabelText('Box code'), ' a3 ');
    fireEvent(screen.getByLabelText('Box code'), 'submitEditing');

    expect(await screen.findByText('Tap a status to save it')).toBeOnTheScreen();
    expect(screen.getByLabelText('A-003')).toBeOnTheScreen();
  });
});
