import {
  type HistoryEntry,
  indexItems,
  nameInHistory,
  type Photo,
  type Shipment,
  type Step,
  stepsOfShipment,
  type TagItem,
} from '@stowshot/data';

import type { MemberContext } from '../../http/handler';
import { listHistory } from '../history/queries';
import { photosOfShipment } from '../photos/queries';
import { requireShipment } from '../shipments/queries';
import { allSteps, requireSnapshot } from '../steps/queries';
import { findPeople } from '../users/queries';
import { type FiledPhoto, fileByStep } from './paths';

export interface Evidence {
  shipment: Shipment;
  photos: FiledPhoto[];
  items: ReadonlyMap<string, TagItem>;
  takerNames: ReadonlyMap<string, string>;
  lastEntry: HistoryEntry | undefined;
}

async function stepsOf(
  { db }: MemberContext,
  { masterId, stepSnapshotId }: Shipment,
  photos: Photo[],
): Promise<{ own: Step[]; all: Step[] }> {
  const all = await allSteps(db);
  const frozenSteps = stepSnapshotId
    ? (await requireSnapshot(db, stepSnapshotId)).steps
    : undefined;
  const own = stepsOfShipment({ masterId, allSteps: all, frozenSteps, photos });
  return { own, all };
}

async function gather(context: MemberContext, id: string): Promise<Evidence> {
  const { db, user } = context;
  const shipment = await requireShipment(db, id);
  const photos = await photosOfShipment(db, id);
  const steps = await stepsOf(context, shipment, photos);
  const takers = await findPeople(db, [
    ...new Set(photos.map(photo => photo.takenBy)),
  ]);
  const newest = await listHistory(context, { id, limit: 1 });
  return {
    shipment,
    photos: fileByStep(photos, steps.own),
    items: indexItems([...steps.all, ...steps.own]),
    takerNames: new Map(
      takers.map(taker => [taker.id, nameInHistory(taker, user)]),
    ),
    lastEntry: newest.items[0],
  };
}

/** All that an export says, as of one moment, whatever operators do meanwhile. */
export function readEvidence(
  { db, user }: MemberContext,
  shipmentId: string,
): Promise<Evidence> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(trx => gather({ db: trx, user }, shipmentId));
}
