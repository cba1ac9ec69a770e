import { expect, test } from 'vitest';

import { keepPhoto } from '@app/data/outbox/keepPhoto';
import { pullChanges } from '@app/data/sync/pullChanges';

import { deletePhoto, movePhoto, tagPhoto } from './acts';
import { atTheDock } from './dock';

let phone, office, x, y;
atTheDock(dock => ({ phone, office, x, y } = dock));

const SIGNED = 'Ann Lee|1000x500;L123,377 180,140 240,310;L300,200 420,260';
const ONLY_THE_NOTE = { tags: [{ value: 'Late' }] };

async function signedPhoto(state) {
  const { id: stepId, items } = await office.call('createStep', {
    name: 'Handover',
    items: [
      { kind: 'signature', label: 'Driver' },
      { kind: 'text', label: 'Note' },
    ],
  });
  await phone.reconnect();
  await phone.dispatch(pullChanges());
  phone.setOnline(state === 'stored');
  const id = await phone.capture(x, 'papers', 'Handover');
  const tags = [SIGNED, 'Late'].map((value, n) => ({
    tagItemId: items[n].id,
    value,
    source: 'manual',
  }));
  await phone.dispatch(tagPhoto(id, tags));
  await phone.settle();
  phone.setOnline(false);
  const shot = { picture: { uri: 'sharper' }, origin: 'camera' } as const;
  return {
    seen: { [items[0].id]: SIGNED },
    retake: dropsSignatures =>
      phone.dispatch(
        keepPhoto({
          ...shot,
          shipmentId: x,
          stepId,
          replaces: id,
          dropsSignatures,
        }),
      ),
    move: (dropsSignatures, photoId = id) =>
      phone.dispatch(
        movePhoto(photoId, { shipmentId: y, stepId, dropsSignatures }),
      ),
  };
}

const STATES = ['stored', 'waiting'];

test.each(STATES)(
  'the retake of a %s photo takes its other tags but not its signature, also to another shipment',
  async state => {
    const { seen, retake, move } = await signedPhoto(state);
    const id = await retake(seen);
    expect(phone.photo(id)).toMatchObject(ONLY_THE_NOTE);
    await move({}, id);
    await phone.reconnect();
    expect(await office.photoOf('sharper')).toMatchObject({
      shipmentId: y,
      ...ONLY_THE_NOTE,
    });
    expect([await office.photoOf('papers'), phone.entries()]).toEqual([
      undefined,
      [],
    ]);
  },
);

test.each(STATES)(
  'a %s photo keeps a signature that the retaker never saw',
  async state => {
    const { retake } = await signedPhoto(state);
    await retake(undefined);
    await phone.reconnect();
    expect((await office.photoOf('papers')).tags).toHaveLength(2);
    expect(phone.refusals()).toEqual([expect.stringContaining('signed')]);
  },
);

test.each(STATES)(
  'a %s photo changes shipment only by agreement, and unsigned',
  async state => {
    const { seen, move } = await signedPhoto(state);
    await expect(move(undefined)).rejects.toThrow('has a signature');
    await move(seen);
    await phone.reconnect();
    expect(await office.photoOf('papers')).toMatchObject({
      shipmentId: y,
      ...ONLY_THE_NOTE,
    });
    expect(phone.entries()).toEqual([]);
  },
);

test('deleting the unsent retake of a signed photo crosses nobody', async () => {
  const { seen, retake } = await signedPhoto('stored');
  await phone.dispatch(deletePhoto(await retake(seen)));
  await phone.reconnect();
  expect([await office.photoOf('papers'), phone.entries()]).toEqual([
    undefined,
    [],
  ]);
});
