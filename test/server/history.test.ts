import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { describeDeed } from '@stowshot/data';

import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin, operator, viewer } = org;

/** Oldest first, read in small pages. */
async function entriesOf({ id }, reader = viewer, cursor = undefined) {
  const page = await reader.call('listHistory', { id, cursor, limit: 3 });
  const older = page.nextCursor
    ? await entriesOf({ id }, reader, page.nextCursor)
    : [];
  return [...older, ...page.items.toReversed()];
}

async function storyOf(shipment, reader = viewer) {
  return (await entriesOf(shipment, reader)).map(entry =>
    [
      describeDeed(entry),
      ...entry.changes.map(
        ({ label, from, to }) => `${label}: ${from} > ${to}`,
      ),
    ].join(' | '),
  );
}

test("a shipment's history tells all that was done, with old and new values", async () => {
  const { id } = await org.draft({ bookingNo: 'BK1234' });
  await operator.call('updateShipment', { id, reference: 'R2', bookingNo: '' });
  const doors = await org.upload(
    { id },
    { step: 'Container doors', tags: { 'Container number': 'CSQU3054383' } },
  );
  const seal = await org.upload({ id });
  await operator.call('movePhoto', { id: seal.id, stepId: org.stepId('Seal') });
  await org.tag(seal, { 'Seal number': 'SL1234' });
  await org.tag(seal, { 'Seal number': 'SL9999' });
  await operator.call('markDamage', { id: doors.id, note: 'Dent' });
  await operator.call('markDamage', { id: doors.id, note: 'Deep dent' });
  await operator.call('clearDamage', { id: doors.id });
  await operator.call('submitShipment', { id });
  const late = await org.upload({ id }, { tags: { Packages: '007' } });
  await admin.call('reopenShipment', { id });
  await admin.call('deletePhoto', { id: late.id });
  await operator.call('submitShipment', { id });
  await admin.call('closeShipment', { id });

  expect(await storyOf({ id })).toEqual([
    'created the shipment | Reference: null > R1 | Booking number: null > BK1234',
    'edited the shipment | Reference: R1 > R2 | Booking number: BK1234 > null',
    'added a photo to “Container doors” | Container number: null > CSQU3054383',
    "filled in the shipment from a photo's tags | Container number: null > CSQU3054383",
    'added a photo to “Loading”',
    'moved a photo to another step | Step: Loading > Seal',
    'tagged a photo in “Seal” | Seal number: null > SL1234',
    "filled in the shipment from a photo's tags | Seal number: null > SL1234",
    'tagged a photo in “Seal” | Seal number: SL1234 > SL9999',
    "updated the shipment to match its photos' tags | Seal number: SL1234 > SL9999",
    'marked damage on a photo in “Container doors” | Damage note: null > Dent',
    'changed the damage note of a photo in “Container doors” | Damage note: Dent > Deep dent',
    'took the damage mark off a photo in “Container doors” | Damage note: Deep dent > null',
    'submitted the shipment | Status: draft > submitted',
    'added a photo to “Loading” after submission | Packages: null > 007',
    'reopened the shipment | Status: submitted > draft',
    'deleted a photo from “Loading” | Packages: 007 > null',
    'submitted the shipment | Status: draft > submitted',
    'closed the shipment | Status: submitted > closed',
  ]);
  expect((await entriesOf({ id })).at(-3)).toMatchObject({
    by: admin.id,
    byName: admin.displayName,
    photoId: late.id,
    sha256: late.sha256,
  });
});

test('a number that leaves with its photo is told', async () => {
  const { id, doors, seal } = await org.completeDraft();
  const { id: shipmentId } = await org.draft({ reference: 'R2' });
  await operator.call('movePhoto', { id: doors.id, shipmentId });
  await operator.call('deletePhoto', { id: seal.id });
  expect((await storyOf({ id })).slice(-4)).toEqual([
    'moved a photo to the shipment “R2” | Step: Container doors > null | Container number: CSQU3054383 > null',
    "updated the shipment to match its photos' tags | Container number: CSQU3054383 > null",
    'deleted a photo from “Seal” | Seal number: SL1234 > null',
    "updated the shipment to match its photos' tags | Seal number: SL1234 > null",
  ]);
});

