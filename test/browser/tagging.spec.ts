import { drawBookingSheet, drawDoors, photograph } from '../../dev/pictures';
import { plainPicture } from '../support/organisation';
import {
  expect,
  expectAccessible,
  goWithinApp,
  pickPhotos,
  signIn,
  test,
  testOnNewDevice,
} from './fixtures';
import { button, field, row, words } from './support/locators';
import { captureAddress, expectStored, taggingAddress } from './support/photos';

test('a seal that another photo of the shipment has cannot be saved again', async ({
  page,
  org,
}) => {
  const shipment = await org.draft();
  await org.upload(shipment, {
    step: 'Seal',
    tags: { 'Seal number': 'SL1234' },
  });
  await signIn(
    page,
    org.operator,
    taggingAddress(await org.upload(shipment, { step: 'Seal' })),
  );

  await field(page, 'Seal number').fill('sl 1234');
  // What a phone's keyboard leaves.
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(words(page, 'Already tagged in this shipment')).toBeInViewport({
    ratio: 1,
  });
  await expect(button(page, 'Save')).toBeDisabled();

  await field(page, 'Seal number').fill('SL1235');
  await field(page, 'Seal number').press('Enter');
  await expect(page).toHaveURL(`/shipments/${shipment.id}`);
  await expectStored(org, shipment).toMatchObject([
    { tags: [{ value: 'SL1234' }] },
    { tags: [{ value: 'SL1235', source: 'manual', valid: true }] },
  ]);
});

test('AI fill fills empty fields from a photo of a door, and flags an invalid number', async ({
  page,
  org,
  aimCamera,
}) => {
  const step = await org.admin.call('createStep', {
    name: 'Doors closed',
    items: [
      { kind: 'container', label: 'Container' },
      { kind: 'seal', label: 'Seal' },
    ],
  });
  const shipment = await org.draft();
  const doors = (containerNo: string) =>
    photograph(drawDoors({ containerNo, view: 'upperHalf' }));
  const miswritten = await org.upload(shipment, {
    stepId: step.id,
    bytes: await doors('CSQU3054384'),
  });

  await test.step('a number with a wrong check digit is filled, flagged and saved', async () => {
    await signIn(page, org.operator, taggingAddress(miswritten));
    await button(page, 'AI fill').click();
    await expect(field(page, 'Container')).toHaveValue('CSQU3054384');
    await expect(
      words(page, 'Container number check digit does not match'),
    ).toBeVisible();
    await expect(field(page, 'Seal')).toBeEmpty();
    await expect(words(page, 'Not found in photo')).toBeVisible();
    await expectAccessible(page);
    await field(page, 'Seal').fill('SL1234');
    await expect(words(page, 'Not found in photo')).toBeHidden();
    await field(page, 'Seal').clear();
    await button(page, 'Save').click();
    await expect(page).toHaveURL(`/shipments/${shipment.id}`);
  });

  await test.step('a photo that still waits is read too', async () => {
    await page.route(
      '**/api/photos',
      async route => {
        await field(page, 'Container')
          .and(page.locator('[value=CSQU3054383]'))
          .waitFor();
        await route.continue();
      },
      { times: 1 },
    );
    await aimCamera(await doors('CSQU3054383'));
    await goWithinApp(page, captureAddress(shipment, step.id));
    await button(page, 'Take photo').click();
    await Promise.all([
      page.waitForRequest('**/api/ai-ocr'),
      button(page, 'AI fill').click(),
    ]);
    await expect(
      page.getByRole('img', { name: 'CSQU3054383 in the photo' }),
    ).toBeVisible();
    await expect(
      words(page, "Valid. Also fills the shipment's container number."),
    ).toBeVisible();
    await expect(words(page, 'Uploaded')).toBeVisible();
    await button(page, 'Save').click();
  });

  await expectStored(org, shipment).toMatchObject([
    { tags: [{ value: 'CSQU3054384', source: 'ai', valid: false }] },
    { tags: [{ value: 'CSQU3054383', source: 'ai', valid: true }] },
  ]);
});

