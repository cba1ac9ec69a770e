// Today's app against a later server, played by rewriting what the real one sends.
import { plainPicture } from '../support/organisation';
import {
  expect,
  goWithinApp,
  pickWithoutCamera,
  signIn,
  test,
} from './fixtures';
import { button, field, words } from './support/locators';
import { captureAddress, expectStored, taggingAddress } from './support/photos';

/** Passes every object in every JSON reply through `change`. */
function rewriteReplies(page, change) {
  return page.route('**/api/**', async route => {
    if (route.request().resourceType() === 'image') return route.continue();
    const response = await route.fetch();
    if (!response.headers()['content-type']?.includes('json'))
      return route.fulfill({ response });
    const json = JSON.parse(await response.text(), (_key, value) =>
      value?.constructor === Object ? { ...value, ...change(value) } : value,
    );
    await route.fulfill({ response, json });
  });
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('a tag kind, a setting and a history action that the app does not know are shown, and kept', async ({
  page,
  org,
}) => {
  const shipment = await org.draft();
  const photo = await org.upload(shipment, { tags: { 'Pallet ID': 'Wet' } });
  const later = { kind: 'mood_ring', shades: ['Wet', 'Dry'] };
  const laterId = org.itemId('Pallet ID');
  await rewriteReplies(page, record => {
    if ([record.id, record.field].includes(laterId)) return later;
    if (record.action === 'photo_added') return { action: 'photo_framed' };
    if (record.deleted)
      return { deleted: [{ kind: 'harbour', id: org.id }], harbours: [] };
    return record.id && { glow: 7 };
  });
  await signIn(page, org.admin, `/shipments/${shipment.id}`);

  await expect(words(page, 'Wet')).toBeVisible();
  await expect(
    words(page, 'Update Stowshot to work with this tag'),
  ).toBeVisible();

  await goWithinApp(page, taggingAddress(photo));
  await expect(field(page, 'Pallet ID')).toHaveValue('Wet');
  await expect(field(page, 'Pallet ID')).not.toBeEditable();
  await expect(
    words(page, 'Update Stowshot to fill in this tag'),
  ).toBeVisible();

  await goWithinApp(page, `/shipments/${shipment.id}/history`);
  await expect(page.getByText('“Loading”: Photo framed')).toBeVisible();
  await expect(
    words(page, 'Update Stowshot to read this entry in full'),
  ).toBeVisible();

  await goWithinApp(page, `/settings/master/${photo.stepId}`);
  await expect(
    page.getByText('Update Stowshot to change this tag'),
  ).toBeVisible();
  await button(page, 'Add tag').click();
  await field(page, 'Label').fill('Driver');
  const saving = page.waitForRequest(request => request.method() === 'PATCH');
  await button(page, 'Save').click();
  const before = org.steps.find(({ id }) => id === photo.stepId).items;
  expect((await saving).postDataJSON().items).toMatchObject([
    ...before.map(({ id, kind }) =>
      id === laterId ? { id, ...later } : { id, kind, glow: 7 },
    ),
    { kind: 'text', label: 'Driver' },
  ]);
});

test('a status or a role that the app does not know makes things read-only, and hides nothing', async ({
  page,
  org,
}) => {
  const shipment = await org.draft();
  let role = 'operator';
  await rewriteReplies(page, record =>
    record.id === shipment.id ? { status: 'on_hold' } : record.role && { role },
  );
  await signIn(page, org.operator);

  await words(page, 'On hold').click();
  await expect(words(page, 'Update Stowshot')).toBeVisible();
  await expect(button(page, /^Capture/)).toHaveCount(0);

  role = 'shift_lead';
  await org.admin.call('updateUser', { id: org.operator.id, role: 'admin' });
  await goWithinApp(page, '/settings');
  await expect(page.getByText('Shift lead')).toBeVisible();
  await org.draft({ reference: 'R2' });
  await goWithinApp(page, '/shipments');
  await expect(words(page, 'R2')).toBeVisible();
  await expect(button(page, 'New shipment')).toBeHidden();
});

test('a refusal that the app does not know needs attention, and keeps its photo', async ({
  page,
  org,
}) => {
  const shipment = await org.draft();
  const detail = 'This shipment is in quarantine';
  await page.route('**/api/photos', route =>
    route.fulfill({
      status: 409,
      json: { status: 409, code: 'quarantined', title: detail, detail },
    }),
  );
  await signIn(
    page,
    org.operator,
    captureAddress(shipment, org.stepId('Loading')),
  );
  await pickWithoutCamera(page, await plainPicture().jpeg().toBuffer());
  await button(page, 'Save').click();
  await button(page, 'Uploads').click();
  await expect(
    page.getByRole('alert').filter({ hasText: detail }),
  ).toContainText('Update Stowshot');

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expectStored(org, shipment).toHaveLength(1);
});
