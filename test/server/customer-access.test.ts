// Every route, as a customer's viewer, with every field aimed at what is not theirs. The routes and their fields come
// from the endpoint table, so a new one is tried without a line here.

import { randomUUID } from 'node:crypto';

import { limitAsync, mapValues, pickBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';

import { type EndpointName, endpoints } from '@stowshot/data';

import { teamAt } from '../../dev/demo/accounts';
import { enrolInvited } from '../../dev/demo/enrol-team';
import { bearerOf, send } from '../support/http';
import { createOrganisation, plainPicture } from '../support/organisation';
import { readPdf } from '../support/read-pdf';
import { routeCases } from '../support/route-cases';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin, operator } = org;
const cases = routeCases(server, org);
const names = Object.keys(endpoints) as EndpointName[];
const viewersRoutes = names.filter(name => cases[name][0] === 'viewer');
const usualInputs = new Map();
for (const name of viewersRoutes)
  usualInputs.set(name, (await cases[name][1]?.()) ?? {});

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
/** It stands in every name and value that the viewer must not learn. */
const SECRET = 'RIVAL';

/** A kind is named as in a field, or in a path. */
const idsByKind = records =>
  mapValues(records, list => list.map(({ id }) => id));
const addTemplate = (name: string) =>
  admin.call('createTemplate', {
    name,
    header: name,
    columns: [org.itemId('Seal number')],
    photosPerRow: 2,
  });
const report = ({ id: shipmentId }, { id: templateId }, by = operator) =>
  by.call('generateReport', { shipmentId, templateId });

/** A submitted shipment, one of whose photos was taken and retaken in a neighbour's. */
async function addOwnWork() {
  const customer = await admin.call('createCustomer', {
    name: 'Own Cargo',
    contacts: [`${SECRET}@own.test`],
  });
  const site = await admin.call('createSite', {
    name: 'Quay',
    timeZone: 'UTC',
  });
  const template = await addTemplate('For customers');
  const { logoId } = await admin.call('updateOrganisation', {
    customerTemplateId: template.id,
  });

  const { id, doors, seal } = await org.completeDraft();
  const mistaken = await org.draft({ reference: `${SECRET} by mistake` });
  const blurred = await org.upload(mistaken);
  const moved = await org.upload(mistaken, { replaces: blurred.id });
  await admin.call('movePhoto', { id: moved.id, shipmentId: id });
  const filing = { customerId: customer.id, siteId: site.id };
  await admin.call('updateShipment', { id, ...filing });
  const outdated = await report({ id }, template);
  const { stepSnapshotId, masterId } = await operator.call('submitShipment', {
    id,
  });
  const current = await report({ id }, template);
  expect(await admin.call('getReport', { id: outdated.id })).toMatchObject({
    outdated: true,
  });
  const viewer = await org.customersViewer(customer);

  const aims = idsByKind({
    customer: [customer],
    site: [site],
    master: [{ id: masterId }],
    step: [org.steps[0]],
    'step-snapshot': [{ id: stepSnapshotId }],
    shipment: [{ id }],
    photo: [moved],
    report: [current],
    logo: [{ id: logoId }],
    takenBy: [operator],
  });
  const alsoKnown = [org, viewer, template, doors, seal, ...org.steps]
    .concat(org.steps.flatMap(step => step.items))
    .map(record => record.id);
  const ids = [Object.values(aims), alsoKnown, viewer.email, current.pdfPath]
    .join()
    .match(UUID);
  return { id, customer, template, viewer, outdated, blurred, aims, ids };
}

/** Another customer's shipment, nobody's, the viewer's own customer's draft, a deleted one, and all around them. */
async function addOthersWork() {
  const named = { name: SECRET };
  const customer = await admin.call('createCustomer', named);
  const site = await admin.call('createSite', { ...named, timeZone: 'UTC' });
  const master = await admin.call('createMaster', named);
  const step = await admin.call('createStep', {
    ...named,
    masterId: master.id,
    items: [{ kind: 'seal', label: SECRET }],
  });
  const worker = await enrolInvited(
    server,
    admin,
    { ...teamAt('rival.test').operator, displayName: SECRET },
    { role: 'operator' },
    { isNew: true },
  );
  const bytes = await plainPicture(64, 48, 'red').jpeg().toBuffer();

  async function work(customerId: string | null, { submits = true } = {}) {
    const filing = { customerId, siteId: site.id, masterId: master.id };
    let shipment = await worker.call('createShipment', {
      ...filing,
      reference: SECRET,
      // As on the viewer's own shipment.
      sealNo: 'SL1234',
    });
    const photo = await org.upload(shipment, {
      by: worker,
      bytes,
      stepId: step.id,
      tags: JSON.stringify([
        { tagItemId: step.items[0].id, value: `${SECRET}1` },
      ]),
      ocrText: `${SECRET}2`,
    });
    await worker.call('markDamage', { id: photo.id, note: SECRET });
    if (submits) shipment = await worker.call('submitShipment', shipment);
    return [shipment, photo];
  }
  const theirs = await work(customer.id);
  const draft = await work(own.customer.id, { submits: false });
  const deleted = await work(customer.id);
  await admin.call('deleteShipment', deleted[0]);
  const internal = await addTemplate(SECRET);
  const works = [theirs, draft, deleted, await work(null)];
  const aims = idsByKind({
    customer: [customer],
    site: [site],
    master: [master],
    step: [step],
    'step-snapshot': [{ id: theirs[0].stepSnapshotId }],
    shipment: works.map(([shipment]) => shipment),
    photo: [own.blurred, ...works.map(([, photo]) => photo)],
    report: [
      own.outdated,
      await report(theirs[0], own.template),
      await report(draft[0], own.template),
      await report(own, internal, worker),
    ],
    template: [internal],
    link: [await admin.call('createLink', { shipmentId: own.id })],
    logo: [],
    takenBy: [worker],
  });
  return { aims, sha256: theirs[1].sha256 };
}

