import { randomUUID } from 'node:crypto';

import { camelCase } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { createDatabase } from '../../Server/src/db/database';
import { asServer, asVisitor } from '../../Server/src/db/principal';
import { scopeTo } from '../../Server/src/db/scope';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const [org, other] = [
  await createOrganisation(server),
  await createOrganisation(server),
];
const db = scopeTo(createDatabase(server.pool), asServer(org.id));

// Both have a shipment of one id, so only the scope can tell them apart.
const id = randomUUID();
await org.draft({ id, reference: 'Ours' });
await other.upload(await other.draft({ id, reference: 'Theirs' }));

const QUERIES = {
  'a bare select': db.selectFrom('shipments').select('reference'),
  'a loose "or"': db
    .selectFrom('shipments')
    .select('reference')
    .where(sql<boolean>`true or true`),
  'a join': db
    .selectFrom('shipments as a')
    .innerJoin('shipments as b', 'a.id', 'b.id')
    .select('b.reference'),
  'a left join': db
    .selectFrom('shipments')
    .leftJoin('photos', 'shipmentId', 'shipments.id')
    .select('reference')
    .where('photos.id', 'is', null),
  'two tables': db
    .selectFrom(['organisations', 'shipments'])
    .select('reference'),
  'a subquery': db.selectNoFrom(eb =>
    eb.selectFrom('shipments').select('reference').as('reference'),
  ),
  'a union': db
    .selectFrom('shipments')
    .select('reference')
    .union(eb => eb.selectFrom('shipments').select('reference')),
  'a common table': db
    .with('found', query => query.selectFrom('shipments').select('reference'))
    .selectFrom('found')
    .selectAll(),
  'a common table named as its source': db
    .with('shipments', query =>
      query.selectFrom('shipments').select('reference'),
    )
    .selectFrom('shipments')
    .selectAll(),
};

test.each(Object.entries(QUERIES))(
  '%s that forgets the organisation still sees only its own',
  async (_, query) => {
    expect(await query.execute()).toEqual([{ reference: 'Ours' }]);
  },
);

test('tables that belong to no organisation cannot be read', async () => {
  await expect(
    db
      .selectFrom('accounts' as never)
      .selectAll()
      .execute(),
  ).rejects.toThrow('org_id');
});

test("a link's visitor reaches only its shipment, and can change nothing", async () => {
  const third = await createOrganisation(server);
  const shown = await third.upload(await third.draft({ id }), {
    tags: { Packages: '1' },
  });
  await third.upload(await third.draft(), {
    by: third.admin,
    tags: { Packages: '2' },
  });
  const visitor = scopeTo(
    createDatabase(server.pool),
    asVisitor({ ...shown, customerId: null }),
  );
  const read = (table, ...columns) =>
    visitor.selectFrom(table).select(columns).execute();

  expect(await read('shipments', 'id')).toEqual([{ id: shown.shipmentId }]);
  expect(await read('photos', 'id')).toEqual([{ id: shown.id }]);
  expect(await read('photoTags', 'value')).toEqual([{ value: '1' }]);
  expect(await read('members as m', 'id', 'm.email as address')).toEqual([
    { id: third.operator.id, address: '' },
  ]);
  expect((await refusalOf(read('history', 'id'))).status).toBe(404);
  await expect(
    visitor.selectFrom('members').selectAll().execute(),
  ).rejects.toThrow('masks');
  await expect(visitor.deleteFrom('photos').execute()).rejects.toThrow(
    'cannot write',
  );
});

test("a link's visitor reaches nothing that only other shipments name, no report and none of the organisation's own tables", async () => {
  const own = await createOrganisation(server);
  const { call } = own.admin;
  await own.draft({ id });
  const { id: templateId } = await call('createTemplate', {
    name: 'Claim',
    header: '',
    columns: [own.itemId('Packages')],
    photosPerRow: 2,
  });
  await call('generateReport', { shipmentId: id, templateId });

  const name = 'Rival';
  const { id: masterId } = await call('createMaster', { name });
  const step = await call('createStep', {
    masterId,
    name,
    items: [{ kind: 'text', label: name }],
  });
  const rival = await own.draft({
    masterId,
    customerId: (await call('createCustomer', { name })).id,
    siteId: (await call('createSite', { name, timeZone: 'UTC' })).id,
  });
  await own.upload(rival, { stepId: step.id, ocrText: name });
  await call('submitShipment', { id: rival.id });

  const visitor = scopeTo(
    createDatabase(server.pool),
    asVisitor({ orgId: own.id, shipmentId: id, customerId: null }),
  );
  const { rows } = await server.pool.query(
    `select table_name as name from information_schema.columns where table_schema = 'public' and column_name = 'org_id'`,
  );
  const counts = {};
  for (const table of rows.map(row => camelCase(row.name)))
    await visitor
      .selectFrom(table)
      .select('orgId')
      .execute()
      .then(
        found => (counts[table] = found.length),
        error => expect(error.problem?.status, `${table}: ${error}`).toBe(404),
      );
  expect(counts).toEqual({
    shipments: 1,
    members: 1,
    masters: 1,
    steps: own.steps.length,
    tagItems: own.steps.flatMap(({ items }) => items).length,
    customerChanges: 0,
    customers: 0,
    logos: 0,
    mentions: 0,
    photos: 0,
    photoTags: 0,
    photoTexts: 0,
    reportRuns: 0,
    reportTemplates: 0,
    sites: 0,
    stepSnapshots: 0,
  });
});

test('careless writes, also in a transaction, leave other organisations alone', async () => {
  await db.transaction().execute(async trx => {
    await trx.updateTable('shipments').set({ sealNo: 'SL0000' }).execute();
    await trx.deleteFrom('photos').execute();
  });
  expect(await other.admin.call('getShipment', { id })).toMatchObject({
    sealNo: null,
  });
  expect((await other.admin.call('listPhotos', {})).items).toHaveLength(1);
  await expect(
    db
      .insertInto('masters')
      .values({ orgId: other.id, id, name: 'Planted' })
      .execute(),
  ).rejects.toThrow('org_id');
});
