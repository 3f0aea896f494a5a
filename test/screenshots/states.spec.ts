import { randomUUID } from 'node:crypto';

import { test } from './support/fixtures';
import type { Recorder } from './support/Recorder';
import type { Seed } from './support/seedFarm';

/** The routes that screens query, as opposed to the snapshot that the phone stores. */
const QUERY_URL = /\/(timeline|reports|members|invites|readings\?|(crabs|issues)\/)/;

async function captureQueryScreens(recorder: Recorder, seed: Seed, state: string) {
  await recorder.openScreen('BoxDetail', { boxId: seed.box.id });
  await recorder.capture(state);
  await recorder.openScreen('CrabRecord', { crabId: seed.deadCrabId });
  await recorder.capture(state);
  await recorder.openScreen('IssueDetail', { issueId: seed.issueId });
  await recorder.capture(state);
  await recorder.openScreen('Readings', { parameterId: seed.parameterId });
  await recorder.capture(state);
  await recorder.openScreen('Members');
  await recorder.capture(state);
  await recorder.openTab('Reports');
  await recorder.capture(state);
}

test('loading', async ({ owner, seed, device, page, recorder }) => {
  await page.route(QUERY_URL, () => undefined);
  await device.open(owner);
  await captureQueryScreens(recorder, seed, 'loading');
});

test('server error', async ({ owner, seed, device, page, recorder }) => {
  await page.route(QUERY_URL, (route) => route.fulfill({ status: 500 }));
  await device.open(owner);
  await captureQueryScreens(recorder, seed, 'error');
});

test('offline queries', async ({ owner, seed, device, recorder }) => {
  await device.open(owner);
  await recorder.openTab('Boxes');
  await device.goOffline();
  await captureQueryScreens(recorder, seed, 'offline');
});

test('offline tabs and settings', async ({ owner, seed: _seed, device, recorder }) => {
  await device.open(owner);
  await recorder.openTab('Settings');
  await device.goOffline();
  for (const name of ['Boxes', 'Today', 'Water'] as const) {
    await recorder.openTab(name);
    await recorder.capture('offline');
  }
  for (const name of ['RowForm', 'Statuses', 'ParameterForm', 'FarmSettings'] as const) {
    await recorder.openScreen(name);
    await recorder.capture('offline');
  }
});

test('empty farm', async ({ farm, device, recorder }) => {
  await device.open(farm.account);
  for (const name of ['Boxes', 'Today', 'Water', 'Reports'] as const) {
    await recorder.openTab(name);
    await recorder.capture('empty');
  }
  for (const name of ['Rows', 'Labels', 'BoxSearch', 'OpenIssues'] as const) {
    await recorder.openScreen(name);
    await recorder.capture('empty');
  }
  await recorder.openScreen('Readings', { parameterId: (await farm.getParameter('pH')).id });
  await recorder.capture('empty');
});

test('first row of a new farm', async ({ farm, device, page, recorder }) => {
  await farm.addRow({ name: 'A', boxCount: 12 });
  await device.open(farm.account);
  await page.getByRole('button', { name: 'Print labels' }).waitFor();
  await recorder.capture('setup');
  await recorder.openTab('Today');
  await recorder.capture('setup');
});

test('stored copy', async ({ owner, seed: _seed, device, page, recorder }) => {
  await device.open(owner);
  await recorder.openTab('Reports');
  await page.getByText('Min to max').waitFor();
  await device.goOffline();
  await recorder.capture('stored-copy');
});

test('read-only', async ({ worker, seed, device, recorder }) => {
  await device.open(worker);
  for (const name of [
    'Rows',
    'Labels',
    'Statuses',
    'Symptoms',
    'Parameters',
    'WaterSystems',
    'FarmSettings',
    'Members',
  ] as const) {
    await recorder.openScreen(name);
    await recorder.capture('read-only');
  }
  await recorder.openScreen('RowBoxes', { rowId: seed.rowId });
  await recorder.capture('read-only');
  await recorder.openScreen('ParameterForm', { parameterId: seed.parameterId });
  await recorder.capture('read-only');
});

test('deleted on another phone', async ({ farm, device, recorder }) => {
  const id = randomUUID();
  await device.open(farm.account);
  for (const name of ['BoxDetail', 'Transfer', 'IssueForm'] as const) {
    await recorder.openScreen(name, { boxId: id });
    await recorder.capture('deleted');
  }
  for (const name of ['RowBoxes', 'BulkStocking'] as const) {
    await recorder.openScreen(name, { rowId: id });
    await recorder.capture('deleted');
  }
  await recorder.openScreen('AlertBoxes', { alertId: id });
  await recorder.capture('empty');
});
