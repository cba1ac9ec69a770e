import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { createOrganisation, refusalOf } from '../support/organisation';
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
