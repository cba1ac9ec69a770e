import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { holdFeed } from '../support/feed';
import { bearerOf, send } from '../support/http';
import { createOrganisation, refusalOf } from '../support/organisation';
import { outputsOf } from '../support/outputs';
import { readZip } from '../support/read-zip';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin, operator } = org;

const idsOf = records => records.map(({ id }) => id).sort();
const addCustomer = () => admin.call('createCustomer', { name: randomUUID() });
const file = ({ id }, filing) =>
  admin.call('fileShipments', { ids: [id], ...filing });
const submit = ({ id }) => operator.call('submitShipment', { id });
const neighbour = await addCustomer();
const template = await admin.call('createTemplate', {
  name: 'For customers',
  header: '',
  columns: [org.itemId('Seal number')],
  photosPerRow: 2,
});
const choose = customerTemplateId =>
  admin.call('updateOrganisation', { customerTemplateId });
await choose(template.id);

/** A new customer with a complete draft, and their viewer. `news` reads the feed on from where it last stopped. */
async function newCustomer() {
  const customer = await addCustomer();
  const viewer = await org.customersViewer(customer);
  const shipment = await org.completeDraft();
  await file(shipment, { customerId: customer.id });
  let cursor = 'now';
  async function news() {
    const page = await viewer.call('listChanges', { cursor });
    cursor = page.nextCursor;
    return page;
  }
  await news();
  const listed = async (name, input = {}) =>
    idsOf((await viewer.call(name, input)).items);
  return { customer, viewer, shipment, news, listed };
}

test('a shipment reaches the device with all that it names, leaves it and comes back', async () => {
  const { customer, viewer, shipment, news, listed } = await newCustomer();
  const { id, doors, seal } = shipment;
  const site = await admin.call('createSite', {
    name: 'Quay',
    timeZone: 'UTC',
  });
  await file(shipment, { siteId: site.id });
  expect(await listed('listSteps', { include: 'all' })).toEqual([]);
  expect(await listed('listPeople')).toEqual([viewer.id]);

  async function expectArrival(reports) {
    const page = await news();
    expect(page).toMatchObject({
      shipments: [{ id }],
      people: [{ id: operator.id }],
      sites: [site],
      masters: [{ id: org.steps[0].masterId }],
      reports,
      deleted: [],
    });
    expect(idsOf(page.photos)).toEqual(idsOf([doors, seal]));
    expect(page.steps).toEqual(org.steps);
  }
  async function expectWithdrawal() {
    expect(await news()).toMatchObject({
      shipments: [],
      photos: [],
      deleted: [{ kind: 'shipment', id }],
      withdrawn: [id],
    });
    for (const list of [
      'listShipments',
      'listPhotos',
      'listSites',
      'listReports',
    ])
      expect(await listed(list)).toEqual([]);
  }

  await submit(shipment);
  const report = await viewer.call('prepareCustomerReport', { id });
  await expectArrival([report]);
  await file(shipment, { customerId: neighbour.id });
  await expectWithdrawal();
  await file(shipment, { customerId: customer.id });
  await expectArrival([report]);
  await admin.call('reopenShipment', { id });
  await expectWithdrawal();
  await submit(shipment);
  await expectArrival([]);
  await admin.call('deleteShipment', { id });
  await expectWithdrawal();
  expect(JSON.stringify(await viewer.call('listChanges', {}))).not.toContain(
    id,
  );
});

test('a device that slept through a reopening learns which photos are gone, and gets late ones', async () => {
  const { shipment, news } = await newCustomer();
  const [moved, erased] = [
    await org.upload(shipment),
    await org.upload(shipment),
  ];
  await submit(shipment);
  await news();

  await admin.call('reopenShipment', shipment);
  await admin.call('movePhoto', {
    id: moved.id,
    shipmentId: (await org.draft()).id,
  });
  for (const { id } of [erased, await org.upload(shipment)])
    await admin.call('deletePhoto', { id });
  await submit(shipment);
  const page = await news();
  expect(idsOf(page.deleted)).toEqual(idsOf([moved, erased]));
  expect(page.withdrawn.sort()).toEqual(idsOf([moved, erased]));

  const late = await org.upload(shipment, { by: admin });
  expect(await news()).toMatchObject({
    photos: [{ id: late.id }],
    people: expect.arrayContaining([expect.objectContaining({ id: admin.id })]),
  });
  await org.tag(late, { Packages: '12' });
  expect((await news()).photos).toMatchObject([{ tags: [{ value: '12' }] }]);
});

