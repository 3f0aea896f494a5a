import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '@/dev/backend/expoCli';
import { BUILD_DIRECTORY, PROJECT_DIRECTORY } from '@/dev/backend/paths';
import { runCommand } from '@/dev/backend/processes';

export const WEB_BUILD_DIRECTORY = path.join(BUILD_DIRECTORY, 'web');

/** Exports the dev entry for the browser. The result calls the API at its own origin. */
export async function buildWebApp() {
  const apiVariables = { EXPO_PUBLIC_API_URL: undefined, EXPO_PUBLIC_API_PORT: undefined };
  const options = ['--platform', 'web', '--no-minify', '--max-workers', '2'];
  await runCommand(
    process.execPath,
    [EXPO_CLI_PATH, 'export', ...options, '--output-dir', WEB_BUILD_DIRECTORY, 'dev'],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT, ...apiVariables } },
  );
}
