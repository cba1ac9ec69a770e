// Queues deliveries in the transaction of the change that they tell of. sender.ts sends them.
import { type SelectQueryBuilder, sql } from 'kysely';
import { v7 as risingId } from 'uuid';
import type * as z from 'zod';

import {
  reportRunSchema,
  type Shipment,
  urlOf,
  type WEBHOOK_TEST,
  type WebhookEvent,
} from '@stowshot/data';

import { inBatches } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';
import { addJob } from '../../jobs/jobs';
import { takeNewExceptions } from './exceptions';

export interface Receiver {
  orgId: string;
  webhookId: string;
}

/** A delivery's `data`. */
interface News {
  shipment?: Pick<Shipment, 'id'> & Partial<Shipment>;
  [more: string]: unknown;
}

/** The lock keeps a webhook from being deleted before its deliveries are in, which would fail the change. */
export function selectReceivers(
  db: OrgDatabase,
): SelectQueryBuilder<OrgTables, 'webhooks', Receiver> {
  return db
    .selectFrom('webhooks')
    .select(['orgId', 'id as webhookId'])
    .forKeyShare();
}

/** All that an event costs an organisation without webhooks. */
function receiversOf(db: OrgDatabase, type: WebhookEvent): Promise<Receiver[]> {
  return selectReceivers(db)
    .where(sql<boolean>`${type} = any(events)`)
    .execute();
}

/** One for each receiver and piece of news. Returns their ids. */
export async function queueDeliveries(
  db: OrgDatabase,
  receivers: readonly Receiver[],
  type: WebhookEvent | typeof WEBHOOK_TEST,
  news: readonly News[],
): Promise<string[]> {
  const timestamp = new Date().toISOString();
  const rows = receivers.flatMap(({ webhookId }) =>
    news.map(data => ({
      // Keeps the order of deliveries made in the same millisecond.
      id: risingId(),
      webhookId,
      type,
      shipmentId: data.shipment?.id,
      shipmentReference: data.shipment?.reference,
      body: JSON.stringify({ type, timestamp, data }),
    })),
  );
  for (const batch of inBatches(rows))
    await db.insertInto('webhookDeliveries').values(batch).execute();
  for (const receiver of receivers)
    await addJob(db, 'sendDeliveries', receiver);
  return rows.map(({ id }) => id);
}

/** The consequence that tells of shipments, and of nothing more. */
export function announce(type: WebhookEvent) {
  return async (db: OrgDatabase, shipments: Shipment[]): Promise<void> => {
    const news = shipments.map(shipment => ({ shipment }));
    await queueDeliveries(db, await receiversOf(db, type), type, news);
  };
}

/** Removes a shipment's stored deliveries, waiting ones too, and tells of it by its id alone. */
export async function announceErasure(
  db: OrgDatabase,
  { id }: Pick<Shipment, 'id'>,
): Promise<void> {
  const type = 'shipment.deleted';
  // First, since deleting a webhook also locks it before its deliveries.
  const receivers = await receiversOf(db, type);
  await db
    .deleteFrom('webhookDeliveries')
    .where('shipmentId', '=', id)
    .execute();
  await queueDeliveries(db, receivers, type, [
    { shipment: { id }, erased: true },
  ]);
}

export async function announceExceptions(
  db: OrgDatabase,
  shipment: Shipment,
): Promise<void> {
  const type = 'shipment.exception';
  const receivers = await receiversOf(db, type);
  if (receivers.length === 0) return;
  const exceptions = await takeNewExceptions(db, shipment);
  if (exceptions.length > 0)
    await queueDeliveries(db, receivers, type, [{ shipment, exceptions }]);
}

/** Parsing by it drops the columns that only the server sees. */
const newReportSchema = reportRunSchema.omit({
  pdfUrl: true,
  lostPhoto: true,
  outdated: true,
});
export type NewReport = z.output<typeof newReportSchema>;

export async function announceReport(
  db: OrgDatabase,
  shipment: Shipment,
  made: NewReport,
): Promise<void> {
  const type = 'report.ready';
  const report = {
    ...newReportSchema.parse(made),
    pdfUrl: urlOf('getReportPdf', made),
  };
  await queueDeliveries(db, await receiversOf(db, type), type, [
    { shipment, report },
  ]);
}
