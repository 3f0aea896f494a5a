import { pressButton } from '../e2e/support/controls';
import { test } from './support/fixtures';

test('occupied box', async ({ owner, seed, device, recorder }) => {
  await device.open(owner);
  await recorder.openScreen('BoxDetail', { boxId: seed.box.id });
  await recorder.capture('filled');
  await recorder.captureSheet('status', 'Change status');
  await recorder.captureSheet('feeding', 'Feed');
  await recorder.captureSheet('moult-check', 'Moult');
  await recorder.captureSheet('weighing', 'Weigh');
  await recorder.captureSheet('note', 'Note');
  await recorder.captureSheet('removal', 'Remove crab');
  await recorder.captureSheet('qr-code', 'Show QR code');
  await recorder.captureSheet('filter', /^This crab/);
});

test('empty box, records and transfer', async ({ owner, seed, device, page, recorder }) => {
  await device.open(owner);
  await recorder.openScreen('BoxDetail', { boxId: seed.emptyBox.id });
  await recorder.capture('empty');
  await recorder.captureSheet('stocking', 'Stock a crab');
  await recorder.openScreen('BoxDetail', { boxId: seed.box.id });
  await pressButton(page, 'More actions');
  await recorder.capture('menu-sheet');
  await recorder.captureSheet('past-crabs', 'Crabs this box has held');
  await recorder.openScreen('CrabRecord', { crabId: seed.crabId });
  await recorder.capture('filled');
  await recorder.openScreen('CrabRecord', { crabId: seed.deadCrabId });
  await recorder.capture('ended');
  await recorder.openScreen('Transfer', { boxId: seed.box.id });
  await recorder.capture('filled');
  await recorder.captureSheet('confirmation', /, Empty$/);
});

test('issues', async ({ owner, seed, device, recorder }) => {
  await device.open(owner);
  await recorder.openScreen('OpenIssues');
  await recorder.capture('filled');
  await recorder.openScreen('IssueForm', { boxId: seed.box.id });
  await recorder.capture('empty');
  await recorder.openScreen('IssueDetail', { issueId: seed.issueId });
  await recorder.capture('filled');
  await recorder.captureSheet('treatment', 'Add treatment');
  await recorder.captureSheet('resolution', 'Resolve');
});
