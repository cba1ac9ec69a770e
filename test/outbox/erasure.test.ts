import { afterAll, expect, onTestFinished, test } from 'vitest';

import { photoUrl } from '@stowshot/data';

import { callBackend } from '@app/data/callBackend';
import { evicted, feedFollowed, received } from '@app/data/records/slice';
import { pullChanges } from '@app/data/sync/pullChanges';
import { wrongBoxSeen } from '@app/features/reading/slice';
import { serverCache } from '@app/redux/serverCache';

import { startTestServer } from '../support/server';
import { deletePhoto, editShipment, movePhoto } from './acts';
import { createPhone, sha256 } from './phone';
import { inPlaceOfStandIn } from './real-server';

const server = await startTestServer();
afterAll(server.stop);

async function startDock() {
  const backend = await inPlaceOfStandIn(server);
  const org = backend.logins;
  const [shipment, other] = [
    await org.draft({ sealNo: 'QZSEAL' }),
    await org.draft(),
  ];
  const phone = await createPhone(backend);
  onTestFinished(phone.stop);
  const sent = () =>
    expect
      .poll(() => phone.entries().filter(each => !each.refusal))
      .toEqual([]);
  const photosOf = async ({ id }) =>
    (await org.admin.call('listPhotos', { shipmentId: id })).items;
  const [photoId, othersPhotoId] = [
    await phone.capture(shipment.id, 'one'),
    await phone.capture(other.id, 'two'),
  ];
  await sent();
  return {
    backend,
    org,
    phone,
    shipment,
    other,
    photoId,
    othersPhotoId,
    sent,
    photosOf,
  };
}

const storedOn = async phone => {
  await phone.dispatch((_dispatch, _getState, { flushOutbox }) =>
    flushOutbox(),
  );
  return [...phone.disk.values.values()].join();
};

test.each(['the feed', 'the feed, long after its deletion', 'a fresh load'])(
  'a device drops its copies of an erased shipment, and of no other, on %s',
  async how => {
    const { org, phone, shipment, photoId, othersPhotoId, sent } =
      await startDock();
    const { id } = shipment;
    await phone.tag(photoId, 'Loading', 'QZPALLET');
    await sent();
    phone.dispatch(
      wrongBoxSeen({
        shipmentId: id,
        photoId,
        expected: 'QZBOX',
        finding: { value: 'X' },
      }),
    );
    await expect.poll(() => storedOn(phone)).toContain('QZBOX');
    expect(phone.disk.cached.size).toBe(2);

    if (how.includes('deletion')) {
      await org.admin.call('deleteShipment', { id });
      await phone.dispatch(pullChanges());
    }
    await org.admin.call('eraseShipment', { id, reason: 'Asked for' });
    if (how.includes('fresh'))
      phone.dispatch(feedFollowed('from before a restore'));
    await phone.dispatch(pullChanges());

    await expect.poll(() => storedOn(phone)).not.toContain('QZ');
    expect([...phone.disk.cached]).toEqual([photoUrl(othersPhotoId, 'thumb')]);
  },
);

test("the device that erases drops its copies at once, keeps another shipment's, and takes none back from a late reply", async () => {
  const { phone, shipment, other, photoId, othersPhotoId, photosOf } =
    await startDock();
  await phone.signIn('admin');
  const late = { shipments: [shipment], photos: await photosOf(shipment) };
  const { fetched } = serverCache.injectEndpoints({
    endpoints: build => ({
      fetched: build.query({ queryFn: () => ({ data: late }) }),
    }),
  }).endpoints;
  await phone.dispatch(fetched.initiate());
  phone.dispatch(
    wrongBoxSeen({
      shipmentId: other.id,
      expected: 'STAYS',
      finding: { value: 'X' },
    }),
  );
  const thumbs = [photoId, othersPhotoId].map(id => photoUrl(id, 'thumb'));
  for (const thumb of thumbs) phone.disk.cached.add(thumb);
  // The other photo is now known only as its shipment's cover.
  phone.dispatch(evicted({ photos: [othersPhotoId] }));

  await phone.dispatch(
    callBackend('eraseShipment', { id: shipment.id, reason: 'Asked for' }),
  );
  phone.dispatch(received(late));
  const state = JSON.stringify(phone.store.getState());
  expect(state).not.toContain('QZSEAL');
  expect(state).toContain('STAYS');
  expect(phone.photo(photoId)).toBeUndefined();
  await expect.poll(() => [...phone.disk.cached]).toEqual([thumbs[1]]);
});