test('a request that is repeated, refused or changes nothing adds no entry', async () => {
  const [id, photoId, reportId] = [randomUUID(), randomUUID(), randomUUID()];
  const template = await admin.call('createTemplate', {
    name: 'Claim',
    header: '',
    columns: [org.itemId('Packages')],
    photosPerRow: 2,
  });
  for (const request of [
    () => org.draft({ id }),
    () => operator.call('updateShipment', { id, reference: 'R2' }),
    () => org.upload({ id }, { id: photoId }),
    () => org.tag({ id: photoId }, { Packages: '4' }),
    () => operator.call('movePhoto', { id: photoId }),
    () => operator.call('markDamage', { id: photoId }),
    () => refusalOf(operator.call('submitShipment', { id })),
    () =>
      operator.call('generateReport', {
        id: reportId,
        shipmentId: id,
        templateId: template.id,
      }),
  ]) {
    await Promise.all([request(), request()]);
    await request();
  }

  expect((await entriesOf({ id })).map(({ action }) => action)).toEqual([
    'shipment_created',
    'shipment_edited',
    'photo_added',
    'tags_changed',
    'damage_marked',
    'report_generated',
  ]);
});

test('a photo moved to another shipment is in the history of both', async () => {
  const wrong = await org.draft({ reference: 'Wrong' });
  const right = await org.draft({ reference: 'Right' });
  const { id } = await org.upload(wrong, { tags: { Packages: '4' } });
  await operator.call('markDamage', { id, note: 'Wet' });
  await operator.call('movePhoto', { id, shipmentId: right.id });

  expect((await storyOf(wrong)).at(-1)).toBe(
    'moved a photo to the shipment “Right” | Step: Loading > null | Packages: 4 > null | Damage note: Wet > null',
  );
  expect((await storyOf(right)).at(-1)).toBe(
    'moved a photo here from “Wrong” | Step: Loading > Loading | Packages: null > 4 | Damage note: null > Wet',
  );
});

test("a moved or deleted photo's entry gives its step, tags and damage", async () => {
  const shipment = await org.draft();
  const { id } = await org.upload(shipment, { tags: { Packages: '4' } });
  await operator.call('markDamage', { id });
  await operator.call('movePhoto', { id, stepId: org.stepId('Seal') });
  await operator.call('deletePhoto', { id });
  expect((await storyOf(shipment)).slice(-2)).toEqual([
    'moved a photo to another step | Step: Loading > Seal | Packages: 4 > 4 | Damage: yes > yes',
    'deleted a photo from “Seal” | Packages: 4 > null | Damage: yes > null',
  ]);
});

test('a move between two steps of one name is told too', async () => {
  const { id: stepId } = await admin.call('createStep', { name: 'Loading' });
  const { id, shipmentId } = await org.upload(await org.draft());
  await operator.call('movePhoto', { id, stepId });
  expect((await storyOf({ id: shipmentId })).at(-1)).toBe(
    'moved a photo to another step | Step: Loading > Loading',
  );
});

test('an entry reads the same after its step and its author are renamed, and an admin still knows who a former user was', async () => {
  const own = await createOrganisation(server);
  const shipment = await own.draft();
  await own.upload(shipment, { tags: { Packages: '4' } });
  const before = await entriesOf(shipment, own.viewer);

  await own.admin.call('updateStep', {
    id: own.stepId('Loading'),
    name: 'Stowing',
    items: [{ id: own.itemId('Packages'), kind: 'number', label: 'Colli' }],
  });
  await own.operator.call('updateMe', { displayName: 'Someone else' });
  expect(await entriesOf(shipment, own.viewer)).toEqual(before);

  await own.admin.call('removeUser', { id: own.operator.id });
  const nameFor = async reader => (await entriesOf(shipment, reader))[0].byName;
  expect(await nameFor(own.viewer)).toBe('Former user');
  expect(await nameFor(own.admin)).toBe(`Former user (${before[0].byName})`);
});

test('an admin finds who deleted a shipment, and reads its history', async () => {
  const { id } = await org.draft({ reference: 'Gone', sealNo: 'SL-4477' });
  await org.upload({ id });
  await operator.call('deleteShipment', { id });
  await operator.call('deleteShipment', await org.draft());

  const found = await admin.call('listDeletedShipments', { q: 'sl 44' });
  expect(found.items).toMatchObject([{ shipmentId: id, by: operator.id }]);
  expect((await storyOf({ id }, admin)).slice(1)).toEqual([
    'added a photo to “Loading”',
    'deleted the shipment “Gone” | Seal number: SL-4477 > null | Photos: 1 > null',
  ]);
  const refusal = await refusalOf(operator.call('listHistory', { id }));
  expect(refusal.status).toBe(404);
});

test.each([
  `update history set by_name = 'Nobody'`,
  'delete from history',
  'truncate history',
])('the database refuses to %s', async statement => {
  await expect(server.pool.query(statement)).rejects.toThrow(
    'History can only be added to',
  );
});
