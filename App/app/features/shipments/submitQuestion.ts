import {
  countOf,
  displayTagValue,
  isNumberKind,
  mismatchWarning,
  NUMBER_FIELDS,
  type Photo,
  type Shipment,
  skippedSteps,
  type Step,
  submitRefusal,
} from '@stowshot/data';

import type { Question } from '@app/components/Confirm';

import { stepTagLines } from './stepTagLines';

type Photos = readonly Pick<Photo, 'tags'>[];

function mismatchesIn(
  step: Step,
  shipment: Shipment,
  photos: Photos,
): string[] {
  return stepTagLines(step, photos).flatMap(({ item: { kind }, tags }) => {
    const own = isNumberKind(kind) && shipment[NUMBER_FIELDS[kind]];
    const others = tags
      .filter(({ value }) => mismatchWarning(shipment, kind, value))
      .map(({ value }) => displayTagValue(kind, value));
    return own && others.length > 0
      ? `This shipment's ${kind} is ${displayTagValue(kind, own)}, but “${step.name}” has ${others.join(' and ')}.`
      : [];
  });
}

/** What to ask before a Submit that would freeze a likely mistake. Nothing is asked of one that will be refused. */
export function submitQuestion(
  shipment: Shipment,
  steps: readonly Step[],
  photos: Photos,
): Question | null {
  if (submitRefusal(steps, shipment)) return null;
  const skipped = skippedSteps(steps, shipment).map(({ name }) => name);
  const doubts = steps.flatMap(step => mismatchesIn(step, shipment, photos));
  const title =
    doubts.length > 0
      ? 'Submit with numbers that differ?'
      : `Submit with ${countOf(skipped.length, 'step')} left out?`;
  if (skipped.length > 0) doubts.push(`No photo yet: ${skipped.join(', ')}.`);
  if (doubts.length === 0) return null;
  return {
    title,
    message: [...doubts, 'Only an admin can reopen a submitted shipment.'].join(
      '\n\n',
    ),
    confirmLabel: 'Submit anyway',
  };
}
