import { drawDoors, drawSeal, photograph } from '../../dev/pictures';
import { plainPicture } from '../support/organisation';
import {
  expect,
  expectAccessible,
  signIn,
  takeAnotherPhoto,
  test,
} from './fixtures';
import { button, field, words } from './support/locators';
import { captureAddress, expectStored } from './support/photos';
import { countTaps } from './support/taps';

test('a stuffing of 30 photos takes 42 taps, from the list to submitted', async ({
  page,
  org,
  aimCamera,
  severalPhotos,
}) => {
  const numbers = { containerNo: 'CSQU3054383', sealNo: 'SL7306152' };
  const seal = await photograph(drawSeal(numbers), { size: 1200 });
  await aimCamera(await photograph(drawDoors(numbers), { size: 1200 }));
  await signIn(page, org.operator);
  const taps = await countTaps(page);
  const tap = (name: string) => button(page, name).click();
  async function shoot(step: string, count: number) {
    await expect(page).toHaveURL(new RegExp(`/capture/${org.stepId(step)}$`));
    for (let shot = 0; shot < count; shot++) await takeAnotherPhoto(page);
    await expect(
      words(page, `${count} photo${count > 1 ? 's' : ''} saved`),
    ).toBeVisible();
  }
  async function readAndSave(label: string, number: string) {
    await tap('AI fill');
    await expect(field(page, label)).toHaveValue(number);
    await expect(field(page, label)).toBeInViewport();
    const saved = await org.admin.call('listShipments', { q: number });
    expect(saved.items).toEqual([]);
    await tap('Save');
  }

  await tap('New shipment');
  await expect(field(page, 'Reference')).toBeFocused();
  await page.keyboard.type('EX-1');
  await tap('Save');
  await tap('Capture');
  await severalPhotos.click();
  await shoot('Container doors', 1);
  // The feed changes only when the camera opens again, so the seal stands in for the cargo too.
  await aimCamera(seal);
  await readAndSave('Container number', numbers.containerNo);
  await shoot('Empty container', 3);
  await tap('Next step');
  await shoot('Loading', 23);
  await tap('Next step');
  await shoot('Seal', 2);
  await readAndSave('Seal number', numbers.sealNo);
  await shoot('Paperwork', 1);
  await tap('Done');
  await tap('Submit');
  await expect(words(page, 'Shipment submitted')).toBeVisible();

  expect(await taps()).toBe(42);
  expect((await org.admin.call('listShipments', {})).items).toMatchObject([
    { ...numbers, status: 'submitted', photoCount: 30 },
  ]);
});

test('without signal, the next container starts in one tap, and a used seal is warned of but saved', async ({
  page,
  context,
  org,
  aimCamera,
  severalPhotos,
}) => {
  const warning = (reference: string) =>
    words(page, `This seal is already used on ${reference}. Check the number.`);
  const old = await org.draft({ reference: 'Last year', sealNo: 'SL-0007' });
  // So many newer ones that only the server knows the old one.
  const newer = Array.from({ length: 200 }, (_, row) => `\nN${row}`);
  await org.admin.call('importShipments', { csv: `Ref${newer.join('')}` });
  const { id } = await org.completeDraft();
  await org.operator.call('updateShipment', { id, bookingNo: 'RTM4471' });
  await org.operator.call('submitShipment', { id });
  await aimCamera(await plainPicture(800, 600).jpeg().toBuffer());
  await signIn(page, org.operator, `/shipments/${id}`);
  await expect(button(page, 'Next container on this booking')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Next container on this booking').dblclick();
  await expect(page).toHaveTitle(/^R1 \(2\)/);
  await button(page, 'Add a photo to Seal').click();
  await severalPhotos.click();
  await button(page, 'Take photo').click();
  await button(page, 'Add tags').click();
  await field(page, 'Seal number').fill('sl 1234');
  await expect(warning('R1')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await context.setOffline(false);
  const onBooking = async () =>
    (await org.admin.call('listShipments', { q: 'RTM4471' })).items;
  await expect
    .poll(onBooking)
    .toMatchObject([{ reference: 'R1 (2)', sealNo: 'SL1234' }, { id }]);
  const [next] = await onBooking();
  await expectStored(org, next).toHaveLength(1);
  await expect(page).toHaveURL(captureAddress(next, org.stepId('Paperwork')));

  await button(page, 'Done').click();
  await button(page, 'Edit').click();
  await expect(warning('R1')).toBeVisible();
  await field(page, 'Seal number').fill('SL0007');
  await expect(warning(old.reference)).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(onBooking).toMatchObject([{ sealNo: 'SL0007' }, { id }]);
});
