import {
  type CheckedPhoto,
  type CodedException,
  keyedExceptionsOf,
  presentTag,
  type Shipment,
} from '@stowshot/data';

import { anyOf, inBatches } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { fingerprint } from '../../utils/fingerprint';

async function flaggedPhotos(
  db: OrgDatabase,
  { id: shipmentId, damageCount, failedCheckCount }: Shipment,
): Promise<CheckedPhoto[]> {
  if (damageCount + failedCheckCount === 0) return [];
  const photos = await db
    .selectFrom('photos')
    .select(['id', 'stepId', 'inPlaceOf', 'damage'])
    .where('shipmentId', '=', shipmentId)
    .where('flagged', '=', true)
    .orderBy('takenAt')
    .orderBy('id')
    .execute();
  const tags = await db
    .selectFrom('photoTags')
    .innerJoin('tagItems', 'tagItems.id', 'photoTags.tagItemId')
    .select(['photoId', 'value', 'tagItems.id', 'tagItems.kind', 'label'])
    .where('photoId', '=', anyOf(photos.map(({ id }) => id)))
    .orderBy('position')
    .execute();
  const failed = tags.filter(tag => presentTag(tag, tag).result === 'fail');
  return photos.map(photo => ({
    ...photo,
    failedChecks: failed
      .filter(({ photoId }) => photoId === photo.id)
      .map(({ id, label }) => ({ id, label })),
  }));
}

/** A locked shipment's exceptions that no webhook has told of. They count as told from here on. */
export async function takeNewExceptions(
  db: OrgDatabase,
  shipment: Shipment,
): Promise<CodedException[]> {
  const { id: shipmentId } = shipment;
  const all = keyedExceptionsOf(shipment, await flaggedPhotos(db, shipment));
  const rows = all
    .flatMap(({ keys }) => keys)
    .map(key => ({ shipmentId, hash: fingerprint(key) }));
  const added = new Set<string>();
  for (const batch of inBatches(rows)) {
    const inserted = await db
      .insertInto('announcedExceptions')
      .values(batch)
      .onConflict(conflict => conflict.doNothing())
      .returning('hash')
      .execute();
    for (const { hash } of inserted) added.add(hash);
  }
  return all
    .filter(({ keys }) => keys.some(key => added.has(fingerprint(key))))
    .map(({ exception }) => exception);
}
