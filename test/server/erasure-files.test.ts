// An erasure meets work under way, a crash and a store that will not delete.

import { randomUUID } from 'node:crypto';
import { rm, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { openFileStore } from '@stowshot/server';

import { send } from '../support/http';
import { COPY_JOBS, finishJobs, hurryJobs } from '../support/keeping';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';
import { buildServer } from '../support/server-process';
import { startStrictBucket } from '../support/strict-bucket';

/** Called just before a file is put in the store. */
let beforeKeeping = async (_key: string) => {};
let isStoreDown = false;
let refusesToPurge = (_start: string) => false;
const { runProgram } = await buildServer();
const server = await startTestServer({}, ({ files }) => ({
  files: {
    ...files,
    async stage(source) {
      const staged = await files.stage(source);
      return {
        ...staged,
        keep: async (key, allowed) => {
          await allowed;
          await beforeKeeping(key);
          return staged.keep(key);
        },
      };
    },
    async purge(start) {
      if (isStoreDown) throw new Error('No answer');
      return !refusesToPurge(start) && files.purge(start);
    },
  },
}));
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin } = org;

const addTemplate = ({ admin, itemId }) =>
  admin.call('createTemplate', {
    name: 'Claim',
    header: '',
    columns: [itemId('Pallet ID')],
    photosPerRow: 2,
  });
const templateId = (await addTemplate(org)).id;
const erase = ({ id }, by = admin) =>
  by.call('eraseShipment', { id, reason: 'Asked for' });
const filesOf = async ({ id }, by = admin) =>
  (await by.call('getErasure', { id })).files;

const put = async (key: string) =>
  (await server.files.stage(Buffer.from('picture'))).keep(key);

/** An upload that was stored an hour ago, and never recorded. */
async function leaveUnrecorded(shipment) {
  const key = `${org.id}/photos/00/${randomUUID()}.deadbeef.jpg`;
  await put(key);
  await server.pool.query(
    `insert into new_files (org_id, id, shipment_id, key, noted_at)
     values ($1, gen_random_uuid(), $2, $3, now() - interval '1 hour')`,
    [org.id, shipment.id, key],
  );
  return key;
}

async function expectNothingLeft(shipment) {
  await expect
    .poll(() => hurryJobs(server, 'purgeErased').then(() => filesOf(shipment)))
    .toBe('gone');
  await expect.poll(() => server.storedFiles('')).toEqual([]);
  await finishJobs(server, 'purgeErased', 'confirmErasure');
  const { rows } = await server.pool.query(
    `select key from new_files union all select key from former_files
     union all select pdf_path from report_runs union all select pdf_path from link_pdfs`,
  );
  expect(rows).toEqual([]);
}

const WORK = {
  'an upload': [/\.\w{8}\.jpg$/, shipment => org.upload(shipment)],
  'a report': [
    /\.pdf$/,
    ({ id }) => admin.call('generateReport', { shipmentId: id, templateId }),
  ],
  "a link's PDF": [
    /\.pdf$/,
    async ({ id }) =>
      send(
        server,
        'getSharedReport',
        await admin.call('createLink', { shipmentId: id, templateId }),
      ),
  ],
  "a photo's copies": [/\.thumb\.jpg$/, shipment => org.upload(shipment)],
} as const;

test.each(Object.entries(WORK))(
  'an erasure in the midst of storing %s leaves nothing behind',
  async (name, [stalls, start]) => {
    const shipment = await org.draft();
    let goOn;
    const hasStalled = new Promise<void>(resolve => {
      beforeKeeping = async key => {
        if (!stalls.test(key)) return;
        await new Promise(release => ((goOn = release), resolve()));
      };
    });
    const working = start(shipment).catch(error => error.problem);
    await hasStalled;
    const erasing = erase(shipment);
    await expect
      .poll(() => filesOf(shipment).catch(() => null))
      .toBe(name.includes('copies') ? 'gone' : 'removing');

    beforeKeeping = async () => {};
    goOn();
    await erasing;
    if (!name.includes('copies')) expect((await working).status).toBe(404);
    await finishJobs(server, ...COPY_JOBS);
    await expectNothingLeft(shipment);
  },
);

