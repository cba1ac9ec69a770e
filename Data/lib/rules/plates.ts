import type { Shipment } from '../model/shipment';
import { groupContainerNumber } from '../numbers';
import { toSearchKey } from '../search';

/** A record that a device stored may lack what was found. */
export type Plated = Partial<Pick<Shipment, 'foundNumbers'>>;

export const PLATE_LABEL = 'Plate';

/** The plates that a shipment's photos carry, such as a truck's and its trailer's. Each is named once, however it was spaced. */
export function platesOf({ foundNumbers }: Plated): string[] {
  const plates = foundNumbers?.plate ?? [];
  const keys = plates.map(toSearchKey);
  return plates.filter(
    (plate, index) => keys.indexOf(toSearchKey(plate)) === index,
  );
}

/** What carries a shipment, on one line: its container or, without one, its plates. Empty if it has neither. */
export function transportUnitOf(
  shipment: Plated & Pick<Shipment, 'containerNo'>,
): string {
  return shipment.containerNo
    ? groupContainerNumber(shipment.containerNo)
    : platesOf(shipment).join(', ');
}
