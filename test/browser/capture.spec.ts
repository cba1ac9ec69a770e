import { createHash, randomBytes } from 'node:crypto';

import { plainPicture } from '../support/organisation';
import {
  expect,
  expectAccessible,
  goWithinApp,
  pickPhotos,
  signIn,
  takeAnotherPhoto,
  test,
  testOnNewDevice,
} from './fixtures';
import { button, field, words } from './support/locators';
import { captureAddress, expectStored } from './support/photos';
import { doubleTap } from './support/taps';

const jpeg = (width: number, height: number) =>
  plainPicture(width, height).jpeg().toBuffer();
const sha256 = (bytes: Buffer) =>
  createHash('sha256').update(bytes).digest('hex');

test('without camera permission, Capture explains why and offers Settings and Gallery', async ({
  page,
  org,
  aimCamera,
}) => {
  const shipment = await org.draft();
  const address = captureAddress(shipment, org.stepId('Seal'));
  await signIn(page, org.operator, address);

  await expect(words(page, 'Camera permission is off')).toBeVisible();
  await expect(button(page, 'Settings')).toBeVisible();
  await expectAccessible(page);

  await test.step('Gallery works without the camera, and sends the file as it is', async () => {
    const photo = await jpeg(300, 200);
    await pickPhotos(button(page, 'Gallery'), photo);
    await expect(field(page, 'Seal number')).toBeVisible();
    await expectStored(org, shipment).toMatchObject([
      { origin: 'gallery', sha256: sha256(photo) },
    ]);
  });

  await test.step('Settings says how to allow it', async () => {
    await goWithinApp(page, address);
    await button(page, 'Settings').click();
    await expect(page.getByText('set Camera to Allow')).toBeVisible();
    await aimCamera(await jpeg(640, 480));
    await button(page, 'Try again').click();
    await expect(button(page, 'Take photo')).toBeEnabled();
  });
});

test('an operator shoots several photos, retakes one and goes on to the next step', async ({
  page,
  org,
  aimCamera,
  severalPhotos,
}) => {
  const shipment = await org.draft();
  await aimCamera(await jpeg(1600, 1200));
  await signIn(
    page,
    org.operator,
    captureAddress(shipment, org.stepId('Loading')),
  );

  await expect(severalPhotos).not.toBeChecked();
  await severalPhotos.click();
  // Two taps with no pause at all, which a busy machine could not promise of a mouse.
  await expect(button(page, 'Take photo')).toBeEnabled();
  await button(page, 'Take photo').evaluate((shutter: HTMLElement) => {
    shutter.click();
    shutter.click();
  });
  await takeAnotherPhoto(page);
  await expect(words(page, '2 photos saved')).toBeVisible();
  await expectStored(org, shipment).toHaveLength(2);
  const [second, first] = (await org.admin.call('listPhotos', {})).items;
  await expectAccessible(page);

  await page.getByRole('switch', { name: 'Retake' }).click();
  await takeAnotherPhoto(page);
  await doubleTap(button(page, 'Next step'));
  await expect(page).toHaveURL(captureAddress(shipment, org.stepId('Seal')));
  await expect(page.getByRole('heading', { level: 1 })).toContainText('Seal');
  await takeAnotherPhoto(page);
  await expectStored(org, shipment).toMatchObject([
    { id: first.id, origin: 'camera', width: 1600, height: 1200 },
    {
      id: expect.not.stringContaining(second.id),
      stepId: org.stepId('Loading'),
    },
    { stepId: org.stepId('Seal') },
  ]);

  await test.step('a second tap presses neither the Save nor the Next step that takes the place of the first', async () => {
    await page.route('**/ai-ocr', route => route.abort(), { times: 1 });
    await doubleTap(button(page, 'AI fill'));
    await field(page, 'Seal number').fill('SL1234');
    await doubleTap(button(page, 'Save'));
    await expect(button(page, 'Done')).toBeVisible();
    await expect(page).toHaveURL(
      captureAddress(shipment, org.stepId('Paperwork')),
    );
  });

  await page.reload();
  await expect(severalPhotos).toBeChecked();
});

test('dropped files are judged by their content, and each refused one is named', async ({
  page,
  org,
}) => {
  const shipment = await org.draft();
  await signIn(
    page,
    org.operator,
    captureAddress(shipment, org.stepId('Loading')),
  );
  await expect(button(page, 'Settings')).toBeVisible();

  const png = await plainPicture().png().toBuffer();
  const dataTransfer = await page.evaluateHandle(
    bytes => {
      const transfer = new DataTransfer();
      const photo = new Uint8Array(bytes);
      transfer.items.add(new File([photo], 'scan.dat'));
      transfer.items.add(
        new File(['Packing list'], 'list.jpg', { type: 'image/jpeg' }),
      );
      transfer.items.add(
        new File([photo, new Uint8Array(50 * 2 ** 20)], 'poster.png'),
      );
      return transfer;
    },
    [...png],
  );
  await page.dispatchEvent('body', 'dragenter', { dataTransfer });
  await expect(words(page, 'Drop to add')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });

  await expect(page.getByRole('alert')).toContainText(
    'list.jpg is not a JPEG, PNG, WebP or HEIC photo',
  );
  await expect(page.getByRole('alert')).toContainText(
    'poster.png is larger than 50 MB',
  );
  await expectStored(org, shipment).toMatchObject([{ sha256: sha256(png) }]);
});

testOnNewDevice(
  'a full device says that the shot was not saved',
  async ({ page, org, aimCamera, baseURL }) => {
    const shipment = await org.draft();
    await aimCamera(await jpeg(640, 480));
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Storage.overrideQuotaForOrigin', {
      origin: baseURL,
      quotaSize: 2 ** 20,
    });
    await signIn(
      page,
      org.operator,
      captureAddress(shipment, org.stepId('Seal')),
    );

    await pickPhotos(
      button(page, 'Gallery'),
      Buffer.concat([await jpeg(64, 48), randomBytes(2 ** 21)]),
    );
    await expect(page.getByRole('alert')).toContainText('storage is full');
    await expect(field(page, 'Seal number')).toBeHidden();

    await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
    await button(page, 'Take photo').click();
    await expect(field(page, 'Seal number')).toBeVisible();
    await expectStored(org, shipment).toMatchObject([{ origin: 'camera' }]);
  },
);
