import { createLane } from '../jobs/turns';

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
  transact: () => Promise<Result>,
): Promise<Result> {
  return lane.take({ orgId, urgency: 'awaited' }, transact);
}
