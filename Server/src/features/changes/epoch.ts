import { sql } from 'kysely';

import type { Database } from '../../db/database';

// Restoring a dump makes the table anew, perhaps in another cluster. Recovering to a point in time, or
// promoting a standby, starts a new timeline, which leads the name of the log file. Each changes this.
const PRESENT_EPOCH = sql<string>`(
  select left(md5(concat_ws(' ',
    system_identifier, 'changes'::regclass::oid, left(pg_walfile_name(pg_current_wal_lsn()), 8)
  )), 12) from pg_control_system()
)`;

/**
 * The feed's epoch, renewed if the database has been restored.
 * After a restore, the feed's transaction ids mean nothing and devices may hold what the database has
 * lost. A new epoch voids their cursors, so that they start again.
 */
export function settleEpoch(db: Database): Promise<string> {
  return db.transaction().execute(async trx => {
    const { epoch, present } = await trx
      .selectFrom('feedEpoch')
      .select(['epoch', PRESENT_EPOCH.as('present')])
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (epoch !== present) {
      await trx.updateTable('feedEpoch').set({ epoch: present }).execute();
      await trx.updateTable('changes').set({ xid: '0' }).execute();
      // An upload that the backup caught half-way may well have been completed, so its file must stay.
      await trx.deleteFrom('newFiles').execute();
    }
    return present;
  });
}
