import type { Page } from '@playwright/test';
import { once } from 'es-toolkit';

import { drawDoors, photograph } from '../../dev/pictures';
import { plainPicture } from '../support/organisation';
import {
  expect,
  expectAccessible,
  goWithinApp,
  pickPhotos,
  pickWithoutCamera,
  signIn,
  takeAnotherPhoto,
  test,
  testOnNewDevice,
} from './fixtures';
import { button, field, row, words } from './support/locators';
import { captureAddress, expectStored } from './support/photos';
import { untilReaderIsDownloaded } from './support/recognition';

const BOX = 'CSQU3054383';
const OTHER_BOX = 'MSKU9070323';

const doors = once(() =>
  photograph(drawDoors({ containerNo: BOX, view: 'upperHalf' })),
);
const stop = (page: Page) => page.getByRole('dialog', { name: 'Stop' });
const crop = scope => scope.getByRole('img', { name: `${BOX} in the photo` });
const chip = (page: Page) => button(page, /^CSQU.305438.3$/);

function readingsOf(page: Page) {
  const requests = [];
  page.on('request', request => {
    if (request.url().endsWith('/ai-ocr')) requests.push(request);
  });
  return requests;
}

test('a photo is read unasked, which fills nothing until AI fill answers from it', async ({
  page,
  org,
  aimCamera,
}) => {
  const shipment = await org.draft({ containerNo: BOX });
  await aimCamera(await doors());
  await signIn(
    page,
    org.operator,
    captureAddress(shipment, org.stepId('Container doors')),
  );

  await Promise.all([
    page.waitForResponse('**/ai-ocr'),
    button(page, 'Take photo').click(),
  ]);
  await expect(field(page, 'Container number')).toBeEmpty();

  await page.route('**/ai-ocr', route => route.abort());
  await button(page, 'AI fill').click();
  await expect(field(page, 'Container number')).toHaveValue(BOX);
  await expect(stop(page)).toBeHidden();
  await button(page, 'Save').click();
  await expectStored(org, shipment).toMatchObject([
    { tags: [{ value: BOX, source: 'ai' }] },
  ]);
});

test('the open camera announces a wrong box once, and reads only the first few of many photos', async ({
  page,
  org,
  aimCamera,
  severalPhotos,
}) => {
  const shipment = await org.draft({ containerNo: OTHER_BOX });
  const readings = readingsOf(page);
  await aimCamera(await doors());
  await signIn(
    page,
    org.operator,
    captureAddress(shipment, org.stepId('Container doors')),
  );
  await severalPhotos.click();

  await button(page, 'Take photo').click();
  await expect(stop(page)).toContainText(/Expected container MSKU.907032.3/);
  await expect(crop(stop(page))).toBeVisible();
  await expectAccessible(page);
  await button(stop(page), 'Check again').click();

  await takeAnotherPhoto(page);
  await expect(words(page, '2 photos saved')).toBeVisible();
  const wall = await plainPicture().jpeg().toBuffer();
  await pickPhotos(button(page, 'Gallery'), ...Array(6).fill(wall));
  await expectStored(org, shipment).toMatchObject(Array(8).fill({ tags: [] }));
  await expect.poll(() => readings.length).toBe(4);
  await readings[3].response();
  await expectAccessible(page);
  expect(readings).toHaveLength(4);
  await expect(stop(page)).toBeHidden();
});

test('a wrong box is announced to someone who left the form before it was read', async ({
  page,
  org,
}) => {
  const shipment = await org.draft({ containerNo: OTHER_BOX });
  const slow = [];
  await page.route('**/ai-ocr', route => void slow.push(route));
  await signIn(
    page,
    org.operator,
    captureAddress(shipment, org.stepId('Container doors')),
  );
  // The door's reading waits behind the wall's.
  await pickWithoutCamera(page, await plainPicture().jpeg().toBuffer());
  await expect.poll(() => slow.length).toBe(1);
  await button(page, 'Cancel').click();
  await button(page, 'Capture').click();
  await pickWithoutCamera(page, await doors());
  await button(page, 'Cancel').click();
  await expect(page).toHaveURL(`/shipments/${shipment.id}`);

  await page.route('**/ai-ocr', route => route.continue());
  await slow[0].continue();
  await button(stop(page), 'Record anyway').click();
  await expectStored(org, shipment).toMatchObject([
    { tags: [] },
    { tags: [{ value: BOX }] },
  ]);
});

