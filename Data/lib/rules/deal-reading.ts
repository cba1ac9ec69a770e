import type { Reading } from '../model/reading';
import {
  normaliseNumber,
  NUMBER_FIELDS,
  NUMBER_KINDS,
  type NumberKind,
} from '../numbers';

interface FormField {
  id: string;
  kind: string;
  value: string;
}

/** Most prominent first. Where the reader would name none, its other findings are no answer either. */
function numbersRead(reading: Reading, kind: NumberKind): string[] {
  const best = reading[NUMBER_FIELDS[kind]];
  if (best === null) return [];
  const found = reading.findings.filter(finding => finding.kind === kind);
  return [...new Set([best, ...found.map(finding => finding.value)])];
}

/**
 * The number that AI fill has for each container, booking and seal field, by field id, or null for none.
 * A number goes to one field only, so one seal never fills both "Carrier seal" and "Customs seal".
 */
export function dealReading(
  reading: Reading,
  fields: readonly FormField[],
): Map<string, string | null> {
  const dealt = new Map<string, string | null>();
  for (const kind of NUMBER_KINDS) {
    const read = numbersRead(reading, kind);
    const takers = fields
      .filter(field => field.kind === kind)
      .map(({ id, value }) => ({ id, held: normaliseNumber(kind, value) }));
    const spare = read.filter(number =>
      takers.every(({ held }) => held !== number),
    );
    const emptyFirst = [
      ...takers.filter(({ held }) => !held),
      ...takers.filter(({ held }) => held),
    ];
    for (const { id, held } of emptyFirst) {
      dealt.set(id, read.includes(held) ? held : (spare.shift() ?? null));
    }
  }
  return dealt;
}
