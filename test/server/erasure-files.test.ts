// An erasure meets work under way, a crash and a store that will not delete.

import { randomUUID } from 'node:crypto';
import { utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { openFileStore } from '@stowshot/server';

import { send } from '../support/http';
import { COPY_JOBS, finishJobs, hurryJobs } from '../support/keeping';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';
import { startStrictBucket } from '../support/strict-bucket';

/** Called just before a file is put in the store. */
let beforeKeeping = async (_key: string) => {};
let isStoreDown = false;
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
    purge: key =>
      isStoreDown ? Promise.reject(new Error('No answer')) : files.purge(key),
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
  const put = async (key: string) =>
    (await server.files.stage(Buffer.from('picture'))).keep(key);
  // One server died between storing an upload and recording it, and another while it received one.
  const stray = `${org.id}/photos/00/${randomUUID()}.deadbeef.jpg`;
  await put(stray);
  await server.pool.query(
    `insert into new_files (org_id, id, shipment_id, key, noted_at)
     values ($1, gen_random_uuid(), $2, $3, now() - interval '1 hour')`,
    [org.id, shipment.id, stray],
  );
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
