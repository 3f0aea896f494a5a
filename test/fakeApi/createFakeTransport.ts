import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { Method, Reply, RequestOf, Route } from '@/services/api/routes';
import type { ErrorCode, FieldError, FieldErrorCode, paths } from '@/types/api';
import type { Item } from '@/types/queue';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  unverified: 403,
  not_member: 403,
  owner_only: 403,
  not_found: 404,
  body_too_large: 413,
  validation_failed: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

/** Throw it from a handler to answer with the API's error body. */
export class FakeApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly fields?: Omit<FieldError, 'message'>[],
  ) {
    super(`fake API error ${code}`);
  }
}

/** Returns the 422 that names `item` as the cause. */
export function buildItemError(item: Item, field: string, code: FieldErrorCode): FakeApiError {
  return new FakeApiError('validation_failed', [{ itemId: item.payload.id, field, code }]);
}

/** `lost_reply` runs the handler and then drops the connection. `login_page` answers 200 HTML. */
export type Fault = ErrorCode | FakeApiError | 'network' | 'timeout' | 'lost_reply' | 'login_page';

export type FakeRequest = {
  method: string;
  /** The route's template, such as `/farms/{farmId}/snapshot`. */
  route: string;
  path: Record<string, string>;
  query: unknown;
  body: unknown;
  accessToken?: string;
};

type Handler = {
  method: string;
  route: string;
  pattern: RegExp;
  respond(request: object): unknown;
};

/** An axios adapter that routes requests to typed handlers, and can delay or fail them. */
export function createFakeTransport(authorize: (request: FakeRequest) => void) {
  const handlers: Handler[] = [];
  const requests: FakeRequest[] = [];
  const faultsByRoute = new Map<string, { fault: Fault; remainingCount: number }>();
  const delaysByRoute = new Map<string, Promise<void>>();
  let isReachable = true;

  function takeFault(route: string): Fault | undefined {
    if (!isReachable) return 'network';
    const entry = faultsByRoute.get(route);
    return entry && entry.remainingCount-- > 0 ? entry.fault : undefined;
  }

  async function respond(config: InternalAxiosRequestConfig) {
    const { method = '', url = '' } = config;
    const handler = handlers.find((entry) => entry.method === method && entry.pattern.test(url));
    if (!handler) throw new FakeApiError('not_found');
    const request: FakeRequest = {
      method,
      route: handler.route,
      path: { ...handler.pattern.exec(url)?.groups },
      query: config.params ?? {},
      body: config.data && JSON.parse(config.data),
      accessToken: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    requests.push(request);
    await new Promise((resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      void Promise.resolve(delaysByRoute.get(request.route)).then(resolve);
    });

    const fault = takeFault(request.route);
    if (fault === 'network') throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (fault === 'timeout') throw new CanceledError();
    if (fault === 'login_page') return '<html>Wi-Fi login</html>';
    if (fault instanceof FakeApiError) throw fault;
    if (fault && fault !== 'lost_reply') throw new FakeApiError(fault);

    authorize(request);
    const reply = await handler.respond(request);
    if (fault === 'lost_reply') throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    return JSON.stringify(reply);
  }

  const adapter: AxiosAdapter = async (config) => {
    const response = { config, headers: {}, statusText: '' };
    try {
      const data = await respond(config);
      return { ...response, status: data === undefined ? 204 : 200, data };
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      const { code, message, fields } = error;
      const errorResponse = {
        ...response,
        status: STATUS_BY_CODE[code],
        data: { code, message, fields },
      };
      throw new AxiosError(message, 'ERR_BAD_RESPONSE', config, undefined, errorResponse);
    }
  };

  return {
    adapter,
    requests,
    listRequests: (route: keyof paths) => requests.filter((request) => request.route === route),

    /** Adds or replaces the handler of an operation. */
    handle<M extends Method, Path extends Route<M>>(
      method: M,
      route: Path,
      respond: (
        request: RequestOf<M, Path> & { accessToken?: string },
      ) => Reply<M, Path> | Promise<Reply<M, Path>>,
    ) {
      const pattern = new RegExp(`^${route.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`);
      handlers.unshift({ method, route, pattern, respond });
    },

    /** Fails the next `count` requests to `route`. */
    fail(route: keyof paths, fault: Fault, count = 1) {
      faultsByRoute.set(route, { fault, remainingCount: count });
    },

    /** Holds requests to `route` until the returned function is called. */
    delay(route: keyof paths): () => void {
      let release = () => {};
      delaysByRoute.set(route, new Promise((resolve) => (release = resolve)));
      return release;
    },

    isReachable: () => isReachable,
    setReachable(value: boolean) {
      isReachable = value;
    },
  };
}

export type FakeTransport = ReturnType<typeof createFakeTransport>;
