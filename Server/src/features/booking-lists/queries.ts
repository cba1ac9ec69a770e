import { sql } from 'kysely';

import {
  type ImportMode,
  LISTED_FIELDS,
  type ListLayout,
  type ListRow,
  type ListValues,
  rowKey,
  type Shipment,
  shipmentSearchText,
  type StoredShipment,
} from '@stowshot/data';

import { anyOf, inBatches, NOW } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { fingerprint } from '../../utils/fingerprint';

const LAYOUTS_KEPT = 200;

/** The shipments that these rows could stand for. Those of one import come in the order of its sheet. */
export function findKnownShipments(
  db: OrgDatabase,
  rows: readonly ListRow[],
  mode: ImportMode,
): Promise<StoredShipment[]> {
  const references = rows.flatMap(({ values, blankReference }) =>
    [
      values.reference,
      blankReference,
      mode !== 'add' && values.bookingNo,
    ].flatMap(each => each || []),
  );
  // PostgreSQL and JavaScript lower some letters differently, and `importedAs` was lowered here.
  const lowered = sql`(select lower(unnest(${references}::text[])))`;
  const loweredHere = references.map(each => each.toLowerCase());
  const containers =
    mode === 'add'
      ? []
      : rows.flatMap(({ values }) => values.containerNo ?? []);

  const ids = db.selectFrom('shipments').select('id');
  const fitting = ids
    .where(sql`lower(reference)`, 'in', lowered)
    .union(
      ids
        .where('importedValues', 'is not', null)
        .where(sql`lower(imported_values ->> 'reference')`, 'in', lowered),
    )
    .union(
      ids
        .where('importedAs', 'is not', null)
        .where(
          sql`split_part(imported_as, chr(9), 1)`,
          '=',
          anyOf(loweredHere),
        ),
    )
    .$if(containers.length > 0, query =>
      query.union(
        ids
          .where('status', '=', 'draft')
          .where('containerNo', '=', anyOf(containers)),
      ),
    );
  return db
    .selectFrom('shipments')
    .select(LISTED_FIELDS)
    .select(['id', 'status', 'revision', 'photoCount', 'expected'])
    .select(['foundNumbers', 'importedAs', 'importedValues'])
    .where('id', 'in', fitting)
    .orderBy('id', 'desc')
    .execute();
}

/** Locks these shipments in the order of their ids, as `lockShipments` does. A deleted one has no entry. */
export async function lockRevisions(
  db: OrgDatabase,
  ids: readonly string[],
): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('shipments')
    .select(['id', 'revision'])
    .where('id', '=', anyOf(ids))
    .orderBy('id')
    .forUpdate()
    .execute();
  return new Map(rows.map(({ id, revision }) => [id, revision]));
}

export async function insertImported(
  db: OrgDatabase,
  drafts: readonly { shipment: Shipment; values: ListValues }[],
): Promise<void> {
  for (const batch of inBatches(drafts)) {
    const rows = batch.map(({ shipment: { orgId, ...shipment }, values }) => ({
      ...shipment,
      searchText: shipmentSearchText(shipment),
      importedAs: rowKey(values),
      importedValues: values,
    }));
    await db.insertInto('shipments').values(rows).execute();
  }
}

/** By shipment id. It is no change to the shipments themselves, so their revisions stay. */
export async function saveImportedValues(
  db: OrgDatabase,
  values: ReadonlyMap<string, ListValues>,
): Promise<void> {
  for (const batch of inBatches([...values])) {
    const byId = JSON.stringify(Object.fromEntries(batch));
    await db
      .updateTable('shipments')
      .set({ importedValues: sql`${byId}::jsonb -> id::text` })
      .where('id', '=', anyOf(batch.map(([id]) => id)))
      .execute();
  }
}

function latestLayouts(db: OrgDatabase) {
  return db
    .selectFrom('listLayouts')
    .orderBy('chosenAt', 'desc')
    .limit(LAYOUTS_KEPT);
}

export function recentLayouts(db: OrgDatabase): Promise<ListLayout[]> {
  return latestLayouts(db)
    .select(['headings', 'fields', 'dateOrder'])
    .execute();
}

export async function saveLayout(
  db: OrgDatabase,
  layout: ListLayout,
): Promise<void> {
  const { headings, fields, dateOrder } = layout;
  await db
    .insertInto('listLayouts')
    .values({ ...layout, hash: fingerprint(headings) })
    .onConflict(conflict =>
      conflict.columns(['orgId', 'hash']).doUpdateSet({
        fields,
        dateOrder: dateOrder ?? undefined,
        chosenAt: NOW,
      }),
    )
    .execute();
  await db
    .deleteFrom('listLayouts')
    .where('hash', 'not in', latestLayouts(db).select('hash'))
    .execute();
}

export async function usesDueTimes(db: OrgDatabase): Promise<boolean> {
  const due = db.selectFrom('shipments').where('dueAt', 'is not', null);
  return !!(await due.select('id').limit(1).executeTakeFirst());
}

export async function usesPlates(db: OrgDatabase): Promise<boolean> {
  const plates = db.selectFrom('tagItems').where('kind', '=', 'plate');
  return !!(await plates.select('id').limit(1).executeTakeFirst());
}
