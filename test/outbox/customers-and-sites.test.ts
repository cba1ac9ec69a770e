import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { callBackend } from '@app/data/callBackend';
import { received } from '@app/data/records/slice';
import { pullChanges } from '@app/data/sync/pullChanges';
import { pullShipment } from '@app/data/sync/pullShipment';

import { startTestServer } from '../support/server';
import { createPhone } from './phone';
import { inPlaceOfStandIn } from './real-server';

const server = await startTestServer();
afterAll(server.stop);

async function setUp() {
  const backend = await inPlaceOfStandIn(server);
  const org = backend.logins;
  const { call } = org.admin;
  return {
    org,
    call,
    async openPhone(role) {
      const phone = await createPhone(backend, role);
      onTestFinished(phone.stop);
      return Object.assign(phone, {
        pull: () => phone.dispatch(pullChanges()),
        ids: table => Object.keys(phone.store.getState().records[table]).sort(),
      });
    },
    async submitFor(name) {
      const { id: customerId } = await call('createCustomer', { name });
      const { id, doors, seal } = await org.completeDraft();
      await call('updateShipment', { id, customerId });
      await call('submitShipment', { id });
      return { id, customerId, photoIds: [doors.id, seal.id].sort() };
    },
  };
}

test("a shipment that leaves a customer's reach leaves their device, and can come back", async () => {
  const { org, call, openPhone, submitFor } = await setUp();
  const { id, customerId, photoIds } = await submitFor('Acme');
  await call('updateUser', { id: org.viewer.id, customerId });
  const phone = await openPhone('viewer');
  await phone.dispatch(pullShipment(id));
  const { shipments, photos } = phone.store.getState().records;

  for (const [leave, comeBack] of [
    [
      () => call('reopenShipment', { id }),
      () => call('submitShipment', { id }),
    ],
    [
      () => call('updateShipment', { id, customerId: null }),
      () => call('updateShipment', { id, customerId }),
    ],
  ]) {
    phone.disk.cached.add('thumbnail');
    await leave();
    await phone.pull();
    // As a reply would that was already on its way.
    phone.dispatch(
      received({
        shipments: Object.values(shipments),
        photos: Object.values(photos),
      }),
    );
    expect([phone.ids('shipments'), phone.ids('photos')]).toEqual([[], []]);
    await vi.waitFor(() => expect(phone.disk.cached.size).toBe(0));

    await comeBack();
    await phone.pull();
    expect([phone.ids('shipments'), phone.ids('photos')]).toEqual([
      [id],
      photoIds,
    ]);
  }
});

test('a device starts afresh when its viewer is tied, tied elsewhere or untied', async () => {
  const { org, call, openPhone, submitFor } = await setUp();
  const [acme, borg] = [await submitFor('Acme'), await submitFor('Borg')];
  const phone = await openPhone('viewer');

  for (const seen of [[acme], [borg], [acme, borg]]) {
    const customerId = seen.length === 1 ? seen[0].customerId : null;
    await phone.settle();
    phone.disk.cached.add('thumbnail');
    await call('updateUser', { id: org.viewer.id, customerId });
    await phone.pull();
    expect(phone.ids('shipments')).toEqual(seen.map(each => each.id).sort());
    expect(phone.ids('customers')).toEqual(
      seen.map(each => each.customerId).sort(),
    );
    await vi.waitFor(() => expect(phone.disk.cached.size).toBe(0));
  }

  // Any reply that tells of it will do, even if nothing can be loaded afterwards.
  await call('updateUser', { id: org.viewer.id, customerId: acme.customerId });
  await phone.dispatch(callBackend('getMe', {}));
  expect(phone.ids('shipments')).toEqual([]);
});

test('an app that is updated after customers and sites were made still gets them', async () => {
  const { call, openPhone, submitFor } = await setUp();
  const site = await call('createSite', {
    name: 'Oslo',
    timeZone: 'Europe/Oslo',
  });
  const { id, customerId } = await submitFor('Acme');
  const phone = await openPhone('operator');
  const { values } = phone.disk;
  await vi.waitFor(() => expect(values.get('records/cursor')).toMatch(/^"/));
  phone.stop();
  // What the earlier version stored, at the same cursor.
  for (const key of values.keys())
    if (/^records.(customers|sites|loadKey)/.test(key)) values.delete(key);
  const key = `records/shipments/${id}`;
  values.set(
    key,
    JSON.stringify({ ...JSON.parse(values.get(key)), customerId: undefined }),
  );

  await phone.restart();
  expect(phone.ids('shipments')).toEqual([id]);
  await phone.pull();
  expect(phone.store.getState().records).toMatchObject({
    customers: { [customerId]: { name: 'Acme' } },
    sites: { [site.id]: site },
    shipments: { [id]: { customerId } },
  });
});

test("edits to 600 drafts leave the home site's waiting work, and a colleague's half-done draft, on every device", async () => {
  const { org, call, openPhone } = await setUp();
  const [quiet, busy] = await Promise.all(
    ['Quiet', 'Busy'].map(name =>
      call('createSite', { name, timeZone: 'UTC' }),
    ),
  );
  const waiting = await org.draft({ siteId: quiet.id });
  const photo = await org.upload(await org.draft());
  await org.operator.call('updateMe', { homeSiteId: quiet.id });
  await call('updateMe', { homeSiteId: busy.id });
  const roles = ['operator', 'admin', 'viewer'];
  const earlier = await Promise.all(roles.map(openPhone));

  const rows = Array.from({ length: 600 }, (_, row) => `B-${row}`);
  await call('importShipments', {
    csv: ['Reference', ...rows].join('\n'),
  });
  await server.pool.query(
    `update shipments set site_id = $1, revision = revision + 1, updated_at = now() where org_id = $2 and reference like 'B-%'`,
    [busy.id, org.id],
  );
  await Promise.all(earlier.map(phone => phone.pull()));
  const fresh = await Promise.all(roles.map(openPhone));

  for (const phone of [...earlier, ...fresh]) {
    expect(phone.ids('shipments')).toContain(photo.shipmentId);
    expect(phone.ids('photos')).toEqual([photo.id]);
  }
  for (const phones of [earlier, fresh])
    expect(
      phones.map(phone => phone.ids('shipments').includes(waiting.id)),
    ).toEqual([true, false, false]);

  await call('updateMe', { homeSiteId: quiet.id });
  await fresh[1].pull();
  expect(fresh[1].ids('shipments')).toContain(waiting.id);
});
