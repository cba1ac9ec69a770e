import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { indexItems, summarisePhotos } from '@stowshot/data';

import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin, operator } = org;

const valuesOf = async ({ id }: { id: string }) =>
  (await operator.call('getTags', { id })).tags.map(tag => tag.value);
const sealPhoto = (shipment: { id: string }, value = '') =>
  org.upload(shipment, { step: 'Seal', tags: { 'Seal number': value } });

test('saving tags sets and clears the given ones, and leaves the rest', async () => {
  const photo = await org.upload(await org.draft(), {
    tags: { Packages: '007', 'Order number': 'PO-1' },
  });
  await org.tag(photo, { 'Order number': '', 'Pallet ID': 'P\u001d9' });
  expect(await valuesOf(photo)).toEqual(['P 9', '007']);
  expect((await operator.call('getPhoto', { id: photo.id })).revision).toBe(1);
});

test('an invalid number is saved and flagged; a valid one fills the empty field', async () => {
  const { id } = await org.draft();
  const photo = await org.upload({ id }, { step: 'Container doors' });
  const save = async (value: string) => [
    (await org.tag(photo, { 'Container number': value })).tags[0]!.valid,
    (await operator.call('getShipment', { id })).containerNo,
  ];
  expect(await save('漢'.repeat(2000))).toEqual([false, null]);
  expect(await save('CSQU3054384')).toEqual([false, null]);
  expect(await save('csqu 305438 3')).toEqual([true, 'CSQU3054383']);
  expect(await save('CSQU3054300')).toEqual([true, 'CSQU3054300']);
  expect(await save('CSQU3054384')).toEqual([false, null]);
});

test('one refused tag changes nothing, and is named', async () => {
  const photo = await org.upload(await org.draft());
  const refusal = await refusalOf(
    org.tag(photo, { Packages: '3', Count: 'x' }),
  );
  expect(refusal.fields).toEqual({
    [org.itemId('Count')]: 'A title takes no value',
  });
  expect(await valuesOf(photo)).toEqual([]);
});

test('a seal is tagged once in a shipment, also when several arrive at once', async () => {
  const shipment = await org.draft();
  const photos = await Promise.all([1, 2, 3, 4].map(() => sealPhoto(shipment)));
  const outcomes = await Promise.allSettled(
    photos.map(photo => org.tag(photo, { 'Seal number': 'sl 1234' })),
  );
  const refused = outcomes.filter(outcome => outcome.status === 'rejected');
  expect(refused.map(({ reason }) => reason.problem)).toMatchObject(
    Array(3).fill({ status: 409, detail: 'Already tagged in this shipment' }),
  );

  const winner =
    photos[outcomes.findIndex(({ status }) => status === 'fulfilled')]!;
  await org.tag(winner, { 'Seal number': 'SL1234' });
  expect(await valuesOf(await sealPhoto(await org.draft(), 'SL1234'))).toEqual([
    'SL1234',
  ]);
});

test.each([
  ['Container number', 'Container doors', 'CSQU3054383'],
  ['Booking number', 'Paperwork', 'BK1234'],
  ['Seal number', 'Seal', 'SL1234'],
])(
  'two offline phones that tagged the same %s both keep their photos',
  async (label, step, value) => {
    const shipment = await org.draft();
    const photos = await Promise.all(
      [1, 2].map(() =>
        org.upload(shipment, { step, tags: { [label]: value } }),
      ),
    );
    expect(photos.flatMap(photo => photo.tags)).toHaveLength(1);
    expect(photos.flatMap(photo => photo.rejectedTags)).toMatchObject([
      { code: 'duplicate_tag', value },
    ]);
  },
);

test('a moved photo keeps its tags, unless they would be duplicates there', async () => {
  const [from, to, taken] = [
    await org.draft(),
    await org.draft(),
    await org.draft(),
  ];
  await sealPhoto(taken, 'SL1234');
  const { id } = await sealPhoto(from, 'SL1234');

  expect(
    (await refusalOf(operator.call('movePhoto', { id, shipmentId: taken.id })))
      .code,
  ).toBe('duplicate_tag');
  const place = { shipmentId: to.id, stepId: org.stepId('Loading') };
  expect(await operator.call('movePhoto', { id, ...place })).toMatchObject({
    ...place,
    tags: [{ value: 'SL1234' }],
    revision: 1,
  });
  await org.tag({ id }, { 'Seal number': 'SL5678', Packages: '4' });
  expect(await valuesOf({ id })).toEqual(['4', 'SL5678']);
});

