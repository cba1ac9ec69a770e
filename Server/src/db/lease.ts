import { randomUUID } from 'node:crypto';

import { NOW, secondsFromNow } from './rows';
import type { OrgDatabase } from './scope';

// A server that dies stops extending its lease, and another can then take it.
const EXTEND_EVERY_MS = 5000;
const expiresAt = secondsFromNow(20);

/**
 * Does slow work that only one server at a time may do, without holding a connection meanwhile.
 * Resolves to undefined, with nothing done, if work of that name is under way.
 */
export async function withLease<Result extends object>(
  db: OrgDatabase,
  name: string,
  work: () => Promise<Result>,
): Promise<Result | undefined> {
  const id = randomUUID();
  const taken = await db
    .insertInto('leases')
    .values({ name, id, expiresAt })
    .onConflict(conflict =>
      conflict
        .columns(['orgId', 'name'])
        .doUpdateSet({ id, expiresAt })
        .where('leases.expiresAt', '<', NOW),
    )
    .returning('id')
    .executeTakeFirst();
  if (!taken) return undefined;

  const extension = db
    .updateTable('leases')
    .set({ expiresAt })
    .where('id', '=', id);
  // A failed extension is ignored, since the next comes before the lease expires.
  const timer = setInterval(
    () => void extension.execute().catch(() => undefined),
    EXTEND_EVERY_MS,
  );
  try {
    return await work();
  } finally {
    clearInterval(timer);
    await db.deleteFrom('leases').where('id', '=', id).execute();
  }
}
