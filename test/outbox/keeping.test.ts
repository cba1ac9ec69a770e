import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { callBackend } from '@app/data/callBackend';
import { selectPhotos, selectPhotosOf } from '@app/data/local/photos';
import { sendOnBehalfOf } from '@app/data/outbox/attentionActions';
import { keepPhoto } from '@app/data/outbox/keepPhoto';
import { selectOthersWork, selectUpload } from '@app/data/outbox/selectors';
import { updateOutbox } from '@app/data/outbox/updateOutbox';
import {
  feedFollowed,
  received,
  shipmentOpened,
} from '@app/data/records/slice';
import {
  deliverSignOut,
  signOut,
  startSession,
} from '@app/data/session/actions';
import { serverChosen, signedOut } from '@app/data/session/slice';
import { pullChanges } from '@app/data/sync/pullChanges';
import { trimRecords } from '@app/data/sync/trimRecords';

import { LOGINS } from '../../dev/stand-in/backend';
import { createShipment } from './acts';
import { createOffice, createPhone, sha256 } from './phone';

let phone, office, shipmentId;
beforeEach(async () => {
  phone = await createPhone();
  office = await createOffice(phone.standIn);
  shipmentId = await phone.dispatch(createShipment({ reference: 'R1' }));
  await phone.settle();
  phone.setOnline(false);
});
afterEach(() => {
  phone.stop();
  vi.restoreAllMocks();
});

const hashesOnServer = async () =>
  (await office.photos()).map(photo => photo.sha256).sort();

test('5,000 queued photos survive a restart, each in a small record of its own', async () => {
  await phone.capture(shipmentId, 'door');
  const [entry] = phone.entries();
  const more = Array.from({ length: 4999 }, randomUUID.bind(null, {})).map(
    id => ({ ...entry, id, photoId: id }),
  );
  await phone.dispatch(updateOutbox({ put: more }));

  await phone.restart();

  expect(selectPhotosOf(phone.store.getState(), shipmentId)).toHaveLength(5000);
  expect(
    Math.max(...[...phone.disk.values.values()].map(value => value.length)),
  ).toBeLessThan(2000);
});

test('a start that cannot read the stored data writes nothing, and the next start finds it all', async () => {
  await phone.capture(shipmentId, 'door');
  phone.stop();
  const before = new Map(phone.disk.values);

  phone.disk.unreadable = true;
  await expect(phone.restart()).rejects.toThrow('locked');
  expect(phone.disk.values).toEqual(before);

  phone.disk.unreadable = false;
  await phone.restart();
  await phone.reconnect();
  expect(await hashesOnServer()).toEqual([sha256('door')]);
});

test('a photo whose record came back empty is recovered from its file, with its step and time', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  const id = await phone.capture(shipmentId, 'seal', 'Seal');
  const [{ madeAt }] = phone.entries();
  phone.disk.values.set(`outbox/entries/${id}`, '');

  await phone.restart();
  await phone.reconnect();

  const [photo] = await office.photos();
  expect(photo).toMatchObject({
    id,
    shipmentId,
    stepId: phone.step('Seal').id,
    sha256: sha256('seal'),
    takenAt: madeAt,
  });
});

test('a retake that is recovered from its file still replaces its photo, and has its location', async () => {
  await office.call('updateOrganisation', { recordLocation: true });
  const replaces = await phone.capture(shipmentId, 'blurred');
  await phone.reconnect();
  phone.setOnline(false);
  const location = { latitude: -33.90512, longitude: 18.43, accuracy: 12 };
  const { stepId, origin } = phone.photo(replaces);
  const id = await phone.dispatch(
    keepPhoto({
      picture: { uri: 'sharp' },
      shipmentId,
      stepId,
      origin,
      replaces,
      location,
    }),
  );
  phone.disk.values.delete(`outbox/entries/${id}`);

  await phone.restart();
  await phone.reconnect();
  expect(await office.photos()).toMatchObject([{ id, replaces, location }]);
});

test('files alone bring their photos back, and one whose shipment was lost too waits for attention', async () => {
  await phone.capture(shipmentId, 'door');
  const unsent = await phone.dispatch(createShipment({ reference: 'R2' }));
  const photoId = await phone.capture(unsent, 'seal');

  phone.disk.values.clear();
  await phone.restart();
  await phone.signIn('operator');
  await phone.reconnect();

  expect(await hashesOnServer()).toEqual([sha256('door')]);
  expect(phone.entries()).toMatchObject([
    { photoId, refusal: { code: 'not_found' } },
  ]);
  expect([...phone.disk.files.values()]).toEqual(['seal']);
});