test("a door's photo stays out of a draft that was submitted meanwhile, and is not dropped from the new form unasked", async ({
  page,
  org,
}) => {
  const drafts = [await org.completeDraft(), await org.completeDraft()];
  await signIn(page, org.operator, '/shipments/find');
  await pickWithoutCamera(page, await doors());
  await expect(row(page, 'R1')).toHaveCount(2);

  for (const { id } of drafts) await org.admin.call('submitShipment', { id });
  await button(page, 'Start a new shipment').click();
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await page.getByRole('textbox', { name: /^Reference/ }).fill('Walk-in');
  await button(page, 'Save').click();
  await expect(words(page, 'Photo added to Walk-in')).toBeVisible();
});

test("a door finds its draft, or a choice of them, and the photo goes to the container's step", async ({
  page,
  org,
}) => {
  await org.draft({ reference: 'EX-2', containerNo: OTHER_BOX });
  // The device hears of no later draft, so only the server can find it.
  const changeFeed = /\/changes\?.*wait=/;
  await page.route(changeFeed, () => undefined);
  await Promise.all([
    page.waitForRequest(changeFeed),
    signIn(page, org.operator),
  ]);
  const waiting = await org.draft({ reference: 'EX-1', containerNo: BOX });

  await button(page, 'Find by photo').click();
  await pickWithoutCamera(page, await plainPicture().jpeg().toBuffer());
  await expect(page.getByRole('alert')).toContainText(
    'No whole container number',
  );
  await pickWithoutCamera(page, await doors());
  await expect(field(page, 'Container number')).toHaveValue(BOX);
  const stepId = org.stepId('Container doors');
  await expectStored(org, waiting).toMatchObject([{ stepId, tags: [] }]);
  await button(page, 'Save').click();
  await expect(page).toHaveURL(`/shipments/${waiting.id}`);

  const second = await org.draft({ reference: 'EX-3', containerNo: BOX });
  await goWithinApp(page, '/shipments/find');
  await pickWithoutCamera(page, await doors());
  await expect(row(page, 'EX-')).toHaveText([/^EX-1/, /^EX-3/]);
  await expectAccessible(page);
  await row(page, 'EX-3').click();
  await expectStored(org, second).toMatchObject([{ stepId }]);
});

testOnNewDevice.describe(
  'on a connection that carries no photo, and then without one',
  () => {
    testOnNewDevice.use({ serviceWorkers: 'allow', readsText: true });

    testOnNewDevice(
      'the browser finds no draft, offers the whole number, and announces a wrong box',
      async ({ page, context, org }) => {
        const other = await org.draft({ containerNo: OTHER_BOX });
        const first = await org.draft({ containerNo: OTHER_BOX });
        const stalled = [];
        await page.route('**/ai-ocr', route => void stalled.push(route));
        await signIn(
          page,
          org.operator,
          captureAddress(first, org.stepId('Container doors')),
        );
        await pickWithoutCamera(page, await doors());
        await expect(crop(stop(page))).toBeVisible({ timeout: 60_000 });
        await button(stop(page), 'Check again').click();
        await button(page, 'Cancel').click();
        await button(page, 'Back').click();

        await page.waitForFunction(() => navigator.serviceWorker.controller);
        await untilReaderIsDownloaded(page);
        await context.setOffline(true);
        for (const route of stalled) await route.abort();
        await page.unrouteAll();

        await button(page, 'Find by photo').click();
        await pickWithoutCamera(page, await doors());
        await expect(
          words(page, 'Only this device was searched'),
        ).toBeVisible();
        await expectAccessible(page);
        await button(page, 'Start a new shipment').click();
        await page.getByRole('textbox', { name: /^Reference/ }).fill('Walk-in');
        await button(page, 'Save').click();

        await expect(chip(page)).toBeVisible();
        await expect(crop(page)).toBeVisible();
        await expect(button(page, 'AI fill')).toBeDisabled();
        await expect(field(page, 'Container number')).toBeEmpty();
        await chip(page).click();
        await button(page, 'Save').click();
        await expect(button(page, 'Submit')).toBeVisible();

        await goWithinApp(
          page,
          captureAddress(other, org.stepId('Container doors')),
        );
        await pickWithoutCamera(page, await doors());
        await expect(crop(stop(page))).toBeVisible();
        await button(stop(page), 'Record anyway').click();
        await expect(field(page, 'Container number')).toHaveValue(BOX);
        await button(page, 'Save').click();
        await expect(page).toHaveURL(`/shipments/${other.id}`);

        await context.setOffline(false);
        await expectStored(org, other).toMatchObject([
          { tags: [{ value: BOX, source: 'ocr' }] },
        ]);
        await expect
          .poll(() => org.admin.call('listShipments', { q: 'Walk-in' }))
          .toMatchObject({
            items: [
              {
                containerNo: BOX,
                numbersFromTags: ['container'],
                photoCount: 1,
              },
            ],
          });
      },
    );
  },
);
