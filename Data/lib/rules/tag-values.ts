import { LIMITS } from '../limits';
import type { TagKind } from '../model/step';
import {
  groupContainerNumber,
  isNumberKind,
  normaliseNumber,
  numberError,
} from '../numbers';
import { charactersOf, isStorable, toPlainLine } from '../text';
import { CHECK_LABELS, checkResultOf } from './checks';

/** The form in which a tag's value is checked and stored. A number stays text, so 007 stays 007. */
export function normaliseTagValue(kind: TagKind, text: string): string {
  if (isNumberKind(kind)) return normaliseNumber(kind, text);
  if (kind === 'check') return checkResultOf(text) ?? toPlainLine(text);
  return toPlainLine(
    kind === 'number' ? text.normalize('NFKC').replaceAll('\u2212', '-') : text,
  );
}

const PLAIN_NUMBER = /^[+-]?(\d+|\d*[.,]\d+)$/;
// 1,250.5 or 1.250,5 or 1 250: the decimal mark must differ from the one between the thousands.
const GROUPED_NUMBER = /^[+-]?\d{1,3}([ ,.'])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;

/** Why a value is not valid for its kind, or null. An invalid value is saved, flagged, and does not count for Submit. */
export function tagValueError(kind: TagKind, text: string): string | null {
  const value = normaliseTagValue(kind, text);
  if (value === '') return null;
  if (isNumberKind(kind)) return numberError(kind, value);
  if (kind === 'check' && !checkResultOf(value))
    return 'Choose Pass, Fail or Not applicable';
  if (
    kind === 'number' &&
    !PLAIN_NUMBER.test(value) &&
    !GROUPED_NUMBER.test(value)
  ) {
    return 'Enter a number, such as 12 or 12.5';
  }
  return null;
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
  const result = kind === 'check' && checkResultOf(value);
  if (result) return CHECK_LABELS[result];
  return kind === 'container' ? groupContainerNumber(value) : value;
}
