// A transaction that calls NOTIFY holds one lock, shared by the whole cluster, until its commit is on disk, so uploads
// would commit one at a time. The triggers therefore only raise a notice to the writing connection, and its pool calls
// NOTIFY after the commit.

import { setTimeout } from 'node:timers/promises';

import type pg from 'pg';
import type { Logger } from 'pino';

/** Each notification names an audience for which something may have changed. */
export const CHANGES_CHANNEL = 'changes';
/** Without this, as in `psql`, the triggers notify by themselves. */
export const NOTIFY_LATER = 'set stowshot.notifies_later = on';

/** The code with which `announce_change` tells a connection. */
const CHANGE_NOTICE = 'SS001';
const GATHER_MS = 25;

const lastAnnouncements = new WeakMap<pg.Pool, Promise<unknown>>();

/** Those who share a change feed, as `announce_change` names them: one customer's viewers, or all other members. */
export function audienceOf(orgId: string, customerId: string | null): string {
  return customerId ? `${orgId} ${customerId}` : orgId;
}

/**
 * Notifies other servers of the changes that this pool commits. A lost notification only delays its change, until a
 * held request ends and the next reads the feed.
 */
export function announceChanges(pool: pg.Pool, logger: Logger): void {
  const toldOf = new WeakMap<pg.PoolClient, string[]>();
  const unannounced = new Set<string>();

  async function announce(): Promise<void> {
    await Promise.all([lastAnnouncements.get(pool), setTimeout(GATHER_MS)]);
    const audiences = [...unannounced];
    unannounced.clear();
    await pool
      .query('select pg_notify($1, unnest($2::text[]))', [
        CHANGES_CHANNEL,
        audiences,
      ])
      .catch((error: Error) =>
        logger.warn(`Could not announce a change: ${error.message}`),
      );
  }

  pool.on('connect', client => {
    const audiences: string[] = [];
    toldOf.set(client, audiences);
    client.on('notice', ({ code, message }) => {
      if (code === CHANGE_NOTICE && message) audiences.push(message);
    });
  });
  // A connection is released only after its transaction has ended.
  pool.on('release', (_error, client) => {
    for (const audience of toldOf.get(client)?.splice(0) ?? []) {
      if (unannounced.size === 0) lastAnnouncements.set(pool, announce());
      unannounced.add(audience);
    }
  });
}

export async function untilAnnounced(pool: pg.Pool): Promise<void> {
  await lastAnnouncements.get(pool);
}
