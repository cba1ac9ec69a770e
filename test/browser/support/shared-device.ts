import type { Browser, BrowserContext, Page } from '@playwright/test';

import { signOut } from './actions';

/**
 * Spares a device the 30 MB that Read text needs, by failing their download. A route would turn the browser's cache
 * off, and blocking them through DevTools would report every request a second time.
 */
export function blockTextReader(context: BrowserContext) {
  return context.addInitScript(() => {
    if (!window.Cache) return;
    const { add } = Cache.prototype;
    Cache.prototype.add = function (address) {
      return String(address).endsWith('.onnx')
        ? Promise.reject(new TypeError('Failed to fetch'))
        : add.call(this, address);
    };
  });
}

/** The website at Sign-in, installed so that it works offline. */
export async function openSharedDevice(browser: Browser) {
  const context = await browser.newContext({ serviceWorkers: 'allow' });
  await blockTextReader(context);
  const page = await context.newPage();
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
