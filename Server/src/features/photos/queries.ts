import { type Insertable, sql, type Updateable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import {
  byPlace,
  type Photo,
  type PhotoTag,
  photoUrls,
  type Reply,
  type Shipment,
} from '@stowshot/data';

import { anyOf, NEXT_REVISION, notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';
import { keysOfPhoto } from '../../images/stored-photos';
import { addJob } from '../../jobs/jobs';
import { lockShipment } from '../shipments/queries';

const COLUMNS = [
  'id',
  'orgId',
  'shipmentId',
  'stepId',
  'storagePath',
  'sha256',
  'width',
  'height',
  'origin',
  'takenBy',
  'takenAt',
  'imported',
  'clockDoubtful',
  'deviceTime',
  'notBefore',
  'location',
  'receivedAt',
  'addedAfterSubmission',
  'ocrText',
  'damage',
  'drawing',
  'replaces',
  'inPlaceOf',
  'revision',
] as const;

function toPhoto(
  row: Pick<Photo, (typeof COLUMNS)[number]>,
  tags: PhotoTag[],
): Photo {
  return { ...row, ...photoUrls(row.id), uploadState: 'uploaded', tags };
}

/** Oldest first. The tags come in the same statement, so they always agree with `revision`. */
async function readPhotos(
  db: OrgDatabase,
  by: 'id' | 'shipmentId',
  ids: readonly string[],
): Promise<Photo[]> {
  const rows = await db
    .selectFrom('photos')
    .select(COLUMNS)
    .select(eb =>
      jsonArrayFrom(
        eb
          .selectFrom('photoTags as tag')
          .innerJoin('tagItems as item', 'item.id', 'tag.tagItemId')
          .innerJoin('steps', 'steps.id', 'item.stepId')
          .select([
            'item.id',
            'tag.value',
            'tag.quantity',
            'tag.source',
            'tag.valid',
          ])
          .whereRef('tag.photoId', '=', 'photos.id')
          .orderBy('steps.position')
          .orderBy('item.archived')
          .orderBy('item.position')
          .orderBy('item.id'),
      ).as('tags'),
    )
    .where(by, '=', anyOf(ids))
    .orderBy('takenAt')
    .orderBy('id')
    .execute();

  return rows.map(row =>
    toPhoto(
      row,
      row.tags.map(({ id, value, quantity, source, valid }) => ({
        photoId: row.id,
        tagItemId: id,
        value,
        ...(quantity && { quantity }),
        source,
        valid,
      })),
    ),
  );
}

/** Oldest first. */
export function findPhotos(
  db: OrgDatabase,
  ids: readonly string[],
): Promise<Photo[]> {
  return readPhotos(db, 'id', ids);
}

/** In the shipment's order. */
export async function photosOfShipment(
  db: OrgDatabase,
  shipmentId: string,
): Promise<Photo[]> {
  return (await photosOfEach(db, [shipmentId])).flat();
}

/** The photos of each shipment in its order, read in one statement. */
export async function photosOfEach(
  db: OrgDatabase,
  shipmentIds: readonly string[],
): Promise<Photo[][]> {
  const photos = await readPhotos(db, 'shipmentId', shipmentIds);
  return shipmentIds.map(id =>
    photos.filter(photo => photo.shipmentId === id).sort(byPlace),
  );
}

export async function requirePhoto(
  db: OrgDatabase,
  id: string,
): Promise<Photo> {
  const [photo] = await findPhotos(db, [id]);
  if (!photo) throw notFound();
  return photo;
}

/** Locks the shipment that a photo is in, and reads the photo as it then stands. */
export async function lockPhoto(
  db: OrgDatabase,
  id: string,
): Promise<{ photo: Photo; shipment: Shipment }> {
  const { shipmentId } = await requirePhotoFile(db, id);
  const shipment = await lockShipment(db, shipmentId);
  const photo = await requirePhoto(db, id);
  const movedMeanwhile = photo.shipmentId !== shipmentId;
  return movedMeanwhile ? lockPhoto(db, id) : { photo, shipment };
}

export function requirePhotoFile(
  db: OrgDatabase,
  id: string,
): Promise<{ shipmentId: string; storagePath: string; mediaType: string }> {
  return db
    .selectFrom('photos')
    .select(['shipmentId', 'storagePath', 'mediaType'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

export type UploadRemarks = Pick<
  Reply<'uploadPhoto'>,
  'rejectedTags' | 'notReplaced'
>;

/** The rejected tags and the retake's obstacle from a photo's first receipt, which a repeated upload gets again. */
export function findRemarks(
  db: OrgDatabase,
  id: string,
): Promise<UploadRemarks | undefined> {
  return db
    .selectFrom('photos')
    .select(['rejectedTags', 'notReplaced'])
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Gives the photo as it will be read once these tags are inserted too. */
export async function insertPhoto(
  db: OrgDatabase,
  photo: Insertable<OrgTables['photos']>,
  tags: PhotoTag[],
): Promise<Photo> {
  const insert = db.insertInto('photos').values(photo).returning(COLUMNS);
  return toPhoto(await insert.executeTakeFirstOrThrow(), tags);
}

/** Gives the photo as it then is, with the given tags. */
export async function savePhoto(
  db: OrgDatabase,
  { id, tags }: Pick<Photo, 'id' | 'tags'>,
  changes: Updateable<OrgTables['photos']>,
): Promise<Photo> {
  const row = await db
    .updateTable('photos')
    .set({ ...changes, revision: NEXT_REVISION })
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  return toPhoto(row, tags);
}

/**
 * Records a photo that has not arrived as deleted, so that its upload is refused. False if it has arrived, or was being
 * recorded just then.
 */
export async function barPhoto(db: OrgDatabase, id: string): Promise<boolean> {
  const barred = await db
    .insertInto('changes')
    .values({
      kind: 'photo',
      id,
      deleted: true,
      xid: sql`pg_current_xact_id()`,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();
  return barred.length > 0;
}

/** Its files go by a job that commits with the deletion. */
export async function erasePhoto(
  db: OrgDatabase,
  { id, storagePath }: Photo,
): Promise<void> {
  await db.deleteFrom('photos').where('id', '=', id).execute();
  await addJob(db, 'removeFiles', { keys: keysOfPhoto(storagePath) });
}