test('an outage and what a crash has left only delay it, and it does not say "gone" meanwhile', async () => {
  const shipment = await org.draft();
  const { storagePath } = await org.upload(shipment);
  await finishJobs(server, ...COPY_JOBS);
  // One server died between storing an upload and recording it, and another while it received one.
  await leaveUnrecorded(shipment);
  const staged = join(server.settings.MEDIA_DIR, 'staging/stowshot-staged-cut');
  await writeFile(staged, 'picture');
  await utimes(staged, new Date(), new Date(Date.now() - 3600_000));

  isStoreDown = true;
  expect((await erase(shipment)).files).toBe('removing');
  // As after three days of trying.
  await expect
    .poll(async () => {
      const { rowCount } = await server.pool.query(
        `select from graphile_worker.reschedule_jobs(
           array(select id from graphile_worker.jobs where task_identifier = 'purgeErased'), attempts => 24)`,
      );
      return rowCount;
    })
    .toBe(1);
  isStoreDown = false;
  await finishJobs(server, 'purgeErased');
  expect(await filesOf(shipment)).toBe('gone');

  // A third died just after it had written a copy.
  await put(storagePath.replace('.jpg', '.thumb.jpg'));
  await finishJobs(server, 'confirmErasure');
  await expectNothingLeft(shipment);
});

test('under Object Lock the files are called refused until every version has gone', async () => {
  const bucket = await startStrictBucket({ isLocked: true });
  const files = await openFileStore({ ...server.settings, ...bucket.settings });
  const site = await startTestServer({}, () => ({ files }));
  onTestFinished(site.stop);
  const locked = await createOrganisation(site);
  const versions = () => Object.values(bucket.versions).flat();

  const shipment = await locked.draft();
  const [kept, deleted, deletedLongAgo] = [
    await locked.upload(shipment),
    await locked.upload(shipment),
    await locked.upload(shipment),
  ];
  await finishJobs(site, ...COPY_JOBS);
  expect((await locked.admin.call('getStorage', {})).photoBytes).toBe(
    versions().reduce((sum, { length }) => sum + length, 0),
  );
  const { id: templateId } = await addTemplate(locked);
  await locked.admin.call('generateReport', {
    shipmentId: shipment.id,
    templateId,
  });
  for (const { id } of [deleted, deletedLongAgo])
    await locked.admin.call('deletePhoto', { id });
  for (const table of ['former_files', 'new_files'])
    await site.pool.query(`delete from ${table} where key = $1`, [
      deletedLongAgo.storagePath,
    ]);
  await finishJobs(site, 'removeFiles');

  expect((await erase(shipment, locked.admin)).files).toBe('refused');
  await expect.poll(() => files.has(kept.storagePath)).toBe(false);
  expect(await locked.admin.call('getStorage', {})).toMatchObject({
    refusedCount: 1,
  });
  expect(
    (await locked.admin.call('listDeletedShipments', {})).items,
  ).toMatchObject([{ files: 'refused' }]);

  // A device that was offline must not add to what cannot be deleted.
  const id = randomUUID();
  expect((await refusalOf(locked.upload(shipment, { id }))).code).toBe(
    'not_found',
  );
  expect(Object.keys(bucket.versions).join()).not.toContain(id);

  bucket.retains = false;
  await finishJobs(site, 'purgeErased');
  expect(await filesOf(shipment, locked.admin)).toBe('gone');
  expect(versions()).toEqual([]);
});

test('an erasure leaves what a crash has left of another shipment', async () => {
  const [shipment, other] = [await org.draft(), await org.draft()];
  const key = await leaveUnrecorded(other);
  await erase(shipment);
  await finishJobs(server, 'purgeErased');
  expect(await server.files.has(key)).toBe(true);
  await erase(other);
  await expectNothingLeft(other);
});

