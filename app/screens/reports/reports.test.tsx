import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { navigateTo, renderApp } from '@/test/helpers/renderApp';
import type { WaterReport } from '@/types/api';

const FIGURES = { min: 20, max: 21.5, mean: 20.6667, readingCount: 3, outOfRangeCount: 0 };
const NO_FIGURES = { min: null, max: null, mean: null, readingCount: 0, outOfRangeCount: 0 };
const REPORT: WaterReport = {
  summary: FIGURES,
  buckets: [
    { ...FIGURES, label: '2026-01-01', startAt: '2026-01-01T00:00:00Z' },
    { ...NO_FIGURES, label: '2026-01-02', startAt: '2026-01-02T00:00:00Z' },
  ],
};

async function openReports() {
  const app = await renderApp();
  app.api.handle('get', '/reports', () => REPORT);
  await navigateTo('Tabs', { screen: 'Reports' });
  await screen.findByText('1 Jan');
  return app;
}

it('shows the mean with every digit of the reply', async () => {
  await openReports();

  const expected = 'Day 1 Jan, Min 20.0, Max 21.5, Mean 20.6667, Count 3, Out of range 0';
  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

it('shows a dash for each figure of an empty bucket', async () => {
  await openReports();

  const expected = 'Day 2 Jan, Min —, Max —, Mean —, Count —, Out of range —';
  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

it('draws the chart once its width is known', async () => {
  await openReports();

  fireEvent(screen.getByTestId('water-chart'), 'layout', {
    nativeEvent: { layout: { width: 360 } },
  });

  expect(screen.getByLabelText(/^Chart of Salinity/)).toBeOnTheScreen();
});

it('does not reload the report while its tab is hidden', async () => {
  const { api, session } = await openReports();
  await navigateTo('Tabs', { screen: 'Water' });
  const expected = api.listRequests('/reports').length;

  await act(async () => {
    api.updateSnapshot({});
    await session.syncNow();
  });

  expect(api.listRequests('/reports')).toHaveLength(expected);
});

it('reloads the report when its tab is shown again', async () => {
  const { api } = await openReports();
  await navigateTo('Tabs', { screen: 'Water' });
  api.handle('get', '/reports', () => ({ ...REPORT, summary: { ...FIGURES, readingCount: 41 } }));

  await navigateTo('Tabs', { screen: 'Reports' });

  expect(await screen.findByText('41')).toBeOnTheScreen();
});

it('reloads the report when it is pulled down', async () => {
  const { api } = await openReports();
  api.handle('get', '/reports', () => ({ ...REPORT, summary: { ...FIGURES, readingCount: 41 } }));

  const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1)!;
  await act(async () => fireEvent(refreshControl, 'refresh'));

  expect(await screen.findByText('41')).toBeOnTheScreen();
});

it('requests the day of a tapped line', async () => {
  const { api } = await openReports();

  await act(async () => fireEvent.press(screen.getByText('2 Jan')));

  expect(await screen.findByText('2 Jan 2026')).toBeOnTheScreen();
  expect(api.listRequests('/reports').at(-1)).toMatchObject({
    query: { period: 'day', date: '2026-01-02' },
  });
});

it('marks the report as a copy while offline', async () => {
  const { setOnline } = await openReports();

  await setOnline(false);

  expect(await screen.findByText(/Showing the copy loaded/)).toBeOnTheScreen();
});

it('shows an empty state for a production period without crabs', async () => {
  const { api } = await openReports();
  api.handle('get', '/farms/{farmId}/production', () => ({
    summary: { stockedCount: 0, harvestedCount: 0, harvestedKg: 0, diedCount: 0, feedKg: 0 },
    lots: [],
    rows: [],
    deathCauses: [],
    buckets: [],
  }));

  await act(async () => fireEvent.press(screen.getByText('Production')));

  expect(await screen.findByText('No production in this period')).toBeOnTheScreen();
});
