import { afterAll, expect, test } from 'vitest';

import { addMaster } from '../support/masters';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const unstuffing = await addMaster(org, 'unstuffing');
const { call } = org.operator;

/** A shipment's counts, and what the two filtered lists hold of it. */
async function flagsOn({ id }) {
  const { damageCount, failedCheckCount } = await call('getShipment', { id });
  const shipments = await call('listShipments', { flagged: 'true' });
  const photos = await call('listPhotos', { shipmentId: id, flagged: 'true' });
  return {
    counts: [damageCount, failedCheckCount],
    listed: shipments.items.some(shipment => shipment.id === id),
    photoIds: photos.items.map(photo => photo.id),
  };
}
const NONE = { counts: [0, 0], listed: false, photoIds: [] };

test('damage is counted once for a photo, follows it when it moves, and can be taken back', async () => {
  const [first, second] = [await org.draft(), await org.draft()];
  await org.upload(first);
  const { id } = await org.upload(first);
  const marked = { counts: [1, 0], listed: true, photoIds: [id] };

  expect((await call('markDamage', { id })).damage).toEqual({ note: '' });
  expect(
    (await call('markDamage', { id, note: ' Torn\nwrap ' })).damage,
  ).toEqual({ note: 'Torn wrap' });
  expect(await flagsOn(first)).toEqual(marked);

  await call('movePhoto', { id, shipmentId: second.id });
  expect([await flagsOn(first), await flagsOn(second)]).toEqual([NONE, marked]);

  await Promise.all([call('clearDamage', { id }), call('clearDamage', { id })]);
  expect(await flagsOn(second)).toEqual(NONE);
});

test('Submit freezes damage marks as it does tags', async () => {
  const { id, doors } = await org.completeDraft();
  await call('markDamage', { id: doors.id, note: 'Dent' });
  await call('submitShipment', { id });
  expect((await refusalOf(call('clearDamage', { id: doors.id }))).code).toBe(
    'shipment_submitted',
  );

  const late = await org.upload({ id });
  expect(
    (
      await refusalOf(
        call('markDamage', { id: late.id, note: 'x'.repeat(501) }),
      )
    ).fields,
  ).toEqual({
    note: 'Damage note may have at most 500 characters',
  });
  await call('markDamage', { id: late.id });
  expect((await flagsOn({ id })).counts).toEqual([2, 0]);
});

test('a failed check flags its shipment until it is changed', async () => {
  const shipment = await unstuffing.draft();
  const photo = await unstuffing.upload(shipment, 'Seal before cutting', {
    'Seal intact': 'Not OK',
  });
  const failed = { counts: [0, 1], listed: true, photoIds: [photo.id] };
  expect(photo.tags).toMatchObject([{ value: 'fail', valid: true }]);
  expect(await flagsOn(shipment)).toEqual(failed);

  await unstuffing.tag(photo, { 'Seal number': 'SL1234' });
  expect(await flagsOn(shipment)).toEqual(failed);
  await unstuffing.tag(photo, { 'Seal intact': 'PASS' });
  expect(await flagsOn(shipment)).toEqual(NONE);
});
