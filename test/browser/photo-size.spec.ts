import sharp from 'sharp';

import { drawDoors, photograph } from '../../dev/pictures';
import { tiledHeic } from '../support/heic';
import { plainPicture } from '../support/organisation';
import {
  expect,
  expectAccessible,
  goWithinApp,
  pickPhotos,
  signIn,
  test,
} from './fixtures';
import { button, field, words } from './support/locators';
import { captureAddress, expectStored } from './support/photos';

test('the camera gives Standard photos until an admin chooses Full, also offline', async ({
  page,
  context,
  org,
  aimCamera,
}) => {
  const shipment = await org.draft();
  await aimCamera(await plainPicture(3200, 600).jpeg().toBuffer());
  async function shootOffline() {
    await context.setOffline(true);
    await goWithinApp(page, captureAddress(shipment, org.stepId('Loading')));
    await button(page, 'Take photo').click();
    await expect(field(page, 'Pallet ID')).toBeVisible();
    await context.setOffline(false);
  }
  await signIn(page, org.admin, `/shipments/${shipment.id}`);
  await expect(button(page, 'Add a photo to Loading')).toBeVisible();
  await shootOffline();

  await goWithinApp(page, '/settings/organisation');
  await button(page, /^Photo size.*Standard/).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^Full/ }).click();
  await button(page, 'Save').click();
  await expect(words(page, 'Organisation saved')).toBeVisible();
  await shootOffline();

  await expectStored(org, shipment).toMatchObject([
    { width: 2560, height: 480 },
    { width: 3200, height: 600 },
  ]);
});

test('a large file is read from a small copy despite a cut, and a HEIC as it is', async ({
  page,
  org,
}) => {
  const heavy = (file: Buffer) =>
    Buffer.concat([file, Buffer.alloc(1_000_000)]);
  async function scan(file: Buffer) {
    const replied = page.waitForResponse('**/api/ai-ocr');
    await pickPhotos(button(page, 'Gallery'), file);
    const reply = await replied;
    const sent = await page.evaluate(() => window.sentBytes);
    return { sent, ...(await reply.json()) };
  }
  const doors = drawDoors({ containerNo: 'CSQU3054383', view: 'upperHalf' });
  const onItsSide = await sharp(await photograph(doors, { size: 2400 }))
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const original = await org.operator.call('readImage', {
    image: new Blob([onItsSide]),
  });
  await signIn(page, org.operator, '/shipments/new');

  // Playwright reports no Content-Length for a request that it has intercepted.
  await page.evaluate(() => {
    window.XMLHttpRequest = class extends XMLHttpRequest {
      send(body) {
        if (body instanceof FormData) window.sentBytes = body.get('image').size;
        super.send(body);
      }
    };
  });
  // Not `times: 1`: a request that is sent while Playwright removes the route can hang.
  let tries = 0;
  await page.route('**/api/ai-ocr', route =>
    tries++ ? route.continue() : route.abort(),
  );
  const copy = await scan(heavy(onItsSide));
  await expect(field(page, 'Container number')).toHaveValue('CSQU3054383');
  expect(copy.sent).toBeGreaterThan(0);
  expect(copy.sent).toBeLessThan(200_000);
  for (const [side, fraction] of Object.entries(original.findings[0].region))
    expect(Math.abs(copy.findings[0].region[side] - fraction)).toBeLessThan(
      0.01,
    );

  const heic = await scan(heavy(tiledHeic(1000, 500)));
  expect(heic.sent).toBeGreaterThan(1_000_000);
  expect(heic.aspectRatio).toBe(2);
});
