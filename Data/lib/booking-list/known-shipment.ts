import type { Shipment } from '../model/shipment';
import { IDENTITY, type ListTags, type ListValues } from './fields';

/** Those of a shipment's own fields that a list can set. */
export const LISTED_FIELDS = [
  'reference',
  'containerNo',
  'bookingNo',
  'sealNo',
  'customerId',
  'siteId',
  'masterId',
  'dueAt',
] as const;

export type StoredShipment = Pick<
  Shipment,
  | (typeof LISTED_FIELDS)[number]
  | 'id'
  | 'status'
  | 'revision'
  | 'photoCount'
  | 'expected'
  | 'foundNumbers'
> & {
  /** The `rowKey` of the row that created it, which still finds it after any correction. */
  importedAs: string | null;
  /** What its row said when it was last imported. */
  importedValues: ListValues | null;
};

/** A shipment in a list's terms. */
export interface KnownShipment extends StoredShipment {
  now: ListValues;
  /** Empty if no list has ever named it. */
  last: ListValues;
}

/** Equal for rows with the same reference and numbers. */
export function rowKey(values: ListValues): string {
  const [reference, ...numbers] = IDENTITY.map(field => values[field] ?? '');
  return [reference?.toLowerCase(), ...numbers].join('\t');
}

function filled(entries: [string | undefined, string | null][]): ListValues {
  return Object.fromEntries(
    entries.flatMap(([field, value]) =>
      field && value ? [[field, value] as const] : [],
    ),
  );
}

export function knownShipments(
  stored: readonly StoredShipment[],
  tags: ListTags,
): KnownShipment[] {
  const fieldOf = new Map(
    [...tags.values()].flat().map(({ item, field }) => [item.id, field]),
  );
  return stored.map(shipment => ({
    ...shipment,
    now: {
      ...filled(LISTED_FIELDS.map(field => [field, shipment[field]])),
      ...filled(
        shipment.expected.map(({ tagItemId, value }) => [
          fieldOf.get(tagItemId),
          value,
        ]),
      ),
    },
    last:
      shipment.importedValues ??
      filled(
        shipment.importedAs
          ?.split('\t')
          .map((value, at) => [IDENTITY[at], value]) ?? [],
      ),
  }));
}

/** Whether its reference is only its booking or container, for want of a better one. */
export function isNamedByNumber({ last }: KnownShipment): boolean {
  const { reference, bookingNo, containerNo } = last;
  return !!reference && [bookingNo, containerNo].includes(reference);
}
