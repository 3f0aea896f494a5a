import { WebSocket } from 'ws';

import type { OpenSocket } from '@/services/sync/createLiveUpdates';

export const openNodeSocket: OpenSocket = (url, protocols, { onMessage, onClose }) => {
  const socket = new WebSocket(url, protocols);
  socket.on('message', (data) => onMessage(data.toString()));
  socket.on('close', onClose);
  // A `close` event follows every error.
  socket.on('error', () => undefined);
  return () => {
    socket.removeAllListeners('message').removeAllListeners('close').terminate();
  };
};
