import type { Page } from '@playwright/test';

import { expect, signIn, testOnNewDevice } from './fixtures';
import { row } from './support/locators';

/** The target of 650 KB, less 80 for a large organisation's records and 101 for the heaviest language's words and fonts. */
const FIRST_SCREEN_KB = 469;
const LINK_PAGE_KB = 200;

/** All that the page has fetched, as it was sent. */
function kilobytesOf(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    return ['navigation', 'resource']
      .flatMap(type => performance.getEntriesByType(type))
      .reduce((sum, { transferSize }) => sum + transferSize / 1000, 0);
  });
}

const hasLoadedZod = (page: Page) =>
  page.evaluate(() => '__zod_globalConfig' in globalThis);

testOnNewDevice(
  "Shipments and a link's page stay light, and other screens follow the records",
  async ({ page, org }) => {
    const { id } = await org.draft({ reference: 'EX-1' });
    // Other screens are fetched only after the records, so holding those back keeps timing out of the count.
    // A route also turns the browser's cache off.
    let release;
    const released = new Promise(resolve => (release = resolve));
    await page.route('**/api/people?*', route =>
      released.then(() => route.continue()),
    );
    await signIn(page, org.operator);
    await page.reload();
    await expect(row(page, 'EX-1')).toBeVisible();
    expect(await kilobytesOf(page)).toBeLessThan(FIRST_SCREEN_KB);
    expect(await hasLoadedZod(page)).toBe(true);

    await Promise.all([page.waitForRequest(/CaptureScreen/), release()]);

    const link = await org.operator.call('createLink', { shipmentId: id });
    await page.goto(link.url);
    await expect(page.getByRole('heading', { name: 'EX-1' })).toBeVisible();
    expect(await kilobytesOf(page)).toBeLessThan(LINK_PAGE_KB);
    // One import from a module that holds a schema would bring all of Zod along.
    expect(await hasLoadedZod(page)).toBe(false);
  },
);
