import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, test } from 'vitest';

import { bearerOf, send } from '../support/http';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin, operator } = org;

describe('creating and editing', () => {
  test('numbers are stored in their plain form, and a wrong one is named', async () => {
    expect(
      await org.draft({ containerNo: 'csqu 305438-3', sealNo: 'ｓｌ-12 34' }),
    ).toMatchObject({
      containerNo: 'CSQU3054383',
      bookingNo: null,
      sealNo: 'SL-1234',
      status: 'draft',
      createdBy: operator.id,
      photoCount: 0,
    });
    const message = 'Container number check digit does not match';
    expect(
      await refusalOf(org.draft({ containerNo: 'CSQU3054384' })),
    ).toMatchObject({
      status: 422,
      detail: message,
      fields: { containerNo: message },
    });
  });

  test('a create sent again makes no second shipment, and revives no deleted one', async () => {
    const id = randomUUID();
    const [first, twin] = await Promise.all([
      org.draft({ id }),
      org.draft({ id }),
    ]);
    expect(twin).toEqual(first);
    expect(await org.draft({ id, reference: 'Other' })).toEqual(first);

    await operator.call('deleteShipment', { id });
    expect((await refusalOf(org.draft({ id }))).code).toBe('already_deleted');
    expect((await refusalOf(operator.call('getShipment', { id }))).status).toBe(
      404,
    );
  });

  test("two people's edits to different fields both survive", async () => {
    const { id } = await org.draft({ sealNo: 'SL1234' });
    await Promise.all([
      operator.call('updateShipment', { id, bookingNo: 'BK5678' }),
      admin.call('updateShipment', { id, reference: 'R2', sealNo: '' }),
    ]);
    expect(await admin.call('getShipment', { id })).toMatchObject({
      reference: 'R2',
      bookingNo: 'BK5678',
      sealNo: null,
      revision: 2,
    });
  });
});

test('search finds part of a reference, a number or a tagged number, however it is typed', async () => {
  const own = await createOrganisation(server);
  await own.draft({ reference: 'Tiles 100%', containerNo: 'CSQU3054383' });
  const wine = await own.draft({ reference: 'Wine', sealNo: 'SL-7788' });
  await own.draft({ reference: 'Rice', bookingNo: 'BK4455' });
  await own.upload(wine, { step: 'Seal', tags: { 'Seal number': 'CU-9001' } });
  const found = async (query: object) =>
    (await own.viewer.call('listShipments', query)).items.map(
      each => each.reference,
    );

  expect(await found({})).toEqual(['Wine', 'Rice', 'Tiles 100%']);
  expect(await found({ q: 'qu 305-4' })).toEqual(['Tiles 100%']);
  expect(await found({ q: 'sl77' })).toEqual(['Wine']);
  expect(await found({ q: 'cu9001' })).toEqual(['Wine']);
  expect(await found({ q: 'ｂｋ44', status: 'draft' })).toEqual(['Rice']);
  expect(await found({ q: '%' })).toEqual(['Tiles 100%']);
  expect(await found({ q: '_' })).toEqual([]);
  expect(await found({ status: 'closed' })).toEqual([]);

  const first = await own.viewer.call('listShipments', { limit: 2 });
  expect(
    await own.viewer.call('listShipments', {
      limit: 2,
      cursor: first.nextCursor!,
    }),
  ).toMatchObject({ items: [{ reference: 'Tiles 100%' }], nextCursor: null });
});

