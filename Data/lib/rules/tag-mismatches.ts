// The one rule for whether a tag's value is as expected and within its range. The form, the device and the server share it.
import type { ExpectedValue, Mismatch } from '../model/expectation';
import type { PhotoTag } from '../model/photo';
import type { Quantity } from '../model/quantity';
import type { Step, TagItem } from '../model/step';
import { limitingTagId } from '../quantities/bounds';
import { compareQuantities, rangeFault } from '../quantities/range';
import { meaningsOf, writeQuantity } from '../quantities/understand';
import { rulesOf } from '../tag-kinds/table';
import { tagValues } from './crossing';
import { expectedTag, type Understood } from './expected-values';
import { indexColumns, type ReportColumn } from './reports';
import { everyItemOf } from './shipment-steps';
import { titledLabel } from './tag-titles';
import { plainTagValue } from './tag-values';

type Value = Pick<PhotoTag, 'value' | 'quantity'>;
type Tag = Value & Pick<PhotoTag, 'tagItemId' | 'valid'>;
type Fault = Omit<Mismatch, 'kind' | 'tag'>;

export function hasLimits({ min, max }: TagItem): boolean {
  return min !== undefined || max !== undefined;
}

/** The tags whose values decide a shipment's mismatches: those that are expected, have a limit or give one. */
export function decidingTagIds(
  expected: readonly ExpectedValue[],
  items: readonly TagItem[],
): string[] {
  const limited = items.filter(hasLimits);
  return [
    ...expected.map(({ tagItemId }) => tagItemId),
    ...limited.map(({ id }) => id),
    ...limited
      .flatMap(({ min, max }) => [min, max])
      .flatMap(bound => limitingTagId(bound) ?? []),
  ];
}

export function nameTag({
  step,
  item,
}: ReportColumn): NonNullable<Mismatch['tag']> {
  return { id: item.id, label: titledLabel(step, item) };
}

/** Numbers are compared as quantities, and other values by their kind's key. */
export function isAsExpected(
  { kind }: TagItem,
  { value: expected, quantity: wanted }: Value,
  { value, quantity }: Value,
): boolean {
  // One of the two may be older than the tag's unit.
  if (wanted && quantity)
    return wanted.unit && quantity.unit
      ? compareQuantities(quantity, wanted) === 0
      : quantity.amount === wanted.amount;
  if (expected === value) return true;
  // A number that was stored without a quantity matches only if its text has one meaning, unlike 28.310.
  if (kind === 'number') {
    const [meaning, another] = meaningsOf(value, null);
    return !!meaning && !another && meaning.amount === wanted?.amount;
  }
  const rules = rulesOf(kind);
  const key = rules.keyOf(expected);
  return key !== '' && key === rules.keyOf(plainTagValue(kind, value));
}

function unexpected(item: TagItem, expected: Value, tag: Value): Fault | null {
  if (isAsExpected(item, expected, tag)) return null;
  const [found, wanted] = [tag.quantity, expected.quantity];
  return {
    expected: expected.value,
    found: [tag.value],
    // A value that was stored without a quantity is quoted as it stands.
    ...(found && wanted && { quantities: { found, wanted } }),
  };
}

/** One quantity is one mistake, however it was spelt. */
function joinSpellings(faults: readonly Fault[]): Fault[] {
  const joined = new Map<string, Fault>();
  for (const fault of faults) {
    const { found, quantities } = fault;
    const key = quantities ? writeQuantity(quantities.found) : found.join();
    const earlier = joined.get(key)?.found ?? [];
    joined.set(key, { ...fault, found: [...new Set([...earlier, ...found])] });
  }
  return [...joined.values()];
}

/** Each tag's distinct valid values, in an order that does not depend on that of the photos. */
function valuesByTag(
  tags: readonly Tag[],
  ids: ReadonlySet<string>,
): Map<string, Value[]> {
  const distinct = new Map(
    tags
      .filter(tag => tag.valid && ids.has(tag.tagItemId))
      .map(tag => [
        [
          tag.tagItemId,
          tag.value,
          tag.quantity?.amount,
          tag.quantity?.unit,
        ].join(' '),
        tag,
      ]),
  );
  const values = new Map<string, Value[]>();
  for (const [, tag] of [...distinct].sort(([a], [b]) => (a < b ? -1 : 1))) {
    const own = values.get(tag.tagItemId);
    if (own) own.push(tag);
    else values.set(tag.tagItemId, [tag]);
  }
  return values;
}

/**
 * One mismatch for each distinct value that is not the expected one, or is out of its range. `tags` are those of
 * all the shipment's photos. Where steps repeat the later wins, so pass a submitted shipment's own steps last.
 */
export function tagMismatchesOf(
  shipment: Understood & { expected?: readonly ExpectedValue[] },
  tags: readonly Tag[],
  steps: readonly Step[],
): Mismatch[] {
  const { expected = [] } = shipment;
  const deciding = decidingTagIds(expected, steps.flatMap(everyItemOf));
  const valuesOf = valuesByTag(tags, new Set(deciding));
  if (valuesOf.size === 0) return [];
  const columns = indexColumns(steps);
  const wantedOf = tagValues(expected);
  const quantitiesIn = (id: string): Quantity[] =>
    valuesOf.get(id)?.flatMap(({ quantity }) => quantity ?? []) ?? [];

  function outOfRange(item: TagItem, { value, quantity }: Value): Fault | null {
    const fault = quantity && rangeFault(item, quantity, quantitiesIn);
    if (!fault) return null;
    const giver = columns.get(fault.tagItemId ?? '');
    return {
      expected: null,
      found: [value],
      quantities: { found: quantity, wanted: fault.limit },
      limit: { side: fault.side, tag: giver ? nameTag(giver) : null },
    };
  }

  function faultsOf(item: TagItem): Fault[] {
    const values = valuesOf.get(item.id) ?? [];
    const text = wantedOf[item.id];
    const wanted = text ? expectedTag(shipment, item, text) : null;
    // A container can carry several seals, so the expected one need only be among them.
    if (wanted && item.kind === 'seal')
      return values.some(tag => isAsExpected(item, wanted, tag))
        ? []
        : [{ expected: wanted.value, found: values.map(({ value }) => value) }];
    return values.flatMap(tag => {
      const beyond = outOfRange(item, tag);
      const differing = wanted ? unexpected(item, wanted, tag) : null;
      // One mismatch for each value. A limit from another tag, such as the payload, comes first, then the expected
      // value, then a fixed range.
      if (beyond?.limit?.tag)
        return { ...beyond, expected: differing?.expected ?? null };
      return differing ?? beyond ?? [];
    });
  }

  return [...valuesOf.keys()]
    .flatMap(id => columns.get(id) ?? [])
    .sort((a, b) => a.step.order - b.step.order || a.item.order - b.item.order)
    .flatMap(column =>
      joinSpellings(faultsOf(column.item)).map(fault => ({
        kind: column.item.kind,
        tag: nameTag(column),
        ...fault,
      })),
    );
}
