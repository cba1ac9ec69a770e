import {
  byPlace,
  crossedTags,
  followTags,
  indexItems,
  type Photo,
  photoRefusal,
  photoValues,
  refuseIf,
  type Reply,
  reviewTags,
  type Shipment,
  type TagChange,
  type TagEdit,
  taggableItems,
  tagRefusal,
  type TagReview,
} from '@stowshot/data';

import type { Handlers, MemberContext } from '../handlers';
import type { StoredPhoto } from '../world';
import { noteAuthor, refuseCrossed } from './authors';
import { photosOf, revise } from './shipments';

/** `held` are the tags that the photo has in that shipment already. */
export function review(
  context: MemberContext,
  photo: Pick<Photo, 'id' | 'shipmentId' | 'stepId' | 'tags'>,
  edits: TagEdit[],
  held = photo.tags,
): TagReview {
  const shipmentTags = photosOf(context, photo.shipmentId).flatMap(
    ({ tags }) => tags,
  );
  return reviewTags(
    { id: photo.id, tags: held },
    edits,
    taggableItems(photo, context.steps.all()),
    shipmentTags,
  );
}

/** Records what a change to this photo means for its shipment. */
export function reviseShipmentOf(
  context: MemberContext,
  { id, shipmentId }: Photo,
  change: TagChange,
): Shipment {
  const shipment = context.shipments.get(shipmentId);
  const others = photosOf(context, shipmentId)
    .filter(photo => photo.id !== id)
    .sort(byPlace)
    .flatMap(photo => photo.tags);
  const items = indexItems(context.steps.all());
  return revise(
    context,
    shipment,
    followTags(shipment, { ...change, others }, items),
  );
}

export function savePhoto(
  context: MemberContext,
  photo: StoredPhoto,
  change: TagChange,
  before = context.photos.find(photo.id),
): Reply<'movePhoto'> {
  noteAuthor(
    context,
    photo.id,
    before ? photoValues(before) : {},
    photoValues(photo),
  );
  const saved = context.photos.put({ ...photo, revision: photo.revision + 1 });
  const shipments = [reviseShipmentOf(context, saved, change)];
  return { ...saved, changed: { shipments, photos: [saved], deleted: [] } };
}

export const tagCalls: Handlers = {
  getTags: ({ id }, { photos }) => photos.get(id),

  updateTags({ id, tags: edits, ...fields }, context) {
    const photo = context.photos.get(id);
    refuseIf(
      photoRefusal(
        context.me,
        'tag',
        photo,
        context.shipments.get(photo.shipmentId),
      ),
    );
    const items = taggableItems(photo, context.steps.all());
    refuseCrossed(context, id, crossedTags(photo, edits, items));
    const { tags, rejected } = review(context, photo, edits);
    refuseIf(tagRefusal(rejected));
    const change = { before: photo.tags, after: tags, edits };
    return savePhoto(context, { ...photo, ...fields, tags }, change);
  },
};
