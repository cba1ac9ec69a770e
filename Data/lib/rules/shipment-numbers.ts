import type { PhotoTag } from '../model/photo';
import type { Shipment } from '../model/shipment';
import type { TagItem, TagKind } from '../model/step';
import {
  isNumberKind,
  normaliseNumber,
  NUMBER_FIELDS,
  numberError,
  type NumberField,
  type ShipmentNumbers,
  toSearchKey,
} from '../numbers';
import { displayTagValue } from './tag-values';

/** Nobody types a number twice: the empty fields of a draft that these newly saved tags fill. */
export function numbersFilledByTags(
  shipment: ShipmentNumbers & Pick<Shipment, 'status'>,
  savedTags: readonly Pick<PhotoTag, 'tagItemId' | 'value' | 'valid'>[],
  items: readonly TagItem[],
): Partial<Record<NumberField, string>> {
  const filled: Partial<Record<NumberField, string>> = {};
  if (shipment.status !== 'draft') return filled;
  for (const tag of savedTags) {
    const kind = items.find(item => item.id === tag.tagItemId)?.kind;
    if (!tag.valid || !kind || !isNumberKind(kind)) continue;
    const field = NUMBER_FIELDS[kind];
    if (shipment[field] === null) filled[field] ??= tag.value;
  }
  return filled;
}

/** Warns that the operator may be on the wrong shipment. Seals are left out: a container can carry several. */
export function mismatchWarning(
  shipment: ShipmentNumbers,
  kind: TagKind,
  text: string,
): string | null {
  if (kind !== 'container' && kind !== 'booking') return null;
  const expected = shipment[NUMBER_FIELDS[kind]];
  if (
    expected === null ||
    numberError(kind, text) ||
    normaliseNumber(kind, text) === expected
  )
    return null;
  return `This shipment's ${kind} is ${displayTagValue(kind, expected)}. Are you on the right shipment?`;
}

/** A tag fills the shipment's number only once, so correcting the tag leaves the old number there. */
export function leftBehindWarning(
  shipment: ShipmentNumbers,
  kind: TagKind,
  saved: string | undefined,
  text: string,
): string | null {
  if (!isNumberKind(kind) || shipment[NUMBER_FIELDS[kind]] !== saved)
    return null;
  return normaliseNumber(kind, text) === saved
    ? null
    : `The shipment's ${kind} number stays ${displayTagValue(kind, saved)}. If that is wrong too, edit the shipment.`;
}

type Searchable = ShipmentNumbers &
  Pick<Shipment, 'reference' | 'taggedNumbers'>;

/** All that a shipment is found by. Keys hold no spaces, so a query cannot match across two of them. */
export function shipmentSearchText(shipment: Searchable): string {
  const { reference, containerNo, bookingNo, sealNo, taggedNumbers } = shipment;
  const keys = [
    reference,
    containerNo,
    bookingNo,
    sealNo,
    ...taggedNumbers,
  ].flatMap(text => (text ? toSearchKey(text) : []));
  return [...new Set(keys)].join(' ');
}

export function shipmentMatches(shipment: Searchable, query: string): boolean {
  return shipmentSearchText(shipment).includes(toSearchKey(query));
}
