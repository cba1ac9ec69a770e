import { drawDoors, drawSeal, photograph } from '../../dev/pictures';
import { plainPicture } from '../support/organisation';
import { expect, signIn, test } from './fixtures';
import { button, field } from './support/locators';
import { expectStored } from './support/photos';

const ORDERED = { containerNo: 'CSQU3054383', sealNo: 'SL4471902' };
const FOUND = { containerNo: 'MSKU9070323', sealNo: 'SL7306152' };

for (const online of [true, false])
  test(`${online ? 'with' : 'without'} signal, a wrong box, a wrong seal, an overweight load and a wrong temperature each stop the operator`, async ({
    page,
    context,
    org,
    aimCamera,
  }) => {
    async function addNumber(name: string, label: string, settings: object) {
      const { items } = await org.admin.call('createStep', {
        name,
        items: [{ kind: 'number', label, required: true, ...settings }],
      });
      return { tagItemId: items[0].id };
    }
    const max = await addNumber('Door plate', 'Payload', { unit: 'kg' });
    await addNumber('Weighing', 'Cargo weight', { unit: 'kg', max });
    const reefer = await addNumber('Reefer', 'Temperature', { unit: '°C' });
    const shipment = await org.draft({
      ...ORDERED,
      expected: [{ ...reefer, value: '-18' }],
    });
    const stored = () => org.admin.call('getShipment', { id: shipment.id });
    const stop = page.getByRole('dialog', { name: 'Stop' });
    const tap = (name: string) => button(page, name).click();
    async function shoot(step: string) {
      await tap(`Add a photo to ${step}`);
      await tap('Take photo');
    }
    /** Check again leaves the form open and unsaved, so the same value stops the operator a second time. */
    async function insistOn(label: string, value: string, warning: RegExp) {
      await expect(stop).toContainText(warning);
      await tap('Check again');
      await expect(stop).toBeHidden();
      await field(page, label).fill(value);
      await tap('Save');
      await expect(stop).toContainText(warning);
      await tap('Record anyway');
      await expect(page).toHaveURL(`/shipments/${shipment.id}`);
    }
    async function enter(label: string, value: string) {
      await field(page, label).fill(value);
      await tap('Save');
    }

    await signIn(page, org.operator, `/shipments/${shipment.id}`);
    await expect(button(page, 'Add a photo to Reefer')).toBeVisible();
    await context.setOffline(!online);

    await test.step('the box, which the server reads unasked', async () => {
      await aimCamera(await photograph(drawDoors(FOUND), { size: 1200 }));
      await shoot('Container doors');
      if (!online) await enter('Container number', FOUND.containerNo);
      await insistOn(
        'Container number',
        FOUND.containerNo,
        /Expected container CSQU\s305438\s3\..*MSKU\s907032\s3/,
      );
    });

    await test.step("the seal, by AI fill or by a hand scanner's CR LF", async () => {
      await aimCamera(await photograph(drawSeal(FOUND), { size: 1200 }));
      await shoot('Seal');
      const seal = field(page, 'Seal number');
      if (online) {
        await tap('AI fill');
        await expect(seal).toHaveValue(FOUND.sealNo);
        await tap('Save');
      } else await seal.pressSequentially(`${FOUND.sealNo}\n\n`);
      await insistOn(
        'Seal number',
        FOUND.sealNo,
        /Expected seal SL4471902\. Do not cut it\./,
      );
    });

    await test.step('the weight, held to the payload on another photo', async () => {
      await aimCamera(await plainPicture(800, 600).jpeg().toBuffer());
      await shoot('Door plate');
      await enter('Payload', '28.310');
      await shoot('Weighing');
      await enter('Cargo weight', '29000 kg');
      await insistOn('Cargo weight', '28,311', /Overweight.*28\D?310\skg/);
    });

    await test.step('the temperature', async () => {
      await shoot('Reefer');
      await enter('Temperature', '+18');
      await insistOn('Temperature', '+18', /Expected [-−]18\s°C/);
    });

    await tap('Submit');
    await expect(page.getByText('Submit with 4 mismatches?')).toBeVisible();
    await tap('Submit anyway');
    await context.setOffline(false);
    await expect
      .poll(stored)
      .toMatchObject({ ...ORDERED, status: 'submitted', mismatchCount: 4 });
    const values = [FOUND.containerNo, FOUND.sealNo, '28.310', '28,311', '+18'];
    await expectStored(org, shipment).toMatchObject(
      values.map(value => ({ tags: [{ value, valid: true }] })),
    );
    const flagged = await org.admin.call('listPhotos', { flagged: 'true' });
    expect(flagged.items.map(({ tags }) => tags[0].value).reverse()).toEqual(
      values.filter(value => value !== '28.310'),
    );
  });

test('a repeated reference is warned of, also offline, and saved all the same', async ({
  page,
  context,
  org,
}) => {
  await org.draft({ reference: 'EX-2050', containerNo: 'CSQU3054383' });
  await signIn(page, org.operator);
  // Opening it makes sure that it is on the device.
  await page.getByText('EX-2050').click();
  await expect(button(page, 'Add a photo to Seal')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'New shipment').click();
  const reference = field(page, 'Reference');
  await expect(reference).toBeVisible();

  await context.setOffline(true);
  const warning = page.getByText(
    'The shipment of container CSQU3054383 already has this reference.',
  );
  await reference.fill('ex-2050 ');
  await expect(warning).toBeVisible();
  await reference.fill('EX-205');
  await expect(warning).toBeHidden();

  await context.setOffline(false);
  await reference.fill('Ex-2050');
  await expect(warning).toBeVisible();
  await button(page, 'Save').click();
  await org.draft({ reference: 'EX-20501' });
  await expect
    .poll(() => org.viewer.call('listShipments', { reference: 'ex-2050' }))
    .toMatchObject({
      items: [{ reference: 'Ex-2050' }, { reference: 'EX-2050' }],
    });
});
