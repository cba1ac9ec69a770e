import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { createLogger } from '@stowshot/server';

import { openPool } from '../../Server/src/db/database';
import { isOutage } from '../../Server/src/utils/outage';
import { holdFeed } from '../support/feed';
import { createInstallation } from '../support/installation';
import { createOrganisation } from '../support/organisation';
import { lacksPgBouncer, startPgBouncer } from '../support/pgbouncer';
import { certifyPrivately } from '../support/private-ca';
import { buildServer } from '../support/server-process';
import { startStrictBucket } from '../support/strict-bucket';

let settings, mailbox;
// In a hook, so that a run that skips every test leaves no database behind.
beforeAll(async () => {
  const installation = await createInstallation();
  ({ settings, mailbox } = installation);
  return installation.remove;
});
const { runProgram, startServerProcess } = await buildServer();
const quiet = createLogger('silent');

describe.skipIf(lacksPgBouncer)('behind PgBouncer in session mode', () => {
  test('the server migrates, mails, stores photos, pushes changes, prints a report on Submit and verifies its files', async () => {
    const pooled = {
      ...settings,
      DATABASE_URL: await startPgBouncer(settings.DATABASE_URL),
    };
    const server = await startServerProcess(pooled);
    const org = await createOrganisation({ url: server.url, mailbox });
    await org.admin.call('createTemplate', {
      name: 'Claim',
      header: '',
      columns: [org.itemId('Seal number')],
      photosPerRow: 2,
      runOnSubmit: true,
    });
    const { reply } = await holdFeed(org.viewer.call);
    const { id } = await org.completeDraft();
    expect(await reply).toMatchObject({ shipments: [{ id }], canWait: true });
    await org.operator.call('submitShipment', { id });

    await expect
      .poll(() => org.viewer.call('listChanges', {}))
      .toMatchObject({ reports: [{ shipmentId: id }] });
    expect(await runProgram('verify', pooled)).toMatchObject({
      code: 0,
      stderr: expect.stringContaining('checked: 3.'),
    });
    expect(await server.end('SIGTERM')).toBe(0);
  });

  test('every connection has its settings, also one that PgBouncer has reset and handed on', async () => {
    const url = await startPgBouncer(settings.DATABASE_URL, {
      settings: { default_pool_size: 1 },
    });
    async function connectAnew() {
      const pool = openPool(url, 1, quiet);
      const { rows } = await pool.query(`
        select pg_backend_pid() as pid, current_setting('jit') as jit,
          current_setting('random_page_cost') as "pageCost",
          current_setting('idle_in_transaction_session_timeout') as "idleLimit"`);
      await pool.end();
      return rows[0];
    }
    const first = await connectAnew();
    expect(first).toMatchObject({
      jit: 'off',
      pageCost: '1.1',
      idleLimit: '1min',
    });
    expect(await connectAnew()).toEqual(first);
  });

  test('a wait for a connection that PgBouncer does not have ends as an outage', async () => {
    const url = await startPgBouncer(settings.DATABASE_URL, {
      settings: { default_pool_size: 1 },
    });
    const pool = openPool(url, 2, quiet);
    const only = await pool.connect();
    onTestFinished(() => {
      vi.useRealTimers();
      vi.restoreAllMocks();
      only.release(true);
    });

    // PgBouncer lets the second one log in, and holds back its first query.
    const query = vi.spyOn(Object.getPrototypeOf(only), 'query');
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const outcome = pool.query('select').catch(isOutage);
    await vi.waitUntil(() => query.mock.calls.length > 0, 15_000);
    vi.advanceTimersByTime(20_000);
    expect(await outcome).toBe(true);
  });
});

// PgBouncer stands in for the database's own TLS, which a test cannot switch on.
describe.skipIf(lacksPgBouncer)('with a private certificate authority', () => {
  const serveDatabaseWith = ({ cert, key }) =>
    startPgBouncer(settings.DATABASE_URL, {
      files: { 'server.pem': cert, 'server.key': key },
      settings: {
        client_tls_sslmode: 'require',
        client_tls_cert_file: 'server.pem',
        client_tls_key_file: 'server.key',
      },
    });
  const using = (DATABASE_URL: string) => ({ ...settings, DATABASE_URL });

  async function expectHealthyStart(environment: object) {
    const server = await startServerProcess(environment);
    expect((await fetch(`${server.url}/api/health`)).status).toBe(200);
    await server.end('SIGTERM');
  }

  test('the database is refused with a cure, and the cure works', async () => {
    const certificate = await certifyPrivately();
    const url = await serveDatabaseWith(certificate);
    const cure = 'sslmode=verify-full&sslrootcert=';
    for (const program of ['main', 'verify']) {
      const run = await runProgram(program, using(`${url}?sslmode=require`));
      expect(run.stderr).toMatch(
        new RegExp(`DATABASE_URL cannot be used: .*${cure}`),
      );
    }
    await expectHealthyStart(using(`${url}?${cure}${certificate.caFile}`));
  });

  test("that authority's certificate for another host is refused", async () => {
    const certificate = await certifyPrivately('DNS:other.test');
    const url = await serveDatabaseWith(certificate);
    const trusting = `${url}?sslmode=verify-full&sslrootcert=${certificate.caFile}`;
    expect(await runProgram('main', using(trusting))).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/DATABASE_URL .* does not match/),
    });
  });

  test('the object store is refused with a cure, and the cure works', async () => {
    const tls = await certifyPrivately();
    const bucket = await startStrictBucket({ tls });
    const environment = { ...settings, ...bucket.settings };
    expect((await runProgram('main', environment)).stderr).toMatch(
      /S3_URL .* NODE_EXTRA_CA_CERTS/,
    );
    await expectHealthyStart({
      ...environment,
      NODE_EXTRA_CA_CERTS: tls.caFile,
    });
  });
});
