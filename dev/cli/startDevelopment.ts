import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { buildApiServer, startApiServer } from '../backend/apiServer';
import { getDatabaseUrl, hasDatabase } from '../backend/database';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../backend/expoCli';
import { startMailInbox } from '../backend/mailInbox';
import { PROJECT_DIRECTORY } from '../backend/paths';
import { hasExited, stopProcess } from '../backend/processes';
import { SetupError } from '../backend/SetupError';
import { waitUntil } from '../backend/waitUntil';
import { createDemoDatabase } from './createDemoDatabase';
import { printMail, printServerProblems, printSummary } from './output';
import { getFreePort, loadJwtSecret } from './settings';

const DATABASE_NAME = process.env.DEV_DATABASE_NAME || 'brackish_dev';
const EXPO_START_TIMEOUT_MS = 300_000;

let isInterrupted = false;
const interruption = new Promise<void>((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      isInterrupted = true;
      resolve();
    });
  }
});
const stopCallbacks: (() => Promise<void>)[] = [];

function startExpo(expoPort: number, apiPort: number) {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', String(expoPort), 'dev'], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...EXPO_ENVIRONMENT, ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) },
  });
}

async function runDevelopment() {
  const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const apiPort = await getFreePort('API_PORT', 8080);
  const expoPort = await getFreePort('EXPO_PORT', 8081);
  const isSeeded = await hasDatabase(DATABASE_NAME);

  console.log('Building the server...');
  await buildApiServer();
  if (!isSeeded || options.reset) {
    console.log(`Creating the database ${DATABASE_NAME} with the demo farm...`);
    await createDemoDatabase(DATABASE_NAME, interruption);
  }
  if (isInterrupted) {
    return;
  }

  const inbox = await startMailInbox(printMail);
  stopCallbacks.push(inbox.stop);
  const server = await startApiServer({
    databaseUrl: getDatabaseUrl(DATABASE_NAME),
    smtpPort: inbox.port,
    jwtSecret: loadJwtSecret(),
    port: apiPort,
    environment: {
      HTTP_ADDR: `:${apiPort}`,
      CORS_ORIGINS: `http://localhost:${expoPort},http://127.0.0.1:${expoPort}`,
    },
    onOutput: printServerProblems,
  });
  stopCallbacks.push(server.stop);
  const expo = startExpo(expoPort, apiPort);
  stopCallbacks.push(() => stopProcess(expo));
  const childExit = Promise.race([once(server.child, 'exit'), once(expo, 'exit')]);

  const isStopping = () => isInterrupted || hasExited(expo) || hasExited(server.child);
  const isExpoReady = () => fetch(`http://localhost:${expoPort}/status`).catch(() => null);
  await waitUntil('Expo', async () => isStopping() || (await isExpoReady()), EXPO_START_TIMEOUT_MS);
  if (!isStopping()) {
    await printSummary(apiPort, expoPort);
  }

  await Promise.race([interruption, childExit]);
  // On Ctrl-C a child can exit, with code 0, before this process handles the signal.
  if (expo.exitCode !== 0 && server.child.exitCode !== 0 && !isInterrupted) {
    throw new SetupError(`${hasExited(expo) ? 'Expo' : 'The server'} stopped unexpectedly.`);
  }
}

runDevelopment()
  .catch((error: unknown) => {
    if (!isInterrupted) {
      console.error(error instanceof SetupError ? error.message : error);
      process.exitCode = 1;
    }
  })
  .finally(async () => {
    for (const stop of stopCallbacks.toReversed()) {
      await stop();
    }
    // An interrupted seeding may still be polling the inbox.
    process.exit();
  });
