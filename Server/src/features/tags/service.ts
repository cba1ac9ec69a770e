import {
  indexItems,
  numbersFilledByTags,
  type Photo,
  photoRefusal,
  type PhotoSummary,
  type PhotoTag,
  refuseIf,
  type Shipment,
  type Step,
  summarisePhotos,
  taggableItems,
  tagRefusal,
} from '@stowshot/data';

import type { Context } from '../../http/handler';
import { lockPhoto, savePhoto } from '../photos/queries';
import { recount } from '../photos/summary';
import { saveShipment } from '../shipments/queries';
import { holdStepsFor } from '../steps/service';
import { eraseTags, insertTags, reviewInShipment } from './queries';

/** Whether every valid value that the photo had is still there. */
function onlyAdds(before: Photo, tags: readonly PhotoTag[]): boolean {
  return before.tags.every(
    old =>
      !old.valid ||
      tags.some(
        tag => tag.tagItemId === old.tagItemId && tag.value === old.value,
      ),
  );
}

function withTagsOf(
  shipment: Shipment,
  photo: Photo,
  steps: readonly Step[],
): Partial<PhotoSummary> {
  const { coverage, taggedNumbers } = summarisePhotos(
    [photo],
    indexItems(steps),
    shipment,
  );
  return { coverage, taggedNumbers };
}

export async function updateTags({
  db,
  user,
  input: { id, tags: edits, ocrText },
}: Context<'updateTags'>): Promise<PhotoTag[]> {
  const { photo, shipment } = await lockPhoto(db, id);
  refuseIf(photoRefusal(user, 'tag', photo, shipment));
  const steps = await holdStepsFor(db, shipment, photo);
  const items = taggableItems(photo, steps);
  const { tags, rejected } = await reviewInShipment(db, photo, edits, items);
  refuseIf(tagRefusal(rejected));

  await eraseTags(db, id);
  await insertTags(db, photo, tags, items);
  await savePhoto(db, id, { ocrText });

  const saved = tags.filter(tag =>
    edits.some(edit => edit.tagItemId === tag.tagItemId),
  );
  await saveShipment(db, shipment, {
    ...(onlyAdds(photo, tags)
      ? withTagsOf(shipment, { ...photo, tags }, steps)
      : await recount(db, shipment.id)),
    ...numbersFilledByTags(shipment, saved, items),
  });
  return tags;
}
