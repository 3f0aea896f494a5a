import { createAccount } from '@/dev/backend/accounts';
import { FarmClient } from '@/dev/backend/FarmClient';

import { test as e2eTest } from '../../e2e/support/fixtures';
import { NAME_SETS, type Names } from './names';
import { Recorder } from './Recorder';
import { seedFarm, type Seed } from './seedFarm';
import type { VariantName } from './variants';

export type CaptureOptions = { nameSet: keyof typeof NAME_SETS; variantNames: VariantName[] };

type CaptureFixtures = {
  names: Names;
  /** Fills `farm`. Without this fixture the farm is empty. */
  seed: Seed;
  recorder: Recorder;
};

export const test = e2eTest.extend<CaptureOptions & CaptureFixtures>({
  nameSet: ['typical', { option: true }],
  variantNames: [['light'], { option: true }],
  names: ({ nameSet }, use) => use(NAME_SETS[nameSet]),
  owner: async ({ backend, names }, use) =>
    use(await createAccount(backend, { displayName: names.owner })),
  farm: async ({ owner, names }, use) => use(await FarmClient.create(owner, { name: names.farm })),
  worker: async ({ backend, farm, names }, use) => {
    const worker = await createAccount(backend, { displayName: names.worker });
    await farm.addWorker(worker);
    await use(worker);
  },
  seed: async ({ farm, names }, use) => use(await seedFarm(farm, names)),
  recorder: ({ page, variantNames }, use) => use(new Recorder(page, variantNames)),
});
