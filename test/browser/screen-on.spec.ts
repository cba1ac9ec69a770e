import { plainPicture } from '../support/organisation';
import { expect, signIn, testOnNewDevice as test } from './fixtures';
import { button } from './support/locators';
import { captureAddress, expectStored } from './support/photos';

test('the camera keeps the screen on, also after a visit to another tab, and works in a browser that cannot', async ({
  page,
  context,
  org,
  aimCamera,
}) => {
  await aimCamera(await plainPicture(800, 600).jpeg().toBuffer());
  await context.grantPermissions(['screen-wake-lock']);
  await page.addInitScript(`
    window.locks = [];
    const request = navigator.wakeLock.request.bind(navigator.wakeLock);
    navigator.wakeLock.request = async () => {
      const lock = await request();
      locks.push(lock);
      return lock;
    };`);
  const expectLocks = () =>
    expect.poll(() =>
      page.evaluate('locks.filter(lock => !lock.released).length'),
    );

  const shipment = await org.draft();
  await signIn(
    page,
    org.operator,
    captureAddress(shipment, org.stepId('Seal')),
  );
  await expectLocks().toBe(1);

  // Playwright never hides a page, so this does what hiding and showing it would.
  await page.evaluate(`
    Promise.all(locks.map(lock => lock.release())).then(() =>
      document.dispatchEvent(new Event('visibilitychange')))`);
  await expectLocks().toBe(1);

  await button(page, /^Close/).click();
  await expectLocks().toBe(0);

  await page.evaluate('delete Navigator.prototype.wakeLock');
  await button(page, /^Capture/)
    .first()
    .click();
  await button(page, 'Take photo').click();
  await expectStored(org, shipment).toHaveLength(1);
});
