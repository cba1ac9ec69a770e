import { i18n } from '../language/i18n';
import { joinSentences } from '../language/joining';
import { LIMITS } from '../limits';
import { type ExpectedValue, TOO_MANY_EXPECTED } from '../model/expectation';
import type { Shipment, ShipmentEdit } from '../model/shipment';
import type { TagItem } from '../model/step';
import { type Problem, problem } from '../problems';
import type { TagValue } from '../tag-kinds/kind';
import { rulesOf } from '../tag-kinds/table';
import {
  crossedFields,
  type Crossing,
  type FieldValues,
  tagValues,
} from './crossing';
import { expectedPlatesOf } from './plates';
import {
  normaliseTagValue,
  tagStorageError,
  tagValueError,
  typedTag,
} from './tag-values';

type Expected = readonly ExpectedValue[];
type Items = ReadonlyMap<string, TagItem>;
/** A record that an earlier version of the app stored may lack its expected values. */
type Expecting = Pick<Shipment, 'masterId'> &
  Partial<Pick<Shipment, 'expected'>>;

/** In the form in which they are stored, and without the empty ones. */
export function normaliseExpected(
  expected: Expected,
  items: Items,
): ExpectedValue[] {
  return expected.flatMap(({ tagItemId, value: text }) => {
    const value = normaliseTagValue(
      items.get(tagItemId) ?? { kind: 'text' },
      text,
    );
    return value ? { tagItemId, value } : [];
  });
}

export type Understood = Partial<Pick<Shipment, 'expectedQuantities'>>;

/** An expected value with what it means: as it was understood if it is the stored one, and otherwise by today's unit. */
export function expectedTag(
  { expectedQuantities = [] }: Understood,
  item: TagItem,
  value: string,
): TagValue {
  return (
    expectedQuantities.find(
      each => each.tagItemId === item.id && each.value === value,
    ) ?? typedTag(item, value)
  );
}

/** What a shipment stores beside this list of expected values. */
export function followExpected(
  before: Understood,
  expected: ExpectedValue[],
  items: Items,
): Pick<Shipment, 'expectedPlates' | 'expectedQuantities'> {
  return {
    expectedPlates: expectedPlatesOf({ expected }, items),
    expectedQuantities: expected.flatMap(({ tagItemId, value }) => {
      const item = items.get(tagItemId);
      const quantity = item && expectedTag(before, item, value).quantity;
      return quantity ? { tagItemId, value, quantity } : [];
    }),
  };
}

/** The values that differ from one list to the next, by tag. Null is one that was taken away. */
export function changedExpected(
  before: Expected,
  after: Expected,
): FieldValues {
  const [old, current] = [tagValues(before), tagValues(after)];
  return Object.fromEntries(
    Object.keys({ ...old, ...current })
      .map(id => [id, current[id] ?? null] as const)
      .filter(([id, value]) => value !== (old[id] ?? null)),
  );
}

/**
 * A shipment's expected values after an edit. The edit's list takes the place of the stored one, unless its sender
 * says what it had `seen`: then only the differences count, so that a colleague's other values survive.
 * Another master has other tags, so a change of master drops them all.
 */
export function expectedAfter(
  { masterId, expected = [] }: Expecting,
  edit: ShipmentEdit,
  seen: Expected | undefined,
  items: Items,
): ExpectedValue[] {
  const kept = (edit.masterId ?? masterId) === masterId ? expected : [];
  if (!edit.expected) return kept;
  const wanted = normaliseExpected(edit.expected, items);
  if (!seen) return wanted;
  const changed = changedExpected(normaliseExpected(seen, items), wanted);
  return Object.entries({ ...tagValues(kept), ...changed }).flatMap(
    ([tagItemId, value]) => (value ? { tagItemId, value } : []),
  );
}

export function crossedExpected(
  { expected = [] }: Expecting,
  edit: ShipmentEdit,
  seen: Expected | undefined,
  items: Items,
): Crossing[] {
  if (!edit.expected || !seen) return [];
  const before = normaliseExpected(seen, items);
  const wanted = normaliseExpected(edit.expected, items);
  return crossedFields(
    tagValues(expected),
    changedExpected(wanted, before),
    changedExpected(before, wanted),
  );
}

/** The item by whose rules a tag's expected value is entered and checked. */
export function asExpected(item: TagItem): TagItem {
  return rulesOf(item.kind).expectedAsText ? { ...item, kind: 'text' } : item;
}

export function invalidExpectation(label: string, error: string): string {
  return joinSentences([
    i18n.t('The expected value of “{label}” is not valid.', { label }),
    error,
  ]);
}

/** Why these cannot be a shipment's expected values, or null. `items` are its master's. Those that stay are not judged again. */
export function expectedRefusal(
  before: Expected,
  after: Expected,
  items: Items,
): Problem | null {
  if (after.length > LIMITS.expectedValues)
    return problem('limit_reached', { detail: TOO_MANY_EXPECTED() });
  const stored = tagValues(before);
  const faults = after.flatMap(({ tagItemId, value }): [string, string][] => {
    if (value === stored[tagItemId]) return [];
    const item = items.get(tagItemId);
    if (!item)
      return [
        [
          tagItemId,
          i18n.t(
            'An expected value names a tag that this kind of job does not have',
          ),
        ],
      ];
    const rules = asExpected(item);
    const error = tagStorageError(rules, value) ?? tagValueError(rules, value);
    return error ? [[tagItemId, invalidExpectation(item.label, error)]] : [];
  });
  return faults[0]
    ? problem('invalid', {
        detail: faults[0][1],
        fields: Object.fromEntries(faults),
      })
    : null;
}
