import {
  crossedByDeletion,
  crossedFields,
  everyItemOf,
  photoRefusal,
  refuseIf,
  type Reply,
  shipmentRefusal,
  tagRefusal,
} from '@stowshot/data';

import type { Context } from '../../http/handler';
import { refuseCrossedPhoto } from '../history/crossings';
import { deletionEvent, moveEvents, numberEvents } from '../history/events';
import { recordHistory } from '../history/record';
import { mentionedSteps, mentionsIn } from '../masters/step-queries';
import { holdStepsFor } from '../masters/steps';
import { lockOrganisation } from '../organisations/queries';
import { lockShipment, saveShipment } from '../shipments/queries';
import { erasePhoto, lockPhoto, savePhoto } from './queries';
import { withChanged } from './reply';
import { countIn, countOut, recount } from './summary';
import { reviewInShipment } from './tag-queries';

export async function movePhoto(
  context: Context<'movePhoto'>,
): Promise<Reply<'movePhoto'>> {
  const { db, user, input } = context;
  const { id, was, ...place } = input;
  // Only a move locks two shipments. Moves take turns, so that opposite ones cannot wait for each other.
  await lockOrganisation(db);
  const { photo, shipment: source } = await lockPhoto(db, id);
  refuseIf(photoRefusal(user, 'move', photo, source));
  await refuseCrossedPhoto(context, photo, crossedFields(photo, was, place));

  const { shipmentId = source.id, stepId = photo.stepId } = place;
  const target = await lockShipment(db, shipmentId);
  refuseIf(shipmentRefusal(user, 'edit', target));
  const placed = { ...photo, shipmentId, stepId };
  const steps = await holdStepsFor(db, placed);
  const stays = target.id === source.id;
  if (!stays) {
    const arriving = { ...placed, tags: [] };
    const items = steps.flatMap(everyItemOf);
    const review = await reviewInShipment(db, arriving, photo.tags, items);
    refuseIf(tagRefusal(review.rejected));
  }

  // Saving its shipment marks it again, if it is a mismatch there.
  const saved = await savePhoto(db, photo, {
    shipmentId,
    stepId,
    hasMismatch: false,
  });
  const left = stays
    ? await saveShipment(db, source, await recount(db, source.id))
    : await countOut(db, source, photo);
  const joined = stays ? target : await countIn(db, target, placed, steps);
  const named = await mentionedSteps(db, mentionsIn([photo, placed]));
  await recordHistory(context, [
    ...moveEvents(photo, stepId, [source, target], named),
    ...numberEvents(source, left),
    ...numberEvents(target, joined),
  ]);
  return withChanged(saved, stays ? [left] : [joined, left]);
}

export async function deletePhoto(
  context: Context<'deletePhoto'>,
): Promise<Reply<'deletePhoto'>> {
  const { db, user, input } = context;
  const { photo, shipment } = await lockPhoto(db, input.id);
  refuseIf(photoRefusal(user, 'delete', photo, shipment));
  await refuseCrossedPhoto(context, photo, crossedByDeletion(photo, input.was));
  await erasePhoto(db, photo);
  const left = await countOut(db, shipment, photo);
  await recordHistory(context, [
    deletionEvent(photo, await mentionedSteps(db, mentionsIn([photo]))),
    ...numberEvents(shipment, left),
  ]);
  const deleted = [{ kind: 'photo', id: photo.id } as const];
  return { changed: { shipments: [left], photos: [], deleted } };
}
