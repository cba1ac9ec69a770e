import { i18n } from '../language/i18n';
import { displayNameSchema } from '../model/user';

const LINE_END = /[\r\n\u2028\u2029]+/;
const SEPARATOR = /[;；、؛]/;
/** One that does not stand between quotes. */
const COMMA = /[,，،](?=(?:[^"]*"[^"]*")*[^"]*$)/;
/** A bullet, "3.", "3)", or a spreadsheet's column of row numbers. */
const LIST_MARK = /^\s*(?:[-–—*•·◦▪]|\(?\d{1,3}[.)）．、\t])/;

function tidied(text: string): string {
  return text
    .replace(LIST_MARK, '')
    .replace(/\s+/g, ' ')
    .replace(/^[ ,，،]+|[ ,，،]+$/g, '')
    .replace(/^"([^"]*)"$/, '$1')
    .trim();
}

/** The names in a list that was typed, or pasted from a mail or a spreadsheet. A row's cells make one name. */
export function namesIn(text: string): string[] {
  const lines = text.split(LINE_END).filter(line => line.trim());
  const parts = lines
    .flatMap(line => line.replace(LIST_MARK, '').split(SEPARATOR))
    // A mail's empty lines often hold an invisible character.
    .filter(part => nameKey(tidied(part)));
  return parts.flatMap(part => {
    const pieces = part.split(COMMA).map(tidied).filter(nameKey);
    // Where something else already separates the names, one comma stands between a family name and a given name.
    return parts.length > 1 && pieces.length === 2 ? pieces.join(', ') : pieces;
  });
}

/** The same for two names that a reader could not tell apart. */
export function nameKey(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .toLowerCase();
}

/** For each new name, what is wrong with it. Without an address, only the name says whose work a photo is. */
export function nameErrors(
  names: readonly string[],
  takenNames: readonly string[],
): (string | undefined)[] {
  const taken = new Set(takenNames.map(nameKey));
  const keys = names.map(nameKey);
  return names.map((name, index) => {
    const { error } = displayNameSchema.safeParse(nameKey(name) ? name : '');
    if (error) return error.issues[0]?.message;
    if (taken.has(nameKey(name)))
      return i18n.t(
        '{name} is already a member. If this is someone else, add an initial or a number.',
        { name },
      );
    return keys.indexOf(nameKey(name)) < index
      ? i18n.t(
          '{name} is in this list twice. If they are two people, add an initial or a number.',
          { name },
        )
      : undefined;
  });
}
