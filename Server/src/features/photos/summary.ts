import { jsonArrayFrom } from 'kysely/helpers/postgres';

import {
  byPlace,
  COVER_PHOTO_COUNT,
  failedChecksOf,
  followTags,
  indexItems,
  isNumberKind,
  NUMBER_FIELDS,
  type Photo,
  type PhotoSummary,
  type PhotoTag,
  refuseIf,
  roomRefusal,
  type Shipment,
  type Step,
  summarisePhotos,
  type TagChange,
} from '@stowshot/data';

import { anyOf } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { mentionedSteps, mentionsIn } from '../masters/step-queries';
import { saveShipment } from '../shipments/queries';
import { photosOfShipment } from './queries';

/**
 * A locked shipment's numbers once this photo has other tags, of these steps, or none. The other photos are read
 * only if this one held a number that follows the tags.
 */
export async function numbersAfter(
  db: OrgDatabase,
  shipment: Shipment,
  photo: Photo,
  change: Pick<TagChange, 'after' | 'edits'> = {},
  steps: readonly Step[] = [],
): Promise<Partial<Shipment>> {
  const before = photo.tags;
  const heldOne = shipment.numbersFromTags.some(
    kind =>
      isNumberKind(kind) &&
      before.some(tag => tag.value === shipment[NUMBER_FIELDS[kind]]),
  );
  if (!heldOne) return followTags(shipment, change, indexItems(steps));
  const photos = await photosOfShipment(db, shipment.id);
  const others = photos.flatMap(({ id, tags }) =>
    id === photo.id ? [] : tags,
  );
  const theirs = await mentionedSteps(db, mentionsIn([photo, ...photos]));
  const items = indexItems([...theirs, ...steps]);
  return followTags(shipment, { ...change, before, others }, items);
}

/** Counts a photo that has just joined a locked shipment, at the same cost for the 2,000th as for the first. */
export async function countIn(
  db: OrgDatabase,
  shipment: Shipment,
  photo: Photo,
  steps: readonly Step[],
  edits?: TagChange['edits'],
): Promise<Shipment> {
  refuseIf(roomRefusal(shipment));
  // Photos do not arrive in the order in which they were taken.
  const covers = await db
    .selectFrom('photos')
    .select(['id', 'takenAt', 'inPlaceOf'])
    .where('id', '=', anyOf([...shipment.coverPhotoIds, photo.id]))
    .execute();
  const items = indexItems(steps);
  return saveShipment(
    db,
    shipment,
    {
      ...summarisePhotos([photo], items, shipment),
      coverPhotoIds: covers
        .sort(byPlace)
        .slice(0, COVER_PHOTO_COUNT)
        .map(({ id }) => id),
      ...followTags(shipment, { after: photo.tags, edits }, items),
    },
    photo.tags,
  );
}

/** For a photo that has just left a locked shipment. */
export async function countOut(
  db: OrgDatabase,
  shipment: Shipment,
  photo: Photo,
): Promise<Shipment> {
  return saveShipment(db, shipment, {
    ...(await recount(db, shipment.id)),
    ...(await numbersAfter(db, shipment, photo)),
  });
}

/** For a retake that has just taken an old photo's place in a locked shipment. */
export async function countSwap(
  db: OrgDatabase,
  shipment: Shipment,
  [old, photo]: [Photo, Photo],
  steps: readonly Step[],
  edits: TagChange['edits'],
): Promise<Shipment> {
  const asInherited = { ...photo, tags: old.tags };
  const change = { after: photo.tags, edits };
  return saveShipment(db, shipment, {
    ...(await recount(db, shipment.id)),
    ...(await numbersAfter(db, shipment, asInherited, change, steps)),
  });
}

/** Reads all of a shipment's photos, so it is kept for when something has been taken away. */
export async function recount(
  db: OrgDatabase,
  shipmentId: string,
): Promise<PhotoSummary> {
  const rows = await db
    .selectFrom('photos')
    .select(['id', 'stepId', 'takenAt', 'inPlaceOf', 'damage'])
    .select(eb =>
      jsonArrayFrom(
        eb
          .selectFrom('photoTags')
          .select(['tagItemId as item', 'value', 'quantity', 'valid'])
          .whereRef('photoId', '=', 'photos.id'),
      ).as('tags'),
    )
    .where('shipmentId', '=', shipmentId)
    .execute();
  const photos = rows.map(row => ({
    ...row,
    tags: row.tags.map(({ item, value, quantity, valid }) => ({
      tagItemId: item,
      value,
      ...(quantity && { quantity }),
      valid,
    })),
  }));
  const steps = await mentionedSteps(db, mentionsIn(photos));
  return summarisePhotos(photos, indexItems(steps));
}

/** For the photo's column of that name, which is set whenever its tags are. */
export function hasFailedCheck(
  tags: readonly PhotoTag[],
  steps: readonly Step[],
): boolean {
  return failedChecksOf({ tags }, indexItems(steps)).length > 0;
}
