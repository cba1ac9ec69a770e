import type { OrgDatabase } from '../db/scope';
import { createLane } from '../jobs/turns';
import type { MemberContext } from './handler';

export const REQUEST_CONNECTIONS = 10;

// Only each organisation's share is limited here. The pool itself limits them all.
const lane = createLane({
  slots: Number.MAX_SAFE_INTEGER,
  mostEach: REQUEST_CONNECTIONS - 2,
  mostWaiting: Infinity,
});

/**
 * Starts a transaction once its organisation may have another connection. One that waits for a lock keeps its
 * connection, so a dock that waits for a long import would otherwise leave none for anybody else.
 */
export function withinShare<Result>(
  orgId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  return lane.take({ orgId, urgency: 'awaited' }, work);
}

/** For a handler that opens its own transaction. */
export function transact<Result>(
  { db, user }: MemberContext,
  work: (trx: OrgDatabase) => Promise<Result>,
): Promise<Result> {
  return withinShare(user.orgId, () => db.transaction().execute(work));
}
