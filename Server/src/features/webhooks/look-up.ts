// Looking up a host name holds one of the eight threads that Node gives to this (half of UV_THREADPOOL_SIZE), and
// cannot be cancelled. Receivers whose name servers are dead must leave some for other receivers, the database and mail.
import dns from 'node:dns/promises';
import type { LookupFunction } from 'node:net';

import { createLane } from '../../jobs/turns';

const lane = createLane({ slots: 6, mostWaiting: Infinity });

/** For a connection's `lookup` option. Tries that want the same name share one look-up, even one that outlasts them. */
export function lookUpInTurn(orgId: string): LookupFunction {
  return (host, options, done) => {
    lane
      .take(
        { orgId, urgency: 'awaited' },
        () => dns.lookup(host, options),
        host,
      )
      .then(
        found =>
          Array.isArray(found)
            ? done(null, found)
            : done(null, found.address, found.family),
        (error: Error) => done(error, []),
      );
  };
}
