import {
  crossedByDeletion,
  crossedFields,
  everyItemOf,
  holdRefusal,
  photoRefusal,
  refuseIf,
  type Reply,
  shipmentRefusal,
  signedMoveRefusal,
  tagRefusal,
  withoutSignatures,
} from '@stowshot/data';

import type { Context } from '../../http/handler';
import { refuseCrossedPhoto } from '../history/crossings';
import { deletionEvent, moveEvents, numberEvents } from '../history/events';
import { recordHistory } from '../history/record';
import { mentionedSteps, mentionsIn } from '../masters/step-queries';
import { holdStepsFor } from '../masters/steps';
import { lockOrganisation } from '../organisations/queries';
import { lockShipment, saveShipment } from '../shipments/queries';
import { barPhoto, erasePhoto, lockPhoto, savePhoto } from './queries';
import { withChanged } from './reply';
import { countIn, countOut, recount } from './summary';
import { eraseTags, insertTags, reviewInShipment } from './tag-queries';

export async function movePhoto(
  context: Context<'movePhoto'>,
): Promise<Reply<'movePhoto'>> {
  const { db, user, input } = context;
  const { id, was, dropsSignatures, ...place } = input;
  // All who lock several shipments take turns, so that none can hold what another waits for.
  await lockOrganisation(db);
  const { photo, shipment: source } = await lockPhoto(db, id);
  refuseIf(photoRefusal(user, 'move', photo, source));
  await refuseCrossedPhoto(context, photo, crossedFields(photo, was, place));

  const { shipmentId = source.id, stepId = photo.stepId } = place;
  const target = await lockShipment(db, shipmentId);
  refuseIf(shipmentRefusal(user, 'edit', target));
  const stays = target.id === source.id;
  const tags = stays ? photo.tags : withoutSignatures(photo.tags);
  const placed = { ...photo, shipmentId, stepId, tags };
  const steps = await holdStepsFor(db, placed);
  if (!stays) {
    refuseIf(holdRefusal(source));
    refuseIf(signedMoveRefusal(photo.tags, dropsSignatures));
    const arriving = { ...placed, tags: [] };
    const items = steps.flatMap(everyItemOf);
    const review = await reviewInShipment(db, arriving, tags, items);
    refuseIf(tagRefusal(review.rejected));
    if (tags.length < photo.tags.length) {
      await eraseTags(db, id);
      await insertTags(db, photo, tags, items);
    }
  }

  // `saveShipment` sets `hasMismatch` again if the photo is a mismatch in its new shipment.
  const saved = await savePhoto(db, placed, {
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
  const deleted = [{ kind: 'photo', id: input.id } as const];
  if (input.cancelsUpload && (await barPhoto(db, input.id)))
    return { changed: { shipments: [], photos: [], deleted } };

  const { photo, shipment } = await lockPhoto(db, input.id);
  refuseIf(photoRefusal(user, 'delete', photo, shipment));
  await refuseCrossedPhoto(context, photo, crossedByDeletion(photo, input.was));
  await erasePhoto(db, photo);
  const left = await countOut(db, shipment, photo);
  await recordHistory(context, [
    deletionEvent(photo, await mentionedSteps(db, mentionsIn([photo]))),
    ...numberEvents(shipment, left),
  ]);
  return { changed: { shipments: [left], photos: [], deleted } };
}
