import { i18n, type Words } from '../language/i18n';
import type { TagKind } from '../model/step';
import { normaliseTagValue } from './tag-values';

export const NOT_FOUND_IN_PHOTO: Words = () => i18n.t('Not found in photo');
export const MOVE_CLOSER: Words = () => i18n.t('Move closer');

export type FillOutcome = 'notFound' | 'fill' | 'same' | 'askToReplace';

/** What a value read by AI fill or from a code may do to a field. It never overwrites without asking. */
export function fillOutcome(
  kind: TagKind,
  current: string,
  read: string | null,
): FillOutcome {
  if (read === null) return 'notFound';
  const held = normaliseTagValue({ kind }, current);
  if (held === '') return 'fill';
  return held === normaliseTagValue({ kind }, read) ? 'same' : 'askToReplace';
}

const START_OF_CONTAINER_NUMBER = /^([A-Z]{1,3}|[A-Z]{4}\d{0,7})$/;

/**
 * A container number is often painted, and so read, in two or three pieces. Gives a field's value with the next piece
 * added, or null if the two cannot belong to one number.
 */
export function joinPieces(
  kind: TagKind,
  earlier: string,
  piece: string,
): string | null {
  const joined = earlier + piece;
  const fits =
    kind === 'container' &&
    START_OF_CONTAINER_NUMBER.test(normaliseTagValue({ kind }, joined));
  return fits ? joined : null;
}
