// Amazon's services cannot run here. S3 is a strict double, and Aurora is PostgreSQL with its refusals added.

import { randomBytes } from 'node:crypto';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { openFileStore, startServer } from '@stowshot/server';

import { apiClient } from '../../dev/api-client';
import { bearerOf, send } from '../support/http';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';
import { startStrictBucket } from '../support/strict-bucket';

const server = await startTestServer();
afterAll(server.stop);

const openStoreIn = bucket =>
  openFileStore({ ...server.settings, ...bucket.settings });

test.each(['us-east-1', 'eu-west-1'])(
  'a missing bucket is made in %s',
  async region => {
    const files = await openStoreIn(await startStrictBucket({ region }));
    await (await files.stage(Buffer.from('photo'))).keep('org/one.jpg');
    expect(await files.has('org/one.jpg')).toBe(true);
  },
);

test('a bucket with Object Lock takes photos, their copies and reports, and keeps a deleted photo out of sight', async () => {
  const bucket = await startStrictBucket({ isLocked: true });
  const files = await openStoreIn(bucket);
  const site = await startTestServer({}, () => ({ files }));
  onTestFinished(site.stop);
  const org = await createOrganisation(site);
  const { id, shipmentId, storagePath } = await org.upload(await org.draft());
  const statusOf = async (name, input) =>
    (await send(site, name, input, bearerOf(org.viewer))).status;

  const template = await org.admin.call('createTemplate', {
    name: 'Claim',
    header: '',
    columns: [org.itemId('Packages')],
    photosPerRow: 2,
  });
  const report = await org.admin.call('generateReport', {
    templateId: template.id,
    shipmentId,
  });
  expect(await statusOf('getPhotoThumb', { id })).toBe(200);
  expect(await statusOf('getReportPdf', { id: report.id })).toBe(200);

  await org.operator.call('deletePhoto', { id });
  await expect.poll(() => files.has(storagePath)).toBe(false);
  expect(bucket.versions[storagePath]).toEqual([
    expect.any(Buffer),
    'delete marker',
  ]);
});

test('a large file that is spoiled on its way to the bucket does not count as stored', async () => {
  const bucket = await startStrictBucket();
  const files = await openStoreIn(bucket);
  const staged = await files.stage(randomBytes(9_000_000));
  bucket.garbles = true;
  await expect(staged.keep('org/large.jpg')).rejects.toThrow('BadDigest');
  bucket.garbles = false;
  await staged.keep('org/large.jpg');
  expect(await files.has('org/large.jpg')).toBe(true);
});

test('without the functions that Aurora refuses, the server starts and still notices a fail-over', async () => {
  const org = await createOrganisation(server);
  async function pullAfterRestart(cursor: string) {
    const { url, stop } = await startServer(server.parts);
    const call = apiClient(url, org.viewer.accessToken);
    return call('listChanges', { cursor }).finally(stop);
  }
  const before = await org.viewer.call('listChanges', { cursor: 'now' });

  // With pg_catalog last, a function of this database hides PostgreSQL's own.
  const name = new URL(server.settings.DATABASE_URL).pathname.slice(1);
  const refuse = `language plpgsql as 'begin raise feature_not_supported; end'`;
  await server.pool.query(`
    alter database ${name} set search_path = public, pg_catalog;
    create function pg_current_wal_lsn() returns pg_lsn ${refuse};
    create function pg_walfile_name(pg_lsn) returns text ${refuse}`);
  await pullAfterRestart(before.nextCursor);

  // A standby that has just been promoted, and is still busy with its first checkpoint.
  await server.pool.query(`
    create function public.pg_control_recovery(out min_recovery_end_timeline integer)
    language sql as 'select 4011'`);
  expect(await refusalOf(pullAfterRestart(before.nextCursor))).toMatchObject({
    code: 'cursor_expired',
  });
  const after = await pullAfterRestart('now');

  // The end of that checkpoint is no second fail-over.
  await server.pool.query(`
    drop function public.pg_control_recovery;
    create function public.pg_control_checkpoint(out timeline_id integer)
    language sql as 'select 4011'`);
  expect((await pullAfterRestart(after.nextCursor)).steps).toEqual([]);
});
