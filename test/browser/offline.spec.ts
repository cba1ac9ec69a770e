import { drawCartonLabel, drawSeal, photograph } from '../../dev/pictures';
import { plainPicture } from '../support/organisation';
import {
  expect,
  goWithinApp,
  pickWithoutCamera,
  signIn,
  test,
  testOnNewDevice,
} from './fixtures';
import { button, field, words } from './support/locators';
import { captureAddress, expectStored } from './support/photos';
import { untilReaderIsDownloaded } from './support/recognition';

const RECOGNITION_FILE = /\.(onnx|wasm|txt)$/;

test.use({ serviceWorkers: 'allow', readsText: true });

test('two photos taken offline show as queued, and upload once the connection is back', async ({
  page,
  context,
  org,
  aimCamera,
}) => {
  const shipment = await org.draft();
  await aimCamera(await plainPicture(800, 600).jpeg().toBuffer());
  await signIn(page, org.operator, `/shipments/${shipment.id}`);
  const capture = button(page, /^Capture/).first();
  await capture.click();
  await expect(button(page, 'Take photo')).toBeEnabled();

  await context.setOffline(true);
  await button(page, 'Take photo').click();
  await expect(button(page, 'AI fill')).toBeDisabled();
  await expect(words(page, 'AI fill needs a connection')).toBeVisible();
  await button(page, 'Save').click();
  await capture.click();
  await button(page, 'Take photo').click();
  await button(page, 'Save').click();
  await expect(words(page, 'Queued')).toHaveCount(2);

  await context.setOffline(false);
  await expect(words(page, 'Uploaded')).toHaveCount(2);
  await expectStored(org, shipment).toHaveLength(2);
});

testOnNewDevice(
  'after a reload without a connection, text and codes are read from first use',
  async ({ page, context, org }) => {
    const shipment = await org.draft();
    const fetched = new Set<string>();
    context.on(
      'request',
      request =>
        RECOGNITION_FILE.test(request.url()) && fetched.add(request.url()),
    );

    await test.step('the website can be installed, and its first screen fetches no recognition file and no font for another script', async () => {
      await page.goto('/');
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      const devTools = await context.newCDPSession(page);
      const { errors, data } = await devTools.send('Page.getAppManifest');
      expect(errors).toEqual([]);
      expect(JSON.parse(data)).toMatchObject({
        name: 'Stowshot',
        display: 'standalone',
      });
      expect([...fetched]).toEqual([]);
      const fonts = await page.evaluate(
        async () =>
          [...(await document.fonts.ready)].filter(
            ({ family, status }) =>
              family.includes('Plex') && status !== 'unloaded',
          ).length,
      );
      expect(fonts).toBe(3);
    });

    await signIn(page, org.operator);
    await untilReaderIsDownloaded(page);
    await context.setOffline(true);

    await page.goto(captureAddress(shipment, org.stepId('Seal')));
    const storage = await page.evaluateHandle(() => {
      const seen = { askedToPersist: false };
      navigator.storage.persist = async () => (seen.askedToPersist = true);
      return seen;
    });
    await pickWithoutCamera(
      page,
      await photograph(drawSeal({ sealNo: 'SL482913' })),
    );
    await expect(page).toHaveURL(/tags$/);
    expect(await storage.jsonValue()).toEqual({ askedToPersist: true });
    await page.reload();
    await expect(button(page, 'SL482913')).toBeVisible();
    await button(page, 'Dismiss').click();
    await button(page, 'Read text').click();
    await button(page, /^SL ?482913$/).click();
    await button(page, 'Save').click();
    await expect(page).toHaveURL(`/shipments/${shipment.id}`);

    await goWithinApp(page, captureAddress(shipment, org.stepId('Loading')));
    await pickWithoutCamera(
      page,
      await photograph(
        await drawCartonLabel({ content: 'PAL-0042', format: 'Code128' }),
      ),
    );
    await button(page, 'Scan QR').click();
    await expect(field(page, 'Pallet ID')).toHaveValue('PAL-0042');
    await button(page, 'Save').click();

    await context.setOffline(false);
    await expectStored(org, shipment).toMatchObject([
      {
        tags: [{ value: 'SL482913', source: 'ocr' }],
        ocrText: expect.stringContaining('482913'),
      },
      { tags: [{ value: 'PAL-0042', source: 'qr' }] },
    ]);
  },
);
