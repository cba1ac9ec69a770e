import type { Photo, Shipment, Step } from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import { allSteps, requireSnapshot } from '../masters/step-queries';
import { photosOfShipment } from '../photos/queries';
import { requireShipment } from '../shipments/queries';

export interface Evidence {
  shipment: Shipment;
  /** In the shipment's order. */
  photos: Photo[];
  allSteps: Step[];
  /** The snapshot of a submitted or closed shipment. */
  frozenSteps: Step[] | undefined;
}

/** A shipment with its photos, and the steps that give their tags a meaning. */
export async function readEvidence(
  db: OrgDatabase,
  shipmentId: string,
): Promise<Evidence> {
  const shipment = await requireShipment(db, shipmentId);
  const snapshot = shipment.stepSnapshotId
    ? await requireSnapshot(db, shipment.stepSnapshotId)
    : undefined;
  return {
    shipment,
    photos: await photosOfShipment(db, shipmentId),
    allSteps: await allSteps(db),
    frozenSteps: snapshot?.steps,
  };
}
