import { type Selectable, sql } from 'kysely';

import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';

export type Change = Selectable<OrgTables['changes']>;
/** A place in the feed: a transaction id, then a kind and id within it. */
export type Place = readonly [xid: string, kind: string, id: string];

interface FeedState {
  epoch: string;
  /** Every transaction before this one has ended. */
  horizon: string;
}

export async function feedState(db: OrgDatabase): Promise<FeedState> {
  return db
    .selectNoFrom([
      // The one table that is shared by all organisations, and so lies outside the scope.
      sql<string>`(select epoch from feed_epoch)`.as('epoch'),
      sql<string>`pg_snapshot_xmin(pg_current_snapshot())`.as('horizon'),
    ])
    .executeTakeFirstOrThrow();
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
