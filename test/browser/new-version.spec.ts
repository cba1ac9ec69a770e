import type { Page } from '@playwright/test';

import { plainPicture } from '../support/organisation';
import {
  expect,
  expectAccessible,
  goWithinApp,
  pickPhotos,
  signIn,
  testOnNewDevice,
} from './fixtures';
import { setBrowserLanguage } from './support/languages';
import { button, field, words } from './support/locators';
import { expectStored } from './support/photos';
import { createReport } from './support/reports';
import { startUpgradableSite } from './support/upgradable-site';

const test = testOnNewDevice.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  website: async ({}, use) => {
    const website = await startUpgradableSite(process.env.SITE_URL);
    await use(website);
    await website.stop();
  },
  baseURL: ({ website }, use) => use(website.url),
  serviceWorkers: 'allow',
});

const offer = (page: Page) => words(page, 'A new version is ready');
const versionOf = (page: Page) =>
  page.locator('script[type=module]').getAttribute('src');

test('each tab takes a new version when its person chooses, and loses nothing', async ({
  page,
  context,
  org,
  website,
}) => {
  test.slow();
  const report = await createReport(org);
  const shipment = await org.draft({ reference: 'R2' });
  const photo = await plainPicture().jpeg().toBuffer();
  await signIn(page, org.operator, `/shipments/${shipment.id}`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const oldVersion = await versionOf(page);
  await setBrowserLanguage(page, 'pl');
  await setBrowserLanguage(page, 'en');
  const other = await context.newPage();
  await other.goto('/shipments/new');
  await field(other, 'Reference').fill('Half typed');

  await test.step('coming back to a tab finds it, and a form is not disturbed', async () => {
    await expect(offer(page)).toBeHidden();
    website.upgrade();
    expect((await fetch(website.url + oldVersion)).status).toBe(404);
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );

    await expect(offer(page)).toBeVisible({ timeout: 90_000 });
    await expectAccessible(page);
    await expect(offer(other)).toBeHidden();
  });

  await test.step('the camera has no offer, and Reload waits for photos in mid-save', async () => {
    await other.evaluate(
      () =>
        new Promise(held =>
          navigator.locks.request('photo-files', () => {
            held();
            return new Promise(done => (window.letPhotosSave = done));
          }),
        ),
    );
    await button(page, 'Add a photo to Loading').click();
    await expect(words(page, 'Camera permission is off')).toBeVisible();
    await expect(offer(page)).toBeHidden();
    await pickPhotos(button(page, 'Gallery'), photo, photo, photo);
    const locksWanted = expect.poll(() =>
      other.evaluate(async () =>
        (await navigator.locks.query()).pending.filter(
          ({ name }) => name === 'photo-files',
        ),
      ),
    );
    await locksWanted.toHaveLength(1);
    await page.goBack();
    await button(page, 'Reload').click();
    await locksWanted.toHaveLength(2);

    await Promise.all([
      page.waitForEvent('load'),
      other.evaluate('letPhotosSave()'),
    ]);
    expect(await versionOf(page)).not.toBe(oldVersion);
    await expectStored(org, shipment).toHaveLength(3);
    await expect(page.getByRole('heading', { name: 'R2' })).toBeVisible();
    await expect(offer(page)).toBeHidden();
  });

  await test.step('the other tab keeps its text, and opens code that it had not loaded', async () => {
    await expect(field(other, 'Reference')).toHaveValue('Half typed');
    await button(other, 'Save').click();
    await expect(offer(other)).toBeVisible();
    await goWithinApp(other, `/reports/${report.id}`);

    await expect(other.getByRole('document', { name: /^R1/ })).toContainText(
      'SL1234',
    );
    expect(await versionOf(other)).toBe(oldVersion);
  });

  await test.step('it then reloads too, even without a connection', async () => {
    await goWithinApp(other, '/shipments');
    await context.setOffline(true);
    await Promise.all([
      other.waitForEvent('load'),
      button(other, 'Reload').click(),
    ]);

    await expect(words(other, 'Half typed')).toBeVisible();
    expect(await versionOf(other)).toBe(await versionOf(page));
  });

  await test.step('a language that was used before has come with the new version', () =>
    setBrowserLanguage(other, 'pl'));
});

testOnNewDevice.describe(() => {
  testOnNewDevice.use({ serviceWorkers: 'allow' });

  testOnNewDevice(
    'a link’s visitor gets no service worker',
    async ({ page, org }) => {
      const { id } = await org.completeDraft();
      const { url } = await org.admin.call('createLink', { shipmentId: id });
      await page.goto(url, { waitUntil: 'networkidle' });

      await expect(page.getByText('SL1234').first()).toBeVisible();
      expect(
        await page.evaluate(() => navigator.serviceWorker.getRegistrations()),
      ).toEqual([]);
    },
  );
});
