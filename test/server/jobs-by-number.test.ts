import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { hashOfJobNo } from '../../Server/src/features/job-numbers/numbers';
import { addKey } from '../support/api-keys';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin, operator } = org;
const key = await addKey(server, org);
const customer = await admin.call('createCustomer', { name: 'Müller & Söhne' });
const site = await admin.call('createSite', {
  name: 'Quay 4',
  timeZone: 'UTC',
});
const reefer = await admin.call('createMaster', {
  name: 'Reefer',
  readyMade: 'reefer',
});
const packages = org.itemId('Packages');
const byName = 'Demo Operator';

/** Sends one job, under a number of its own. */
function newJob(jobNo = randomUUID()) {
  const put = (fields = {}) => key.call('putJob', { jobNo, ...fields });
  return { jobNo, put, refusal: (fields = {}) => refusalOf(put(fields)) };
}
const historyOf = async ({ id }) =>
  (await admin.call('listHistory', { id })).items;

test('a job is created from names, found by its number, repeated and updated', async () => {
  const { jobNo, put } = newJob('WH/2027 #17');
  const fields = {
    reference: 'EX-1',
    customer: 'muller sohne',
    site: 'QUAY-4',
    dueAt: '2027-01-31T10:30:00+01:00',
    sealNo: 'sl 1234',
    expected: [{ tag: 'packages', value: '12' }],
  };
  const { outcome, shipment } = await put(fields);
  expect(outcome).toBe('created');
  expect(shipment).toMatchObject({
    jobNo,
    reference: 'EX-1',
    customerId: customer.id,
    siteId: site.id,
    dueAt: '2027-01-31T09:30:00.000Z',
    sealNo: 'SL1234',
    expected: [{ tagItemId: packages, value: '12' }],
    createdBy: key.id,
  });
  for (const filter of [{ jobNo }, { q: '2027 17' }])
    expect((await key.call('listShipments', filter)).items).toEqual([shipment]);

  const { nextCursor: cursor } = await key.call('listChanges', {
    cursor: 'now',
  });
  const byIds = {
    customerId: customer.id,
    site: null,
    siteId: site.id,
    expected: [{ tagItemId: packages, value: '12' }],
  };
  for (const repeat of [fields, byIds, {}])
    expect(await put(repeat)).toEqual({
      outcome: 'unchanged',
      shipment,
      kept: [],
    });
  expect((await key.call('listChanges', { cursor })).shipments).toEqual([]);
  expect(await historyOf(shipment)).toHaveLength(1);

  expect(
    await put({ sealNo: 'SL5678', site: null, expected: [] }),
  ).toMatchObject({
    outcome: 'updated',
    shipment: {
      id: shipment.id,
      sealNo: 'SL5678',
      siteId: null,
      expected: [],
      customerId: customer.id,
    },
  });
  const [edit, creation] = await historyOf(shipment);
  expect(edit).toMatchObject({
    action: 'shipment_edited',
    byName: 'API: Warehouse system',
  });
  expect(edit.changes.map(({ field }) => field)).toEqual([
    'sealNo',
    'siteId',
    packages,
  ]);
  expect(creation.changes).toContainEqual(
    expect.objectContaining({ field: 'jobNo', to: jobNo }),
  );
});

test("a job keeps its own values, and takes over no other job's shipment", async () => {
  const [one, other] = [newJob(), newJob()];
  await one.put({ reference: other.jobNo, sealNo: 'SL1111' });
  expect((await other.put({ sealNo: 'SL2222' })).outcome).toBe('created');
  expect((await one.put({ sealNo: 'SL3333' })).outcome).toBe('updated');
});

test("a job that names no master keeps its own, and leaves a person's choice standing", async () => {
  const named = newJob();
  await named.put({ master: 'Reefer' });
  expect((await named.put()).outcome).toBe('unchanged');

  const { put } = newJob();
  const job = { expected: [{ tag: 'Packages', value: '12' }] };
  const { id } = (await put(job)).shipment;
  await operator.call('updateShipment', { id, masterId: reefer.id });
  expect(await put(job)).toMatchObject({
    outcome: 'unchanged',
    shipment: { masterId: reefer.id },
  });
});

test("a job that is given a shipment cannot replace a person's reference unseen, or make up the shipment", async () => {
  const { refusal } = newJob();
  const { id: shipmentId } = await org.draft();
  expect((await refusal({ shipmentId, reference: 'EX-3' })).code).toBe(
    'changed_meanwhile',
  );
  expect((await refusal({ shipmentId: randomUUID() })).status).toBe(404);
});

