import { seedDemoFarm } from '@/dev/demo/seedDemoFarm';

import { test } from './support/fixtures';

// The light variants are the source of docs/images.
test('demo farm', async ({ backend, device, page, recorder }) => {
  const { owner } = await seedDemoFarm(backend);
  await device.open(owner.account);
  for (const name of ['Boxes', 'Today', 'Water', 'Reports'] as const) {
    await recorder.openTab(name);
    await recorder.capture('demo');
  }
  await page.getByRole('button', { name: /^Previous/ }).click();
  await recorder.capture('demo-previous');
  await page.getByRole('radio', { name: 'Production' }).click();
  await recorder.capture('demo-production');
  await recorder.openScreen('BoxDetail', { boxId: (await owner.getBox('C-015')).id });
  await recorder.capture('demo');
});
