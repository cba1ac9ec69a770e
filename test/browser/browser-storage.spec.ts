// Chromium, with its storage made to behave as other browsers' does.

import { createHash } from 'node:crypto';

import { plainPicture } from '../support/organisation';
import {
  expect,
  expectAccessible,
  goWithinApp,
  pickWithoutCamera,
  signIn,
  testOnNewDevice as test,
} from './fixtures';
import { button, field, words } from './support/locators';
import { captureAddress, expectStored } from './support/photos';

const photo = await plainPicture(640, 480).jpeg().toBuffer();
const sha256 = createHash('sha256').update(photo).digest('hex');

async function addSealPhoto(page, org) {
  const shipment = await org.draft();
  await signIn(
    page,
    org.operator,
    captureAddress(shipment, org.stepId('Seal')),
  );
  await pickWithoutCamera(page, photo);
  return shipment;
}

test('a photo is saved and sent once by a browser that has no navigator.storage and, as in a private Safari window, cannot store a Blob', async ({
  page,
  org,
}) => {
  await page.addInitScript(() => {
    delete Navigator.prototype.storage;
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (value instanceof Blob)
        throw new DOMException('Error preparing Blob data', 'UnknownError');
      return put.call(this, value, key);
    };
  });
  const shipment = await addSealPhoto(page, org);

  await expect(field(page, 'Seal number')).toBeVisible();
  await expectStored(org, shipment).toMatchObject([{ sha256 }]);
});

test('a photo that waits as a Blob is sent, while an older tab holds the database open', async ({
  page,
  context,
  org,
}) => {
  await context.route('**/api/photos', route => route.abort());
  const shipment = await addSealPhoto(page, org);
  await expect(field(page, 'Seal number')).toBeVisible();
  await page.close();

  const olderTab = await context.newPage();
  await olderTab.goto('/shared/none');
  await olderTab.evaluate(
    async bytes => {
      const result = request =>
        new Promise(done => (request.onsuccess = () => done(request.result)));
      window.held = await result(indexedDB.open('stowshot-photos', 1));
      const photos = window.held
        .transaction('photos', 'readwrite')
        .objectStore('photos');
      const [name] = await result(photos.getAllKeys());
      const blob = new Blob([Uint8Array.from(bytes)], { type: 'image/jpeg' });
      await result(photos.put(blob, name));
    },
    [...photo],
  );
  await context.unrouteAll();
  await (await context.newPage()).goto('/uploads');

  await expectStored(org, shipment).toMatchObject([{ sha256 }]);
});

test('a browser that refuses a photo for a reason of its own is not said to be full, and saves one after closing the databases of a sleeping tab', async ({
  page,
  org,
}) => {
  await page.addInitScript(() => {
    const { put } = IDBObjectStore.prototype;
    window.refusesPhotos = true;
    IDBObjectStore.prototype.put = function (value, key) {
      if (window.refusesPhotos && this.name === 'photos')
        throw new DOMException('An internal error', 'UnknownError');
      return put.call(this, value, key);
    };
    const { open } = IDBFactory.prototype;
    window.opened = [];
    IDBFactory.prototype.open = function (...nameAndVersion) {
      window.opened.push(open.apply(this, nameAndVersion));
      return window.opened.at(-1);
    };
  });
  const shipment = await addSealPhoto(page, org);
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await expect(page.getByRole('alert')).not.toContainText(/full|space/);

  await page.evaluate(() => {
    window.refusesPhotos = false;
    for (const request of window.opened)
      if (request.readyState === 'done') request.result.close();
  });
  await pickWithoutCamera(page, photo);
  await expect(field(page, 'Seal number')).toBeVisible();
  await expectStored(org, shipment).toMatchObject([{ sha256 }]);
});

test.describe('a browser that has not promised to keep what it stores', () => {
  const warning = page => words(page, 'This browser may erase waiting photos');

  /** Opens Uploads with a photo that is on its way, and stays so. */
  async function watchUpload(page, org) {
    await page.route('**/api/photos', () => {});
    await page.addInitScript(() => {
      let promised = false;
      StorageManager.prototype.persisted = async () => promised;
      StorageManager.prototype.persist = async () =>
        (promised = !!window.isInstalled);
    });
    await addSealPhoto(page, org);
    await expect(field(page, 'Seal number')).toBeVisible();
    await goWithinApp(page, '/uploads');
    await expect(words(page, '1 photo waiting')).toBeVisible();
  }

  test('is warned of once photos are held up, and no more once the site is installed', async ({
    page,
    context,
    org,
  }) => {
    await watchUpload(page, org);
    await page.evaluate(() => {
      const prompt = async () => {
        window.isInstalled = true;
        dispatchEvent(new Event('appinstalled'));
      };
      dispatchEvent(
        Object.assign(new Event('beforeinstallprompt'), { prompt }),
      );
    });
    await expect(warning(page)).toBeHidden();

    await context.setOffline(true);
    await expect(warning(page)).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Install').click();
    await expect(warning(page)).toBeHidden();
  });

  test('gives the steps to install on an iPhone, and says that waiting photos stay behind', async ({
    page,
    context,
    org,
  }) => {
    await page.addInitScript(() =>
      Object.defineProperties(navigator, {
        standalone: { value: false },
        maxTouchPoints: { value: 5 },
      }),
    );
    await watchUpload(page, org);
    await context.setOffline(true);

    await expect(page.getByText('Add to Home Screen')).toContainText(
      'do not move',
    );
    await expect(button(page, 'Install')).toBeHidden();
  });
});
