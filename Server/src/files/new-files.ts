// A file is stored before its record is committed, so a crash between the two leaves it behind. Only files
// noted here are ever cleared away: after a restore, one without a record may be the last copy of a photo.

import type { Database } from '../db/database';
import { secondsFromNow } from '../db/rows';
import type { OrgDatabase } from '../db/scope';
import { addJob } from '../jobs/jobs';
import { DAY } from '../utils/seconds';
import { recordedFiles } from './recorded-files';

/** Call it before the file is kept, and outside the transaction that writes the record `id`. */
export async function noteNewFile(
  db: OrgDatabase,
  id: string,
  key: string,
): Promise<void> {
  await db.insertInto('newFiles').values({ id, key }).execute();
}

/** Drops the notes that are a day old, and those of their files that no record names. */
export function settleNewFiles(db: Database): Promise<void> {
  return db.transaction().execute(async trx => {
    const strays = await trx
      .with('note', query =>
        query
          .deleteFrom('newFiles')
          .where('notedAt', '<', secondsFromNow(-DAY))
          .returningAll(),
      )
      .selectFrom('note')
      .select('note.key')
      .where(eb =>
        eb.not(
          eb.exists(
            eb
              .selectFrom(recordedFiles)
              .select('file.key')
              .whereRef('file.orgId', '=', 'note.orgId')
              .whereRef('file.id', '=', 'note.id')
              .whereRef('file.key', '=', 'note.key'),
          ),
        ),
      )
      .execute();
    if (strays.length > 0)
      await addJob(trx, 'removeFiles', { keys: strays.map(({ key }) => key) });
  });
}
