import type { Browser, Page } from '@playwright/test';

import { signOut } from './actions';

/** Spares a page the 30 MB that Read text needs. `page.route` would also turn the browser's cache off. */
export async function blockTextReader(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.setBlockedURLs', { urls: ['*.onnx'] });
}

/** The website at Sign-in, installed so that it works offline. */
export async function openSharedDevice(browser: Browser) {
  const context = await browser.newContext({ serviceWorkers: 'allow' });
  const page = await context.newPage();
  await blockTextReader(page);
  await page.goto('/sign-in');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return page;
}

/** Signs out as someone who hands on a shared tablet would, which also empties the local store. */
export async function handOn(page: Page) {
  const context = page.context();
  await page.unrouteAll();
  await context.unrouteAll();
  await context.setOffline(false);
  if (!page.url().endsWith('/sign-in')) await signOut(page);
  await context.clearPermissions();
}
