// All that follows from what happens to a shipment. A consequence runs in the change's transaction, with the shipment
// locked, and only orders jobs. So it is kept or lost with the change, and no request waits for it.
import {
  type HistoryAction,
  type Shipment,
  shipmentSchema,
} from '@stowshot/data';

import { anyOf } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { orderRenewal } from '../templates/renewal';
import { orderReportOnSubmit } from '../templates/service';
import { orderContactLinks, orderExceptionMails } from './mail-orders';

/** History's actions, and two outcomes that many of them can have. `saveShipment` notices those. */
type ShipmentEvent =
  | HistoryAction
  /** It had no exception, and now has one. */
  | 'shipment_flagged'
  /** Late photos, with their tags and damage, have changed a shipment that stays submitted. */
  | 'submission_amended';

/** It is handed the shipment as the event has left it. */
type Consequence = (db: OrgDatabase, shipment: Shipment) => Promise<void>;

const CONSEQUENCES: Partial<Record<ShipmentEvent, Consequence[]>> = {
  shipment_submitted: [orderReportOnSubmit, orderContactLinks],
  shipment_flagged: [orderExceptionMails],
  submission_amended: [orderRenewal],
};

export async function followEvent(
  db: OrgDatabase,
  event: ShipmentEvent,
  shipment: Shipment,
): Promise<void> {
  for (const follow of CONSEQUENCES[event] ?? []) await follow(db, shipment);
}

/** It reads nothing for entries without a consequence, such as an upload's. */
export async function followHistory(
  db: OrgDatabase,
  entries: readonly { action: HistoryAction; shipmentId: string }[],
): Promise<void> {
  const followed = entries.filter(({ action }) => CONSEQUENCES[action]);
  if (followed.length === 0) return;
  const shipments = await db
    .selectFrom('shipments')
    .select(shipmentSchema.keyof().options)
    .where('id', '=', anyOf(followed.map(entry => entry.shipmentId)))
    .execute();
  for (const { action, shipmentId } of followed) {
    const shipment = shipments.find(({ id }) => id === shipmentId);
    if (shipment) await followEvent(db, action, shipment);
  }
}
