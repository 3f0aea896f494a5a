import { execFileSync, spawn } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort, LOOPBACK_HOST } from '@/dev/backend/ports';
import { hasExited, runCommand, stopProcess } from '@/dev/backend/processes';
import { waitUntil } from '@/dev/backend/waitUntil';

import { queryDatabase } from './queryDatabase';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

const readOutput = (command: string, args: string[]) =>
  execFileSync(command, args, { encoding: 'utf8' }).trim();

export function getPostgresExecutable(name: string): string {
  return path.join(readOutput('pg_config', ['--bindir']), name);
}

/** PostgreSQL refuses to run as root. */
function getUnprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const readId = (flag: string) => Number(readOutput('id', [flag, 'nobody']));
  return { uid: readId('-u'), gid: readId('-g') };
}

/** Creates and starts a PostgreSQL cluster in a temporary directory, which `remove` deletes. */
export async function startCluster() {
  const directory = await mkdtemp(path.join(tmpdir(), 'brackish-cluster-'));
  const user = getUnprivilegedUser();
  if (user) await chown(directory, user.uid, user.gid);
  const spawnOptions = { ...user, cwd: directory };
  await runCommand(
    getPostgresExecutable('initdb'),
    [
      '-D',
      directory,
      '-U',
      'postgres',
      '--auth=trust',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    ],
    spawnOptions,
  );

  const port = await findFreePort();
  const url = `postgres://postgres@${LOOPBACK_HOST}:${port}/postgres`;

  async function startPostmaster() {
    const args = ['-D', directory, '-h', LOOPBACK_HOST, '-p', String(port), '-k', directory];
    const child = spawn(getPostgresExecutable('postgres'), args, {
      ...spawnOptions,
      stdio: 'ignore',
    });
    await waitUntil(`PostgreSQL on port ${port}`, () => {
      if (hasExited(child)) throw new Error(`postgres ${args.join(' ')} exited at start`);
      return queryDatabase(url, 'SELECT').catch(() => undefined);
    });
    return child;
  }

  let postmaster = await startPostmaster();
  // SIGQUIT skips the shutdown checkpoint, so the next start runs crash recovery.
  const crashPostmaster = () => stopProcess(postmaster, 'SIGQUIT');

  return {
    url,
    async crashAndRestart() {
      await crashPostmaster();
      postmaster = await startPostmaster();
    },
    async remove() {
      await crashPostmaster();
      await rm(directory, { recursive: true });
    },
  };
}
