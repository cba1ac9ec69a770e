import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { createDatabase } from '../../Server/src/db/database';
import { asServer } from '../../Server/src/db/principal';
import { scopeTo } from '../../Server/src/db/scope';
import { readEvidence } from '../../Server/src/features/evidence/queries';
import { addMaster } from '../support/masters';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);

test('a call that names no master means the first in use, and an archived one still takes a waiting shipment', async () => {
  const org = await createOrganisation(server);
  const { call } = org.admin;
  const stuffingId = org.steps[0].masterId;
  const inspection = await addMaster(org, 'inspection');
  expect(inspection.steps).toHaveLength(9);
  expect((await call('listSteps', {})).items).toEqual(org.steps);
  expect((await call('listSteps', { include: 'all' })).items).toHaveLength(14);
  expect((await org.draft()).masterId).toBe(stuffingId);

  await call('updateMaster', { id: stuffingId, archived: true });
  expect((await call('listSteps', {})).items).toEqual(inspection.steps);
  expect((await org.draft()).masterId).toBe(inspection.id);
  expect((await org.draft({ masterId: stuffingId })).masterId).toBe(stuffingId);
  await expect
    .poll(async () => (await call('listChanges', {})).masters, {
      timeout: 20_000,
    })
    .toContainEqual(
      expect.objectContaining({ id: stuffingId, archived: true }),
    );
});

test('masters in use differ in name, and number from 1 to 50', async () => {
  const org = await createOrganisation(server);
  const { call } = org.admin;
  const fields = { id: randomUUID(), name: 'Reefer' };
  const reefer = await call('createMaster', fields);
  expect(await call('createMaster', fields)).toEqual(reefer);
  expect(
    (await refusalOf(call('createMaster', { name: ' REEFER ' }))).fields,
  ).toEqual({
    name: 'Another master has this name',
  });

  const outcomes = await Promise.allSettled(
    [reefer.id, org.steps[0].masterId].map(id =>
      call('updateMaster', { id, archived: true }),
    ),
  );
  expect(outcomes.flatMap(({ reason }) => reason?.problem.code ?? [])).toEqual([
    'last_master',
  ]);

  await server.pool.query(
    `insert into masters select $1, gen_random_uuid(), n from generate_series(2, 50) n`,
    [org.id],
  );
  expect((await refusalOf(call('createMaster', { name: '51' }))).code).toBe(
    'limit_reached',
  );
});

test("Submit waits for a step's least number of photos", async () => {
  const org = await createOrganisation(server);
  const stepId = org.stepId('Loading');
  await org.admin.call('updateStep', {
    id: stepId,
    hint: 'Each row',
    minPhotos: 2,
  });
  expect(
    await org.admin.call('updateStep', { id: stepId, name: 'Rows' }),
  ).toMatchObject({
    hint: 'Each row',
    minPhotos: 2,
  });

  const { id } = await org.completeDraft();
  await org.upload({ id });
  const stray = await org.upload({ id }, { step: 'Paperwork' });
  expect(
    await refusalOf(org.operator.call('submitShipment', { id })),
  ).toMatchObject({
    detail: 'Some steps need more photos',
    missing: [],
    missingPhotos: [{ stepId, count: 1 }],
  });
  await org.operator.call('movePhoto', { id: stray.id, stepId });
  expect((await org.operator.call('submitShipment', { id })).status).toBe(
    'submitted',
  );
});

test("a photo that waited while a colleague changed the draft's master is kept, and Submit follows the new one", async () => {
  const org = await createOrganisation(server);
  const { id: masterId, steps } = await addMaster(org, 'unstuffing');
  const { id } = await org.draft();
  const change = to => org.admin.call('updateShipment', { id, masterId: to });
  expect((await refusalOf(change(randomUUID()))).status).toBe(404);
  expect(await change(masterId)).toMatchObject({ masterId });
  expect(await org.upload({ id }, { tags: { Packages: '12' } })).toMatchObject({
    stepId: org.stepId('Loading'),
    tags: [{ value: '12' }],
  });

  const { missing } = await refusalOf(
    org.operator.call('submitShipment', { id }),
  );
  expect(missing[0].stepId).toBe(steps[0].id);
});

test('a report reads only the masters that its shipment, photos and columns draw on', async () => {
  const org = await createOrganisation(server);
  const inspection = await addMaster(org, 'inspection');
  const unstuffing = await addMaster(org, 'unstuffing');
  const { id, masterId } = await org.draft();
  async function mastersRead(columns: string[] = []) {
    const db = scopeTo(createDatabase(server.pool), asServer(org.id));
    const { allSteps } = await readEvidence(db, id, columns);
    return new Set(allSteps.map(step => step.masterId));
  }

  expect(await mastersRead()).toEqual(new Set([masterId]));
  const [column] = inspection.steps.flatMap(step => step.items);
  expect(await mastersRead([column.id])).toEqual(
    new Set([masterId, inspection.id]),
  );

  const photo = await unstuffing.upload(await unstuffing.draft(), 'Unloading', {
    Packages: '36',
  });
  await org.operator.call('movePhoto', {
    id: photo.id,
    shipmentId: id,
    stepId: org.stepId('Loading'),
  });
  expect(await mastersRead()).toEqual(new Set([masterId, unstuffing.id]));
});
