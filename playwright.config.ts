import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

// Workers inherit it. A folder for each run lets several runs share the checkout.
process.env.BROWSER_RUN ??= String(process.pid);

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `test-results/${process.env.BROWSER_RUN}`,
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  // One that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.SITE_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    // Animations cost a core without a GPU. The keyboard's test keeps them.
    reducedMotion: 'reduce',
    // Installing one fetches the whole website. A test that opens new screens offline allows it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node --import tsx test/browser/support/serve.ts',
    // Playwright puts the named groups into the environment, as SITE_URL and BUILT_WEBSITE.
    wait: { stdout: /Serving (?<site_url>\S+) from (?<built_website>.+)/ },
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
