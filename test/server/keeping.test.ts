import { sum } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { describeDeed } from '@stowshot/data';
import { startServer } from '@stowshot/server';

import { send } from '../support/http';
import { COPY_JOBS, finishJobs } from '../support/keeping';
import {
  createOrganisation,
  plainPicture,
  refusalOf,
} from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const { pool } = server;
const org = await createOrganisation(server);
const { admin } = org;

const keepFor = (keepYears: number | null, by = admin) =>
  by.call('updateOrganisation', { keepYears });
const letDaysPass = (days: number) =>
  pool.query(
    `update keeping_choices set chosen_at = chosen_at - make_interval(days => $1)`,
    [days],
  );
async function runJob(name: string, ...following: string[]) {
  await pool.query('select graphile_worker.add_job($1)', [name]);
  await finishJobs(server, name, ...following);
}
const expire = () => runJob('orderExpiry', 'expireShipments');
const references = async () =>
  (await admin.call('listShipments', { limit: 200 })).items
    .map(each => each.reference)
    .sort();

async function closedAgo(age: string) {
  const { id } = await org.operator.call(
    'submitShipment',
    await org.completeDraft(),
  );
  await admin.call('closeShipment', { id });
  await pool.query(
    'update shipments set reference = $2::text, closed_at = now() - $2::interval where id = $1',
    [id, age],
  );
  return { id };
}

test('closed shipments are kept for ever, until a week after an admin has chosen a time', async () => {
  const oldest = await closedAgo('6 years');
  await closedAgo('5 years -3 days');
  await closedAgo('3 years');
  await admin.call('holdShipment', await closedAgo('9 years'));
  const draft = await org.draft({ reference: 'draft' });
  await pool.query(
    `update shipments set created_at = '2001-01-01', updated_at = '2001-01-01' where id = $1`,
    [draft.id],
  );
  const all = await references();
  expect((await admin.call('getOrganisation', {})).keepYears).toBeNull();
  for (const years of [0, 101, 1.5])
    expect((await refusalOf(keepFor(years))).code).toBe('invalid');

  // The count includes the one that comes of age during the week.
  const preview = await admin.call('getKeeping', { years: 5 });
  expect(preview).toMatchObject({
    inForce: null,
    coming: [{ years: 5 }],
    dueCount: 2,
    heldCount: 1,
  });
  expect(
    (Date.parse(preview.coming[0].from) - Date.now()) / 86_400_000,
  ).toBeCloseTo(7);
  expect(await admin.call('getKeeping', {})).toEqual({
    inForce: null,
    coming: [],
    dueCount: 0,
    heldCount: 0,
  });

  await keepFor(5);
  await letDaysPass(6);
  await keepFor(5);
  await admin.call('updateUser', { id: org.operator.id, role: 'admin' });
  expect((await keepFor(2, org.operator)).keepYears).toBe(2);
  await expire();
  expect(await references()).toEqual(all);

  await letDaysPass(1);
  await expire();
  expect(await references()).toEqual([
    '3 years',
    '5 years -3 days',
    '9 years',
    'draft',
  ]);
  expect(await admin.call('getKeeping', {})).toMatchObject({
    inForce: 5,
    coming: [{ years: 2 }],
    dueCount: 2,
  });
  const [entry] = (await admin.call('listDeletedShipments', {})).items;
  expect(`${entry.byName} ${describeDeed(entry)}`).toBe(
    'Stowshot erased the shipment “6 years”, whose keeping time had ended',
  );
  await expect
    .poll(() => admin.call('getErasure', oldest))
    .toMatchObject({ by: admin.id, reason: null, files: 'gone' });

  // Going back to for ever holds at once.
  await letDaysPass(30);
  await keepFor(null);
  await expire();
  expect(await references()).toHaveLength(4);
});

test('after a restore, which may have lost a hold, nothing expires for a week', async () => {
  await closedAgo('20 years');
  await keepFor(10);
  await letDaysPass(30);
  await pool.query(`update feed_epoch set epoch = ''`);
  await (await startServer(server.parts)).stop();

  await letDaysPass(6);
  await expire();
  expect(await admin.call('getKeeping', {})).toMatchObject({
    inForce: null,
    coming: [{ years: 10 }],
    dueCount: 1,
  });
  await letDaysPass(1);
  await expire();
  expect(await references()).not.toContain('20 years');
});

