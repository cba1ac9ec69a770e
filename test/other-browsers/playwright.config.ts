// Playwright only runs these tests and starts the server. Selenium drives the browsers, because Playwright can drive
// no Firefox or WebKit but its own builds.

import { defineConfig } from '@playwright/test';

import { inCheckout } from '../../dev/environment/checkout';
import chromium from '../../playwright.config';

export default defineConfig({
  projects: [{ name: 'firefox' }, { name: 'webkit' }],
  outputDir: inCheckout(chromium.outputDir),
  // Windows share one screen, and with it the keyboard and the clipboard.
  workers: 1,
  forbidOnly: chromium.forbidOnly,
  retries: chromium.retries,
  reporter: 'list',
  timeout: 600_000,
  expect: { timeout: 90_000, toPass: { timeout: 90_000 } },
  use: { baseURL: process.env.SITE_URL },
  webServer: { ...chromium.webServer, cwd: inCheckout() },
});
