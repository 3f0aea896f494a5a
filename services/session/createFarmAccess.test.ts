import { FARM_ID } from '@/test/helpers/builders';
import { startPhone } from '@/test/helpers/startPhone';

it('does not reopen a farm from the cache while it is being forgotten', async () => {
  const { session, setOnline } = await startPhone();
  setOnline(false);

  const removal = session.forgetFarm(FARM_ID);
  const reopening = session.openFarm(FARM_ID);

  await expect(reopening).rejects.toMatchObject({ code: 'network' });
  await removal;
});

it('clears revokedFarmName when a farm is opened', async () => {
  const { session } = await startPhone();
  await session.forgetFarm(FARM_ID);
  expect(session.accountStore.getState().revokedFarmName).toBe('North Shed');

  await session.openFarm(FARM_ID);

  expect(session.accountStore.getState().revokedFarmName).toBeUndefined();
});
