import { byTimeTaken, type Photo } from '../model/photo';
import type { PhotoSummary } from '../model/shipment';
import type { TagItem } from '../model/step';
import { isNumberKind } from '../numbers';

export const COVER_PHOTO_COUNT = 5;

export const NO_PHOTOS: PhotoSummary = {
  photoCount: 0,
  coverPhotoIds: [],
  coverage: {},
  taggedNumbers: [],
};

/** Summarises photos, on top of an `earlier` summary of other photos if there is one. */
export function summarisePhotos(
  photos: readonly Pick<Photo, 'id' | 'stepId' | 'takenAt' | 'tags'>[],
  items: ReadonlyMap<string, TagItem>,
  earlier: PhotoSummary = NO_PHOTOS,
): PhotoSummary {
  const coverage = new Map(
    Object.entries(earlier.coverage).map(([stepId, itemIds]) => [
      stepId,
      new Set(itemIds),
    ]),
  );
  const numbers = new Set(earlier.taggedNumbers);

  for (const photo of photos) {
    const covered = coverage.get(photo.stepId) ?? new Set();
    coverage.set(photo.stepId, covered);
    for (const tag of photo.tags.filter(({ valid }) => valid)) {
      covered.add(tag.tagItemId);
      if (isNumberKind(items.get(tag.tagItemId)?.kind ?? 'text'))
        numbers.add(tag.value);
    }
  }

  const ids = [...photos].sort(byTimeTaken).map(photo => photo.id);
  return {
    photoCount: earlier.photoCount + photos.length,
    coverPhotoIds: [...earlier.coverPhotoIds, ...ids].slice(
      0,
      COVER_PHOTO_COUNT,
    ),
    coverage: Object.fromEntries(
      [...coverage].map(([stepId, itemIds]) => [stepId, [...itemIds].sort()]),
    ),
    taggedNumbers: [...numbers].sort(),
  };
}
