import {
  everyItemOf,
  type Photo,
  photoRefusal,
  refuseIf,
  type Shipment,
  shipmentRefusal,
  type Step,
  tagChanges,
  tagRefusal,
  valueChange,
} from '@stowshot/data';

import type { Context } from '../../http/handler';
import { keysOfPhoto } from '../../images/stored-photos';
import { addJob } from '../../jobs/jobs';
import { numberEvents, photoEvent } from '../history/events';
import { type HistoryEvent, recordHistory } from '../history/record';
import { allSteps } from '../masters/step-queries';
import { holdStepsFor } from '../masters/steps';
import { lockOrganisation } from '../organisations/queries';
import { lockShipment, saveShipment } from '../shipments/queries';
import { erasePhoto, lockPhoto, requirePhoto, savePhoto } from './queries';
import { countIn, countOut, recount } from './summary';
import { reviewInShipment } from './tag-queries';

/** A move between shipments is told in the history of both. */
function moveEvents(
  photo: Photo,
  stepId: string,
  [source, target]: [Shipment, Shipment],
  steps: readonly Step[],
): HistoryEvent[] {
  const [from, to] = [photo.stepId, stepId].map(
    id => steps.find(step => step.id === id)?.name,
  );
  const changes = valueChange({ field: 'stepId', label: 'Step' }, from, to);
  // By id, since two steps may have one name.
  if (target.id === source.id)
    return stepId === photo.stepId
      ? []
      : [{ shipmentId: source.id, action: 'photo_moved', photo, changes }];

  const tags = tagChanges([], photo.tags, steps.flatMap(everyItemOf));
  return [
    {
      shipmentId: source.id,
      action: 'photo_moved_out',
      subject: target.reference,
      photo,
    },
    {
      shipmentId: target.id,
      action: 'photo_moved_in',
      subject: source.reference,
      photo,
      changes: [...changes, ...tags],
    },
  ];
}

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
  const stays = target.id === source.id;
  const left = stays
    ? await saveShipment(db, source, await recount(db, source.id))
    : await countOut(db, source, photo);
  const joined = stays ? target : await countIn(db, target, placed, steps);
  await recordHistory({ db, user }, [
    ...moveEvents(photo, stepId, [source, target], await allSteps(db)),
    ...numberEvents(source, left),
    ...numberEvents(target, joined),
  ]);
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
  const left = await countOut(db, shipment, photo);
  const steps = await allSteps(db);
  const lost = tagChanges(photo.tags, [], steps.flatMap(everyItemOf));
  await recordHistory({ db, user }, [
    photoEvent('photo_deleted', photo, steps, lost),
    ...numberEvents(shipment, left),
  ]);
  await addJob(db, 'removeFiles', { keys: keysOfPhoto(photo.storagePath) });
}