test('two servers expire more than one batch, each shipment once, and take nothing from any other', async () => {
  const second = await startServer(server.parts);
  onTestFinished(second.stop);
  const other = await createOrganisation(server);
  const [held, taker] = [await other.draft(), await other.draft()];
  const photo = await other.upload(held, { tags: { 'Pallet ID': 'Tea' } });
  const { id: templateId } = await other.admin.call('createTemplate', {
    name: 'Claim',
    header: '',
    columns: [other.itemId('Pallet ID')],
    photosPerRow: 2,
  });
  await other.admin.call('generateReport', { shipmentId: held.id, templateId });
  await other.admin.call('movePhoto', { id: photo.id, shipmentId: taker.id });
  await other.admin.call('holdShipment', { id: held.id });
  const ofHeld = async () => [
    await other.admin.call('listHistory', { id: held.id }),
    await other.admin.call('listReports', { shipmentId: held.id }),
  ];
  const { stepSnapshotId } = await other.admin.call(
    'submitShipment',
    await other.completeDraft(),
  );
  const rows = Array.from({ length: 60 }, (_, row) => `B-${row}`);
  await other.admin.call('importShipments', {
    csv: ['Reference', ...rows].join('\n'),
  });
  await pool.query(
    `update shipments set status = 'closed', step_snapshot_id = $2, closed_at = '2002-01-01' where org_id = $1`,
    [other.id, stepSnapshotId],
  );
  await other.admin.call('updateOrganisation', { keepYears: 1 });
  await letDaysPass(7);

  const before = await ofHeld();
  expect((await other.admin.call('getKeeping', {})).dueCount).toBe(62);

  const order = () =>
    pool.query(`select graphile_worker.add_job('expireShipments', $1)`, [
      { orgId: other.id },
    ]);
  await Promise.all([order(), order()]);
  await finishJobs(server, 'expireShipments', 'purgeErased');
  const { items } = await other.admin.call('listShipments', {});
  expect(items).toMatchObject([{ id: held.id }]);
  expect(await ofHeld()).toEqual(before);
  expect(
    (await other.admin.call('listDeletedShipments', { limit: 200 })).items,
  ).toHaveLength(62);
  expect(server.log.filter(line => line.includes('"level":50'))).toEqual([]);
}, 60_000);

test('the storage figures are what the store holds, also for photos from before there were figures', async () => {
  const own = await createOrganisation(server);
  const bytesUnder = async (folder: string) =>
    sum(
      await Promise.all(
        (await server.storedFiles(`${own.id}/${folder}`)).map(key =>
          server.files.sizeOf(key),
        ),
      ),
    );
  async function expectTrue(photoCount: number) {
    await finishJobs(server, ...COPY_JOBS, 'removeFiles', 'purgeErased');
    const storage = await own.admin.call('getStorage', {});
    expect(storage).toMatchObject({
      photoCount,
      photoBytes: await bytesUnder('photos'),
      reportBytes: await bytesUnder('reports'),
      unmeasuredCount: 0,
    });
    return storage;
  }
  await expectTrue(0);

  const { id, doors } = await own.completeDraft();
  const { id: templateId } = await own.admin.call('createTemplate', {
    name: 'Claim',
    header: '',
    columns: [own.itemId('Pallet ID')],
    photosPerRow: 2,
  });
  await own.admin.call('generateReport', { shipmentId: id, templateId });
  // Larger than the other photo, so that each needs a size of its own.
  const image = new Blob([await plainPicture(400, 300).jpeg().toBuffer()]);
  await own.upload(
    { id },
    { step: 'Container doors', replaces: doors.id, image },
  );
  const link = await own.admin.call('createLink', {
    shipmentId: id,
    templateId,
  });
  await (await send(server, 'getSharedReport', link)).arrayBuffer();
  const { photoBytes, reportBytes } = await expectTrue(2);
  const total = photoBytes + reportBytes;
  expect(reportBytes).toBeGreaterThan(0);

  await pool.query('update photo_sizes set bytes = null where org_id = $1', [
    own.id,
  ]);
  expect(await own.admin.call('getStorage', {})).toMatchObject({
    photoBytes: 0,
    unmeasuredCount: 2,
  });
  await runJob('tidyUp', 'measureOldPhotos');
  expect((await expectTrue(2)).growth).toEqual({
    last30Days: total,
    last365Days: total,
  });
  expect(
    (
      await pool.query(
        'select from storage_changes where org_id = $1 group by day having count(*) > 1',
        [own.id],
      )
    ).rowCount,
  ).toBe(0);

  await pool.query(
    'update storage_changes set day = day - 40 where org_id = $1',
    [own.id],
  );
  await own.admin.call('eraseShipment', { id, reason: 'Asked for' });
  expect((await expectTrue(0)).growth).toEqual({
    last30Days: -total,
    last365Days: 0,
  });
});
