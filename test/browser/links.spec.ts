import { plainPicture } from '../support/organisation';
import { readPdf } from '../support/read-pdf';
import {
  download,
  expect,
  expectAccessible,
  goWithinApp,
  pickPhotos,
  signIn,
  test,
} from './fixtures';
import { button, row } from './support/locators';

test('a consignee with no account sees the photos, logo and report through a link, until it is revoked', async ({
  page,
  context,
  org,
  site,
  openOtherDevice,
}) => {
  const consignee = `consignee@${org.id}.test`;
  const { id } = await org.completeDraft();
  const dented = await org.upload({ id }, { tags: { Packages: '12' } });
  await org.operator.call('markDamage', { id: dented.id, note: 'Wet carton' });
  const visitor = await openOtherDevice();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  let url;

  await test.step('the admin uploads a logo and sets a template to run on Submit', async () => {
    await signIn(page, org.admin, '/settings/organisation');
    await pickPhotos(
      button(page, 'Upload a logo'),
      await plainPicture(300, 100).jpeg().toBuffer(),
    );
    await expect(button(page, 'Replace logo')).toBeVisible();
    await expectAccessible(page);

    await goWithinApp(page, '/settings/templates/new');
    await page.getByRole('textbox', { name: 'Template name' }).fill('Claim');
    await page.getByRole('switch', { name: 'Run on Submit' }).click();
    await button(page, 'Save').click();
    await expect(row(page, 'Claim')).toContainText('On Submit');
    await org.operator.call('submitShipment', { id });
  });

  await test.step('a link that is mailed without a signal goes out later, and can be copied again', async () => {
    await goWithinApp(page, `/shipments/${id}`);
    await button(page, 'More').click();
    await row(page, 'Send a link').click();
    await page.getByRole('textbox', { name: 'E-mail address' }).fill(consignee);
    await page.getByRole('textbox', { name: 'Message' }).fill('See photo 2');
    await context.setOffline(true);
    await expect(page.getByText('A link that you mail now')).toBeVisible();
    await button(page, 'Send link').click();
    await expect(page.getByText('Waiting to be mailed')).toBeVisible();
    await context.setOffline(false);
    const { text } = await site.mailbox.nextMailTo(consignee);
    expect(text).toContain('See photo 2');
    [url] = text.match(/http\S+/);

    await button(page, `Copy the link for ${consignee}`).click();
    const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
    await expect.poll(clipboard).toBe(url);
    await button(page, 'Create and copy link').click();
    await expect(button(page, 'Copy this link')).toBeVisible();
    const links = await org.admin.call('listLinks', { shipmentId: id });
    await expect.poll(clipboard).toBe(links.items[0].url);
  });

  await test.step('the consignee looks at the damage and downloads the report', async () => {
    await expect
      .poll(async () => (await org.viewer.call('listReports', {})).items)
      .toHaveLength(1);
    const requested: string[] = [];
    visitor.on('request', request => requested.push(request.url()));
    const response = await visitor.goto(url);
    expect(response.headers()).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': expect.stringContaining('noindex'),
    });
    await expect(
      visitor.getByRole('img', { name: /^Logo of/ }),
    ).toHaveJSProperty('naturalWidth', 300);
    await expect(visitor.getByText('CSQU3054383')).toHaveCount(2);
    await expectAccessible(visitor);

    await row(visitor, 'Damage: Wet carton').click();
    const viewer = visitor.getByRole('dialog', { name: 'Photo viewer' });
    await expect(viewer).toContainText(/2 of 3.*Wet carton.*Packages12/);
    await visitor.keyboard.press('ArrowRight');
    await expect(viewer).toContainText('SL1234');
    await visitor.goBack();
    await expect(viewer).toBeHidden();

    const { bytes } = await download(
      visitor.getByRole('link', { name: 'Download report' }),
    );
    const { pages } = await readPdf(bytes, { withImages: true });
    expect(pages[0].images[0].pixels).toEqual({ width: 300, height: 100 });

    const ofTheApp = /\/api\/(?!shared\/)|registerSW|webmanifest|\.(wasm|onnx)/;
    expect(requested.filter(address => ofTheApp.test(address))).toEqual([]);
    expect(await visitor.evaluate(() => indexedDB.databases())).toEqual([]);
  });

  await test.step('the sender sees the view, and revokes the link', async () => {
    await page.reload();
    await expect(page.getByText('1 view', { exact: true })).toBeVisible();
    await button(page, `Revoke the link for ${consignee}`).click();
    await button(page, 'Revoke').click();
    await expect(page.getByText('Expired and revoked')).toBeVisible();
    await visitor.getByRole('link', { name: 'Download report' }).click();
    await expect(visitor.getByRole('heading')).toHaveText(
      'This link no longer works',
    );
  });

  await test.step('a refused mail is shown as failed, and goes out once its address is corrected', async () => {
    const typo = `nobody@${org.id}.invalid`;
    await page.getByRole('textbox', { name: 'E-mail address' }).fill(typo);
    await button(page, 'Report: Claim').click();
    await page.getByRole('radio', { name: 'No report' }).click();
    await button(page, 'Send link').click();
    await expect(page.getByText('550 No such user')).toBeVisible();
    await button(page, `Correct the address ${typo}`).click();
    await page.getByRole('dialog').getByRole('textbox').fill(consignee);
    await button(page, 'Send again').click();
    await site.mailbox.nextMailTo(consignee);
    await expect(page.getByText('Sent', { exact: true })).toHaveCount(2);
    const { items } = await org.admin.call('listLinks', { shipmentId: id });
    expect(items.map(link => link.templateName)).toEqual([
      null,
      'Claim',
      'Claim',
    ]);
  });

  await test.step("a colleague's change marks the report out of date, and Update mends it", async () => {
    await goWithinApp(page, `/shipments/${id}/reports`);
    await expect(page.getByText('· Run on Submit')).toBeVisible();
    await expect(page.getByText('Out of date')).toBeHidden();
    await org.admin.call('reopenShipment', { id });
    await expect(page.getByText('Out of date')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Update Claim for R1').click();
    await expect(page.getByRole('document', { name: /^R1/ })).toContainText(
      'Draft',
    );
  });
});

