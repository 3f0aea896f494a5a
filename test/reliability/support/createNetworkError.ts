import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

export function createNetworkError(config: InternalAxiosRequestConfig) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}
