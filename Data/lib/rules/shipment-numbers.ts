import type { Shipment } from '../model/shipment';
import type { TagKind } from '../model/step';
import {
  isNumberKind,
  normaliseNumber,
  NUMBER_FIELDS,
  numberError,
  type ShipmentNumbers,
  toSearchKey,
} from '../numbers';
import { displayTagValue } from './tag-values';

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

/** For a tag that held the shipment's number and is being changed, when the number will not be what its field says. */
export function leftBehindWarning(
  [before, after]: [ShipmentNumbers, ShipmentNumbers],
  kind: TagKind,
  saved: string | undefined,
  text: string,
): string | null {
  if (!isNumberKind(kind) || before[NUMBER_FIELDS[kind]] !== saved) return null;
  const next = after[NUMBER_FIELDS[kind]];
  if (next === normaliseNumber(kind, text)) return null;
  const subject = `The shipment's ${kind} number`;
  if (next === null) return `${subject} came from this tag, and becomes empty.`;
  return next === saved
    ? `${subject} stays ${displayTagValue(kind, next)}. If that is wrong too, edit the shipment.`
    : `${subject} becomes ${displayTagValue(kind, next)}, from another tag.`;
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
