import type { PhotoTag, TagEdit } from '../model/photo';
import type { Shipment, ShipmentEdit } from '../model/shipment';
import type { TagItem, TagKind } from '../model/step';
import {
  IDENTIFYING_KINDS,
  isNumberKind,
  NUMBER_FIELDS,
  NUMBER_KINDS,
  type ShipmentNumbers,
} from '../numbers';

type Tag = Pick<PhotoTag, 'tagItemId' | 'value' | 'valid'>;
type Items = ReadonlyMap<string, Pick<TagItem, 'kind'>>;
type Origins = Pick<Shipment, 'numbersFromTags'>;
/** A record that an earlier version of the app stored may lack the origins. Its numbers count as typed. */
type Numbered = ShipmentNumbers & Pick<Shipment, 'status'> & Partial<Origins>;

/** What became of one photo's tags. A photo that joins the shipment has none before, and one that leaves none after. */
export interface TagChange {
  before?: readonly Tag[];
  after?: readonly Tag[];
  /** What was saved, if not all of `after`. */
  edits?: readonly Pick<TagEdit, 'tagItemId' | 'preferred'>[];
  /** The tags of the shipment's other photos, in their order. They matter only if `before` holds a number. */
  others?: readonly Tag[];
}

function isValidOf(kind: TagKind, items: Items): (tag: Tag) => boolean {
  return tag => tag.valid && items.get(tag.tagItemId)?.kind === kind;
}

function nextNumber(
  current: string | null,
  { before = [], after = [], edits = after, others = [] }: TagChange,
  counts: (tag: Tag) => boolean,
): string | null {
  const isCurrent = (tag: Tag): boolean => counts(tag) && tag.value === current;
  const valueOn = (
    places: readonly { tagItemId: string }[],
  ): string | undefined =>
    after.find(
      tag => counts(tag) && places.some(on => on.tagItemId === tag.tagItemId),
    )?.value;

  const preferred = valueOn(edits.filter(edit => edit.preferred));
  if (preferred) return preferred;
  if (current === null) return valueOn(edits) ?? null;
  if (!before.some(isCurrent) || others.some(isCurrent)) return current;
  const corrected = valueOn(before.filter(isCurrent));
  const remaining = after.find(isCurrent) ?? [...after, ...others].find(counts);
  return corrected ?? remaining?.value ?? null;
}

/**
 * A shipment's numbers after a change to a photo's tags. A valid tag fills a draft's empty number. Once no tag holds
 * that number, it takes the corrected value, or another tag's, or becomes empty.
 */
export function followTags(
  shipment: Numbered,
  change: TagChange,
  items: Items,
): ShipmentNumbers & Origins {
  const { containerNo, bookingNo, sealNo, numbersFromTags = [] } = shipment;
  const numbers = { containerNo, bookingNo, sealNo };
  if (shipment.status !== 'draft') return { ...numbers, numbersFromTags };

  const following = NUMBER_KINDS.filter(
    kind => !numbers[NUMBER_FIELDS[kind]] || numbersFromTags.includes(kind),
  );
  for (const kind of following) {
    const field = NUMBER_FIELDS[kind];
    numbers[field] = nextNumber(numbers[field], change, isValidOf(kind, items));
  }
  return {
    ...numbers,
    numbersFromTags: following.filter(kind => numbers[NUMBER_FIELDS[kind]]),
  };
}

/** A shipment's `foundNumbers` after the change, for a device, which may not have all the photos to count again. */
export function foundAfter(
  { foundNumbers = {} }: Partial<Pick<Shipment, 'foundNumbers'>>,
  { before = [], after = [], others = [] }: TagChange,
  items: Items,
): Shipment['foundNumbers'] {
  const byKind = IDENTIFYING_KINDS.map(kind => {
    const valuesIn = (tags: readonly Tag[]): string[] =>
      tags.filter(isValidOf(kind, items)).map(tag => tag.value);
    const gone = valuesIn(before);
    const kept = (foundNumbers[kind] ?? []).filter(
      value => !gone.includes(value),
    );
    const found = new Set([...kept, ...valuesIn(others), ...valuesIn(after)]);
    return [kind, [...found].sort()] as const;
  });
  return Object.fromEntries(byKind.filter(([, found]) => found.length > 0));
}

/** What a person's edit changes: a number that it sets no longer follows the tags. */
export function asTyped(
  { numbersFromTags = [] }: Numbered,
  edit: ShipmentEdit,
): ShipmentEdit & Origins {
  return {
    ...edit,
    numbersFromTags: numbersFromTags.filter(
      kind => !isNumberKind(kind) || edit[NUMBER_FIELDS[kind]] === undefined,
    ),
  };
}
