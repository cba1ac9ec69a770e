import {
  crossedTags,
  failedChecksOf,
  indexItems,
  type Photo,
  photoRefusal,
  type PhotoSummary,
  type PhotoTag,
  refuseIf,
  type Reply,
  type Shipment,
  type Step,
  summarisePhotos,
  tagChanges,
  taggableItems,
  tagRefusal,
} from '@stowshot/data';

import type { Context } from '../../http/handler';
import { refuseCrossedPhoto } from '../history/crossings';
import { ifChanged, numberEvents, photoEvent } from '../history/events';
import { recordHistory } from '../history/record';
import { holdStepsFor } from '../masters/steps';
import { saveShipment } from '../shipments/queries';
import { lockPhoto, savePhoto } from './queries';
import { withChanged } from './reply';
import { hasFailedCheck, numbersAfter, recount } from './summary';
import { eraseTags, insertTags, reviewInShipment } from './tag-queries';
import { saveText } from './text-queries';

/**
 * Whether the edit takes no item or number out of the shipment's summary. If it may, the summary is counted again from
 * all photos.
 */
function onlyAdds(
  before: Photo,
  tags: readonly PhotoTag[],
  steps: readonly Step[],
): boolean {
  function shareOf(held: readonly PhotoTag[]): string[] {
    const summary = summarisePhotos(
      [{ ...before, tags: held }],
      indexItems(steps),
    );
    return [
      ...Object.values(summary.coverage).flat(),
      ...Object.entries(summary.foundNumbers).flatMap(([kind, values]) =>
        values.map(value => `${kind} ${value}`),
      ),
    ];
  }
  const kept = shareOf(tags);
  return shareOf(before.tags).every(entry => kept.includes(entry));
}

function withAddedTags(
  shipment: Shipment,
  before: Photo,
  tags: PhotoTag[],
  steps: readonly Step[],
): Partial<PhotoSummary> {
  const items = indexItems(steps);
  const summary = summarisePhotos([{ ...before, tags }], items, shipment);
  const countedTwice = failedChecksOf(before, items).length;
  return {
    coverage: summary.coverage,
    taggedNumbers: summary.taggedNumbers,
    foundNumbers: summary.foundNumbers,
    failedCheckCount: summary.failedCheckCount - countedTwice,
  };
}

export async function updateTags(
  context: Context<'updateTags'>,
): Promise<Reply<'updateTags'>> {
  const { db, user } = context;
  const { id, tags: edits, ocrText } = context.input;
  const { photo, shipment } = await lockPhoto(db, id);
  refuseIf(photoRefusal(user, 'tag', photo, shipment));
  const steps = await holdStepsFor(db, photo);
  const items = taggableItems(photo, steps);
  await refuseCrossedPhoto(context, photo, crossedTags(photo, edits, items));
  const { tags, rejected } = await reviewInShipment(db, photo, edits, items);
  refuseIf(tagRefusal(rejected));

  await eraseTags(db, id);
  await insertTags(db, photo, tags, items);
  const saved = await savePhoto(
    db,
    { id, tags },
    { hasFailedCheck: hasFailedCheck(tags, steps), ocrText },
  );
  if (ocrText !== undefined) await saveText(db, photo, 'device', ocrText);

  const counted = await saveShipment(
    db,
    shipment,
    {
      ...(onlyAdds(photo, tags, steps)
        ? withAddedTags(shipment, photo, tags, steps)
        : await recount(db, shipment.id)),
      ...(await numbersAfter(
        db,
        shipment,
        photo,
        { after: tags, edits },
        steps,
      )),
    },
    [...photo.tags, ...tags],
  );
  const changes = tagChanges(photo.tags, tags, steps);
  await recordHistory(context, [
    ...ifChanged(photoEvent('tags_changed', photo, steps, changes)),
    ...numberEvents(shipment, counted),
  ]);
  return { tags, changed: withChanged(saved, [counted]).changed };
}
