import { spawn, spawnSync } from 'node:child_process';
import path from 'node:path';

import { BUILD_DIRECTORY, PROJECT_DIRECTORY } from './paths';
import { findFreePort, LOOPBACK_HOST } from './ports';
import { hasExited, runCommand, stopProcess } from './processes';
import { SetupError } from './SetupError';
import { waitUntil } from './waitUntil';

const EXECUTABLE_PATH = path.join(
  BUILD_DIRECTORY,
  process.platform === 'win32' ? 'server.exe' : 'server',
);

export type ApiServerOptions = {
  databaseUrl: string;
  smtpPort: number;
  jwtSecret: string;
  /** Defaults to a free port. */
  port?: number;
  /** Further variables of the server; they override the ones set here. */
  environment?: Record<string, string>;
  onOutput?(text: string): void;
};

export type ApiServer = Awaited<ReturnType<typeof startApiServer>>;

export async function buildApiServer() {
  if (spawnSync('go', ['version']).error) {
    throw new SetupError('Go is not installed, or `go` is not on PATH. See https://go.dev/dl/');
  }
  await runCommand('go', ['-C', 'server', 'build', '-o', EXECUTABLE_PATH, './cmd/server'], {
    cwd: PROJECT_DIRECTORY,
  });
}

/** Starts the executable from `buildApiServer`, and resolves once it has migrated and listens. */
export async function startApiServer(options: ApiServerOptions) {
  const port = options.port ?? (await findFreePort());
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const child = spawn(EXECUTABLE_PATH, {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      JWT_SECRET: options.jwtSecret,
      HTTP_ADDR: `${LOOPBACK_HOST}:${port}`,
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(options.smtpPort),
      SMTP_USERNAME: '',
      SMTP_PASSWORD: '',
      SMTP_FROM: 'brackish@example.com',
      SMTP_TLS: 'none',
      ...options.environment,
    },
  });

  let startupOutput = '';
  let isReady = false;
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      if (isReady) {
        options.onOutput?.(text);
      } else {
        startupOutput += text;
      }
    });
  }

  try {
    isReady = await waitUntil(`${url}/healthz`, async () => {
      if (hasExited(child)) {
        throw new SetupError(`The server exited at start:\n${startupOutput}`);
      }
      const response = await fetch(`${url}/healthz`).catch(() => null);
      return response?.ok;
    });
  } catch (error) {
    await stopProcess(child, 'SIGKILL');
    throw error;
  }

  return { url, port, child, stop: (signal?: NodeJS.Signals) => stopProcess(child, signal) };
}
