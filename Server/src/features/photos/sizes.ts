import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { asServer } from '../../db/principal';
import { type OrgDatabase, scopeTo } from '../../db/scope';
import type { FileStore } from '../../files/file-store';
import { keysOfPhoto, photoIdOf } from '../../images/stored-photos';
import { addJob } from '../../jobs/jobs';

const MEASURED_AT_ONCE = 500;

/** For the storage figures. It is the original's size, until `measurePhoto` adds the copies. */
export async function addPhotoSize(
  db: OrgDatabase,
  photoId: string,
  bytes: number,
): Promise<void> {
  const day = sql<string>`(now() at time zone 'UTC')::date`;
  await db.insertInto('photoSizes').values({ photoId, day, bytes }).execute();
}

/** For the storage figures: records what a photo's original and copies take up in the store now. */
export async function measurePhoto(
  db: Database,
  files: FileStore,
  { orgId, storagePath }: Record<'orgId' | 'storagePath', string>,
  photoId = photoIdOf(storagePath),
): Promise<void> {
  const sizes = await Promise.all(
    keysOfPhoto(storagePath).map(key => files.sizeOf(key)),
  );
  await scopeTo(db, asServer(orgId))
    .updateTable('photoSizes')
    .set({ bytes: sizes.reduce((sum, size) => sum + size) })
    .where('photoId', '=', photoId)
    .execute();
}

function findUnmeasured(
  db: Database,
  limit: number,
): Promise<Record<'orgId' | 'id' | 'storagePath', string>[]> {
  return db
    .selectFrom('photoSizes as size')
    .innerJoin('photos', join =>
      join
        .onRef('photos.orgId', '=', 'size.orgId')
        .onRef('photos.id', '=', 'size.photoId'),
    )
    .select(['photos.orgId', 'photos.id', 'photos.storagePath'])
    .where('size.bytes', 'is', null)
    .limit(limit)
    .execute();
}

/** For the photos that are older than the storage figures, in every organisation. */
export async function orderMeasuring(db: Database): Promise<void> {
  if ((await findUnmeasured(db, 1)).length > 0)
    await addJob(db, 'measureOldPhotos', {}, { replacesTwin: true });
}

export async function measureOldPhotos(
  db: Database,
  files: FileStore,
): Promise<void> {
  for (const photo of await findUnmeasured(db, MEASURED_AT_ONCE))
    await measurePhoto(db, files, photo, photo.id);
  await mergeStorageChanges(db);
  await orderMeasuring(db);
}

/** Leaves one row for each organisation and day. */
export async function mergeStorageChanges(db: Database): Promise<void> {
  await sql`
    with merged as (
      delete from storage_changes
      where (org_id, day) in (select org_id, day from storage_changes group by 1, 2 having count(*) > 1)
      returning *
    )
    insert into storage_changes
    select org_id, day, sum(photos), sum(unmeasured), sum(photo_bytes), sum(report_bytes) from merged group by 1, 2
  `.execute(db);
}
