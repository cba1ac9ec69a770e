// Chromium, made to behave as Safari, an iPhone or an old browser does.

import { plainPicture } from '../support/organisation';
import { readSavedWork } from '../support/read-saved-work';
import {
  download,
  expect,
  goWithinApp,
  pickPhotos,
  signIn,
  testOnNewDevice as test,
} from './fixtures';
import { button, radio, words } from './support/locators';
import { captureAddress, expectStored } from './support/photos';
import { createReport } from './support/reports';

const photo = await plainPicture(640, 480).jpeg().toBuffer();

async function openCamera(page, org) {
  const shipment = await org.draft();
  await signIn(
    page,
    org.operator,
    captureAddress(shipment, org.stepId('Loading')),
  );
  return shipment;
}

/** Copying and sharing work only in the task of the tap itself. */
function onlyDuringATap() {
  let tap;
  addEventListener('click', event => (tap = event), true);
  const guarded = act =>
    async function (data) {
      if (!tap?.eventPhase) throw new DOMException('No tap', 'NotAllowedError');
      return act.call(this, data);
    };
  for (const name of ['write', 'writeText'])
    Clipboard.prototype[name] = guarded(Clipboard.prototype[name]);
  navigator.canShare = () => true;
  navigator.share = guarded(({ files }) => (window.shared = files[0]));
}

/** A download's address is fetched a second after the click. */
function downloadLate() {
  const { click } = HTMLElement.prototype;
  HTMLAnchorElement.prototype.click = function () {
    setTimeout(() => click.call(this), 1000);
  };
}

test('a browser that copies and shares only during a tap, and downloads only some time after it, does all three', async ({
  page,
  context,
  org,
}) => {
  await page.addInitScript(onlyDuringATap);
  await page.addInitScript(downloadLate);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  const { id } = await org.draft();
  const original = await org.upload({ id }, { bytes: photo });
  const report = await createReport(org);
  await signIn(page, org.admin, `/shipments/${id}/links`);

  await test.step('a new link is copied, and a refused one is not', async () => {
    await button(page, 'Create and copy link').click();
    await expect(words(page, 'Link copied')).toBeVisible();
    const { items } = await org.admin.call('listLinks', { shipmentId: id });
    expect(await clipboard()).toBe(items[0].url);

    const refusal = {
      status: 403,
      code: 'forbidden',
      title: 'No',
      detail: 'Not yours',
    };
    await page.route('**/api/**/links', route =>
      route.fulfill({ status: 403, json: refusal }),
    );
    await button(page, 'Create and copy link').click();
    await expect(words(page, 'Not yours')).toBeVisible();
    expect(await clipboard()).toBe(items[0].url);
    await page.unrouteAll();
  });

  await test.step('a report is shared', async () => {
    await goWithinApp(page, `/reports/${report.id}`);
    await expect(page.getByRole('document', { name: /^R1/ })).toContainText(
      'SL1234',
    );
    await button(page, 'Share').click();
    expect(await page.evaluate(() => window.shared?.text())).toMatch(/^%PDF/);
  });

  await test.step('an original is downloaded', async () => {
    await goWithinApp(page, `/photos/${original.id}`);
    await expect(button(page, 'Download original')).toBeEnabled();
    const { bytes } = await download(button(page, 'Download original'));
    expect(bytes).toEqual(photo);
  });
});

test('Save to device saves every one of a dozen refused photos', async ({
  page,
  context,
  org,
}) => {
  const shipment = await openCamera(page, org);
  await expect(words(page, 'Camera permission is off')).toBeVisible();
  let letUploadsGo;
  const uploadsMayGo = new Promise(resolve => (letUploadsGo = resolve));
  await context.route('**/api/photos', route =>
    uploadsMayGo.then(() => route.continue()),
  );
  await pickPhotos(button(page, 'Gallery'), ...Array(12).fill(photo));
  await expect(words(page, 'Camera permission is off')).toBeHidden();
  await goWithinApp(page, '/uploads');
  await expect(words(page, '12 photos waiting')).toBeVisible();
  await org.admin.call('deleteShipment', { id: shipment.id });
  letUploadsGo();
  await expect(page.getByText(/^12 photos$/)).toBeVisible();

  const { bytes } = await download(button(page, 'Save to device'));
  expect(readSavedWork(bytes).photos).toEqual(Array(12).fill(photo));
});

