import { afterEach, beforeEach } from 'vitest';

import { pullChanges } from '@app/data/sync/pullChanges';

import { createShipment } from './acts';
import { createOffice, createPhone, sha256 } from './phone';

/** Before each test: two drafts on the server, of which X is ready for Submit, and an operator who is now offline. */
export function atTheDock(begin) {
  let phone;
  beforeEach(async () => {
    phone = await createPhone();
    const office = await createOffice(phone.standIn);
    const x = await phone.dispatch(createShipment({ reference: 'X' }));
    const y = await phone.dispatch(createShipment({ reference: 'Y' }));
    const doors = await phone.capture(x, 'doors', 'Container doors');
    await phone.tag(doors, 'Container doors', 'CSQU3054383');
    const seal = await phone.capture(x, 'seal', 'Seal');
    await phone.tag(seal, 'Seal', 'FIRST');
    await phone.settle();
    await phone.dispatch(pullChanges());
    phone.setOnline(false);

    const tagItemId = phone.step('Seal').items[0].id;
    office.tagSeal = (id, value) =>
      office.call('updateTags', { id, tags: [{ tagItemId, value }] });
    office.photoOf = async picture =>
      (await office.photos()).find(photo => photo.sha256 === sha256(picture));
    begin({ phone, office, x, y, seal });
  });
  afterEach(() => phone.stop());
}
