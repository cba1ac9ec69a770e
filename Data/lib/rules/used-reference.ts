import type { Shipment } from '../model/shipment';

const keyOf = (reference: string): string => reference.trim().toLowerCase();

/** A repeated reference is often one job entered twice. Only a warning: one order can fill several containers. */
export function usedReferenceWarning(
  reference: string,
  otherShipments: readonly Pick<Shipment, 'reference' | 'containerNo'>[],
): string | null {
  const [first, second] = otherShipments.filter(
    shipment => keyOf(shipment.reference) === keyOf(reference),
  );
  if (!first) return null;
  if (second) return 'Several shipments already have this reference.';
  return first.containerNo
    ? `The shipment of container ${first.containerNo} already has this reference.`
    : 'Another shipment already has this reference.';
}