test("an erasure leaves another shipment's former files, and an upload that is arriving", async () => {
  const [shipment, other] = [await org.draft(), await org.draft()];
  const { id } = await org.upload(other);
  await finishJobs(server, ...COPY_JOBS);
  await admin.call('deletePhoto', { id });
  const staged = join(server.settings.MEDIA_DIR, 'staging/stowshot-staged-new');
  await writeFile(staged, 'picture');
  await utimes(staged, new Date(), new Date(Date.now() - 60_000));

  await erase(shipment);
  await finishJobs(server, 'purgeErased', 'confirmErasure');
  expect((await server.pool.query('table former_files')).rows).toMatchObject([
    { shipment_id: other.id, state: 'removed' },
  ]);
  expect((await admin.call('getStorage', {})).refusedCount).toBe(0);
  expect(await server.storedFiles('staged-new')).toHaveLength(1);
  await rm(staged);
  await erase(other);
  await expectNothingLeft(other);
});

test('the second look is never given up, takes a reply that was stored late, and owns up to a refusal', async () => {
  const shipment = await org.draft();
  await org.upload(shipment);
  await finishJobs(server, ...COPY_JOBS);
  await erase(shipment);
  await finishJobs(server, 'purgeErased');
  const rowsOf = async (...query) => (await server.pool.query(...query)).rows;
  await rowsOf(
    `insert into idempotency_keys (hash, input_hash, reply, expires_at, org_id)
     values ('late', 'input', $1, now() + interval '1 day', $2)`,
    [shipment, org.id],
  );

  isStoreDown = true;
  const looks = `graphile_worker.jobs where task_identifier = 'confirmErasure'`;
  await rowsOf(`select from graphile_worker.reschedule_jobs(array(select id from ${looks}), run_at => now(), attempts => 24);
     select pg_notify('jobs:insert', '{"count":1}')`);
  await expect
    .poll(() => rowsOf(`select attempts from ${looks}`))
    .toEqual([{ attempts: 0 }]);
  isStoreDown = false;

  refusesToPurge = () => true;
  await finishJobs(server, 'confirmErasure');
  expect(await rowsOf('select reply from idempotency_keys')).toEqual([
    { reply: null },
  ]);
  await erase(await org.draft());
  const { items } = await admin.call('listDeletedShipments', { limit: 2 });
  expect(items).toMatchObject([{ files: 'gone' }, { files: 'refused' }]);
  refusesToPurge = () => false;
  await expectNothingLeft(shipment);
});

test('after a refusal, the store is asked again only for what it has kept', async () => {
  const shipment = await org.draft();
  const [kept, gone] = [await org.upload(shipment), await org.upload(shipment)];
  await finishJobs(server, ...COPY_JOBS);
  const asked: string[] = [];
  const timesAskedFor = ({ id }) =>
    asked.filter(start => start.includes(id)).length;
  refusesToPurge = start => {
    asked.push(start);
    return start.includes(kept.id) && timesAskedFor(kept) === 1;
  };
  await erase(shipment);
  await finishJobs(server, 'purgeErased');
  expect([kept, gone].map(timesAskedFor)).toEqual([2, 1]);
  await expectNothingLeft(shipment);
});

test('files that an erasure has yet to purge are no strays, unlike one that has come back after a deletion', async () => {
  const [shipment, other] = [await org.draft(), await org.draft()];
  await org.upload(shipment);
  const { id, storagePath } = await org.upload(other);
  await finishJobs(server, ...COPY_JOBS);
  await admin.call('deletePhoto', { id });
  await finishJobs(server, 'removeFiles');
  const stray = storagePath.replace('.jpg', '.thumb.jpg');
  await put(stray);

  isStoreDown = true;
  expect((await erase(shipment)).files).toBe('removing');
  const { stdout } = await runProgram('verify', server.settings);
  isStoreDown = false;
  expect(stdout).toBe(`stray\t${stray}\n`);
  await erase(other);
  await expectNothingLeft(shipment);
});
