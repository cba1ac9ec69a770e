import type { PhotoTag, TagEdit } from '../model/photo';
import type { Shipment, ShipmentEdit } from '../model/shipment';
import type { TagItem } from '../model/step';
import {
  isNumberKind,
  NUMBER_FIELDS,
  NUMBER_KINDS,
  type ShipmentNumbers,
} from '../numbers';

type Tag = Pick<PhotoTag, 'tagItemId' | 'value' | 'valid'>;
type Origins = Pick<Shipment, 'numbersFromTags'>;
/** A record that a device stored may lack the origins. Its numbers count as typed. */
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
  items: ReadonlyMap<string, Pick<TagItem, 'kind'>>,
): ShipmentNumbers & Origins {
  const { containerNo, bookingNo, sealNo, numbersFromTags = [] } = shipment;
  const numbers = { containerNo, bookingNo, sealNo };
  if (shipment.status !== 'draft') return { ...numbers, numbersFromTags };

  const following = NUMBER_KINDS.filter(
    kind => !numbers[NUMBER_FIELDS[kind]] || numbersFromTags.includes(kind),
  );
  for (const kind of following) {
    const field = NUMBER_FIELDS[kind];
    numbers[field] = nextNumber(
      numbers[field],
      change,
      tag => tag.valid && items.get(tag.tagItemId)?.kind === kind,
    );
  }
  return {
    ...numbers,
    numbersFromTags: following.filter(kind => numbers[NUMBER_FIELDS[kind]]),
  };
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
