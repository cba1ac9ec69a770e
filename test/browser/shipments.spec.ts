import type { Page } from '@playwright/test';

import { expect, expectAccessible, signIn, test } from './fixtures';
import { button, field, radio } from './support/locators';

/** Neither on the shipment's screen nor under More. */
async function expectNotOffered(page: Page, actions: RegExp) {
  await expect(button(page, actions)).toHaveCount(0);
  await button(page, 'More').click();
  await expect(button(page, /^History/)).toBeVisible();
  await expect(button(page, actions)).toHaveCount(0);
  await page.keyboard.press('Escape');
}

test('a valid container number shows as valid, and its shipment is listed', async ({
  page,
  org,
}) => {
  await signIn(page, org.operator);
  await expect(page.getByText('No shipments yet — create one')).toBeVisible();

  await button(page, 'New shipment').click();
  await field(page, 'Reference').fill('R1');
  await field(page, 'Container number').fill('CSQU3054383');
  await expect(field(page, 'Container number')).toHaveAccessibleDescription(
    'Valid',
  );
  await button(page, 'Save').click();
  await expect(page).toHaveTitle('R1 · Stowshot');

  await button(page, 'Back').click();
  await expect(button(page, /^R1/)).toContainText(
    /CSQU3054383.*Draft.*0 photos/,
  );
  await expect
    .poll(async () => (await org.viewer.call('listShipments', {})).items)
    .toMatchObject([{ reference: 'R1', containerNo: 'CSQU3054383' }]);
});

test('a wrong check digit shows its error and blocks Save', async ({
  page,
  org,
}) => {
  await signIn(page, org.operator, '/shipments/new');
  await button(page, 'Save').click();
  await expect(page.getByText('Reference is required')).toBeVisible();
  await field(page, 'Reference').fill('R1');

  const container = field(page, 'Container number');
  await container.fill('CSQU3054384');
  await expect(container).toHaveAccessibleDescription(
    'Container number check digit does not match',
  );
  await expect(button(page, 'Save')).toBeDisabled();
  await field(page, 'Seal number').press('Enter');
  await expectAccessible(page);
  await expect(page).toHaveURL('/shipments/new');

  await container.fill('csqu 305438-3');
  await expect(button(page, 'Save')).toBeEnabled();
});

test('Submit is refused while a required tag is empty, and shows the step that lacks it', async ({
  page,
  org,
}) => {
  const { id, seal } = await org.completeDraft();
  await org.tag(seal, { 'Seal number': '' });
  // The shipment's own number does not stand in for the tag.
  await org.operator.call('updateShipment', { id, sealNo: 'SL1234' });
  await org.upload({ id }, { step: 'Empty container' });
  await signIn(page, org.operator, `/shipments/${id}`);
  const sealStep = page.getByRole('group', { name: 'Seal' });
  await expect(sealStep).toContainText('1 photo');
  await expect(sealStep).not.toBeInViewport();

  await button(page, 'Submit').click();
  await expect(
    page.getByText('Some required tags are missing or not valid'),
  ).toBeVisible();
  await expect(sealStep.getByText('Needed to submit')).toBeInViewport();
  await expect(page.getByText('Needed to submit')).toHaveCount(1);
  await expectAccessible(page);
  expect((await org.viewer.call('getShipment', { id })).status).toBe('draft');

  await button(sealStep, 'Add Seal number').click();
  await field(page, 'Seal number').fill('SL1234');
  await button(page, 'Save').click();
  await button(page, 'Submit').click();
  await expect(page.getByRole('dialog')).toContainText(
    'No photo yet: Loading, Paperwork.',
  );
  await button(page, 'Submit anyway').click();
  await expect(page.getByText('Shipment submitted')).toBeVisible();
  await expect(page.getByText(/^Submitted by/)).toBeInViewport();
  expect((await org.viewer.call('getShipment', { id })).status).toBe(
    'submitted',
  );
});

test('a viewer is offered no way to capture, edit or delete', async ({
  page,
  org,
}) => {
  const { id, doors } = await org.completeDraft();
  await signIn(page, org.viewer);
  await expect(button(page, /^R1/)).toBeVisible();
  await expect(button(page, 'New shipment')).toHaveCount(0);

  await button(page, /^R1/).click();
  await expect(button(page, 'Report')).toBeVisible();
  await expectNotOffered(page, /Capture|Edit|Delete|Submit|Add/);

  await button(page, /^Photo 1 of Container doors/).click();
  await expect(page).toHaveURL(`/photos/${doors.id}?shipmentId=${id}`);

  await page.goto(`/shipments/${id}/edit`);
  await expect(page.getByText("You don't have permission")).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(`/shipments/${id}`);
});

