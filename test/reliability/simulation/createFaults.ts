import { createHmac } from 'node:crypto';

import { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';
import { jwtDecode } from 'jwt-decode';

import type { Random } from '@/dev/demo/createRandom';

import { createNetworkError } from '../support/createNetworkError';
import type { PhoneFaults } from '../support/Phone';

const REQUEST_FAULT_PROBABILITY = 0.25;
const WRITE_FAULT_PROBABILITY = 0.01;

const REQUEST_FAULTS = [
  'lostRequest',
  'lostReply',
  'timeoutAfterCommit',
  'status500',
  'status502AfterCommit',
  'status429',
  'loginPage',
  'expiredToken',
] as const;

export type FaultOptions = { random: Random; jwtSecret: string; countEvent(name: string): void };
export type Faults = ReturnType<typeof createFaults>;

/** Fails a phone's requests and SQLite writes at random while `isEnabled` is set. */
export function createFaults({ random, jwtSecret, countEvent }: FaultOptions) {
  const faults: PhoneFaults & { isEnabled: boolean } = {
    isEnabled: false,

    beforeWrite() {
      if (!faults.isEnabled || !random.hasChance(WRITE_FAULT_PROBABILITY)) return;
      countEvent('fault.fullDisk');
      throw new Error('database or disk is full');
    },

    wrapAdapter: (sendRequest) => async (config) => {
      if (!faults.isEnabled || !random.hasChance(REQUEST_FAULT_PROBABILITY)) {
        return sendRequest(config);
      }
      const fault = random.pickOne(REQUEST_FAULTS);
      countEvent(`fault.${fault}`);
      const discardReply = () => sendRequest(config).catch(() => undefined);
      switch (fault) {
        case 'lostRequest':
          throw createNetworkError(config);
        case 'lostReply':
          await discardReply();
          throw createNetworkError(config);
        case 'timeoutAfterCommit':
          await discardReply();
          throw new CanceledError();
        case 'status500':
          throw createStatusError(config, 500, { code: 'internal', message: 'injected fault' });
        case 'status502AfterCommit':
          await discardReply();
          throw createStatusError(config, 502, '<html>Bad Gateway</html>');
        case 'status429':
          throw createStatusError(config, 429, { code: 'rate_limited', message: 'injected fault' });
        case 'loginPage':
          return buildResponse(config, 200, '<html>Wi-Fi login</html>');
        case 'expiredToken':
          if (config.accessToken) {
            config.headers.setAuthorization(`Bearer ${expireToken(config.accessToken, jwtSecret)}`);
          }
          return sendRequest(config);
      }
    },
  };
  return faults;
}

function buildResponse(config: InternalAxiosRequestConfig, status: number, data: unknown) {
  return { config, status, data, statusText: '', headers: {} };
}

function createStatusError(config: InternalAxiosRequestConfig, status: number, data: unknown) {
  const response = buildResponse(config, status, data);
  return new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/** Returns the same token, validly signed, with an `exp` in the past. */
function expireToken(token: string, jwtSecret: string): string {
  const claims = JSON.stringify({ ...jwtDecode(token), exp: 1 });
  const content = `${token.split('.')[0]}.${Buffer.from(claims).toString('base64url')}`;
  return `${content}.${createHmac('sha256', jwtSecret).update(content).digest('base64url')}`;
}