test('a link opens the same page for someone who is signed in and has the app installed', async ({
  page,
  org,
}) => {
  const { url, shipmentId } = await org.operator.call('createLink', {
    shipmentId: (await org.draft()).id,
  });
  await signIn(page, org.viewer);
  await page.goto(url);
  await expect(page.getByRole('banner')).toContainText('Shared by');
  await expect(page.getByText('No photos yet')).toBeVisible();
  const { items } = await org.admin.call('listLinks', { shipmentId });
  expect(items).toMatchObject([{ viewCount: 0 }]);
  await page.goto(url.slice(0, -5));
  await expect(page.getByRole('heading')).toHaveText(
    'This link is not quite right',
  );
  await page.goto('/');
  await expect(row(page, 'R1')).toBeVisible();
});

test('a visitor opens a photo from its answer, and waits for a report that is made on demand', async ({
  org,
  openOtherDevice,
}) => {
  const { id: shipmentId } = await org.completeDraft();
  const { id: templateId } = await org.admin.call('createTemplate', {
    name: 'Claim',
    header: '',
    layout: 'checklist',
    columns: [org.itemId('Packages')],
    photosPerRow: 2,
  });
  const { url } = await org.operator.call('createLink', {
    shipmentId,
    templateId,
  });
  const visitor = await openOtherDevice();
  await visitor.goto(url);

  await button(visitor, /SL1234.*Photo 2/).click();
  await expect(visitor.getByRole('dialog')).toContainText('Photo 2 · Seal');
  await visitor.goBack();

  let letThrough;
  const mayPass = new Promise(resolve => (letThrough = resolve));
  const link = visitor.getByRole('link', { name: 'Download report' });
  await visitor.route(`**${await link.getAttribute('href')}`, route =>
    mayPass.then(() => route.continue()),
  );
  const downloading = download(link);
  await expect(visitor.getByText('Preparing the report…')).toBeVisible();
  letThrough();
  const { text } = await readPdf((await downloading).bytes);
  expect(text).toContain('Seal number SL1234 Photo 2');

  await test.step('a photo that no longer loads is not blamed on the connection', async () => {
    await org.admin.call('eraseShipment', { id: shipmentId, reason: 'Asked' });
    await button(visitor, /SL1234.*Photo 2/).click();
    await expect(visitor.getByText('This link no longer works')).toBeVisible();
  });
});