test("a held request sleeps through a neighbour's work and their own drafts, and wakes for what they can see", async () => {
  const { customer, viewer, shipment } = await newCustomer();
  const { reply } = await holdFeed(viewer.call);
  const theirs = await org.completeDraft();
  await file(theirs, { customerId: neighbour.id });
  await admin.call('deleteShipment', await submit(theirs));
  await admin.call('updateCustomer', { id: neighbour.id, name: 'Next door' });
  await org.upload(shipment);
  await submit(shipment);
  expect(await reply).toMatchObject({
    shipments: [{ id: shipment.id }],
    deleted: [],
  });

  const { nextCursor: cursor } = await reply;
  await admin.call('updateCustomer', {
    id: customer.id,
    contacts: ['a@own.test'],
  });
  await admin.call('updateMaster', {
    id: org.steps[0].masterId,
    name: 'Packing',
  });
  await operator.call('updateMe', { displayName: 'Renamed' });
  expect(await viewer.call('listChanges', { cursor, wait: 55 })).toMatchObject({
    customers: [{ id: customer.id, contacts: [] }],
    masters: [{ name: 'Packing' }],
    people: [{ displayName: 'Renamed' }],
  });
});

test('a new, changed or lifted tie voids the cursor at once, in a held request too', async () => {
  const { id, call } = org.viewer;
  for (const customerId of [neighbour.id, (await addCustomer()).id, null]) {
    const { cursor, reply } = await holdFeed(call);
    await admin.call('updateUser', { id, customerId });
    expect(await reply).toMatchObject({ problem: { code: 'cursor_expired' } });
    expect((await refusalOf(call('listChanges', { cursor }))).status).toBe(410);
  }
});

test('a customer gets a current report of the chosen template, and no other', async () => {
  const { viewer, shipment, listed } = await newCustomer();
  const { id } = await submit(shipment);
  const pdfStatus = async report =>
    (await send(server, 'getReportPdf', { id: report.id }, bearerOf(viewer)))
      .status;
  const prepare = () =>
    viewer.call('prepareCustomerReport', { id }, { idempotencyKey: 'same' });

  const first = await admin.call('generateReport', {
    shipmentId: id,
    templateId: template.id,
  });
  expect(await prepare()).toEqual(first);
  expect(await listed('listPeople')).toEqual(idsOf([viewer, operator, admin]));

  await org.upload(shipment);
  expect(await listed('listReports')).toEqual([]);
  const history = await outputsOf(server, org).historyOf(shipment);
  const second = await prepare();
  expect(second).toMatchObject({
    outdated: false,
    forCustomer: true,
    generatedBy: operator.id,
  });
  expect(await outputsOf(server, org).historyOf(shipment)).toEqual(history);
  expect(await listed('listReports')).toEqual([second.id]);
  expect([await pdfStatus(first), await pdfStatus(second)]).toEqual([404, 200]);

  await choose(null);
  expect(await listed('listReports')).toEqual([]);
  expect(await pdfStatus(second)).toBe(404);
  expect((await refusalOf(prepare())).status).toBe(404);
});