test('an admin reopens a shipment, closes it for good, and deletes another', async ({
  page,
  org,
}) => {
  const { id } = await org.completeDraft();
  await org.operator.call('submitShipment', { id });
  await org.draft({ reference: 'R2' });
  const dialog = page.getByRole('dialog');
  await signIn(page, org.admin, `/shipments/${id}`);

  await button(page, 'Reopen').click();
  await button(page, 'Submit').click();
  await button(page, 'Submit anyway').click();
  await button(page, 'Close').click();
  await expect(dialog).toContainText('Closing is final');
  await expectAccessible(page);
  await button(dialog, 'Close for good').click();
  await expect(page.getByText('Shipment closed')).toBeVisible();
  await expectNotOffered(page, /Capture|Edit|Delete|Reopen|Add/);

  await button(page, 'Back').click();
  await button(page, /^R2/).click();
  await button(page, 'More').click();
  await button(page, /^Delete/).click();
  await expect(button(dialog, 'Cancel')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'More')).toBeFocused();
  await page.keyboard.press('Enter');
  await button(page, /^Delete/).click();
  await button(dialog.filter({ hasText: 'Delete R2?' }), 'Delete').click();
  await expect(page).toHaveURL('/shipments');
  await expect(button(page, /^R\d/)).toHaveText(/^R1.*Closed/);
  expect((await org.viewer.call('listShipments', {})).items).toMatchObject([
    { id, status: 'closed' },
  ]);
});

test('a step with many photos shows its latest, and all of them on request', async ({
  page,
  org,
}) => {
  const shipment = await org.draft();
  await Promise.all(Array.from({ length: 24 }, () => org.upload(shipment)));
  await signIn(page, org.viewer, `/shipments/${shipment.id}`);
  await expect(button(page, /^Photo \d+ of Loading/)).toHaveCount(11);

  await button(page, 'Show all 24 photos of Loading').click();
  const sheet = page.getByRole('dialog');
  await button(sheet, /^Photo 1 of/).hover();
  await page.mouse.wheel(0, 1000);
  await expect(button(sheet, /^Photo 24 of/)).toBeInViewport();
});

test.describe('on a desk', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('a search stays beside the shipment it found, through a reload and Back', async ({
    page,
    org,
  }) => {
    const { id } = await org.completeDraft();
    await org.draft({ reference: 'R2' });
    const cards = button(page, /^R\d/);
    const search = page.getByRole('searchbox');
    await signIn(page, org.viewer);
    await expect(page.getByRole('heading', { name: 'R2' })).toBeVisible();

    await search.pressSequentially('sl 12');
    await expect(cards).toHaveText(/^R1.*Seal SL1234/);
    await expect(page.getByRole('heading', { name: 'R1' })).toBeVisible();
    await radio(page, 'Draft').press('Space');
    await cards.click();
    await expect(page).toHaveURL(`/shipments/${id}?q=sl%2012&status=draft`);

    await page.reload();
    await expect(search).toHaveValue('sl 12');
    await page.goBack();
    await expect(page).toHaveURL('/shipments?q=sl%2012&status=draft');
    await radio(page, 'Closed').click();
    await button(page, 'Show all shipments').click();
    await expect(cards).toHaveCount(2);

    await button(page, 'Report').click();
    await expect(page).toHaveURL(/reports$/);
    await expect(cards.and(page.locator('[aria-current=true]'))).toHaveText(
      /^R2/,
    );
  });

  test("an edit is not lost by leaving, and keeps a colleague's change to another field", async ({
    page,
    org,
  }) => {
    const { id } = await org.draft();
    await org.draft({ reference: 'R2' });
    await signIn(page, org.operator, `/shipments/${id}`);
    await button(page, 'Edit').click();
    await field(page, 'Seal number').fill('SL9999');

    const waysOut = [
      () => button(page, 'Cancel').click(),
      () => button(page, /^R2/).click(),
      () => page.getByRole('link', { name: 'Settings' }).click(),
      () => page.evaluate(() => history.back()),
    ];
    for (const leave of waysOut) {
      await leave();
      await button(page, 'Keep editing').click();
      await expect(page).toHaveURL(`/shipments/${id}/edit`);
    }

    await org.admin.call('updateShipment', { id, bookingNo: 'BK1000' });
    await button(page, 'Save').click();
    await expect(page).toHaveURL(`/shipments/${id}`);
    await expect
      .poll(() => org.viewer.call('getShipment', { id }))
      .toMatchObject({ bookingNo: 'BK1000', sealNo: 'SL9999' });
  });
});

test("a submitted shipment's card counts the steps that it had, and a draft's those of today", async ({
  page,
  org,
}) => {
  const { id } = await org.completeDraft();
  await org.operator.call('submitShipment', { id });
  await org.admin.call('createStep', { name: 'Weighbridge' });
  await org.draft({ reference: 'R2' });

  await signIn(page, org.viewer);

  await expect(button(page, /^R\d/)).toHaveText([
    /R2.*0 of 6 steps/,
    /R1.*2 of 5 steps/,
  ]);
});
