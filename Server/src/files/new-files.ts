// A file is stored before its record is committed, so a crash between the two leaves it behind. Each is therefore first
// noted in the table `newFiles`, and only noted files are ever cleared away: after a restore, a file without a record
// may be the last copy of a photo.

import type { Database } from '../db/database';
import { asServer } from '../db/principal';
import { inBatches, notFound, secondsFromNow } from '../db/rows';
import { type OrgDatabase, scopeTo } from '../db/scope';
import { addJob } from '../jobs/jobs';
import { DAY } from '../utils/seconds';
import type { FileStore } from './file-store';
import { recordedFiles } from './recorded-files';

interface NewFile {
  /** Of the record that is about to name it. */
  id: string;
  shipmentId: string;
  key: string;
}

/**
 * Call it before the file is kept, and outside the transaction that writes its record. It refuses if the shipment has
 * gone, since a store with Object Lock would never give the file up again.
 */
export async function noteNewFile(
  db: OrgDatabase,
  { id, shipmentId, key }: NewFile,
): Promise<void> {
  const note = await db
    .insertInto('newFiles')
    .values(eb => ({
      id,
      key,
      shipmentId: eb
        .selectFrom('shipments')
        .select('shipments.id')
        .where('shipments.id', '=', shipmentId),
    }))
    .returning('shipmentId')
    .executeTakeFirstOrThrow();
  if (note.shipmentId) return;
  await db.deleteFrom('newFiles').where('key', '=', key).execute();
  throw notFound();
}

/** For a noted file that no record will name. */
export async function dropNewFile(
  db: OrgDatabase,
  files: FileStore,
  { shipmentId, key }: NewFile,
): Promise<void> {
  await files.remove([key]);
  // If the database is out of reach, the file's row in `newFiles` remains, and `settleNewFiles` does this later.
  await addFormerFiles(db, shipmentId, [key]).catch(() => undefined);
}

/** Remembers files that a shipment no longer names, so that its erasure purges them too. */
export async function addFormerFiles(
  db: OrgDatabase,
  shipmentId: string,
  keys: readonly string[],
): Promise<void> {
  for (const batch of inBatches(keys))
    await db
      .insertInto('formerFiles')
      .values(batch.map(key => ({ shipmentId, key })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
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
      .select(['note.orgId', 'note.shipmentId', 'note.key'])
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
    for (const { orgId, shipmentId, key } of strays)
      if (shipmentId)
        await addFormerFiles(scopeTo(trx, asServer(orgId)), shipmentId, [key]);
    if (strays.length > 0)
      await addJob(trx, 'removeFiles', { keys: strays.map(({ key }) => key) });
  });
}
