import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);

test('an admin adds a step, edits its items and moves it to the front', async () => {
  const { admin, steps } = await createOrganisation(server);
  const fields = {
    id: randomUUID(),
    name: 'Gate',
    items: [
      { kind: 'title', label: 'Door side', required: true },
      { kind: 'text', label: 'Driver' },
    ],
  };
  const step = await admin.call('createStep', fields);
  expect(step).toMatchObject({
    order: 5,
    items: [{ required: false }, { order: 1 }],
  });
  expect(await admin.call('createStep', fields)).toEqual(step);

  const [title, driver] = step.items;
  const items = [
    { ...driver, kind: 'qr' },
    { kind: 'number', label: 'Lane' },
  ];
  expect(await admin.call('updateStep', { id: step.id, items })).toMatchObject({
    name: 'Gate',
    items: [{ id: driver.id, kind: 'qr', order: 0 }, { label: 'Lane' }],
    archivedItems: [title],
  });
  const borrowing = admin.call('updateStep', {
    id: step.id,
    items: steps[0].items,
  });
  expect((await refusalOf(borrowing)).code).toBe('id_taken');

  const stepIds = [step, ...steps].map(({ id }) => id);
  expect(
    (await refusalOf(admin.call('orderSteps', { stepIds: stepIds.slice(1) })))
      .status,
  ).toBe(422);
  const ordered = await admin.call('orderSteps', { stepIds });
  expect(ordered.items.map(({ id }) => id)).toEqual(stepIds);
  expect(await admin.call('listSteps', {})).toEqual(ordered);
});

test('an item that holds values cannot change its kind', async () => {
  const org = await createOrganisation(server);
  await org.completeDraft();
  const change = org.admin.call('updateStep', {
    id: org.stepId('Seal'),
    items: [{ id: org.itemId('Seal number'), kind: 'text', label: 'Seal' }],
  });
  expect(await refusalOf(change)).toMatchObject({
    code: 'item_in_use',
    detail: expect.stringMatching(/^“Seal number” holds values/),
  });
});

test('a deleted step or item still takes what a phone had waiting, and is no longer required', async () => {
  const org = await createOrganisation(server);
  const id = org.stepId('Seal');
  await org.admin.call('deleteStep', { id });
  await org.admin.call('updateStep', {
    id: org.stepId('Container doors'),
    items: [],
  });

  const { doors, seal } = await org.completeDraft();
  expect([...doors.tags, ...seal.tags]).toHaveLength(2);
  expect((await org.viewer.call('listSteps', {})).items).toHaveLength(4);
  expect(
    (await org.viewer.call('listSteps', { include: 'archived' })).items,
  ).toHaveLength(5);
  expect(
    (await refusalOf(org.admin.call('createStep', { id, name: 'Seal' }))).code,
  ).toBe('already_deleted');

  const { shipmentId } = await org.upload(await org.draft());
  expect(
    (await org.operator.call('submitShipment', { id: shipmentId })).status,
  ).toBe('submitted');
});

test('a master has at most 100 steps', async () => {
  const { admin, id, steps } = await createOrganisation(server);
  await server.pool.query(
    `insert into steps (org_id, id, master_id, name, position)
     select $1, gen_random_uuid(), $2, 'Step', n from generate_series(5, 98) n`,
    [id, steps[0].masterId],
  );
  await admin.call('createStep', { name: 'Hundredth' });
  expect(
    (await refusalOf(admin.call('createStep', { name: 'One more' }))).code,
  ).toBe('limit_reached');
});
