import { v7 as risingId } from 'uuid';

import {
  BRAND,
  type HistoryAction,
  isAutomatic,
  type Photo,
  type Shipment,
  type ValueChange,
} from '@stowshot/data';

import { inBatches } from '../../db/rows';
import type { MemberContext } from '../../http/handler';
import { followHistory } from '../events/consequences';

export interface HistoryEvent {
  shipmentId: string;
  action: HistoryAction;
  subject?: string | null;
  photo?: Pick<Photo, 'id' | 'sha256'>;
  replaced?: Pick<Photo, 'id' | 'sha256'>;
  changes?: ValueChange[];
  searchText?: string;
  /** A deleted shipment as it last stood, for what follows the entry. It is not stored. */
  shipment?: Shipment;
}

/**
 * Adds to the history, and orders what follows from it. `db` must be the transaction that has just made the change,
 * so that all are kept or none.
 */
export async function recordHistory(
  { db, user }: MemberContext,
  events: readonly HistoryEvent[],
): Promise<void> {
  const doer = {
    byName: user.displayName,
    doneAt: user.doneAt,
    sentBy: user.sentBy?.id,
    sentByName: user.sentBy?.displayName,
  };
  const rows = events.map(({ photo, shipment, changes = [], ...event }) => ({
    ...event,
    // Keeps the order of entries made in the same millisecond.
    id: risingId(),
    by: user.id,
    ...(isAutomatic(event) ? { byName: BRAND.name } : doer),
    photoId: photo?.id,
    sha256: photo?.sha256,
    changes: JSON.stringify(changes),
  }));
  for (const batch of inBatches(rows))
    await db.insertInto('history').values(batch).execute();
  await followHistory(db, events);
}
