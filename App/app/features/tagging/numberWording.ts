// What a change to a photo's tags does to its shipment's numbers, in words.
import {
  displayTagValue,
  i18n,
  NUMBER_FIELDS,
  type NumberKind,
  type ShipmentNumbers,
  type Words,
} from '@stowshot/data';

/** Each takes the number, which is empty if the shipment has none. */
type Sentences = Record<NumberKind, (number: string) => string>;

const IS_NOW: Sentences = {
  container: number =>
    number
      ? i18n.t("The shipment's container number is now {number}", { number })
      : i18n.t("The shipment's container number is now empty"),
  booking: number =>
    number
      ? i18n.t("The shipment's booking number is now {number}", { number })
      : i18n.t("The shipment's booking number is now empty"),
  seal: number =>
    number
      ? i18n.t("The shipment's seal number is now {number}", { number })
      : i18n.t("The shipment's seal number is now empty"),
};

const BECOMES: Sentences = {
  container: number =>
    number
      ? i18n.t("The shipment's container number becomes {number}.", { number })
      : i18n.t("The shipment's container number becomes empty."),
  booking: number =>
    number
      ? i18n.t("The shipment's booking number becomes {number}.", { number })
      : i18n.t("The shipment's booking number becomes empty."),
  seal: number =>
    number
      ? i18n.t("The shipment's seal number becomes {number}.", { number })
      : i18n.t("The shipment's seal number becomes empty."),
};

const ALSO_SAVED_AS: Record<string, Words> = {
  container: () => i18n.t("Also saved as the shipment's container number"),
  booking: () => i18n.t("Also saved as the shipment's booking number"),
  seal: () => i18n.t("Also saved as the shipment's seal number"),
  'container,booking': () =>
    i18n.t("Also saved as the shipment's container and booking number"),
  'container,seal': () =>
    i18n.t("Also saved as the shipment's container and seal number"),
  'booking,seal': () =>
    i18n.t("Also saved as the shipment's booking and seal number"),
  'container,booking,seal': () =>
    i18n.t("Also saved as the shipment's container, booking and seal number"),
};

function shown(kind: NumberKind, numbers: ShipmentNumbers): string {
  return displayTagValue(kind, numbers[NUMBER_FIELDS[kind]] ?? '');
}

export function numberIsNow(
  kind: NumberKind,
  numbers: ShipmentNumbers,
): string {
  return IS_NOW[kind](shown(kind, numbers));
}

export function numberBecomes(
  kind: NumberKind,
  numbers: ShipmentNumbers,
): string {
  return BECOMES[kind](shown(kind, numbers));
}

/** Takes the kinds in the order of `NUMBER_KINDS`. */
export function alsoSavedAs(kinds: readonly NumberKind[]): string {
  return ALSO_SAVED_AS[kinds.join()]?.() ?? '';
}
