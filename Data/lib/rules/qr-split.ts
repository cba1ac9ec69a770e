import type { TagItem } from '../model/step';
import { rulesOf } from '../tag-kinds/table';
import { charactersOf, toPlainLine } from '../text';

// GS, RS and EOT separate the fields of GS1 and ISO 15434 labels.
// eslint-disable-next-line no-control-regex
const DELIMITER = /\r\n|[,;|\t\n\r\x1d\x1e\x04]/;

/** Cuts a code's text at its delimiters or, if it has none, into chunks of `splitLength` characters. */
export function splitCode(decoded: string, splitLength: number): string[] {
  const text = decoded.replace(/(\r\n|[\r\n])$/, '');
  if (DELIMITER.test(text)) return text.split(DELIMITER).map(toPlainLine);

  const characters = charactersOf(text.replace(/\p{Cc}/gu, ''));
  return Array.from(
    { length: Math.ceil(characters.length / splitLength) },
    (_, index) =>
      characters.slice(index * splitLength, (index + 1) * splitLength).join(''),
  );
}

export interface DealtParts {
  /** By tag item id. An empty part keeps its position and leaves that item out. */
  values: Record<string, string>;
  /** Parts for which the step has no item. They are shown, never saved silently. */
  leftovers: string[];
}

/** Deals the parts of a code to the step's QR and text items, in order. */
export function dealParts(
  parts: readonly string[],
  items: readonly TagItem[],
): DealtParts {
  const targets = items.filter(item => rulesOf(item.kind).takesCodePart);
  const dealt: DealtParts = { values: {}, leftovers: [] };
  parts.forEach((part, position) => {
    const target = targets[position];
    if (part.trim() === '') return;
    if (target) dealt.values[target.id] = part;
    else dealt.leftovers.push(part);
  });
  return dealt;
}
