import { hash } from 'node:crypto';

import { drawInterior, photograph } from '../../dev/pictures';
import { expectStored } from '../browser/support/photos';
import { expect, test } from './fixtures';
import { fileOf } from './support/pictures';

test('photos taken without a connection outlast a reload, and each arrives once and unchanged', async ({
  tab,
  org,
  cable,
}) => {
  const shipment = await org.draft();
  const photos: Buffer[] = [];

  async function shoot(step: string, label: string, value: string) {
    await tab.press(`Add a photo to ${step}`);
    await tab.press('Take photo');
    await tab.type(label, value);
    await tab.withElement('img[src^="blob:"]', '', async image =>
      photos.push(await fileOf(image)),
    );
    await tab.press('Save');
  }

  await test.step('open the shipment, and lose the connection', async () => {
    await tab.signIn(org.operator, `/shipments/${shipment.id}`);
    await tab.withElement('button', 'Add a photo to Seal');
    await expect
      .poll(() =>
        tab.driver.executeScript(() => !!navigator.serviceWorker.controller),
      )
      .toBe(true);
    cable.cut();
  });

  await test.step('shoot the doors, and pick three photos of the cargo', async () => {
    await shoot('Container doors', 'Container number', 'CSQU3054383');
    const cargo = await Promise.all(
      [1, 2, 3].map(pallets => photograph(drawInterior({ pallets }))),
    );
    await tab.press('Add a photo to Loading');
    await tab.pickPhotos(...cargo);
    photos.push(...cargo);
    await tab.expectWords('Queued', 4);
  });

  await test.step('reload, and shoot the seal', async () => {
    await tab.reload();
    await tab.expectWords('Queued', 4);
    await shoot('Seal', 'Seal number', 'SL7306152');
    await tab.expectWords('Queued', 5);
    await expectStored(org, shipment).toEqual([]);
  });

  await test.step('get the connection back', async () => {
    cable.mend();
    await tab.expectWords('Uploaded', 5);
    await expectStored(org, shipment).toMatchObject(
      photos.map(photo => ({ sha256: hash('sha256', photo) })),
    );
    await expect
      .poll(async () => (await org.admin.call('listShipments', {})).items)
      .toMatchObject([{ containerNo: 'CSQU3054383', sealNo: 'SL7306152' }]);
  });
});
