import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';
import {
  byPlace,
  type Photo,
  type PhotoTag,
  type Placed,
} from '../model/photo';
import type { PhotoSummary } from '../model/shipment';
import type { TagItem } from '../model/step';
import { isIdentifying, isNumberKind } from '../numbers';
import { type Problem, problem } from '../problems';
import { failedChecksOf } from './flags';

export const COVER_PHOTO_COUNT = 5;

export const NO_PHOTOS: PhotoSummary = {
  photoCount: 0,
  stepPhotoCounts: {},
  damageCount: 0,
  failedCheckCount: 0,
  coverPhotoIds: [],
  coverage: {},
  taggedNumbers: [],
  foundNumbers: {},
};

interface Counted extends Placed, Pick<Photo, 'stepId' | 'damage'> {
  tags: readonly Pick<PhotoTag, 'tagItemId' | 'value' | 'valid'>[];
}

/** Why a shipment can take no further photo, or null if it can. */
export function roomRefusal({ photoCount }: PhotoSummary): Problem | null {
  if (photoCount < LIMITS.photosPerShipment) return null;
  return problem('limit_reached', {
    detail: i18n.t('A shipment may have at most {most} photos', {
      most: LIMITS.photosPerShipment,
    }),
  });
}

/** Summarises photos, on top of an `earlier` summary of other photos if there is one. */
export function summarisePhotos(
  photos: readonly Counted[],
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
  const foundNumbers = { ...earlier.foundNumbers };
  const stepPhotoCounts = { ...earlier.stepPhotoCounts };

  for (const photo of photos) {
    stepPhotoCounts[photo.stepId] = (stepPhotoCounts[photo.stepId] ?? 0) + 1;
    const covered = coverage.get(photo.stepId) ?? new Set();
    coverage.set(photo.stepId, covered);
    for (const tag of photo.tags.filter(({ valid }) => valid)) {
      covered.add(tag.tagItemId);
      const kind = items.get(tag.tagItemId)?.kind ?? 'text';
      if (!isIdentifying(kind)) continue;
      if (isNumberKind(kind)) numbers.add(tag.value);
      const found = foundNumbers[kind] ?? [];
      if (!found.includes(tag.value))
        foundNumbers[kind] = [...found, tag.value].sort();
    }
  }

  const ids = [...photos].sort(byPlace).map(photo => photo.id);
  return {
    photoCount: earlier.photoCount + photos.length,
    stepPhotoCounts,
    damageCount:
      earlier.damageCount + photos.filter(photo => photo.damage).length,
    failedCheckCount:
      earlier.failedCheckCount +
      photos.flatMap(photo => failedChecksOf(photo, items)).length,
    coverPhotoIds: [...earlier.coverPhotoIds, ...ids].slice(
      0,
      COVER_PHOTO_COUNT,
    ),
    coverage: Object.fromEntries(
      [...coverage].map(([stepId, itemIds]) => [stepId, [...itemIds].sort()]),
    ),
    taggedNumbers: [...numbers].sort(),
    foundNumbers,
  };
}
