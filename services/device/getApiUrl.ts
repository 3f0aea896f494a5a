import Constants from 'expo-constants';

import { resolveApiUrl } from './resolveApiUrl';

export function getApiUrl(): string {
  return resolveApiUrl({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    // Expo sets `hostUri` only while a development server provides the bundle.
    bundlerAddress: Constants.expoConfig?.hostUri,
    developmentPort: process.env.EXPO_PUBLIC_API_PORT,
  });
}
