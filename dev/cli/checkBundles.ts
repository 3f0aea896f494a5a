import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../backend/expoCli';
import { BUILD_DIRECTORY, PROJECT_DIRECTORY } from '../backend/paths';
import { runCommand } from '../backend/processes';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'native');
const API_URL = 'https://farm.example.com';
const PLATFORMS = ['ios', 'android'];

/** Returns the project-relative path of every module in the platform's bundle. */
function listBundledPaths(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    )
    .map((source) => source.replace(PROJECT_DIRECTORY, '').replace(/^\//, ''));
}

/** Exports the release bundles, and fails if one holds a module from dev/ or test/. */
async function checkBundles() {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler in the npm package does not run on Linux for Arm.
  const bytecodeOptions = process.arch === 'x64' ? [] : ['--no-bytecode'];
  const options = [...platformOptions, ...bytecodeOptions, '--source-maps'];
  await runCommand(
    process.execPath,
    [EXPO_CLI_PATH, 'export', ...options, '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: API_URL },
    },
  );

  for (const platform of PLATFORMS) {
    const bundledPaths = listBundledPaths(platform);
    if (!bundledPaths.includes('index.ts')) {
      throw new Error(`${platform} source map does not list index.ts; its path format has changed`);
    }
    const forbiddenPaths = bundledPaths.filter((bundledPath) => /^(dev|test)\//.test(bundledPath));
    if (forbiddenPaths.length > 0) {
      throw new Error(`${platform} bundle holds ${forbiddenPaths.join(', ')}`);
    }
    console.log(`${platform}: ${bundledPaths.length} modules, none from dev/ or test/`);
  }
}

checkBundles().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
