import { addMaster } from '../support/masters';
import {
  expect,
  expectAccessible,
  goWithinApp,
  signIn,
  test,
} from './fixtures';
import { button, field, radio, row, words } from './support/locators';
import { expectStored, taggingAddress } from './support/photos';

const storedSteps = async org => (await org.admin.call('listSteps', {})).items;

test('a title item shows as a heading, takes no input and is not saved as a tag', async ({
  page,
  org,
}) => {
  const shipment = await org.draft();
  const photo = await org.upload(shipment, { step: 'Container doors' });
  const heading = { name: 'Door side' };
  await signIn(page, org.admin, '/settings/master');

  await row(page, '1. Container doors').click();
  await button(page, 'Add title').click();
  await field(page, 'Label').fill('Door side');
  await row(page, 'Move Door side').press('ArrowUp');
  await expect(
    page.getByRole('region', { name: 'Preview' }).getByRole('heading', heading),
  ).toBeVisible();
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/settings/master');

  await goWithinApp(page, taggingAddress(photo));
  await expect(page.getByRole('heading', heading)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveAccessibleName(
    'Container number',
  );
  await field(page, 'Container number').fill('CSQU3054383');
  await button(page, 'Save').click();
  await expectStored(org, shipment).toMatchObject([
    {
      tags: [
        { tagItemId: org.itemId('Container number'), value: 'CSQU3054383' },
      ],
    },
  ]);
  expect((await storedSteps(org))[0].items).toMatchObject([
    { kind: 'title', label: 'Door side' },
    { kind: 'container' },
  ]);
});

test('an admin reorders steps by drag and by keyboard', async ({
  page,
  org,
}) => {
  await signIn(page, org.admin, '/settings/master');

  await row(page, 'Move Paperwork').dragTo(row(page, 'Move Container doors'), {
    steps: 10,
  });
  await expect(row(page, '1. Paperwork')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await row(page, 'Move Empty container').focus();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await expect(button(page, 'Move Empty container, 5 of 5')).toBeFocused();
  await expect
    .poll(async () => (await storedSteps(org)).map(step => step.name))
    .toEqual([
      'Paperwork',
      'Container doors',
      'Loading',
      'Seal',
      'Empty container',
    ]);

  await test.step('a move that fails is undone, and says so', async () => {
    await page.context().route('**/steps/order', route => route.abort());
    await row(page, 'Move Seal').press('Home');
    await expect(page.getByText('The server cannot be reached')).toBeVisible();
    await expect(row(page, '4. Seal')).toBeVisible();
  });

  await test.step('a row held at the edge scrolls the page', async () => {
    await page.setViewportSize({ width: 390, height: 260 });
    await row(page, 'Move Paperwork').hover();
    await expect(row(page, '5. Empty container')).not.toBeInViewport();
    await page.mouse.down();
    await page.mouse.move(40, 255, { steps: 5 });
    await expect(row(page, '5. Empty container')).toBeInViewport({ ratio: 1 });
  });
});

test('an admin changes and deletes a step, and what was recorded stays', async ({
  page,
  org,
}) => {
  const shipment = await org.draft();
  await org.upload(shipment, { tags: { Packages: '007' } });
  const confirmation = page.getByRole('dialog');
  await page.setViewportSize({ width: 1440, height: 900 });
  await signIn(page, org.admin, `/settings/master/${org.stepId('Loading')}`);

  await field(page, 'Step name').fill('Stowing');
  await button(page, 'Add tag').click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(words(page, 'Label is required')).toBeVisible();
  await expect(field(page, 'Label')).toBeFocused();
  await expect(button(page, 'Done')).toBeInViewport();
  await radio(page, 'Container #').click();
  await page.getByRole('switch', { name: 'Required' }).click();

  await test.step('the preview checks values as the real form does', async () => {
    await field(page, 'Container number').fill('CSQU3054384');
    await expect(
      words(page, 'Container number check digit does not match'),
    ).toBeVisible();
    await expectAccessible(page);
  });

  await row(page, 'Packages').click();
  await radio(page, 'Text').click();
  await button(page, 'Save').click();
  await expect(page.getByText('cannot change its kind')).toBeVisible();
  await button(page, 'Delete tag').click();
  await expect(confirmation).toContainText('Values already recorded stay');
  await button(page, 'Delete').click();
  await button(page, 'Save').click();

  await expect(row(page, '3. Stowing')).toContainText(
    'Pallet ID, Order number, Container number (required)',
  );
  await row(page, '3. Stowing').click();
  await button(page, 'Delete step').click();
  await button(page, 'Delete').click();
  await expect(row(page, '3. Seal')).toBeVisible();

  await goWithinApp(page, `/shipments/${shipment.id}`);
  await expect(page.getByRole('group', { name: 'Stowing' })).toContainText(
    /This step has been deleted from the master.*007/,
  );
});

test('a deleted tag is set apart from its namesake, and is not asked of other photos', async ({
  page,
  org,
}) => {
  const shipment = await org.draft();
  const tagged = await org.upload(shipment, { tags: { Packages: '007' } });
  const bare = await org.upload(shipment);
  const { id, items } = org.steps.find(({ name }) => name === 'Loading');
  await org.admin.call('updateStep', {
    id,
    items: [
      ...items.filter(({ label }) => label !== 'Packages'),
      { kind: 'text', label: 'Packages', required: true },
    ],
  });
  const heading = page.getByRole('heading', {
    name: 'Deleted from the master',
  });
  await signIn(page, org.operator, `/shipments/${shipment.id}`);
  await expect(page.getByRole('group', { name: 'Loading' })).toContainText(
    /Packages.*Required tag is missing.*Deleted from the masterPackages007/,
  );

  await goWithinApp(page, taggingAddress(bare));
  await expect(field(page, 'Packages')).toHaveValue('');
  await expect(heading).toBeHidden();

  await goWithinApp(page, `/photos/${tagged.id}`);
  await expect(heading).toBeVisible();
  await button(page, 'Edit tags').click();
  await expect(field(page, 'Packages').nth(1)).toHaveValue('007');
  await expect(heading).toBeVisible();
});

test('the editors refuse new namesakes, and still save those that a program made', async ({
  page,
  org,
}) => {
  const note = { kind: 'text', label: 'Note' } as const;
  const step = await org.admin.call('createStep', {
    name: 'Seal',
    items: [note, note],
  });
  const claim = {
    name: 'Claim',
    header: '',
    columns: [org.itemId('Packages')],
    photosPerRow: 2,
  };
  await org.admin.call('createTemplate', claim);
  const template = await org.admin.call('createTemplate', claim);
  const twinTag = page.getByText('Another tag has this label');
  await signIn(page, org.admin, `/settings/master/${step.id}`);

  await field(page, 'Step name').fill('loading');
  await button(page, 'Add tag').click();
  await field(page, 'Label').fill('note ');
  await button(page, 'Save').click();
  await expect(
    words(page, 'Another step of this master has this name'),
  ).toBeVisible();
  await expect(twinTag).toBeVisible();
  await field(page, 'Label').fill('Colour');
  await expect(twinTag).toBeHidden();
  await field(page, 'Step name').fill('Seal');
  await button(page, 'Save').click();
  await expect(row(page, '6. Seal')).toContainText('Note, Note, Colour');

  await goWithinApp(page, `/settings/templates/${template.id}`);
  await field(page, 'Header text').fill('Cargo claim');
  await button(page, 'Save').click();
  await button(page, 'New template').click();
  await field(page, 'Template name').fill('claim ');
  await button(page, 'Save').click();
  await expect(words(page, 'Another template has this name')).toBeVisible();
});

test('a step that is opened by its address leads back to its own master', async ({
  page,
  org,
}) => {
  const { id, steps } = await addMaster(org, 'inspection', 'Inspection');
  await signIn(page, org.admin, `/settings/master/${steps[0].id}`);
  await expect(field(page, 'Step name')).toBeVisible();
  await page.reload();
  await field(page, 'Step name').fill('Both doors');
  await button(page, 'Save').click();
  await expect(row(page, '1. Both doors')).toBeVisible();
  await expect(page).toHaveURL(`/settings/master?masterId=${id}`);

  await button(page, 'Add step').click();
  await expect(page).toHaveURL(/new/);
  await page.reload();
  await button(page, 'Cancel').click();
  await expect(radio(page, 'Inspection')).toBeChecked();
});

test('a master without steps is not offered, and its draft is not ready to submit', async ({
  page,
  org,
}) => {
  const stranded = await org.draft();
  await addMaster(org, 'inspection');
  for (const { id } of org.steps) await org.admin.call('deleteStep', { id });
  await signIn(page, org.operator, `/shipments/${stranded.id}`);
  await expect(words(page, 'Container stuffing')).toBeVisible();
  await expect(words(page, 'Nothing to submit yet')).toBeVisible();

  await goWithinApp(page, '/shipments/new');
  await field(page, 'Reference').fill('IN-1');
  await expect(row(page, 'Kind of job')).toBeHidden();
  await button(page, 'Save').click();
  await expect(words(page, 'Next: Doors')).toBeVisible();
});
