import {
  decidingTagIds,
  everyItemOf,
  type Mismatch,
  type PhotoTag,
  type Shipment,
  tagMismatchesOf,
} from '@stowshot/data';

import { anyOf } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { requireSnapshot } from '../masters/snapshot-queries';
import { mentionedSteps } from '../masters/step-queries';

/** What a shipment's photos hold for these tags. It starts from the photos, since tags have no index by shipment. */
export async function valuesOfTags(
  db: OrgDatabase,
  shipmentId: string,
  itemIds: readonly string[],
): Promise<Omit<PhotoTag, 'source'>[]> {
  if (itemIds.length === 0) return [];
  const photoIds = db
    .selectFrom('photos')
    .select('id')
    .where('photos.shipmentId', '=', shipmentId);
  const rows = await db
    .selectFrom('photoTags')
    .select(['photoId', 'tagItemId', 'value', 'valid', 'quantity'])
    .where('photoId', 'in', photoIds)
    .where('tagItemId', '=', anyOf(itemIds))
    .execute();
  return rows.map(row => ({ ...row, quantity: row.quantity ?? undefined }));
}

/** Only an expected tag or a number can bring a mismatch about, or end one. */
export function canMismatch(
  { expected }: Shipment,
  tags: readonly PhotoTag[],
): boolean {
  return tags.some(
    tag =>
      tag.quantity ??
      expected.some(({ tagItemId }) => tagItemId === tag.tagItemId),
  );
}

/** A locked shipment's `tagMismatches`: by today's limits in a draft, and otherwise by those that it was submitted under. */
export async function judgeTags(
  db: OrgDatabase,
  shipment: Shipment,
): Promise<Mismatch[]> {
  const itemIds = [...new Set(Object.values(shipment.coverage).flat())];
  if (itemIds.length === 0) return [];
  const steps = await mentionedSteps(db, { itemIds });
  if (shipment.stepSnapshotId)
    steps.push(...(await requireSnapshot(db, shipment.stepSnapshotId)).steps);
  const deciding = decidingTagIds(
    shipment.expected,
    steps.flatMap(everyItemOf),
  );
  const tags = await valuesOfTags(
    db,
    shipment.id,
    itemIds.filter(id => deciding.includes(id)),
  );
  return tagMismatchesOf(shipment, tags, steps);
}
