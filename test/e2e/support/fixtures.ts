import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import { createAccount, type Account } from '@/dev/backend/accounts';
import { FarmClient } from '@/dev/backend/FarmClient';
import { startTemporaryBackend, type TemporaryBackend } from '@/dev/backend/temporaryBackend';

import { Device } from './Device';

type TestFixtures = {
  /** A verified account. It has no farm unless the test also uses `farm`. */
  owner: Account;
  /** The farm "North Shed" of `owner`, in UTC, with the defaults and no rows. */
  farm: FarmClient;
  /** A verified account that has joined `farm`. */
  worker: Account;
  device: Device;
  secondDevice: Device;
};

async function provideDevice(
  context: BrowserContext,
  backend: TemporaryBackend,
  use: (device: Device) => Promise<void>,
) {
  const device = await Device.start(context, backend.apiUrl);
  await use(device);
  await device.stop();
  expect(device.pageErrors, 'uncaught errors in the page').toEqual([]);
}

export const test = baseTest.extend<TestFixtures, { backend: TemporaryBackend }>({
  backend: [
    async ({}, use) => {
      const backend = await startTemporaryBackend((text) => {
        const errorLines = text.split('\n').filter((line) => line.includes('ERROR'));
        errorLines.forEach((line) => process.stderr.write(`${line}\n`));
      });
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  owner: async ({ backend }, use) => use(await createAccount(backend)),
  farm: async ({ owner }, use) => use(await FarmClient.create(owner)),
  worker: async ({ backend, farm }, use) => {
    const worker = await createAccount(backend, { displayName: 'Worker 1' });
    await farm.addWorker(worker);
    await use(worker);
  },
  device: ({ context, backend }, use) => provideDevice(context, backend, use),
  page: ({ device }, use) => use(device.page),
  secondDevice: async ({ browser, backend }, use) => {
    const context = await browser.newContext();
    await provideDevice(context, backend, use);
    await context.close();
  },
});

export { expect };
