import { test as baseTest } from '@playwright/test';

import { createAccount } from '@/dev/backend/accounts';
import { FarmClient } from '@/dev/backend/FarmClient';
import { startTemporaryBackend, type TemporaryBackend } from '@/dev/backend/temporaryBackend';

import { Phone } from './Phone';
import { startCluster, type Cluster } from './startCluster';

export { expect } from '@playwright/test';

type TestFixtures = { backend: TemporaryBackend; farm: FarmClient; phone: Phone };

export const test = baseTest.extend<TestFixtures, { cluster: Cluster }>({
  /** Every backend of a worker uses this cluster, so that a test may crash it. */
  cluster: [
    async ({}, use) => {
      const cluster = await startCluster();
      process.env.DATABASE_URL = cluster.url;
      await use(cluster);
      await cluster.remove();
    },
    { scope: 'worker', auto: true, timeout: 120_000 },
  ],

  async backend({}, use) {
    const backend = await startTemporaryBackend();
    await use(backend);
    await backend.stop();
  },

  async farm({ backend }, use) {
    const farm = await FarmClient.create(await createAccount(backend));
    await farm.addRow({ name: 'A', boxCount: 3 });
    await use(farm);
  },

  async phone({ backend, farm }, use) {
    const phone = new Phone(backend.apiUrl);
    await phone.signIn(farm.account, farm.id);
    await phone.drainQueue();
    await use(phone);
    phone.stop();
  },
});
