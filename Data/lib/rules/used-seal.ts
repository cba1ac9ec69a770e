import { i18n } from '../language/i18n';
import type { Shipment } from '../model/shipment';
import { type ShipmentNumbers, toNumberKey } from '../numbers';

type Sealed = ShipmentNumbers & Pick<Shipment, 'reference' | 'taggedNumbers'>;

/** Its seal number, and the tagged numbers that are not its container or booking. */
function sealsOf(shipment: Sealed): string[] {
  const { containerNo, bookingNo, sealNo, taggedNumbers } = shipment;
  return taggedNumbers
    .filter(number => number !== containerNo && number !== bookingNo)
    .concat(sealNo ?? []);
}

/** A seal is used once, so a second use is a slip or a swap. Only a warning: two makers can print one number. */
export function usedSealWarning(
  sealNo: string,
  otherShipments: readonly Sealed[],
): string | null {
  const key = toNumberKey(sealNo);
  const [first, second, third] = otherShipments.filter(shipment =>
    sealsOf(shipment).some(seal => toNumberKey(seal) === key),
  );
  if (!first) return null;
  const { reference } = first;
  if (third)
    return i18n.t(
      'This seal is already used on {reference} and others. Check the number.',
      { reference },
    );
  return second
    ? i18n.t(
        'This seal is already used on {reference} and {other}. Check the number.',
        { reference, other: second.reference },
      )
    : i18n.t('This seal is already used on {reference}. Check the number.', {
        reference,
      });
}
