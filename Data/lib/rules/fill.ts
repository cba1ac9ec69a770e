import type { TagKind } from '../model/step';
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
