import { createOrganisation, plainPicture } from '../support/organisation';
import {
  expect,
  goWithinApp,
  pickWithoutCamera,
  signIn,
  test,
  testOnNewDevice,
} from './fixtures';
import { button, words } from './support/locators';
import { expectStored } from './support/photos';

async function addFromGallery(page, picture) {
  await page
    .getByRole('button', { name: /^Capture/ })
    .first()
    .click();
  await pickWithoutCamera(page, picture);
  await button(page, 'Save').click();
  await expect(page).not.toHaveURL(/tags$/);
}

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  testOnNewDevice(
    'two tabs share one outbox, and one takes over when the other closes',
    async ({ page, context, org }) => {
      const shipment = await org.draft();
      let uploads = 0;
      context.on('request', request => {
        if (
          request.method() === 'POST' &&
          request.url().endsWith('/api/photos')
        )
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
    },
  );
});

testOnNewDevice(
  'a tab takes over the sending from one that is frozen',
  async ({ page, context, org }) => {
    const shipment = await org.draft();
    const frozen = await context.newPage();
    await frozen.goto('/api/health');
    await frozen.evaluate(
      () =>
        void navigator.locks
          .request('send-outbox', () => new Promise(() => {}))
          .catch(() => {}),
    );
    await page.clock.install();
    await signIn(page, org.operator, `/shipments/${shipment.id}`);
    await addFromGallery(page, await plainPicture().jpeg().toBuffer());
    await expect(words(page, 'Queued')).toBeVisible();

    await expect(async () => {
      await page.clock.fastForward(20_000);
      await expect(words(page, 'Queued')).toBeHidden({ timeout: 500 });
    }).toPass();
    await expect(words(page, 'Uploaded')).toBeVisible();
    await expectStored(org, shipment).toHaveLength(1);
  },
);

test('uploaded photos show offline, and after signing out nothing of them is left in the browser', async ({
  page,
  context,
  org,
  site,
}) => {
  const shipment = await org.draft();
  const earlier = await org.upload(shipment);
  const loads = (src: string) =>
    page.evaluate(
      address =>
        fetch(address).then(
          ({ ok }) => ok,
          () => false,
        ),
      src,
    );
  await signIn(page, org.operator, '/settings');

  await test.step('a photo is uploaded without having been shown since', async () => {
    const second = await context.newPage();
    await second.goto(`/shipments/${shipment.id}`);
    await expect(button(second, /^Photo 1/)).toBeVisible();
    await context.setOffline(true);
    await addFromGallery(
      second,
      await plainPicture(64, 48, 'red').jpeg().toBuffer(),
    );
    await second.close();
    await context.setOffline(false);
    await expectStored(org, shipment).toHaveLength(2);
  });
  const { items } = await org.admin.call('listPhotos', {});
  const { thumbUrl } = items.find(({ id }) => id !== earlier.id);
  await expect
    .poll(() =>
      page.evaluate(async address => !!(await caches.match(address)), thumbUrl),
    )
    .toBe(true);
  await context.setOffline(true);
  expect(await loads(thumbUrl)).toBe(true);
  await context.setOffline(false);
  expect(await loads(earlier.originalUrl)).toBe(true);

  await expect(button(page, 'Uploads: nothing waiting')).toBeVisible();
  await Promise.all([
    page.waitForResponse('**/auth/sign-out'),
    button(page, 'Sign out').click(),
  ]);
  expect([await loads(thumbUrl), await loads(earlier.originalUrl)]).toEqual([
    false,
    false,
  ]);

  // The other tab had fetched records too.
  await signIn(page, (await createOrganisation(site)).viewer, '/repository');
  await expect(page.getByText(/^No photos/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/^No photos/)).toBeVisible();

  await test.step('a sign-out that never reaches the server leaves no cookie that works', async () => {
    const refresh = async () =>
      (await context.request.post('/api/auth/refresh', { data: {} })).status();
    expect(await refresh()).toBe(200);
    await context.route('**/auth/sign-out', route => route.abort());
    await page.getByRole('link', { name: 'Settings' }).click();
    await Promise.all([
      page.waitForEvent('requestfailed', request =>
        request.url().endsWith('/sign-out'),
      ),
      button(page, 'Sign out').click(),
    ]);
    await expect(page).toHaveURL('/sign-in');
    expect(await refresh()).toBe(401);
  });
});

test('a late photo that a colleague left on the device is not called uploaded, and an admin sends it', async ({
  page,
  context,
  org,
  aimCamera,
}) => {
  const { id } = await org.completeDraft();
  await org.operator.call('submitShipment', { id });
  await aimCamera(await plainPicture().jpeg().toBuffer());
  await signIn(page, org.operator, `/shipments/${id}`);
  await button(page, 'Capture').click();
  await context.setOffline(true);
  const several = page.getByRole('switch', { name: 'Several photos' });
  await several.click();
  await button(page, 'Take photo').click();
  await expect(words(page, '1 photo saved')).toBeVisible();
  // A retake deletes, which a submitted shipment refuses.
  await expect(page.getByRole('switch', { name: 'Retake' })).toBeHidden();
  await several.click();
  await goWithinApp(page, '/settings');
  await button(page, 'Sign out').click();
  await button(page, 'Sign out now').click();
  await expect(page.getByText('1 photo waiting for')).toBeVisible();
  await context.setOffline(false);

  await signIn(page, org.admin);
  await button(page, 'Uploads: 1 photo left by others').click();
  await expect(words(page, 'Your own work is uploaded')).toBeVisible();
  await expect(words(page, 'Everything is uploaded')).toBeHidden();
  await button(page, `Send for ${org.operator.displayName}`).click();
  await expect(words(page, 'Everything is uploaded')).toBeVisible();
  await expectStored(org, { id }).toHaveLength(3);
});
