import { i18n, inEnglish } from '../language/i18n';
import type { PhotoTag } from '../model/photo';
import type { Presentation } from '../model/presentation';
import type { TagValue } from '../tag-kinds/kind';
import { settingsOf } from '../tag-kinds/settings';
import { type KindItem, rulesOf, type TagKind } from '../tag-kinds/table';
import { charactersOf, isStorable } from '../text';

/** Stands in for an item that is not at hand. */
export const UNKNOWN_ITEM: KindItem = { kind: 'text' };

/** The form in which a tag's value is checked and stored. */
export function normaliseTagValue(item: KindItem, text: string): string {
  return rulesOf(item.kind).normalise(text, item);
}

/** A text that has just been entered, with what it most likely means. */
export function typedTag(item: KindItem, value: string): TagValue {
  const [quantity] = rulesOf(item.kind).meanings(value, item);
  return quantity ? { value, quantity } : { value };
}

/** Why a value is not valid for its item, or null. An invalid value is saved, flagged, and does not count for Submit. */
export function tagValueError(item: KindItem, text: string): string | null {
  const value = normaliseTagValue(item, text);
  return value === '' ? null : rulesOf(item.kind).error(value, item);
}

/**
 * Why a saved tag is not valid, or null. Only the server can judge a kind or a rule that this version does not know.
 */
export function savedTagError(
  item: KindItem,
  { value, valid }: Pick<PhotoTag, 'value' | 'valid'>,
): string | null {
  if (valid) return null;
  // Such as "12 kg", entered before the tag had that unit.
  const unexplained =
    Object.keys(settingsOf(item)).length > 0
      ? i18n.t('Not valid when it was entered. Enter it again.')
      : i18n.t('Not valid. Update Stowshot to see why.');
  return tagValueError(item, value) ?? unexplained;
}

/** Why a normalised value cannot be saved at all, or null. */
export function tagStorageError(
  { kind }: KindItem,
  value: string,
): string | null {
  if (kind === 'title') return i18n.t('A title takes no value');
  if (!isStorable(value))
    return i18n.t('This value holds a character that cannot be stored');
  const { maxLength } = rulesOf(kind);
  if (charactersOf(value).length > maxLength)
    return i18n.t('A tag may have at most {most} characters', {
      most: maxLength,
    });
  return null;
}

/** The one way in which a value is shown, wherever that is. */
export function presentTag(item: KindItem, tag: TagValue): Presentation {
  return rulesOf(item.kind).present(tag, item);
}

/** The text of a value that belongs to no item, such as a shipment's own number. */
export function displayTagValue(kind: TagKind, value: string): string {
  return presentTag({ kind }, { value }).text;
}

/** A value as searches and spreadsheets get it: as it is stored, less the strokes of a drawing. */
export function plainTagValue(kind: TagKind, value: string): string {
  const { text, drawing } = inEnglish(() => presentTag({ kind }, { value }));
  return drawing ? text : value;
}
