import type { SelectQueryBuilder } from 'kysely';

import {
  type Filing,
  isFlagged,
  mayHaveNewException,
  type Mismatch,
  mismatchesOf,
  NUMBER_FIELDS,
  type PhotoTag,
  type Shipment,
  shipmentSchema,
  shipmentSearchText,
  withMismatchCount,
} from '@stowshot/data';

import { anyOf, NEXT_REVISION, notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';
import { followEvent } from '../events/consequences';
import { lockOrganisation } from '../organisations/queries';
import { markMismatchedPhotos } from './mismatched-photos';
import { canMismatch, judgeTags } from './tag-mismatches';

export const COLUMNS = shipmentSchema.keyof().options;

export function selectShipments(
  db: OrgDatabase,
): SelectQueryBuilder<OrgTables, 'shipments', Shipment> {
  return db.selectFrom('shipments').select(COLUMNS);
}

export function findShipments(
  db: OrgDatabase,
  ids: readonly string[],
): Promise<Shipment[]> {
  return selectShipments(db).where('id', '=', anyOf(ids)).execute();
}

interface PhotoFacts extends Pick<Shipment, 'stepSnapshotId'> {
  shipmentReference: string;
  shipmentMismatches: Mismatch[];
}

/** What a listed photo tells of its shipment, by shipment id. */
export async function factsForPhotos(
  db: OrgDatabase,
  ids: readonly string[],
): Promise<Map<string, PhotoFacts>> {
  const rows = await db
    .selectFrom('shipments')
    .select([
      'id',
      'reference',
      'stepSnapshotId',
      'numbersFromTags',
      'foundNumbers',
      'tagMismatches',
    ])
    .select(Object.values(NUMBER_FIELDS))
    .where('id', '=', anyOf(ids))
    .execute();
  return new Map(
    rows.map(row => [
      row.id,
      {
        shipmentReference: row.reference,
        shipmentMismatches: mismatchesOf(row),
        stepSnapshotId: row.stepSnapshotId,
      },
    ]),
  );
}

export function requireShipment(
  db: OrgDatabase,
  id: string,
): Promise<Shipment> {
  return selectShipments(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

/** Every change to a shipment, its photos or its tags starts here, so such changes take turns. */
export function lockShipment(db: OrgDatabase, id: string): Promise<Shipment> {
  return selectShipments(db)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
}

/** In the order of their ids, so that two callers cannot each hold what the other needs. */
export function lockShipments(
  db: OrgDatabase,
  ids: readonly string[],
): Promise<Shipment[]> {
  return selectShipments(db)
    .where('id', '=', anyOf(ids))
    .orderBy('id')
    .forUpdate()
    .execute();
}

/** As `lockShipments`, but refuses unless all of them exist. */
export async function lockEvery(
  db: OrgDatabase,
  ids: readonly string[],
): Promise<Shipment[]> {
  // A photo's move locks its two shipments in any order, and holds this lock meanwhile.
  await lockOrganisation(db);
  const shipments = await lockShipments(db, ids);
  if (shipments.length < new Set(ids).size) throw notFound();
  return shipments;
}

/** False, and nothing is done, if the id is in use. */
export async function insertShipment(
  db: OrgDatabase,
  { orgId, ...shipment }: Shipment,
): Promise<boolean> {
  const inserted = await db
    .insertInto('shipments')
    .values({ ...shipment, searchText: shipmentSearchText(shipment) })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

/**
 * Changes a locked shipment, once its photos and tags are as they will stay. Its mismatches follow from that. A caller
 * that has changed nothing but a few tags names them in `onlyTags`, old and new, which mostly spares reading the others.
 */
export async function saveShipment(
  db: OrgDatabase,
  shipment: Shipment,
  changes: Partial<Omit<Shipment, 'id' | 'orgId'>>,
  onlyTags?: readonly PhotoTag[],
): Promise<Shipment> {
  const changed = { ...shipment, ...changes };
  if (!onlyTags || canMismatch(changed, onlyTags))
    changed.tagMismatches = await judgeTags(db, changed);
  const next = withMismatchCount(changed);
  if (shipment.mismatchCount + next.mismatchCount > 0 && onlyTags?.length !== 0)
    await markMismatchedPhotos(db, next);
  const saved = await db
    .updateTable('shipments')
    .set({
      ...changes,
      tagMismatches: next.tagMismatches,
      mismatchCount: next.mismatchCount,
      searchText: shipmentSearchText(next),
      updatedAt: new Date().toISOString(),
      revision: NEXT_REVISION,
    })
    .where('id', '=', shipment.id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  if (isFlagged(saved) && !isFlagged(shipment))
    await followEvent(db, 'shipment_flagged', saved);
  if (mayHaveNewException(shipment, saved))
    await followEvent(db, 'exception_suspected', saved);
  if (shipment.status === 'submitted' && saved.status === 'submitted')
    await followEvent(db, 'submission_amended', saved);
  return saved;
}

export async function markClosed(
  db: OrgDatabase,
  ids: readonly string[],
): Promise<void> {
  const now = new Date().toISOString();
  await db
    .updateTable('shipments')
    .set({
      status: 'closed',
      closedAt: now,
      updatedAt: now,
      revision: NEXT_REVISION,
    })
    .where('id', '=', anyOf(ids))
    .execute();
}

/** `updatedAt` stays, and with it their place in the list. Devices take the news by its revision. */
export async function markFiled(
  db: OrgDatabase,
  ids: readonly string[],
  { customerId, siteId }: Filing,
): Promise<void> {
  await db
    .updateTable('shipments')
    .set({ customerId, siteId, revision: NEXT_REVISION })
    .where('id', '=', anyOf(ids))
    .execute();
}

/** Returns where the files of its photos and reports are stored. */
export async function eraseShipment(
  db: OrgDatabase,
  id: string,
): Promise<{ photoPaths: string[]; reportPaths: string[] }> {
  const photos = await db
    .deleteFrom('photos')
    .where('shipmentId', '=', id)
    .returning('storagePath')
    .execute();
  const reports = await db
    .deleteFrom('reportRuns')
    .where('shipmentId', '=', id)
    .returning('pdfPath')
    .execute();
  const linkPdfs = await db
    .deleteFrom('linkPdfs')
    .where('shipmentId', '=', id)
    .returning('pdfPath')
    .execute();
  await db.deleteFrom('shipments').where('id', '=', id).execute();
  return {
    photoPaths: photos.map(photo => photo.storagePath),
    reportPaths: [...reports, ...linkPdfs].map(({ pdfPath }) => pdfPath),
  };
}

/** Whether each of these photos reached the server, even if it was then moved or deleted. */
export async function haveAllArrived(
  db: OrgDatabase,
  ids: readonly string[],
): Promise<boolean> {
  const known = await db
    .selectFrom('changes')
    .select('id')
    .where('kind', '=', 'photo')
    .where('id', '=', anyOf(ids))
    .execute();
  return known.length === new Set(ids).size;
}

export async function clearLateMarks(
  db: OrgDatabase,
  shipmentId: string,
): Promise<void> {
  await db
    .updateTable('photos')
    .set({ addedAfterSubmission: false, revision: NEXT_REVISION })
    .where('shipmentId', '=', shipmentId)
    .where('addedAfterSubmission', '=', true)
    .execute();
}
