import { hash } from 'node:crypto';

import { Key } from 'selenium-webdriver';

import { drawDoors, drawSeal, photograph } from '../../dev/pictures';
import { expectStored } from '../browser/support/photos';
import { expect, test } from './fixtures';
import { brightnessOf, differenceFrom } from './support/pictures';

test('an operator records a stuffing, finds its photo again, and hands on the report, a link and the original', async ({
  tab,
  org,
}) => {
  const numbers = { containerNo: 'CSQU3054383', sealNo: 'SL7306152' };
  const doors = await photograph(drawDoors(numbers));
  const seal = await photograph(drawSeal(numbers));
  const shipment = async () =>
    (await org.admin.call('listShipments', {})).items[0];
  await org.admin.call('createTemplate', {
    name: 'Loading report',
    header: '',
    columns: [org.itemId('Container number')],
    photosPerRow: 1,
  });

  await test.step('sign in and create a shipment', async () => {
    await tab.signIn(org.operator);
    await tab.press('New shipment');
    await tab.type('Reference', 'EX-2 Busan');
    await tab.press('Save');
  });

  await test.step('pick the doors and the seal, and let AI fill read them', async () => {
    for (const [step, photo, label, number] of [
      ['Container doors', doors, 'Container number', numbers.containerNo],
      ['Seal', seal, 'Seal number', numbers.sealNo],
    ] as const) {
      await tab.press(`Add a photo to ${step}`);
      await tab.pickPhotos(photo);
      await tab.press('AI fill');
      await tab.expectValue(label, number);
      await tab.press('Save');
    }
  });

  await test.step('photograph the cargo', async () => {
    await tab.press('Add a photo to Loading');
    await tab.press('Take photo');
    await tab.press('Save');
  });

  await test.step('submit', async () => {
    await tab.press('Submit');
    await tab.press('Submit anyway');
    await expect
      .poll(shipment)
      .toMatchObject({ ...numbers, status: 'submitted' });
    await expectStored(org, await shipment()).toMatchObject([
      { origin: 'gallery', sha256: hash('sha256', doors) },
      { origin: 'gallery', sha256: hash('sha256', seal) },
      { origin: 'camera' },
    ]);
  });

  await test.step('find the stored photo, and see it', async () => {
    await tab.press('Back');
    await tab.press('Repository');
    await tab.type(/^Search by reference, tag/, numbers.containerNo.slice(4));
    await tab.press(/Container doors.*Imported/);
    await tab.withElement('[role=img] img[src*=preview]', '', async picture => {
      expect(await picture.getProperty('naturalWidth')).toBeGreaterThan(0);
      expect(await differenceFrom(doors, picture)).toBeLessThan(10);
    });
  });

  await test.step('download the original', async () => {
    await tab.press('Download original');
    await tab.expectDownload(/^EX-2.*\.jpg$/, doors);
  });

  await test.step('open the report', async () => {
    await tab.press('Open shipment EX-2 Busan');
    await tab.press('Report');
    await tab.press('Generate Loading report');
    await tab.withElement(
      '[role=document] .textLayer',
      /EX-2 Busan.*Container doors/,
      async page => expect(await brightnessOf(page)).toBeLessThan(220),
    );
    await tab.press('Back');
    await tab.withElement('button', 'Generate Loading report');
    await tab.press('Back');
  });

  await test.step('create a link, and paste it', async () => {
    await tab.press('More');
    await tab.press(/^Send a link/);
    await tab.press('Create and copy link');
    await tab.withElement('button', 'Copy this link');
    const { items } = await org.admin.call('listLinks', {
      shipmentId: (await shipment()).id,
    });
    await tab.withElement('input', 'E-mail address', async field => {
      await field.sendKeys(Key.chord(Key.CONTROL, 'a', 'v'));
      expect(await field.getProperty('value')).toBe(items[0].url);
    });
  });
});