describe('submitting', () => {
  test('names the required tags that are missing or not valid', async () => {
    const { id } = await org.draft();
    await org.upload(
      { id },
      { step: 'Container doors', tags: { 'Container number': 'CSQU3054384' } },
    );
    await org.upload(
      { id },
      { step: 'Seal', tags: { 'Seal number': 'SL1234' } },
    );
    expect(
      await refusalOf(operator.call('submitShipment', { id })),
    ).toMatchObject({
      status: 422,
      missing: [
        {
          stepId: org.stepId('Container doors'),
          tagItemId: org.itemId('Container number'),
        },
      ],
    });
  });

  test('waits for photos still on their way, but not for deleted or moved ones', async () => {
    const { id } = await org.completeDraft();
    const [deleted, moved] = [
      await org.upload({ id }),
      await org.upload({ id }),
    ];
    await operator.call('deletePhoto', { id: deleted.id });
    await operator.call('movePhoto', {
      id: moved.id,
      shipmentId: (await org.draft()).id,
    });
    const due = randomUUID();
    const submit = () =>
      operator.call('submitShipment', {
        id,
        photoIds: [deleted.id, moved.id, due, due],
      });

    expect(await refusalOf(submit())).toMatchObject({
      status: 409,
      code: 'photos_due',
    });
    await org.upload({ id }, { id: due });
    expect(await submit()).toMatchObject({
      status: 'submitted',
      submittedBy: operator.id,
    });
  });

  test('freezes what exists, takes late photos, and freezes those at the next submission', async () => {
    const { id, seal } = await org.completeDraft();
    await operator.call('submitShipment', { id });
    for (const change of [
      () => admin.call('updateShipment', { id, reference: 'R2' }),
      () => org.tag(seal, { 'Seal number': 'SL9999' }),
      () => admin.call('deletePhoto', { id: seal.id }),
      () =>
        admin.call('movePhoto', { id: seal.id, stepId: org.stepId('Loading') }),
      () => operator.call('submitShipment', { id }),
    ])
      expect((await refusalOf(change())).code).toBe('shipment_submitted');

    const late = await org.upload(
      { id },
      { step: 'Paperwork', takenAt: '2020-01-01T00:00:00Z' },
    );
    expect(late.addedAfterSubmission).toBe(true);
    await org.tag(late, { 'Booking number': 'BK1234' });
    expect(await admin.call('getShipment', { id })).toMatchObject({
      bookingNo: null,
      photoCount: 3,
    });

    expect(await admin.call('reopenShipment', { id })).toMatchObject({
      stepSnapshotId: null,
      submittedBy: null,
      submittedAt: null,
    });
    await operator.call('submitShipment', { id });
    expect(
      (await refusalOf(org.tag(late, { 'Booking number': '' }))).code,
    ).toBe('shipment_submitted');
  });

  test('keeps the steps as they stood', async () => {
    const own = await createOrganisation(server);
    const submit = async () =>
      (await own.operator.call('submitShipment', await own.completeDraft()))
        .stepSnapshotId!;
    const [first, second] = [await submit(), await submit()];
    await own.admin.call('updateStep', {
      id: own.stepId('Seal'),
      name: 'Bolt',
    });

    expect(second).toBe(first);
    expect(await submit()).not.toBe(first);
    expect(
      (await own.viewer.call('getStepSnapshot', { id: first })).steps,
    ).toEqual(own.steps);
  });

  test('a Submit sent again after a lost reply does not undo a reopening', async () => {
    const { id } = await org.completeDraft();
    const headers = {
      ...bearerOf(operator),
      'idempotency-key': 'one',
    };
    const submit = async (input = {}) =>
      (await send(server, 'submitShipment', { id, ...input }, headers)).json();

    expect((await submit({ photoIds: [randomUUID()] })).code).toBe(
      'photos_due',
    );
    const [first, twin] = await Promise.all([submit(), submit()]);
    expect(first.status).toBe('submitted');
    expect(twin).toEqual(first);
    await admin.call('reopenShipment', { id });

    expect(await submit()).toEqual(first);
    expect((await admin.call('getShipment', { id })).status).toBe('draft');
  });
});

