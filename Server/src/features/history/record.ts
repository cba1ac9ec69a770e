import { v7 as risingId } from 'uuid';

import type { HistoryAction, Person, Photo, ValueChange } from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';

export interface HistoryEvent {
  shipmentId: string;
  action: HistoryAction;
  subject?: string | null;
  photo?: Pick<Photo, 'id' | 'sha256'>;
  changes?: ValueChange[];
  searchText?: string;
}

// PostgreSQL takes 65,535 values in one statement.
const ROWS_AT_ONCE = 1000;

/** Adds to the history. `db` must be the transaction that makes the change, so that both are kept or neither. */
export async function recordHistory(
  { db, user }: { db: OrgDatabase; user: Pick<Person, 'id' | 'displayName'> },
  events: readonly HistoryEvent[],
): Promise<void> {
  const rows = events.map(({ photo, changes = [], ...event }) => ({
    ...event,
    // Keeps the order of entries made in the same millisecond.
    id: risingId(),
    by: user.id,
    byName: user.displayName,
    photoId: photo?.id,
    sha256: photo?.sha256,
    changes: JSON.stringify(changes),
  }));
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
    await db
      .insertInto('history')
      .values(rows.slice(start, start + ROWS_AT_ONCE))
      .execute();
  }
}
