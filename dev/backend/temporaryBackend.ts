import { randomBytes } from 'node:crypto';

import { startApiServer, type ApiServerOptions } from './apiServer';
import { copyDatabase, createDatabase, dropDatabase, getDatabaseUrl } from './database';
import { startMailInbox } from './mailInbox';
import { LOOPBACK_HOST } from './ports';

export type TemporaryBackend = Awaited<ReturnType<typeof startTemporaryBackend>>;

/**
 * Starts a mail inbox and a server on a new database, which `stop` drops. Call `buildApiServer`
 * first. The server takes each client's address from X-Forwarded-For. The database is empty, or a
 * copy of `templateName`.
 */
export async function startTemporaryBackend(
  onOutput?: ApiServerOptions['onOutput'],
  templateName?: string,
) {
  const databaseName = `brackish_temp_${randomBytes(6).toString('hex')}`;
  await (templateName ? copyDatabase(templateName, databaseName) : createDatabase(databaseName));
  const inbox = await startMailInbox();
  const serverOptions: ApiServerOptions = {
    databaseUrl: getDatabaseUrl(databaseName),
    smtpPort: inbox.port,
    jwtSecret: randomBytes(32).toString('hex'),
    environment: { TRUSTED_PROXIES: LOOPBACK_HOST },
    onOutput,
  };

  async function releaseResources() {
    await inbox.stop();
    await dropDatabase(databaseName);
  }

  let server = await startApiServer(serverOptions).catch(async (error) => {
    await releaseResources();
    throw error;
  });

  return {
    apiUrl: server.url,
    databaseName,
    databaseUrl: serverOptions.databaseUrl,
    inbox,
    /** Pass these to `startApiServer` for another server on the same database. */
    serverOptions,
    getServer: () => server,
    /** Stops the server if it runs, and starts it again on the same port. */
    async restartServer(signal?: NodeJS.Signals) {
      await server.stop(signal);
      server = await startApiServer({ ...serverOptions, port: server.port });
    },
    async stop() {
      await server.stop();
      await releaseResources();
    },
  };
}
