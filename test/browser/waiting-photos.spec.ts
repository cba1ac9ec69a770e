import type { Locator } from '@playwright/test';
import sharp from 'sharp';

import { expect, pickWithoutCamera, signIn, testOnNewDevice } from './fixtures';
import { button } from './support/locators';

async function isRed(tile: Locator) {
  const { r, g } = (await sharp(await tile.screenshot()).stats()).dominant;
  return r > 200 && g < 60;
}

testOnNewDevice(
  'a queued photo shows as a small upright copy, which stays until the server’s has loaded',
  async ({ page, context, org }) => {
    const sideways = await sharp({
      create: { width: 4000, height: 3000, channels: 3, background: 'red' },
    })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    let letUploadGo = () => {};
    const uploadMayGo = new Promise<void>(resolve => (letUploadGo = resolve));
    await context.route('**/api/photos', route =>
      uploadMayGo.then(() => route.continue()),
    );
    await context.route('**/thumb', () => {});

    await signIn(page, org.operator, `/shipments/${(await org.draft()).id}`);
    await button(page, 'Add a photo to Loading').click();
    await pickWithoutCamera(page, sideways);
    await button(page, 'Save').click();
    await button(page, 'Back').click();
    await page.getByRole('link', { name: 'Repository' }).click();
    const tile = button(page, /^R1\. Loading\. Imported/);
    await expect(tile.locator('img')).toHaveJSProperty('naturalWidth', 300);

    letUploadGo();
    await expect(tile).not.toHaveAccessibleName(/Queued|Uploading/);
    expect(await isRed(tile)).toBe(true);
  },
);
