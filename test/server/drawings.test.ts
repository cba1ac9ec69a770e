import { afterAll, expect, test } from 'vitest';

import {
  createOrganisation,
  plainPicture,
  refusalOf,
} from '../support/organisation';
import { outputsOf } from '../support/outputs';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { call } = org.operator;
const { historyOf, reportOf, zipOf } = outputsOf(server, org);

const drawing = '1000x750;A100,100 400,300;R380,280 520,400';

test('a drawing is in the history and the export, leaves the original alone, and is frozen by Submit', async () => {
  const shipment = await org.completeDraft();
  const { id, sha256 } = shipment.doors;
  expect(await call('setDrawing', { id, drawing })).toMatchObject({
    drawing,
    sha256,
  });
  expect((await historyOf(shipment))[0]).toMatchObject({
    action: 'drawing_changed',
    changes: [{ from: null, to: drawing }],
  });

  const zip = await zipOf(shipment);
  const name = `0001-${id.slice(0, 8)}`;
  const svg = `01-Container-doors/${name}-drawing.svg`;
  expect(zip.checked[svg]).toBe('OK');
  expect(zip.textOf(svg)).toContain(`<image href="${name}.jpg"`);
  expect(zip.textOf('history.csv')).toContain('1 arrow, 1 ring');

  await call('submitShipment', { id: shipment.id });
  expect((await refusalOf(call('clearDrawing', { id }))).code).toBe(
    'shipment_submitted',
  );
});

test('a drawing must have the shape of the photo as it is shown upright', async () => {
  const bytes = await plainPicture()
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { id } = await org.upload(await org.draft(), { bytes });
  expect(
    (await refusalOf(call('setDrawing', { id, drawing }))).detail,
  ).toContain('750x1000');
  await call('setDrawing', { id, drawing: '750x1000;L1,999' });
});

test('a retake drops only the drawing that it names, and the history keeps that', async () => {
  const shipment = await org.draft();
  const { id } = await org.upload(shipment);
  await call('setDrawing', { id, drawing });
  expect(await org.upload(shipment, { replaces: id })).toMatchObject({
    replaces: null,
    notReplaced: 'drawn',
  });
  expect(
    await org.upload(shipment, { replaces: id, dropsDrawing: drawing }),
  ).toMatchObject({ replaces: id, drawing: null });
  expect((await historyOf(shipment))[0].changes).toMatchObject([
    { from: drawing, to: null },
  ]);
});

test("a program that knows only the note neither erases a mark's type and count nor crosses them", async () => {
  const shipment = await org.draft();
  const { id, shipmentId, stepId } = await org.upload(shipment);
  await call('markDamage', { id, note: 'Top', type: 'wet', count: 6 });
  const { damage } = await call('markDamage', {
    id,
    note: 'Top layer',
    was: { note: 'Top' },
  });
  expect(damage).toEqual({ note: 'Top layer', type: 'wet', count: 6 });
  expect((await reportOf(shipment)).text).toContain('Damage: 6 wet. Top layer');

  const uncounted = await call('markDamage', { id, ...damage, count: null });
  expect(uncounted.damage).toEqual({ note: 'Top layer', type: 'wet' });
  expect((await historyOf(shipment))[0]).toMatchObject({
    action: 'damage_changed',
    changes: [{ label: 'Damage count', from: '6', to: null }],
  });
  await call('deletePhoto', {
    id,
    was: { shipmentId, stepId, damage: 'Top layer' },
  });
});

test('an unknown type and a count of none are refused', async () => {
  const { id } = await org.upload(await org.draft());
  const mark = { id, type: 'burnt' as never, count: 0 };
  expect((await refusalOf(call('markDamage', mark))).fields).toEqual({
    type: 'Type must be crushed, wet, torn, missing or other',
    count: 'Count must be a whole number from 1 to 99999',
  });
});
