import { readSavedWork } from '../support/read-saved-work';
import { bytesIn, FORMATS, readFixture } from '../upgrade/fixtures';
import { forkUpgradedSite } from '../upgrade/site-process';
import { download, expect, signIn, testOnNewDevice } from './fixtures';
import { button, tab, words } from './support/locators';

const test = testOnNewDevice.extend({
  format: ['', { option: true }],

  /** A server of the test's own, which borrows the built website from the one that all other tests share. */
  upgraded: async ({ format }, use) => {
    const site = await forkUpgradedSite(format, process.env.SITE_URL);
    await use(site);
    await site.stop();
  },

  baseURL: ({ upgraded }, use) => use(upgraded.url),
});

/** A page on the site's origin that neither starts the app nor asks for an icon. */
const BLANK_PAGE = {
  contentType: 'text/html',
  body: '<link rel="icon" href="data:,">',
};

/** Runs in the page. */
async function fillDatabases({ databases, files }) {
  for (const [name, { version, stores }] of Object.entries(databases)) {
    const opening = indexedDB.open(name, version);
    opening.onupgradeneeded = () => {
      for (const [storeName, values] of Object.entries(stores)) {
        const store = opening.result.createObjectStore(storeName);
        for (const [key, { json, blob, type }] of Object.entries(values))
          store.put(
            blob
              ? new Blob([new Uint8Array(files[blob])], { type })
              : JSON.stringify(json),
            key,
          );
      }
    };
    await new Promise((resolve, reject) => {
      opening.onsuccess = resolve;
      opening.onerror = () => reject(opening.error);
    });
    opening.result.close();
  }
}

for (const format of FORMATS)
  test.describe(`after an upgrade from ${format}`, () => {
    test.use({ format });

    test('a browser is still signed in, sends its outbox, and keeps what was refused', async ({
      page,
      context,
      upgraded,
    }) => {
      const read = name => readFixture(format, name, upgraded.swaps);
      const { logins } = read('site');
      const { cookies, databases } = read('browser');
      const sent = read('browser-sent');
      const blobs = Object.values(databases)
        .flatMap(({ stores }) => Object.values(stores).flatMap(Object.entries))
        .filter(([, { blob }]) => blob);

      await context.addCookies(
        cookies.map(cookie => ({ ...cookie, domain: '127.0.0.1' })),
      );
      await page.route('/blank', route => route.fulfill(BLANK_PAGE), {
        times: 1,
      });
      await page.goto('/blank');
      await page.evaluate(fillDatabases, {
        databases,
        files: Object.fromEntries(
          blobs.map(([, { blob }]) => [blob, [...bytesIn(format, blob)]]),
        ),
      });

      await test.step('every kind of entry reaches the server', async () => {
        await page.goto('/');
        await expect
          .poll(upgraded.arrivals, { timeout: 60_000 })
          .toMatchObject({
            shipments: sent.shipments,
            mailedTo: expect.arrayContaining([sent.mailedTo]),
          });
      });

      await test.step('the refused photo needs attention, and is whole', async () => {
        await button(page, /^Uploads: 1 upload needing attention/).click();
        await expect(words(page, 'Needs attention')).toBeVisible();
        await expect(
          words(page, 'The shipment has been deleted'),
        ).toBeVisible();
        const [, { blob }] = blobs.find(([key]) =>
          key.startsWith(sent.refusedPhotoId),
        );
        const { bytes } = await download(button(page, 'Save to device'));
        expect(readSavedWork(bytes).photos).toEqual([bytesIn(format, blob)]);
      });

      await test.step("the colleague's photo goes out when they sign in", async () => {
        await button(page, 'Back').click();
        await tab(page, 'Settings').click();
        await button(page, 'Sign out').click();
        await button(page, 'Sign out now').click();
        await signIn(page, logins.admin);
        await expect.poll(upgraded.arrivals).toMatchObject({
          photoIds: expect.arrayContaining([sent.colleaguesPhotoId]),
        });
      });

      await test.step('an old link opens its page', async () => {
        await page.goto(`/shared/${read('site').linkToken}`);
        await expect(page.getByRole('img', { name: /^Logo of/ })).toBeVisible();
        await expect(
          page.getByRole('link', { name: 'Download report' }),
        ).toBeVisible();
      });
    });
  });
