import { afterAll, expect, test } from 'vitest';

import { describeDeed } from '@stowshot/data';

import { apiClient } from '../../dev/api-client';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin, operator } = org;

const hold = ({ id }) => admin.call('holdShipment', { id });
const erase = ({ id }) =>
  admin.call('eraseShipment', { id, reason: 'Asked for' });
const photosOf = async ({ id }) =>
  (await admin.call('listPhotos', { shipmentId: id })).items;

test('a hold stops every way of removing a shipment or its photos, and no new photo', async () => {
  const [shipment, other] = [await org.draft(), await org.draft()];
  const { id } = await org.upload(shipment, { tags: { 'Pallet ID': 'Tea' } });
  const held = await hold(shipment);
  expect(held.hold).toEqual({ by: admin.id, at: expect.any(String) });
  expect(await hold(shipment)).toEqual(held);

  for (const removal of [
    () => erase(shipment),
    () => operator.call('deleteShipment', { id: shipment.id }),
    () => admin.call('deletePhoto', { id }),
    () => operator.call('deletePhoto', { id, cancelsUpload: true }),
    () => operator.call('movePhoto', { id, shipmentId: other.id }),
  ])
    expect(await refusalOf(removal())).toMatchObject({
      status: 409,
      code: 'on_hold',
    });
  for (const statement of [
    'delete from shipments where id = $1',
    'delete from photos where shipment_id = $1',
    `update photos set shipment_id = '${other.id}' where shipment_id = $1`,
  ])
    await expect(
      server.pool.query(statement, [shipment.id]),
    ).rejects.toMatchObject({
      constraint: 'held_stays',
    });

  expect(await org.upload(shipment, { replaces: id })).toMatchObject({
    replaces: null,
    notReplaced: 'held',
  });
  await operator.call('movePhoto', { id, stepId: org.stepId('Seal') });
  await operator.call('movePhoto', {
    id: (await org.upload(other)).id,
    shipmentId: shipment.id,
  });
  expect(await photosOf(shipment)).toHaveLength(3);

  // Erasing the other would blank what the held one's history says of that move.
  expect(await refusalOf(erase(other))).toMatchObject({ code: 'on_hold' });
  expect((await admin.call('liftHold', { id: shipment.id })).hold).toBeNull();
  await operator.call('deletePhoto', { id });
  const { items } = await org.viewer.call('listHistory', { id: shipment.id });
  expect(items.map(describeDeed).filter(deed => deed.includes('hold'))).toEqual(
    ['lifted the hold', 'put the shipment on hold'],
  );
  await erase(other);
});

test.each(['eraseShipment', 'deleteShipment', 'deletePhoto'] as const)(
  'a hold that races with %s either finds the photo and keeps it, or comes too late',
  async name => {
    for (let round = 0; round < 4; round++) {
      const shipment = await org.draft();
      const photo = await org.upload(shipment);
      const { id } = name === 'deletePhoto' ? photo : shipment;
      const racers = [
        () => hold(shipment),
        () => admin.call(name, { id, reason: 'Race' }),
      ];
      const outcomes = await Promise.allSettled(
        (round % 2 ? racers.toReversed() : racers).map(start => start()),
      );
      const [holding, removal] = round % 2 ? outcomes.toReversed() : outcomes;
      const isKept = holding.value?.photoCount === 1;
      expect(removal.reason?.problem.code).toBe(isKept ? 'on_hold' : undefined);
      expect(await photosOf(shipment)).toHaveLength(isKept ? 1 : 0);
    }
  },
);

test('members see a hold, while customers, links and reports see no change at all', async () => {
  const customer = await admin.call('createCustomer', { name: 'Claimant' });
  const viewer = await org.customersViewer(customer);
  const { id } = await operator.call(
    'submitShipment',
    await org.completeDraft(),
  );
  await admin.call('updateShipment', { id, customerId: customer.id });
  await admin.call('closeShipment', { id });
  const template = await admin.call('createTemplate', {
    name: 'Claim',
    header: '',
    columns: [org.itemId('Pallet ID')],
    photosPerRow: 2,
  });
  const report = await admin.call('generateReport', {
    shipmentId: id,
    templateId: template.id,
  });
  const { token } = await admin.call('createLink', { shipmentId: id });
  const seenOutside = async () => [
    await viewer.call('getShipment', { id }),
    await viewer.call('listShipments', { sort: 'status' }),
    (await viewer.call('listChanges', {})).shipments,
    await apiClient(server.url)('getShared', { token }),
  ];
  const cursorOf = async reader =>
    (await reader.call('listChanges', { cursor: 'now' })).nextCursor;
  const before = await seenOutside();
  const [theirs, ours] = [await cursorOf(viewer), await cursorOf(org.viewer)];

  const held = await hold({ id });
  expect(await seenOutside()).toEqual(before);
  expect(
    (await viewer.call('listChanges', { cursor: theirs })).shipments,
  ).toEqual([]);
  expect(
    (await org.viewer.call('listChanges', { cursor: ours })).shipments,
  ).toEqual([held]);
  expect(await admin.call('getReport', { id: report.id })).toMatchObject({
    outdated: false,
  });
});
