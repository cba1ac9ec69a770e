import { i18n } from '../language/i18n';
import { joinWithCommas } from '../language/joining';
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

const MOST_CITED_RANGES = 6;

/** "Photo 3", or "Photos 3–6, 9". The numbers must be in order. */
export function citePhotos(numbers: readonly number[]): string {
  const ranges: { from: number; to: number }[] = [];
  let uncited = 0;
  for (const number of numbers) {
    const last = ranges.at(-1);
    if (last?.to === number - 1) last.to = number;
    else if (ranges.length === MOST_CITED_RANGES) uncited++;
    else ranges.push({ from: number, to: number });
  }
  const list = joinWithCommas(
    ranges.map(({ from, to }) => (from === to ? `${from}` : `${from}–${to}`)),
  );
  if (uncited > 0)
    return i18n.t('Photos {numbers} and {count} more', {
      numbers: list,
      count: uncited,
    });
  return numbers.length === 1
    ? i18n.t('Photo {number}', { number: list })
    : i18n.t('Photos {numbers}', { numbers: list });
}
