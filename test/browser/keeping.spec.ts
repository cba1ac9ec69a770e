import { expect, expectAccessible, signIn, test } from './fixtures';
import { goWithinApp } from './support/actions';
import { button, field, row, words } from './support/locators';

const cachedPictures = page =>
  page.evaluate(async () =>
    (await (await caches.open('stowshot-thumbs')).keys())
      .map(({ url }) => url)
      .join(),
  );

test('an admin holds, deletes and erases evidence, each time by typing its reference', async ({
  page,
  org,
}) => {
  const { id, seal } = await org.completeDraft();
  await org.operator.call('submitShipment', { id });
  await org.admin.call('createLink', { shipmentId: id });
  await org.admin.call('reopenShipment', { id });
  const closed = await org.completeDraft();
  await org.operator.call('updateShipment', {
    id: closed.id,
    reference: 'EX-2',
  });
  const astray = await org.upload(await org.draft({ reference: 'Next door' }));
  await org.operator.call('movePhoto', {
    id: astray.id,
    shipmentId: closed.id,
  });
  await org.operator.call('submitShipment', { id: closed.id });
  await org.admin.call('closeShipment', { id: closed.id });
  const dialog = page.getByRole('dialog');
  await signIn(page, org.admin);
  await expect.poll(() => cachedPictures(page)).toContain(closed.seal.id);

  await button(page, /^EX-2/).click();
  await button(page, 'More').click();
  await button(page, /^Put on hold/).click();
  await expect(
    page
      .getByRole('status')
      .filter({ hasText: `On hold${org.admin.displayName} · ` }),
  ).toBeVisible();
  await button(page, 'More').click();
  await expect(button(page, /^Erase/)).toHaveCount(0);
  await button(page, 'Lift the hold').click();
  await button(
    dialog.filter({ hasText: 'Lift the hold on EX-2?' }),
    'Lift the hold',
  ).click();
  await expect(words(page, 'Hold lifted')).toBeVisible();

  await button(page, 'More').click();
  await button(page, /^Erase/).click();
  await expect(dialog).toContainText('Photos were moved here from Next door');
  await field(dialog, 'Reference').fill('EX-');
  await button(dialog, 'Erase').click();
  await expect(dialog).toContainText(
    'This is not the reference of this shipment',
  );
  await expect(dialog).toContainText('Reason is required');
  await expectAccessible(page);
  await field(dialog, 'Reference').fill('ex-2');
  await field(dialog, 'Reason').fill('Asked for by the haulier');
  await button(dialog, 'Erase').click();
  await expect(page).toHaveURL('/shipments');
  await expect.poll(() => cachedPictures(page)).not.toContain(closed.seal.id);
  expect(await cachedPictures(page)).toContain(seal.id);

  await button(page, /^R1/).click();
  await button(page, 'More').click();
  await button(page, 'Delete Its history stays on record').click();
  await expect(dialog).toContainText('2 photos and 1 live link will go');
  await field(dialog, 'Reference').fill('R1');
  await button(dialog, 'Delete').click();
  await expect(page).toHaveURL('/shipments');

  await goWithinApp(page, '/settings/deleted-shipments');
  await expect(
    page.getByText('Reason: Asked for by the haulier'),
  ).toBeVisible();
  await button(page, 'Erase R1').click();
  await field(dialog, 'Reference').fill('R1');
  await field(dialog, 'Reason').fill('Entered twice');
  await button(dialog, 'Erase').click();
  await expect(page.getByText('Reason: Entered twice')).toBeVisible();
  await expect(button(page, /^Erase/)).toHaveCount(0);
  await button(page, /erased the shipment “R1”/).click();
  await expect(words(page, 'R1, erased')).toBeVisible();
});

test('Keeping data says what a time would erase before it is saved', async ({
  page,
  org,
}) => {
  await org.completeDraft();
  await signIn(page, org.admin);
  await goWithinApp(page, '/settings');
  await button(page, 'More settings').click();
  await row(page, 'Keeping data').click();
  await expect(
    page.getByText('2 photos, with their smaller copies'),
  ).toBeVisible();
  await page.getByRole('switch', { name: 'Keep for ever' }).click();
  await button(page, 'Save').click();
  await expect(
    page.getByText('must be a whole number from 1 to 100'),
  ).toBeVisible();
  await field(page, 'Years after closing').fill('7');
  await expect(
    page.getByText('No shipment will be erased at that point.'),
  ).toBeVisible();
  await expectAccessible(page);

  const dialog = page.getByRole('dialog');
  await button(page, 'Save').click();
  await expect(dialog).toContainText('Erase shipments 7 years after closing?');
  await button(dialog, 'Cancel').click();
  expect((await org.admin.call('getOrganisation', {})).keepYears).toBeNull();
  await button(page, 'Save').click();
  await button(dialog, 'Save').click();
  await expect(row(page, 'Keeping data')).toContainText('7 years');
});

test('a Submit that arrives while the plain Delete question is open brings the typed one', async ({
  page,
  org,
}) => {
  const { id } = await org.completeDraft();
  const dialog = page.getByRole('dialog');
  await signIn(page, org.admin, `/shipments/${id}`);
  await button(page, 'More').click();
  await button(page, 'Delete Its history stays on record').click();
  await expect(dialog.getByText('deleted for everyone')).toBeVisible();
  await org.operator.call('submitShipment', { id });
  await button(dialog, 'Delete').click();
  await expect(dialog.getByText('submitted as evidence')).toBeVisible();
  await expect(field(dialog, 'Reference')).toBeVisible();
  expect((await org.admin.call('getShipment', { id })).photoCount).toBe(2);
});
