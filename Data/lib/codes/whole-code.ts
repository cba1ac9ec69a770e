import type { TagItem } from '../model/step';
import { NUMBER_KINDS, numberError } from '../numbers';
import { normaliseTagValue } from '../rules/tag-values';
import { rulesOf } from '../tag-kinds/table';

export type FilledItem = TagItem & { value: string };

/** The kinds of number that this can be. A container number has the form of a seal number too, but is never one. */
function numberKindsOf(value: string): string[] {
  const kinds = NUMBER_KINDS.filter(kind => !numberError(kind, value));
  return kinds.includes('container') ? ['container'] : kinds;
}

/**
 * The field for a code that is one value: a container, booking or seal field that it suits, or else a QR or text field.
 * There is none if it suits two kinds, since only the person knows whether they scanned a seal or a pallet.
 */
export function fieldForWholeCode(
  value: string,
  fields: readonly FilledItem[],
): FilledItem | undefined {
  const kinds = numberKindsOf(value);
  const isNumber = fields.some(({ kind }) => kinds.includes(kind));
  const suited = fields.filter(({ kind }) =>
    isNumber
      ? kinds.includes(kind) || (kind === 'qr' && kinds[0] !== 'container')
      : rulesOf(kind).takesCodePart,
  );
  const holding = (wanted: string): FilledItem[] =>
    suited.filter(
      ({ kind, value: held }) =>
        normaliseTagValue({ kind }, held) ===
        normaliseTagValue({ kind }, wanted),
    );
  const [first, ...others] =
    [holding(value), holding(''), suited].find(some => some.length > 0) ?? [];
  return isNumber && others.some(({ kind }) => kind !== first?.kind)
    ? undefined
    : first;
}
