import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';

import type { DownloadRequest } from '@/services/device/DeviceServices';
import type { RevisionReply } from '@/types/api';
import type { Item, ItemKind } from '@/types/queue';

import { addTokenInterceptors, type AccessTokenSource } from './addTokenInterceptors';
import { ApiError, toApiError } from './ApiError';
import { ITEM_ROUTES, type Method, type Reply, type RequestOf, type Route } from './routes';

const DEFAULT_TIMEOUT_MS = 20_000;
const ITEM_TIMEOUT_MS = 45_000;

export type ApiClientOptions = { apiUrl: string; adapter?: AxiosAdapter };
export type ApiClient = ReturnType<typeof createApiClient>;

type UntypedRequest = {
  path?: object;
  query?: object;
  body?: unknown;
  timeoutMs?: number;
  signal?: AbortSignal;
};

/** A client typed by openapi.yaml. Every failure rejects with an `ApiError`. */
export function createApiClient({ apiUrl, adapter }: ApiClientOptions, tokens?: AccessTokenSource) {
  const http = axios.create({ baseURL: apiUrl, adapter, paramsSerializer: { indexes: null } });
  if (tokens) addTokenInterceptors(http, tokens);
  const activeControllers = new Set<AbortController>();

  async function send<Data>(method: Method, route: string, request: UntypedRequest) {
    // axios's own timeout does not always fire on Android.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    request.signal?.addEventListener('abort', () => controller.abort());
    activeControllers.add(controller);
    try {
      const config = { ...buildConfig(route, request), method, signal: controller.signal };
      const { status, data } = await http.request<Data>(config);
      if (status !== 204 && (typeof data !== 'object' || data === null)) {
        throw new ApiError('unexpected_reply', `${method} ${route}: reply body is not JSON`);
      }
      return data;
    } catch (error) {
      throw toApiError(error);
    } finally {
      clearTimeout(timer);
      activeControllers.delete(controller);
    }
  }

  function bindMethod<M extends Method>(method: M) {
    return <Path extends Route<M>>(
      route: Path,
      request: RequestOf<M, Path> & UntypedRequest,
    ): Promise<Reply<M, Path>> => send(method, route, request);
  }

  /** Sends items of one kind and returns the revision that holds them. */
  async function postItems(kind: ItemKind, farmId: string, items: Item[]): Promise<number> {
    const body = { farmId, items: items.map((item) => item.payload) };
    const request = { body, timeoutMs: ITEM_TIMEOUT_MS };
    const { revision } = await send<Partial<RevisionReply>>('post', ITEM_ROUTES[kind], request);
    if (typeof revision !== 'number') {
      throw new ApiError('unexpected_reply', `post ${ITEM_ROUTES[kind]}: reply has no revision`);
    }
    return revision;
  }

  /** Describes an authenticated GET that the device streams to a file. */
  async function buildDownloadRequest<Path extends Route<'get'>>(
    route: Path,
    request: RequestOf<'get', Path> & UntypedRequest,
  ): Promise<DownloadRequest> {
    const url = http.getUri(buildConfig(route, request));
    const accessToken = await tokens?.getAccessToken();
    return { url, headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {} };
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    postItems,
    buildDownloadRequest,
    abortRequests: () => activeControllers.forEach((controller) => controller.abort()),
  };
}

function buildConfig(route: string, request: UntypedRequest): AxiosRequestConfig {
  let url = route;
  for (const [name, value] of Object.entries(request.path ?? {})) {
    url = url.replace(`{${name}}`, encodeURIComponent(value));
  }
  return { url, params: request.query, data: request.body };
}
