import { i18n, type Words } from '../language/i18n';
import { joinWithCommas } from '../language/joining';
import type { Shipment } from '../model/shipment';
import type { TagItem } from '../model/step';
import { groupContainerNumber } from '../numbers';
import { toSearchKey } from '../search';

/** A record that an earlier version of the app stored may lack them. */
export type Plated = Partial<Pick<Shipment, 'foundNumbers' | 'expectedPlates'>>;

export const PLATE_LABEL: Words = () =>
  i18n.t({ id: 'Plate [of a vehicle]', message: 'Plate' });

/** The plates that a shipment's photos carry, such as a truck's and its trailer's. Each is named once, however it was spaced. */
export function platesOf({ foundNumbers }: Plated): string[] {
  const plates = foundNumbers?.plate ?? [];
  const keys = plates.map(toSearchKey);
  return plates.filter(
    (plate, index) => keys.indexOf(toSearchKey(plate)) === index,
  );
}

export function expectedPlatesOf(
  { expected = [] }: Partial<Pick<Shipment, 'expected'>>,
  items: ReadonlyMap<string, TagItem>,
): string[] {
  return expected
    .filter(({ tagItemId }) => items.get(tagItemId)?.kind === 'plate')
    .map(({ value }) => value);
}

/** What carries a shipment, on one line: its container, or else its plates, or else those that are expected. It may be empty. */
export function transportUnitOf(
  shipment: Plated & Pick<Shipment, 'containerNo'>,
): string {
  const { containerNo, expectedPlates = [] } = shipment;
  if (containerNo) return groupContainerNumber(containerNo);
  return joinWithCommas(platesOf(shipment)) || joinWithCommas(expectedPlates);
}