test('AI fill can be retried, and asks before replacing what was typed while it read', async ({
  page,
  org,
}) => {
  const shipment = await org.draft({ containerNo: 'CSQU3054300' });
  const bytes = await photograph(
    drawDoors({ containerNo: 'CSQU3054383', view: 'upperHalf' }),
  );
  await page.route('**/ai-ocr', route => route.abort());
  const unasked = page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/ai-ocr'),
  );
  await signIn(
    page,
    org.operator,
    taggingAddress(
      await org.upload(shipment, { step: 'Container doors', bytes }),
    ),
  );
  const container = field(page, 'Container number');

  await unasked;
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, 'AI fill').click();
  await expect(page.getByRole('alert')).toContainText('Try again');
  await expect(container).toBeEmpty();

  await page.route('**/ai-ocr', async route => {
    expect(route.request().postDataJSON()).toMatchObject({
      kinds: 'container',
    });
    await container.fill('CSQU3054300');
    await route.continue();
  });
  await button(page, 'Retry').click();
  await button(page, 'Check again').click();
  await expect(words(page, 'Replace?')).toBeVisible();
  await expect(container).toHaveValue('CSQU3054300');

  await button(page, 'Replace with CSQU3054383').click();
  await expect(container).toHaveValue('CSQU3054383');
  await expect(page.getByText('Are you on the right shipment?')).toBeVisible();
});

test("Scan from photo fills a new shipment's numbers from its paperwork", async ({
  page,
  org,
}) => {
  const numbers = {
    containerNo: 'CSQU3054383',
    bookingNo: 'BK20417788',
    sealNo: 'SL482913',
  };
  await signIn(page, org.operator, '/shipments/new');
  await field(page, 'Seal number').fill('TYPED1');

  await button(page, 'Scan from photo').click();
  await expect(words(page, 'Camera permission is off')).toBeVisible();
  await pickPhotos(
    page.getByRole('dialog').getByRole('button', { name: 'Gallery' }),
    await photograph(drawBookingSheet(numbers)),
  );
  await expect(field(page, 'Container number')).toHaveValue(
    numbers.containerNo,
  );
  await expect(field(page, 'Booking number')).toHaveValue(numbers.bookingNo);
  await button(page, 'Keep').click();
  await expect(field(page, 'Seal number')).toHaveValue('TYPED1');
  expect((await org.admin.call('listPhotos', {})).items).toEqual([]);
});

test('a photo keeps its tags when it is retaken and moved, until it is deleted', async ({
  page,
  org,
  aimCamera,
}) => {
  const [shipment, other] = [
    await org.draft(),
    await org.draft({ reference: 'R2' }),
  ];
  const photo = await org.upload(shipment, { tags: { Packages: '007' } });
  const tags = [{ value: '007' }];
  await aimCamera(await plainPicture(800, 600).jpeg().toBuffer());
  await signIn(page, org.operator, taggingAddress(photo));

  await button(page, 'Retake').click();
  // Turning the phone must not close the camera.
  await page.setViewportSize({ width: 844, height: 390 });
  await button(page, 'Take photo').click();
  await expectStored(org, shipment).toMatchObject([{ width: 800, tags }]);

  await button(page, 'Move').click();
  await button(page, 'Seal').click();
  await expect(field(page, 'Seal number')).toBeVisible();
  await expect(field(page, 'Packages')).toHaveValue('007');
  await button(page, 'Move').click();
  await button(page, 'R2').click();
  await expectStored(org, other).toMatchObject([
    { stepId: org.stepId('Seal'), tags },
  ]);

  await button(page, 'Delete').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await expectStored(org, other).toEqual([]);
});

