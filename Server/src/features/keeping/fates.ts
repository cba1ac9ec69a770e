// What an erasure does to each table. A new table does not compile until it has a line here, and
// test/server/erasure.test.ts holds these lines to the database itself.

import { SHIPMENT_FIELDS } from '@stowshot/data';

import { anyOf } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { Tables } from '../../db/tables';
import { addFormerFiles } from '../../files/new-files';
import { forgetReplies } from '../../http/idempotency';
import { photoIdOf, photoKeyStart } from '../../images/stored-photos';
import { announceErasure } from '../webhooks/announce';
import { blankHistory, valuesIn } from './blank-history';
import { findQuotingReports, shipmentsIn, type Traces } from './traces';

type Eraser = (db: OrgDatabase, traces: Traces) => Promise<unknown>;

/** It names no shipment or photo. */
export const UNRELATED = 'unrelated';
/** A foreign key deletes its rows with the shipment's. */
export const CASCADES = 'cascades';
/** It names the shipment or its photos by id, and holds none of their values. */
const IDS_ONLY = 'idsOnly';

const eraseShipmentRow: Eraser = (db, { shipmentId }) =>
  db.deleteFrom('shipments').where('id', '=', shipmentId).execute();

/** The shipment's own have gone with it. */
const eraseQuotingReports: Eraser = async (db, { quotes }) => {
  const reports = await findQuotingReports(db, quotes);
  await db
    .deleteFrom('reportRuns')
    .where('id', '=', anyOf(reports.map(({ id }) => id)))
    .execute();
};

/** Nothing tells which photos these show. A link makes a new one when it is wanted. */
const eraseQuotingLinkPdfs: Eraser = (db, { quotes }) =>
  db
    .deleteFrom('linkPdfs')
    .where('shipmentId', '=', anyOf(shipmentsIn(quotes)))
    .execute();

/** Gathers under the shipment every file that its job must purge. Triggers have noted those of the rows just deleted. */
const gatherFiles: Eraser = async (db, traces) => {
  const { orgId, shipmentId, photoIds, quotes } = traces;
  await db
    .updateTable('formerFiles')
    .set({ shipmentId })
    .where('shipmentId', '=', anyOf(shipmentsIn(quotes)))
    .where('key', 'like', '%.pdf')
    .execute();

  // Of a photo that an earlier release deleted, only the id is known.
  const noted = await db
    .selectFrom('formerFiles')
    .select('key')
    .where('shipmentId', '=', shipmentId)
    .execute();
  const elsewhere = await db
    .selectFrom('photos')
    .select('storagePath as key')
    .where('id', '=', anyOf(photoIds))
    .execute();
  const known = new Set(
    [...noted, ...elsewhere].map(({ key }) => photoIdOf(key)),
  );
  await addFormerFiles(
    db,
    shipmentId,
    photoIds.filter(id => !known.has(id)).map(id => photoKeyStart(orgId, id)),
  );
};

const eraseReplies: Eraser = (db, { orgId, shipmentId, entries, quotes }) => {
  const names = entries
    .flatMap(({ changes }) => changes)
    .filter(change =>
      SHIPMENT_FIELDS.some(({ field }) => field === change.field),
    );
  const ids = [shipmentId, ...shipmentsIn(quotes)];
  return forgetReplies(db, orgId, ids, [...new Set(valuesIn(names))]);
};

/** Another shipment's deliveries go too, up to when a photo left it, since they can quote that photo's tags. */
const eraseDeliveries: Eraser = async (db, { shipmentId, quotes }) => {
  await announceErasure(db, { id: shipmentId });
  for (const move of quotes.filter(
    ({ action }) => action === 'photo_moved_out',
  ))
    await db
      .deleteFrom('webhookDeliveries')
      .where('shipmentId', '=', move.shipmentId)
      .where('createdAt', '<=', move.at)
      .execute();
};

/** The functions run in this order, in one transaction. */
export const FATES: Record<
  keyof Tables,
  Eraser | typeof UNRELATED | typeof CASCADES | typeof IDS_ONLY
> = {
  shipments: eraseShipmentRow,
  reportRuns: eraseQuotingReports,
  linkPdfs: eraseQuotingLinkPdfs,
  formerFiles: gatherFiles,
  idempotencyKeys: eraseReplies,
  webhookDeliveries: eraseDeliveries,
  history: blankHistory,

  announcedExceptions: CASCADES,
  exceptionMails: CASCADES,
  links: CASCADES,
  photos: CASCADES,
  photoSizes: CASCADES,
  photoTags: CASCADES,
  photoTexts: CASCADES,
  unreadPhotos: CASCADES,
  uploadPieces: CASCADES,
  uploads: CASCADES,

  // Its tombstone keeps the id from coming back.
  changes: IDS_ONLY,
  customerChanges: IDS_ONLY,
  // A keyed hash, which keeps another system from creating the job again.
  jobNumbers: IDS_ONLY,
  leases: IDS_ONLY,
  mentions: IDS_ONLY,
  newFiles: IDS_ONLY,

  accounts: UNRELATED,
  apiKeys: UNRELATED,
  customers: UNRELATED,
  devices: UNRELATED,
  deviceWorkers: UNRELATED,
  feedEpoch: UNRELATED,
  invitations: UNRELATED,
  keepingChoices: UNRELATED,
  listLayouts: UNRELATED,
  logos: UNRELATED,
  mailedCodes: UNRELATED,
  masters: UNRELATED,
  members: UNRELATED,
  organisations: UNRELATED,
  pinEvents: UNRELATED,
  pins: UNRELATED,
  reportTemplates: UNRELATED,
  sessions: UNRELATED,
  sites: UNRELATED,
  steps: UNRELATED,
  stepSnapshots: UNRELATED,
  storageChanges: UNRELATED,
  tagItems: UNRELATED,
  webhooks: UNRELATED,
};
