import { createAccount, type Backend } from '../backend/accounts';
import { FarmClient } from '../backend/FarmClient';
import { createCalendar } from './createCalendar';
import { createRandom } from './createRandom';
import { DEMO_LOGINS } from './demoLogins';
import { seedCrabHistory } from './seedCrabHistory';
import { seedCurrentState } from './seedCurrentState';
import { seedLayout } from './seedLayout';
import { seedReadings, seedUntestedSystem } from './seedReadings';

const RANDOM_SEED = 20_260_101;

/** Creates the demo farm through the API, and returns a client for each of its two members. */
export async function seedDemoFarm(backend: Backend) {
  const ownerAccount = await createAccount(backend, DEMO_LOGINS.owner);
  const workerAccount = await createAccount(backend, DEMO_LOGINS.worker);
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const owner = await FarmClient.create(ownerAccount, { timezone });
  const worker = await owner.addWorker(workerAccount);

  const calendar = createCalendar(new Date());
  const random = createRandom(RANDOM_SEED);
  const context = { owner, worker, calendar, random };

  await seedLayout(owner);
  await seedReadings(worker, calendar, random);
  await seedUntestedSystem(owner, calendar);
  await seedCurrentState(await seedCrabHistory(context), context);
  return { owner, worker };
}
