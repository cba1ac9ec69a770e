import { i18n } from '../language/i18n';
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
  if (second) return i18n.t('Several shipments already have this reference.');
  return first.containerNo
    ? i18n.t(
        'The shipment of container {containerNo} already has this reference.',
        { containerNo: first.containerNo },
      )
    : i18n.t('Another shipment already has this reference.');
}
