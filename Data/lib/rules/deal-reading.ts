import type { Finding, Reading } from '../model/reading';
import {
  normaliseNumber,
  NUMBER_FIELDS,
  NUMBER_KINDS,
  type NumberKind,
} from '../numbers';
import type { TagValue } from '../tag-kinds/kind';
import type { KindItem } from '../tag-kinds/table';
import { doorFieldOf, doorValue } from './door-tags';

type FormField = { id: string } & KindItem & TagValue;

/** Most prominent first. Where the reader would name none, its other findings are no answer either. */
function numbersRead(reading: Reading, kind: NumberKind): string[] {
  const best = reading[NUMBER_FIELDS[kind]];
  if (best === null) return [];
  const found = reading.findings.filter(finding => finding.kind === kind);
  return [...new Set([best, ...found.map(finding => finding.value)])];
}

/**
 * What AI fill has for each container, booking, seal and door field, by field id, or null for none.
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
  for (const field of fields.filter(doorFieldOf))
    dealt.set(field.id, doorValue(reading.door, field));
  return dealt;
}

/** Where in the photo an item's values were read, each as the item would hold it. */
export function findingsFor(
  reading: Reading,
  item: KindItem,
): Omit<Finding, 'kind'>[] {
  const doorField = doorFieldOf(item);
  if (!doorField)
    return reading.findings.filter(({ kind }) => kind === item.kind);
  const found = reading.doorFindings?.find(({ kind }) => kind === doorField);
  const value = doorValue(reading.door, { ...item, value: '' });
  return found && value ? [{ ...found, value }] : [];
}
