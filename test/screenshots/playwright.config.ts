import { defineConfig } from '@playwright/test';

import e2eConfig from '../../playwright.config';
import type { CaptureOptions } from './support/fixtures';
import { OUTPUT_DIRECTORY } from './support/Recorder';

export default defineConfig<CaptureOptions>({
  testMatch: '*.spec.ts',
  globalSetup: '../e2e/support/globalSetup.ts',
  outputDir: OUTPUT_DIRECTORY,
  fullyParallel: true,
  workers: 2,
  timeout: 600_000,
  expect: e2eConfig.expect,
  reporter: 'list',
  use: e2eConfig.use,
  projects: [
    {
      name: 'typical',
      use: { nameSet: 'typical', variantNames: ['light', 'dark', 'tablet', 'large-text'] },
    },
    {
      name: 'longest',

      use: { nameSet: 'longest', variantNames: ['narrow'] },
    },
    { name: 'coverage', testMatch: 'routeCoverage.ts', dependencies: ['typical', 'longest'] },
  ],
});