test('a record names its file without a folder, which an iOS update would move', async () => {
  await phone.capture(shipmentId, 'door');
  expect(phone.entries()[0].fileName).toMatch(/^[\w-]+\.jpg$/);
});

test('a photo that was uploading when the app was killed is queued again, and arrives once', async () => {
  for (let steps = 0; steps < 10; steps++) {
    await phone.capture(shipmentId, `picture ${steps}`);
    await phone.crashDuring(steps, phone.reconnect);
    await phone.settle();
    expect(await office.photos()).toHaveLength(steps + 1);
    expect([phone.entries(), phone.disk.files.size]).toEqual([[], 0]);
    phone.setOnline(false);
  }
});

test('a full device says so before the shot counts as saved', async () => {
  phone.disk.full = true;
  await expect(phone.capture(shipmentId, 'door')).rejects.toThrow(
    "Not saved: this device's storage is full",
  );
  expect(selectPhotosOf(phone.store.getState(), shipmentId)).toEqual([]);
});

test("waiting photos outlive sign-out, hide from the next person, and go only in their taker's name", async () => {
  const takenBy = phone.store.getState().session.user.id;
  const id = await phone.capture(shipmentId, 'door');

  await phone.signIn('viewer');
  await phone.reconnect();
  expect(selectUpload(phone.store.getState(), id)).toBeUndefined();
  expect(selectPhotos(phone.store.getState()).size).toBe(0);
  expect(selectOthersWork(phone.store.getState())).toMatchObject([
    { photos: 1, owner: { userId: takenBy } },
  ]);
  expect(await office.photos()).toEqual([]);

  await phone.signIn('operator');
  expect(await office.photos()).toMatchObject([{ takenBy }]);
});

test("an admin sends a colleague's waiting photos, and they keep their taker", async () => {
  const takenBy = phone.store.getState().session.user.id;
  await phone.capture(shipmentId, 'door');

  await phone.signIn('admin');
  await phone.dispatch(
    sendOnBehalfOf(selectOthersWork(phone.store.getState())[0].owner),
  );
  await phone.reconnect();

  expect(await office.photos()).toMatchObject([
    { takenBy, sha256: sha256('door') },
  ]);
});

test("someone who is no admin cannot take over a colleague's work", async () => {
  await phone.signIn('admin');
  await phone.capture(shipmentId, 'door');
  const [{ owner }] = phone.entries();
  await phone.signIn('operator');
  await phone.dispatch(sendOnBehalfOf(owner));
  expect(phone.entries()).toEqual([]);
});

test('an admin cannot take over what waits for another organisation', async () => {
  await phone.capture(shipmentId, 'door');
  const [entry] = phone.entries();
  const owner = { ...entry.owner, orgId: randomUUID() };
  await phone.dispatch(updateOutbox({ put: [{ ...entry, owner }] }));

  await phone.signIn('admin');
  await phone.dispatch(sendOnBehalfOf(owner));
  expect(selectOthersWork(phone.store.getState())).toMatchObject([
    { photos: 1, owner },
  ]);
});

test('a reply that arrives after the sign-out is not kept for the next person', async () => {
  const asking = phone.dispatch(callBackend('getShipment', { id: shipmentId }));
  phone.standIn.queue.faultFor = () => {
    phone.dispatch(signedOut('requested'));
    return 'none';
  };
  await expect(asking).rejects.toMatchObject({
    problem: { code: 'not_signed_in' },
  });
  expect(phone.store.getState().records.shipments).toEqual({});
});

test('the local store keeps 500 shipments, and among them the oldest if it has unsent work', async () => {
  await phone.capture(shipmentId, 'door');
  const stored = () => phone.store.getState().records.shipments;
  const shipments = Array.from({ length: 600 }, () => ({
    ...stored()[shipmentId],
    id: randomUUID(),
    updatedAt: '2999-01-01T00:00:00.000Z',
  }));
  phone.dispatch(received({ shipments }));
  phone.dispatch(trimRecords());

  expect(Object.keys(stored())).toHaveLength(500);
  expect(stored()).toHaveProperty(shipmentId);
});

