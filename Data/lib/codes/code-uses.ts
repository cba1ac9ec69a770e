import { dealParts, type DealtParts, splitCode } from '../rules/qr-split';
import { toPlainLine } from '../text';
import { valuesOfLabel, valuesOfLikelyLabel } from './labels';
import type { ScannedCode } from './scanned-code';
import { fieldForWholeCode, type FilledItem } from './whole-code';

/** One way to fill a step's tags from a code. */
export interface CodeUse extends DealtParts {
  way: 'split' | 'label' | 'whole';
}

function wholeCode(text: string, fields: readonly FilledItem[]): CodeUse {
  const value = toPlainLine(text);
  const field = fieldForWholeCode(value, fields);
  return field
    ? { way: 'whole', values: { [field.id]: value }, leftovers: [] }
    : { way: 'whole', values: {}, leftovers: [value] };
}

function everyUse(
  code: ScannedCode,
  splitLength: number,
  fields: readonly FilledItem[],
): CodeUse[] {
  const { symbology, text } = code;
  const dealt = (way: CodeUse['way'], parts: string[] | null): CodeUse[] =>
    parts?.length
      ? [{ way, ...dealParts(parts.map(toPlainLine), fields) }]
      : [];
  const label = dealt('label', valuesOfLabel(code));
  const likelyLabel = dealt('label', valuesOfLikelyLabel(code));
  const whole = wholeCode(text, fields);
  if (symbology === 'qr') {
    const split = dealParts(splitCode(text, splitLength), fields);
    return [{ way: 'split', ...split }, ...label, ...likelyLabel, whole];
  }
  if (label.length > 0) return [...label, whole];

  const parts = splitCode(text, text.length);
  if (symbology === 'linear' || parts.length < 2)
    return [whole, ...likelyLabel];
  // A comma can be part of a value, but a control character only separates values.
  return /\p{Cc}/u.test(text.trim())
    ? [...dealt('split', parts), ...likelyLabel, whole]
    : [whole, ...dealt('split', parts), ...likelyLabel];
}

/** What a scanned code can do to a step's tags. The first use is made at once, and each of the others is a tap away. */
export function usesOfCode(
  code: ScannedCode,
  splitLength: number,
  fields: readonly FilledItem[],
): CodeUse[] {
  const uses = everyUse(code, splitLength, fields);
  const outcomes = uses.map(use => JSON.stringify([use.values, use.leftovers]));
  return uses.filter(
    (_, index) => outcomes.indexOf(outcomes[index] ?? '') === index,
  );
}
