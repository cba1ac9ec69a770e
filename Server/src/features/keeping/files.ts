// The files of an erased shipment. They go by a job that commits with the erasure, so a crash only delays them.

import type { ErasedFiles } from '@stowshot/data';

import { anyOf, secondsFromNow } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { FileStore } from '../../files/file-store';
import { addFormerFiles } from '../../files/new-files';
import { recordedFiles } from '../../files/recorded-files';
import { addJob } from '../../jobs/jobs';
import { MINUTE } from '../../utils/seconds';

/** A file that was noted longer ago is taken to have lost its writer in a crash. */
const WRITTEN_WITHIN = 10 * MINUTE;

export function orderPurge(
  db: OrgDatabase,
  erased: { orgId: string; shipmentId: string },
  afterSeconds = 0,
): Promise<void> {
  return addJob(db, 'purgeErased', erased, {
    replacesTwin: true,
    afterSeconds,
  });
}

/** Gives a function that tells how far an erased shipment's files have got. */
export async function statesOfFiles(
  db: OrgDatabase,
  shipmentIds: readonly string[],
): Promise<(shipmentId: string) => ErasedFiles> {
  // In one statement, since the job turns notes into former files.
  const left = await db
    .selectFrom('formerFiles')
    .select(eb => ['shipmentId', eb('state', '=', 'refused').as('isRefused')])
    .where('shipmentId', '=', anyOf(shipmentIds))
    .where('state', '<>', 'purged')
    .union(eb =>
      eb
        .selectFrom('newFiles')
        .select(note => [
          note.ref('shipmentId').$notNull().as('shipmentId'),
          note.lit(false).as('isRefused'),
        ])
        .where('shipmentId', '=', anyOf(shipmentIds)),
    )
    .execute();
  return shipmentId => {
    const own = left.filter(row => row.shipmentId === shipmentId);
    if (own.some(({ isRefused }) => isRefused)) return 'refused';
    return own.length > 0 ? 'removing' : 'gone';
  };
}

/** Settles the notes of files that were stored for the shipment lately. False while an upload or a print is still at work. */
export async function settleNotes(
  db: OrgDatabase,
  shipmentId: string,
): Promise<boolean> {
  const notes = await db
    .selectFrom('newFiles as note')
    .select(eb => [
      'note.key',
      eb('note.notedAt', '<', secondsFromNow(-WRITTEN_WITHIN)).as('isOld'),
      // Its photo has been moved to another shipment.
      eb
        .exists(
          eb
            .selectFrom(recordedFiles)
            .select('file.key')
            .whereRef('file.id', '=', 'note.id')
            .whereRef('file.key', '=', 'note.key'),
        )
        .as('isInUse'),
      eb
        .exists(
          eb
            .selectFrom('formerFiles')
            .select('formerFiles.key')
            .whereRef('formerFiles.key', '=', 'note.key'),
        )
        .as('isFormer'),
    ])
    .where('note.shipmentId', '=', shipmentId)
    .execute();
  const keysOf = (some: typeof notes): string[] => some.map(({ key }) => key);
  const settled = notes.filter(
    note => note.isOld || note.isInUse || note.isFormer,
  );
  await addFormerFiles(
    db,
    shipmentId,
    keysOf(settled.filter(note => !note.isInUse)),
  );
  await db
    .deleteFrom('newFiles')
    .where('key', '=', anyOf(keysOf(settled)))
    .execute();
  return settled.length === notes.length;
}

/** Purges the shipment's former files, or only those that are not purged yet. False if the store refuses any. */
export async function purgeFiles(
  db: OrgDatabase,
  files: FileStore,
  shipmentId: string,
  which: 'all' | 'rest',
): Promise<boolean> {
  const former = await db
    .selectFrom('formerFiles')
    .select('key')
    .where('shipmentId', '=', shipmentId)
    .$if(which === 'rest', query => query.where('state', '<>', 'purged'))
    .execute();
  let isGone = true;
  for (const { key } of former) {
    // Without its ending, an original's key stands for its copies too.
    const isPurged = await files.purge(
      key.endsWith('.pdf') ? key : key.replace(/\w+$/, ''),
    );
    isGone &&= isPurged;
    await db
      .updateTable('formerFiles')
      .set({ state: isPurged ? 'purged' : 'refused' })
      .where('key', '=', key)
      .execute();
  }
  return isGone;
}
