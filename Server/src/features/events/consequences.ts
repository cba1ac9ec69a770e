// All that follows from what happens to a shipment. A consequence runs in the change's transaction, with the shipment
// locked, and only orders jobs and deliveries. So it is kept or lost with the change, and no request waits for it.
import {
  type HistoryAction,
  type Shipment,
  shipmentSchema,
} from '@stowshot/data';

import { anyOf } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { orderRenewal } from '../templates/renewal';
import { orderReportOnSubmit } from '../templates/service';
import {
  announce,
  announceExceptions,
  announceReport,
  type NewReport,
} from '../webhooks/announce';
import { orderContactLinks, orderExceptionMails } from './mail-orders';

/** History's actions, and three outcomes that many of them can have. `saveShipment` notices those. */
type ShipmentEvent =
  | HistoryAction
  /** It had no exception, and now has one. */
  | 'shipment_flagged'
  /** It may have an exception that it did not have before. */
  | 'exception_suspected'
  /** Late photos, with their tags and damage, have changed a shipment that stays submitted. */
  | 'submission_amended';

/** It is handed all the shipments to which one change has done the same, as that has left them. */
type Consequence = (db: OrgDatabase, shipments: Shipment[]) => Promise<void>;

function each(
  follow: (db: OrgDatabase, shipment: Shipment) => Promise<void>,
): Consequence {
  return async (db, shipments) => {
    for (const shipment of shipments) await follow(db, shipment);
  };
}

const CONSEQUENCES: Partial<Record<ShipmentEvent, Consequence[]>> = {
  shipment_submitted: [
    each(orderReportOnSubmit),
    each(orderContactLinks),
    announce('shipment.submitted'),
  ],
  shipment_reopened: [announce('shipment.reopened')],
  shipment_closed: [announce('shipment.closed')],
  shipment_deleted: [announce('shipment.deleted')],
  shipment_flagged: [each(orderExceptionMails)],
  exception_suspected: [each(announceExceptions)],
  submission_amended: [each(orderRenewal)],
};

export async function followEvent(
  db: OrgDatabase,
  event: ShipmentEvent,
  ...shipments: Shipment[]
): Promise<void> {
  for (const follow of CONSEQUENCES[event] ?? []) await follow(db, shipments);
}

/** For every new report, those that History does not tell of included. */
export function followReport(
  db: OrgDatabase,
  shipment: Shipment,
  report: NewReport,
): Promise<void> {
  return announceReport(db, shipment, report);
}

interface Entry {
  action: HistoryAction;
  shipmentId: string;
  /** For one that can no longer be read. */
  shipment?: Shipment;
}

/** It reads nothing for entries without a consequence, such as an upload's. */
export async function followHistory(
  db: OrgDatabase,
  entries: readonly Entry[],
): Promise<void> {
  const followed = entries.filter(({ action }) => CONSEQUENCES[action]);
  if (followed.length === 0) return;
  const stored = await db
    .selectFrom('shipments')
    .select(shipmentSchema.keyof().options)
    .where('id', '=', anyOf(followed.map(entry => entry.shipmentId)))
    .execute();
  const byId = new Map(stored.map(shipment => [shipment.id, shipment]));
  for (const action of new Set(followed.map(entry => entry.action))) {
    const shipments = followed
      .filter(entry => entry.action === action)
      .flatMap(entry => entry.shipment ?? byId.get(entry.shipmentId) ?? []);
    if (shipments.length > 0) await followEvent(db, action, ...shipments);
  }
}
