import type { RevisionReply } from '@/types/api';

import { getRetryDelayMs } from './getRetryDelayMs';

export type SocketListeners = { onMessage(text: string): void; onClose(): void };

/** Opens a WebSocket and returns the function that closes it without calling `onClose`. */
export type OpenSocket = (
  url: string,
  protocols: string[],
  listeners: SocketListeners,
) => () => void;

type LiveUpdateOptions = {
  apiUrl: string;
  openSocket: OpenSocket;
  getAccessToken(): Promise<string>;
  /** `isReconnect` is true for the first message after the connection was lost. */
  onRevision(revision: number, isReconnect: boolean): void;
  onDisconnect(): void;
};

/** Keeps a WebSocket open to one farm, reconnecting with backoff. */
export function createLiveUpdates(options: LiveUpdateOptions) {
  let closeConnection: (() => void) | undefined;

  function connect(farmId: string, initialFailureCount = 0) {
    disconnect();
    let failureCount = initialFailureCount;
    let isCurrent = true;
    let closeSocket: (() => void) | undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    closeConnection = () => {
      isCurrent = false;
      closeSocket?.();
      clearTimeout(retryTimer);
    };

    function onMessage(text: string) {
      const { revision }: RevisionReply = JSON.parse(text);
      options.onRevision(revision, failureCount > 0);
      failureCount = 0;
    }

    function onClose() {
      if (!isCurrent) return;
      failureCount += 1;
      retryTimer = setTimeout(() => connect(farmId, failureCount), getRetryDelayMs(failureCount));
      options.onDisconnect();
    }

    const url = `${options.apiUrl.replace(/^http/, 'ws')}/farms/${farmId}/live`;
    options
      .getAccessToken()
      .then((accessToken) => {
        if (!isCurrent) return;
        closeSocket = options.openSocket(url, ['bearer', accessToken], { onMessage, onClose });
      })
      .catch(onClose);
  }

  function disconnect() {
    closeConnection?.();
    closeConnection = undefined;
  }

  return { connect, disconnect };
}

export const openWebSocket: OpenSocket = (url, protocols, { onMessage, onClose }) => {
  const socket = new WebSocket(url, protocols);
  socket.onmessage = (event) => onMessage(event.data);
  socket.onclose = onClose;
  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
};