test("the export is the team's without its history, with a tag that came from another master", async () => {
  const { viewer, shipment, listed } = await newCustomer();
  const { id: masterId } = await admin.call('createMaster', { name: 'Other' });
  const items = [{ kind: 'text', label: 'Lot' }];
  const step = await admin.call('createStep', {
    masterId,
    name: 'Lots',
    items,
  });
  await admin.call('createStep', { masterId, name: 'Unused' });
  const { id } = await org.upload(await org.draft({ masterId }), {
    stepId: step.id,
    tags: JSON.stringify([{ tagItemId: step.items[0].id, value: 'L-77' }]),
  });
  await org.upload(shipment, { replaces: (await org.upload(shipment)).id });
  const place = { shipmentId: shipment.id, stepId: org.stepId('Loading') };
  await admin.call('movePhoto', { id, ...place });
  await submit(shipment);

  const response = await send(
    server,
    'exportEvidence',
    { id: shipment.id },
    bearerOf(viewer),
  );
  const theirs = readZip(new Uint8Array(await response.arrayBuffer()));
  const ours = await outputsOf(server, org).zipOf(shipment);
  expect(Object.keys(theirs.files)).toEqual(
    Object.keys(ours.files).filter(path => path !== 'history.csv'),
  );
  expect(Object.values(theirs.checked)).not.toContain('FAILED');
  for (const path of ['tags.csv', 'ORIGINALS'])
    expect(theirs.textOf(path)).toBe(ours.textOf(path));
  expect(theirs.textOf('tags.csv')).toContain('L-77');
  expect(await listed('listSteps', { include: 'all' })).toEqual(
    idsOf([...org.steps, step]),
  );
  expect(await listed('listMasters')).not.toContain(masterId);
});

test("the photo list's customer and site follow moves and filing, which sends no photo again", async () => {
  const { id: customerId } = await addCustomer();
  const timeZone = 'Asia/Singapore';
  const { id: siteId } = await admin.call('createSite', {
    name: 'Tuas',
    timeZone,
  });
  const [filed, loose] = [
    await org.draft({ customerId, siteId }),
    await org.draft(),
  ];
  const taken = { tags: { Packages: '4711' }, takenAt: '2026-03-01T20:00:00Z' };
  const photos = [
    await org.upload(filed, taken),
    await org.upload(loose, taken),
  ];
  async function expectFound(wanted) {
    for (const filter of [
      { customerId },
      { customerId, siteId, q: '4711' },
      { siteId, from: '2026-03-02' },
    ])
      expect(idsOf((await admin.call('listPhotos', filter)).items)).toEqual(
        idsOf(wanted),
      );
  }
  await expectFound([photos[0]]);
  await admin.call('movePhoto', { id: photos[0].id, shipmentId: loose.id });
  await expectFound([]);

  const { nextCursor: cursor } = await admin.call('listChanges', {
    cursor: 'now',
  });
  await file(loose, { customerId, siteId });
  await expectFound(photos);
  expect(await admin.call('listChanges', { cursor })).toMatchObject({
    shipments: [{ id: loose.id }],
    photos: [],
  });
});

test('a customer sees their own answer to a choice, and none of its other options', async () => {
  const { customer, viewer, news } = await newCustomer();
  const { id: masterId } = await admin.call('createMaster', { name: 'Lorry' });
  const step = await admin.call('createStep', {
    masterId,
    name: 'Rear',
    items: [
      { kind: 'choice', label: 'Consignee', options: ['Own', 'Rival'] },
      { kind: 'number', label: 'Weight', unit: 'kg' },
    ],
  });
  const [{ options, ...consignee }, weight] = step.items;
  const shipment = await org.draft({ masterId, customerId: customer.id });
  const { id } = await org.upload(shipment, {
    stepId: step.id,
    tags: JSON.stringify([{ tagItemId: consignee.id, value: options[0] }]),
  });
  const { stepSnapshotId } = await submit(shipment);

  const shown = [{ ...step, items: [consignee, weight] }];
  const snapshot = await viewer.call('getStepSnapshot', { id: stepSnapshotId });
  expect(snapshot.steps).toEqual(shown);
  expect((await viewer.call('listSteps', { masterId })).items).toEqual(shown);
  expect((await news()).steps).toEqual(shown);
  expect((await viewer.call('getPhoto', { id })).tags).toMatchObject([
    { value: 'Own', valid: true },
  ]);
});
