import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '@/dev/backend/expoCli';

type ManifestElement = { $: Record<string, string> };

/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
async function introspectRelease(apiUrl: string) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
    {
      env: {
        ...process.env,
        ...EXPO_ENVIRONMENT,
        EXPO_NO_DOTENV: '1',
        NODE_ENV: 'production',
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
  const { android, ios } = JSON.parse(stdout)._internal.modResults;
  return { manifest: android.manifest.manifest, ios };
}

describe('a release for an HTTPS server', () => {
  let release: Awaited<ReturnType<typeof introspectRelease>>;

  beforeAll(async () => {
    release = await introspectRelease('https://farm.example.com');
  });

  it('declares only the Android permissions that the app uses', () => {
    const permissions: ManifestElement[] = release.manifest['uses-permission'];

    const actual = permissions
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));

    expect(actual.sort()).toEqual(['CAMERA', 'INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  });

  it('declares only the iOS usage descriptions that the app uses', () => {
    const actual = Object.keys(release.ios.infoPlist).filter((key) => /UsageDescription/.test(key));

    expect(actual.sort()).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
  });

  it('has no iOS entitlement', () => {
    expect(release.ios.entitlements).toEqual({});
  });

  it('refuses plain HTTP on Android', () => {
    expect(release.manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  });
});

it('allows plain HTTP on Android for a server with a private address', async () => {
  const { manifest } = await introspectRelease('http://192.168.1.10:8080');

  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
});

it.each(['', 'http://farm.example.com'])('refuses a release for the URL "%s"', async (apiUrl) => {
  await expect(introspectRelease(apiUrl)).rejects.toThrow('a release build requires an https://');
});