test("a customer's device drops them too", async () => {
  const { backend, org } = await startDock();
  const customer = await org.admin.call('createCustomer', { name: 'Acme' });
  const { id, seal } = await org.completeDraft();
  await org.operator.call('updateShipment', { id, customerId: customer.id });
  await org.operator.call('submitShipment', { id });
  const logins = { viewer: await org.customersViewer(customer) };
  const theirs = await createPhone({ ...backend, logins }, 'viewer');
  onTestFinished(theirs.stop);
  theirs.disk.cached.add(seal.thumbUrl);
  expect(await storedOn(theirs)).toContain('SL1234');

  await org.admin.call('eraseShipment', { id, reason: 'Asked for' });
  await theirs.dispatch(pullChanges());
  await expect.poll(() => storedOn(theirs)).not.toContain('SL1234');
  await expect.poll(() => theirs.disk.cached.size).toBe(0);
});

test('unsent work for an erased shipment needs attention, and its photo can go to another', async () => {
  const { org, phone, shipment, other, sent, photosOf } = await startDock();
  phone.setOnline(false);
  await phone.dispatch(editShipment(shipment.id, { bookingNo: 'BK1234' }));
  const photoId = await phone.capture(shipment.id, 'unsent');
  await org.admin.call('eraseShipment', {
    id: shipment.id,
    reason: 'Asked for',
  });
  await phone.dispatch(pullChanges());
  await phone.reconnect();
  await sent();
  expect(
    phone.entries().map(({ kind, refusal }) => `${kind} ${refusal.code}`),
  ).toEqual(['editShipment not_found', 'addPhoto not_found']);

  await phone.dispatch(
    movePhoto(photoId, {
      shipmentId: other.id,
      stepId: phone.step('Loading').id,
    }),
  );
  await sent();
  expect(await photosOf(other)).toContainEqual(
    expect.objectContaining({ sha256: sha256('unsent') }),
  );
});

test('a move whose reply was lost, and then erased with the old shipment, counts as sent and holds nothing up', async () => {
  const { backend, org, phone, shipment, other, photoId, sent, photosOf } =
    await startDock();
  backend.queue.faultFor = () => 'loseReply';
  await phone.dispatch(
    movePhoto(photoId, {
      shipmentId: other.id,
      stepId: phone.step('Loading').id,
    }),
  );
  await phone.settle();
  phone.setOnline(false);
  backend.queue.faultFor = () => 'none';
  await phone.tag(photoId, 'Loading', 'Tea');
  await org.admin.call('eraseShipment', { ...shipment, reason: 'Asked for' });
  await phone.reconnect();

  expect(phone.refusals()).toEqual([]);
  await sent();
  expect(await photosOf(other)).toContainEqual(
    expect.objectContaining({
      id: photoId,
      tags: [expect.objectContaining({ value: 'Tea' })],
    }),
  );
});

test('a deletion, a move and a retake that were queued before a hold remove nothing, and the new photo arrives', async () => {
  const { org, phone, shipment, other, photoId, sent, photosOf } =
    await startDock();
  const [second, third] = [
    await phone.capture(shipment.id, 'three'),
    await phone.capture(shipment.id, 'four'),
  ];
  await sent();
  const away = { shipmentId: other.id, stepId: phone.step('Loading').id };
  phone.setOnline(false);
  await phone.dispatch(deletePhoto(photoId));
  await phone.dispatch(movePhoto(second, away));
  await phone.retake(third, 'sharper');
  await org.admin.call('holdShipment', { id: shipment.id });
  await phone.reconnect();
  await sent();

  expect(await photosOf(shipment)).toHaveLength(4);
  expect(phone.refusals()).toEqual(
    Array(3).fill(expect.stringContaining('on hold')),
  );
  expect(
    [photoId, second, third].map(id => phone.photo(id).shipmentId),
  ).toEqual(Array(3).fill(shipment.id));
  await expect(phone.dispatch(movePhoto(third, away))).rejects.toThrow(
    'on hold',
  );
});
