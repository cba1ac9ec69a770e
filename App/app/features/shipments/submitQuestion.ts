import {
  asSentence,
  i18n,
  joinWithCommas,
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
      .map(tag => {
        const tagLabel = items.get(tag.tagItemId)?.label;
        return tagLabel === undefined
          ? i18n.t('A tag in “{step}”', { step: step.name })
          : i18n.t('{tagLabel} in “{step}”', { tagLabel, step: step.name });
      }),
  );
}

/** Names the gravest of them. */
function titleFor(
  mismatches: number,
  invalid: number,
  skipped: number,
): string {
  if (mismatches > 0)
    return i18n.t(
      'Submit with {count, plural, one {# mismatch} other {# mismatches}}?',
      { count: mismatches },
    );
  return invalid > 0
    ? i18n.t(
        'Submit with {count, plural, one {# invalid value} other {# invalid values}}?',
        { count: invalid },
      )
    : i18n.t(
        'Submit with {count, plural, one {# step} other {# steps}} left out?',
        { count: skipped },
      );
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

  const doubts = mismatches.map(mismatch =>
    asSentence(mismatchFlag(mismatch).detail),
  );
  if (invalid.length > 0)
    doubts.push(
      i18n.t('Not valid: {tags}.', {
        tags: joinWithCommas([...new Set(invalid)]),
      }),
    );
  if (skipped.length > 0)
    doubts.push(
      i18n.t('No photo yet: {steps}.', { steps: joinWithCommas(skipped) }),
    );
  if (doubts.length === 0) return null;
  return {
    title: titleFor(mismatches.length, invalid.length, skipped.length),
    message: [
      ...doubts,
      i18n.t('Only an admin can reopen a submitted shipment.'),
    ].join('\n\n'),
    confirmLabel: i18n.t('Submit anyway'),
  };
}
