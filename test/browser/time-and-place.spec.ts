import { plainPicture } from '../support/organisation';
import { expect, goWithinApp, signIn, testOnNewDevice } from './fixtures';
import { button, words } from './support/locators';
import { expectStored } from './support/photos';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const QUAY = { latitude: 51.94961, longitude: -4.1453, accuracy: 12 };

testOnNewDevice.use({ serviceWorkers: 'allow' });

testOnNewDevice(
  'a device that is three days slow, and mends its time offline, gives each photo its true time and place',
  async ({ page, context, org, aimCamera }) => {
    const shipment = await org.draft();
    await aimCamera(await plainPicture(800, 600).jpeg().toBuffer());
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation(QUAY);
    await page.clock.setSystemTime(Date.now() - 3 * DAY);
    await signIn(page, org.admin, '/settings/organisation');
    await page.getByRole('switch', { name: 'Record location' }).click();
    await button(page, 'Save').click();
    await expect(words(page, 'Organisation saved')).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await goWithinApp(page, `/shipments/${shipment.id}`);
    const capture = button(page, /^Capture/).first();
    await expect(capture).toBeVisible();

    const shotAt = [];
    async function shoot() {
      await capture.click();
      await button(page, 'Take photo').click();
      shotAt.unshift(Date.now());
      await button(page, 'Save').click();
      await expect(words(page, 'Queued')).toHaveCount(shotAt.length);
    }
    await context.setOffline(true);
    await shoot();
    await page.reload();
    await shoot();
    await page.clock.setSystemTime(Date.now());
    await shoot();
    await context.setOffline(false);

    await expectStored(org, shipment).toHaveLength(3);
    const { items } = await org.viewer.call('listPhotos', {});
    for (const [index, photo] of items.entries()) {
      expect(photo).toMatchObject({ clockDoubtful: false, location: QUAY });
      expect(Math.abs(Date.parse(photo.takenAt) - shotAt[index])).toBeLessThan(
        2 * MINUTE,
      );
      expect(Date.parse(photo.notBefore)).toBeLessThan(shotAt[index]);
    }
  },
);