test("saving one tag leaves a colleague's change to another", async ({
  page,
  context,
  org,
}) => {
  const shipment = await org.draft();
  const photo = await org.upload(shipment, {
    tags: { 'Order number': 'A', Packages: '1' },
  });
  await signIn(page, org.operator, taggingAddress(photo));
  await field(page, 'Packages').fill('12');

  await context.setOffline(true);
  await button(page, 'Save').click();
  await org.tag(photo, { 'Order number': 'B' });
  await context.setOffline(false);
  await expectStored(org, shipment).toMatchObject([
    { tags: [{ value: 'B' }, { value: '12' }] },
  ]);
});

testOnNewDevice(
  "a corrected seal says what becomes of the shipment's, and a colleague's Submit does not take the form away",
  async ({ page, org }) => {
    const shipment = await org.completeDraft();
    const { items } = await org.admin.call('listPhotos', {
      stepId: org.stepId('Seal'),
    });
    await signIn(page, org.operator, taggingAddress(items[0]));
    await field(page, 'Seal number').fill('');
    await expect(page.getByText('this tag, and becomes empty')).toBeVisible();
    await field(page, 'Seal number').fill('SL7777');
    await expect(
      words(page, "Valid. Also changes the shipment's seal number."),
    ).toBeVisible();

    await Promise.all([
      page.waitForResponse('**/step-snapshots/*'),
      org.admin.call('submitShipment', { id: shipment.id }),
    ]);
    await button(page, 'Save').click();
    await button(page, 'Uploads').click();
    await expect(words(page, 'Seal number: SL7777')).toBeVisible();
  },
);

test('a number that went to another step with its photo is shown there, and can be tagged again', async ({
  page,
  org,
}) => {
  const { id, doors } = await org.completeDraft();
  await org.operator.call('movePhoto', {
    id: doors.id,
    shipmentId: id,
    stepId: org.stepId('Loading'),
  });
  const second = await org.upload({ id }, { step: 'Container doors' });
  const card = (name: string) => page.getByRole('group', { name, exact: true });
  await signIn(page, org.operator, `/shipments/${id}`);

  await expect(card('Loading')).toContainText(
    /From another step.*CSQU.?305438.?3/,
  );
  await button(page, 'Submit').click();
  await expect(
    page.getByText(
      'Container number is on a photo in Loading, but counts only in Container doors',
    ),
  ).toBeVisible();
  await expect(
    row(card('Container doors'), 'Container number is on a photo in Loading'),
  ).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Add Container number').click();
  await field(page, 'Container number').fill('CSQU3054383');
  await expect(words(page, 'Already tagged in this shipment')).toBeVisible();
  await row(page, 'This number is on a photo in Loading').click();
  await expect(page).toHaveURL(taggingAddress(doors));
  await field(page, 'Container number').clear();
  await button(page, 'Save').click();

  await expect(page).toHaveURL(taggingAddress(second));
  await expect(field(page, 'Container number')).toHaveValue('CSQU3054383');
  await button(page, 'Save').click();
  await button(page, 'Submit').click();
  await button(page, 'Submit anyway').click();
  await expect(words(page, 'Shipment submitted')).toBeVisible();
});

test("an ended sign-in keeps the shipment editor's text, and a colleague's change to another field", async ({
  page,
  org,
}) => {
  const { id } = await org.draft();
  await signIn(page, org.operator, `/shipments/${id}/edit`);
  await field(page, 'Seal number').fill('SL4321');

  const password = 'another long password';
  await org.operator.call('changePassword', {
    currentPassword: org.operator.password,
    password,
  });
  await expect(button(page, 'Sign in')).toBeVisible();
  await org.admin.call('updateShipment', { id, reference: 'Renamed' });
  await signIn(page, { ...org.operator, password });

  await expect(field(page, 'Seal number')).toHaveValue('SL4321');
  await expect(page).toHaveURL(`/shipments/${id}/edit`);
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(`/shipments/${id}`);
  await expect
    .poll(() => org.admin.call('listShipments', {}))
    .toMatchObject({ items: [{ reference: 'Renamed', sealNo: 'SL4321' }] });
});
