const DEFAULT_DEVELOPMENT_PORT = '8080';

type ApiUrlSources = {
  configuredUrl?: string;
  /** `host:port` of the bundler, whose computer also runs the development server. */
  bundlerAddress?: string;
  developmentPort?: string;
};

/** Returns the server's base URL without a trailing slash. */
export function resolveApiUrl({ configuredUrl, bundlerAddress, developmentPort }: ApiUrlSources) {
  const url = configuredUrl?.trim().replace(/\/+$/, '');
  if (url) {
    if (!/^https?:\/\/./i.test(url)) {
      throw new Error(`EXPO_PUBLIC_API_URL "${url}" must start with https:// or http://`);
    }
    return url;
  }
  if (!bundlerAddress) {
    throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled for release');
  }
  const host = bundlerAddress.replace(/:\d+$/, '');
  return `http://${host}:${developmentPort || DEFAULT_DEVELOPMENT_PORT}`;
}
