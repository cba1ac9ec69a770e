import {
  expect,
  expectAccessible,
  goWithinApp,
  signIn,
  test,
} from './fixtures';
import { button, field, radio, row, words } from './support/locators';
import { expectStored, taggingAddress } from './support/photos';

const PACKAGING = [
  'Bags',
  'Bales',
  'Cartons',
  'Coils',
  'Crates',
  'Drums',
  'Pallets',
];

test('an admin adds a choice, and tries it in the preview', async ({
  page,
  org,
}) => {
  await signIn(
    page,
    org.admin,
    `/settings/master/${org.stepId('Container doors')}`,
  );
  await button(page, 'Add tag').click();
  await field(page, 'Label').fill('Floor');
  await radio(page, 'Choice').click();
  await button(page, 'Save').click();
  await expect(words(page, 'A choice needs at least one option')).toBeVisible();

  await field(page, 'Options').fill(`Dry\n${'Wet'.repeat(30)}`);
  await expect(
    words(page, 'An option may have at most 60 characters'),
  ).toBeVisible();
  await field(page, 'Options').clear();
  await field(page, 'Options').pressSequentially('Dry\n\nVery wet\nOily');
  await radio(page, 'Plate').click();
  await radio(page, 'Choice').click();
  const preview = page.getByRole('region', { name: 'Preview' });
  await radio(preview, 'Very wet').click();
  await expect(radio(preview, 'Very wet')).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(page).toHaveURL('/settings/master');
  const { items } = await org.admin.call('listSteps', {});
  expect(items[0].items.at(-1)).toMatchObject({
    kind: 'choice',
    options: ['Dry', 'Very wet', 'Oily'],
  });
});

test('offline, an operator answers choices, and finds the trailer by its plate', async ({
  page,
  context,
  org,
}) => {
  const step = await org.admin.call('createStep', {
    name: 'Rear',
    items: [
      { kind: 'plate', label: 'Trailer' },
      { kind: 'choice', label: 'Floor', options: ['Dry', 'Damp', 'Wet'] },
      { kind: 'choice', label: 'Packaging', options: PACKAGING },
      { kind: 'check', label: 'Locks' },
    ],
  });
  const [, floor] = step.items;
  const shipment = await org.draft();
  const photo = await org.upload(shipment, {
    stepId: step.id,
    tags: JSON.stringify([{ tagItemId: floor.id, value: 'Damp' }]),
  });
  floor.options = ['Dry', 'Wet'];
  await org.admin.call('updateStep', { id: step.id, items: step.items });
  await org.draft({ reference: 'Other' });
  await signIn(page, org.operator);
  await expect(row(page, 'Other')).toBeVisible();
  await goWithinApp(page, taggingAddress(photo));
  await expect(radio(page, 'Damp')).toBeChecked();
  await expect(
    page.getByText('This answer is no longer offered'),
  ).toBeVisible();

  await context.setOffline(true);
  await field(page, 'Trailer').fill('wgm 4821-k');
  await button(page, 'Packaging: Choose').click();
  await radio(page, 'Drums').click();
  await expect(button(page, 'Packaging: Drums')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Copy plate')).toBeVisible();

  await goWithinApp(page, '/shipments?q=wgm-4821k');
  await expect(row(page, 'R1')).toContainText('WGM 4821-K');
  await expect(row(page, 'Other')).toBeHidden();
  await context.setOffline(false);
  await expectStored(org, shipment).toMatchObject([
    {
      tags: ['WGM 4821-K', 'Damp', 'Drums'].map(value => ({
        value,
        valid: true,
      })),
    },
  ]);
});