test('calls that race make one shipment, and one entry in its history', async () => {
  const { put } = newJob();
  const replies = await Promise.all(
    Array.from({ length: 6 }, () => put({ sealNo: 'SL1234' })),
  );
  expect(new Set(replies.map(({ shipment }) => shipment.id)).size).toBe(1);
  expect(replies.filter(({ outcome }) => outcome === 'created')).toHaveLength(
    1,
  );
  expect(await historyOf(replies[0].shipment)).toHaveLength(1);
});

test.each([
  [{ customer: 'Nobody' }, 422, 'customer'],
  [{ site: 'Quay 4', siteId: site.id }, 422, 'site'],
  [{ master: 'Rocket' }, 422, 'master'],
  [{ customerId: randomUUID() }, 404, 'customerId'],
  [{ containerNo: 'CSQU3054384' }, 422, 'containerNo'],
  [{ expected: [{ tag: 'Colour', value: 'Red' }] }, 422, 'expected.0.tag'],
  [{ expected: [{ value: '1' }] }, 422, 'expected.0'],
  [{ seal: 'SL1234' }, 422, 'seal'],
  [{ expected: [{ tag: 'Packages', value: '1', n: 2 }] }, 422, 'expected.0.n'],
  [{ expected: [{ tag: 'Packages', value: 'many' }] }, 422, packages],
  [
    {
      expected: [
        { tag: 'Packages', value: '1' },
        { tagItemId: packages, value: '2' },
      ],
    },
    422,
    'expected',
  ],
])(
  '%j is refused by its field, and leaves the number free',
  async (fields, status, field) => {
    const { put, refusal } = newJob();
    const expected = { status, fields: { [field]: expect.any(String) } };
    expect(await refusal(fields)).toMatchObject(expected);
    expect((await put()).outcome).toBe('created');
    expect(await refusal(fields)).toMatchObject(expected);
  },
);

test('a label that several tags have needs its title', async () => {
  const master = await admin.call('createMaster', { name: 'Two probes' });
  const { items } = await admin.call('createStep', {
    masterId: master.id,
    name: 'Probes',
    items: ['Supply', 'Return'].flatMap(label => [
      { kind: 'title', label },
      { kind: 'number', label: 'Temperature' },
    ]),
  });
  const { put, refusal } = newJob();
  const job = (tag: string) => ({
    master: 'two probes',
    expected: [{ tag, value: '4' }],
  });
  expect((await refusal(job('Temperature'))).detail).toContain('several tags');
  expect((await put(job('Return temperature'))).shipment.expected).toEqual([
    { tagItemId: items[3].id, value: '4' },
  ]);
});

test("a person's edit stays through repeats, refuses a crossing change, and gives way only to `was`", async () => {
  const { put, refusal } = newJob();
  const { id } = (await put({ sealNo: 'SL1111' })).shipment;
  await operator.call('updateShipment', { id, sealNo: 'SL2222' });
  const theirs = [{ field: 'sealNo', stored: 'SL2222', byName }];

  expect(await put({ sealNo: 'SL1111', bookingNo: 'BK1234' })).toMatchObject({
    outcome: 'updated',
    shipment: { sealNo: 'SL2222', bookingNo: 'BK1234' },
    kept: theirs,
  });
  const change = { sealNo: 'SL3333', bookingNo: 'BK5678' };
  for (const was of [undefined, { sealNo: 'SL1111' }])
    expect(await refusal({ ...change, was })).toMatchObject({
      code: 'changed_meanwhile',
      conflicts: theirs,
    });
  expect((await key.call('getShipment', { id })).bookingNo).toBe('BK1234');
  expect(await put({ ...change, was: { sealNo: 'SL2222' } })).toMatchObject({
    shipment: change,
    kept: [],
  });
});

test('a seal that was photographed first stays on its photo, and becomes a mismatch', async () => {
  const { put } = newJob();
  const { shipment } = await put();
  const photo = await org.upload(shipment, {
    step: 'Seal',
    tags: { 'Seal number': 'SL9999' },
  });
  expect(await put({ sealNo: null })).toMatchObject({
    outcome: 'unchanged',
    shipment: { sealNo: 'SL9999' },
  });
  expect((await put({ sealNo: 'SL1234' })).shipment).toMatchObject({
    sealNo: 'SL1234',
    foundNumbers: { seal: ['SL9999'] },
    mismatchCount: 1,
  });
  expect(await key.call('getTags', { id: photo.id })).toMatchObject({
    tags: [{ value: 'SL9999' }],
  });
});

