import { FARM_ID } from '@/test/helpers/builders';
import { startPhone } from '@/test/helpers/startPhone';

import { ApiError } from './ApiError';

it('rejects a request whose signal aborts before the reply', async () => {
  const { api, session } = await startPhone();
  api.delay('/farms/{farmId}/timeline');
  const controller = new AbortController();
  const request = session.api.get('/farms/{farmId}/timeline', {
    path: { farmId: FARM_ID },
    signal: controller.signal,
  });

  controller.abort();

  await expect(request).rejects.toBeInstanceOf(ApiError);
}, 5000);
