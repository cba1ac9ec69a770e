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
const bytes = await plainPicture(64, 48, 'red').jpeg().toBuffer();

const addSeal = (shipment, seal) =>
  org.upload(shipment, { step: 'Seal', tags: { 'Seal number': seal } });
const retake = ({ id, shipmentId, stepId }, fields = {}) =>
  org.upload({ id: shipmentId }, { replaces: id, stepId, bytes, ...fields });
const idsOf = photos => photos.map(({ id }) => id);

test('a retake is one entry of the history, which names the old photo, and that one is gone', async () => {
  const shipment = await org.completeDraft();
  const { id, seal: old } = shipment;
  const report = await reportOf(shipment);
  const before = await historyOf(shipment);
  const photo = await retake(old);

  expect(await historyOf(shipment)).toMatchObject([
    {
      action: 'photo_retaken',
      photoId: photo.id,
      sha256: photo.sha256,
      replaced: { id: old.id, sha256: old.sha256 },
      changes: [],
    },
    ...before,
  ]);
  const table = (await zipOf(shipment)).textOf('history.csv');
  expect(table).toContain(`Photo id,${old.id},${photo.id}`);
  expect(table).toContain(`SHA-256,${old.sha256},${photo.sha256}`);
  expect((await call('getReport', { id: report.id })).lostPhoto).toBe(true);
  await expect.poll(() => server.storedFiles(old.id)).toEqual([]);
  expect(
    await call('submitShipment', { id, photoIds: [old.id] }),
  ).toMatchObject({ status: 'submitted', sealNo: 'SL1234' });
});

test('the report, the link, the ZIP and the seal go by the old place, and the list of photos by the new time', async () => {
  const shipment = await org.draft();
  const shipmentId = shipment.id;
  const first = await addSeal(shipment, 'SL1111');
  const old = await addSeal(shipment, 'SL2222');
  const last = await addSeal(shipment, 'SL3333');
  const takenAt = new Date().toISOString();
  const photo = await retake(old, { takenAt });

  expect(photo.takenAt).toBe(takenAt);
  expect(idsOf((await call('listPhotos', { shipmentId })).items)).toEqual(
    idsOf([photo, last, first]),
  );
  const { token } = await call('createLink', { shipmentId });
  expect(idsOf((await call('getShared', { token })).photos)).toEqual(
    idsOf([first, photo, last]),
  );
  expect((await reportOf(shipment)).text).toMatch(/SL2222.*SL3333/);
  expect((await zipOf(shipment)).textOf('SHA256SUMS')).toContain(
    `/0002-${photo.id.slice(0, 8)}`,
  );
  const { changed } = await call('deletePhoto', { id: first.id });
  expect(changed.shipments).toMatchObject([{ sealNo: 'SL2222' }]);
});

test('a tag that comes with a retake corrects the inherited one, and the seal follows', async () => {
  const old = await addSeal(await org.draft(), 'SL1111');
  expect(
    await retake(old, { tags: { 'Seal number': 'SL7111' } }),
  ).toMatchObject({
    tags: [{ value: 'SL7111' }],
    changed: { shipments: [{ sealNo: 'SL7111', taggedNumbers: ['SL7111'] }] },
  });
});

test('of two retakes at once, one swaps and the other is added', async () => {
  const old = await addSeal(await org.draft(), 'SL1111');
  const both = await Promise.all([retake(old), retake(old)]);
  expect(both.map(each => [each.tags.length, each.notReplaced]).sort()).toEqual(
    [
      [0, 'gone'],
      [1, null],
    ],
  );
  expect((await call('getShipment', { id: old.shipmentId })).photoCount).toBe(
    2,
  );
});

test('a full shipment takes a retake, unless it would be one photo more', async () => {
  const old = await org.upload(await org.draft());
  await server.pool.query(
    'update shipments set photo_count = 2000 where id = $1',
    [old.shipmentId],
  );
  const beside = retake(old, { stepId: org.stepId('Seal') });
  expect((await refusalOf(beside)).code).toBe('limit_reached');
  expect((await retake(old)).replaces).toBe(old.id);
});

test("another organisation's photo counts as gone, and stays", async () => {
  const other = await createOrganisation(server);
  const { id } = await other.upload(await other.draft());
  const photo = await org.upload(await org.draft(), { replaces: id });
  expect(photo.notReplaced).toBe('gone');
  expect(await other.viewer.call('getPhoto', { id })).toMatchObject({ id });
});

test('a stored pair of seals that differ in a dash survives tagging, a move to another step and a retake', async () => {
  const shipment = await org.draft();
  await addSeal(shipment, 'ED-1002');
  const { id } = await addSeal(shipment, 'SL1111');
  await server.pool.query(
    "update photo_tags set value = 'ED1002', search_key = 'ED1002' where photo_id = $1",
    [id],
  );
  const moved = await call('movePhoto', { id, stepId: org.stepId('Loading') });
  await org.tag(moved, { Packages: '4', 'Seal number': 'ED1002' });
  expect((await retake(moved)).tags).toMatchObject([
    { value: '4' },
    { value: 'ED1002' },
  ]);
});
