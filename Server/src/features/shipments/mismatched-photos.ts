import { mismatchesOf, type Shipment } from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';

/**
 * Keeps `hasMismatch` true of a locked shipment's photos, for the Exceptions filter. A new tag or an edited number
 * can change it on any of them. Both statements start from a partial index, so neither reads the other photos.
 */
export async function markMismatchedPhotos(
  db: OrgDatabase,
  shipment: Shipment,
): Promise<void> {
  const mismatched = db
    .selectFrom('photoTags')
    .select('photoId')
    .where('photoTags.shipmentId', '=', shipment.id)
    .where(eb =>
      eb.or(
        mismatchesOf(shipment).map(({ kind, found }) =>
          eb('kind', '=', kind).and('value', 'in', found),
        ),
      ),
    );
  await db
    .updateTable('photos')
    .set({ hasMismatch: false })
    .where('shipmentId', '=', shipment.id)
    .where('hasMismatch', '=', true)
    .where('id', 'not in', mismatched)
    .execute();
  await db
    .updateTable('photos')
    .set({ hasMismatch: true })
    .where('id', 'in', mismatched)
    .where('hasMismatch', '=', false)
    .execute();
}
