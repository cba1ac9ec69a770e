import { expect, test } from 'vitest';

import { pathOf } from '@app/data/rescue/paths';
import { tagTable } from '@app/data/rescue/tagTable';
import {
  selectSavableUploads,
  selectUnsentPhoto,
} from '@app/data/rescue/unsentPhotos';
import { signOut } from '@app/data/session/actions';
import { signedIn } from '@app/data/session/slice';

import { atTheDock } from './dock';

let phone, office, x, seal;
atTheDock(dock => ({ phone, office, x, seal } = dock));

function savable() {
  const state = phone.store.getState();
  return selectSavableUploads(state).map(upload =>
    selectUnsentPhoto(state, upload),
  );
}

test('a saved photo comes with the tag that the server refused, and the reason', async () => {
  await phone.tag(seal, 'Seal', 'MINE');
  await office.tagSeal(seal, 'THEIRS');
  await phone.reconnect();
  phone.setOnline(false);
  await phone.retake(seal, 'sharper');

  expect(tagTable(savable(), new Map())).toContain(
    `"Seal number","MINE","${phone.refusals()[0]}"`,
  );
});

test('a photo can be saved by its taker and by an admin, and by nobody else', async () => {
  await phone.capture(x, 'pallet');
  expect(savable()).toHaveLength(1);
  phone.dispatch(signOut());
  await expect.poll(savable).toEqual([]);

  phone.setOnline(true);
  await phone.signIn('viewer');
  expect(savable()).toEqual([]);
  await phone.signIn('admin');
  expect(savable()).toHaveLength(1);
});

test('a photo keeps the names of its step and tags once the device has lost the master', async () => {
  await phone.tag(await phone.capture(x, 'second', 'Seal'), 'Seal', 'SECOND');
  phone.dispatch(signedIn(phone.store.getState().session.user));
  expect(savable()).toMatchObject([
    { step: 'Seal', tags: [{ label: 'Seal number' }] },
  ]);
});

test('any shipment and step give folders that every system can unpack', () => {
  const pathFor = (shipment, step) =>
    pathOf({ shipment, step, upload: { photoId: 'id' } }, 7, new Uint8Array());
  expect(pathFor('../..', 'AUX')).toBe('_/AUX_/0007-id.jpg');
  expect(pathFor('上海: 3/4', 'a'.repeat(99))).toBe(
    `上海-3-4/${'a'.repeat(40)}/0007-id.jpg`,
  );
});
