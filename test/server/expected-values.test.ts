import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { apiClient } from '../../dev/api-client';
import { createOrganisation, refusalOf } from '../support/organisation';
import { outputsOf } from '../support/outputs';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { call } = org.admin;
const { reportOf, zipOf } = outputsOf(server, org);

/** A job whose cargo weight is held to the payload, which another step records. */
async function reeferJob() {
  const { id: masterId } = await call('createMaster', { name: randomUUID() });
  const door = await call('createStep', {
    masterId,
    name: 'Door',
    items: [{ kind: 'number', label: 'Payload', unit: 'kg' }],
  });
  const payload = door.items[0].id;
  const load = await call('createStep', {
    masterId,
    name: 'Load',
    items: [
      {
        kind: 'number',
        label: 'Weight',
        unit: 'kg',
        max: { tagItemId: payload },
      },
      { kind: 'number', label: 'Set point', unit: '°C' },
      { kind: 'text', label: 'Goods' },
      { kind: 'title', label: 'Notes' },
    ],
  });
  const [weight, setPoint, goods, title] = load.items.map(({ id }) => id);
  return {
    ...{ load, payload, weight, setPoint, goods, title },
    draft: (values = {}) => org.draft({ masterId, expected: listOf(values) }),
    record: (shipment, tagItemId, value) =>
      org.upload(shipment, {
        stepId: (tagItemId === payload ? door : load).id,
        tags: JSON.stringify([{ tagItemId, value }]),
      }),
  };
}

const listOf = values =>
  Object.entries(values).map(([tagItemId, value]) => ({ tagItemId, value }));

/** The count, and the photos that the Exceptions filter finds. */
async function mismatchesIn({ id }) {
  const { mismatchCount } = await call('getShipment', { id });
  const { items } = await call('listPhotos', {
    shipmentId: id,
    flagged: 'true',
  });
  return [mismatchCount, ...items.map(photo => photo.id)];
}

test('a reefer at +18 for -18 is an exception everywhere, and editing it away stays on record', async () => {
  const { draft, record, setPoint, goods, weight } = await reeferJob();
  const shipment = await draft({
    [setPoint]: '-18',
    [goods]: 'Crème brûlée',
    [weight]: '100',
  });
  const { id } = shipment;
  const cold = await record(shipment, setPoint, '-18.0 °C');
  await record(shipment, goods, 'CREME-BRULEE');
  expect(await mismatchesIn(shipment)).toEqual([0]);

  const warm = await record(shipment, setPoint, '18');
  expect(await mismatchesIn(shipment)).toEqual([1, warm.id]);
  expect(
    (await call('listShipments', { flagged: 'true' })).items,
  ).toMatchObject([{ id }]);
  const sentence = 'Expected -18 °C, found +18 °C';
  const { pages } = await reportOf(shipment);
  const { token } = await call('createLink', { shipmentId: id });
  const { summary } = await apiClient(server.url)('getShared', { token });
  for (const text of [
    pages[0].text.replaceAll('\n', ' '),
    JSON.stringify(summary),
  ]) {
    expect(text).toContain(`Set point. ${sentence}`);
    expect(text).toContain('1 of 3 expected values matched.');
    expect(text).toContain('Expected, but not recorded: Weight.');
  }
  expect((await zipOf(shipment)).textOf('tags.csv')).toContain(sentence);

  const expecting = value =>
    call('updateShipment', { id, expected: listOf({ [setPoint]: value }) });
  expect(await expecting('-18.0')).toMatchObject({
    mismatchCount: 1,
    corrections: [],
  });
  expect((await expecting('+18')).corrections).toMatchObject([
    { tag: { label: 'Set point' }, from: '-18.0', to: '+18' },
  ]);
  expect(await mismatchesIn(shipment)).toEqual([1, cold.id]);
  const { items } = await call('listHistory', { id });
  expect(items[0].changes).toMatchObject([
    { title: 'Expected', label: 'Set point', from: '-18.0', to: '+18' },
  ]);
});

