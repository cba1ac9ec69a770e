import { i18n, type Words } from '../language/i18n';
import type { Shipment } from '../model/shipment';
import type { TagKind } from '../model/step';
import {
  isNumberKind,
  normaliseNumber,
  NUMBER_FIELDS,
  type NumberKind,
  type ShipmentNumbers,
} from '../numbers';
import { isFoundIn, toSearchText } from '../search';
import { type Plated, platesOf } from './plates';
import { displayTagValue } from './tag-values';

const LEFT_BEHIND: Record<
  NumberKind,
  { emptied: Words } & Record<'kept' | 'replaced', (number: string) => string>
> = {
  container: {
    emptied: () =>
      i18n.t(
        "The shipment's container number came from this tag, and becomes empty.",
      ),
    kept: number =>
      i18n.t(
        "The shipment's container number stays {number}. If that is wrong too, edit the shipment.",
        { number },
      ),
    replaced: number =>
      i18n.t(
        "The shipment's container number becomes {number}, from another tag.",
        { number },
      ),
  },
  booking: {
    emptied: () =>
      i18n.t(
        "The shipment's booking number came from this tag, and becomes empty.",
      ),
    kept: number =>
      i18n.t(
        "The shipment's booking number stays {number}. If that is wrong too, edit the shipment.",
        { number },
      ),
    replaced: number =>
      i18n.t(
        "The shipment's booking number becomes {number}, from another tag.",
        { number },
      ),
  },
  seal: {
    emptied: () =>
      i18n.t(
        "The shipment's seal number came from this tag, and becomes empty.",
      ),
    kept: number =>
      i18n.t(
        "The shipment's seal number stays {number}. If that is wrong too, edit the shipment.",
        { number },
      ),
    replaced: number =>
      i18n.t("The shipment's seal number becomes {number}, from another tag.", {
        number,
      }),
  },
};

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
  const words = LEFT_BEHIND[kind];
  if (next === null) return words.emptied();
  const number = displayTagValue(kind, next);
  return next === saved ? words.kept(number) : words.replaced(number);
}

export type SearchableShipment = ShipmentNumbers &
  Plated &
  Pick<Shipment, 'reference' | 'taggedNumbers'> &
  Partial<Pick<Shipment, 'jobNo'>>;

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
function searchTerms(shipment: SearchableShipment): (string | null)[] {
  const { reference, jobNo = null } = shipment;
  return [reference, jobNo, ...everyNumberOf(shipment)];
}

export function shipmentSearchText(shipment: SearchableShipment): string {
  return toSearchText(searchTerms(shipment));
}

export function shipmentMatches(
  shipment: SearchableShipment,
  query: string,
): boolean {
  return isFoundIn(searchTerms(shipment), query);
}
