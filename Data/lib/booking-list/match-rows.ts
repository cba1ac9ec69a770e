// Which shipment each row of a list stands for. A shipment stands for one row at most.
import type { ListValues } from './fields';
import { isNamedByNumber, type KnownShipment, rowKey } from './known-shipment';
import {
  agreement,
  areAlike,
  comparedFields,
  mayBeAnotherJob,
} from './likeness';
import type { ListRow } from './read-row';

/** A program adds rows, or also updates drafts. A person can be asked as well. */
export type ImportMode = 'add' | 'update' | 'ask';

type Row = Pick<ListRow, 'row' | 'values' | 'blankReference'>;

export interface RowMatch {
  shipments: KnownShipment[];
  /** Only a person can say which it is. */
  inDoubt?: boolean;
  /** A number differs, so it could also be another container. */
  mayBeNew?: boolean;
  /** The earlier row that says the same. */
  repeats?: number;
}

/** A row fits the shipments with which it shares a key. */
interface Search {
  ofRow: (row: Row) => string[];
  ofShipment: (shipment: KnownShipment) => string[];
  modes?: ImportMode[];
  /** The shipments that fit may be different jobs, so it matters which is taken. */
  loose?: boolean;
  mayBeNew?: boolean;
  doubts?: (shipment: KnownShipment, row: Row) => boolean;
}

const ANY = '*';
/** So that thousands of containers under one reference are not each compared with all the others. */
const MOST_COMPARED = 30;
const MOST_OFFERED = 12;

/** A key for each way to combine these spellings of the three numbers. */
function keysOf(
  { reference, containerNo, bookingNo, sealNo }: ListValues,
  spell: (number: string) => string[],
): string[] {
  return [containerNo, bookingNo, sealNo].reduce(
    (keys, number) =>
      keys.flatMap(key => spell(number ?? '').map(part => `${key}\t${part}`)),
    reference ? [reference.toLowerCase()] : [],
  );
}

const exactly = ({ values, blankReference }: Row): string[] => [
  rowKey(values),
  ...(blankReference ? [rowKey({ ...values, reference: blankReference })] : []),
];
const byContainer = ({ reference, containerNo }: ListValues): string[] =>
  containerNo ? [rowKey({ reference, containerNo })] : [];
// A row's `seeking` keys and a shipment's `offering` keys share one unless a number is filled in on both sides and
// differs.
const seeking = (values: ListValues): string[] =>
  keysOf(values, number => (number ? [number, ''] : [ANY]));
const offering = (values: ListValues): string[] =>
  keysOf(values, number => [number, ANY]);

const isDraft = ({ status }: KnownShipment): boolean => status === 'draft';
const photographed = ({ foundNumbers }: KnownShipment): string[] =>
  foundNumbers.container ?? [];
const cargoOf = ({ containerNo, bookingNo }: ListValues): ListValues => ({
  reference: containerNo,
  bookingNo,
});

const CORRECTION: Partial<Search> = {
  modes: ['update', 'ask'],
  loose: true,
  mayBeNew: true,
};
const HUNCH: Partial<Search> = {
  ...CORRECTION,
  modes: ['ask'],
  doubts: () => true,
};

/** Surest first. Every row has its turn at one before any goes on to the next. */
const SEARCHES: Search[] = [
  { ofRow: exactly, ofShipment: ({ last }) => [rowKey(last)] },
  { ofRow: exactly, ofShipment: ({ importedAs }) => [importedAs ?? ''] },
  { ofRow: exactly, ofShipment: ({ now }) => [rowKey(now)] },
  {
    ofRow: row => byContainer(row.values),
    ofShipment: ({ now }) => byContainer(now),
  },
  {
    modes: ['update', 'ask'],
    ofRow: row => byContainer(row.values),
    ofShipment(shipment) {
      const { now, last } = shipment;
      const { reference = now.reference } = last;
      return [
        now.containerNo,
        last.containerNo,
        ...photographed(shipment),
      ].flatMap(containerNo => byContainer({ reference, containerNo }));
    },
  },
  // A number that was "TBA" has been filled in.
  {
    loose: true,
    ofRow: row => seeking(row.values),
    ofShipment: ({ now }) => offering(now),
  },
  // As above, but compared with the last import, since the dock has filled in a different number.
  {
    ...CORRECTION,
    ofRow: row => seeking(row.values),
    ofShipment: ({ last }) => offering(last),
  },
  // A number has been corrected. If the photos show the old container, it is more likely a second one.
  {
    ...CORRECTION,
    ofRow: ({ values: { reference } }) => [rowKey({ reference })],
    ofShipment: shipment =>
      isDraft(shipment)
        ? [shipment.now, shipment.last].map(({ reference }) =>
            rowKey({ reference }),
          )
        : [],
    doubts: (shipment, { values }) =>
      !shipment.last.reference ||
      (!!values.containerNo &&
        photographed(shipment).includes(shipment.containerNo ?? '')),
  },
  // A number stood in for the reference, and the row has a better one.
  {
    ...CORRECTION,
    ofRow: ({ values }) => [
      ...seeking({ ...values, reference: values.bookingNo }),
      ...byContainer({ containerNo: values.containerNo }),
    ],
    ofShipment: shipment =>
      isDraft(shipment) && isNamedByNumber(shipment)
        ? [
            ...offering(shipment.last),
            ...byContainer({ containerNo: shipment.last.containerNo }),
          ]
        : [],
  },
  // The reference may have been corrected, or two consignments share the container.
  {
    ...HUNCH,
    ofRow: row => seeking(cargoOf(row.values)),
    ofShipment: shipment =>
      isDraft(shipment) ? offering(cargoOf(shipment.now)) : [],
  },
  // A container may have been corrected too late, or the booking has one more.
  {
    ...HUNCH,
    ofRow: ({ values: { reference, bookingNo } }) => [
      rowKey({ reference, bookingNo }),
    ],
    ofShipment: ({ status, last: { reference, bookingNo } }) =>
      status === 'submitted' ? [rowKey({ reference, bookingNo })] : [],
  },
];

