import { once } from 'node:events';
import { createServer, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export function getPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error('server is not listening on a TCP port');
  }
  return address.port;
}

async function bindAndRelease(port: number, host?: string): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const boundPort = getPort(server);
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort(): Promise<number> {
  return bindAndRelease(0, LOOPBACK_HOST);
}

export async function isPortFree(port: number): Promise<boolean> {
  try {
    // On macOS a listener on one of these addresses does not block the other.
    await bindAndRelease(port);
    await bindAndRelease(port, LOOPBACK_HOST);
    return true;
  } catch {
    return false;
  }
}
