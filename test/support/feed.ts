import { LIMITS } from '@stowshot/data';

import type { Call } from '../../dev/api-client';

/** Resolves once the server holds a request to the feed. Its `reply` is a page, or the error that refused it. */
export async function holdFeed(call: Call) {
  const { nextCursor: cursor } = await call('listChanges', { cursor: 'now' });
  const reply = call('listChanges', {
    cursor,
    wait: LIMITS.feedWaitSeconds,
  }).catch(error => error);
  // By the time that a second one has run out, the first is in place.
  await call('listChanges', { cursor, wait: 1 });
  return { cursor, reply };
}
