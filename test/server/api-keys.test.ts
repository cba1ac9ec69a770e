import { afterAll, expect, onTestFinished, test } from 'vitest';

import { LIMITS, shownName } from '@stowshot/data';
import { startServer } from '@stowshot/server';

import { apiClient } from '../../dev/api-client';
import { teamAt } from '../../dev/demo/accounts';
import { addKey } from '../support/api-keys';
import { holdFeed } from '../support/feed';
import { bearerOf, send } from '../support/http';
import { createOrganisation, refusalOf } from '../support/organisation';
import { readPdf } from '../support/read-pdf';
import { startTestServer } from '../support/server';
import { enrolDevice } from '../support/shared-devices';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin } = org;
const NAME = 'API: Warehouse system';

const listed = async ({ id }) =>
  (await admin.call('listApiKeys', {})).items.find(each => each.id === id);

async function startSecondServer() {
  const second = await startServer(server.parts);
  onTestFinished(second.stop);
  return second;
}

test('a key is shown once, and no list, remembered reply, log or table holds it', async () => {
  const fields = { name: 'Once', role: 'viewer' } as const;
  const made = await admin.call('createApiKey', fields, {
    idempotencyKey: 'once',
  });
  const { key, ...described } = made;
  expect(key).toMatch(/^stowshot_[\da-f]{48}$/);
  expect(described).toMatchObject({
    ...fields,
    lastFour: key.slice(-4),
    createdBy: admin.id,
    lastUsedAt: null,
  });
  expect(await listed(made)).toEqual(described);

  await apiClient(server.url, key)('getOrganisation', {});
  const repeat = await admin.call('createApiKey', fields, {
    idempotencyKey: 'once',
  });
  const { rows } = await server.pool.query(
    `select query_to_xml(format('table %I', tablename), false, false, '') from pg_tables where schemaname = 'public'`,
  );
  const traces = JSON.stringify([rows, server.log, repeat]);
  expect(traces).toContain(made.id);
  expect(traces).not.toContain(key.slice(-48, -4));

  const mistyped = apiClient(server.url, key.slice(0, -1));
  expect(await refusalOf(mistyped('getOrganisation', {}))).toMatchObject({
    status: 401,
    code: 'key_unknown',
  });
});

test("a key cannot have an admin's rights, start a session or speak for a person", async () => {
  expect(await refusalOf(addKey(server, org, { role: 'admin' }))).toMatchObject(
    {
      fields: { role: 'A key’s role must be viewer or operator' },
    },
  );
  const key = await addKey(server, org);
  const refresh = apiClient(server.url)('refresh', { refreshToken: key.key });
  expect((await refusalOf(refresh)).status).toBe(401);
  const draft = { reference: 'R1' };
  for (const [status, attempt] of [
    [403, () => key.call('createShipment', draft, { onBehalfOf: admin.id })],
    [404, () => admin.call('createShipment', draft, { onBehalfOf: key.id })],
  ] as const)
    expect((await refusalOf(attempt())).status).toBe(status);
});

test('the last use is written down once a minute', async () => {
  const [key, idle] = [await addKey(server, org), await addKey(server, org)];
  const use = async () => {
    await key.call('getOrganisation', {});
    return (await listed(key)).lastUsedAt;
  };
  const first = await use();
  expect(first >= key.createdAt).toBe(true);
  expect(await use()).toBe(first);
  await server.pool.query(
    `update api_keys set last_used_at = now() - interval '61 s' where id = $1`,
    [key.id],
  );
  expect((await use()) > first).toBe(true);
  expect((await listed(idle)).lastUsedAt).toBeNull();
});

test('revoking refuses the next request and a held one, on any server', async () => {
  const key = await addKey(server, org, { role: 'viewer' });
  const other = await addKey(server, org);
  const call = apiClient((await startSecondServer()).url, key.key);
  const before = await holdFeed(call);
  const shipment = await org.draft();
  expect(await before.reply).toMatchObject({ shipments: [shipment] });

  const { reply } = await holdFeed(call);
  await admin.call('revokeApiKey', key);
  expect(await reply).toMatchObject({ problem: { code: 'key_revoked' } });
  expect((await refusalOf(call('listShipments', {}))).code).toBe('key_revoked');

  const { revokedAt } = await listed(key);
  await admin.call('revokeApiKey', key);
  expect(await listed(key)).toMatchObject({ revokedAt: expect.any(String) });
  expect((await listed(key)).revokedAt).toBe(revokedAt);

  expect((await other.call('getOrganisation', {})).id).toBe(org.id);
  await server.pool.query(
    `update api_keys set revoked_at = now() - interval '31 days' where id = $1`,
    [key.id],
  );
  expect(await listed(key)).toBeUndefined();
});

