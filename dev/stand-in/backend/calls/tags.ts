import {
  everyItemOf,
  numbersFilledByTags,
  type Photo,
  photoRefusal,
  type PhotoTag,
  refuseIf,
  reviewTags,
  type TagEdit,
  taggableItems,
  tagRefusal,
  type TagReview,
} from '@stowshot/data';

import type { Handlers, MemberContext } from '../handlers';
import { photosOf, revise } from './shipments';

export function review(
  context: MemberContext,
  photo: Pick<Photo, 'id' | 'shipmentId' | 'stepId' | 'tags'>,
  edits: TagEdit[],
): TagReview {
  const shipmentTags = photosOf(context, photo.shipmentId).flatMap(
    ({ tags }) => tags,
  );
  return reviewTags(
    photo,
    edits,
    taggableItems(photo, context.steps.all()),
    shipmentTags,
  );
}

/** Stores a photo, and lets its newly saved tags fill the shipment's empty numbers. */
export function savePhoto(
  context: MemberContext,
  photo: Photo,
  newTags: PhotoTag[],
): Photo {
  const saved = context.photos.put({ ...photo, revision: photo.revision + 1 });
  const shipment = context.shipments.get(photo.shipmentId);
  revise(
    context,
    shipment,
    numbersFilledByTags(
      shipment,
      newTags,
      context.steps.all().flatMap(everyItemOf),
    ),
  );
  return saved;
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
    const { tags, rejected } = review(context, photo, edits);
    refuseIf(tagRefusal(rejected));
    const edited = tags.filter(tag =>
      edits.some(edit => edit.tagItemId === tag.tagItemId),
    );
    return savePhoto(context, { ...photo, ...fields, tags }, edited);
  },
};
