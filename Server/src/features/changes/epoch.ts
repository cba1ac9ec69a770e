import { sql } from 'kysely';

import type { Database } from '../../db/database';

// Restoring a dump makes the table anew, perhaps in another cluster, and either changes this.
const PRESENT_EPOCH = sql<string>`(
  select left(md5(system_identifier || ' ' || 'changes'::regclass::oid), 12) from pg_control_system()
)`;

/**
 * After a restore, the feed's transaction ids mean nothing and devices may hold what the database has
 * lost. A new epoch voids their cursors, so that they start again.
 */
export async function renewEpochIfRestored(db: Database): Promise<void> {
  await db.transaction().execute(async trx => {
    const renewed = await trx
      .updateTable('feedEpoch')
      .set({ epoch: PRESENT_EPOCH })
      .where('epoch', '<>', PRESENT_EPOCH)
      .returning('epoch')
      .executeTakeFirst();
    if (renewed) await trx.updateTable('changes').set({ xid: '0' }).execute();
  });
}
