import { afterEach, beforeEach } from 'vitest';

import { pullChanges } from '@app/data/sync/pullChanges';

import { createShipment, movePhoto } from './acts';
import { createOffice, createPhone, sha256 } from './phone';

let phone, x;

/** Before each test: two drafts on the server, of which X is ready for Submit, and an operator who is now offline. */
export function atTheDock(begin) {
  beforeEach(async () => {
    phone = await createPhone();
    const office = await createOffice(phone.standIn);
    x = await phone.dispatch(createShipment({ reference: 'X' }));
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

export const moveTo = (shipmentId, id, step = 'Seal') =>
  phone.dispatch(movePhoto(id, { shipmentId, stepId: phone.step(step).id }));

export async function addToX(picture = 'stray') {
  const id = await phone.capture(x, picture, 'Seal');
  await phone.tag(id, 'Seal', 'SECOND');
  return id;
}

/** Goes online while every request meets this fault, and is then restarted offline. */
export async function tryOnce(fault) {
  phone.standIn.queue.faultFor = () => fault;
  await phone.reconnect();
  phone.setOnline(false);
  phone.standIn.queue.faultFor = () => 'none';
  await phone.restart();
  await phone.settle();
}
