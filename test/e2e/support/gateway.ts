import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';

import { createProxyServer } from 'http-proxy-3';
import serveStatic from 'serve-static';

import { createClientAddress } from '@/dev/backend/apiClient';
import { getPort, LOOPBACK_HOST } from '@/dev/backend/ports';

import { WEB_BUILD_DIRECTORY } from './webBuild';

export type Gateway = Awaited<ReturnType<typeof startGateway>>;

/**
 * One device's network: serves the web build and forwards everything else to `apiUrl`. While
 * disconnected it drops API requests and WebSockets, and still serves the build, as a phone still
 * has its installed app.
 */
export async function startGateway(apiUrl: string) {
  const serveBuild = serveStatic(WEB_BUILD_DIRECTORY);
  const proxy = createProxyServer({
    target: apiUrl,
    headers: { 'x-forwarded-for': createClientAddress() },
  });
  proxy.on('error', (_error, request) => request.socket.destroy());

  const apiSockets = new Set<Socket>();
  let isConnected = true;

  function forwardIfConnected({ socket }: IncomingMessage, forward: () => void) {
    if (isConnected) {
      apiSockets.add(socket);
      forward();
    } else {
      socket.destroy();
    }
  }

  const server = createServer((request, response) =>
    serveBuild(request, response, () =>
      forwardIfConnected(request, () => proxy.web(request, response)),
    ),
  );
  server.on('upgrade', (request, socket, head) =>
    forwardIfConnected(request, () => proxy.ws(request, socket, head)),
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  function setConnected(nextIsConnected: boolean) {
    isConnected = nextIsConnected;
    if (!isConnected) {
      apiSockets.forEach((socket) => socket.destroy());
      apiSockets.clear();
    }
  }

  return {
    url: `http://${LOOPBACK_HOST}:${getPort(server)}`,
    setConnected,
    async stop() {
      setConnected(false);
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
