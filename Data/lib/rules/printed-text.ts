import { toSearchKey } from '../search';
import { charactersOf } from '../text';

/** Fewer characters would be found in almost every photo, and no index could help. */
const SHORTEST_QUERY = 3;

/**
 * The form in which text read from a photo is searched. A reader cannot be trusted with punctuation,
 * nor to tell O from 0 or I from 1, so none of these counts.
 */
export function toPrintedKey(text: string): string {
  return toSearchKey(text)
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '')
    .replaceAll('O', '0')
    .replaceAll('I', '1');
}

/** What to look for in printed keys, or null if the query is too short for that. */
export function toPrintedQuery(query: string): string | null {
  const key = toPrintedKey(query);
  return charactersOf(key).length < SHORTEST_QUERY ? null : key;
}

/** What matched, between the rest of its first line and the rest of its last. */
export type PrintedMatch = [before: string, match: string, after: string];

export function findInPrint(text: string, query: string): PrintedMatch | null {
  const wanted = toPrintedQuery(query);
  if (!wanted || !toPrintedKey(text).includes(wanted)) return null;

  const letters = text.match(/\P{M}\p{M}*/gu) ?? [];
  const keys = letters.map(toPrintedKey);
  const letterAt = keys.flatMap((key, index) => key.split('').map(() => index));
  const start = keys.join('').indexOf(wanted);
  const [first, last] = [letterAt[start], letterAt[start + wanted.length - 1]];
  // Half-width Japanese, for one, folds differently letter by letter.
  if (first === undefined || last === undefined) return ['', text, ''];

  const part = (from: number, to?: number): string =>
    letters.slice(from, to).join('');
  return [
    part(0, first).split('\n').at(-1) ?? '',
    part(first, last + 1),
    part(last + 1).split('\n')[0] ?? '',
  ];
}
