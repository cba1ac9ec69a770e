import { isPartOf, mismatchesOf, type Shipment } from '@stowshot/data';

import { anyOf } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { valuesOfTags } from './tag-mismatches';

async function holdingWrongNumbers(
  db: OrgDatabase,
  shipment: Shipment,
): Promise<{ photoId: string }[]> {
  const mismatches = mismatchesOf(shipment).filter(({ tag }) => !tag);
  if (mismatches.length === 0) return [];
  return db
    .selectFrom('photoTags')
    .select('photoId')
    .where('shipmentId', '=', shipment.id)
    .where(eb =>
      eb.or(
        mismatches.map(({ kind, found }) =>
          eb('kind', '=', kind).and('value', 'in', found),
        ),
      ),
    )
    .execute();
}

async function holdingWrongValues(
  db: OrgDatabase,
  { id, tagMismatches }: Shipment,
): Promise<{ photoId: string }[]> {
  const itemIds = new Set(tagMismatches.flatMap(({ tag }) => tag?.id ?? []));
  const tags = await valuesOfTags(db, id, [...itemIds]);
  return tags.filter(tag =>
    tagMismatches.some(each => isPartOf(each, each.kind, tag)),
  );
}

/**
 * Keeps `hasMismatch` true of a locked shipment's photos, for the Exceptions filter. A new tag or an edited
 * expectation can change it on any of them.
 */
export async function markMismatchedPhotos(
  db: OrgDatabase,
  shipment: Shipment,
): Promise<void> {
  const ids = [
    ...(await holdingWrongNumbers(db, shipment)),
    ...(await holdingWrongValues(db, shipment)),
  ].map(({ photoId }) => photoId);
  await db
    .updateTable('photos')
    .set({ hasMismatch: false })
    .where('shipmentId', '=', shipment.id)
    .where('hasMismatch', '=', true)
    .where(eb => eb.not(eb('id', '=', anyOf(ids))))
    .execute();
  await db
    .updateTable('photos')
    .set({ hasMismatch: true })
    .where('id', '=', anyOf(ids))
    .where('hasMismatch', '=', false)
    .execute();
}
