import { expect, test } from 'vitest';

import { pullChanges } from '@app/data/sync/pullChanges';

import { deletePhoto, editShipment } from './acts';
import { addToX, atTheDock, moveTo, tryOnce } from './dock';

let phone, office, x, y, seal;
atTheDock(dock => ({ phone, office, x, y, seal } = dock));

test.each([
  ['never tried', 'submitShipment'],
  ['never tried', 'deleteShipment'],
  ['tried in vain', 'submitShipment'],
  ['tried in vain', 'deleteShipment'],
])(
  'a photo that was %s, and then moved, never reaches its first shipment, which meets %s',
  async (past, fate) => {
    const id = await addToX();
    if (past === 'tried in vain') await tryOnce('fail');
    await moveTo(y, id, 'Loading');
    await office.call(fate, { id: x });
    await phone.reconnect();

    expect(await office.photoOf('stray')).toMatchObject({
      shipmentId: y,
      stepId: phone.step('Loading').id,
      tags: [{ value: 'SECOND' }],
    });
    expect(phone.entries()).toEqual([]);
  },
);

test('after a lost reply the move is sent too, even across a restart', async () => {
  const id = await addToX();
  await tryOnce('loseReply');
  await moveTo(y, id);
  await phone.reconnect();
  expect([(await office.photoOf('stray')).shipmentId, phone.entries()]).toEqual(
    [y, []],
  );
});

test.each([
  ['moved', id => moveTo(y, id), () => [y]],
  ['deleted', id => phone.dispatch(deletePhoto(id)), () => []],
  ['retaken', id => phone.retake(id, 'better'), () => []],
])(
  'a photo that a full device sent without a reply does not stay where it arrived when it is %s after a restart',
  async (_, act, places) => {
    const id = await addToX();
    phone.disk.full = true;
    await tryOnce('loseReply');
    expect((await office.photoOf('stray')).shipmentId).toBe(x);
    phone.disk.full = false;
    await act(id);
    await phone.reconnect();

    const left = (await office.photos()).filter(photo => photo.id === id);
    expect(left.map(photo => photo.shipmentId)).toEqual(places());
    expect(phone.entries()).toEqual([]);
  },
);

test('a photo that is deleted before any attempt leaves nothing to send', async () => {
  await phone.dispatch(deletePhoto(await addToX()));
  expect([phone.entries(), phone.disk.files.size]).toEqual([[], 0]);
});

test('a photo that arrived unconfirmed, and was deleted with its shipment, can still be rescued', async () => {
  const id = await addToX();
  await tryOnce('loseReply');
  await office.call('deleteShipment', { id: x });
  await phone.reconnect();

  phone.setOnline(false);
  await moveTo(y, id);
  await phone.restart();
  await phone.reconnect();
  expect(await office.photos()).toMatchObject([
    { shipmentId: y, tags: [{ value: 'SECOND' }] },
  ]);
  expect(phone.entries()).toEqual([]);
});

test('a move that the server would refuse is refused at once', async () => {
  const twin = await phone.capture(y, 'twin', 'Seal');
  await phone.tag(twin, 'Seal', 'FIRST');
  await expect(moveTo(y, seal)).rejects.toThrow(
    'Already tagged in this shipment',
  );

  await office.call('submitShipment', { id: x });
  await phone.dispatch(pullChanges());
  await expect(moveTo(x, twin)).rejects.toThrow('has been submitted');
});

test('a correction is kept though the photo that showed the mismatch is never sent', async () => {
  await phone.dispatch(editShipment(y, { sealNo: 'EXPECTED' }));
  const id = await phone.capture(y, 'swapped', 'Seal');
  await phone.tag(id, 'Seal', 'FOUND');
  await phone.dispatch(editShipment(y, { sealNo: 'FOUND' }));
  await phone.dispatch(deletePhoto(id));
  await phone.reconnect();

  expect(await office.call('getShipment', { id: y })).toMatchObject({
    corrections: [{ kind: 'seal', from: 'EXPECTED', to: 'FOUND' }],
  });
});
