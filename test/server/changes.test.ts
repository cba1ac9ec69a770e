import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import type { Changes } from '@stowshot/data';
import { startServer } from '@stowshot/server';

import { withMaintenanceDatabase } from '../../dev/environment/postgres';
import { bearerOf, send } from '../support/http';
import {
  createOrganisation,
  refusalOf,
  type TestOrganisation,
} from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);

const pull = (org: TestOrganisation, cursor?: string) =>
  org.viewer.call('listChanges', { cursor });

async function begin(pool = server.pool) {
  const client = await pool.connect();
  await client.query('begin; select pg_current_xact_id()');
  return {
    query: (text, values) => client.query(text, values),
    end: (how = 'commit') => client.query(how).finally(() => client.release()),
  };
}

async function addTemplates(writer, org: TestOrganisation, count: number) {
  const { rows } = await writer.query(
    `insert into report_templates select $1, gen_random_uuid(), 'Claim', '', '{}', 1 from generate_series(1, $2) returning id`,
    [org.id, count],
  );
  return rows.map(({ id }) => id);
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

test('an open transaction, here or in another database, hides nothing, and is not skipped when it commits', async () => {
  const org = await createOrganisation(server);
  const { id } = await org.draft();
  const start = await pull(org, 'now');

  const slow = await begin();
  await slow.query(`update shipments set reference = 'Slow' where id = $1`, [
    id,
  ]);
  const during = await withMaintenanceDatabase(async elsewhere => {
    await elsewhere.query('begin; select pg_current_xact_id()');
    await org.draft({ reference: 'Quick' });
    return pull(org, start.nextCursor);
  });
  await slow.end();

  expect([during, await pull(org, during.nextCursor)]).toMatchObject([
    { shipments: [{ reference: 'Quick' }] },
    { shipments: [{ reference: 'Slow' }] },
  ]);
});

test('however transactions and pages interleave, each committed change comes once', async () => {
  const org = await createOrganisation(server);
  const move = fc.record({
    writer: fc.nat(3),
    act: fc.constantFrom(1, 130, 250, 'commit', 'commit', 'rollback', 'pull'),
  });
  const moves = fc.array(move, { minLength: 25, maxLength: 40 });
  const property = fc.asyncProperty(moves, async script => {
    const open = new Map();
    const committed: string[] = [];
    const seen: string[] = [];
    let cursor = (await pull(org, 'now')).nextCursor;
    async function turnPage() {
      const page = await pull(org, cursor);
      seen.push(...page.templates.map(({ id }) => id));
      cursor = page.nextCursor;
      if (!page.hasMore) expect(seen.toSorted()).toEqual(committed.toSorted());
      return page.hasMore;
    }
    async function end(writer: number, how: string) {
      const { trx, ids } = open.get(writer);
      open.delete(writer);
      await trx.end(how);
      if (how === 'commit') committed.push(...ids);
    }

    try {
      for (const { writer, act } of script) {
        if (typeof act === 'number') {
          if (!open.has(writer))
            open.set(writer, { trx: await begin(), ids: [] });
          const { trx, ids } = open.get(writer);
          ids.push(...(await addTemplates(trx, org, act)));
        } else if (act !== 'pull' && open.has(writer)) await end(writer, act);
        else await turnPage();
      }
    } finally {
      for (const writer of open.keys()) await end(writer, 'commit');
    }
    while (await turnPage());
  });
  await fc.assert(property, { numRuns: 10, endOnFailure: true });
});

test('a device that is further behind than it cares to read is told so at once', async () => {
  const org = await createOrganisation(server);
  const { nextCursor: cursor } = await pull(org, 'now');
  await addTemplates(server.pool, org, 450);
  const ask = maxBehind =>
    org.viewer.call('listChanges', { cursor, maxBehind });

  expect(await refusalOf(ask(449))).toMatchObject({ code: 'cursor_expired' });
  expect(await ask(450)).toMatchObject({ hasMore: true });
});

test('a long history comes in pages, even from one transaction', async () => {
  const org = await createOrganisation(server);
  await addTemplates(server.pool, org, 450);
  const pages: Changes[] = [await pull(org)];
  while (pages.at(-1)!.hasMore)
    pages.push(await pull(org, pages.at(-1)!.nextCursor));

  const ids = pages.flatMap(page => page.templates.map(({ id }) => id));
  expect([pages.length, ids.length, new Set(ids).size]).toEqual([3, 450, 450]);
});

test('a cursor that the first release gave in mid-transaction goes on from there', async () => {
  const org = await createOrganisation(server);
  const ids = (await addTemplates(server.pool, org, 3)).sort();
  const later = await org.draft();
  const { rows } = await server.pool.query(
    `select concat_ws(' ', epoch, xid, kind, id) as place from feed_epoch, changes where id = $1`,
    [ids[1]],
  );
  expect(
    await pull(org, Buffer.from(rows[0].place).toString('base64url')),
  ).toMatchObject({
    steps: [],
    templates: [{ id: ids[2] }],
    shipments: [later],
  });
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
