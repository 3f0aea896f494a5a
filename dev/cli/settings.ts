import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { BUILD_DIRECTORY } from '../backend/paths';
import { isPortFree } from '../backend/ports';
import { SetupError } from '../backend/SetupError';

const JWT_SECRET_PATH = path.join(BUILD_DIRECTORY, 'jwt-secret');

/** Returns the port in `variableName`, or `defaultPort`, after checking that it is free. */
export async function getFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1024 || port > 65_535) {
    throw new SetupError(`${variableName} must be an integer from 1024 to 65535.`);
  }
  if (!(await isPortFree(port))) {
    throw new SetupError(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to a free port.`,
    );
  }
  return port;
}

/** The server is reachable from the LAN, so its secret is random; the file keeps sign-ins valid. */
export function loadJwtSecret(): string {
  if (!existsSync(JWT_SECRET_PATH)) {
    writeFileSync(JWT_SECRET_PATH, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(JWT_SECRET_PATH, 'utf8');
}
