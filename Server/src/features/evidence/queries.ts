import type { Photo, Shipment, Step } from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import { allSteps, requireSnapshot } from '../masters/step-queries';
import { photosOfEach, photosOfShipment } from '../photos/queries';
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

const PHOTOS_AT_ONCE = 2000;

function* inBatches(shipments: readonly Shipment[]): Generator<Shipment[]> {
  let batch: Shipment[] = [];
  let photoCount = 0;
  for (const shipment of shipments) {
    batch.push(shipment);
    photoCount += shipment.photoCount;
    if (photoCount < PHOTOS_AT_ONCE && shipment !== shipments.at(-1)) continue;
    yield batch;
    [batch, photoCount] = [[], 0];
  }
}

/** The same for many shipments, in few statements and without holding all their photos. */
export async function* evidenceOfEach(
  db: OrgDatabase,
  shipments: readonly Shipment[],
): AsyncGenerator<Evidence> {
  const snapshots = new Map<string | null, Step[]>();
  for (const batch of inBatches(shipments)) {
    const steps = await allSteps(db);
    const photos = await photosOfEach(
      db,
      batch.map(({ id }) => id),
    );
    for (const [index, shipment] of batch.entries()) {
      const { stepSnapshotId: id } = shipment;
      if (id && !snapshots.has(id))
        snapshots.set(id, (await requireSnapshot(db, id)).steps);
      yield {
        shipment,
        photos: photos[index] ?? [],
        allSteps: steps,
        frozenSteps: snapshots.get(id),
      };
    }
  }
}
