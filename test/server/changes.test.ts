import { afterAll, expect, test, vi } from 'vitest';

import type { Changes } from '@stowshot/data';
import { startServer } from '@stowshot/server';

import { bearerOf, send } from '../support/http';
import {
  createOrganisation,
  type TestOrganisation,
} from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);

/** The feed waits for older transactions anywhere in the cluster, those of other test files included. */
async function settle() {
  const { rows } = await server.pool.query(
    'select pg_current_xact_id() as xid',
  );
  const passed = 'select where pg_snapshot_xmin(pg_current_snapshot()) > $1';
  await vi.waitUntil(
    async () => (await server.pool.query(passed, [rows[0].xid])).rowCount,
    50_000,
  );
}

async function pull(org: TestOrganisation, cursor?: string) {
  await settle();
  return org.viewer.call('listChanges', { cursor });
}

test("a device learns of colleagues' changes and deletions, once each", async () => {
  const org = await createOrganisation(server);
  const start = await pull(org);
  expect(start).toMatchObject({
    me: { role: 'viewer' },
    organisation: { id: org.id },
    steps: org.steps,
  });
  expect(start.people).toHaveLength(3);

  const { id, shipmentId } = await org.upload(await org.draft());
  const now = await pull(org, 'now');
  expect(now).toMatchObject({ steps: [], shipments: [], photos: [] });

  await org.tag({ id }, { Packages: '4' });
  await org.operator.call('updateMe', { displayName: 'Night Shift' });
  await org.admin.call('updateStep', { id: org.stepId('Seal'), items: [] });
  const edited = await pull(org, now.nextCursor);
  expect(edited).toMatchObject({
    shipments: [{ id: shipmentId, revision: 2 }],
    photos: [{ id, tags: [{ value: '4' }] }],
    people: [{ displayName: 'Night Shift' }],
    steps: [{ name: 'Seal', items: [] }],
  });

  await org.admin.call('deleteShipment', { id: shipmentId });
  const emptied = await pull(org, edited.nextCursor);
  expect(emptied).toMatchObject({
    shipments: [],
    deleted: [
      { kind: 'photo', id },
      { kind: 'shipment', id: shipmentId },
    ],
  });
  expect(await pull(org, emptied.nextCursor)).toMatchObject({
    deleted: [],
    hasMore: false,
  });
});

test('a change that commits late is not skipped', async () => {
  const org = await createOrganisation(server);
  const { id } = await org.draft();
  const start = await pull(org, 'now');

  const slow = await server.pool.connect();
  await slow.query('begin');
  await slow.query(`update shipments set reference = 'Slow' where id = $1`, [
    id,
  ]);
  await org.draft({ reference: 'Quick' });
  const during = await org.viewer.call('listChanges', {
    cursor: start.nextCursor,
  });
  await slow.query('commit');
  slow.release();

  const seen = [
    ...during.shipments,
    ...(await pull(org, during.nextCursor)).shipments,
  ];
  expect(seen.map(shipment => shipment.reference).sort()).toEqual([
    'Quick',
    'Slow',
  ]);
});

test('a long history comes in pages, even from one transaction', async () => {
  const org = await createOrganisation(server);
  await server.pool.query(
    `insert into report_templates select $1, gen_random_uuid(), 'Claim', '', '{}', 1 from generate_series(1, 450)`,
    [org.id],
  );
  const pages: Changes[] = [await pull(org)];
  while (pages.at(-1)!.hasMore)
    pages.push(await pull(org, pages.at(-1)!.nextCursor));

  const ids = pages.flatMap(page => page.templates.map(({ id }) => id));
  expect([pages.length, ids.length, new Set(ids).size]).toEqual([3, 450, 450]);
});

test('a restart keeps cursors; a restore from a backup voids them and offers everything again', async () => {
  const org = await createOrganisation(server);
  const { nextCursor } = await pull(org);
  const bearer = bearerOf(org.viewer);
  async function pullAfterRestart(cursor?: string) {
    const restarted = await startServer(server.parts);
    const response = await send(restarted, 'listChanges', { cursor }, bearer);
    return response.json().finally(restarted.stop);
  }
  expect((await pullAfterRestart(nextCursor)).steps).toEqual([]);

  // As a device is left when the database's disk is rolled back to a snapshot.
  const ahead = Buffer.from(nextCursor, 'base64url')
    .toString()
    .replace(/ \d+ /, ' 999999999999 ');
  await expect(
    pull(org, Buffer.from(ahead).toString('base64url')),
  ).rejects.toMatchObject({ problem: { code: 'cursor_expired' } });

  // As a restore leaves it: made anew, with another cluster's transaction ids.
  await server.pool.query(`
    alter table changes rename to dumped;
    create table changes (like dumped including all);
    insert into changes select org_id, kind, id, deleted, '999999999999' from dumped`);
  expect((await pullAfterRestart(nextCursor)).code).toBe('cursor_expired');
  expect((await pullAfterRestart()).steps).toEqual(org.steps);
});
