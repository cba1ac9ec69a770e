import { type Selectable, sql } from 'kysely';

import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';

export type Change = Selectable<OrgTables['changes']>;
/** A place in the feed: a transaction id, then a kind and id within it. */
export type Place = readonly [xid: string, kind: string, id: string];

/** A transaction id before which every transaction has ended. */
export async function readHorizon(db: OrgDatabase): Promise<string> {
  const { xid } = await db
    .selectNoFrom(
      sql<string>`pg_snapshot_xmin(pg_current_snapshot())`.as('xid'),
    )
    .executeTakeFirstOrThrow();
  return xid;
}

/**
 * Transactions commit out of order, so a time or a counter as cursor would skip the slow ones. Stopping at
 * the horizon cannot: nothing new will ever appear before it.
 */
export function changesAfter(
  db: OrgDatabase,
  place: Place,
  horizon: string,
  limit: number,
): Promise<Change[]> {
  return db
    .selectFrom('changes')
    .selectAll()
    .where(sql<boolean>`(xid, kind, id) > (${sql.join(place)})`)
    .where('xid', '<', horizon)
    .orderBy('xid')
    .orderBy('kind')
    .orderBy('id')
    .limit(limit)
    .execute();
}
