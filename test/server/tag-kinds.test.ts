import { afterAll, expect, test } from 'vitest';

import { apiClient } from '../../dev/api-client';
import { createOrganisation, refusalOf } from '../support/organisation';
import { outputsOf } from '../support/outputs';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { call } = org.admin;
const { historyOf, reportOf, zipOf } = outputsOf(server, org);

const FLOOR = { kind: 'choice', label: 'Floor', options: ['Dry', 'Very wet'] };

/** A draft whose job has one step, with this one tag. */
async function jobWith(fields) {
  const { id: masterId } = await call('createMaster', {
    name: crypto.randomUUID(),
  });
  const step = await call('createStep', {
    masterId,
    name: 'Rear',
    items: [fields],
  });
  const [{ id, kind, label }] = step.items;
  const shipment = await org.draft({ masterId });
  return {
    item: { id, kind, label },
    shipment,
    save: (changes, was?) =>
      call('updateStep', {
        id: step.id,
        items: [{ id, kind, label, ...changes }],
        was,
      }),
    upload: (value, more = {}) =>
      org.upload(shipment, {
        stepId: step.id,
        tags: JSON.stringify(value ? [{ tagItemId: id, value }] : []),
        ...more,
      }),
    tag: (photo, value, more = {}) =>
      call('updateTags', {
        id: photo.id,
        tags: [{ tagItemId: id, value, ...more }],
      }),
  };
}

const found = async q =>
  (await call('listShipments', { q })).items.map(({ id }) => id);

async function linkTo({ id: shipmentId }) {
  const { token } = await call('createLink', { shipmentId });
  return apiClient(server.url)('getShared', { token });
}

test('a setting stays when it is left out, and goes with its kind', async () => {
  const { save } = await jobWith(FLOOR);
  expect((await save({ label: 'Deck' })).items).toMatchObject([
    { ...FLOOR, label: 'Deck' },
  ]);
  const { items } = await save({ ...FLOOR, kind: 'text' });
  expect(items[0]).not.toHaveProperty('options');
});

test.each([
  [undefined, 'A choice needs at least one option'],
  [[], 'A choice needs at least one option'],
  ['Dry', 'Options must be a list'],
  [['Dry', ' '], 'An option is required'],
  [['Very wet', 'VERYWET'], '“VERYWET” is listed twice'],
])('options %j are refused', async (options, detail) => {
  const refusal = await refusalOf(
    call('createStep', { name: 'Odd', items: [{ ...FLOOR, options }] }),
  );
  expect(refusal).toMatchObject({ code: 'invalid', detail });
  expect((await call('listSteps', {})).items).toEqual(org.steps);
});

test('an admin does not replace options that a colleague has just changed', async () => {
  const { item, save } = await jobWith(FLOOR);
  const was = { items: [{ ...item, ...FLOOR }] };
  await save({ options: ['Dry', 'Oily'] }, was);
  const { conflicts } = await refusalOf(save({ options: ['Dry'] }, was));
  expect(conflicts).toMatchObject([
    { field: 'items', stored: expect.stringContaining('Oily') },
  ]);
});

test('a choice is answered in any case or spacing, and anything else is saved as invalid', async () => {
  const { upload } = await jobWith(FLOOR);
  expect((await upload(' very  WET')).tags).toMatchObject([
    { value: 'Very wet', valid: true },
  ]);
  expect((await upload('Damp')).tags).toMatchObject([
    { value: 'Damp', valid: false },
  ]);
});

test('options that differ only in a sign are not taken for each other', async () => {
  const { item, shipment, upload } = await jobWith({
    ...FLOOR,
    options: ['A+', 'A-'],
  });
  const expected = [{ tagItemId: item.id, value: 'a+' }];
  await call('updateShipment', { id: shipment.id, expected });
  await upload('A+');
  expect((await upload('A-')).changed.shipments).toMatchObject([
    { mismatchCount: 1 },
  ]);
});

test('an answer outlives its option, and a submitted shipment keeps its options', async () => {
  const { shipment, save, upload, tag } = await jobWith(FLOOR);
  const kept = [{ value: 'Very wet', valid: true }];
  const photo = await upload('Very wet');
  await save({ options: ['Dry', 'Soaked'], required: true });

  expect((await tag(photo, 'Very wet')).tags).toMatchObject(kept);
  expect((await upload('', { replaces: photo.id })).tags).toMatchObject(kept);
  const late = await upload('Very wet');
  expect(late.tags).toMatchObject([{ valid: false }]);
  expect((await tag(late, 'Very wet', { offered: true })).tags).toMatchObject(
    kept,
  );
  const { stepSnapshotId } = await call('submitShipment', { id: shipment.id });
  await save({ options: ['Dry'] });
  const { steps } = await call('getStepSnapshot', { id: stepSnapshotId });
  expect(steps[0].items[0].options).toEqual(['Dry', 'Soaked']);
});

test('a plate names and finds a shipment without a container, until it is corrected', async () => {
  const { shipment, upload, tag } = await jobWith({
    kind: 'plate',
    label: 'Trailer',
  });
  const photo = await upload('töl-ab 1234');

  expect(await found('tölab-12')).toEqual([shipment.id]);
  expect((await linkTo(shipment)).numbers).toMatchObject([
    { label: 'Plate', values: [{ text: 'TÖL-AB 1234' }] },
  ]);
  expect((await reportOf(shipment)).pages[0].text).toMatch(
    /Plate\s+TÖL-AB 1234/i,
  );

  await tag(photo, '京A·5678挂');
  expect(await found('tölab')).toEqual([]);
  expect(await found('京a 5678')).toEqual([shipment.id]);

  await call('updateShipment', { id: shipment.id, containerNo: 'CSQU3054383' });
  expect((await linkTo(shipment)).numbers).toMatchObject([
    { kind: 'container' },
  ]);
  expect(await found('京a5678')).toEqual([shipment.id]);
});

test('an expected plate finds a waiting draft, but is not shown to a customer as seen', async () => {
  const { item, shipment } = await jobWith({ kind: 'plate', label: 'Trailer' });
  const expected = [{ tagItemId: item.id, value: 'wgm 4821k' }];
  const { id } = await org.draft({ masterId: shipment.masterId, expected });
  await call('updateShipment', { id, reference: 'R2' });
  expect(await found('WGM-4821')).toEqual([id]);
  expect((await linkTo({ id })).numbers).toEqual([]);

  await call('updateShipment', { id, expected: [] });
  expect(await found('WGM-4821')).toEqual([]);
});

test('a value reads the same in History, on a link, in a report and in the export', async () => {
  const { item, shipment, upload, tag } = await jobWith({
    kind: 'number',
    label: 'Weight',
    unit: 'kg',
  });
  await upload('28.310');
  await tag(await upload('28.310'), '28.310', {
    quantity: { amount: 28.31, unit: 'kg' },
  });

  const changes = (await historyOf(shipment)).flatMap(entry => entry.changes);
  expect(changes).toContainEqual(
    expect.objectContaining({ from: '28310 kg', to: '28.31 kg' }),
  );
  const { summary } = await linkTo(shipment);
  expect(summary.steps[0].questions[0].answers).toMatchObject([
    { shown: { text: '28310 kg' } },
    { shown: { text: '28.31 kg' } },
  ]);
  const both = /28310 kg.*28\.31 kg/s;
  expect((await reportOf(shipment, item.id)).pages[0].text).toMatch(both);
  expect((await zipOf(shipment)).textOf('tags.csv')).toMatch(both);
});
