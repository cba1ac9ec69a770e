import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { send } from '../support/http';
import { createOrganisation, refusalOf } from '../support/organisation';
import { readPdf } from '../support/read-pdf';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin, operator } = org;

const newCustomer = (name = randomUUID()) =>
  admin.call('createCustomer', { name });
const newSite = (name = randomUUID()) =>
  admin.call('createSite', { name, timeZone: 'Asia/Singapore' });
const [acme, bolt, dock] = [
  await newCustomer('Acme'),
  await newCustomer('Bolt'),
  await newSite('Dock'),
];
const historyOf = async ({ id }) =>
  (await admin.call('listHistory', { id })).items;

async function closed() {
  const { id } = await org.completeDraft();
  await operator.call('submitShipment', { id });
  return admin.call('closeShipment', { id });
}

test('a new shipment starts at its author’s home site, unless it names another or none', async () => {
  const home = await newSite();
  await server.pool.query(
    'update members set home_site_id = $1 where id = $2',
    [home.id, operator.id],
  );
  expect((await org.draft()).siteId).toBe(home.id);
  expect((await org.draft({ siteId: dock.id })).siteId).toBe(dock.id);
  expect((await org.draft({ siteId: null })).siteId).toBeNull();

  await admin.call('updateSite', { id: home.id, archived: true });
  expect((await org.draft()).siteId).toBeNull();
  expect((await org.draft({ siteId: home.id })).siteId).toBe(home.id);
});

test('a creation outlives its deleted customer and site, but an edit or an unknown one is refused', async () => {
  const gone = {
    customerId: (await newCustomer()).id,
    siteId: (await newSite()).id,
  };
  await admin.call('deleteCustomer', { id: gone.customerId });
  await admin.call('deleteSite', { id: gone.siteId });

  const draft = await org.draft(gone);
  expect(draft).toMatchObject({ customerId: null, siteId: null });
  expect(await historyOf(draft)).toMatchObject([
    { action: 'site_left_out', byName: 'Stowshot' },
    { action: 'customer_left_out', byName: 'Stowshot' },
    { action: 'shipment_created', byName: operator.displayName },
  ]);

  for (const [field, id] of Object.entries(gone)) {
    const refusal = {
      code: 'not_found',
      fields: { [field]: expect.any(String) },
    };
    const edit = operator.call('updateShipment', { id: draft.id, [field]: id });
    expect(await refusalOf(edit)).toMatchObject(refusal);
    expect(await refusalOf(org.draft({ [field]: randomUUID() }))).toMatchObject(
      refusal,
    );
  }
});

test('History keeps the names as they were, and an edit that crosses another is refused', async () => {
  const first = await newCustomer('First');
  const { id } = await org.draft({ customerId: first.id, siteId: null });
  const dueAt = '2027-02-01T08:00:00.000Z';
  await admin.call('updateShipment', {
    id,
    customerId: acme.id,
    siteId: dock.id,
    dueAt: '2027-02-01T08:00:00Z',
  });
  await admin.call('updateCustomer', { id: first.id, name: 'Renamed' });
  expect((await historyOf({ id }))[0].changes).toMatchObject([
    { label: 'Due', from: null, to: dueAt },
    { label: 'Customer', from: 'First', to: 'Acme' },
    { label: 'Site', from: null, to: 'Dock' },
  ]);

  const crossing = operator.call('updateShipment', {
    id,
    customerId: bolt.id,
    siteId: dock.id,
    dueAt: '2027-02-02T08:00:00Z',
    was: { customerId: first.id, siteId: null, dueAt: null },
  });
  const byName = admin.displayName;
  expect((await refusalOf(crossing)).conflicts).toEqual([
    { field: 'customerId', stored: acme.id, byName },
    { field: 'dueAt', stored: dueAt, byName },
  ]);
});