test('a closed shipment refuses every change', async () => {
  const { id, seal } = await org.completeDraft();
  expect((await refusalOf(admin.call('closeShipment', { id }))).code).toBe(
    'shipment_not_submitted',
  );
  await operator.call('submitShipment', { id });
  expect(await admin.call('closeShipment', { id })).toMatchObject({
    status: 'closed',
    closedAt: expect.any(String),
  });

  const elsewhere = await org.upload(await org.draft());
  for (const change of [
    () => admin.call('updateShipment', { id, reference: 'R2' }),
    () => admin.call('reopenShipment', { id }),
    () => admin.call('deleteShipment', { id }),
    () => admin.call('deletePhoto', { id: seal.id }),
    () => admin.call('movePhoto', { id: elsewhere.id, shipmentId: id }),
    () => org.upload({ id }),
    () => org.tag(seal, { 'Seal number': '' }),
  ])
    expect((await refusalOf(change())).code).toBe('shipment_closed');
  expect((await org.upload({ id }, { id: seal.id })).tags).toEqual(seal.tags);
});

test('its creator or an admin deletes a shipment, with its photos, reports and files', async () => {
  const own = await createOrganisation(server);
  const { id } = await own.admin.call('createShipment', { reference: 'R1' });
  const photo = await own.upload({ id });
  const template = await own.admin.call('createTemplate', {
    name: 'Claim',
    header: '',
    columns: [own.itemId('Packages')],
    photosPerRow: 2,
  });
  await own.operator.call('generateReport', {
    templateId: template.id,
    shipmentId: id,
  });
  await own.upload({ id });
  expect((await server.storedFiles(own.id)).length).toBeGreaterThan(4);

  expect(
    (await refusalOf(own.operator.call('deleteShipment', { id }))).status,
  ).toBe(403);
  await own.admin.call('deleteShipment', { id });
  expect(
    (await refusalOf(own.admin.call('getTags', { id: photo.id }))).status,
  ).toBe(404);
  await expect.poll(() => server.storedFiles(own.id)).toEqual([]);
});

const idsIn = async (own, filter) =>
  (await own.viewer.call('listShipments', filter)).items
    .map(({ id }) => id)
    .sort();

test('a seal is found whole, in the field or in any tag, and using it again is allowed', async () => {
  const own = await createOrganisation(server);
  const typed = await own.draft({ sealNo: 'SL-1234' });
  const resealed = await own.draft({ sealNo: 'SL0001' });
  await own.upload(resealed, {
    step: 'Seal',
    tags: { 'Seal number': 'SL1234' },
  });
  await own.draft({ bookingNo: 'SL1234', sealNo: 'SL12345' });

  expect(await idsIn(own, { seal: 'sl 1234' })).toEqual(
    [typed.id, resealed.id].sort(),
  );
});

test("an admin closes exactly the named shipments of the organisation's day, or none", async () => {
  const own = await createOrganisation(server, 'Asia/Tokyo');
  async function submittedAt(time: string) {
    const { id } = await own.completeDraft();
    await own.operator.call('submitShipment', { id });
    await server.pool.query(
      'update shipments set submitted_at = $2 where id = $1',
      [id, time],
    );
    return id;
  }
  const first = await submittedAt('2027-01-05T00:00+09:00');
  const last = await submittedAt('2027-01-05T23:59+09:00');
  await submittedAt('2027-01-06T00:00+09:00');
  const ids = await idsIn(own, { submittedOn: '2027-01-05' });
  expect(ids).toEqual([first, last].sort());

  await own.admin.call('reopenShipment', { id: last });
  expect(
    await refusalOf(own.admin.call('closeShipments', { ids })),
  ).toMatchObject({
    status: 409,
    detail: 'R1 is not submitted, so nothing was closed',
  });
  expect(await idsIn(own, { status: 'closed' })).toEqual([]);

  await own.admin.call('submitShipment', { id: last });
  await own.admin.call('closeShipment', { id: first });
  await own.admin.call('closeShipments', { ids });
  expect(await idsIn(own, { status: 'closed' })).toEqual(ids);
  const { rows } = await server.pool.query(
    `select shipment_id from history where action = 'shipment_closed' and org_id = $1 order by 1`,
    [own.id],
  );
  expect(rows.map(row => row.shipment_id)).toEqual(ids);
});
