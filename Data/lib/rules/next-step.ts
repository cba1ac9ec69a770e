import type { PhotoSummary } from '../model/shipment';
import type { Step } from '../model/step';
import { holdsUpSubmit } from './submit';

/** The step to work on now. An optional step that the operator has passed by is not brought up again. */
export function nextStep(
  steps: readonly Step[],
  progress: PhotoSummary,
): Step | undefined {
  const furthest = steps
    .map(step => step.id in progress.coverage)
    .lastIndexOf(true);
  return steps.find(
    (step, index) => index > furthest || holdsUpSubmit(step, progress),
  );
}
