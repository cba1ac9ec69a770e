import type { PhotoSummary } from '../model/shipment';
import type { Step, TagItem } from '../model/step';
import { type Problem, problem } from '../problems';

type Progress = Pick<PhotoSummary, 'coverage' | 'photoCount'>;

/** The required items for which no photo of the step has a valid value. */
export function missingItems(step: Step, { coverage }: Progress): TagItem[] {
  return step.items.filter(
    item => item.required && !coverage[step.id]?.includes(item.id),
  );
}

export function isStepDone(step: Step, progress: Progress): boolean {
  return (
    step.id in progress.coverage && missingItems(step, progress).length === 0
  );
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
  if (progress.photoCount === 0) {
    return problem('incomplete', {
      detail: 'Add at least one photo before submitting',
      missing,
    });
  }
  return missing.length > 0 ? problem('incomplete', { missing }) : null;
}
