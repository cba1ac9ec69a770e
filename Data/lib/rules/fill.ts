import type { TagKind } from '../model/step';
import { normaliseNumber, NUMBER_LENGTHS } from '../numbers';
import { normaliseTagValue } from './tag-values';

export const NOT_FOUND_IN_PHOTO = 'Not found in photo';

export type FillOutcome = 'notFound' | 'fill' | 'same' | 'askToReplace';

/** What a value read by AI fill or from a code may do to a field. It never overwrites without asking. */
export function fillOutcome(
  kind: TagKind,
  current: string,
  read: string | null,
): FillOutcome {
  if (read === null) return 'notFound';
  const held = normaliseTagValue(kind, current);
  if (held === '') return 'fill';
  return held === normaliseTagValue(kind, read) ? 'same' : 'askToReplace';
}

/**
 * A field's value when one piece of read text follows another into it. A container number is often
 * painted, and so read, in two or three pieces, which join while they fit. Anything else is replaced.
 */
export function afterNextPiece(
  kind: TagKind,
  earlier: string,
  piece: string,
): string {
  const joined = earlier + piece;
  const fits =
    kind === 'container' &&
    normaliseNumber(kind, joined).length <= NUMBER_LENGTHS.container.most;
  return fits ? joined : piece;
}
