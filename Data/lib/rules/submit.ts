import { i18n } from '../language/i18n';
import type { Photo } from '../model/photo';
import type { PhotoSummary } from '../model/shipment';
import type { Step, TagItem } from '../model/step';
import { type Problem, problem } from '../problems';

type Progress = Pick<
  PhotoSummary,
  'coverage' | 'photoCount' | 'stepPhotoCounts'
>;

/** The required items for which no photo of the step has a valid value. */
export function missingItems(step: Step, { coverage }: Progress): TagItem[] {
  return step.items.filter(
    item => item.required && !coverage[step.id]?.includes(item.id),
  );
}

/** Those missing items whose value went to another step with its photo, where it does not count. */
export function strayedItems<Holder extends Pick<Photo, 'stepId' | 'tags'>>(
  step: Step,
  progress: Progress,
  photos: readonly Holder[],
): { item: TagItem; photo: Holder }[] {
  return missingItems(step, progress).flatMap(item => {
    const photo = photos.find(
      ({ stepId, tags }) =>
        stepId !== step.id &&
        tags.some(tag => tag.tagItemId === item.id && tag.valid),
    );
    return photo ? { item, photo } : [];
  });
}

/** How many more photos the step needs to reach its least number. */
function photosShort(step: Step, { stepPhotoCounts }: Progress): number {
  return Math.max(0, step.minPhotos - (stepPhotoCounts[step.id] ?? 0));
}

export function holdsUpSubmit(step: Step, progress: Progress): boolean {
  return (
    photosShort(step, progress) > 0 || missingItems(step, progress).length > 0
  );
}

export function isStepDone(step: Step, progress: Progress): boolean {
  return step.id in progress.coverage && !holdsUpSubmit(step, progress);
}

/** Why the shipment's content is not ready for Submit, or null if it is. */
export function submitRefusal(
  steps: readonly Step[],
  progress: Progress,
): Problem | null {
  const missing = steps.flatMap(step =>
    missingItems(step, progress).map(item => ({
      stepId: step.id,
      tagItemId: item.id,
    })),
  );
  const missingPhotos = steps
    .map(step => ({ stepId: step.id, count: photosShort(step, progress) }))
    .filter(({ count }) => count > 0);
  const incomplete = (detail?: string): Problem =>
    problem('incomplete', { detail, missing, missingPhotos });

  if (progress.photoCount === 0)
    return incomplete(i18n.t('Add at least one photo before submitting'));
  if (missing.length > 0) return incomplete();
  return missingPhotos.length > 0
    ? incomplete(i18n.t('Some steps need more photos'))
    : null;
}

/** The steps without a photo that a Submit would pass over. None while it would be refused. */
export function skippedSteps(
  steps: readonly Step[],
  progress: Progress,
): Step[] {
  if (submitRefusal(steps, progress)) return [];
  return steps.filter(step => !(step.id in progress.coverage));
}
