import { defineConfig } from '@playwright/test';
import { launchOptions } from './journeys/support/chromium.js';

// Workers inherit this, and runs that overlap keep out of each other's results.
process.env.JOURNEY_RUN ??= String(process.pid);

export default defineConfig({
  testDir: 'journeys',
  outputDir: `../test-results/${process.env.JOURNEY_RUN}`,
  globalSetup: './journeys/support/serveApp.js',
  // Nothing here needs Babel, which would otherwise compile the whole server for each worker.
  build: { external: ['**/*.js'] },
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  preserveOutput: 'failures-only',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
});
