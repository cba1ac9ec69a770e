import { afterAll, expect, onTestFinished, test } from 'vitest';

import { startServer } from '@stowshot/server';

import { apiClient } from '../../dev/api-client';
import { withMaintenanceDatabase } from '../../dev/environment/postgres';
import { closePool, openPool } from '../../Server/src/db/database';
import { layCable } from '../support/cable';
import { holdFeed } from '../support/feed';
import { createOrganisation } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const { parts, settings } = server;
const org = await createOrganisation(server);

async function startSecondServer(DATABASE_URL = settings.DATABASE_URL) {
  const { url, stop } = await startServer({
    ...parts,
    settings: { ...settings, DATABASE_URL },
  });
  onTestFinished(stop);
  return { call: apiClient(url, org.viewer.accessToken), stop };
}

test("a held request brings a colleague's change from another server, and ignores other organisations", async () => {
  const { call } = await startSecondServer();
  const { reply } = await holdFeed(call);
  await (await createOrganisation(server)).draft();
  const shipment = await org.draft();
  expect(await reply).toMatchObject({ shipments: [shipment], canWait: true });
});

test('a change that is made in the database itself is announced too', async () => {
  const { id } = await org.draft();
  const { reply } = await holdFeed(org.viewer.call);
  await server.pool.query(
    `update shipments set reference = 'By hand' where id = $1`,
    [id],
  );
  expect(await reply).toMatchObject({ shipments: [{ reference: 'By hand' }] });
});

test("a change of the organisation's settings is news, also between two requests", async () => {
  const { cursor, reply } = await holdFeed(org.viewer.call);
  await org.admin.call('updateOrganisation', { name: 'Renamed' });
  for (const page of [
    await reply,
    await org.viewer.call('listChanges', { cursor, wait: 55 }),
  ]) {
    expect(page.organisation.name).toBe('Renamed');
    expect(page.nextCursor).not.toBe(cursor);
  }
});

test('someone who is signed out, demoted or removed meanwhile is told that, and nothing more', async () => {
  const { admin, operator } = await createOrganisation(server);
  const refused = { problem: { code: 'not_signed_in' } };
  const anyone = apiClient(server.url);
  const { email, password, id } = operator;
  const { accessToken, refreshToken } = await anyone('signIn', {
    email,
    password,
  });
  const [leaving, staying] = await Promise.all([
    holdFeed(apiClient(server.url, accessToken)),
    holdFeed(operator.call),
  ]);
  await anyone('signOut', { refreshToken });
  expect(await leaving.reply).toMatchObject(refused);

  await admin.call('updateUser', { id, role: 'viewer' });
  expect(await staying.reply).toMatchObject({ me: { id, role: 'viewer' } });

  const [removed, remover] = await Promise.all([
    holdFeed(operator.call),
    holdFeed(admin.call),
  ]);
  await admin.call('removeUser', { id });
  expect(await removed.reply).toMatchObject(refused);
  expect(await remover.reply).toMatchObject({
    me: { id: admin.id },
    people: [{ id }],
  });
});

test('held requests stay out of the log', async () => {
  const lines = () => server.log.filter(line => line.includes('/api/changes'));
  const before = lines().length;
  const { reply } = await holdFeed(org.viewer.call);
  await org.draft();
  await reply;
  // The one that fetched the cursor.
  expect(lines()).toHaveLength(before + 1);
});

test('a server that stops answers its held requests, and says not to wait again', async () => {
  const { call, stop } = await startSecondServer();
  const { reply } = await holdFeed(call);
  await stop();
  expect(await reply).toMatchObject({ shipments: [], canWait: false });
});

test('after a restart of the database, requests are held and woken again', async () => {
  const cable = await layCable(settings.DATABASE_URL, 5432);
  const { call } = await startSecondServer(cable.url);
  const before = await holdFeed(call);
  cable.cut();
  expect(await before.reply).toMatchObject({ canWait: false });
  cable.mend();
  await expect
    .poll(() => call('checkHealth', {}))
    .toMatchObject({ feed: 'live' });

  const { reply } = await holdFeed(call);
  const shipment = await org.draft();
  expect(await reply).toMatchObject({ shipments: [shipment] });
});

test('while a server cannot listen, it is healthy but lagging, and devices poll', async () => {
  const { nextCursor: cursor } = await org.viewer.call('listChanges', {
    cursor: 'now',
  });
  const name = new URL(settings.DATABASE_URL).pathname.slice(1);
  const allowConnections = (allow: boolean) =>
    withMaintenanceDatabase(client =>
      client.query(`alter database ${name} allow_connections ${allow}`),
    );
  onTestFinished(() => allowConnections(true));
  const health = () => org.viewer.call('checkHealth', {});

  await allowConnections(false);
  await withMaintenanceDatabase(client =>
    client.query(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and query = 'listen changes'`,
      [name],
    ),
  );
  await expect.poll(health).toEqual({ status: 'ok', feed: 'lagging' });
  expect(
    await org.viewer.call('listChanges', { cursor, wait: 55 }),
  ).toMatchObject({ canWait: false });

  await allowConnections(true);
  await expect.poll(health).toEqual({ status: 'ok', feed: 'live' });
});

test("a server's transaction does not notify, which would make commits take turns", async () => {
  const { id } = await org.draft();
  const pool = openPool(settings.DATABASE_URL, 2, parts.logger);
  const [writer, listener] = [await pool.connect(), await pool.connect()];
  onTestFinished(() => (listener.release(), closePool(pool)));
  const heard: string[] = [];
  listener.on('notification', ({ processId, payload }) => {
    if (processId === writer.processID) heard.push(payload);
  });
  await listener.query('listen changes');

  for (const reference of ['A', 'B'])
    await writer.query('update shipments set reference = $1 where id = $2', [
      reference,
      id,
    ]);
  await writer.query(`notify changes, 'committed'`);
  writer.release();
  await expect.poll(() => heard).toEqual(['committed', org.id]);
});
