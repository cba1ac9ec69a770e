import { byPlace, type Photo, type Placed } from '../model/photo';
import type { Step } from '../model/step';

export interface NumberedPhoto<Shot = Photo> {
  /** From 1, through the whole shipment. */
  number: number;
  photo: Shot;
  step: Step;
}

/**
 * A shipment's photos by step and then by place, under the numbers by which the PDF, the link and the export all
 * cite them. The steps are those of `stepsOfShipment`.
 */
export function numberPhotos<Shot extends Placed & Pick<Photo, 'stepId'>>(
  steps: readonly Step[],
  photos: readonly Shot[],
): NumberedPhoto<Shot>[] {
  const placed = [...photos].sort(byPlace);
  return steps
    .flatMap(step =>
      placed
        .filter(photo => photo.stepId === step.id)
        .map(photo => ({ photo, step })),
    )
    .map((entry, index) => ({ ...entry, number: index + 1 }));
}
