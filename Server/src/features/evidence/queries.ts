import type { Photo, Shipment, Step } from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import { type PrintedFiling, readFilings } from '../directory/filings';
import { requireSnapshot } from '../masters/snapshot-queries';
import {
  formerLabels,
  mentionsIn,
  stepsOfMasters,
} from '../masters/step-queries';
import { photosOfEach, photosOfShipment } from '../photos/queries';
import { requireShipment } from '../shipments/queries';

interface Masters {
  /** Every step of the masters that the shipment, its photos and the given columns draw on. */
  allSteps: Step[];
  formerLabels: Record<string, string[]>;
}

export interface Evidence extends Masters, PrintedFiling {
  shipment: Shipment;
  /** In the shipment's order. */
  photos: Photo[];
  /** The snapshot of a submitted or closed shipment. */
  frozenSteps: Step[] | undefined;
}

/** Whole masters, because what a column means depends on the other tags of its master. */
async function readMasters(
  db: OrgDatabase,
  shipments: readonly Shipment[],
  photos: readonly Photo[],
  columns: readonly string[],
): Promise<Masters> {
  const { stepIds, itemIds } = mentionsIn(photos);
  const allSteps = await stepsOfMasters(
    db,
    shipments.map(shipment => shipment.masterId),
    { stepIds, itemIds: [...itemIds, ...columns] },
  );
  return { allSteps, formerLabels: await formerLabels(db, allSteps) };
}

/** A shipment with its photos, and the steps that give a meaning to their tags and to a template's columns. */
export async function readEvidence(
  db: OrgDatabase,
  shipmentId: string,
  columns: readonly string[] = [],
): Promise<Evidence> {
  const shipment = await requireShipment(db, shipmentId);
  const snapshot = shipment.stepSnapshotId
    ? await requireSnapshot(db, shipment.stepSnapshotId)
    : undefined;
  const photos = await photosOfShipment(db, shipmentId);
  const filingOf = await readFilings(db, [shipment]);
  return {
    shipment,
    ...filingOf(shipment),
    photos,
    ...(await readMasters(db, [shipment], photos, columns)),
    frozenSteps: snapshot?.steps,
  };
}

const PHOTOS_AT_ONCE = 2000;

function* batchesByPhotoCount(
  shipments: readonly Shipment[],
): Generator<Shipment[]> {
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

/** As `readEvidence` for many shipments, in few statements and without holding all their photos. */
export async function* evidenceOfEach(
  db: OrgDatabase,
  shipments: readonly Shipment[],
  columns: readonly string[],
): AsyncGenerator<Evidence> {
  const snapshots = new Map<string | null, Step[]>();
  const filingOf = await readFilings(db, shipments);
  for (const batch of batchesByPhotoCount(shipments)) {
    const photos = await photosOfEach(
      db,
      batch.map(({ id }) => id),
    );
    const masters = await readMasters(db, batch, photos.flat(), columns);
    for (const [index, shipment] of batch.entries()) {
      const { stepSnapshotId: id } = shipment;
      if (id && !snapshots.has(id))
        snapshots.set(id, (await requireSnapshot(db, id)).steps);
      yield {
        shipment,
        ...filingOf(shipment),
        photos: photos[index] ?? [],
        ...masters,
        frozenSteps: snapshots.get(id),
      };
    }
  }
}
