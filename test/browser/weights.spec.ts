import { drawDoors, photograph } from '../../dev/pictures';
import { addMaster } from '../support/masters';
import {
  expect,
  expectAccessible,
  goWithinApp,
  pickWithoutCamera,
  signIn,
  test,
} from './fixtures';
import { button, field, radio, row, words } from './support/locators';
import { expectStored, taggingAddress } from './support/photos';

const kg = (amount: number) => ({ amount, unit: 'kg' });

test('one photo fills the tags of the door, and asks before replacing a weight', async ({
  page,
  org,
}) => {
  const master = await addMaster(org, 'stuffingWithWeights');
  const shipment = await master.draft();
  const photo = await org.upload(shipment, {
    stepId: master.steps[0].id,
    bytes: await photograph(
      drawDoors({ containerNo: 'CSQU3054383', view: 'rightDoor' }),
    ),
  });
  await signIn(page, org.operator, taggingAddress(photo));
  await field(page, 'Maximum gross').fill('30.480 kg');
  await field(page, 'Tare').fill('2810');
  await button(page, 'AI fill').click();

  await expect(field(page, 'Payload')).toHaveValue('28300');
  await expect(words(page, "20' general purpose")).toBeVisible();
  await expect(
    page.getByRole('img', { name: '28300 in the photo' }),
  ).toBeVisible();
  await expect(words(page, 'Replace?')).toHaveCount(1);
  await button(page, 'Replace with 2180').click();
  await button(page, 'Save').click();
  await expectStored(org, shipment).toMatchObject([
    {
      tags: [
        { value: 'CSQU3054383' },
        { value: '22G1', source: 'ai' },
        { value: '30.480 kg', quantity: kg(30_480), source: 'manual' },
        { quantity: kg(2180), source: 'ai' },
        { quantity: kg(28_300), source: 'ai' },
      ],
    },
  ]);
});

test('an admin gives a number a unit and limits, and one tap says what a value means', async ({
  page,
  context,
  org,
}) => {
  const gate = await org.admin.call('createStep', {
    name: 'Gate',
    items: [{ kind: 'number', label: 'Road limit', unit: 'lb' }],
  });
  const shipment = await org.draft();
  const photo = await org.upload(shipment, { tags: { Packages: '12' } });
  await signIn(page, org.admin, '/settings/master');

  await row(page, '3. Loading').click();
  await row(page, 'Packages').click();
  await field(page, 'Unit').fill('kg');
  await page
    .getByRole('radiogroup', { name: 'The maximum comes from' })
    .getByRole('radio', { name: 'Gate · Road limit' })
    .click();
  await field(page, 'Minimum').fill('ten');
  await button(page, 'Save').click();
  await expect(words(page, 'Minimum must be a number')).toBeVisible();
  await field(page, 'Minimum').fill('2,5');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/settings/master');
  const { items: steps } = await org.admin.call('listSteps', {});
  expect(steps[2].items.at(-1)).toMatchObject({
    unit: 'kg',
    min: 2.5,
    max: { tagItemId: gate.items[0].id },
  });

  await goWithinApp(page, taggingAddress(photo));
  await expect(radio(page, '12 kg')).not.toBeChecked();
  await context.setOffline(true);
  await field(page, 'Packages').fill('28.310');
  await expect(radio(page, '28310 kg')).toBeChecked();
  await button(page, 'Save').click();
  await expect(field(page, 'Packages')).toBeHidden();

  await goWithinApp(page, taggingAddress(photo));
  await radio(page, '28.31 kg').click();
  await button(page, 'Save').click();
  await context.setOffline(false);
  await expectStored(org, shipment).toMatchObject([
    { tags: [{ value: '28.310', quantity: kg(28.31) }] },
  ]);
});

test('pounds are shown as converted, and neither Move nor Retake takes a signature along', async ({
  page,
  org,
}) => {
  const step = await org.admin.call('createStep', {
    name: 'Weighing',
    items: [
      { kind: 'number', label: 'Tare', unit: 'lb', doorWeight: 'tareKg' },
      { kind: 'signature', label: 'Driver' },
    ],
  });
  const shipment = await org.draft();
  await org.draft({ reference: 'EX-2' });
  const bytes = await photograph(
    drawDoors({ containerNo: 'CSQU3054383', view: 'rightDoor' }),
  );
  const value = 'Ann Lee|1000x500;L123,377 180,140 240,310;L300,200 420,260';
  const tags = JSON.stringify([{ tagItemId: step.items[1].id, value }]);
  const photo = await org.upload(shipment, { stepId: step.id, bytes, tags });
  await signIn(page, org.admin, taggingAddress(photo));
  await button(page, 'AI fill').click();
  await expect(field(page, 'Tare')).toHaveValue('4806');
  await expect(page.getByText('Read as 2180 kg and converted')).toBeVisible();
  await expect(
    page.getByRole('img', { name: '2180 kg in the photo' }),
  ).toBeVisible();

  await button(page, 'Move').click();
  await page.getByRole('button', { name: /^EX-2/ }).last().click();
  const question = page.getByRole('dialog', { name: 'drop the signature?' });
  await expect(question).toContainText('Move and drop the signature?');
  await button(question, 'Cancel').click();

  await button(page, 'Retake').click();
  await expect(question).toContainText('Retake and drop the signature?');
  await button(question, 'Retake').click();
  await pickWithoutCamera(page, bytes);
  await expect(
    page.getByRole('img', { name: 'Driver: sign here' }),
  ).toBeVisible();
  await expectStored(org, shipment).toMatchObject([
    { replaces: photo.id, tags: [{ value: '4806' }] },
  ]);
});
