import { hash, randomBytes } from 'node:crypto';

import { plainPicture } from '../support/organisation';
import { expect, pickWithoutCamera, signIn, testOnNewDevice } from './fixtures';
import { button } from './support/locators';
import { expectStored } from './support/photos';

testOnNewDevice(
  'a photo that stalls goes in pieces, and on from there after a reload',
  async ({ page, org }) => {
    const shipment = await org.draft();
    const photo = Buffer.concat([
      await plainPicture().jpeg().toBuffer(),
      randomBytes(1e6),
    ]);
    const isPiece = message => message.url().endsWith('/pieces');
    const nextReceived = async () =>
      (await (await page.waitForResponse(isPiece)).json()).received;
    let pieces = 0;
    let isStalled = true;
    await page.route('**/api/photos{,/*/pieces}', async route => {
      if (!isStalled || (isPiece(route.request()) && ++pieces === 1))
        await route.continue();
    });
    await signIn(page, org.operator, `/shipments/${shipment.id}`);
    await button(page, 'Add a photo to Loading').click();
    const [before] = await Promise.all([
      nextReceived(),
      pickWithoutCamera(page, photo),
    ]);
    await expect.poll(() => pieces).toBe(3);

    isStalled = false;
    const [after] = await Promise.all([nextReceived(), page.reload()]);
    expect(before).toBeGreaterThan(100_000);
    expect(after).toBe(before);
    await expectStored(org, shipment).toMatchObject([
      { sha256: hash('sha256', photo) },
    ]);
  },
);
