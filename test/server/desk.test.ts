import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import {
  inOrder,
  isAtStage,
  isFlagged,
  LIMITS,
  type Shipment,
  SHIPMENT_SORTS,
  SHIPMENT_STATUSES,
  STAGES,
} from '@stowshot/data';

import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { call } = org.admin;

const customers = [];
for (const name of ['zeta', 'Dock 10', 'Unused', 'dock 9'])
  customers.push(await call('createCustomer', { name }));
const site = await call('createSite', { name: 'North', timeZone: 'UTC' });
const master = await call('createMaster', { name: 'A gate check' });
const names = new Map(
  [...customers, site, ...(await call('listMasters', {})).items].map(
    ({ id, name }) => [id, name],
  ),
);

const REFERENCES = ['JOB 10', 'job 9', 'Job 009', 'Ärger', '7', 'JOB 9 b'];
for (const n of range(14)) {
  const nth = (values: unknown[]) => values[n % values.length];
  const draft = await org.draft({
    reference: nth(REFERENCES),
    containerNo: nth(['CSQU3054383', null, 'CSQU3054300']),
    bookingNo: nth([null, 'HAM100', 'HAM20', null, '00123']),
    sealNo: nth(['SL-999', 'SL100', null, null]),
    customerId: nth([customers[0].id, customers[1].id, null, customers[3].id]),
    siteId: nth([site.id, site.id, null]),
    masterId: nth([undefined, undefined, undefined, master.id]),
    dueAt: nth([null, '2020-01-01T10:00:00Z', '2999-01-01T10:00:00+02:00']),
  });
  if (n % 4 !== 0) continue;
  const { id } = await org.upload(draft);
  if (n % 8 === 0) await call('markDamage', { id, note: 'Torn' });
}
await call('submitShipment', await org.completeDraft());
await call(
  'closeShipment',
  await call('submitShipment', await org.completeDraft()),
);
const { items: all } = await call('listShipments', {});

async function pagedIds(input: object) {
  const ids = [];
  let cursor;
  do {
    const page = await call('listShipments', { ...input, limit: 3, cursor });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

const idsOf = (shipments: Shipment[]) => shipments.map(({ id }) => id);

test.each(SHIPMENT_SORTS)(
  'sorted by %s, the pages hold each shipment once, in the order that a device gives them',
  async sort => {
    for (const order of ['asc', 'desc'] as const) {
      const sorted = inOrder(all, { sort, order }, id => names.get(id));
      expect(await pagedIds({ sort, order })).toEqual(idsOf(sorted));
      expect(
        await pagedIds({ sort, order, q: 'job', siteId: site.id }),
      ).toEqual(
        idsOf(
          sorted.filter(each => /job/i.test(each.reference) && each.siteId),
        ),
      );
    }
  },
);

test('job 9 comes before job 10, and shipments without a value come last either way', async () => {
  const listed = async (input: object) =>
    (await call('listShipments', input)).items;
  const references = (await listed({ sort: 'reference', q: 'job' })).map(
    ({ reference }) => reference.toLowerCase().replace('009', '9'),
  );
  expect([...new Set(references)]).toEqual(['job 9', 'job 9 b', 'job 10']);

  const byCustomer = await listed({ sort: 'customer', order: 'desc' });
  expect([
    ...new Set(byCustomer.map(each => names.get(each.customerId))),
  ]).toEqual(['zeta', 'Dock 10', 'dock 9', undefined]);
});

test('a cursor is refused by a list in another order', async () => {
  const { nextCursor: cursor } = await call('listShipments', {
    sort: 'reference',
    limit: 1,
  });
  for (const order of [
    {},
    { sort: 'photoCount' },
    { sort: 'reference', order: 'desc' },
  ]) {
    expect(
      await refusalOf(call('listShipments', { ...order, cursor })),
    ).toMatchObject({
      fields: { cursor: 'This cursor did not come from this list' },
    });
  }
});

test('each chip counts what it lists, at one site or at all', async () => {
  const now = new Date().toISOString();
  const chips = [
    ...SHIPMENT_STATUSES.map(status => [
      status,
      { status },
      each => each.status === status,
    ]),
    ...STAGES.map(stage => [
      stage,
      { stage },
      each => isAtStage(each, stage, now),
    ]),
    ['flagged', { flagged: 'true' }, isFlagged],
  ];
  expect(await call('countShipments', {})).toEqual({
    draft: 14,
    submitted: 1,
    closed: 1,
    late: 5,
    notStarted: 10,
    started: 4,
    flagged: 2,
  });
  const counts = await call('countShipments', { siteId: site.id });
  const flagged = await call('countShipments', { flagged: 'true' });
  for (const [name, filter, passes] of chips) {
    expect(flagged[name]).toBe(all.filter(isFlagged).filter(passes).length);
    const expected = idsOf(all.filter(each => each.siteId && passes(each)));
    expect(await pagedIds({ ...filter, siteId: site.id })).toEqual(expected);
    expect(counts[name]).toBe(expected.length);
  }
});

test('counting stops at its limit', async () => {
  const { admin } = await createOrganisation(server);
  const rows = range(LIMITS.counted + 5).map(n => `R${n},HAM${1000 + n}`);
  await admin.call('importShipments', {
    csv: ['Reference,Booking', ...rows].join('\n'),
  });
  expect(await admin.call('countShipments', {})).toMatchObject({
    draft: LIMITS.counted,
    started: 0,
  });
});
