import { isAxiosError, type AxiosInstance } from 'axios';

import { hasErrorCode, toApiError } from './ApiError';

declare module 'axios' {
  interface AxiosRequestConfig {
    accessToken?: string;
    isRetry?: boolean;
  }
}

export type AccessTokenSource = {
  getAccessToken(): Promise<string>;
  /** Returns a token other than `refusedToken`, refreshing if there is none yet. */
  replaceAccessToken(refusedToken: string): Promise<string>;
};

/** Sends the access token with every request, and repeats a request once after a 401. */
export function addTokenInterceptors(http: AxiosInstance, tokens: AccessTokenSource) {
  http.interceptors.request.use(async (config) => {
    config.accessToken ??= await tokens.getAccessToken();
    config.headers.setAuthorization(`Bearer ${config.accessToken}`);
    return config;
  });

  http.interceptors.response.use(undefined, async (error: unknown) => {
    const config = isAxiosError(error) ? error.config : undefined;
    if (!config?.accessToken || config.isRetry) throw error;
    if (!hasErrorCode(toApiError(error), 'unauthorized')) throw error;

    const accessToken = await tokens.replaceAccessToken(config.accessToken);
    return http.request({ ...config, accessToken, isRetry: true });
  });
}
