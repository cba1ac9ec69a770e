import {
  countOf,
  mismatchesOf,
  mismatchFlag,
  type Photo,
  type Shipment,
  skippedSteps,
  type Step,
  submitRefusal,
  type TagItem,
} from '@stowshot/data';

import type { Question } from '@app/components/Confirm';

type Photos = readonly Pick<Photo, 'stepId' | 'tags'>[];
type Items = ReadonlyMap<string, Pick<TagItem, 'label'>>;

/** Where each invalid value is. The values themselves may be too long and too many for a dialog. */
function invalidPlaces(
  steps: readonly Step[],
  photos: Photos,
  items: Items,
): string[] {
  return steps.flatMap(step =>
    photos
      .filter(({ stepId }) => stepId === step.id)
      .flatMap(({ tags }) => tags.filter(({ valid }) => !valid))
      .map(
        tag =>
          `${items.get(tag.tagItemId)?.label ?? 'A tag'} in “${step.name}”`,
      ),
  );
}

/** Names the gravest of them. */
function titleFor(
  mismatches: number,
  invalid: number,
  skipped: number,
): string {
  if (mismatches > 0)
    return `Submit with ${countOf(mismatches, 'mismatch', 'mismatches')}?`;
  return invalid > 0
    ? `Submit with ${countOf(invalid, 'invalid value')}?`
    : `Submit with ${countOf(skipped, 'step')} left out?`;
}

/** What to ask before a Submit that would freeze a likely mistake. Nothing is asked of one that will be refused. */
export function submitQuestion(
  shipment: Shipment,
  steps: readonly Step[],
  photos: Photos,
  items: Items,
): Question | null {
  if (submitRefusal(steps, shipment)) return null;
  const mismatches = mismatchesOf(shipment);
  const invalid = invalidPlaces(steps, photos, items);
  const skipped = skippedSteps(steps, shipment).map(({ name }) => name);

  const doubts = mismatches.map(
    mismatch => `${mismatchFlag(mismatch).detail}.`,
  );
  if (invalid.length > 0)
    doubts.push(`Not valid: ${[...new Set(invalid)].join(', ')}.`);
  if (skipped.length > 0) doubts.push(`No photo yet: ${skipped.join(', ')}.`);
  if (doubts.length === 0) return null;
  return {
    title: titleFor(mismatches.length, invalid.length, skipped.length),
    message: [...doubts, 'Only an admin can reopen a submitted shipment.'].join(
      '\n\n',
    ),
    confirmLabel: 'Submit anyway',
  };
}
