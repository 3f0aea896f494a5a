import { defineConfig } from '@playwright/test';

/** These tests use Playwright's runner and fixtures, and no browser. */
export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: '../../test-results/reliability',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 90_000 },
  reporter: 'list',
});
