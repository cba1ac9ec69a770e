// A signature is given for one picture in one shipment. A retake, or a move to another shipment, therefore drops it,
// but only if the sender names it, to show that they have seen it.
import { i18n } from '../language/i18n';
import type { PhotoTag } from '../model/photo';
import { type Problem, problem } from '../problems';
import { readSignature } from '../tag-kinds/signature';

type Tag = Pick<PhotoTag, 'tagItemId' | 'value'>;

/** Values by the id of their tag item. */
export type Signatures = Record<string, string>;

export const isSigned = ({ value }: Pick<Tag, 'value'>): boolean =>
  readSignature(value).drawing !== null;

export function signaturesAmong(tags: readonly Tag[]): Signatures {
  return Object.fromEntries(
    tags.filter(isSigned).map(tag => [tag.tagItemId, tag.value]),
  );
}

export function withoutSignatures<Own extends Tag>(
  tags: readonly Own[],
): Own[] {
  return tags.filter(tag => !isSigned(tag));
}

export function hasUnseenSignature(
  tags: readonly Tag[],
  seen: Signatures | undefined,
): boolean {
  return tags.some(tag => isSigned(tag) && seen?.[tag.tagItemId] !== tag.value);
}

/** Why a photo with these tags cannot leave its shipment, or null if it can. */
export function signedMoveRefusal(
  tags: readonly Tag[],
  dropsSignatures: Signatures | undefined,
): Problem | null {
  if (!hasUnseenSignature(tags, dropsSignatures)) return null;
  return problem('invalid', {
    detail: i18n.t(
      'This photo has a signature, which holds only for its shipment. Clear it, or agree to drop it, and move the photo again.',
    ),
  });
}
