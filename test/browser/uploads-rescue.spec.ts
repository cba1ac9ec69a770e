import { plainPicture } from '../support/organisation';
import { readSavedWork } from '../support/read-saved-work';
import {
  download,
  expect,
  expectAccessible,
  goWithinApp,
  pickWithoutCamera,
  signIn,
  test,
  testOnNewDevice,
} from './fixtures';
import { button, field, radio, row, words } from './support/locators';
import { captureAddress, expectStored, taggingAddress } from './support/photos';

const jpeg = await plainPicture().jpeg().toBuffer();
const png = await plainPicture().png().toBuffer();
const webp = await plainPicture().webp().toBuffer();

const card = (page, text) => page.getByRole('group').filter({ hasText: text });
const sheet = page => page.getByRole('dialog');
const saveControl = scope => row(scope, 'Save to device');
const saveFrom = async scope =>
  readSavedWork((await download(saveControl(scope))).bytes);

/** A card that has only just moved ignores presses. */
function pressUntil(control, isDone) {
  return expect(async () => {
    if (!(await isDone())) await control.click({ timeout: 2000 });
    expect(await isDone()).toBe(true);
  }).toPass();
}

/** Fills in the tagging form, by label, and saves it. */
async function tag(page, values = {}) {
  if ('Damage note' in values)
    await page
      .getByRole('checkbox', { name: 'This photo shows damage' })
      .check();
  for (const [label, value] of Object.entries(values))
    await field(page, label).fill(value);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

async function addPhoto(page, address, picture, values?) {
  await goWithinApp(page, address);
  await pickWithoutCamera(page, picture);
  await tag(page, values);
}

async function signOutLeavingWork(page) {
  await goWithinApp(page, '/settings');
  await button(page, 'Sign out').click();
  const saved = await saveFrom(sheet(page));
  await expectAccessible(page);
  await button(page, 'Sign out now').click();
  return saved;
}

test('the photos of a shipment that a colleague deleted are saved as one ZIP, and each goes its own way', async ({
  page,
  context,
  org,
}) => {
  const doomed = await org.draft({ reference: '=Doomed/..' });
  const [other, third] = [
    await org.draft({ reference: 'Other' }),
    await org.draft({ reference: 'Third' }),
  ];
  const at = step => captureAddress(doomed, org.stepId(step));
  await signIn(page, org.operator, `/shipments/${doomed.id}`);
  await expect(button(page, 'Add a photo to Seal')).toBeVisible();

  await context.setOffline(true);
  await addPhoto(page, at('Seal'), jpeg, { 'Seal number': '001234' });
  await addPhoto(page, at('Loading'), png, { 'Damage note': '=1+1; "Tür"' });
  await addPhoto(page, at('Loading'), webp);
  await goWithinApp(page, '/uploads');
  await expect(words(page, 'Queued')).toHaveCount(5);

  const saved = await saveFrom(page);
  await expect(page.getByText(/^Download started: 3 photos/)).toBeVisible();
  await expectAccessible(page);
  expect(saved).toMatchObject({
    photos: [jpeg, png, webp],
    paths: [
      /^Doomed\/Seal\/0001-\w+\.jpg$/,
      /^Doomed\/Loading\/0002-\w+\.png$/,
      /^Doomed\/Loading\/0003-\w+\.webp$/,
    ].map(path => expect.stringMatching(path)),
    rows: [
      { Shipment: "'=Doomed/..", Tag: 'Seal number', Value: "'001234" },
      { Step: 'Loading', Damage: 'yes', 'Damage note': `'=1+1; "Tür"` },
      {
        File: saved.paths[2],
        By: 'Demo Operator',
        Taken: '',
        Imported: expect.stringMatching(/Z$/),
      },
    ],
  });

  await org.admin.call('deleteShipment', { id: doomed.id });
  await context.setOffline(false);
  const refused = card(page, 'The shipment has been deleted');
  await expect(words(refused, '3 photos')).toBeVisible();
  await expect(refused.locator('img')).toHaveCount(3);
  expect(await saveFrom(refused)).toEqual(saved);
  await expectAccessible(page);

  await button(refused, 'Photo 1: Seal').click();
  await expect(words(sheet(page), '001234')).toBeVisible();
  await expectAccessible(page);
  expect((await saveFrom(sheet(page))).photos).toEqual([jpeg]);
  await button(sheet(page), 'Move to another shipment').click();
  await button(sheet(page), 'Other').click();
  await expectStored(org, other).toMatchObject([
    { tags: [{ value: '001234' }] },
  ]);

  await button(refused, 'Photo 2: Loading').click();
  await button(sheet(page), 'Discard').click();
  await expect(words(page, 'Discard 1 photo?')).toBeVisible();
  await button(sheet(page), 'Discard').click();
  await expect(words(refused, '1 photo')).toBeVisible();

  await button(refused, 'Move to another shipment').click();
  await button(sheet(page), 'Third').click();
  await expect(words(page, 'Everything is uploaded')).toBeVisible();
  await expectStored(org, third).toMatchObject([
    { damage: { note: '=1+1; "Tür"' } },
  ]);
});

test("an operator settles the edits, the move and the retake that crossed a colleague's work", async ({
  page,
  context,
  org,
  aimCamera,
}) => {
  const shipment = await org.completeDraft();
  const { doors, seal } = shipment;
  const pallet = await org.upload(shipment);
  const target = await org.draft({ reference: 'R2' });
  await aimCamera(await plainPicture(800, 600).jpeg().toBuffer());
  await signIn(page, org.operator, taggingAddress(seal));
  await expect(field(page, 'Seal number')).toHaveValue('SL1234');

  await context.setOffline(true);
  await tag(page, { 'Seal number': 'MINE01', 'Damage note': 'Bent' });
  await goWithinApp(page, taggingAddress(doors));
  await button(page, 'Move').click();
  await button(page, 'R2').click();
  await expect(words(page, 'Moved to R2')).toBeVisible();
  await goWithinApp(page, '/uploads');
  await expect(words(page, '3 changes waiting')).toBeVisible();
  await goWithinApp(page, taggingAddress(pallet));
  await button(page, 'Retake').click();
  await button(page, 'Take photo').click();
  await expect(page).not.toHaveURL(taggingAddress(pallet));
  await goWithinApp(page, '/uploads');

  const tags = [{ tagItemId: org.itemId('Seal number'), value: 'THEIRS02' }];
  await org.admin.call('updateTags', { id: seal.id, tags });
  await org.admin.call('markDamage', { id: seal.id, note: 'Cut through' });
  await org.admin.call('deleteShipment', { id: target.id });
  await org.admin.call('deletePhoto', { id: pallet.id });
  await context.setOffline(false);

  const notice = card(page, 'Your retake replaced nothing');
  await expect(notice).toContainText('The old photo had been deleted');
  await expect(card(page, 'MINE01')).toContainText(
    'Theirs (Demo Admin)THEIRS02MineMINE01',
  );
  await expectAccessible(page);
  await button(card(page, 'MINE01'), 'Use mine').dblclick();
  await expect(card(page, 'MINE01')).toBeHidden();
  const damage = card(page, 'Cut through');
  await pressUntil(button(damage, 'Keep theirs'), () => damage.isHidden());

  await row(page, 'Move photo from R1 to R2').click();
  await expect(page).toHaveURL(new RegExp(`/photos/${doors.id}`));
  await page.goBack();
  await pressUntil(button(card(page, 'from R1 to R2'), 'Discard'), () =>
    sheet(page).isVisible(),
  );
  await button(sheet(page), 'Discard').click();
  await expectStored(org, shipment).toMatchObject([
    { id: doors.id },
    { tags: [{ value: 'MINE01' }], damage: { note: 'Cut through' } },
    { width: 800 },
  ]);

  await test.step('the notice about the retake does not count as unsent', async () => {
    await expect(words(page, 'Everything is uploaded')).toBeVisible();
    await row(page, 'Sync log').click();
    await expect(words(page, 'Copy for support')).toBeVisible();
    await expect(page.getByText(/Sending failed/)).toBeHidden();
    await expectAccessible(page);
    await goWithinApp(page, '/shipments');
    await button(page, 'Uploads: 1 notice to read').click();
    await expect(notice).toBeVisible();
    await pressUntil(button(notice, 'Got it'), () => notice.isHidden());
  });
});

/** Leaves the signed-in operator with a photo that cannot be sent until the returned function is called. */
async function holdPhoto(page, org, shipment) {
  await page.route('**/api/photos', route => route.abort());
  await signIn(page, org.operator);
  await addPhoto(page, captureAddress(shipment, org.stepId('Seal')), jpeg, {
    'Seal number': 'SL77',
  });
  return () => page.unrouteAll();
}

test('someone who is demoted and then removed is told why, and their photo goes by itself once they are restored', async ({
  page,
  org,
}) => {
  const shipment = await org.draft();
  const change = to =>
    org.admin.call('updateUser', { id: org.operator.id, ...to });
  const letGo = await holdPhoto(page, org, shipment);
  await change({ role: 'viewer' });
  await letGo();
  await goWithinApp(page, '/uploads');
  const refused = card(page, 'an admin has made you a viewer');
  expect((await saveFrom(refused)).photos).toEqual([jpeg]);
  await expect(button(page, 'Try again')).toBeHidden();
  await expectAccessible(page);

  await change({ active: false });
  await expect(words(page, '1 photo waiting for Demo Operator')).toBeVisible();
  await expect(saveControl(page)).toBeHidden();
  await signIn(page, org.operator);
  await expect(words(page, 'You were removed from Demo Freight')).toBeVisible();
  await expect(page.getByText('You still have 1 photo waiting')).toBeVisible();
  expect(await saveFrom(page)).toMatchObject({
    photos: [jpeg],
    rows: [{ Shipment: 'R1', Value: 'SL77' }],
  });
  await expectAccessible(page);

  await change({ active: true, role: 'operator' });
  await expectStored(org, shipment).toMatchObject([
    { tags: [{ value: 'SL77' }] },
  ]);
});

testOnNewDevice(
  'someone who has founded another organisation can still save their photo for the old one',
  async ({ page, org }) => {
    await holdPhoto(page, org, await org.draft());
    await org.admin.call('updateUser', { id: org.operator.id, active: false });
    await signIn(page, org.operator);
    await radio(page, 'Create a new one').click();
    await field(page, 'Organisation name').fill('New Freight');
    await button(page, 'Create organisation').click();
    await expect(button(page, 'Create organisation')).toBeHidden();
    await goWithinApp(page, '/shipments');
    await button(page, 'Uploads: 1 photo left on this device').click();

    expect((await saveFrom(page)).photos).toEqual([jpeg]);
    await expect(page.getByText(/is uploaded/)).toBeHidden();
    await expectAccessible(page);
  },
);

test('only an admin can save the work that a colleague left, and it stays the colleague’s, "sent by" the admin', async ({
  page,
  context,
  org,
}) => {
  const { id } = await org.completeDraft();
  await org.admin.call('updateUser', { id: org.viewer.id, role: 'operator' });
  await signIn(page, org.operator, `/shipments/${id}`);
  await expect(button(page, /^Photo 1/)).toHaveCount(2);
  await context.setOffline(true);
  await button(page, 'Add a photo to Loading').click();
  await pickWithoutCamera(page, png);
  await tag(page, { Packages: '12' });
  await button(page, 'Submit').click();
  await button(sheet(page), /^Submit/).click();
  await expect(button(page, 'Submit')).toBeHidden();
  const own = await signOutLeavingWork(page);
  expect(own.rows).toMatchObject([{ By: 'Demo Operator', Tag: 'Packages' }]);
  await context.setOffline(false);

  await signIn(page, org.viewer, '/uploads');
  await expect(card(page, 'Demo Operator')).toContainText('1 photo waiting');
  await expect(saveControl(page)).toBeHidden();
  await goWithinApp(page, '/settings');
  await button(page, 'Sign out').click();

  await signIn(page, org.admin, `/shipments/${id}`);
  await expect(button(page, 'Add a photo to Loading')).toBeVisible();
  await goWithinApp(page, '/uploads');
  expect(await saveFrom(page)).toEqual(own);
  await expectAccessible(page);
  await button(page, 'Send for Demo Operator').click();
  await expect(words(page, 'Everything is uploaded')).toBeVisible();

  await goWithinApp(page, `/shipments/${id}`);
  await expect(
    page.getByText('Submitted by Demo Operator, sent by Demo Admin'),
  ).toBeVisible();
  await expectAccessible(page);
  await goWithinApp(page, `/shipments/${id}/history`);
  await expect(page.getByText(/\d · sent by Demo Admin$/)).toHaveCount(2);
  await expect(page.getByText('Demo Operator submitted')).toBeVisible();
  await expectAccessible(page);
});
