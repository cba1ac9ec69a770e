import {
  everyItemOf,
  type Photo,
  photoRefusal,
  refuseIf,
  shipmentRefusal,
  tagRefusal,
} from '@stowshot/data';

import type { Context } from '../../http/handler';
import { keysOfPhoto } from '../../images/stored-photos';
import { addJob } from '../../jobs/jobs';
import { lockOrganisation } from '../organisations/queries';
import { lockShipment, saveShipment } from '../shipments/queries';
import { holdStepsFor } from '../steps/service';
import { reviewInShipment } from '../tags/queries';
import { erasePhoto, lockPhoto, requirePhoto, savePhoto } from './queries';
import { countIn, recount } from './summary';

export async function movePhoto({
  db,
  user,
  input,
}: Context<'movePhoto'>): Promise<Photo> {
  // Only a move locks two shipments. Moves take turns, so that opposite ones cannot wait for each other.
  await lockOrganisation(db);
  const { photo, shipment: source } = await lockPhoto(db, input.id);
  refuseIf(photoRefusal(user, 'move', photo, source));

  const { shipmentId = source.id, stepId = photo.stepId } = input;
  const target = await lockShipment(db, shipmentId);
  refuseIf(shipmentRefusal(user, 'edit', target));
  const placed = { ...photo, shipmentId, stepId };
  const steps = await holdStepsFor(db, placed);
  const items = steps.flatMap(everyItemOf);
  const { rejected } = await reviewInShipment(db, placed, photo.tags, items);
  refuseIf(tagRefusal(rejected));

  await savePhoto(db, photo.id, { shipmentId, stepId });
  await saveShipment(db, source, await recount(db, source.id));
  if (target.id !== source.id) await countIn(db, target, placed, steps);
  return requirePhoto(db, photo.id);
}

export async function deletePhoto({
  db,
  user,
  input,
}: Context<'deletePhoto'>): Promise<void> {
  const { photo, shipment } = await lockPhoto(db, input.id);
  refuseIf(photoRefusal(user, 'delete', photo, shipment));
  await erasePhoto(db, photo.id);
  await saveShipment(db, shipment, await recount(db, shipment.id));
  await addJob(db, 'removeFiles', { keys: keysOfPhoto(photo.storagePath) });
}
