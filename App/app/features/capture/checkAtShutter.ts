import {
  type ExpectedValue,
  isNumberKind,
  type Step,
  type TagItem,
} from '@stowshot/data';

/**
 * The check that Pass and Fail beside the shutter answer: a step's only tag, or its only check beside a number that
 * is read from the photo. On any other step they would be a guess, or would lead away from tags that each photo needs.
 */
export function checkAtShutter(
  { items }: Step,
  expected: readonly ExpectedValue[] = [],
): TagItem | undefined {
  const tags = items.filter(({ kind }) => kind !== 'title');
  const checks = tags.filter(({ kind }) => kind === 'check');
  const suits =
    tags.length === 1 || tags.some(({ kind }) => isNumberKind(kind));
  // Pass saves without the form, which is where an unexpected answer is stopped.
  const mayPass = expected.every(
    ({ tagItemId, value }) => tagItemId !== checks[0]?.id || value === 'pass',
  );
  return suits && mayPass && checks.length === 1 ? checks[0] : undefined;
}
