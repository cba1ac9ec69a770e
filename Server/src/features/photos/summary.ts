import { jsonArrayFrom } from 'kysely/helpers/postgres';

import {
  COVER_PHOTO_COUNT,
  failedChecksOf,
  indexItems,
  LIMITS,
  numbersFilledByTags,
  type Photo,
  type PhotoSummary,
  type PhotoTag,
  ProblemError,
  type Shipment,
  type Step,
  summarisePhotos,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import { saveShipment } from '../shipments/queries';
import { allSteps } from '../steps/queries';

/** Counts a photo that has just joined a locked shipment, at the same cost for the 2,000th as for the first. */
export async function countIn(
  db: OrgDatabase,
  shipment: Shipment,
  photo: Photo,
  steps: readonly Step[],
): Promise<Shipment> {
  if (shipment.photoCount >= LIMITS.photosPerShipment) {
    throw new ProblemError('limit_reached', {
      detail: `A shipment may have at most ${LIMITS.photosPerShipment} photos`,
    });
  }
  // Photos do not arrive in the order in which they were taken.
  const covers = await db
    .selectFrom('photos')
    .select('id')
    .where('shipmentId', '=', shipment.id)
    .orderBy('takenAt')
    .orderBy('id')
    .limit(COVER_PHOTO_COUNT)
    .execute();
  const items = indexItems(steps);
  return saveShipment(db, shipment, {
    ...summarisePhotos([photo], items, shipment),
    coverPhotoIds: covers.map(({ id }) => id),
    ...numbersFilledByTags(shipment, photo.tags, [...items.values()]),
  });
}

/** Reads all of a shipment's photos, so it is kept for when something has been taken away. */
export async function recount(
  db: OrgDatabase,
  shipmentId: string,
): Promise<PhotoSummary> {
  const rows = await db
    .selectFrom('photos')
    .select(['id', 'stepId', 'takenAt', 'damage'])
    .select(eb =>
      jsonArrayFrom(
        eb
          .selectFrom('photoTags')
          .select(['tagItemId as item', 'value', 'valid'])
          .whereRef('photoId', '=', 'photos.id'),
      ).as('tags'),
    )
    .where('shipmentId', '=', shipmentId)
    .execute();
  const photos = rows.map(row => ({
    ...row,
    tags: row.tags.map(({ item, value, valid }) => ({
      tagItemId: item,
      value,
      valid,
    })),
  }));
  return summarisePhotos(photos, indexItems(await allSteps(db)));
}

/** For the photo's column of that name, which is set whenever its tags are. */
export function hasFailedCheck(
  tags: readonly PhotoTag[],
  steps: readonly Step[],
): boolean {
  return failedChecksOf({ tags }, indexItems(steps)).length > 0;
}
