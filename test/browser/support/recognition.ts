import { expect, type Page } from '@playwright/test';

/** Until the browser holds all that it needs to read photos without a connection. */
export function untilReaderIsDownloaded(page: Page) {
  const cachedFiles = () =>
    page.evaluate(
      `caches.open('stowshot-recognition').then(cache => cache.keys()).then(keys => keys.length)`,
    );
  return expect.poll(cachedFiles, { timeout: 90_000 }).toBe(5);
}
