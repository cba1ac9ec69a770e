import { LIMITS } from '../limits';
import type { PhotoTag } from '../model/photo';
import type { TagKind } from '../model/step';
import { isNumberKind, NUMBER_LABELS } from '../numbers';
import { charactersOf, isStorable } from '../text';
import { rulesOf } from './tag-kinds';

/** The form in which a tag's value is checked and stored. */
export function normaliseTagValue(kind: TagKind, text: string): string {
  return rulesOf(kind).normalise(text);
}

/** Why a value is not valid for its kind, or null. An invalid value is saved, flagged, and does not count for Submit. */
export function tagValueError(kind: TagKind, text: string): string | null {
  const value = normaliseTagValue(kind, text);
  return value === '' ? null : rulesOf(kind).error(value);
}

/** The same for a saved tag. Only the server can judge a kind or a rule that this version does not know. */
export function savedTagError(
  kind: TagKind,
  { value, valid }: Pick<PhotoTag, 'value' | 'valid'>,
): string | null {
  if (valid) return null;
  return tagValueError(kind, value) ?? 'Not valid. Update Stowshot to see why.';
}

/** Why a normalised value cannot be saved at all, or null. */
export function tagStorageError(kind: TagKind, value: string): string | null {
  if (kind === 'title') return 'A title takes no value';
  if (!isStorable(value))
    return 'This value holds a character that cannot be stored';
  if (charactersOf(value).length > LIMITS.tagValueLength) {
    return `A tag may have at most ${LIMITS.tagValueLength} characters`;
  }
  return null;
}

/** A stored value as people read it. */
export function displayTagValue(kind: TagKind, value: string): string {
  return rulesOf(kind).display(value);
}

export function isMonospaced(kind: TagKind): boolean {
  return rulesOf(kind).monospaced;
}

/** What a customer is told of an invalid value. Its error speaks to whoever types it. */
export function invalidValueNote(kind: TagKind): string {
  return `Invalid ${isNumberKind(kind) ? NUMBER_LABELS[kind].toLowerCase() : kind}`;
}
