import { seedDemoFarm } from '@/dev/demo/seedDemoFarm';

import { expect, test } from './support/fixtures';

test('the demo farm has a crab in every default status', async ({ backend }) => {
  const { owner } = await seedDemoFarm(backend);

  const { boxes, statuses } = await owner.getSnapshot();

  const actual = new Set(boxes.flatMap((box) => box.crab?.statusId ?? []));
  expect(actual).toEqual(new Set(statuses.map((status) => status.id)));
});
