import { buildApiServer } from '@/dev/backend/apiServer';

import { buildWebApp } from './webBuild';

/** E2E_SKIP_BUILD=1 reuses the server and web app of the previous run. */
export default async function buildArtifacts() {
  if (process.env.E2E_SKIP_BUILD !== '1') {
    await Promise.all([buildApiServer(), buildWebApp()]);
  }
}