test('an admin files a closed shipment, and nothing else of it changes', async () => {
  const before = await closed();
  const { id } = before;
  const filing = { customerId: acme.id, siteId: dock.id };
  for (const [who, edit] of [
    [operator, filing],
    [admin, { ...filing, reference: 'R2' }],
    [admin, { dueAt: null }],
    [admin, {}],
  ]) {
    const refusal = await refusalOf(
      who.call('updateShipment', { id, ...edit }),
    );
    expect(refusal.code).toBe('shipment_closed');
  }

  const filed = { ...before, ...filing, revision: before.revision + 1 };
  expect(await admin.call('updateShipment', { id, ...filing })).toEqual(filed);
  expect(await admin.call('updateShipment', { id, ...filing })).toEqual(filed);
  expect((await historyOf(before)).slice(0, 2)).toMatchObject([
    { action: 'shipment_filed', changes: [{ to: 'Acme' }, { to: 'Dock' }] },
    { action: 'shipment_closed' },
  ]);

  const crossing = { id, customerId: bolt.id, was: { customerId: null } };
  const refusal = await refusalOf(admin.call('updateShipment', crossing));
  expect(refusal.code).toBe('changed_meanwhile');
});

test('many shipments are filed at once, or none, and a draft does not become work in progress by it', async () => {
  const draft = await org.draft({ siteId: dock.id });
  const ids = [draft.id, (await closed()).id];
  const refused = admin.call('fileShipments', {
    ids: [...ids, randomUUID()],
    customerId: acme.id,
  });
  expect((await refusalOf(refused)).code).toBe('not_found');

  const { items } = await admin.call('fileShipments', {
    ids,
    customerId: bolt.id,
  });
  expect(items.map(each => each.customerId)).toEqual([bolt.id, bolt.id]);
  expect(items).toContainEqual({ ...draft, customerId: bolt.id, revision: 1 });
  const inProgress = await admin.call('listShipments', { inProgress: 'true' });
  expect(inProgress.items.map(({ id }) => id)).not.toContain(draft.id);
});

test('a link outlives the first filing without naming the customer, and ends when the shipment leaves them', async () => {
  const { id } = await org.draft();
  const { id: templateId } = await admin.call('createTemplate', {
    name: 'Seals',
    header: '',
    columns: [org.itemId('Seal number')],
    photosPerRow: 2,
  });
  const order = { shipmentId: id, templateId };
  async function namedBy({ token }) {
    const page = await send(server, 'getShared', { token });
    const pdf = await send(server, 'getSharedReport', { token });
    const { text } = await readPdf(new Uint8Array(await pdf.arrayBuffer()));
    return [(await page.json()).customer?.name, /Acme|Bolt/.exec(text)?.[0]];
  }
  const early = await admin.call('createLink', order);

  await admin.call('fileShipments', { ids: [id], customerId: acme.id });
  const acmes = await admin.call('createLink', order);
  expect(await namedBy(acmes)).toEqual(['Acme', 'Acme']);
  expect(await namedBy(early)).toEqual([undefined, undefined]);
  const page = await send(server, 'getShared', { token: acmes.token });
  expect((await page.json()).report.ready).toBe(true);

  await admin.call('fileShipments', { ids: [id], customerId: bolt.id });
  for (const { token } of [early, acmes])
    expect((await send(server, 'getShared', { token })).status).toBe(404);
  const bolts = await admin.call('createLink', order);
  expect(await namedBy(bolts)).toEqual(['Bolt', 'Bolt']);
});

test('shipments are filed while a photo moves between them', async () => {
  const ids = [(await org.draft()).id, (await org.draft()).id].sort();
  const photo = await org.upload({ id: ids[1] });
  const waiting = async () => {
    const { rowCount } = await server.pool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount;
  };

  // As a slow upload would, this lines both up behind the photo's shipment.
  const upload = await server.pool.connect();
  await upload.query('begin');
  await upload.query('select from shipments where id = $1 for update', [
    ids[1],
  ]);
  const move = admin.call('movePhoto', { id: photo.id, shipmentId: ids[0] });
  await expect.poll(waiting, { timeout: 30_000 }).toBe(1);
  const filing = admin.call('fileShipments', { ids, customerId: acme.id });
  await expect.poll(waiting, { timeout: 30_000 }).toBe(2);
  await upload.query('commit');
  upload.release();

  const [moved, { items }] = await Promise.all([move, filing]);
  expect(moved.shipmentId).toBe(ids[0]);
  expect(items.map(each => each.customerId)).toEqual([acme.id, acme.id]);
});
