import { sql } from 'kysely';

import {
  type KnownShipment,
  type ListedShipment,
  rowKey,
  type Shipment,
  shipmentSearchText,
} from '@stowshot/data';

import { anyOf, inBatches } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';

/** The shipments that these rows could stand for. */
export function findKnownShipments(
  db: OrgDatabase,
  rows: readonly ListedShipment[],
): Promise<KnownShipment[]> {
  const references = rows.map(row => row.reference);
  const shipments = db
    .selectFrom('shipments')
    .select([
      'id',
      'reference',
      'containerNo',
      'bookingNo',
      'sealNo',
      'importedAs',
    ]);
  return shipments
    .where(
      sql`lower(reference)`,
      'in',
      sql`(select lower(unnest(${references}::text[])))`,
    )
    .union(shipments.where('importedAs', '=', anyOf(rows.map(rowKey))))
    .orderBy('id')
    .execute();
}

export async function insertImported(
  db: OrgDatabase,
  shipments: readonly Shipment[],
): Promise<void> {
  for (const batch of inBatches(shipments)) {
    const rows = batch.map(({ orgId, ...shipment }) => ({
      ...shipment,
      searchText: shipmentSearchText(shipment),
      importedAs: rowKey(shipment),
    }));
    await db.insertInto('shipments').values(rows).execute();
  }
}

export async function usesDueTimes(db: OrgDatabase): Promise<boolean> {
  const due = db.selectFrom('shipments').where('dueAt', 'is not', null);
  return !!(await due.select('id').limit(1).executeTakeFirst());
}

export async function usesPlates(db: OrgDatabase): Promise<boolean> {
  const plates = db.selectFrom('tagItems').where('kind', '=', 'plate');
  return !!(await plates.select('id').limit(1).executeTakeFirst());
}
