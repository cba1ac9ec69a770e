import { toNumberKey } from './numbers';

/** Only these are parted from their accents. Elsewhere a mark makes another letter: Й is not И, nor ガ カ. */
const LATIN_AND_GREEK = /[\u00c0-\u03ff\u1e00-\u1fff]+/g;

/** Accents, the vowel points that Hebrew and Arabic mostly leave out, and variation selectors. */
const OPTIONAL_MARK =
  /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u0652]|\u0670|[\ufe00-\ufe0f]/g;

/**
 * With the signs that are used like it: + and °, the apostrophe of Hawaiʻi, and the stroke that stretches Arabic.
 * Unicode counts % too, but that is a unit, like $.
 */
const PUNCTUATION = /(?!%)[\p{P}\p{Sm}\p{Sk}°\u02b9-\u02bf\u0640]/gu;

/** What people type for the capitals that Unicode does not take apart. */
const TYPED_FOR = {
  AE: 'Æ',
  B: 'Ɓ',
  D: 'ĐÐƉƊ',
  E: 'ƏƎƐ',
  G: 'Ǥ',
  H: 'Ħ',
  I: 'Ɨ',
  K: 'Ƙ',
  L: 'Ł',
  N: 'ŊƝ',
  O: 'ØƆ',
  OE: 'Œ',
  SS: 'ẞ',
  T: 'Ŧ',
  TH: 'Þ',
  U: 'Ʉ',
  Y: 'Ƴ',
  // Cyrillic.
  Е: 'Ё',
};
const PLAIN_LETTERS = new Map(
  Object.entries(TYPED_FOR).flatMap(([typed, letters]) =>
    letters.split('').map(letter => [letter, typed] as const),
  ),
);

/**
 * The form in which every search compares query and text: without case, spaces, accents or punctuation.
 * The server stores these keys, so a change here needs a migration.
 */
export function toSearchKey(text: string): string {
  return toNumberKey(text)
    .replace(LATIN_AND_GREEK, letters => letters.normalize('NFD'))
    .replace(OPTIONAL_MARK, '')
    .replace(PUNCTUATION, '')
    .replace(/\W/g, letter => PLAIN_LETTERS.get(letter) ?? letter);
}

/** What to look for in keys. A blank query gives '', which every key holds. Punctuation alone gives null, and finds nothing. */
export function toSearchQuery(query: string): string | null {
  return query.trim() && (toSearchKey(query) || null);
}

/** The keys of all that a record is found by. Keys hold no spaces, so a query cannot match across two of them. */
export function toSearchText(texts: readonly (string | null)[]): string {
  const keys = texts.flatMap(text => (text ? toSearchKey(text) : []));
  return [...new Set(keys)].join(' ');
}

/** Whether a search finds any of these texts. */
export function isFoundIn(
  texts: readonly (string | null)[],
  query: string,
): boolean {
  const wanted = toSearchQuery(query);
  if (wanted === null) return false;
  return wanted === '' || toSearchText(texts).includes(wanted);
}
