import { once } from 'node:events';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { endpoints } from '@stowshot/data';
import { builtWebsite, startServer } from '@stowshot/server';

import { closePool, openPool } from '../../Server/src/db/database';
import { createTestDatabase } from '../support/database';
import { bearerOf, send } from '../support/http';
import { createOrganisation } from '../support/organisation';
import { startTestServer } from '../support/server';

const site = await mkdtemp(join(tmpdir(), 'stowshot-site-'));
await mkdir(join(site, 'assets'));
const server = await startTestServer(
  { PUBLIC_URL: 'https://stowshot.test' },
  () => ({
    website: builtWebsite(site),
  }),
);
afterAll(async () => {
  await server.stop();
  await rm(site, { recursive: true });
});
const logOfStart = server.log.map(line => JSON.parse(line));
const org = await createOrganisation(server);
const { parts } = server;
const get = (path: string) => fetch(server.url + path);
const health = async () => (await get('/api/health')).status;
const startWith = (settings: object) =>
  startServer({ ...parts, settings: { ...parts.settings, ...settings } });

test('a sound server starts without a warning', () => {
  expect(logOfStart.filter(({ level }) => level > 30)).toEqual([]);
});

test('the website has its page at every address, under a policy, and its assets cached', async () => {
  await writeFile(join(site, 'index.html'), 'page');
  await writeFile(join(site, 'assets/app-1a2b.js'), 'script');

  const page = await get('/shipments/new?q=1');
  expect(await page.text()).toBe('page');
  expect(page.headers.get('cache-control')).toBe('no-store');
  expect(page.headers.get('content-security-policy')).toContain(
    "default-src 'self'",
  );
  expect(
    (await get('/assets/app-1a2b.js')).headers.get('cache-control'),
  ).toContain('immutable');
  expect((await get('/assets/app-old.js')).status).toBe(404);
});

test("an asset's Brotli copy goes only to a browser that can read it", async () => {
  await writeFile(join(site, 'assets/big-3c4d.js'), 'plain');
  await writeFile(
    join(site, 'assets/big-3c4d.js.br'),
    brotliCompressSync('copy'),
  );
  const ask = (encodings: string, others = {}) =>
    fetch(`${server.url}/assets/big-3c4d.js`, {
      headers: { 'accept-encoding': encodings, ...others },
    });

  const copy = await ask('gzip, br');
  expect(await copy.text()).toBe('copy');
  expect(Object.fromEntries(copy.headers)).toMatchObject({
    'content-type': 'text/javascript; charset=utf-8',
    'cache-control': expect.stringContaining('immutable'),
    vary: 'Accept-Encoding',
  });
  for (const encodings of ['gzip', 'gzip, br;q=0'])
    expect(await (await ask(encodings)).text()).toBe('plain');
  const refused = await ask('br', { 'if-match': '"another"' });
  expect(await refused.json()).toMatchObject({ code: 'malformed_request' });

  await rm(join(site, 'assets/big-3c4d.js.br'));
  expect(await (await ask('br')).text()).toBe('plain');
});

test('behind HTTPS, the browser is told to keep to it', async () => {
  const { headers } = await send(server, 'signIn', org.viewer);
  expect(headers.get('set-cookie')).toContain('; Secure');
  expect(headers.get('strict-transport-security')).toContain('max-age');
  expect(headers.get('content-security-policy')).toContain(
    "default-src 'none'",
  );
});

test('the OpenAPI document describes every route', async () => {
  const { paths, components } = await (await get('/api/openapi.json')).json();
  const operations = Object.values(paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(endpoints).sort(),
  );
  expect(
    paths['/photos'].post.requestBody.content['multipart/form-data'].schema
      .required,
  ).toEqual(['shipmentId', 'stepId', 'takenAt', 'image']);
  expect(paths['/photos/{id}/drawing'].put.description).toMatch(
    /^For operators.*\n\nA drawing is/,
  );
  expect(components.schemas.Shipment.required).toContain('photoCount');
});

test('health fails while the folder is gone', async () => {
  const { MEDIA_DIR } = parts.settings;
  await rename(MEDIA_DIR, `${MEDIA_DIR}-away`);
  const whileAway = await health();
  await rename(`${MEDIA_DIR}-away`, MEDIA_DIR);
  expect([whileAway, await health()]).toEqual([503, 200]);
});

test('a second server honours the same sign-in, and finishes a request under way before it stops', async () => {
  const second = await startServer(parts);
  const slow = request(`${second.url}/api/shipments`, {
    method: 'POST',
    headers: {
      ...bearerOf(org.operator),
      'content-type': 'application/json',
    },
  });
  slow.write('{"reference":');
  await once(second.http, 'request');

  const stopped = second.stop();
  const [response] = await once(slow.end('"R1"}'), 'response');
  expect(response.resume().statusCode).toBe(201);
  await stopped;
  await expect(fetch(second.url)).rejects.toThrow();
});

test('a query that still waits for a connection when the server stops is not dropped', async () => {
  const pool = openPool(parts.settings.DATABASE_URL, 1, parts.logger);
  const queries = Promise.all([1, 2].map(() => pool.query('select')));
  await closePool(pool);
  expect(await queries).toMatchObject([{ rowCount: 1 }, { rowCount: 1 }]);
});

test('two servers can start together on an empty database', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  for (const each of await Promise.all(
    [1, 2].map(() => startWith({ DATABASE_URL: database.url })),
  )) {
    expect((await send(each, 'checkHealth', {})).status).toBe(200);
    await each.stop();
  }
});

test('a start that fails names the setting behind it', async () => {
  await expect(
    startWith({ DATABASE_URL: `${parts.settings.DATABASE_URL}_absent` }),
  ).rejects.toThrow(/^DATABASE_URL/);
  await expect(
    startWith({ PORT: Number(new URL(server.url).port) }),
  ).rejects.toThrow(/PORT/);
});

test('a folder that may not be written to stops the start, and a full one does not', async () => {
  const startDespite = (code: string) => {
    const check = () => Promise.reject(Object.assign(new Error(), { code }));
    return startServer({ ...parts, files: { ...parts.files, check } });
  };
  await expect(startDespite('EACCES')).rejects.toThrow(
    'MEDIA_DIR cannot be used: EACCES',
  );
  await (await startDespite('ENOSPC')).stop();
});

test('the server recovers by itself when its database connections are cut', async () => {
  await server.pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`);
  await expect.poll(health).toBe(200);
  await send(server, 'signUp', { email: 'later@new.test' });
  expect((await server.mailbox.nextMailTo('later@new.test')).code).not.toBe('');
});