/** What a reply says, with its ZIP unpacked or its PDF read. */
async function ask(name: EndpointName, input: object) {
  const response = await send(server, name, input, bearerOf(own.viewer));
  const bytes = Buffer.from(await response.arrayBuffer());
  const type = response.headers.get('content-type') ?? '';
  let body = bytes.toString();
  if (type.includes('pdf')) body = (await readPdf(bytes)).text;
  else if (body.startsWith('PK'))
    body = Object.entries(unzipSync(bytes))
      .map(([path, file]) => `${path}\n${Buffer.from(file)}`)
      .join('\n');
  const [, cursor = ''] = /"nextCursor":"(.*?)"/.exec(body) ?? [];
  return {
    ok: response.ok,
    status: response.status,
    all: [body, ...response.headers, Buffer.from(cursor, 'base64url')].join(
      '\n',
    ),
    /** Without what depends on the moment: a file's dates, and the open transactions in the feed's cursor. */
    lasting: [
      response.status,
      /json|csv/.test(type) && body.replace(cursor, ''),
    ],
  };
}

const fieldsOf = (name: EndpointName) =>
  Object.keys(endpoints[name].input.shape).filter(field => field !== 'cursor');
const takes = (name: EndpointName, field: string, value: unknown) =>
  endpoints[name].input.shape[field]?.safeParse(value).success ?? true;
/** The route's usual input, less all that it can do without. */
const leastInput = (name: EndpointName) =>
  pickBy(usualInputs.get(name), (_, field) => !takes(name, field, undefined));

/** Each field that takes only ids, with those of its kind, or with all of them if its name does not tell. */
function aimedAt(name: EndpointName, aims): [string, string[]][] {
  const [, subject] = /^\/([\w-]+?)s?(?:[/.]|$)/.exec(endpoints[name].path);
  return fieldsOf(name)
    .filter(field => takes(name, field, org.id) && !takes(name, field, SECRET))
    .map(field => [
      field,
      aims[field.replace(/ids?$/i, '') || subject] ??
        Object.values(aims).flat(),
    ]);
}

// An organisation's exports wait in a short queue.
const askInTurn = limitAsync(ask, 4);
const askEach = (name: EndpointName, inputs: object[]) =>
  Promise.all(
    inputs.map(input => askInTurn(name, { ...leastInput(name), ...input })),
  );
const lasting = replies => replies.map(reply => reply.lasting);

const own = await addOwnWork();
const words = [SECRET, `${SECRET}1`, `${SECRET}2`, 'SL1234', 'true'];

/** Asks for their own records, for each word in each search, and for every status, sort and so on. */
function lookAround(name: EndpointName) {
  const typed = fieldsOf(name).map(field => [
    field,
    endpoints[name].input.shape[field].unwrap?.().options ??
      words.filter(word => takes(name, field, word)),
  ]);
  const inputs = [...aimedAt(name, own.aims), ...typed].flatMap(
    ([field, values]) => values.map(value => ({ [field]: value })),
  );
  return askEach(name, [{}, { limit: 1 }, ...inputs]);
}
const before = new Map();
for (const name of viewersRoutes) before.set(name, await lookAround(name));
const others = await addOthersWork();

function expectNoTrace({ all }: { all: string }) {
  const isBlank = (id: string) => id.endsWith('-000000000000');
  const ids = all.match(UUID) ?? [];
  expect(
    ids.filter(id => !own.ids.includes(id) && !isBlank(id)),
    all,
  ).toEqual([]);
  expect(all.toUpperCase()).not.toContain(SECRET);
  for (const text of [others.sha256, admin.displayName, operator.email])
    expect(all).not.toContain(text);
}

test.each(viewersRoutes)(
  "%s shows no trace of a neighbour's work",
  async name => {
    const replies = await lookAround(name);
    replies.forEach(expectNoTrace);
    expect(lasting(replies)).toEqual(lasting(before.get(name)));
    expect(replies.some(({ ok }) => ok)).toBe(name !== 'listHistory');

    for (const [field, ids] of aimedAt(name, others.aims)) {
      const inputs = [randomUUID(), ...ids].map(id => ({ [field]: id }));
      const [ofNothing, ...ofTheirs] = await askEach(name, inputs);
      for (const reply of ofTheirs) {
        expectNoTrace(reply);
        expect(reply.lasting).toEqual(ofNothing.lasting);
      }
    }
  },
);

test.each(names.filter(name => !viewersRoutes.includes(name)))(
  "%s gives a customer's viewer nothing of a neighbour's",
  async name => {
    const [least, makeInput] = cases[name];
    const [shipmentId] = others.aims.shipment;
    const fields = endpoints[name].path.match(/(?<=:)\w+/g) ?? [];
    const reply = await ask(
      name,
      least === 'account'
        ? ((await makeInput?.()) ?? {})
        : Object.fromEntries(fields.map(field => [field, shipmentId])),
    );
    expectNoTrace(reply);
    if (least === 'account') expect(reply.ok).toBe(true);
    else if (least !== 'anyone')
      expect(reply.status).toBe(endpoints[name].method === 'get' ? 404 : 403);
  },
);