test('the local store drops photo records beyond 5,000, but not those of a shipment with unsent work', async () => {
  await phone.capture(shipmentId, 'door');
  await phone.reconnect();
  phone.setOnline(false);
  await phone.capture(shipmentId, 'seal');
  const stored = () => Object.values(phone.store.getState().records.photos);
  const [door] = stored();
  const newer = await office.call('createShipment', { reference: 'R2' });
  const photos = Array.from({ length: 5000 }, () => ({
    ...door,
    id: randomUUID(),
    shipmentId: newer.id,
  }));
  phone.dispatch(received({ shipments: [newer], photos }));
  phone.dispatch(trimRecords());
  expect(stored().map(({ id }) => id)).toEqual([door.id]);
});

test('a photo is never sent to a server other than the one it was taken for', async () => {
  await phone.capture(shipmentId, 'door');
  phone.dispatch(serverChosen('https://elsewhere.test'));
  await phone.reconnect();
  expect([await office.photos(), phone.disk.files.size]).toEqual([[], 1]);
});

test('what a full device reports as not saved never reaches the server, then or after a restart', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  await phone.reconnect();
  phone.disk.nearlyFull = true;
  await expect(phone.capture(shipmentId, 'door')).rejects.toThrow('Not saved');
  await expect(
    phone.dispatch(createShipment({ reference: 'R2' })),
  ).rejects.toThrow('Not saved');
  await phone.settle();

  phone.disk.nearlyFull = false;
  await phone.restart();
  await phone.reconnect();
  expect(await office.photos()).toEqual([]);
  expect((await office.call('listShipments', {})).items).toHaveLength(1);
});

test('an open shipment never lacks a photo while the local store is loaded afresh', async () => {
  await phone.capture(shipmentId, 'door');
  await phone.reconnect();
  phone.dispatch(shipmentOpened(shipmentId));
  phone.dispatch(shipmentOpened('mistyped'));
  phone.setOnline(false);
  for (const picture of ['a', 'b', 'c'])
    await phone.capture(shipmentId, picture);

  const counts = new Set();
  phone.store.subscribe(() =>
    counts.add(selectPhotosOf(phone.store.getState(), shipmentId).length),
  );
  phone.dispatch(feedFollowed(null));
  await Promise.all([phone.dispatch(pullChanges()), phone.reconnect()]);

  expect(phone.store.getState().records.cursor).not.toBeNull();
  expect([...counts]).toEqual([4]);
});

test('a shot that is being saved as the sign-in ends is sent at the next one', async () => {
  const saving = phone.capture(shipmentId, 'door');
  phone.dispatch(signedOut('expired'));
  await expect(saving).rejects.toThrow('Sign in');

  await phone.signIn('operator');
  await phone.reconnect();
  expect(await hashesOnServer()).toEqual([sha256('door')]);
});

/** Restarts the app in the instant that it shows another user, or none. */
async function reloadOnceShown(action) {
  const { store } = phone;
  const { user } = store.getState().session;
  await new Promise(resolve => {
    store.subscribe(() => {
      if (store.getState().session.user !== user) resolve(phone.stop());
    });
    phone.dispatch(action);
  });
  await phone.restart();
  return phone.store.getState();
}

test("a reload straight after signing out stays signed out, without the last person's records", async () => {
  const { session, records } = await reloadOnceShown(signOut());
  expect(session).toMatchObject({ user: null, ending: 'requested' });
  expect(records.shipments).toEqual({});
});

test('a reload straight after signing in stays signed in', async () => {
  phone.disk.values.clear();
  await phone.restart();
  const { session } = await reloadOnceShown(
    startSession('signIn', LOGINS.admin),
  );
  expect(session.user).toMatchObject({ email: LOGINS.admin.email });
});

test('a full device still signs out, tells the server, and signs in', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  phone.disk.full = true;
  phone.dispatch(signOut());
  await phone.settle();
  expect(phone.store.getState().session.user).toBeNull();

  const call = phone.spyOnCalls();
  await phone.dispatch(deliverSignOut());
  expect(call).toHaveBeenCalledWith('signOut', {});

  await phone.dispatch(startSession('signIn', LOGINS.admin));
  expect(phone.store.getState().session.user.email).toBe(LOGINS.admin.email);
});

test.each(['requested', 'expired'])(
  'copies of stored photos outlive a restart, but not a sign-out that is %s',
  async ending => {
    await phone.capture(shipmentId, 'door');
    await phone.reconnect();
    await phone.restart();
    expect(phone.disk.cached.size).toBe(1);

    phone.dispatch(signedOut(ending));
    await phone.settle();
    expect(phone.disk.cached.size).toBe(0);
  },
);
