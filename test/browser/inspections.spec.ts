import { addMaster } from '../support/masters';
import { plainPicture } from '../support/organisation';
import {
  expect,
  expectAccessible,
  goWithinApp,
  pickWithoutCamera,
  signIn,
  test,
} from './fixtures';
import { button, field, radio, row, tab, words } from './support/locators';
import { expectStored } from './support/photos';

const picture = () => plainPicture(640, 480).jpeg().toBuffer();

test('an admin adds a ready-made master, and a shipment follows its hints, checks and photo counts', async ({
  page,
  org,
  aimCamera,
}) => {
  const hint = 'Open both doors first';
  const doors = page.getByRole('group', { name: 'Doors' });
  await aimCamera(await picture());
  await signIn(page, org.admin, '/settings/master');

  await button(page, 'Add master').click();
  await radio(page, 'Seven-point inspection').click();
  await button(page, 'Add').click();
  await row(page, '1. Doors').click();
  await field(page, 'Hint').fill(hint);
  await field(page, 'Minimum photos').fill('2');
  await button(page, 'Save').click();
  await expect(row(page, '1. Doors')).toContainText('At least 2 photos');

  await goWithinApp(page, '/shipments/new');
  await field(page, 'Reference').fill('IN-1');
  await row(page, 'Kind of job').click();
  await radio(page, 'Seven-point inspection').click();
  await button(page, 'Save').click();
  await expect(doors).toContainText(hint);

  await button(page, 'Add a photo to Doors').click();
  await expect(button(page, 'Close camera')).toBeVisible();
  await expect(words(page, hint)).toBeVisible();
  await expect(words(page, '0 of 2 photos')).toBeVisible();
  await button(page, 'Take photo').click();
  await field(page, 'Container number').fill('CSQU3054383');
  await radio(page, 'Fail').dblclick();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(words(page, '1 failed check')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(doors).toContainText('Needed to submit · 1 of 2 photos');

  await test.step('with one master left, nobody is asked', async () => {
    await goWithinApp(page, '/settings/master');
    await radio(page, 'Seven-point inspection').click();
    await button(page, 'Archive master').click();
    await button(page, 'Archive').click();
    await expect(button(page, 'Restore Seven-point inspection')).toBeVisible();
    await expect(button(page, 'Archive master')).toBeHidden();
    await goWithinApp(page, '/shipments/new');
    await expect(field(page, 'Reference')).toBeVisible();
    await expect(row(page, 'Kind of job')).toBeHidden();
  });
});

test('damage marked without signal is found at once, and survives a move to a shipment of another master', async ({
  page,
  context,
  org,
}) => {
  const note = 'Damage: Left door dented';
  const filter = page.getByRole('checkbox', { name: 'Exceptions' });
  const doomed = await org.draft({ reference: 'Doomed' });
  const other = await (
    await addMaster(org, 'unstuffing')
  ).draft({ reference: 'Import' });
  await org.upload(await org.draft({ reference: 'Sound' }));
  await signIn(page, org.operator, `/shipments/${doomed.id}`);
  await expect(page.getByRole('heading', { name: 'Doomed' })).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Add a photo to Container doors').click();
  await pickWithoutCamera(page, await picture());
  await page.getByRole('checkbox', { name: 'This photo shows damage' }).click();
  await field(page, 'Damage note').fill('Left door dented');
  await button(page, 'Save').click();
  await expect(words(page, note)).toBeVisible();

  await button(page, 'Back').click();
  await filter.click();
  await expect(page).toHaveURL('/shipments?flagged=true');
  await expect(row(page, 'Doomed')).toContainText('1 damage photo');
  await expect(words(page, 'Sound')).toBeHidden();

  await org.admin.call('deleteShipment', { id: doomed.id });
  await context.setOffline(false);
  await page.getByRole('button', { name: 'needing attention' }).click();
  await button(page, 'Move to another shipment').click();
  await row(page, 'Import').click();
  await row(page, 'Arrival').click();
  await expectStored(org, other).toMatchObject([
    { damage: { note: 'Left door dented' } },
  ]);

  await button(page, 'Back').click();
  await tab(page, 'Repository').click();
  await expect(row(page, 'Sound. Loading')).toBeVisible();
  await filter.click();
  await expect(row(page, 'Sound. Loading')).toBeHidden();
  await button(page, /\. Arrival.*Damage/).click();
  await expect(words(page, note)).toBeVisible();
});

test('without signal, a wrong seal shows on the form, at Submit, on the card and under Exceptions', async ({
  page,
  context,
  org,
}) => {
  const mismatch = 'Expected ML-CN4471902, found ML-CN9990001';
  const filter = page.getByRole('checkbox', { name: 'Exceptions' });
  const seal = field(page, 'Seal number');
  const shipment = await org.draft({
    reference: 'Swapped',
    sealNo: 'ML-CN4471902',
  });
  await org.upload(shipment, {
    step: 'Container doors',
    tags: { 'Container number': 'CSQU3054383' },
  });
  await org.upload(shipment, { tags: { Packages: 'many' } });
  await org.draft({ reference: 'Sound' });
  await signIn(page, org.operator, `/shipments/${shipment.id}`);
  await expect(words(page, 'many')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Add a photo to Seal').click();
  await pickWithoutCamera(page, await picture());
  await seal.fill('ML-CN9990001');
  await expect(page.getByRole('alert')).toContainText(mismatch);
  await seal.fill('ML-CN44');
  await expect(page.getByRole('alert')).toBeHidden();
  await seal.fill('ML-CN9990001');
  await button(page, 'Save').click();
  await button(page, 'Record anyway').click();
  await expect(page.getByRole('group', { name: 'Seal' })).toContainText(
    new RegExp(`Done, with exceptions.*${mismatch}`),
  );
  await expectAccessible(page);

  await button(page, 'Submit').click();
  await expect(
    page.getByText(`${mismatch}. Not valid: Packages in “Loading”.`),
  ).toBeVisible();
  await button(page, 'Cancel').click();

  await button(page, 'Back').click();
  await tab(page, 'Repository').click();
  await filter.click();
  await expect(row(page, 'Swapped. Loading')).toBeHidden();
  await expect(button(page, /\. Seal.*Mismatch/)).toBeVisible();
  await tab(page, 'Shipments').click();
  await filter.click();
  await expect(words(page, 'Sound')).toBeHidden();
  await button(page, /^Swapped.*1 mismatch/).click();

  await button(page, 'Edit').click();
  await expect(
    page.getByText('reports will say that you corrected it'),
  ).toBeVisible();
  await seal.fill('ML-CN9990001');
  await button(page, 'Save').click();
  const corrected = page.getByText(
    `corrected from ML-CN4471902 to ML-CN9990001 by ${org.operator.displayName}`,
  );
  await expect(corrected).toBeVisible();
  await expect(words(page, mismatch)).toBeHidden();

  await context.setOffline(false);
  await expect
    .poll(() => org.admin.call('getShipment', { id: shipment.id }))
    .toMatchObject({
      mismatchCount: 0,
      corrections: [{ by: org.operator.id }],
    });
});
