// Several things go wrong at once: lost replies, refusals and second thoughts.
import { expect, test } from 'vitest';

import {
  discardEntry,
  sendAgain,
  sendOnBehalfOf,
} from '@app/data/outbox/attentionActions';
import { perform } from '@app/data/outbox/perform';
import { pullChanges } from '@app/data/sync/pullChanges';

import { deletePhoto, editShipment, setDamage, submitShipment } from './acts';
import { addToX, atTheDock, moveTo, tryOnce } from './dock';

let phone, office, x, y, seal;
atTheDock(dock => ({ phone, office, x, y, seal } = dock));

const refused = () => phone.entries().filter(entry => entry.refusal);

/** An untagged seal photo that the server holds. */
async function sent(shipmentId, picture) {
  const id = await phone.capture(shipmentId, picture, 'Seal');
  await phone.reconnect();
  phone.setOnline(false);
  return id;
}

test('a move that was refused for a duplicate goes through once that is corrected', async () => {
  const twin = await sent(y, 'twin');
  await moveTo(y, seal);
  await office.tagSeal(twin, 'FIRST');
  await phone.reconnect();
  expect(refused()).toMatchObject([{ refusal: { code: 'duplicate_tag' } }]);

  await phone.tag(seal, 'Seal', 'OTHER');
  await phone.settle();
  expect((await office.photoOf('seal')).shipmentId).toBe(y);
});

test("a change of step after a lost reply does not silently undo a colleague's move", async () => {
  const id = await phone.capture(x, 'stray', 'Seal');
  await tryOnce('loseReply');
  await moveTo(x, id, 'Loading');
  await office.call('movePhoto', { id, shipmentId: y });
  await phone.reconnect();
  expect((await office.photoOf('stray')).shipmentId).toBe(y);
  expect(refused()).toMatchObject([{ refusal: { code: 'changed_meanwhile' } }]);
});

test('a tag that came with an upload whose reply was lost does not come back after a colleague cleared it', async () => {
  const id = await addToX();
  await tryOnce('loseReply');
  expect((await office.photoOf('stray')).tags).toHaveLength(1);
  await office.tagSeal(id, '');
  await phone.reconnect();
  expect((await office.photoOf('stray')).tags.map(t => t.value)).toEqual([]);
});

async function retakeOfTriedPhotoInDeletedShipment() {
  const blurred = await addToX('blurred');
  await phone.dispatch(setDamage(blurred, 'Cut'));
  await tryOnce('fail');
  const sharp = await phone.retake(blurred, 'sharp');
  await office.call('deleteShipment', { id: x });
  await phone.reconnect();
  await phone.dispatch(pullChanges());
  return { blurred, sharp };
}

test.each(['discarded', 'moved'])(
  'a rescued retake keeps its tags and mark when the photo that it replaced is %s',
  async fate => {
    const { blurred, sharp } = await retakeOfTriedPhotoInDeletedShipment();
    const card = refused().find(({ id }) => id === blurred);
    if (card && fate === 'moved') await moveTo(y, blurred);
    else if (card) await phone.dispatch(discardEntry(card));
    await phone.settle();
    await moveTo(y, sharp);
    await phone.settle();
    expect(phone.entries()).toEqual([]);
    const { tags, damage } = await office.photoOf('sharp');
    expect({
      tags: tags.map(tag => tag.value),
      damage,
      photos: (await office.photos()).length,
    }).toEqual({ tags: ['SECOND'], damage: { note: 'Cut' }, photos: 1 });
  },
);

test.each(['tagged', 'deleted'])(
  'nobody crosses themselves: a refused tag, a retake, and the retake is %s',
  async deed => {
    const twin = await sent(x, 'twin');
    await phone.tag(seal, 'Seal', 'TYPO');
    const sharp = await phone.retake(seal, 'sharp');
    if (deed === 'tagged') await phone.tag(sharp, 'Seal', 'RIGHT');
    else await phone.dispatch(deletePhoto(sharp));
    await office.tagSeal(twin, 'TYPO');
    await phone.reconnect();
    expect(phone.refusals()).toEqual([]);
  },
);

