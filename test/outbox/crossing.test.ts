import { expect, test } from 'vitest';

import { discardEntry, sendAgain } from '@app/data/outbox/attentionActions';
import { pullChanges } from '@app/data/sync/pullChanges';

import { LOGINS } from '../../dev/stand-in/backend';
import { deletePhoto, editShipment, movePhoto, setDamage } from './acts';
import { atTheDock } from './dock';

let phone, office, x, y, seal;
atTheDock(dock => ({ phone, office, x, y, seal } = dock));

const shipment = () => office.call('getShipment', { id: x });
const conflicts = () =>
  phone.entries().flatMap(entry => entry.refusal?.conflicts ?? []);
const markedByOffice = () =>
  office.call('markDamage', { id: seal, note: 'THEIRS' });

const CROSSINGS = {
  "a shipment's seal": {
    mine: () => phone.dispatch(editShipment(x, { sealNo: 'MINE' })),
    theirs: () => office.call('updateShipment', { id: x, sealNo: 'THEIRS' }),
    stored: async () => (await shipment()).sealNo,
  },
  'a tag': {
    mine: () => phone.tag(seal, 'Seal', 'MINE'),
    theirs: () => office.tagSeal(seal, 'THEIRS'),
    stored: async () => (await office.photoOf('seal')).tags[0].value,
  },
  'a damage mark': {
    mine: () => phone.dispatch(setDamage(seal, 'MINE')),
    theirs: markedByOffice,
    stored: async () => (await office.photoOf('seal')).damage.note,
  },
  'the deletion of a photo that was marked': {
    mine: () => phone.dispatch(deletePhoto(seal)),
    theirs: markedByOffice,
    stored: async () => (await office.photoOf('seal'))?.damage.note ?? 'MINE',
  },
};
const CHOICES = { THEIRS: discardEntry, MINE: entry => sendAgain([entry]) };

test.each(
  Object.keys(CROSSINGS).flatMap(what =>
    Object.keys(CHOICES).map(choice => [what, choice]),
  ),
)(
  "%s that crossed a colleague's change waits for its author, who chooses %s",
  async (what, choice) => {
    const { mine, theirs, stored } = CROSSINGS[what];
    await mine();
    await theirs();
    await phone.reconnect();
    expect(await stored()).toBe('THEIRS');
    expect(conflicts()).toMatchObject([
      { stored: 'THEIRS', byName: LOGINS.admin.displayName },
    ]);

    await phone.dispatch(CHOICES[choice](phone.entries()[0]));
    await phone.settle();
    expect([await stored(), phone.entries()]).toEqual([choice, []]);
  },
);

test('the fields that did not cross go on by themselves', async () => {
  await phone.dispatch(editShipment(x, { sealNo: 'MINE', bookingNo: 'BOOK' }));
  await office.call('updateShipment', { id: x, sealNo: 'THEIRS' });
  await phone.reconnect();
  expect(await shipment()).toMatchObject({
    sealNo: 'THEIRS',
    bookingNo: 'BOOK',
  });
  expect(phone.entries()).toMatchObject([{ fields: { sealNo: 'MINE' } }]);
});

test('of two corrections that both crossed, only the last is asked about', async () => {
  await phone.tag(seal, 'Seal', 'MINE1');
  await phone.tag(seal, 'Seal', 'MINE2');
  await office.tagSeal(seal, 'THEIRS');
  await phone.reconnect();
  expect(phone.entries()).toMatchObject([
    { tags: [{ value: 'MINE2' }], refusal: { code: 'changed_meanwhile' } },
  ]);
});

test('Use mine does not replace a third value that came after the question', async () => {
  await phone.tag(seal, 'Seal', 'MINE');
  await office.tagSeal(seal, 'THEIRS');
  await phone.reconnect();
  await office.tagSeal(seal, 'THIRD');
  await phone.dispatch(sendAgain(phone.entries()));
  await phone.settle();
  expect(conflicts()).toMatchObject([{ stored: 'THIRD' }]);
});

test("a move does not undo a colleague's move unasked", async () => {
  await phone.dispatch(
    movePhoto(seal, { shipmentId: x, stepId: phone.step('Loading').id }),
  );
  await office.call('movePhoto', { id: seal, shipmentId: y });
  await phone.reconnect();
  expect(conflicts()).toMatchObject([{ field: 'shipmentId', stored: y }]);
});

test('a tag edit, a damage mark, a move and a deletion are one request each', async () => {
  await phone.tag(seal, 'Seal', 'MINE');
  await phone.dispatch(setDamage(seal, 'Cut'));
  await phone.dispatch(
    movePhoto(seal, { shipmentId: y, stepId: phone.step('Seal').id }),
  );
  await phone.dispatch(deletePhoto(seal));
  const call = phone.spyOnCalls();
  await phone.reconnect();

  expect(call.mock.calls.map(([name]) => name)).toEqual([
    'updateTags',
    'markDamage',
    'movePhoto',
    'deletePhoto',
  ]);
  const { items } = await office.call('listShipments', {});
  for (const stored of items)
    expect(phone.store.getState().records.shipments[stored.id]).toEqual(stored);
});

test('an answer stays valid if its option is renamed while it waits', async () => {
  const { masterId } = phone.step('Seal');
  const floor = { kind: 'choice', label: 'Floor', options: ['Dry', 'Wet'] };
  const step = { masterId, name: 'Floor', items: [floor] };
  const { id, items } = await office.call('createStep', step);
  await phone.reconnect();
  await phone.dispatch(pullChanges());
  phone.setOnline(false);
  for (const answer of ['Wet', 'Never offered'])
    await phone.tag(await phone.capture(x, answer, 'Floor'), 'Floor', answer);

  const renamed = { ...floor, id: items[0].id, options: ['Dry', 'Soaked'] };
  await office.call('updateStep', { id, items: [renamed] });
  await phone.reconnect();
  expect((await office.photoOf('Wet')).tags).toMatchObject([
    { value: 'Wet', valid: true },
  ]);
  expect((await office.photoOf('Never offered')).tags).toMatchObject([
    { valid: false },
  ]);
});
