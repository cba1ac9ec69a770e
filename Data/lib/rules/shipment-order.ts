// The server orders its pages in the same way, so a device can merge its own shipments into them.
import { type Shipment, SHIPMENT_STATUSES } from '../model/shipment';
import { countFlags } from './flags';

export const SHIPMENT_SORTS = [
  'updatedAt',
  'reference',
  'containerNo',
  'bookingNo',
  'sealNo',
  'status',
  'customer',
  'site',
  'master',
  'dueAt',
  'photoCount',
  'exceptions',
] as const;
export type ShipmentSort = (typeof SHIPMENT_SORTS)[number];

export interface ShipmentOrder {
  sort: ShipmentSort;
  order: 'asc' | 'desc';
}

/** Text from A to Z, and the nearest due time first. Changes and counts start with the greatest. */
export function usualOrderOf(sort: ShipmentSort): ShipmentOrder['order'] {
  return ['updatedAt', 'photoCount', 'exceptions'].includes(sort)
    ? 'desc'
    : 'asc';
}

/** Without case, and with its numbers padded, so that job 9 comes before job 10. */
function toSortKey(text: string): string {
  return text
    .toLowerCase()
    .replace(/0*(\d+)/g, (_all, digits: string) => digits.padStart(12, '0'));
}

/** The name of a customer, site or master. */
type NameOf = (id: string) => string | undefined;

function keyOf(
  shipment: Shipment,
  sort: ShipmentSort,
  nameOf: NameOf,
): string | number | null {
  switch (sort) {
    case 'reference':
      return toSortKey(shipment.reference);
    case 'status':
      return SHIPMENT_STATUSES.findIndex(status => status === shipment.status);
    case 'customer':
    case 'site':
    case 'master': {
      const id = shipment[`${sort}Id`];
      return id ? groupKeyOf({ id, name: nameOf(id) ?? '' }) : null;
    }
    case 'exceptions':
      return countFlags(shipment);
    default:
      return shipment[sort] ?? null;
  }
}

/** Orders customers, sites or masters. An archived one may share its name with another. */
export function groupKeyOf({ id, name }: { id: string; name: string }): string {
  return `${toSortKey(name)}\t${id}`;
}

export const GROUPING_SORTS = ['status', 'customer', 'site', 'master'] as const;

const compare = <Key>(a: Key, b: Key): number => Number(a > b) - Number(a < b);

/**
 * Those without a value come last, whichever the direction. Among them, and within one status, customer, site or
 * master, the last updated come first.
 */
export function inOrder<Row extends Shipment>(
  shipments: readonly Row[],
  { sort, order }: ShipmentOrder,
  nameOf: NameOf,
): Row[] {
  const sign = order === 'asc' ? 1 : -1;
  const isGrouped = GROUPING_SORTS.some(each => each === sort);
  return shipments
    .map(row => ({
      row,
      key: keyOf(row, sort, nameOf),
      age: row.updatedAt + row.id,
    }))
    .sort(
      (a, b) =>
        compare(a.key === null, b.key === null) ||
        sign * compare(a.key, b.key) ||
        (isGrouped || a.key === null ? -1 : sign) * compare(a.age, b.age),
    )
    .map(({ row }) => row);
}
