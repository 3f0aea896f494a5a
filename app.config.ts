import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** The private IPv4 ranges and mDNS names, which iOS also lets an app reach without TLS. */
const LOCAL_HOST_PATTERN = /^(10\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168)\.\d+\.\d+$|\.local$/;

function assertReleaseUrl(apiUrl: string) {
  const url = URL.canParse(apiUrl) ? new URL(apiUrl) : undefined;
  if (url?.protocol === 'https:') return;
  if (url?.protocol === 'http:' && LOCAL_HOST_PATTERN.test(url.hostname)) return;
  throw new Error(
    `EXPO_PUBLIC_API_URL is "${apiUrl}"; a release build requires an https:// URL, ` +
      'or an http:// URL with a private IPv4 address or a .local name',
  );
}

/** expo-notifications always adds the push entitlement, and the app's notifications are local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withCleartextTraffic: ConfigPlugin<boolean> = (config, isAllowed) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:usesCleartextTraffic'] = isAllowed ? 'true' : 'false';
    return modConfig;
  });

/** Extends app.json. The Expo CLI sets NODE_ENV to "production" when it bundles for release. */
export default function buildConfig({ config }: ConfigContext): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
  if (process.env.NODE_ENV === 'production') assertReleaseUrl(apiUrl);
  return withCleartextTraffic(withoutPushEntitlement(config as ExpoConfig), /^http:/i.test(apiUrl));
}