test("another master cannot drop a person's expected value unseen, or come after photos", async () => {
  const { put, refusal } = newJob();
  const { id, masterId } = (await put()).shipment;
  const expected = [{ tagItemId: packages, value: '7' }];
  await operator.call('updateShipment', { id, expected });
  expect((await put({ expected: [] })).shipment.expected).toEqual(expected);
  expect((await refusal({ master: 'Reefer' })).conflicts).toEqual([
    { field: packages, stored: '7', byName },
  ]);
  expect(
    (await put({ master: 'Reefer', was: { [packages]: '7' } })).shipment,
  ).toMatchObject({ masterId: reefer.id, expected: [] });

  await put({ masterId });
  await org.upload({ id });
  expect((await refusal({ master: 'Reefer' })).code).toBe('job_started');
});

test("another master leaves a person's seal number standing", async () => {
  const { put } = newJob();
  const { id } = (await put({ sealNo: 'SL1111' })).shipment;
  await operator.call('updateShipment', { id, sealNo: 'SL2222' });
  expect(await put({ sealNo: 'SL1111', master: 'Reefer' })).toMatchObject({
    shipment: { masterId: reefer.id, sealNo: 'SL2222' },
    kept: [{ field: 'sealNo', stored: 'SL2222', byName }],
  });
});

test("a change that crosses a person's is told first of the submission, which no `was` can overrule", async () => {
  const { put, refusal } = newJob();
  const { id } = await org.completeDraft();
  await put({ shipmentId: id, bookingNo: 'BK1111' });
  await operator.call('updateShipment', { id, bookingNo: 'BK2222' });
  await operator.call('submitShipment', { id });
  expect((await refusal({ bookingNo: 'BK3333' })).code).toBe(
    'shipment_submitted',
  );
});

test('once it is submitted, a repeat is still answered and a change is refused', async () => {
  const { put, refusal } = newJob();
  const { id } = await org.completeDraft();
  const job = { shipmentId: id, bookingNo: 'BK1234' };
  await put(job);
  for (const [action, code] of [
    ['submitShipment', 'shipment_submitted'],
    ['closeShipment', 'shipment_closed'],
  ] as const) {
    const shipment = await admin.call(action, { id });
    expect(await put(job)).toEqual({
      outcome: 'unchanged',
      shipment,
      kept: [],
    });
    expect((await refusal({ customer: customer.name })).code).toBe(code);
  }
});

test('a job takes over the one draft that has its number as reference, and never guesses', async () => {
  const { jobNo, put, refusal } = newJob();
  const draft = await org.draft({ reference: jobNo.toUpperCase() });
  expect(await put({ reference: 'EX-2' })).toMatchObject({
    outcome: 'updated',
    shipment: { id: draft.id, jobNo, reference: 'EX-2' },
  });

  const twice = newJob();
  await org.draft({ reference: twice.jobNo });
  const { id: shipmentId } = await org.draft({ reference: twice.jobNo });
  expect((await twice.refusal()).code).toBe('job_ambiguous');
  expect((await twice.refusal({ shipmentId: draft.id })).code).toBe(
    'job_taken',
  );
  expect((await refusal({ shipmentId })).code).toBe('job_taken');
  await twice.put({ shipmentId });
  expect((await twice.put()).shipment.id).toBe(shipmentId);

  const done = newJob();
  const { id } = await org.completeDraft();
  await operator.call('updateShipment', { id, reference: done.jobNo });
  await operator.call('submitShipment', { id });
  expect(await done.refusal()).toMatchObject({
    code: 'shipment_submitted',
    detail: expect.stringContaining('shipmentId'),
  });
});

test('a deleted job comes back only on purpose, and its number is not what is remembered', async () => {
  const { jobNo, put, refusal } = newJob();
  const { id } = (await put()).shipment;
  await admin.call('deleteShipment', { id });
  for (const shipmentId of [undefined, null, id])
    expect((await refusal({ shipmentId })).code).toBe('already_deleted');
  const { rows } = await server.pool.query('table job_numbers');
  expect(JSON.stringify(rows)).not.toContain(jobNo);
  const hashWith = AUTH_SECRET =>
    hashOfJobNo({ ...server.settings, AUTH_SECRET }, org.id, jobNo);
  expect(hashWith('one')).not.toBe(hashWith('another'));

  const elsewhere = await addKey(server, await createOrganisation(server));
  expect((await elsewhere.call('putJob', { jobNo })).outcome).toBe('created');

  const again = await key.call('createShipment', { reference: jobNo });
  expect((await refusal()).code).toBe('already_deleted');
  await put({ shipmentId: again.id });
  expect((await put()).shipment).toMatchObject({ id: again.id, jobNo });
  await admin.call('deleteShipment', again);
  expect((await refusal({ shipmentId: again.id })).code).toBe(
    'already_deleted',
  );
});
