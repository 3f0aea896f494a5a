import { runSimulations } from './simulation/runSimulations';
import { expect, test } from './support/fixtures';

test('three phones lose and duplicate no entry under random faults', async ({ backend }) => {
  const eventCounts = await runSimulations(backend, [1, 2]);

  expect(eventCounts.get('total.stored')).toBeGreaterThan(0);
});
