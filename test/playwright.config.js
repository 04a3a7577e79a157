import { defineConfig } from '@playwright/test';
import { launchOptions } from './journeys/support/chromium.js';

// Workers inherit this, and runs that overlap keep out of each other's results.
process.env.JOURNEY_RUN ??= String(process.pid);

// A page lives for seconds, too short for the top tiers of the compilers to repay their work.
const NO_TOP_TIERS = '--js-flags=--no-turbofan --no-wasm-tier-up --no-wasm-dynamic-tiering';

export default defineConfig({
  testDir: 'journeys',
  outputDir: `../test-results/${process.env.JOURNEY_RUN}`,
  globalSetup: './journeys/support/serveApp.js',
  // The server and the app's services run as they are, with no pass through Babel.
  build: { external: ['**/{Backend,Common,Frontend}/**'] },
  fullyParallel: true,
  // One more than two cores, because a journey spends a part of its time waiting.
  workers: 3,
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
    launchOptions: { ...launchOptions, args: [...launchOptions.args, NO_TOP_TIERS] },
  },
});
