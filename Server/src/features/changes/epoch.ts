import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { NOW } from '../../db/rows';

// From the control file, since Aurora refuses the functions that name the log. A promoted standby has its new
// timeline only in the recovery fields until its first checkpoint ends and clears them, so they are read first.
const TIMELINE = sql`greatest(
  (select min_recovery_end_timeline from pg_control_recovery()),
  (select timeline_id from pg_control_checkpoint())
)`;

// Restoring a dump makes the table anew, perhaps in another cluster. Recovering to a point in time, or
// promoting a standby, starts a new timeline. Each changes this, and so would any change to the formula.
const PRESENT_EPOCH = sql<string>`(
  select left(md5(concat_ws(' ',
    system_identifier, 'changes'::regclass::oid, lpad(upper(to_hex(${TIMELINE})), 8, '0')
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
      await trx.updateTable('customerChanges').set({ xid: '0' }).execute();
      // An upload that the backup caught half-way may well have been completed, so its file must stay.
      await trx.deleteFrom('newFiles').execute();
      // A hold or a longer keeping time may have been lost, so each keeping time gives its week of notice again.
      await trx.updateTable('keepingChoices').set({ chosenAt: NOW }).execute();
    }
    return present;
  });
}