test('"Use mine" works on a photo that its author has retaken since', async () => {
  await phone.tag(seal, 'Seal', 'MINE');
  await phone.retake(seal, 'sharp');
  await office.tagSeal(seal, 'THEIRS');
  await phone.reconnect();
  await phone.dispatch(sendAgain(refused()));
  await phone.settle();
  expect(refused().map(entry => entry.refusal.code)).toEqual([]);
});

test('the correction of a refused creation outlasts an earlier edit', async () => {
  const shipmentId = crypto.randomUUID();
  await phone.dispatch(
    perform('createShipment', {
      shipmentId,
      fields: { reference: 'A', containerNo: '?' },
    }),
  );
  await phone.dispatch(editShipment(shipmentId, { reference: 'B' }));
  await phone.reconnect();
  expect(refused()).toHaveLength(1);
  await phone.dispatch(
    editShipment(shipmentId, { reference: 'C', containerNo: null }),
  );
  await phone.settle();
  expect(phone.refusals()).toEqual([]);
});

test('deleting a photo whose text was read leaves no card, and Submit goes through', async () => {
  const photoId = await phone.capture(x, 'stray');
  await phone.dispatch(
    perform('tagPhoto', { photoId, tags: [], ocrText: 'PO-1' }),
  );
  await tryOnce('fail');
  await phone.dispatch(deletePhoto(photoId));
  await phone.dispatch(submitShipment(x));
  await phone.reconnect();
  expect(phone.entries().map(e => [e.kind, e.refusal?.code])).toEqual([]);
});

test('a retake whose old photo could not be moved arrives, and says where that one is', async () => {
  await moveTo(y, await phone.retake(seal, 'sharp'));
  await office.call('submitShipment', { id: x });
  await phone.reconnect();
  expect((await office.photoOf('sharp')).shipmentId).toBe(y);
  expect(phone.refusals()).toEqual([
    expect.stringContaining('is in another step or shipment'),
  ]);
});

test('a retake that was moved out of a shipment that is then deleted arrives by itself', async () => {
  await moveTo(y, await phone.retake(seal, 'sharp'));
  await office.call('deleteShipment', { id: x });
  await phone.reconnect();
  expect((await office.photoOf('sharp'))?.shipmentId).toBe(y);
});

test('a restored role sends a tag that was typed between two moves', async () => {
  const id = await sent(x, 'pallet');
  const me = phone.store.getState().session.user.id;
  await moveTo(x, id, 'Loading');
  const item = phone.tagsOf('Loading').find(i => i.label === 'Packages');
  await phone.dispatch(
    perform('tagPhoto', {
      photoId: id,
      tags: [{ tagItemId: item.id, value: '12', source: 'manual' }],
    }),
  );
  await moveTo(y, id, 'Loading');
  await office.call('updateUser', { id: me, role: 'viewer' });
  await phone.reconnect();
  await office.call('updateUser', { id: me, role: 'operator' });
  await phone.dispatch(pullChanges());
  await phone.settle();
  expect(phone.refusals()).toEqual([]);
  expect((await office.photoOf('pallet')).tags).toHaveLength(1);
});

test("an admin who sends a colleague's work does not take their retake's notice", async () => {
  await phone.retake(seal, 'sharp');
  const [{ owner }] = phone.entries();
  await office.call('deletePhoto', { id: seal });
  await phone.signIn('admin');
  await phone.dispatch(sendOnBehalfOf(owner));
  await phone.reconnect();
  expect(await office.photoOf('sharp')).toBeDefined();
  await phone.signIn('operator');
  expect(phone.entries().map(({ kind }) => kind)).toEqual(['retakeNotice']);
});

test('one’s own unsent mark reaches a retake that is added beside the old photo', async () => {
  await phone.dispatch(setDamage(seal, 'Cut'));
  await phone.retake(seal, 'sharp');
  await office.call('submitShipment', { id: x });
  await phone.reconnect();
  const { damage } = await office.photoOf('sharp');
  expect({ damage, cards: phone.refusals() }).toMatchObject({
    damage: { note: 'Cut' },
    cards: [expect.any(String)],
  });
});

test('a photo that is deleted just as a sender starts does not come back as a stray', async () => {
  const id = await phone.capture(x, 'stray');
  await phone.restart();
  await phone.dispatch(deletePhoto(id));
  await phone.reconnect();
  expect(phone.refusals()).toEqual([]);
});
