import { sql } from 'kysely';

import {
  isNumberKind,
  isStorable,
  NUMBER_KINDS,
  type Photo,
  type PhotoTag,
  plainTagValue,
  reviewTags,
  type TagEdit,
  type TagItem,
  type TagReview,
  toSearchKey,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';

/** The tags of a shipment that these edits could duplicate. */
async function findRivals(
  db: OrgDatabase,
  shipmentId: string,
  edits: readonly TagEdit[],
  items: readonly TagItem[],
): Promise<Pick<PhotoTag, 'photoId' | 'tagItemId' | 'value'>[]> {
  const wanted = items
    .filter(item => isNumberKind(item.kind))
    .flatMap(({ id }) =>
      edits
        .filter(edit => edit.tagItemId === id)
        .map(edit => toSearchKey(edit.value))
        .filter(isStorable)
        .map(key => sql`(${id}::uuid, md5(${key}))`),
    );
  if (wanted.length === 0) return [];
  // Worded so that PostgreSQL uses the shipment's index of numbers, and not the one for searching every tag.
  return db
    .selectFrom('photoTags')
    .select(['photoId', 'tagItemId', 'value'])
    .where('shipmentId', '=', shipmentId)
    .where('kind', 'in', NUMBER_KINDS)
    .where(
      sql<boolean>`(tag_item_id, md5(search_key)) in (${sql.join(wanted)})`,
    )
    .execute();
}

/** Judges edits to a photo's tags against the rest of its shipment, which must be locked. Saves nothing. */
export async function reviewInShipment(
  db: OrgDatabase,
  photo: Pick<Photo, 'id' | 'shipmentId' | 'tags'>,
  edits: readonly TagEdit[],
  items: readonly TagItem[],
): Promise<TagReview> {
  const rivals = await findRivals(db, photo.shipmentId, edits, items);
  return reviewTags(photo, edits, items, rivals);
}

export async function insertTags(
  db: OrgDatabase,
  { shipmentId, takenAt }: Pick<Photo, 'shipmentId' | 'takenAt'>,
  tags: readonly PhotoTag[],
  items: readonly TagItem[],
): Promise<void> {
  const rows = items.flatMap(({ id, kind }) =>
    tags
      .filter(tag => tag.tagItemId === id)
      .map(tag => ({
        ...tag,
        shipmentId,
        takenAt,
        kind,
        searchKey: toSearchKey(plainTagValue(kind, tag.value)),
      })),
  );
  if (rows.length > 0) await db.insertInto('photoTags').values(rows).execute();
}

export async function eraseTags(
  db: OrgDatabase,
  photoId: string,
): Promise<void> {
  await db.deleteFrom('photoTags').where('photoId', '=', photoId).execute();
}
