import { readFile } from 'node:fs/promises';

import { plainPicture } from '../support/organisation';
import { expect, expectAccessible, pickPhotos, signIn, test } from './fixtures';
import { button, expectStored, words } from './support/dock';

test.use({ serviceWorkers: 'allow' });

async function addFromGallery(page, picture) {
  await page
    .getByRole('button', { name: /^Capture/ })
    .first()
    .click();
  await expect(button(page, 'Settings')).toBeVisible();
  await pickPhotos(button(page, 'Gallery'), picture);
  await button(page, 'Save').click();
  await expect(page).not.toHaveURL(/tags$/);
}

test('two tabs share one outbox, and one takes over when the other closes', async ({
  page,
  context,
  org,
}) => {
  const shipment = await org.draft();
  let uploads = 0;
  context.on('request', request => {
    if (request.method() === 'POST' && request.url().endsWith('/api/photos'))
      uploads += 1;
  });
  await signIn(page, org.operator, `/shipments/${shipment.id}`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByRole('heading', { name: 'R1' })).toBeVisible();

  await context.setOffline(true);
  await addFromGallery(
    page,
    await plainPicture(64, 48, 'red').jpeg().toBuffer(),
  );
  await addFromGallery(
    second,
    await plainPicture(64, 48, 'blue').jpeg().toBuffer(),
  );
  for (const tab of [page, second])
    await expect(words(tab, 'Queued')).toHaveCount(2);

  await page.close();
  await context.setOffline(false);
  await expect(words(second, 'Uploaded')).toHaveCount(2);
  await expectStored(org, shipment).toHaveLength(2);
  expect(uploads).toBe(2);
});

test('a photo whose shipment a colleague deleted needs attention, and can be saved and moved', async ({
  page,
  context,
  org,
}) => {
  const doomed = await org.draft({ reference: 'Doomed' });
  const picture = await plainPicture().jpeg().toBuffer();
  await signIn(page, org.operator, `/shipments/${doomed.id}`);
  await expect(page.getByRole('heading', { name: 'Doomed' })).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await context.setOffline(true);
  await addFromGallery(page, picture);
  await button(page, 'Back').click();
  await expect(button(page, 'Uploads: offline, 1 photo waiting')).toBeVisible();
  await org.admin.call('deleteShipment', { id: doomed.id });
  const other = await org.draft({ reference: 'Other' });
  await context.setOffline(false);

  await expect(words(page, 'Other')).toBeVisible();
  await expect(words(page, 'Doomed')).toBeHidden();
  await button(page, 'Uploads: 1 photo waiting, 1 needing attention').click();
  await expect(words(page, 'The shipment has been deleted')).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await button(page, 'Save to device').click();
  expect(await readFile(await (await download).path())).toEqual(picture);

  await button(page, 'Move to another shipment').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Other' }).click();
  await expect(words(page, 'Everything is uploaded')).toBeVisible();
  await expectStored(org, other).toHaveLength(1);
});