test('a photo cannot be moved into a submitted shipment, where it would pass for part of the submission', async () => {
  const { id: shipmentId } = await org.completeDraft();
  await operator.call('submitShipment', { id: shipmentId });
  const { id } = await org.upload(await org.draft());
  expect(
    (await refusalOf(operator.call('movePhoto', { id, shipmentId }))).code,
  ).toBe('shipment_submitted');
});

test("an operator cannot move or delete a colleague's photo", async () => {
  const { id } = await org.upload(await org.draft(), { by: admin });
  const stepId = org.stepId('Seal');
  expect(
    (await refusalOf(operator.call('movePhoto', { id, stepId }))).status,
  ).toBe(403);
  expect((await refusalOf(operator.call('deletePhoto', { id }))).status).toBe(
    403,
  );
});

test("after any changes at once, a shipment's summary and seal are those of its photos", async () => {
  const change = fc.record({
    action: fc.constantFrom('upload', 'upload', 'tag', 'move', 'delete'),
    photo: fc.nat(),
    shipment: fc.nat(1),
    minute: fc.nat(9),
    step: fc.constantFrom('Seal', 'Seal', 'Loading'),
    value: fc.constantFrom('', 'x', 'SL1111', 'SL2222', 'SL3333'),
  });
  const rounds = fc.array(fc.array(change, { minLength: 4, maxLength: 6 }), {
    minLength: 3,
    maxLength: 4,
  });

  const property = fc.asyncProperty(rounds, async changes => {
    const shipments = [await org.draft(), await org.draft()];
    const ids = [(await sealPhoto(shipments[0]!)).id];
    for (const round of changes) {
      const outcomes = await Promise.allSettled(
        round.map(async ({ action, step, value, minute, ...picked }) => {
          const shipment = shipments[picked.shipment]!;
          const id = ids[picked.photo % ids.length]!;
          const tags = { 'Seal number': value };
          const takenAt = `2027-01-01T10:0${minute}:00Z`;
          const place = { shipmentId: shipment.id, stepId: org.stepId(step) };
          if (action === 'upload')
            ids.push((await org.upload(shipment, { step, tags, takenAt })).id);
          if (action === 'tag') await org.tag({ id }, tags);
          if (action === 'move')
            await operator.call('movePhoto', { id, ...place });
          if (action === 'delete') await operator.call('deletePhoto', { id });
        }),
      );
      for (const outcome of outcomes)
        if (outcome.status === 'rejected')
          expect(outcome.reason.problem.status).toBeLessThan(500);

      for (const { id } of shipments) {
        const { items } = await operator.call('listPhotos', { shipmentId: id });
        const stored = await operator.call('getShipment', { id });
        expect(stored).toEqual({
          ...stored,
          ...summarisePhotos(items, indexItems(org.steps)),
        });
        const { sealNo, taggedNumbers } = stored;
        expect(sealNo).toBeOneOf(taggedNumbers.length ? taggedNumbers : [null]);
      }
    }
  });
  await fc.assert(property, { numRuns: 8 });
});

test("a hand scanner's prefix is no part of any value", async () => {
  const shipment = await org.draft({
    reference: ']C0PO-77',
    containerNo: ']C0CSQU3054383',
    sealNo: ']A0SL123456',
  });
  expect(shipment).toMatchObject({
    reference: 'PO-77',
    containerNo: 'CSQU3054383',
    sealNo: 'SL123456',
  });
  const found = await org.operator.call('listShipments', { q: ']Q1PO-77' });
  expect(found.items).toMatchObject([{ id: shipment.id }]);

  const { id, tags } = await org.upload(shipment, {
    tags: { Packages: ']I012' },
  });
  expect(tags).toMatchObject([{ value: '12', valid: true }]);

  // A value that was stored with its prefix can still be corrected.
  await server.pool.query(
    `update photo_tags set value = ']I012' where photo_id = $1`,
    [id],
  );
  const edit = { tagItemId: tags[0].tagItemId, value: '13', was: ']I012' };
  expect(
    await org.operator.call('updateTags', { id, tags: [edit] }),
  ).toMatchObject({ tags: [{ value: '13' }] });
});
