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

test('Acceptance check 6: Title item', async ({ page, org }) => {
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
    '007',
  );
});