test("servers share a key's rate limit, which leaves other keys and people alone", async () => {
  const [key, other] = [await addKey(server, org), await addKey(server, org)];
  const second = await startSecondServer();
  const ask = (site, caller = key) =>
    send(site, 'getOrganisation', {}, bearerOf(caller));
  const setCounter = (change: string) =>
    server.pool.query(
      `update rate_limits set ${change} where key like '%' || $1`,
      [key.id],
    );
  await ask(server);
  await setCounter(`points = ${LIMITS.keyRequestsPerMinute - 1}`);
  expect((await ask(server)).status).toBe(200);

  for (const site of [second, server]) {
    const refused = await ask(site);
    expect(await refused.json()).toMatchObject({
      status: 429,
      detail: 'An API key can make 600 requests a minute',
    });
    const seconds = Number(refused.headers.get('retry-after'));
    expect(seconds > 0 && seconds <= 60).toBe(true);
  }
  for (const caller of [other, admin])
    expect((await ask(server, caller)).status).toBe(200);
});

test('an organisation has a limited number of keys in use, even if they are made at once', async () => {
  const own = await createOrganisation(server);
  const tries = await Promise.allSettled(
    Array.from({ length: LIMITS.apiKeys + 2 }, () => addKey(server, own)),
  );
  const refused = tries.filter(({ status }) => status === 'rejected');
  expect(refused.map(({ reason }) => reason.problem.code)).toEqual([
    'limit_reached',
    'limit_reached',
  ]);
  const { items } = await own.admin.call('listApiKeys', {});
  await own.admin.call('revokeApiKey', items[0]);
  await addKey(server, own);
});

test('a key outlives the admin who made it, and is nobody’s colleague', async () => {
  const own = await createOrganisation(server);
  const key = await addKey(server, own);
  const { id } = key;
  const heir = own.operator;
  await own.admin.call('updateUser', { id: heir.id, role: 'admin' });
  await heir.call('removeUser', { id: own.admin.id });
  await key.call('createShipment', { reference: 'R1' });

  const device = await enrolDevice(server, { admin: heir });
  expect(
    JSON.stringify([
      await heir.call('listUsers', {}),
      await device.call('checkIn', { photosHeld: 0 }),
    ]),
  ).not.toContain(id);
  for (const attempt of [
    () => heir.call('updateUser', { id, role: 'admin' }),
    () => heir.call('updateUser', { id, displayName: 'Ann Lee' }),
    () => heir.call('removeUser', { id }),
    () => heir.call('resetPin', { id }),
  ])
    expect((await refusalOf(attempt())).status).toBe(404);
  const renaming = heir.call('updateMe', { displayName: 'api ：Warehouse' });
  expect((await refusalOf(renaming)).fields).toHaveProperty('displayName');
});

test('the only member can leave once no key is in use', async () => {
  const { email, password, displayName } = teamAt('alone.test').admin;
  const anyone = apiClient(server.url);
  await anyone('signUp', { email });
  const { code } = await server.mailbox.nextMailTo(email);
  const session = await anyone('confirmSignUp', {
    code,
    password,
    displayName,
  });
  const call = apiClient(server.url, session.accessToken);
  await call('enterOrganisation', { name: 'Alone' });
  const { id } = await call('getOrganisation', {});
  const key = await addKey(server, { admin: { call } });

  expect((await refusalOf(call('leaveOrganisation', { id }))).detail).toBe(
    'You cannot leave an organisation that has API keys',
  );
  await call('revokeApiKey', key);
  await call('leaveOrganisation', { id });
  expect((await call('getJoinOptions', {})).removedFrom).toEqual([]);
});

test('History, devices and reports name a key as a key, also once it is revoked', async () => {
  const key = await addKey(server, org);
  const { nextCursor: cursor } = await org.viewer.call('listChanges', {
    cursor: 'now',
  });
  const { id } = await key.call('createShipment', { reference: 'By key' });
  const photo = await org.upload({ id }, { by: key, tags: { Packages: '1' } });
  await key.call('createLink', { shipmentId: id, email: 'to@keys.test' });
  expect((await server.mailbox.nextMailTo('to@keys.test')).text).not.toContain(
    'API',
  );
  const template = await admin.call('createTemplate', {
    name: 'Claim',
    header: '',
    columns: [org.itemId('Packages')],
    photosPerRow: 2,
  });
  const report = await key.call('generateReport', {
    shipmentId: id,
    templateId: template.id,
  });
  await admin.call('revokeApiKey', key);

  for (const reader of [admin, org.viewer]) {
    const { items } = await reader.call('listHistory', { id });
    expect(new Set(items.map(({ byName }) => byName))).toEqual(new Set([NAME]));
  }
  // An app of any version looks the author of a record up among these.
  const { items: people } = await org.viewer.call('listPeople', {});
  expect(shownName(people.find(each => each.id === photo.takenBy))).toBe(NAME);
  expect(await org.viewer.call('listChanges', { cursor })).toMatchObject({
    shipments: [{ id, createdBy: key.id }],
    photos: [{ takenBy: key.id }],
  });
  expect((await org.viewer.call('listChanges', {})).people).toContainEqual({
    id: key.id,
    displayName: NAME,
    active: true,
  });

  expect(await admin.call('getReport', report)).toMatchObject({
    outdated: false,
  });
  const pdf = await send(
    server,
    'getReportPdf',
    { id: report.id },
    bearerOf(admin),
  );
  const { text } = await readPdf(Buffer.from(await pdf.arrayBuffer()));
  expect(text).toContain(NAME);
});