test('an iPhone set to Japanese opens on its ultra-wide lens, and can change to the main one', async ({
  page,
  org,
  aimCamera,
}) => {
  await page.addInitScript(() => {
    const cameras = [
      ['front', '前面カメラ', 'user', 1],
      ['joined', '背面デュアル広角カメラ', 'environment', 0.5],
      ['ultra-wide', '背面超広角カメラ', 'environment', 1],
      ['main', '背面カメラ', 'environment', 1],
    ].map(([deviceId, label, facing, min]) => ({
      kind: 'videoinput',
      deviceId,
      label,
      getCapabilities: () => ({ facingMode: [facing], zoom: { min, max: 10 } }),
    }));
    const { mediaDevices } = navigator;
    const open = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.enumerateDevices = async () => cameras;
    mediaDevices.getUserMedia = async ({ video }) => {
      const { deviceId, getCapabilities } = cameras.find(
        camera => camera.deviceId === video.deviceId.exact,
      );
      const stream = await open({ video: true });
      const applyConstraints = async ({ advanced: [{ zoom }] }) =>
        (window.lens = { deviceId, zoom });
      Object.assign(stream.getVideoTracks()[0], {
        getCapabilities,
        applyConstraints,
      });
      return stream;
    };
  });
  await aimCamera(photo);
  await openCamera(page, org);
  const lens = expect.poll(() => page.evaluate('window.lens'));

  await lens.toEqual({ deviceId: 'joined', zoom: 0.5 });
  await radio(page, '1×').click();
  await lens.toEqual({ deviceId: 'joined', zoom: 1 });
  await expect(radio(page, '1×')).toBeChecked();
});

test.describe('an old browser', () => {
  const tooOld = page => page.getByText('Your browser may be too old');

  test('that cannot tell what its camera can do still takes photos', async ({
    page,
    org,
    aimCamera,
  }) => {
    await page.addInitScript(
      () => delete MediaStreamTrack.prototype.getCapabilities,
    );
    await aimCamera(photo);
    const shipment = await openCamera(page, org);

    await button(page, 'Take photo').click();

    await expectStored(org, shipment).toMatchObject([{ origin: 'camera' }]);
  });

  test('that cannot take a photo says so, and still sends one from the gallery', async ({
    page,
    org,
    aimCamera,
  }) => {
    await page.addInitScript(() => delete window.OffscreenCanvas);
    await aimCamera(photo);
    const shipment = await openCamera(page, org);

    await expect(page.getByText('too old for the camera')).toBeVisible();
    await pickPhotos(button(page, 'Gallery'), photo);

    await expectStored(org, shipment).toHaveLength(1);
  });

  test('that cannot run the app says so, and still opens a link', async ({
    page,
    org,
    faults,
  }) => {
    await page.addInitScript(() => delete Navigator.prototype.locks);
    await page.goto('/');
    await expect(tooOld(page)).toBeVisible();
    expect(faults.splice(0)).toEqual([expect.stringContaining('Web Locks')]);

    const { id } = await org.completeDraft();
    const { url } = await org.admin.call('createLink', { shipmentId: id });
    await page.goto(url);
    await expect(page.getByText('SL1234').first()).toBeVisible();
    await expect(tooOld(page)).toBeHidden();
  });

  test('that cannot read the script of a link’s page says so', async ({
    page,
    faults,
  }) => {
    await page.route('**/assets/shared-*.js', route =>
      route.fulfill({ contentType: 'text/javascript', body: 'newer syntax' }),
    );
    await page.goto('/shared/any');

    await expect(tooOld(page)).toBeVisible();
    expect(faults.splice(0)).toEqual([expect.stringContaining('SyntaxError')]);
  });
});
