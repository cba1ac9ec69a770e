import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { addMaster } from '../support/masters';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { call } = org.admin;

const kg = (amount: number) => ({ amount, unit: 'kg' });
const number = (settings = {}) => ({
  id: randomUUID(),
  kind: 'number',
  label: 'Weight',
  ...settings,
});
const tagOf = async ({ id }) => (await call('getPhoto', { id })).tags[0];

/** A draft, and a step with one number tag. */
async function weighing(settings = {}) {
  const item = number(settings);
  const step = await call('createStep', { name: 'Weighing', items: [item] });
  const shipment = await org.draft();
  const edits = edit => [{ tagItemId: item.id, ...edit }];
  return {
    item,
    step,
    shipment,
    change: changed =>
      call('updateStep', { id: step.id, items: [{ ...item, ...changed }] }),
    upload: edit =>
      org.upload(shipment, {
        stepId: step.id,
        tags: JSON.stringify(edits(edit)),
      }),
    tag: ({ id }, edit) => call('updateTags', { id, tags: edits(edit) }),
  };
}

test('a weight is stored as typed and as understood, and another unit is not taken for it', async () => {
  const { upload } = await weighing({ unit: 'kg', max: 100 });
  expect(await tagOf(await upload({ value: '28.310kg' }))).toMatchObject({
    value: '28.310kg',
    quantity: kg(28_310),
    valid: true,
  });
  const inPounds = await tagOf(await upload({ value: '2180 lb' }));
  expect([inPounds.valid, inPounds.quantity]).toEqual([false, undefined]);
});

test('the other meaning comes with an upload, and outlasts a retake and a move', async () => {
  const { upload, shipment, step } = await weighing({ unit: 'kg' });
  const meant = { value: '28.310', quantity: kg(28.31) };
  const old = await upload(meant);
  const { id } = await org.upload(shipment, {
    stepId: step.id,
    replaces: old.id,
  });
  await call('movePhoto', {
    id,
    shipmentId: (await org.draft()).id,
    stepId: org.stepId('Seal'),
  });
  expect(await tagOf({ id })).toMatchObject(meant);
});

test.each([
  { value: '28.310', quantity: kg(2831) },
  { value: '2180 lb', quantity: kg(2180) },
])('$value cannot be said to mean $quantity', async edit => {
  const { upload, tag } = await weighing({ unit: 'kg' });
  const reason = 'The value cannot mean this quantity';
  const photo = await upload(edit);
  expect(photo).toMatchObject({ tags: [], rejectedTags: [{ reason }] });
  expect((await refusalOf(tag(photo, edit))).detail).toBe(reason);
});

test('two meanings of one text cross, but a program may name the text alone', async () => {
  const { upload, tag } = await weighing({ unit: 'kg' });
  const photo = await upload({ value: '28.310' });
  const mine = { value: '28.310', quantity: kg(28.31) };
  const { conflicts } = await refusalOf(tag(photo, { ...mine, was: '' }));
  expect(conflicts).toMatchObject([{ stored: '28310 kg' }]);

  await tag(photo, { ...mine, was: conflicts[0].stored });
  expect(await tagOf(photo)).toMatchObject(mine);
  await tag(photo, { value: '29', was: '28.310' });
  expect((await tagOf(photo)).quantity).toEqual(kg(29));
});

test('a change of unit reinterprets nothing that is stored, sent back or still on a phone', async () => {
  const { upload, tag, change } = await weighing();
  const beforeUpgrade = await upload({ value: '28.310' });
  await server.pool.query(
    'update photo_tags set quantity = null where photo_id = $1',
    [beforeUpgrade.id],
  );
  await change({ unit: 'kg' });
  const inKilograms = await upload({ value: '2180 kg' });
  await change({ unit: 'lb' });

  await tag(beforeUpgrade, { value: '28.310' });
  await tag(inKilograms, { value: '2180 kg' });
  const late = await upload({ value: '900', quantity: kg(900) });
  const tags = await Promise.all([beforeUpgrade, inKilograms, late].map(tagOf));
  expect(tags.map(({ valid, quantity }) => [valid, quantity])).toEqual([
    [true, undefined],
    [true, kg(2180)],
    [true, kg(900)],
  ]);
});

test('a limit is a number, or a like tag of the same master, and outlasts that tag', async () => {
  const payload = await weighing({ unit: 'kg' });
  const max = { tagItemId: payload.item.id };
  const { id: masterId } = await call('createMaster', { name: 'Copy' });
  const refusal = async (settings, more = {}) =>
    (
      await refusalOf(
        call('createStep', {
          name: 'Cargo',
          items: [number(settings)],
          ...more,
        }),
      )
    ).detail;

  expect(await refusal({ min: 5, max: 4 })).toMatch('below the minimum');
  expect(await refusal({ max: '4' })).toMatch('must be a number');
  expect(await refusal({ doorWeight: 'tareKg' })).toMatch('needs the unit');
  expect(await refusal({ unit: '°C', max })).toMatch('can only be held');
  expect(await refusal({ unit: 'kg', max }, { masterId })).toMatch(
    'can only be held',
  );

  const cargo = await weighing({ unit: 'lb', min: 0, max });
  await call('deleteStep', { id: payload.step.id });
  expect((await cargo.change({ label: 'Cargo' })).items).toMatchObject([
    { label: 'Cargo', min: 0, max },
  ]);
});

test('each copy of a ready-made job holds the cargo to its own payload', async () => {
  for (const name of ['Dock 1', 'Dock 2']) {
    const { steps } = await addMaster(org, 'reefer', name);
    const [payload, cargo] = ['Payload', 'Cargo weight'].map(label =>
      steps.flatMap(step => step.items).find(item => item.label === label),
    );
    expect(cargo.max).toEqual({ tagItemId: payload.id });
  }
});
