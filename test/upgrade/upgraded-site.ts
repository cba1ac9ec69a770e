import { cp } from 'node:fs/promises';

import getPort from 'get-port';
import type pg from 'pg';

import type { ServerParts } from '@stowshot/server';

import { startTestServer } from '../support/server';
import { bytesIn, pathIn, readFixture } from './fixtures';

/** As the first release works it out. A release that finds another one makes every device load everything again. */
const RELEASED_EPOCH = `
  select left(md5(concat_ws(' ',
    system_identifier, 'changes'::regclass::oid, left(pg_walfile_name(pg_current_wal_lsn()), 8)
  )), 12) from pg_control_system()`;

/** Everything that expires has as long left as on the day of the recording, and waiting jobs are due. */
async function stopTheCalendar(pool: pg.Pool, recordedAt: string) {
  const { rows } = await pool.query(
    `select table_name from information_schema.columns where column_name = 'expires_at'`,
  );
  for (const { table_name } of rows)
    await pool.query(
      `update ${table_name} set expires_at = expires_at + (now() - $1::timestamptz)`,
      [recordedAt],
    );
  await pool.query(
    'select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs',
  );
}

/**
 * A loaded dump counts as a restore, after which devices drop their old records. After an upgrade they keep them.
 * So this gives the feed the epoch that it would have had here, and transaction ids that count from 0, which every
 * cluster has passed. Resolves to each cursor and its counterpart.
 */
async function adoptFeed(pool: pg.Pool, cursors: string[]) {
  const { rows } = await pool.query(
    `update feed_epoch set epoch = (${RELEASED_EPOCH}) returning epoch`,
  );
  const swaps: Record<string, string> = {};
  for (const cursor of cursors) {
    const [, xid, ...rest] = String(Buffer.from(cursor, 'base64url')).split(
      ' ',
    );
    const earlier = await pool.query('select from changes where xid < $1', [
      xid,
    ]);
    const parts = [rows[0].epoch, earlier.rowCount, ...rest];
    swaps[cursor] = Buffer.from(parts.join(' ')).toString('base64url');
  }
  await pool.query(
    'update changes set xid = (select count(*) from changes earlier where earlier.xid < changes.xid)::text::xid8',
  );
  return swaps;
}

/** Today's server, started for the first time on the database and files that an earlier release left. */
export async function startUpgradedSite(
  format: string,
  website?: ServerParts['website'],
) {
  const recorded = readFixture(format, 'site');
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const swaps = { [recorded.url]: url };

  const site = await startTestServer(
    { PORT: String(port), PUBLIC_URL: url, AUTH_SECRET: recorded.authSecret },
    () => ({ website }),
    async ({ pool, settings }) => {
      const client = await pool.connect();
      // A dump changes its connection's settings, so that one is not used again.
      await client
        .query(String(bytesIn(format, 'database.sql')))
        .finally(() => client.release(true));
      await stopTheCalendar(pool, recorded.recordedAt);
      Object.assign(swaps, await adoptFeed(pool, recorded.cursors));
      await cp(pathIn(format, 'media'), settings.MEDIA_DIR, {
        recursive: true,
      });
    },
  );
  return { ...site, swaps };
}