/** Looks up the shipments that fit a row and are still free. */
function finder(
  search: Search,
  free: ReadonlySet<KnownShipment>,
): (row: Row) => KnownShipment[] {
  const shelves = new Map<string, Set<KnownShipment>>();
  for (const shipment of free) {
    for (const key of search.ofShipment(shipment))
      shelves.set(
        key,
        (shelves.get(key) ?? new Set<KnownShipment>()).add(shipment),
      );
  }
  return row => {
    const found = new Set<KnownShipment>();
    for (const key of search.ofRow(row)) {
      const shelf = shelves.get(key);
      for (const shipment of shelf ?? []) {
        if (found.size === MOST_COMPARED) break;
        if (free.has(shipment)) found.add(shipment);
        else shelf?.delete(shipment);
      }
    }
    return [...found];
  };
}

function* runSearch(
  search: Search,
  rows: readonly Row[],
  free: Set<KnownShipment>,
  matches: Map<number, RowMatch>,
  mode: ImportMode,
): Generator<typeof matches> {
  const find = finder(search, free);
  yield matches;
  function claim({ row }: Row, shipment: KnownShipment): void {
    free.delete(shipment);
    matches.set(row, { shipments: [shipment], mayBeNew: search.mayBeNew });
  }

  // Rows that say nothing new choose first, so that a changed row cannot take the shipment of an unchanged one.
  const suitors = new Map<KnownShipment, number>();
  const changed = rows.filter(row => {
    const fitting = find(row);
    const whole = comparedFields(row.values).length;
    const equal = fitting.find(each => agreement(row, each) === whole);
    if (equal) claim(row, equal);
    else
      for (const each of fitting)
        suitors.set(each, (suitors.get(each) ?? 0) + 1);
    return !equal && fitting.length > 0;
  });

  yield matches;
  const doubtful = changed.filter(row => {
    const fitting = find(row);
    const drafts = fitting.filter(isDraft);
    const pool = search.loose && drafts.length > 0 ? drafts : fitting;
    const scores = pool.map(each => agreement(row, each));
    const top = Math.max(...scores);
    const closest = pool.filter((_, at) => scores[at] === top);
    const [first] = closest;
    if (!first) return false;
    const isContested = first.photoCount > 0 && (suitors.get(first) ?? 0) > 1;
    const inDoubt =
      search.loose &&
      mode !== 'add' &&
      (isContested ||
        mayBeAnotherJob(first, row) ||
        search.doubts?.(first, row) ||
        !areAlike(closest));
    if (!inDoubt) claim(row, first);
    return inDoubt;
  });

  const offers = doubtful.map(row => ({
    row,
    shipments: find(row).slice(0, MOST_OFFERED),
  }));
  for (const { row, shipments } of offers) {
    if (shipments.length > 0)
      matches.set(row.row, { shipments, inDoubt: true, mayBeNew: true });
    for (const shipment of shipments) free.delete(shipment);
  }
}

/**
 * By row number. A row without a match is new. Of equal shipments, the earlier rows get the earlier ones.
 * It yields after each pass, so that a server can do other work in between, and the last map is complete.
 */
export function* matchRows(
  rows: readonly Row[],
  known: readonly KnownShipment[],
  mode: ImportMode,
): Generator<Map<number, RowMatch>> {
  const matches = new Map<number, RowMatch>();
  // Equal rows that have a container or seal number are repeats. Without one, each stands for a container that is yet
  // to be named.
  const firstRows = new Map<string, number>();
  for (const { row, values } of rows) {
    if (!(values.containerNo ?? values.sealNo)) continue;
    // Two customers or sites that share a container each have a job of their own.
    const key = [rowKey(values), values.customerId, values.siteId].join('\t');
    const repeats = firstRows.get(key);
    if (repeats) matches.set(row, { shipments: [], repeats });
    else firstRows.set(key, row);
  }

  // A row that is still "TBA" takes a job that has been begun, unless another row names that job's container.
  const listed = new Set(
    rows.flatMap(({ values }) => values.containerNo ?? []),
  );
  function turnOf({ containerNo, photoCount }: KnownShipment): number {
    if (containerNo) return listed.has(containerNo) ? 2 : 0;
    return photoCount > 0 ? 0 : 1;
  }
  const free = new Set([...known].sort((a, b) => turnOf(a) - turnOf(b)));

  for (const search of SEARCHES) {
    yield matches;
    const left = rows.filter(({ row }) => !matches.has(row));
    if (left.length === 0 || free.size === 0) break;
    if (search.modes?.includes(mode) ?? true)
      yield* runSearch(search, left, free, matches, mode);
  }
  yield matches;
}
