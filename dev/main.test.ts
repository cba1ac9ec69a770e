import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from '../test/support/database';
import { apiClient } from './api-client';
import { accountOf, teamAt } from './demo/accounts';
import { addCustomersAndSites } from './demo/customers';
import { enrolTeam } from './demo/enrol-team';
import { recordShipment } from './demo/record-shipment';
import { DEMO_SHIPMENTS } from './demo/shipments';
import { inCheckout } from './environment/checkout';
import { startLocalSite } from './local-site';

function runDev(settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: inCheckout(),
    // Reading the print in ninety photos would take a core for as long as the test runs.
    env: { ...process.env, READ_PHOTO_TEXT: 'off', ...settings },
  });
  const run = {
    output: '',
    ended: once(child, 'close'),
    kill: () => (child.kill('SIGKILL'), run.ended),
  };
  const started = new Promise(resolve => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', text => {
        run.output += text;
        if (run.output.includes('is running at')) resolve();
      });
    }
  });
  onTestFinished(run.kill);
  return Object.assign(run, { settled: Promise.race([started, run.ended]) });
}

test('npm run dev stops with advice, and no stack trace, if its port is taken', async () => {
  const squatter = createServer().listen(0, '127.0.0.1');
  await once(squatter, 'listening');
  onTestFinished(() => squatter.close());
  const { port } = squatter.address();
  const run = runDev({ PORT: port });
  expect(await run.ended).toEqual([1, null]);
  expect(run.output).toContain(
    `127.0.0.1:${port}: the port is taken.\nStop the program that has it`,
  );
  expect(run.output).not.toMatch(/^\s+at /m);
});

test(
  'the demo is whole after a first start that was cut short and lost its files',
  { timeout: 300_000 },
  async () => {
    const database = await createTestDatabase();
    const folder = await mkdtemp(path.join(tmpdir(), 'stowshot-demo-'));
    onTestFinished(() =>
      Promise.all([database.drop(), rm(folder, { recursive: true })]),
    );
    const settings = { PORT: await getPort(), DATABASE_URL: database.url };
    onTestFinished(() =>
      rm(inCheckout(`node_modules/.vite/${settings.PORT}`), {
        recursive: true,
        force: true,
      }),
    );
    const url = `http://127.0.0.1:${settings.PORT}`;

    const first = await startLocalSite({
      port: settings.PORT,
      databaseUrl: database.url,
      mediaDir: path.join(folder, 'lost'),
    });
    const team = await enrolTeam(first, teamAt(), 'UTC');
    await addCustomersAndSites(team.admin.call);
    const begun = DEMO_SHIPMENTS.find(({ status }) => status === 'closed');
    await recordShipment(team, { ...begun, status: 'draft', photoCount: 2 });
    await first.stop();

    const second = runDev({ ...settings, MEDIA_DIR: path.join(folder, 'new') });
    await second.settled;
    expect(second.output).toContain(`Stowshot is running at ${url}`);

    const { call, accessToken } = team.operator;
    const [shipments, photos, reports] = await Promise.all(
      ['listShipments', 'listPhotos', 'listReports'].map(
        async name => (await call(name, { limit: 200 })).items,
      ),
    );
    expect([shipments.length, photos.length, reports.length]).toEqual([
      19, 90, 3,
    ]);
    expect(new Set(shipments.map(({ status }) => status))).toEqual(
      new Set(['draft', 'submitted', 'closed']),
    );
    expect(shipments.filter(({ mismatchCount }) => mismatchCount)).toHaveLength(
      2,
    );
    const customer = await apiClient(url)('signIn', accountOf('Customer'));
    const theirs = shipments.filter(
      ({ customerId, status }) =>
        customerId === customer.user.customerId && status !== 'draft',
    );
    expect(theirs.length).toBeGreaterThan(1);
    expect(
      await apiClient(url, customer.accessToken)('listShipments', {}),
    ).toMatchObject({ items: theirs });
    const files = [
      ...photos.map(photo => photo.thumbUrl),
      ...reports.map(report => report.pdfUrl),
    ];
    const links = await call('listLinks', {
      shipmentId: reports[0].shipmentId,
    });
    expect(await (await fetch(links.items[0].url)).text()).toContain(
      'sharedPage',
    );
    for (const address of ['/shipments', '/main.tsx', '/mailbox', ...files]) {
      const response = await fetch(url + address, {
        headers: { authorization: `Bearer ${accessToken}` },
      });
      await response.arrayBuffer();
      expect(response.status, address).toBe(200);
    }
  },
);
