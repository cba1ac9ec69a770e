import type { Shipment } from '../model/shipment';
import type { TagKind } from '../model/step';
import {
  isNumberKind,
  normaliseNumber,
  NUMBER_FIELDS,
  type ShipmentNumbers,
} from '../numbers';
import { isFoundIn, toSearchText } from '../search';
import { type Plated, platesOf } from './plates';
import { displayTagValue } from './tag-values';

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

export type SearchableShipment = ShipmentNumbers &
  Plated &
  Pick<Shipment, 'reference' | 'taggedNumbers'>;

/** Its own three numbers and expected plates, and the numbers and plates that its photos are tagged with. */
export function everyNumberOf(shipment: SearchableShipment): (string | null)[] {
  const { containerNo, bookingNo, sealNo, taggedNumbers } = shipment;
  return [
    containerNo,
    bookingNo,
    sealNo,
    ...taggedNumbers,
    ...platesOf(shipment),
    ...(shipment.expectedPlates ?? []),
  ];
}

/** All that a shipment is found by. */
export function shipmentSearchText(shipment: SearchableShipment): string {
  return toSearchText([shipment.reference, ...everyNumberOf(shipment)]);
}

export function shipmentMatches(
  shipment: SearchableShipment,
  query: string,
): boolean {
  return isFoundIn([shipment.reference, ...everyNumberOf(shipment)], query);
}