test('an overweight load follows its payload as that arrives, changes, moves and goes', async () => {
  const { draft, record, payload, weight } = await reeferJob();
  const [shipment, other] = [await draft(), await draft()];
  const cargo = await record(shipment, weight, '29.000');
  expect(await mismatchesIn(shipment)).toEqual([0]);
  const { id } = await record(shipment, payload, '28,310');
  expect(await mismatchesIn(shipment)).toEqual([1, cargo.id]);

  await call('updateTags', { id, tags: listOf({ [payload]: '29000 kg' }) });
  expect(await mismatchesIn(shipment)).toEqual([0]);
  await call('updateTags', { id, tags: listOf({ [payload]: '28999' }) });
  expect(await mismatchesIn(shipment)).toEqual([1, cargo.id]);

  await call('movePhoto', { id, shipmentId: other.id });
  expect(await mismatchesIn(shipment)).toEqual([0]);
  await call('movePhoto', { id: cargo.id, shipmentId: other.id });
  expect(await mismatchesIn(other)).toEqual([1, cargo.id]);
  await call('deletePhoto', { id });
  expect(await mismatchesIn(other)).toEqual([0]);
});

test('a draft follows a changed limit, and a submitted shipment keeps its own until it is reopened', async () => {
  const { draft, record, load, setPoint } = await reeferJob();
  const limit = max =>
    call('updateStep', {
      id: load.id,
      items: load.items.map(item =>
        item.id === setPoint ? { ...item, max } : item,
      ),
    });
  const [open, submitted] = [await draft(), await draft()];
  const photo = await record(open, setPoint, '-10');
  await record(submitted, setPoint, '-10');
  await call('submitShipment', { id: submitted.id });

  await limit(-15);
  await expect.poll(() => mismatchesIn(open)).toEqual([1, photo.id]);
  await record(submitted, setPoint, '-9');
  expect(await mismatchesIn(submitted)).toEqual([0]);
  expect(await call('reopenShipment', { id: submitted.id })).toMatchObject({
    mismatchCount: 2,
  });
  await call('submitShipment', { id: submitted.id });

  await limit(null);
  await expect.poll(() => mismatchesIn(open)).toEqual([0]);
  expect(await mismatchesIn(submitted)).toHaveLength(3);
});

test('an expected value must suit a tag of the job, and goes with the job', async () => {
  const { draft, weight, title, goods } = await reeferJob();
  const refused = async values => (await refusalOf(draft(values))).detail;
  expect(await refused({ [weight]: 'heavy' })).toMatch(
    /^The expected value of “Weight” is not valid. Enter a number/,
  );
  expect(await refused({ [title]: 'x' })).toMatch('A title takes no value');
  expect(await refused({ [org.itemId('Seal number')]: 'SL1234' })).toMatch(
    'this kind of job does not have',
  );
  expect(await refused({ [goods]: 'x'.repeat(501) })).toMatch('at most 500');

  const { id } = await draft({ [weight]: ' 2180 kg ', [goods]: '' });
  const edited = async edit =>
    (await call('updateShipment', { id, ...edit })).expected;
  expect(await edited({ reference: 'R2' })).toEqual(
    listOf({ [weight]: '2180 kg' }),
  );
  expect(await edited({ masterId: org.steps[0].masterId })).toEqual([]);
});

test('an expected number keeps its meaning when the unit of its tag changes', async () => {
  const { draft, record, load, setPoint } = await reeferJob();
  const [early, late] = [await draft({ [setPoint]: '-20' }), await draft()];
  await record(late, setPoint, '-20');
  await call('updateStep', {
    id: load.id,
    items: load.items.map(item =>
      item.id === setPoint ? { ...item, unit: '°F' } : item,
    ),
  });

  await call('updateShipment', { id: early.id, expected: early.expected });
  await record(early, setPoint, '-4');
  const colder = await record(early, setPoint, '-20');
  expect(await mismatchesIn(early)).toEqual([1, colder.id]);

  const expected = listOf({ [setPoint]: '-4' });
  await call('updateShipment', { id: late.id, expected });
  expect(await mismatchesIn(late)).toEqual([0]);
});

test('a verdict owns up to an expected value whose tag was deleted, and the export keeps 28.310 kg from becoming 28.31', async () => {
  const { draft, record, load, payload, goods } = await reeferJob();
  const shipment = await draft({ [goods]: 'Fish' });
  await record(shipment, payload, '28.310');
  await call('updateStep', { id: load.id, items: [] });
  await call('submitShipment', { id: shipment.id });

  const { token } = await call('createLink', { shipmentId: shipment.id });
  const { summary } = await apiClient(server.url)('getShared', { token });
  expect
    .soft(summary.verdict.reservations)
    .toContain(
      'Expected, but not recorded: 1 value whose tag has been deleted.',
    );
  expect((await zipOf(shipment)).textOf('tags.csv')).toContain("'28.310");
});
