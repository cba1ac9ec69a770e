import type { ListedShipment } from '../model/shipment';

export interface KnownShipment extends ListedShipment {
  /** The `rowKey` of the row that created it, which still finds it after any correction. */
  importedAs: string | null;
}

const ANY = '*';

/** A key for each way to combine these spellings of the three numbers. */
function keysOf(
  shipment: ListedShipment,
  spell: (number: string) => string[],
): string[] {
  const { reference, containerNo, bookingNo, sealNo } = shipment;
  return [containerNo, bookingNo, sealNo].reduce(
    (keys, number) =>
      keys.flatMap(key => spell(number ?? '').map(part => `${key}\t${part}`)),
    [reference.toLowerCase()],
  );
}

/** Equal for rows that say the same. */
export function rowKey(row: ListedShipment): string {
  return keysOf(row, number => [number]).join();
}

/** What to look a row up by, surest first. Every row has its turn at one before any goes on to the next. */
const SEARCHES: ((row: ListedShipment) => string[])[] = [
  row => [`${rowKey(row)}\timported`],
  row => [rowKey(row)],
  ({ reference, containerNo }) =>
    containerNo
      ? [rowKey({ reference, containerNo, bookingNo: ANY, sealNo: ANY })]
      : [],
  row => keysOf(row, number => (number ? [number, ''] : [ANY])),
];

function groupBy<Item>(
  items: readonly Item[],
  keys: (item: Item) => string[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of keys(item)) {
      if (!groups.get(key)?.push(item)) groups.set(key, [item]);
    }
  }
  return groups;
}

/**
 * The rows that are not yet shipments. A shipment stands for one row: the row that created it, or else one with its
 * reference and either its container or no number that differs.
 */
export function newRows<Row extends ListedShipment>(
  rows: readonly Row[],
  known: readonly KnownShipment[],
): Set<Row> {
  const shelves = groupBy(known, shipment => [
    `${shipment.importedAs}\timported`,
    ...keysOf(shipment, number => [number, ANY]),
  ]);
  const unclaimed = new Set(known);
  function claim(key: string): boolean {
    const shelf = shelves.get(key) ?? [];
    for (let next = shelf.pop(); next; next = shelf.pop())
      if (unclaimed.delete(next)) return true;
    return false;
  }

  // Equal rows with a container or seal say one thing twice. Without, each is a container yet to be named.
  const distinct = [...groupBy(rows, row => [rowKey(row)]).values()].flatMap(
    equals =>
      equals.filter(
        (row, index) => index === 0 || !(row.containerNo ?? row.sealNo),
      ),
  );
  return new Set(
    SEARCHES.reduce(
      (left, search) => left.filter(row => !search(row).some(claim)),
      distinct,
    ),
  );
}
